"""Create and migrate the development database, then serve HTTP and WebSocket."""

import argparse
import os
import sys

try:
    import django
    import psycopg
    import uvicorn
    from django.conf import settings
    from django.core.management import call_command

    from dev.database import create_database_if_missing, drop_database

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()  # Imports the installed apps, and with them most of the other packages.
except ModuleNotFoundError as error:
    sys.exit(f"The server's packages are missing ({error.name}). Run: poetry -C server install")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    return parser.parse_args()


def prepare_database(*, reset: bool) -> None:
    if not settings.DATABASES["default"].get("NAME"):
        sys.exit("Set DATABASE_URL to an address with a database name, like postgres:///orthant.")
    try:
        if reset:
            drop_database(settings.DATABASE_URL)
        create_database_if_missing(settings.DATABASE_URL)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address. ({reason})")
    call_command("migrate", verbosity=0)


def main() -> None:
    arguments = parse_arguments()
    prepare_database(reset=arguments.reset)
    print(f"Orthant server: http://{arguments.host}:{arguments.port}", flush=True)
    uvicorn.run(
        "config.asgi:application",
        host=arguments.host,
        port=arguments.port,
        lifespan="off",
        log_level="warning",
    )


if __name__ == "__main__":
    main()
