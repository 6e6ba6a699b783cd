from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.db import connection

from accounts.codes import create_pending_code
from accounts.models import Session, SignInAddress, SignInCode
from accounts.tasks import purge_expired_rows, send_sign_in_code
from accounts.tests.helpers import EMAIL, get_wrong_code, receive_code, request_code, verify_code
from config import celery_app
from dev.mail import extract_code

pytestmark = pytest.mark.django_db

SMTP_ERROR = SMTPRecipientsRefused({EMAIL: (450, b"Try again later")})


@pytest.fixture
def send_mail(monkeypatch):
    mock = Mock()
    monkeypatch.setattr("accounts.tasks.send_mail", mock)
    return mock


def test_mail_is_retried_after_an_smtp_error(send_mail):
    send_mail.side_effect = [SMTP_ERROR, 1]

    request_code()

    assert send_mail.call_count == 2
    assert verify_code(extract_code(send_mail.call_args.kwargs["subject"])).status_code == 200


def test_smtp_error_is_logged_without_the_address(send_mail, caplog):
    caplog.set_level("INFO")
    send_mail.side_effect = SMTP_ERROR

    request_code()

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


def test_superseded_request_sends_no_mail(advance_clock, mailoutbox):
    superseded = create_pending_code(email=EMAIL)
    advance_clock(minutes=1)
    create_pending_code(email=EMAIL)

    send_sign_in_code(superseded.id)

    assert mailoutbox == []


def test_redelivered_task_does_not_revive_a_used_code(mailoutbox):
    verify_code(receive_code())

    send_sign_in_code(SignInCode.objects.get().id)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        ({"minutes": 9}, [1, 1, 1]),
        ({"hours": 23}, [0, 1, 1]),
        ({"hours": 25}, [0, 0, 1]),
        ({"days": 366}, [0, 0, 0]),
    ],
)
def test_purge_removes_only_expired_rows(advance_clock, age, expected_counts):
    code = receive_code()
    verify_code(get_wrong_code(code))
    verify_code(code)
    advance_clock(**age)

    purge_expired_rows()

    counts = [model.objects.count() for model in (SignInCode, SignInAddress, Session)]
    assert counts == expected_counts


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
def test_purge_removes_only_expired_throttle_entries(advance_clock, minutes, expected_count):
    request_code()
    advance_clock(minutes=minutes)

    purge_expired_rows()

    with connection.cursor() as cursor:
        cursor.execute("SELECT COUNT(*) FROM throttle_cache")
        assert cursor.fetchone() == (expected_count,)


def test_purge_is_scheduled():
    scheduled_tasks = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert scheduled_tasks == [purge_expired_rows.name]
