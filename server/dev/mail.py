import re
from collections.abc import Sequence
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class CodePrintingBackend(BaseEmailBackend):
    """Prints each sign-in code and, if DEV_MAIL_DIRECTORY is set, saves it there."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            email, code = message.to[0], extract_code(str(message.subject))
            print(f"Sign-in code for {email}: {code}", flush=True)
            if settings.DEV_MAIL_DIRECTORY:
                directory = Path(settings.DEV_MAIL_DIRECTORY)
                directory.mkdir(parents=True, exist_ok=True)
                (directory / f"{quote(email, safe='@+')}.txt").write_text(code)
        return len(email_messages)


def extract_code(subject: str) -> str:
    code: str = re.findall(r"\d{6}", subject)[0]
    return code
