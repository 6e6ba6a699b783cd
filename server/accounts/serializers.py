import unicodedata
from typing import Any

import regex
from rest_framework import serializers

from accounts import display_names
from accounts.codes import CODE_LENGTH
from core.serializers import RequestSerializer


def remove_invisible_characters(text: str) -> str:
    """Remove the direction marks and zero-width characters that pasted text can hold."""
    return regex.sub(r"\p{Default_Ignorable_Code_Point}", "", text)


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        # Mail delivery applies NFKC to the domain, so all such spellings reach one mailbox.
        email = remove_invisible_characters(super().to_internal_value(data))
        return unicodedata.normalize("NFKC", email).strip().lower()


class DisplayNameField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return display_names.normalize_display_name(super().to_internal_value(data))


class CodeRequestSerializer(RequestSerializer):
    email = NormalizedEmailField(max_length=254)


class VerifyRequestSerializer(CodeRequestSerializer):
    code = serializers.CharField(help_text=f"{CODE_LENGTH} digits. Spaces are ignored.")

    def validate_code(self, value: str) -> str:
        digits = "".join(remove_invisible_characters(value).split())
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise serializers.ValidationError(f"Enter the {CODE_LENGTH} digits from the email.")
        # A keypad can produce the digits of any script.
        return "".join(str(unicodedata.decimal(digit)) for digit in digits)


class ProfileUpdateSerializer(RequestSerializer):
    displayName = DisplayNameField(
        source="display_name",
        min_length=display_names.MIN_LENGTH,
        max_length=display_names.MAX_LENGTH,
        validators=[display_names.validate_display_name],
        help_text="Letters of any script, digits and spaces. The length counts after trimming.",
    )


class ProfileSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="id")
    displayName = serializers.CharField(source="display_name")


class SignInResultSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    userId = serializers.UUIDField(source="account.id")
    displayName = serializers.CharField(source="account.display_name")
