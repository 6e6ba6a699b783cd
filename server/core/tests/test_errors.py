import json
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

JSON = "application/json"


@pytest.mark.parametrize("path", ["/unknown", "/me/", "/score-cards/1.png"])
def test_unknown_path_gives_json_404(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()) == (404, {"error": "not_found"})


def test_unsupported_method_gives_json_405(client):
    response = client.put("/me")

    assert (response.status_code, response.json()) == (405, {"error": "method_not_allowed"})


def test_unknown_host_gives_json_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert client.get("/health").json() == {"error": "invalid_request"}


def test_unhandled_exception_gives_json_500(client, monkeypatch):
    monkeypatch.setattr("accounts.views.delete_account", Mock(side_effect=RuntimeError))
    client.raise_request_exception = False

    response = client.delete("/me")

    assert (response.status_code, response.json()) == (500, {"error": "server_error"})


def test_accept_header_is_ignored(client):
    assert client.get("/me", headers={"Accept": "text/html"}).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"null",
        b"[]",
        b"\xff\xfe",
        b'{"timeMs": NaN}',
        b'{"timeMs": 1e999}',
        b'{"difficulty": "\\ud800"}',
        b'{"difficulty": "\x00"}',
        b'{"email": "a\\u0000@example.com", "difficulty": "\\u0000"}',
        pytest.param(b'{"timeMs": ' + b"9" * 4_000 + b"}", id="4000 digits"),
        *(
            pytest.param(
                b'{"dimension": ' + b"[" * depth + b"]" * depth + b"}", id=f"depth {depth}"
            )
            for depth in (20, 900, 2_000)
        ),
    ],
)
@pytest.mark.parametrize("path", ["/scores", "/auth/request-code"])
def test_malformed_body_gives_400(client, path, body):
    response = client.post(path, body, content_type=JSON)

    assert (response.status_code, response.json()["error"]) == (400, "invalid_request")


@pytest.mark.parametrize("content_type", ["text/plain", "multipart/form-data", ";;;"])
def test_other_content_type_gives_400(client, content_type):
    response = client.generic("PATCH", "/me", json.dumps({"displayName": "Ada"}), content_type)

    assert (response.status_code, response.json()) == (400, {"error": "invalid_request"})


def test_health_is_200_with_the_database(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_is_503_without_the_database(anonymous_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (503, {"error": "unavailable"})
