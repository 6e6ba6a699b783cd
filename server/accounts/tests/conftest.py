from datetime import timedelta

import pytest
from django.utils import timezone


@pytest.fixture
def advance_clock(monkeypatch):
    """Freeze `timezone.now` and return a function that moves it forward."""
    now = timezone.now()
    monkeypatch.setattr(timezone, "now", lambda: now)

    def advance_by(**duration):
        nonlocal now
        now += timedelta(**duration)

    return advance_by
