from datetime import timedelta

import jwt
import pytest
from rest_framework.test import APIClient

from accounts.sessions import start_session
from accounts.tests.helpers import create_client


def get_profile(token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("PATCH", "/me"),
        ("DELETE", "/me"),
        ("POST", "/auth/sign-out"),
        ("POST", "/scores"),
        ("POST", "/me/score-cards"),
    ],
)
def test_route_requires_a_token(anonymous_client, method, path):
    response = anonymous_client.generic(method, path)

    assert (response.status_code, response.json()) == (401, {"error": "unauthorized"})


def test_token_lasts_one_year(account):
    token = start_session(account=account)

    assert token["exp"] - token["iat"] == timedelta(days=365).total_seconds()


def test_expired_token_is_refused(account):
    token = start_session(account=account)
    token.set_exp(lifetime=timedelta(seconds=-1))

    assert get_profile(token).status_code == 401


def test_token_signed_with_another_key_is_refused(account):
    token = jwt.encode(start_session(account=account).payload, key="k" * 32)

    assert get_profile(token).status_code == 401


def test_sign_out_revokes_the_token(client):
    assert client.post("/auth/sign-out").status_code == 204
    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(account, client):
    create_client(account).post("/auth/sign-out")

    assert client.get("/me").status_code == 200
