import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ScoreBucket",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "dimension",
                    models.PositiveSmallIntegerField(
                        choices=[(3, "3D"), (4, "4D"), (5, "5D"), (6, "6D")]
                    ),
                ),
                (
                    "difficulty",
                    models.CharField(
                        choices=[("easy", "Easy"), ("normal", "Normal"), ("hard", "Hard")],
                        max_length=6,
                    ),
                ),
                ("lower_bound_ms", models.PositiveIntegerField()),
                ("player_count", models.PositiveIntegerField(default=0)),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("dimension", "difficulty", "lower_bound_ms"),
                        name="one_bucket_per_interval",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="BestTime",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "dimension",
                    models.PositiveSmallIntegerField(
                        choices=[(3, "3D"), (4, "4D"), (5, "5D"), (6, "6D")]
                    ),
                ),
                (
                    "difficulty",
                    models.CharField(
                        choices=[("easy", "Easy"), ("normal", "Normal"), ("hard", "Hard")],
                        max_length=6,
                    ),
                ),
                ("time_ms", models.PositiveIntegerField()),
                ("achieved_at", models.DateTimeField()),
                (
                    "account",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="best_times",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["dimension", "difficulty", "time_ms", "id"], name="listing_order"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("account", "dimension", "difficulty"),
                        name="one_best_time_per_leaderboard",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Score",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "dimension",
                    models.PositiveSmallIntegerField(
                        choices=[(3, "3D"), (4, "4D"), (5, "5D"), (6, "6D")]
                    ),
                ),
                (
                    "difficulty",
                    models.CharField(
                        choices=[("easy", "Easy"), ("normal", "Normal"), ("hard", "Hard")],
                        max_length=6,
                    ),
                ),
                ("session_id", models.UUIDField()),
                ("time_ms", models.PositiveIntegerField()),
                ("achieved_at", models.DateTimeField()),
                (
                    "account",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="scores",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("account", "session_id"), name="one_score_per_session"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("time_ms__range", (1500, 86400000))),
                        name="score_time_is_plausible",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="ScoreCard",
            fields=[
                (
                    "dimension",
                    models.PositiveSmallIntegerField(
                        choices=[(3, "3D"), (4, "4D"), (5, "5D"), (6, "6D")]
                    ),
                ),
                (
                    "difficulty",
                    models.CharField(
                        choices=[("easy", "Easy"), ("normal", "Normal"), ("hard", "Hard")],
                        max_length=6,
                    ),
                ),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("image", models.FileField(upload_to="score-cards")),
                (
                    "account",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="score_cards",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("account", "dimension", "difficulty"),
                        name="one_card_per_leaderboard",
                    )
                ],
            },
        ),
    ]
