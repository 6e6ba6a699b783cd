"""Error responses in the OpenAPI document."""

from typing import Any

from drf_spectacular.utils import OpenApiResponse

from core.serializers import ApiErrorSerializer

RETRY_AFTER_HEADER = {
    "Retry-After": {
        "description": "Seconds until the request may be repeated.",
        "schema": {"type": "integer"},
    }
}


def describe_error(description: str) -> OpenApiResponse:
    return OpenApiResponse(ApiErrorSerializer, description=description)


def add_common_errors(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Postprocessing hook that declares the errors raised outside a view's own code."""
    for operations in result["paths"].values():
        for method, operation in operations.items():
            errors = {
                "400": build_error("`invalid_request`"),
                "413": build_error("`payload_too_large`: the body exceeds 4 KB."),
                "500": build_error("`server_error`"),
            }
            if any(operation.get("security", [])):
                errors["401"] = build_error("`unauthorized`: no valid token.")
            if method != "get":
                errors["429"] = build_error("`rate_limited`") | {"headers": RETRY_AFTER_HEADER}
            operation["responses"] = dict(sorted((errors | operation["responses"]).items()))
    return result


def build_error(description: str) -> dict[str, Any]:
    schema = {"$ref": "#/components/schemas/ApiError"}
    return {"content": {"application/json": {"schema": schema}}, "description": description}
