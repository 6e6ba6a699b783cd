from datetime import datetime
from typing import Any

from rest_framework import serializers

from core.serializers import RequestSerializer
from scores.models import MAX_TIME_MS, MIN_TIME_MS, Difficulty, Dimension
from scores.selectors import Entry


class LeaderboardQuerySerializer(RequestSerializer):
    d = serializers.ChoiceField(Dimension.choices, source="dimension", help_text="The dimension.")
    difficulty = serializers.ChoiceField(Difficulty.choices)


class ScoreCardRequestSerializer(RequestSerializer):
    dimension = serializers.ChoiceField(Dimension.choices)
    difficulty = serializers.ChoiceField(Difficulty.choices)


class ScoreSubmissionSerializer(RequestSerializer):
    dimension = serializers.ChoiceField(Dimension.choices)
    difficulty = serializers.ChoiceField(Difficulty.choices)
    timeMs = serializers.IntegerField(
        source="time_ms", help_text=f"A value outside {MIN_TIME_MS} to {MAX_TIME_MS} gets 422."
    )
    achievedAt = serializers.DateTimeField(
        source="achieved_at", help_text="A future value is clamped to the time of the request."
    )
    sessionId = serializers.UUIDField(
        source="session_id", help_text="The idempotency key, unique per user."
    )


class ScoreResultSerializer(serializers.Serializer[Any]):
    rank = serializers.IntegerField()
    bestTimeMs = serializers.IntegerField(source="best_time_ms")
    isNewBest = serializers.BooleanField(
        source="is_new_best", help_text="False for a repeated sessionId."
    )


class LeaderboardEntrySerializer(serializers.Serializer[Any]):
    rank = serializers.IntegerField()
    userId = serializers.UUIDField()
    displayName = serializers.CharField()
    timeMs = serializers.IntegerField()
    achievedAt = serializers.DateTimeField()

    def to_representation(self, instance: Entry) -> dict[str, Any]:
        # The fields above define the schema. Converting through them is several times slower.
        return {
            "rank": instance.rank,
            "userId": str(instance.account_id),
            "displayName": instance.display_name,
            "timeMs": instance.time_ms,
            "achievedAt": datetime.fromisoformat(instance.achieved_at_text),
        }


class LeaderboardSerializer(serializers.Serializer[Any]):
    entries = LeaderboardEntrySerializer(many=True)
    ownEntry = LeaderboardEntrySerializer(source="own_entry", allow_null=True)


class ScoreCardSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
