import re
import uuid

import pytest
from django.core.management import CommandError, call_command
from hypothesis import given
from hypothesis import strategies as st

from accounts.display_names import normalize_display_name
from accounts.models import Account, SignInAddress
from accounts.tests.helpers import create_client, request_code


def rename_account(client, name):
    return client.patch("/me", {"displayName": name})


def test_profile_has_only_the_id_and_the_name(account, client):
    expected = {"userId": str(account.id), "displayName": account.display_name}

    assert client.get("/me").json() == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("José", "José"),
        ("Jose\u0301", "José"),
        ("李小龙", "李小龙"),
        ("हिन्दी", "हिन्दी"),
        ("น้ำแข็ง", "น้ำแข็ง"),
        (" Ada  L ", "Ada L"),
        ("山田\u3000太郎", "山田 太郎"),
        ("R2D", "R2D"),
        ("e\u0301" * 20, "é" * 20),
    ],
)
def test_name_is_accepted_and_normalized(client, name, expected):
    assert rename_account(client, name).json()["displayName"] == expected
    assert client.get("/me").json()["displayName"] == expected


@pytest.mark.parametrize(
    "name",
    [
        pytest.param("ab", id="2 characters"),
        pytest.param("a" * 21, id="21 characters"),
        pytest.param("  ab  ", id="2 characters after trimming"),
        pytest.param("Ada 😀", id="emoji"),
        pytest.param("Ada \u2139", id="emoji that is a letter"),
        pytest.param("Ada 1\u20e3", id="keycap emoji"),
        pytest.param("<b>Ada</b>", id="markup"),
        pytest.param("\u3164\u3164\u3164", id="Hangul filler"),
        pytest.param("Ada\u200bL", id="zero-width space"),
        pytest.param("Ada\ufe0f", id="variation selector"),
        pytest.param("Ada\u202eL", id="direction override"),
        pytest.param("\u0301\u0301\u0301", id="marks without a letter"),
        pytest.param("Ada\nL", id="line break"),
        pytest.param("Ada\x00L", id="NUL"),
        pytest.param(None, id="null"),
    ],
)
def test_name_is_refused_with_the_field_named(client, name):
    response = rename_account(client, name)

    assert (response.status_code, response.json()["error"]) == (400, "invalid_request")
    assert list(response.json()["fields"]) == ["displayName"]


@given(st.text())
def test_normalization_is_idempotent(name):
    normalized = normalize_display_name(name)

    assert normalize_display_name(normalized) == normalized


def test_names_need_not_be_unique(client):
    rename_account(create_client(), "Ada")

    assert rename_account(client, "Ada").status_code == 200


def test_deletion_revokes_every_token(account, client):
    assert create_client(account).delete("/me").status_code == 204
    assert client.get("/me").status_code == 401


def test_deletion_leaves_no_row_with_the_address(account, client):
    request_code(account.email)

    client.delete("/me")

    assert not Account.objects.exists()
    assert not SignInAddress.objects.exists()


def test_reset_command_generates_a_name(account, client):
    rename_account(client, "Rude Name")

    call_command("reset_display_name", account.id)

    assert re.fullmatch(r"Player \d{4}", client.get("/me").json()["displayName"])


def test_reset_command_names_an_unknown_id(db):
    user_id = uuid.uuid4()

    with pytest.raises(CommandError, match=str(user_id)):
        call_command("reset_display_name", user_id)
