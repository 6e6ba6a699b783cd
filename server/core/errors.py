"""Every error response has the body `{"error": code}`, plus `fields` after failed validation."""

from typing import Any

from django.db.models import TextChoices
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, UnsupportedMediaType, ValidationError
from rest_framework.response import Response


class ErrorCode(TextChoices):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    IMPLAUSIBLE = "implausible"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    UNAVAILABLE = "unavailable"


ERROR_CODES_BY_STATUS = {
    400: ErrorCode.INVALID_REQUEST,
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    429: ErrorCode.RATE_LIMITED,
}


class ApplicationError(APIException):
    """An error that has its own code instead of the default one for its status."""

    error_code: ErrorCode


class UnavailableError(ApplicationError):
    status_code = 503
    error_code = ErrorCode.UNAVAILABLE


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # Importing DRF's views loads the authentication class, which imports this module.
    from rest_framework.views import exception_handler

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, UnsupportedMediaType):
        response.status_code = 400

    if isinstance(exception, ApplicationError):
        response.data = {"error": exception.error_code}
    elif isinstance(exception, ValidationError):
        response.data = {"error": ErrorCode.INVALID_REQUEST, "fields": exception.detail}
    else:
        response.data = {"error": ERROR_CODES_BY_STATUS[response.status_code]}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"error": ErrorCode.INVALID_REQUEST}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"error": ErrorCode.NOT_FOUND}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"error": ErrorCode.SERVER_ERROR}, status=500)
