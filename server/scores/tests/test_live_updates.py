from unittest.mock import AsyncMock

import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction

from config.asgi import application
from scores.tests.helpers import add_players, submit_score

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/leaderboard/live?d=3&difficulty=easy")
    await communicator.connect()
    yield communicator
    await communicator.disconnect()


@pytest.fixture
def publish_change(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr("scores.notifications.publish_change", mock)
    return mock


async def test_new_best_reaches_the_socket(client, socket):
    await sync_to_async(submit_score)(client, 5_000)

    assert await socket.receive_json_from() == {"type": "leaderboard_changed"}


async def test_score_on_another_leaderboard_does_not_reach_the_socket(client, socket):
    await sync_to_async(submit_score)(client, 5_000, dimension=4)

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "path", ["/leaderboard/live", "/leaderboard/live?d=7&difficulty=easy", "/unknown"]
)
async def test_invalid_handshake_is_refused(path):
    is_connected, _ = await WebsocketCommunicator(application, path).connect()

    assert not is_connected


def test_slower_score_does_not_notify(client, publish_change):
    submit_score(client, 5_000)
    submit_score(client, 6_000)

    assert publish_change.call_count == 1


@pytest.mark.parametrize(
    ("time_ms", "expected_count"), [(4_999, 1), (5_000, 0)], ids=["50th", "51st"]
)
class TestOnlyTheTop50Notifies:
    @pytest.fixture(autouse=True)
    def _full_leaderboard(self, publish_change):
        add_players([4_000] * 49 + [5_000])

    @pytest.fixture
    def ranked_client(self, client, time_ms):
        submit_score(client, time_ms)
        return client

    def test_score(self, client, publish_change, time_ms, expected_count):
        publish_change.reset_mock()

        submit_score(client, time_ms)

        assert publish_change.call_count == expected_count

    def test_rename(self, ranked_client, publish_change, expected_count):
        publish_change.reset_mock()

        ranked_client.patch("/me", {"displayName": "Ada"})

        assert publish_change.call_count == expected_count

    def test_deletion(self, ranked_client, publish_change, expected_count):
        publish_change.reset_mock()

        ranked_client.delete("/me")

        assert publish_change.call_count == expected_count


def test_notification_follows_the_commit(client, publish_change):
    with transaction.atomic():
        submit_score(client, 5_000)
        publish_change.assert_not_called()

    publish_change.assert_called_once_with(3, "easy")


def test_failed_notification_does_not_fail_the_submission(client, publish_change):
    publish_change.side_effect = ConnectionError

    assert submit_score(client, 5_000).status_code == 200
