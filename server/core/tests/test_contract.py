"""Schemathesis sends seeded valid and invalid requests for each operation in openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sessions import start_session
from accounts.tests.helpers import create_account, create_client
from scores.tests.helpers import submit_score

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()
schema.config.seed = 1
schema.config.phases.coverage.unexpected_methods = set()


@pytest.fixture(autouse=True)
def _disable_throttles(monkeypatch):
    monkeypatch.setattr("rest_framework.views.APIView.throttle_classes", [])


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_responses_are_declared(case):
    account = create_account()
    submit_score(create_client(account), 5_000)
    headers = {"Authorization": f"Bearer {start_session(account=account)}"}

    case.call_and_validate(headers=headers, checks=CHECKS)
