from channels.generic.websocket import AsyncWebsocketConsumer


class NotFoundConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without a matching route, Channels raises and uvicorn answers 500."""

    async def connect(self) -> None:
        await self.close()
