from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import (
    CodeRequestSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
    SignInResultSerializer,
    VerifyRequestSerializer,
)
from accounts.services import delete_account, rename_account, request_code, sign_in
from accounts.sessions import end_session
from core.schema import describe_error
from core.views import PublicView


class RequestCodeView(PublicView):
    throttle_scope = "request_code"

    @extend_schema(
        operation_id="requestCode",
        summary="Mail a sign-in code",
        request=CodeRequestSerializer,
        responses={204: None, 503: describe_error("`unavailable`: the mail cannot be queued.")},
    )
    def post(self, request: Request) -> Response:
        request_code(**CodeRequestSerializer.parse(request.data))
        return Response(status=204)


class VerifyCodeView(PublicView):
    throttle_scope = "verify_code"

    @extend_schema(
        operation_id="verifyCode",
        summary="Exchange a sign-in code for a token",
        request=VerifyRequestSerializer,
        responses={
            200: SignInResultSerializer,
            400: describe_error("`invalid_request`, or `invalid_code`: wrong, used or expired."),
        },
    )
    def post(self, request: Request) -> Response:
        result = sign_in(**VerifyRequestSerializer.parse(request.data))
        return Response(SignInResultSerializer(result).data)


class SignOutView(APIView):
    throttle_scope = "sign_out"

    @extend_schema(
        operation_id="signOut", summary="Revoke this token", request=None, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        end_session(token=request.auth)
        return Response(status=204)


class ProfileView(APIView):
    throttle_scope = "account"

    @extend_schema(
        operation_id="getProfile", summary="Get the caller's profile", responses=ProfileSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(ProfileSerializer(request.user).data)

    @extend_schema(
        operation_id="updateProfile",
        summary="Change the display name",
        request=ProfileUpdateSerializer,
        responses=ProfileSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        rename_account(account=request.user, **ProfileUpdateSerializer.parse(request.data))
        return Response(ProfileSerializer(request.user).data)

    @extend_schema(
        operation_id="deleteAccount",
        summary="Delete the account with its scores, score cards and tokens",
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(account=request.user)
        return Response(status=204)
