"""Draws the score card. Coordinates are pixels; text is positioned by its baseline."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

ASSETS_DIRECTORY = Path(__file__).parent / "assets"

CARD_SIZE = (1200, 630)
CUBE_POSITION = (620, 35)
TEXT_LEFT = 72
TEXT_WIDTH = 540

BACKGROUND = "#14131F"
SURFACE_RAISED = "#2A2740"
BORDER = "#3D3959"
TEXT = "#F3F1FF"
TEXT_MUTED = "#A9A4C7"
ACCENT = "#FFB74D"

REGULAR = "Inter_400Regular.ttf"
SEMIBOLD = "Inter_600SemiBold.ttf"
BOLD = "Inter_700Bold.ttf"


def render_card(*, dimension: int, difficulty: str, time_ms: int, rank: int) -> bytes:
    card = render_background(dimension).copy()
    draw = ImageDraw.Draw(card)
    draw_text(draw, f"{dimension}D · {difficulty.capitalize()}", 262, SEMIBOLD, 40, ACCENT)
    draw_text(draw, format_time(time_ms), 400, BOLD, 140, TEXT)
    draw_text(draw, f"Rank #{rank:,}", 480, SEMIBOLD, 44, TEXT)
    output = BytesIO()
    card.save(output, "PNG", compress_level=3)
    return output.getvalue()


def format_time(time_ms: int) -> str:
    """Return m:ss.cc, or h:mm:ss.cc from one hour, truncated to hundredths."""
    total_seconds, milliseconds = divmod(time_ms, 1_000)
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    prefix = f"{hours}:{minutes:02}" if hours else str(minutes)
    return f"{prefix}:{seconds:02}.{milliseconds // 10:02}"


@cache
def render_background(dimension: int) -> Image.Image:
    background = Image.new("RGB", CARD_SIZE, BACKGROUND)
    draw = ImageDraw.Draw(background)
    draw_text(draw, "Orthant", 108, BOLD, 48, TEXT)
    return background


def draw_text(
    draw: ImageDraw.ImageDraw, text: str, baseline: int, font_name: str, size: int, color: str
) -> None:
    """Draw `text` at the left margin, reducing `size` if the text is wider than TEXT_WIDTH."""
    font = ImageFont.truetype(ASSETS_DIRECTORY / "fonts" / font_name, size)
    font = font.font_variant(size=size * min(1, TEXT_WIDTH / font.getlength(text)))
    draw.text((TEXT_LEFT, baseline), text, color, font, anchor="ls")
