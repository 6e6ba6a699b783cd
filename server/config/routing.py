from django.urls import path, re_path

from core.consumers import NotFoundConsumer
from scores.consumers import LeaderboardConsumer

websocket_urlpatterns = [
    path("leaderboard/live", LeaderboardConsumer.as_asgi()),
    re_path("", NotFoundConsumer.as_asgi()),
]
