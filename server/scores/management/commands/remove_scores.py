from accounts.management.base import AccountCommand
from accounts.models import Account
from scores.services import remove_scores


class Command(AccountCommand):
    help = "Remove a player's scores and score cards, and keep the account."

    def handle_account(self, account: Account) -> str:
        remove_scores(account=account)
        return f"Removed the scores of {account}."
