import secrets
import unicodedata

import regex
from django.core.exceptions import ValidationError

# Lengths are in code points: "हिन्दी" has six of them but only two grapheme clusters.
MIN_LENGTH = 3
MAX_LENGTH = 20

ALLOWED_PATTERN = regex.compile(r"(\p{Letter}[\p{Mn}\p{Mc}]*|\p{Decimal_Number}| )+")
# Unicode classifies some invisible characters (U+3164) and an emoji (U+2139) as letters or marks.
FORBIDDEN_PATTERN = regex.compile(r"[\p{Default_Ignorable_Code_Point}\p{Extended_Pictographic}]")


def generate_display_name() -> str:
    return f"Player {secrets.randbelow(10_000):04}"


def normalize_display_name(name: str) -> str:
    return regex.sub(r"\p{Space_Separator}+", " ", unicodedata.normalize("NFC", name)).strip()


def validate_display_name(name: str) -> None:
    if not ALLOWED_PATTERN.fullmatch(name) or FORBIDDEN_PATTERN.search(name):
        raise ValidationError("Use only letters, digits and spaces.")
