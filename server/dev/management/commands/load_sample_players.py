import itertools
import random
import uuid
from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.db import transaction
from django.utils import timezone

from accounts.models import Account
from scores.histogram import rebuild_histogram
from scores.models import BestTime, Difficulty, Dimension

SAMPLE_NAMES = [
    "Tesseract",
    "Sample Hyperplane 20",
    "超立方体",
    "Rotación",
    "Vertex 64",
    "Гиперкуб",
    "घन चक्र",
    "Still Point",
    "مكعب",
    "Ψ Spinor",
    "초입방체",
    "Würfel",
]
NAME_PREFIXES = ["Axis", "Edge", "Facet", "Orbit", "Plane", "Player", "Prism", "Simplex"]
EMPTY_LEADERBOARD = (Dimension.SIX, Difficulty.HARD)


class Command(BaseCommand):
    help = "Replace the sample players. Each has a time on every leaderboard except 6D Hard."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--count", type=int, default=80)

    @transaction.atomic
    def handle(self, *args: Any, count: int, **options: Any) -> str:
        generator = random.Random(0)
        Account.objects.filter(email__endswith="@sample.invalid").delete()
        accounts = Account.objects.bulk_create(
            build_account(index, generator) for index in range(count)
        )
        for leaderboard in itertools.product(Dimension, Difficulty):
            if leaderboard != EMPTY_LEADERBOARD:
                BestTime.objects.bulk_create(build_best_times(accounts, *leaderboard, generator))
        rebuild_histogram()
        return f"Loaded {count} sample players."


def build_account(index: int, generator: random.Random) -> Account:
    generated_name = f"{generator.choice(NAME_PREFIXES)} {generator.randrange(10, 10_000)}"
    return Account(
        id=uuid.UUID(int=generator.getrandbits(128), version=4),
        email=f"player{index}@sample.invalid",
        display_name=SAMPLE_NAMES[index] if index < len(SAMPLE_NAMES) else generated_name,
    )


def build_best_times(
    accounts: list[Account], dimension: int, difficulty: str, generator: random.Random
) -> list[BestTime]:
    """Return ascending times in the order of `accounts`, with a tie in every ten."""
    time_ms = 2_000 * (dimension - 1) + 3_000 * Difficulty.values.index(difficulty)
    best_times = []
    for index, account in enumerate(accounts):
        time_ms += 0 if index % 10 == 4 else generator.randrange(50, 900)
        best_times.append(
            BestTime(
                account=account,
                dimension=dimension,
                difficulty=difficulty,
                time_ms=time_ms,
                achieved_at=timezone.now() - timedelta(hours=generator.randrange(24 * 30)),
            )
        )
    return best_times
