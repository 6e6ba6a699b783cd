from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from accounts.models import SignInCode
from accounts.tasks import send_sign_in_code
from accounts.tests.helpers import EMAIL, create_account, receive_code, request_code, verify_code

pytestmark = pytest.mark.django_db


def request_code_without_broker():
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(send_sign_in_code, "delay", Mock(side_effect=OperationalError))
        return request_code()


def test_mail_holds_the_code_as_text_and_html(mailoutbox):
    code = receive_code()

    assert mailoutbox[0].to == [EMAIL]
    assert code in mailoutbox[0].body
    assert code in mailoutbox[0].alternatives[0].content


def test_known_and_unknown_addresses_get_the_same_response():
    create_account("known@example.com")

    known, unknown = request_code("known@example.com"), request_code("unknown@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.serialize() == unknown.serialize()


def test_code_is_not_stored_in_plain_text():
    code = receive_code()

    assert code not in SignInCode.objects.get().digest


@pytest.mark.parametrize(
    "email",
    ["", "ada", "ada@example", "\u200b", "a@b.com\nBcc: c@d.com", "a" * 250 + "@b.com", None, []],
)
def test_invalid_address_is_refused_with_the_field_named(email):
    response = request_code(email)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["email"]


def test_authorization_header_is_ignored():
    assert request_code(headers={"Authorization": "Bearer revoked"}).status_code == 204


def test_second_request_within_60_seconds_is_rate_limited(advance_clock):
    request_code()
    advance_clock(seconds=45)

    response = request_code(EMAIL.upper())

    assert (response.status_code, response.json()) == (429, {"error": "rate_limited"})
    assert response["Retry-After"] == "15"


def test_second_request_after_60_seconds_is_accepted(advance_clock):
    request_code()
    advance_clock(seconds=60)

    assert request_code().status_code == 204


def test_unreachable_broker_gives_503():
    response = request_code_without_broker()

    assert (response.status_code, response.json()) == (503, {"error": "unavailable"})


def test_request_can_be_repeated_at_once_after_503():
    request_code_without_broker()

    assert request_code().status_code == 204


def test_previous_code_survives_503(advance_clock):
    code = receive_code()
    advance_clock(seconds=60)
    request_code_without_broker()

    assert verify_code(code).status_code == 200
