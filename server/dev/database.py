"""Creates and drops the database that a URL names, through the server's `postgres` database."""

import psycopg
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier


def create_database_if_missing(url: str) -> None:
    name = get_database_name(url)
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def drop_database(url: str) -> None:
    name = Identifier(get_database_name(url))
    with connect_to_server(url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def get_database_name(url: str) -> str:
    return str(conninfo_to_dict(url)["dbname"])


def connect_to_server(url: str) -> psycopg.Connection:
    return psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5)
