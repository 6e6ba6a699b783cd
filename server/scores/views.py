from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.reverse import reverse
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.schema import describe_error
from core.views import PublicView
from scores.models import ScoreCard
from scores.selectors import get_leaderboard
from scores.serializers import (
    LeaderboardQuerySerializer,
    LeaderboardSerializer,
    ScoreCardRequestSerializer,
    ScoreCardSerializer,
    ScoreResultSerializer,
    ScoreSubmissionSerializer,
)
from scores.services import create_score_card, submit_score


class ScoresView(APIView):
    throttle_scope = "scores"

    @extend_schema(
        operation_id="submitScore",
        summary="Submit the time of a solve",
        request=ScoreSubmissionSerializer,
        responses={
            200: ScoreResultSerializer,
            422: describe_error("`implausible`: timeMs is out of range."),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        result = submit_score(account=request.user, **ScoreSubmissionSerializer.parse(request.data))
        return Response(ScoreResultSerializer(result).data)


class LeaderboardView(APIView):
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="getLeaderboard",
        summary="Get the top 50 and the caller's own entry",
        parameters=[LeaderboardQuerySerializer],
        responses=LeaderboardSerializer,
    )
    def get(self, request: Request) -> Response:
        query = LeaderboardQuerySerializer.parse(request.query_params)
        account = request.user if request.user.is_authenticated else None
        return Response(LeaderboardSerializer(get_leaderboard(account=account, **query)).data)


class ScoreCardsView(APIView):
    throttle_scope = "score_cards"

    @extend_schema(
        operation_id="createScoreCard",
        summary="Create a shareable picture of the caller's best time",
        request=ScoreCardRequestSerializer,
        responses={
            201: ScoreCardSerializer,
            404: describe_error("`not_found`: the caller has no score on this leaderboard."),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        leaderboard = ScoreCardRequestSerializer.parse(request.data)
        card = create_score_card(account=request.user, **leaderboard)
        url = reverse("score-card-image", args=[card.id], request=request)
        return Response(ScoreCardSerializer({"url": url}).data, status=201)


class ScoreCardImageView(PublicView):
    @extend_schema(
        operation_id="getScoreCardImage",
        summary="Get the picture of a score card",
        responses={(200, "image/png"): OpenApiTypes.BINARY, 404: describe_error("`not_found`")},
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        card = get_object_or_404(ScoreCard, id=id)
        try:
            with card.image.open() as image:
                return HttpResponse(image.read(), content_type="image/png")
        except FileNotFoundError as error:
            raise NotFound from error
