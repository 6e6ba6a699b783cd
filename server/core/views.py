from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import UnavailableError
from core.schema import describe_error


class PublicView(APIView):
    """Base class of the routes that ignore the Authorization header."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        summary="Check that the server reaches its database",
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            503: describe_error("`unavailable`: the database is unreachable."),
        },
    )
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise UnavailableError from error
        return Response({"status": "ok"})
