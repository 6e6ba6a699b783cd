from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import Account
from accounts.services import lock_account
from scores.card_image import render_card
from scores.errors import ImplausibleTimeError
from scores.histogram import update_histogram
from scores.models import MAX_TIME_MS, MIN_TIME_MS, BestTime, Score, ScoreCard
from scores.notifications import notify_on_commit
from scores.selectors import get_entry


@dataclass(frozen=True)
class ScoreResult:
    rank: int
    best_time_ms: int
    is_new_best: bool


@transaction.atomic
def submit_score(
    *,
    account: Account,
    session_id: UUID,
    dimension: int,
    difficulty: str,
    time_ms: int,
    achieved_at: datetime,
) -> ScoreResult:
    """Record a solve. A repeated `session_id` changes nothing and reports the current rank."""
    lock_account(account=account)
    score = account.scores.filter(session_id=session_id).first()
    is_new_best = False
    if score is None:
        if not MIN_TIME_MS <= time_ms <= MAX_TIME_MS:
            raise ImplausibleTimeError
        score = account.scores.create(
            session_id=session_id,
            dimension=dimension,
            difficulty=difficulty,
            time_ms=time_ms,
            achieved_at=min(achieved_at, timezone.now()),
        )
        is_new_best = improve_best_time(score=score)
    entry = get_entry(dimension=score.dimension, difficulty=score.difficulty, account=account)
    return ScoreResult(rank=entry.rank, best_time_ms=entry.time_ms, is_new_best=is_new_best)


def improve_best_time(*, score: Score) -> bool:
    """Make `score` its account's best time if it is faster, and return whether it was."""
    key = {"account": score.account, "dimension": score.dimension, "difficulty": score.difficulty}
    previous = BestTime.objects.filter(**key).first()
    if previous and previous.time_ms <= score.time_ms:
        return False
    # A new row gets a higher id, which lists it after the players who set the same time earlier.
    if previous:
        previous.delete()
    best_time = BestTime.objects.create(**key, time_ms=score.time_ms, achieved_at=score.achieved_at)
    update_histogram(added=[best_time], removed=[previous] if previous else [])
    notify_on_commit(best_times=[best_time])
    return True


@transaction.atomic
def remove_scores(*, account: Account) -> None:
    lock_account(account=account)
    best_times = list(account.best_times.all())
    account.best_times.all().delete()
    account.scores.all().delete()
    account.score_cards.all().delete()
    update_histogram(removed=best_times)
    notify_on_commit(best_times=best_times)


@transaction.atomic
def create_score_card(*, account: Account, dimension: int, difficulty: str) -> ScoreCard:
    """Render the account's best time, replacing its earlier card for that leaderboard."""
    lock_account(account=account)
    try:
        entry = get_entry(dimension=dimension, difficulty=difficulty, account=account)
    except BestTime.DoesNotExist as error:
        raise NotFound from error
    png = render_card(
        dimension=dimension, difficulty=difficulty, time_ms=entry.time_ms, rank=entry.rank
    )
    account.score_cards.filter(dimension=dimension, difficulty=difficulty).delete()
    card = ScoreCard(account=account, dimension=dimension, difficulty=difficulty)
    card.image.save(f"{card.id}.png", ContentFile(png))
    return card
