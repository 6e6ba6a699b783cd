import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.helpers import create_account, create_client

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def account(db):
    return create_account(email="ada@example.com")


@pytest.fixture
def client(account):
    return create_client(account)
