from typing import TYPE_CHECKING

from django.db import connection
from django.utils import timezone
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView


class WriteRateThrottle(ScopedRateThrottle):
    """Limits writes to the rate of the view's `throttle_scope`, per account or else per IP."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)


def purge_expired_throttle_entries() -> None:
    """Delete the entries, keyed by account id or IP, that the database cache keeps until full."""
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM throttle_cache WHERE expires <= %s", [timezone.now()])
