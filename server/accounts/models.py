import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts import display_names


class Account(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    display_name = models.CharField(
        max_length=display_names.MAX_LENGTH, default=display_names.generate_display_name
    )
    created_at = models.DateTimeField(auto_now_add=True)

    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        # The inherited method returns the email address, which must stay out of logs.
        return str(self.id)


class Session(models.Model):
    """One signed-in device. Deleting the row revokes the token that holds its id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField(db_index=True)


class SignInAddress(models.Model):
    """An address that requested a code. Its row lock serializes the per-address limits."""

    email = models.EmailField(unique=True)
    failure_times = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)


class SignInCode(models.Model):
    """One request for a code. Only the latest row of an address can sign in."""

    address = models.ForeignKey(SignInAddress, models.CASCADE, related_name="codes")
    digest = models.CharField(max_length=64, blank=True)  # Empty until the mail task runs.
    attempts_left = models.PositiveSmallIntegerField(default=5)
    created_at = models.DateTimeField(auto_now_add=True)
