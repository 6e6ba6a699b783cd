from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode


class RequestSerializer(serializers.Serializer[Any]):
    @classmethod
    def parse(cls, data: Any) -> dict[str, Any]:
        """Return the validated fields of `data`, or raise ValidationError."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ApiErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A declared field named `fields` would shadow the property of Serializer.
        return {
            "error": serializers.ChoiceField(ErrorCode.choices),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()),
                required=False,
                help_text="The messages for each field that failed validation.",
            ),
        }
