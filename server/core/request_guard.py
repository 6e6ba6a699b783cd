import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters

from core.errors import ErrorCode

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class RequestRejectedError(Exception):
    def __init__(self, status_code: int, error_code: ErrorCode) -> None:
        self.status_code = status_code
        self.error_code = error_code


class RequestGuardMiddleware:
    """ASGI middleware for the checks that must precede Django's handler.

    That handler buffers the whole body before it applies DATA_UPLOAD_MAX_MEMORY_SIZE, and it
    parses Content-Type outside its error handling.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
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
            for name, value in scope["headers"]:
                if name == b"content-length":
                    check_body_size(int(value))
                elif name == b"content-type":
                    check_content_type(value)
            await self.application(scope, receive_within_limit, send)
        except RequestRejectedError as error:
            await send_error(send, error)


def check_body_size(byte_count: int) -> None:
    if byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
        raise RequestRejectedError(413, ErrorCode.PAYLOAD_TOO_LARGE)


def check_content_type(header_value: bytes) -> None:
    try:
        parse_header_parameters(header_value.decode("latin-1"))
    except ValueError as error:
        raise RequestRejectedError(400, ErrorCode.INVALID_REQUEST) from error


async def send_error(send: Send, error: RequestRejectedError) -> None:
    headers = [(b"content-type", b"application/json")]
    body = json.dumps({"error": error.error_code}).encode()
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
