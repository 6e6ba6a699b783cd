from typing import Any

from django.urls import path, re_path

from core.consumers import NotFoundConsumer
from scores.consumers import LeaderboardConsumer

websocket_urlpatterns: list[Any] = [
    path("leaderboard/live", LeaderboardConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", NotFoundConsumer.as_asgi()),  # type: ignore[arg-type]
]
