import uuid

from django.db import models

from accounts.models import Account

MIN_TIME_MS = 1_500
MAX_TIME_MS = 24 * 60 * 60 * 1_000


class Dimension(models.IntegerChoices):
    THREE = 3, "3D"
    FOUR = 4, "4D"
    FIVE = 5, "5D"
    SIX = 6, "6D"


class Difficulty(models.TextChoices):
    EASY = "easy"
    NORMAL = "normal"
    HARD = "hard"


class LeaderboardRow(models.Model):
    """A row that belongs to one of the twelve leaderboards."""

    dimension = models.PositiveSmallIntegerField(choices=Dimension)
    difficulty = models.CharField(max_length=6, choices=Difficulty)

    class Meta:
        abstract = True


class Score(LeaderboardRow):
    """One accepted submission."""

    account = models.ForeignKey(Account, models.CASCADE, related_name="scores", db_index=False)
    session_id = models.UUIDField()
    time_ms = models.PositiveIntegerField()
    achieved_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "session_id"], name="one_score_per_session"),
            models.CheckConstraint(
                condition=models.Q(time_ms__range=(MIN_TIME_MS, MAX_TIME_MS)),
                name="score_time_is_plausible",
            ),
        ]


class BestTime(LeaderboardRow):
    """A player's entry on a leaderboard. Write it only while holding the account's row lock."""

    account = models.ForeignKey(Account, models.CASCADE, related_name="best_times", db_index=False)
    time_ms = models.PositiveIntegerField()
    achieved_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "dimension", "difficulty"], name="one_best_time_per_leaderboard"
            )
        ]
        indexes = [
            models.Index(fields=["dimension", "difficulty", "time_ms", "id"], name="listing_order")
        ]


class ScoreBucket(LeaderboardRow):
    """The number of best times in one interval of a leaderboard's histogram."""

    lower_bound_ms = models.PositiveIntegerField()
    player_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["dimension", "difficulty", "lower_bound_ms"], name="one_bucket_per_interval"
            )
        ]


class ScoreCard(LeaderboardRow):
    """A shareable picture of a best time. The random id is all that guards its public URL."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, models.CASCADE, related_name="score_cards", db_index=False)
    image = models.FileField(upload_to="score-cards")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "dimension", "difficulty"], name="one_card_per_leaderboard"
            )
        ]
