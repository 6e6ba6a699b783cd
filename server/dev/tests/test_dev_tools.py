import os
import subprocess
import sys

import pytest
from django.core.management import call_command

from accounts.tests.helpers import EMAIL, request_code, verify_code
from scores.tests.helpers import assert_ranks_equal_plain_counts, get_leaderboard


def run_dev_server(settings, *python_options, **variables):
    command = [sys.executable, *python_options, "-m", "dev.serve"]
    environment = os.environ | variables
    result = subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True)
    return result.stderr.decode().splitlines()


def test_unreachable_database_is_explained_in_one_line(settings, tmp_path):
    [line] = run_dev_server(settings, DATABASE_URL=f"postgres:///orthant?host={tmp_path}")

    assert "set DATABASE_URL" in line


def test_url_without_a_database_name_is_explained_in_one_line(settings):
    [line] = run_dev_server(settings, DATABASE_URL="postgres:///")

    assert "database name" in line


def test_missing_packages_are_explained_in_one_line(settings):
    [line] = run_dev_server(settings, "-S")  # -S leaves site-packages off the import path.

    assert "poetry -C server install" in line


def test_one_missing_package_is_explained_in_one_line(settings, tmp_path):
    (tmp_path / "corsheaders.py").write_text("raise ModuleNotFoundError(name='corsheaders')")

    [line] = run_dev_server(settings, PYTHONPATH=str(tmp_path))

    assert "poetry -C server install" in line


def test_printed_code_signs_in(db, settings, capsys):
    settings.EMAIL_BACKEND = "dev.mail.CodePrintingBackend"

    request_code()

    code = capsys.readouterr().out.removeprefix(f"Sign-in code for {EMAIL}: ")
    assert verify_code(code).status_code == 200


def test_saved_code_signs_in(db, settings, tmp_path):
    settings.EMAIL_BACKEND = "dev.mail.CodePrintingBackend"
    settings.DEV_MAIL_DIRECTORY = tmp_path

    request_code()

    assert verify_code((tmp_path / f"{EMAIL}.txt").read_text()).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("http://example.com", False)]
)
def test_only_local_origins_are_allowed(anonymous_client, origin, is_allowed):
    response = anonymous_client.get("/health", headers={"Origin": origin})

    assert response.has_header("Access-Control-Allow-Origin") == is_allowed


def test_sample_players_can_be_loaded_repeatedly(db):
    call_command("load_sample_players", count=3)
    call_command("load_sample_players", count=5)

    assert [entry["rank"] for entry in get_leaderboard()["entries"]] == [1, 2, 3, 4, 4]
    assert_ranks_equal_plain_counts()
