from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import Account, Session

SESSION_CLAIM = "sid"


def start_session(*, account: Account) -> Token:
    token = AccessToken()
    session = account.sessions.create(expires_at=token.current_time + token.lifetime)
    token[SESSION_CLAIM] = str(session.id)
    return token


def get_session_account(*, token: Token) -> Account:
    return Account.objects.get(sessions=token[SESSION_CLAIM])


def end_session(*, token: Token) -> None:
    Session.objects.filter(id=token[SESSION_CLAIM]).delete()


def purge_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()
