import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from core.errors import ErrorCode

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """ASGI middleware that answers 413 once a body exceeds DATA_UPLOAD_MAX_MEMORY_SIZE.

    Django's ASGI handler buffers the whole body before it applies that setting.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            check_body_size(received_size)
            return message

        try:
            check_body_size(int(dict(scope["headers"]).get(b"content-length", 0)))
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await send_too_large_response(send)


def check_body_size(byte_count: int) -> None:
    if byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
        raise BodyTooLargeError


async def send_too_large_response(send: Send) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps({"error": ErrorCode.PAYLOAD_TOO_LARGE}).encode()
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
