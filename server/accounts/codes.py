"""The life cycle of a sign-in code and the limits on each address."""

import secrets
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import SignInAddress, SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
REQUEST_INTERVAL = timedelta(seconds=60)
FAILURE_WINDOW = timedelta(days=1)
MAX_FAILURE_COUNT = 20


@transaction.atomic
def create_pending_code(*, email: str) -> SignInCode:
    """Supersede the address's code with a row that `generate_code` fills in later."""
    address, _ = SignInAddress.objects.select_for_update().get_or_create(email=email)
    check_failure_limit(address)
    if previous := address.codes.last():
        throttle_until(previous.created_at + REQUEST_INTERVAL)
    address.save(update_fields=["updated_at"])
    return address.codes.create()


@transaction.atomic
def generate_code(*, code_id: int) -> tuple[str, str] | None:
    """Store a new code's digest and return `(email, code)`, or None if the row is obsolete."""
    addresses = SignInAddress.objects.select_for_update(of=["self"])
    address = addresses.filter(codes=code_id).first()
    sign_in_code = get_usable_code(address) if address else None
    if sign_in_code is None or sign_in_code.id != code_id:
        return None
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    sign_in_code.digest = compute_digest(code_id=code_id, code=code)
    sign_in_code.save(update_fields=["digest"])
    return sign_in_code.address.email, code


def redeem_code(*, email: str, code: str) -> bool:
    """Spend one attempt and return whether `code` is right. The caller opens the transaction."""
    address = lock_address(email=email)
    if address is None:
        return False
    check_failure_limit(address)
    sign_in_code = get_usable_code(address)
    if sign_in_code is None:
        return False

    digest = compute_digest(code_id=sign_in_code.id, code=code)
    is_match = constant_time_compare(digest, sign_in_code.digest)
    if is_match:
        sign_in_code.attempts_left = 0
    else:
        sign_in_code.attempts_left -= 1
        address.failure_times = [*address.failure_times, timezone.now()][-MAX_FAILURE_COUNT:]
        address.save()
    sign_in_code.save(update_fields=["attempts_left"])
    return is_match


def purge_expired_codes() -> None:
    now = timezone.now()
    SignInCode.objects.filter(created_at__lte=now - CODE_LIFETIME).delete()
    with transaction.atomic():
        idle_addresses = SignInAddress.objects.filter(updated_at__lte=now - FAILURE_WINDOW)
        locked_ids = idle_addresses.select_for_update(skip_locked=True).values_list("id", flat=True)
        SignInAddress.objects.filter(id__in=list(locked_ids)).delete()


def lock_address(*, email: str) -> SignInAddress | None:
    return SignInAddress.objects.select_for_update().filter(email=email).first()


def get_usable_code(address: SignInAddress) -> SignInCode | None:
    latest = address.codes.filter(created_at__gt=timezone.now() - CODE_LIFETIME).last()
    return latest if latest and latest.attempts_left > 0 else None


def compute_digest(*, code_id: int, code: str) -> str:
    return salted_hmac("sign-in code", f"{code_id}:{code}", algorithm="sha256").hexdigest()


def check_failure_limit(address: SignInAddress) -> None:
    if len(address.failure_times) == MAX_FAILURE_COUNT:
        throttle_until(address.failure_times[0] + FAILURE_WINDOW)


def throttle_until(deadline: datetime) -> None:
    wait_seconds = (deadline - timezone.now()).total_seconds()
    if wait_seconds > 0:
        raise Throttled(wait=wait_seconds)
