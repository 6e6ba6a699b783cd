import pytest

from accounts.tests.helpers import create_client, request_code
from core.throttling import WriteRateThrottle

pytestmark = pytest.mark.django_db


@pytest.fixture
def _one_write_per_hour(monkeypatch):
    rates = dict.fromkeys(WriteRateThrottle.THROTTLE_RATES, "1/hour")
    monkeypatch.setattr(WriteRateThrottle, "THROTTLE_RATES", rates)


def test_score_rate_admits_a_full_offline_queue():
    throttle = WriteRateThrottle()

    request_count, _ = throttle.parse_rate(throttle.THROTTLE_RATES["scores"])

    assert request_count > 1_000


@pytest.mark.usefixtures("_one_write_per_hour")
class TestOneWritePerHour:
    @pytest.mark.parametrize(
        ("method", "path"),
        [
            ("POST", "/auth/request-code"),
            ("POST", "/auth/verify"),
            ("POST", "/auth/sign-out"),
            ("PATCH", "/me"),
            ("POST", "/scores"),
            ("POST", "/me/score-cards"),
        ],
    )
    def test_second_write_gets_429_with_retry_after(self, account, method, path):
        create_client(account).generic(method, path)

        response = create_client(account).generic(method, path)

        assert (response.status_code, response.json()) == (429, {"error": "rate_limited"})
        assert 3_500 < int(response["Retry-After"]) <= 3_600

    def test_reads_are_not_throttled(self, client):
        assert [client.get("/me").status_code for _ in range(2)] == [200, 200]

    def test_accounts_are_throttled_separately(self, client):
        client.patch("/me", {"displayName": "Ada"})

        assert create_client().patch("/me", {"displayName": "Ada"}).status_code == 200

    def test_client_addresses_are_throttled_separately(self):
        request_code("a@example.com", REMOTE_ADDR="192.0.2.1")

        assert request_code("b@example.com", REMOTE_ADDR="192.0.2.2").status_code == 204

    def test_forwarded_header_does_not_evade_the_throttle(self):
        request_code("a@example.com")

        response = request_code("b@example.com", headers={"X-Forwarded-For": "192.0.2.2"})

        assert response.status_code == 429
