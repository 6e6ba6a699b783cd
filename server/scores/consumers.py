from typing import Any
from urllib.parse import parse_qsl

from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import ValidationError

from scores.notifications import get_group_name
from scores.serializers import LeaderboardQuerySerializer


class LeaderboardConsumer(AsyncWebsocketConsumer):
    """Tells a client when to fetch one leaderboard again. Incoming frames are ignored."""

    async def connect(self) -> None:
        query = dict(parse_qsl(self.scope["query_string"].decode("latin-1")))
        try:
            group_name = get_group_name(**LeaderboardQuerySerializer.parse(query))
        except ValidationError:
            await self.close()
            return
        self.groups = [group_name]  # The base class leaves these groups on disconnect.
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.accept()

    async def send_change(self, event: dict[str, Any]) -> None:
        await self.send('{"type": "leaderboard_changed"}')
