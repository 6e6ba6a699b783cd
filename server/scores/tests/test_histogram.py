import pytest
from django.core.management import call_command
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from accounts.tests.helpers import create_client
from scores.models import Score, ScoreBucket
from scores.tests.helpers import (
    add_players,
    assert_ranks_equal_plain_counts,
    get_leaderboard,
    submit_score,
)

pytestmark = pytest.mark.django_db

player_indexes = st.integers(0, 5)
times_near_bucket_edges = st.sampled_from([1_500, 1_599, 1_600, 1_601, 1_650, 1_699, 1_700, 9_000])


@pytest.fixture
def slower_client(client):
    """A player with rank 2, slower than `client`."""
    submit_score(client, 4_000)
    return add_players([5_000])[0]


def get_own_rank(client):
    return get_leaderboard(client)["ownEntry"]["rank"]


@settings(max_examples=20)
@given(st.lists(st.tuples(player_indexes, times_near_bucket_edges), min_size=4, max_size=12))
def test_rank_equals_a_plain_count_after_any_submissions(submissions):
    with transaction.atomic():
        clients = {index: create_client() for index, _ in submissions}
        for index, time_ms in submissions:
            assert submit_score(clients[index], time_ms).status_code == 200

        assert_ranks_equal_plain_counts()
        transaction.set_rollback(True)


def test_account_deletion_removes_scores_and_updates_ranks(client, slower_client):
    client.delete("/me")

    assert get_own_rank(slower_client) == 1
    assert Score.objects.count() == 1


def test_deletion_through_the_orm_updates_ranks(account, slower_client):
    account.delete()

    assert get_own_rank(slower_client) == 1


def test_remove_command_updates_ranks_and_keeps_the_account(account, client, slower_client):
    call_command("remove_scores", account.id)

    assert get_own_rank(slower_client) == 1
    assert get_leaderboard(client)["ownEntry"] is None


def test_rebuild_command_repairs_the_counts(slower_client):
    ScoreBucket.objects.update(player_count=7)

    call_command("rebuild_histogram")

    assert get_own_rank(slower_client) == 2
