import asyncio

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from scores.models import BestTime
from scores.selectors import is_within_listed_range

PUBLISH_TIMEOUT_SECONDS = 0.5


def get_group_name(*, dimension: int, difficulty: str) -> str:
    return f"leaderboard.{dimension}.{difficulty}"


def notify_on_commit(*, best_times: list[BestTime]) -> None:
    """Notify each leaderboard whose top 50 the change of `best_times` affects.

    A failure is logged and does not fail the request.
    """

    def notify_leaderboards() -> None:
        for best_time in best_times:
            if is_within_listed_range(best_time=best_time):
                async_to_sync(publish_change)(best_time.dimension, best_time.difficulty)

    transaction.on_commit(notify_leaderboards, robust=True)


async def publish_change(dimension: int, difficulty: str) -> None:
    group_name = get_group_name(dimension=dimension, difficulty=difficulty)
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layer.group_send(group_name, {"type": "send.change"})
