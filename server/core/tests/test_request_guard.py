import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


def start_request(headers=()):
    scope = {"type": "http", "method": "POST", "path": "/scores", "headers": list(headers)}
    return ApplicationCommunicator(application, scope | {"server": ("testserver", 80)})


async def receive_response(request):
    start, body = await request.receive_output(5), await request.receive_output(5)
    await request.wait()
    return start["status"], json.loads(body["body"])


async def test_declared_length_over_4_kb_gets_413_before_the_body_is_sent():
    request = start_request([(b"content-length", b"4097")])

    assert await receive_response(request) == (413, {"error": "payload_too_large"})


async def test_chunked_body_gets_413_as_soon_as_it_exceeds_4_kb():
    request = start_request()
    for size in (4_000, 97):
        await request.send_input({"type": "http.request", "body": b" " * size, "more_body": True})

    assert await receive_response(request) == (413, {"error": "payload_too_large"})


async def test_body_of_4_kb_reaches_the_view():
    request = start_request([(b"content-length", b"4096")])
    await request.send_input({"type": "http.request", "body": b" " * 4_096})

    assert await receive_response(request) == (401, {"error": "unauthorized"})


async def test_content_type_with_an_unknown_parameter_encoding_gets_400():
    request = start_request([(b"content-type", b"application/json; a*=unknown''%41")])

    assert await receive_response(request) == (400, {"error": "invalid_request"})
