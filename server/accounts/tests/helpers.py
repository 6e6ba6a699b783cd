import uuid

from django.core import mail
from rest_framework.test import APIClient

from accounts.models import Account
from accounts.sessions import start_session
from dev.mail import extract_code

EMAIL = "ada@example.com"


def create_account(email=None):
    return Account.objects.create(email=email or f"{uuid.uuid4()}@example.com")


def create_client(account=None):
    token = start_session(account=account or create_account())
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def request_code(email=EMAIL, **options):
    return APIClient().post("/auth/request-code", {"email": email}, **options)


def receive_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return extract_code(mail.outbox[-1].subject)


def verify_code(code, email=EMAIL, **options):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, **options)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
