from functools import partial

import pytest

from accounts.models import Session, SignInAddress
from accounts.tests.helpers import get_wrong_code, receive_code, request_code, verify_code
from core.tests.concurrency import run_in_parallel

pytestmark = pytest.mark.django_db(transaction=True)


def test_40_parallel_wrong_codes_get_5_attempts():
    code = receive_code()

    run_in_parallel([partial(verify_code, get_wrong_code(code))] * 40)

    assert len(SignInAddress.objects.get().failure_times) == 5
    assert verify_code(code).status_code == 400


def test_one_code_signs_in_once_among_20_parallel_requests():
    responses = run_in_parallel([partial(verify_code, receive_code())] * 20)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 19
    assert Session.objects.count() == 1


def test_20_parallel_requests_send_one_mail(mailoutbox):
    responses = run_in_parallel([request_code] * 20)

    assert sorted(response.status_code for response in responses) == [204] + [429] * 19
    assert len(mailoutbox) == 1


def test_sign_in_during_deletion_does_not_fail(client):
    calls = [partial(client.delete, "/me"), partial(verify_code, receive_code())]

    deletion, verification = run_in_parallel(calls)

    assert deletion.status_code == 204
    assert verification.status_code in (200, 400)
