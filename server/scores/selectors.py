from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Expression, QuerySet, TextField, Value
from django.db.models.functions import Cast

from accounts.models import Account
from scores.histogram import RANK
from scores.models import BestTime

LISTED_COUNT = 50
UNRANKED = 0  # Marks the listed rows, whose ranks follow from their order.


class Entry(NamedTuple):
    """A row of `select_entries`. Entries sort in listing order."""

    time_ms: int
    id: int
    account_id: UUID
    display_name: str
    achieved_at_text: str
    rank: int


@dataclass(frozen=True)
class Leaderboard:
    entries: list[Entry]
    own_entry: Entry | None


def get_leaderboard(*, dimension: int, difficulty: str, account: Account | None) -> Leaderboard:
    best_times = list_best_times(dimension=dimension, difficulty=difficulty)
    query = select_entries(best_times, rank=Value(UNRANKED))[:LISTED_COUNT]
    if account:
        # One statement reads one snapshot, so the caller's rank agrees with the list.
        query = query.union(select_own_entry(best_times, account), all=True)
    rows = sorted(map(Entry._make, query))
    return Leaderboard(
        entries=assign_ranks([row for row in rows if row.rank == UNRANKED]),
        own_entry=next((row for row in rows if row.rank != UNRANKED), None),
    )


def get_entry(*, dimension: int, difficulty: str, account: Account) -> Entry:
    """Return the account's ranked entry, or raise BestTime.DoesNotExist."""
    best_times = list_best_times(dimension=dimension, difficulty=difficulty)
    return Entry._make(select_own_entry(best_times, account).get())


def is_within_listed_range(*, best_time: BestTime) -> bool:
    """Return whether `best_time` is listed or, after its deletion, would be."""
    best_times = list_best_times(dimension=best_time.dimension, difficulty=best_time.difficulty)
    last_listed = best_times.values_list("time_ms", "id")[LISTED_COUNT - 1 :].first()
    return last_listed is None or (best_time.time_ms, best_time.id) <= last_listed


def list_best_times(*, dimension: int, difficulty: str) -> QuerySet[BestTime]:
    best_times = BestTime.objects.filter(dimension=dimension, difficulty=difficulty)
    return best_times.order_by("time_ms", "id")


def select_own_entry(best_times: QuerySet[BestTime], account: Account) -> QuerySet[BestTime, Any]:
    return select_entries(best_times.filter(account=account).order_by(), rank=RANK)


def select_entries(best_times: QuerySet[BestTime], *, rank: Expression) -> QuerySet[BestTime, Any]:
    # Django's timestamp decoder is pure Python, and far slower than datetime.fromisoformat.
    achieved_at_text = Cast("achieved_at", TextField())
    return best_times.values_list(
        "time_ms", "id", "account_id", "account__display_name", achieved_at_text, rank
    )


def assign_ranks(sorted_entries: list[Entry]) -> list[Entry]:
    times = [entry.time_ms for entry in sorted_entries]
    return [entry._replace(rank=1 + times.index(entry.time_ms)) for entry in sorted_entries]
