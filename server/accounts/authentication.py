from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import Account
from accounts.sessions import get_session_account


class AuthenticatedRequest(Request):
    """The type of a request that passed the IsAuthenticated permission."""

    user: Account
    auth: Token


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a token only while its session row exists."""

    def get_user(self, validated_token: Token) -> Account:  # type: ignore[override]
        try:
            return get_session_account(token=validated_token)
        except Account.DoesNotExist as error:
            raise AuthenticationFailed("The token's session does not exist.") from error


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "bearerToken"
