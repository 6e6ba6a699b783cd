from accounts.display_names import generate_display_name
from accounts.management.base import AccountCommand
from accounts.models import Account
from accounts.services import rename_account


class Command(AccountCommand):
    help = "Replace a player's display name with a generated one."

    def handle_account(self, account: Account) -> str:
        rename_account(account=account, display_name=generate_display_name())
        return f"Renamed {account} to {account.display_name}."
