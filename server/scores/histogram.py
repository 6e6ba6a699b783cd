"""Counts of best times per 100 ms, which give a rank without visiting every faster player."""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from django.db import connection, transaction
from django.db.models import Count, F, IntegerField
from django.db.models.expressions import RawSQL

from scores.models import BestTime, ScoreBucket

BUCKET_WIDTH_MS = 100

# The rank of a BestTime row: 1, plus the players in faster buckets, plus the faster players in its
# own bucket. As Subquery expressions, the two take longer to compile than to execute.
RANK = RawSQL(
    """
    1 + (
        SELECT COALESCE(SUM(bucket.player_count), 0) FROM scores_scorebucket AS bucket
        WHERE bucket.dimension = scores_besttime.dimension
            AND bucket.difficulty = scores_besttime.difficulty
            AND bucket.lower_bound_ms <= scores_besttime.time_ms - %s
    ) + (
        SELECT COUNT(*) FROM scores_besttime AS faster
        WHERE faster.dimension = scores_besttime.dimension
            AND faster.difficulty = scores_besttime.difficulty
            AND faster.time_ms >= scores_besttime.time_ms - MOD(scores_besttime.time_ms, %s)
            AND faster.time_ms < scores_besttime.time_ms
    )
    """,
    [BUCKET_WIDTH_MS, BUCKET_WIDTH_MS],
    output_field=IntegerField(),
)


class BucketKey(NamedTuple):
    dimension: int
    difficulty: str
    lower_bound_ms: int


def get_bucket_key(best_time: BestTime) -> BucketKey:
    lower_bound_ms = best_time.time_ms // BUCKET_WIDTH_MS * BUCKET_WIDTH_MS
    return BucketKey(best_time.dimension, best_time.difficulty, lower_bound_ms)


def update_histogram(*, added: Iterable[BestTime] = (), removed: Iterable[BestTime] = ()) -> None:
    """Apply all changes of one transaction. Sorting fixes the lock order, preventing deadlocks."""
    deltas = Counter(map(get_bucket_key, added))
    deltas.subtract(map(get_bucket_key, removed))
    for key, delta in sorted(deltas.items()):
        if delta > 0:
            ScoreBucket.objects.bulk_create([ScoreBucket(**key._asdict())], ignore_conflicts=True)
        ScoreBucket.objects.filter(**key._asdict()).update(player_count=F("player_count") + delta)


@transaction.atomic
def rebuild_histogram() -> int:
    """Recount every bucket and return their number. Writers wait; readers do not."""
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {ScoreBucket._meta.db_table} IN EXCLUSIVE MODE")
    ScoreBucket.objects.all().delete()
    lower_bound_ms = F("time_ms") / BUCKET_WIDTH_MS * BUCKET_WIDTH_MS
    rows = (
        BestTime.objects.annotate(lower_bound_ms=lower_bound_ms)
        .values(*BucketKey._fields)
        .annotate(player_count=Count("*"))
        .order_by(*BucketKey._fields)
    )
    buckets = [ScoreBucket(**row) for row in rows]
    return len(ScoreBucket.objects.bulk_create(buckets, batch_size=5_000))
