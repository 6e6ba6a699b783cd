"""Draws the score card. Coordinates are in pixels, and text is positioned by its baseline."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFilter, ImageFont

ASSETS_DIRECTORY = Path(__file__).parent / "assets"

CARD_SIZE = (1200, 630)
CUBE_POSITION = (620, 35)
HALO_BOX = (660, 75, 1140, 555)
TEXT_LEFT = 80
TEXT_WIDTH = 530

BACKGROUND = "#14131F"
HALO = "#2A2740"
BORDER = "#3D3959"
TEXT = "#F3F1FF"
TEXT_MUTED = "#A9A4C7"
CUBE_ACCENT = "#4FC3F7"
RANK_ACCENT = "#FFB74D"


def render_card(*, dimension: int, difficulty: str, time_ms: int, rank: int) -> bytes:
    card = render_background(dimension).copy()
    draw = ImageDraw.Draw(card)
    leaderboard = f"{dimension}D · {difficulty.capitalize()}"
    draw_text(draw, leaderboard, "600SemiBold", size=42, baseline=150, color=CUBE_ACCENT)
    draw_text(draw, format_time(time_ms), "700Bold", size=136, baseline=292, color=TEXT)
    draw_text(draw, f"Rank #{rank:,}", "600SemiBold", size=42, baseline=372, color=RANK_ACCENT)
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
    """Return the parts that every card of `dimension` shares."""
    background = Image.new("RGB", CARD_SIZE, BACKGROUND)
    ImageDraw.Draw(background).ellipse(HALO_BOX, fill=HALO)
    background = background.filter(ImageFilter.GaussianBlur(90))

    cube = Image.open(ASSETS_DIRECTORY / f"cube-{dimension}.png").convert("RGBA")
    glow_mask = cube.getchannel("A").filter(ImageFilter.GaussianBlur(10))
    background.paste(CUBE_ACCENT, CUBE_POSITION, glow_mask)
    background.paste(cube, CUBE_POSITION, cube)

    draw = ImageDraw.Draw(background)
    draw.line([(TEXT_LEFT, 440), (TEXT_LEFT + 480, 440)], fill=BORDER, width=2)
    draw_text(draw, "Orthant", "700Bold", size=40, baseline=508, color=TEXT)
    tagline = "Turn a cube in up to six dimensions"
    draw_text(draw, tagline, "400Regular", size=26, baseline=550, color=TEXT_MUTED)
    return background


def draw_text(
    draw: ImageDraw.ImageDraw, text: str, weight: str, *, size: int, baseline: int, color: str
) -> None:
    """Draw `text` at the left margin, reducing `size` if the text is wider than TEXT_WIDTH."""
    font = ImageFont.truetype(ASSETS_DIRECTORY / "fonts" / f"Inter_{weight}.ttf", size)
    font = font.font_variant(size=size * min(1, TEXT_WIDTH / font.getlength(text)))
    draw.text((TEXT_LEFT, baseline), text, color, font, anchor="ls")
