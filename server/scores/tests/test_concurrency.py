import random
import uuid
from collections import Counter
from functools import partial

import pytest

from accounts.tests.helpers import create_account, create_client
from core.tests.concurrency import run_in_parallel
from scores.histogram import BucketKey, get_bucket_key, rebuild_histogram
from scores.models import BestTime, Score, ScoreBucket, ScoreCard
from scores.tests.helpers import assert_ranks_equal_plain_counts, submit_score

pytestmark = pytest.mark.django_db(transaction=True)


def assert_histogram_is_exact():
    buckets = ScoreBucket.objects.values_list(*BucketKey._fields, "player_count")
    actual = Counter({BucketKey(*key): count for *key, count in buckets})
    assert actual == Counter(map(get_bucket_key, BestTime.objects.all()))
    assert_ranks_equal_plain_counts()


def test_20_parallel_submissions_of_one_session_id_make_one_score(account):
    session_id = str(uuid.uuid4())
    clients = [create_client(account) for _ in range(20)]

    responses = run_in_parallel(
        [partial(submit_score, client, 5_000, sessionId=session_id) for client in clients]
    )

    assert sum(response.json()["isNewBest"] for response in responses) == 1
    assert Score.objects.count() == 1


def test_parallel_submissions_of_one_player_keep_the_fastest(account):
    times_ms = range(2_000, 4_000, 100)

    run_in_parallel([partial(submit_score, create_client(account), time) for time in times_ms])

    assert BestTime.objects.get().time_ms == 2_000
    assert_histogram_is_exact()


@pytest.mark.parametrize("seed", range(3))
def test_parallel_improvements_and_deletions_keep_ranks_exact(seed):
    generator = random.Random(seed)
    accounts = [create_account() for _ in range(12)]
    calls = [partial(create_client(account).delete, "/me") for account in accounts[:8]]
    for account in accounts:
        for dimension in generator.sample([3, 4, 5], 3):
            time_ms = generator.randrange(2_100, 2_300)
            submit_score(create_client(account), time_ms, dimension=dimension)
        for dimension in generator.choices([3, 4, 5], k=2):
            time_ms = generator.randrange(2_000, 2_200)
            calls.append(
                partial(submit_score, create_client(account), time_ms, dimension=dimension)
            )

    responses = run_in_parallel(calls)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert BestTime.objects.count() == 4 * 3
    assert_histogram_is_exact()


def test_rebuild_during_submissions_keeps_ranks_exact():
    calls = [partial(submit_score, create_client(), time) for time in range(2_000, 3_000, 50)]

    run_in_parallel([*calls, rebuild_histogram, rebuild_histogram])

    assert BestTime.objects.count() == 20
    assert_histogram_is_exact()


def test_parallel_card_requests_leave_one_file(account, client, media_root):
    submit_score(client, 5_000)
    body = {"dimension": 3, "difficulty": "easy"}

    run_in_parallel(
        [partial(create_client(account).post, "/me/score-cards", body) for _ in range(4)]
    )

    assert ScoreCard.objects.count() == len(list(media_root.rglob("*.png"))) == 1
