from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandError, CommandParser

from accounts.models import Account


class AccountCommand(BaseCommand):
    """Base class of the commands that act on one account."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_id", type=UUID, help="the userId of a leaderboard entry")

    def handle(self, *args: Any, user_id: UUID, **options: Any) -> str:
        account = Account.objects.filter(id=user_id).first()
        if account is None:
            raise CommandError(f"No account has user_id {user_id}.")
        return self.handle_account(account)

    def handle_account(self, account: Account) -> str:
        raise NotImplementedError
