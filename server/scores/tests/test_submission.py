import uuid
from datetime import datetime

import pytest
from django.utils import timezone

from accounts.tests.helpers import create_client
from scores.models import Score
from scores.tests.helpers import add_players, get_leaderboard, submit_score

SESSION_ID = str(uuid.uuid4())


def test_first_score_is_a_new_best(client):
    add_players([4_000, 6_000])

    assert submit_score(client, 5_000).json() == {"rank": 2, "bestTimeMs": 5_000, "isNewBest": True}


def test_faster_score_replaces_the_best(client):
    add_players([4_000])
    submit_score(client, 5_000)

    assert submit_score(client, 3_000).json() == {"rank": 1, "bestTimeMs": 3_000, "isNewBest": True}


@pytest.mark.parametrize("time_ms", [5_000, 5_001])
def test_equal_or_slower_score_keeps_the_best(client, time_ms):
    submit_score(client, 5_000)

    result = submit_score(client, time_ms).json()

    assert result == {"rank": 1, "bestTimeMs": 5_000, "isNewBest": False}


@pytest.mark.parametrize("time_ms", [1_500, 86_400_000])
def test_time_at_a_limit_is_accepted(client, time_ms):
    assert submit_score(client, time_ms).status_code == 200


@pytest.mark.parametrize("time_ms", [1_499, 0, -1, 86_400_001, 10**100])
def test_time_beyond_a_limit_is_implausible(client, time_ms):
    response = submit_score(client, time_ms)

    assert (response.status_code, response.json()) == (422, {"error": "implausible"})
    assert not Score.objects.exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("dimension", 7),
        ("difficulty", "extreme"),
        ("timeMs", 1_500.5),
        ("timeMs", None),
        ("achievedAt", "yesterday"),
        ("achievedAt", "0001-01-01T00:00:00+23:00"),
        ("sessionId", "1234"),
    ],
)
def test_invalid_field_is_named(client, field, value):
    response = submit_score(client, 5_000, **{field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("fields", [{}, {"timeMs": 2_000}, {"timeMs": 1}, {"dimension": 4}])
def test_repeated_session_id_changes_nothing(client, fields):
    submit_score(client, 5_000, sessionId=SESSION_ID)

    result = submit_score(client, 5_000, sessionId=SESSION_ID, **fields).json()

    assert result == {"rank": 1, "bestTimeMs": 5_000, "isNewBest": False}
    assert Score.objects.count() == 1


def test_repeated_session_id_returns_the_current_rank(client):
    submit_score(client, 5_000, sessionId=SESSION_ID)
    add_players([4_000])

    assert submit_score(client, 5_000, sessionId=SESSION_ID).json()["rank"] == 2


def test_session_id_is_unique_per_user(client):
    submit_score(create_client(), 5_000, sessionId=SESSION_ID)

    assert submit_score(client, 6_000, sessionId=SESSION_ID).json()["isNewBest"]


def test_future_achieved_at_is_clamped_to_now(client):
    before = timezone.now()
    submit_score(client, 5_000, achievedAt="2999-01-01T00:00:00Z")

    achieved_at = datetime.fromisoformat(get_leaderboard()["entries"][0]["achievedAt"])

    assert before <= achieved_at <= timezone.now()
