"""Reactions to account changes, so that `accounts` does not depend on `scores`."""

from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete, post_save, pre_delete
from django.dispatch import receiver

from accounts.models import Account
from scores.models import ScoreCard
from scores.notifications import notify_on_commit
from scores.services import remove_scores


@receiver(pre_delete, sender=Account)
def remove_account_scores(instance: Account, **kwargs: Any) -> None:
    # The cascade alone would leave the account in the histogram.
    remove_scores(account=instance)


@receiver(post_save, sender=Account)
def notify_account_leaderboards(instance: Account, created: bool, **kwargs: Any) -> None:
    if not created:
        notify_on_commit(best_times=list(instance.best_times.all()))


@receiver(post_delete, sender=ScoreCard)
def delete_card_image(instance: ScoreCard, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)
