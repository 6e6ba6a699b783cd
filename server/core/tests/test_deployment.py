import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command

REQUIRED_VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres:///orthant",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "SECRET_KEY": secrets.token_urlsafe(50),
}


def run_production_command(arguments, variables):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"]} | variables,
        capture_output=True,
        text=True,
    )


def run_deploy_check(variables):
    return run_production_command(["check", "--deploy", "--fail-level", "WARNING"], variables)


def test_deploy_check_is_clean():
    result = run_deploy_check(REQUIRED_VARIABLES)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(missing_name):
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != missing_name}

    assert f"Set the {missing_name} environment variable" in run_deploy_check(variables).stderr


def test_blank_variable_is_named():
    result = run_deploy_check(REQUIRED_VARIABLES | {"ALLOWED_HOSTS": " "})

    assert "Set the ALLOWED_HOSTS environment variable" in result.stderr


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("SECRET_KEY", "$random", "$random"),
        ("ALLOWED_HOSTS", "a.example.com, b.example.com", ["a.example.com", "b.example.com"]),
    ],
)
def test_variable_is_read_as_typed(name, value, expected):
    result = run_production_command(["diffsettings"], REQUIRED_VARIABLES | {name: value})

    assert f"{name} = {expected!r}" in result.stdout.splitlines()


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", "--check")

    assert capsys.readouterr().out == "No changes detected\n"


def test_openapi_file_is_current_and_has_no_warnings(tmp_path):
    generated = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated)

    assert generated.read_text() == (settings.BASE_DIR / "openapi.yaml").read_text()
