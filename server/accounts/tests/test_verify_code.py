import re
from uuid import UUID

import pytest
from rest_framework.test import APIClient

from accounts.tests.helpers import get_wrong_code, receive_code, request_code, verify_code

pytestmark = pytest.mark.django_db


def fail_attempts(code, count):
    for _ in range(count):
        assert verify_code(get_wrong_code(code)).json() == {"error": "invalid_code"}


@pytest.fixture
def code_after_20_failures(advance_clock):
    """A code with attempts left, on an address whose first failure was four minutes ago."""
    for _ in range(4):
        fail_attempts(receive_code(), 4)
        advance_clock(minutes=1)
    code = receive_code()
    fail_attempts(code, 4)
    return code


def test_code_gives_a_working_token():
    result = verify_code(receive_code()).json()

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {result.pop('token')}"})

    assert response.json() == result


def test_first_sign_in_generates_an_id_and_a_name():
    result = verify_code(receive_code()).json()

    assert UUID(result["userId"]).version == 4
    assert re.fullmatch(r"Player \d{4}", result["displayName"])


@pytest.mark.parametrize(
    ("typed_email", "email"),
    [
        pytest.param(" Ada@Example.COM ", "ada@example.com", id="case and spaces"),
        pytest.param("\u200e ada@example.com\u200b", "ada@example.com", id="invisible characters"),
        pytest.param("ada@ｅｘａｍｐｌｅ.com", "ada@example.com", id="full-width letters"),
        pytest.param("ada@bu\u0308cher.example", "ada@bücher.example", id="combining accent"),
    ],
)
def test_spellings_of_an_address_name_one_account(advance_clock, typed_email, email):
    first = verify_code(receive_code(typed_email), typed_email)
    advance_clock(minutes=1)
    second = verify_code(receive_code(email), email)

    assert first.json()["userId"] == second.json()["userId"]


@pytest.mark.parametrize(
    "typed_code", ["000042", " 000 042\n", "000\u00a0042", "\u202a000042\u202c", "٠٠٠٠٤٢"]
)
def test_code_is_accepted_as_typed(monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)
    request_code()

    assert verify_code(typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["42", "1234567", "abcdef", "12345²", ""])
def test_malformed_code_is_refused_with_the_field_named(typed_code):
    assert list(verify_code(typed_code).json()["fields"]) == ["code"]


def test_authorization_header_is_ignored():
    response = verify_code(receive_code(), headers={"Authorization": "Bearer revoked"})

    assert response.status_code == 200


def test_address_without_a_code_is_refused():
    response = verify_code("123456")

    assert (response.status_code, response.json()) == (400, {"error": "invalid_code"})


def test_code_of_another_address_is_refused():
    request_code("other@example.com")

    assert verify_code(receive_code(), "other@example.com").status_code == 400


def test_code_works_once():
    code = receive_code()

    assert [verify_code(code).status_code for _ in range(2)] == [200, 400]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (601, 400)])
def test_code_lasts_10_minutes(advance_clock, seconds, expected_status):
    code = receive_code()
    advance_clock(seconds=seconds)

    assert verify_code(code).status_code == expected_status


def test_new_code_invalidates_the_old_one(advance_clock):
    old_code = receive_code()
    advance_clock(minutes=1)
    new_code = receive_code()

    statuses = [verify_code(code).status_code for code in (old_code, new_code, old_code)]

    assert statuses == [400, 200, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(failure_count, expected_status):
    code = receive_code()
    fail_attempts(code, failure_count)

    assert verify_code(code).status_code == expected_status


def test_20_failures_block_the_right_code(code_after_20_failures):
    response = verify_code(code_after_20_failures)

    assert response.status_code == 429
    assert int(response["Retry-After"]) == (24 * 60 - 4) * 60


def test_20_failures_block_new_codes(code_after_20_failures, advance_clock):
    advance_clock(hours=23)

    assert request_code().status_code == 429


def test_failures_expire_after_a_day(code_after_20_failures, advance_clock):
    advance_clock(hours=23, minutes=56)

    assert verify_code(receive_code()).status_code == 200
