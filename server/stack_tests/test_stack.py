"""Production settings with two uvicorn workers, Redis, a Celery worker and an SMTP server."""

import json
import re
import signal
import time
import uuid
from contextlib import suppress

import httpx
import pytest
from redis import Redis
from websockets.sync.client import connect

from dev.stack import HOST, PROXY_HEADERS, Stack, wait_until

CHANGE_MESSAGE = {"type": "leaderboard_changed"}


@pytest.fixture(scope="module")
def stack():
    with Stack() as running_stack:
        yield running_stack


@pytest.fixture(scope="module")
def ports(stack):
    return [stack.start_web_worker()[0] for _ in range(2)]


@pytest.fixture
def http(ports):
    """A client of the first worker that sends the header of a TLS proxy."""
    base_url = f"http://{HOST}:{ports[0]}"
    with httpx.Client(base_url=base_url, headers=PROXY_HEADERS, trust_env=False) as client:
        yield client


@pytest.fixture
def player(stack, http):
    """`http`, signed in with a mailed code."""
    email = generate_email()
    http.post("/auth/request-code", json={"email": email}).raise_for_status()
    credentials = {"email": email, "code": stack.inbox.wait_for_code(email)}
    token = http.post("/auth/verify", json=credentials).json()["token"]
    http.headers["Authorization"] = f"Bearer {token}"
    return http


@pytest.fixture
def socket(ports):
    """A live connection to the second worker."""
    url = f"ws://{HOST}:{ports[1]}/leaderboard/live?d=3&difficulty=easy"
    with connect(url, proxy=None) as connection:
        yield connection


@pytest.fixture(params=["stopped", "unresponsive"])
def _redis_outage(request, stack, player):
    if request.param == "stopped":
        stack.stop_redis()
        yield
        stack.start_redis()
    else:
        stack.redis.send_signal(signal.SIGSTOP)
        yield
        stack.redis.send_signal(signal.SIGCONT)


def generate_email():
    return f"{uuid.uuid4()}@example.com"


def submit_score(player):
    score = {"dimension": 3, "difficulty": "easy", "timeMs": 5_000}
    session = {"achievedAt": "2025-01-01T00:00:00Z", "sessionId": str(uuid.uuid4())}
    return player.post("/scores", json=score | session)


def test_mailed_code_signs_in_on_both_workers(player, ports):
    statuses = [player.get(f"http://{HOST}:{port}/me").status_code for port in ports]

    assert statuses == [200, 200]


@pytest.mark.parametrize("idle_seconds", [0, 20])
def test_score_reaches_a_socket_on_the_other_worker(player, socket, idle_seconds):
    time.sleep(idle_seconds)

    submit_score(player)

    assert json.loads(socket.recv(timeout=3)) == CHANGE_MESSAGE


def test_score_card_is_served_by_the_other_worker(player, ports):
    submit_score(player)
    card = player.post("/me/score-cards", json={"dimension": 3, "difficulty": "easy"}).json()

    response = player.get(httpx.URL(card["url"]).copy_with(scheme="http", port=ports[1]))

    assert card["url"].startswith("https://")
    assert response.content.startswith(b"\x89PNG")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b" " * 10_000_000, 413), (b"[" * 4_000, 400), (b'{"email": "\\u0000"}', 400)],
    ids=["oversized", "nested", "NUL"],
)
def test_bad_body_gets_a_quick_4xx(http, body, expected_status):
    headers = {"Content-Type": "application/json"}

    response = http.post("/auth/verify", content=body, headers=headers, timeout=2)

    assert response.status_code == expected_status


def test_canceled_requests_release_their_database_connections(player):
    for timeout_ms in list(range(1, 21)) * 5:
        with suppress(httpx.TimeoutException):
            player.get("/leaderboard?d=3&difficulty=easy", timeout=timeout_ms / 1_000)

    assert player.get("/health").status_code == 200


@pytest.mark.usefixtures("_redis_outage")
def test_scores_and_leaderboards_work_without_redis(player):
    rank = submit_score(player).json()["rank"]

    assert player.get("/leaderboard?d=3&difficulty=easy").json()["ownEntry"]["rank"] == rank


@pytest.mark.usefixtures("_redis_outage")
def test_request_code_answers_503_within_2_seconds_without_redis(http):
    response = http.post("/auth/request-code", json={"email": generate_email()}, timeout=2)

    assert (response.status_code, response.json()) == (503, {"error": "unavailable"})


def test_open_socket_survives_a_redis_restart(stack, player, socket):
    stack.stop_redis()
    stack.start_redis()
    with Redis(HOST, stack.redis_port) as redis:
        wait_until(lambda: redis.pubsub_channels("*leaderboard*"))

    submit_score(player)

    assert json.loads(socket.recv(timeout=3)) == CHANGE_MESSAGE


def test_no_log_line_holds_a_code_a_token_or_an_address(stack, player):
    player.get("/me")

    log = stack.log_path.read_text()

    assert "send_sign_in_code" in log
    assert "POST /auth/verify" in log
    assert "@example.com" not in log
    assert player.headers["Authorization"].split(".")[-1] not in log
    assert not set(re.findall(r"\b\d{6}\b", log)) & set(stack.inbox.codes.values())
