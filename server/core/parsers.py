from typing import Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_DEPTH = 8


class ShallowJSONParser(JSONParser):
    """Rejects deep nesting, which overflows the stack in the decoder or later in a field."""

    def parse(self, *args: Any, **kwargs: Any) -> Any:
        try:
            data = super().parse(*args, **kwargs)
            is_too_deep = get_depth(data) > MAX_DEPTH
        except RecursionError:
            is_too_deep = True
        if is_too_deep:
            raise ParseError(f"JSON nesting exceeds {MAX_DEPTH} levels.")
        return data


def get_depth(value: object) -> int:
    if isinstance(value, dict):
        value = list(value.values())
    if isinstance(value, list):
        return 1 + max(map(get_depth, value), default=0)
    return 0
