from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.codes import CODE_LIFETIME, generate_code, purge_expired_codes
from accounts.sessions import purge_expired_sessions
from core.throttling import purge_expired_throttle_entries


class MailDeliveryError(Exception):
    """Replaces an SMTP error, whose text can hold the recipient and would be logged."""


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=6, acks_late=True)
def send_sign_in_code(code_id: int) -> None:
    """Generate the code inside the task, so that it never passes through the broker."""
    generated = generate_code(code_id=code_id)
    if generated is None:
        return
    email, code = generated
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    try:
        send_mail(
            subject=f"{code} is your Orthant sign-in code",
            message=render_to_string("accounts/sign_in_code.txt", context),
            html_message=render_to_string("accounts/sign_in_code.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except (OSError, ValueError) as error:
        raise MailDeliveryError(type(error).__name__) from None


@shared_task
def purge_expired_rows() -> None:
    purge_expired_codes()
    purge_expired_sessions()
    purge_expired_throttle_entries()
