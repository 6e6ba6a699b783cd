import uuid

from rest_framework.test import APIClient

from accounts.tests.helpers import create_client
from scores.models import BestTime
from scores.selectors import get_entry


def submit_score(client, time_ms, **fields):
    body = {
        "dimension": 3,
        "difficulty": "easy",
        "timeMs": time_ms,
        "achievedAt": "2025-01-01T12:00:00Z",
        "sessionId": str(uuid.uuid4()),
    }
    return client.post("/scores", body | fields)


def add_players(times_ms):
    """Submit each time as a new player, and return their clients."""
    clients = [create_client() for _ in times_ms]
    for client, time_ms in zip(clients, times_ms, strict=True):
        assert submit_score(client, time_ms).status_code == 200
    return clients


def get_leaderboard(client=None, **query):
    client = client or APIClient()
    return client.get("/leaderboard", {"d": 3, "difficulty": "easy"} | query).json()


def assert_ranks_equal_plain_counts():
    for best_time in BestTime.objects.select_related("account"):
        leaderboard = {"dimension": best_time.dimension, "difficulty": best_time.difficulty}
        faster_players = BestTime.objects.filter(**leaderboard, time_ms__lt=best_time.time_ms)
        entry = get_entry(**leaderboard, account=best_time.account)
        assert entry.rank == 1 + faster_players.count()
