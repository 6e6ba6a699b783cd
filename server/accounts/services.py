import logging
from dataclasses import dataclass

from django.db import transaction
from kombu.exceptions import OperationalError
from rest_framework.exceptions import AuthenticationFailed

from accounts.codes import create_pending_code, lock_address, redeem_code
from accounts.errors import InvalidCodeError
from accounts.models import Account
from accounts.sessions import start_session
from accounts.tasks import send_sign_in_code
from core.errors import UnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SignInResult:
    account: Account
    token: str


def request_code(*, email: str) -> None:
    pending_code = create_pending_code(email=email)
    try:
        send_sign_in_code.delay(pending_code.id)
    except OperationalError as error:
        logger.error("Cannot queue the sign-in mail: %s", error)
        # Without this row the previous code is valid again and the request interval is not spent.
        pending_code.delete()
        raise UnavailableError from error


def sign_in(*, email: str, code: str) -> SignInResult:
    with transaction.atomic():
        if redeem_code(email=email, code=code):
            account, _ = Account.objects.get_or_create(email=email)
            return SignInResult(account, token=str(start_session(account=account)))
    # Raised after the commit, because a rollback would undo the count of the failed attempt.
    raise InvalidCodeError


def lock_account(*, account: Account) -> None:
    """Serialize the writes of one account until the end of the transaction."""
    if Account.objects.select_for_update().filter(id=account.id).first() is None:
        raise AuthenticationFailed("The account was deleted during the request.")


@transaction.atomic
def rename_account(*, account: Account, display_name: str) -> None:
    lock_account(account=account)
    account.display_name = display_name
    account.save(update_fields=["display_name"])


@transaction.atomic
def delete_account(*, account: Account) -> None:
    # The address is locked before the account, in the same order as in `sign_in`.
    if address := lock_address(email=account.email):
        address.delete()
    lock_account(account=account)
    account.delete()
