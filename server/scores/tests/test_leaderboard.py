import pytest

from scores.tests.helpers import add_players, get_leaderboard, submit_score

pytestmark = pytest.mark.django_db


def list_values(leaderboard, field):
    return [entry[field] for entry in leaderboard["entries"]]


def test_empty_leaderboard_has_no_entries(client):
    assert get_leaderboard(client) == {"entries": [], "ownEntry": None}


def test_player_is_listed_once_with_the_best_time(account, client):
    submit_score(client, 6_000)
    submit_score(client, 5_000, achievedAt="2025-06-01T14:00:00+02:00")
    submit_score(client, 7_000)

    expected = {
        "rank": 1,
        "userId": str(account.id),
        "displayName": account.display_name,
        "timeMs": 5_000,
        "achievedAt": "2025-06-01T12:00:00Z",
    }
    assert get_leaderboard(client) == {"entries": [expected], "ownEntry": expected}


@pytest.mark.parametrize("achieved_at", ["0001-01-01T00:00:00Z", "2025-06-01T12:00:00.120000Z"])
def test_achieved_at_is_listed_unchanged(client, achieved_at):
    submit_score(client, 5_000, achievedAt=achieved_at)

    assert list_values(get_leaderboard(), "achievedAt") == [achieved_at]


def test_signed_out_caller_has_no_own_entry():
    add_players([5_000])

    assert get_leaderboard()["ownEntry"] is None


def test_equal_times_share_a_rank():
    add_players([7_000, 6_000, 5_000, 6_000])

    assert list_values(get_leaderboard(), "rank") == [1, 2, 2, 4]


def test_equal_times_are_listed_by_arrival_whatever_achieved_at(account, client):
    submit_score(client, 9_000)
    add_players([5_000])
    submit_score(client, 5_000, achievedAt="2000-01-01T00:00:00Z")

    assert list_values(get_leaderboard(), "userId")[1] == str(account.id)


def test_top_50_are_listed_and_the_caller_is_ranked_below():
    slowest_client, *_ = add_players(range(5_520, 5_000, -10))

    leaderboard = get_leaderboard(slowest_client)

    assert list_values(leaderboard, "timeMs") == list(range(5_010, 5_510, 10))
    assert leaderboard["ownEntry"]["rank"] == 52


@pytest.mark.parametrize("query", [{"d": 4}, {"difficulty": "hard"}])
def test_leaderboards_are_separate(query):
    add_players([5_000])

    assert get_leaderboard(**query)["entries"] == []


@pytest.mark.parametrize(("field", "value"), [("d", 2), ("d", ""), ("difficulty", "\x00")])
def test_invalid_filter_is_named(field, value):
    assert list(get_leaderboard(**{field: value})["fields"]) == [field]


def test_revoked_token_gets_401(client):
    client.post("/auth/sign-out")

    assert get_leaderboard(client) == {"error": "unauthorized"}


def test_signed_in_read_takes_two_queries(client, django_assert_num_queries):
    add_players([5_000, 6_000, 7_000])

    with django_assert_num_queries(2):
        get_leaderboard(client)
