from io import BytesIO

import pytest
from PIL import Image

from scores.card_image import format_time, render_card
from scores.models import Dimension, ScoreCard
from scores.tests.helpers import add_players, submit_score

pytestmark = pytest.mark.django_db(transaction=True)


def create_card(client, dimension=3):
    return client.post("/me/score-cards", {"dimension": dimension, "difficulty": "easy"})


@pytest.fixture
def card_url(client):
    submit_score(client, 17_420)
    return create_card(client).json()["url"]


@pytest.mark.parametrize("dimension", Dimension.values)
def test_card_is_a_public_png(client, anonymous_client, dimension):
    submit_score(client, 17_420, dimension=dimension)

    created = create_card(client, dimension)
    response = anonymous_client.get(created.json()["url"])

    assert (created.status_code, response["Content-Type"]) == (201, "image/png")
    assert Image.open(BytesIO(response.content)).size == (1200, 630)


def test_card_shows_the_best_time_and_the_rank(client, card_url):
    add_players([5_000])

    png = client.get(create_card(client).json()["url"]).content

    assert png == render_card(dimension=3, difficulty="easy", time_ms=17_420, rank=2)


def test_card_needs_a_score_on_that_leaderboard(client, card_url):
    response = create_card(client, dimension=4)

    assert (response.status_code, response.json()) == (404, {"error": "not_found"})


def test_new_card_replaces_the_earlier_one(client, card_url, media_root):
    create_card(client)

    assert client.get(card_url).status_code == 404
    assert len(list(media_root.rglob("*.png"))) == 1


def test_account_deletion_removes_the_file(client, card_url, media_root):
    client.delete("/me")

    assert client.get(card_url).status_code == 404
    assert list(media_root.rglob("*.png")) == []


def test_missing_file_gives_404(client, card_url):
    ScoreCard.objects.get().image.delete(save=False)

    assert client.get(card_url).json() == {"error": "not_found"}


@pytest.mark.parametrize(
    ("time_ms", "expected"),
    [(17_429, "0:17.42"), (60_000, "1:00.00"), (3_599_999, "59:59.99"), (3_600_000, "1:00:00.00")],
)
def test_time_is_truncated_to_hundredths(time_ms, expected):
    assert format_time(time_ms) == expected
