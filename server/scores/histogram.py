"""Counts of best times per 100 ms, which give a rank without visiting every faster player."""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from django.db import connection, transaction
from django.db.models import Count, Expression, F, OuterRef, Subquery, Sum
from django.db.models.functions import Coalesce

from scores.models import BestTime, ScoreBucket

BUCKET_WIDTH_MS = 100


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
    rows = (
        BestTime.objects.annotate(lower_bound_ms=build_lower_bound(F("time_ms")))
        .values(*BucketKey._fields)
        .annotate(player_count=Count("*"))
        .order_by(*BucketKey._fields)
    )
    buckets = [ScoreBucket(**row) for row in rows]
    return len(ScoreBucket.objects.bulk_create(buckets, batch_size=5_000))


def build_rank_expression() -> Expression:
    """Return the rank of a BestTime row: 1 plus the number of faster players."""
    leaderboard = {"dimension": OuterRef("dimension"), "difficulty": OuterRef("difficulty")}
    lower_bound_ms = build_lower_bound(OuterRef("time_ms"))
    in_faster_buckets = (
        ScoreBucket.objects.filter(**leaderboard, lower_bound_ms__lt=lower_bound_ms)
        .values("dimension")
        .annotate(total=Sum("player_count"))
        .values("total")
    )
    in_same_bucket = (
        BestTime.objects.filter(
            **leaderboard, time_ms__gte=lower_bound_ms, time_ms__lt=OuterRef("time_ms")
        )
        .values("dimension")
        .annotate(total=Count("*"))
        .values("total")
    )
    return 1 + Coalesce(Subquery(in_faster_buckets), 0) + Coalesce(Subquery(in_same_bucket), 0)


def build_lower_bound(time_ms: F) -> Expression:
    return time_ms / BUCKET_WIDTH_MS * BUCKET_WIDTH_MS
