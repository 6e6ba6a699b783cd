from typing import Any

from django.core.management import BaseCommand

from scores.histogram import rebuild_histogram


class Command(BaseCommand):
    help = "Recount the rank histogram from the best times. Safe while the server runs."

    def handle(self, *args: Any, **options: Any) -> str:
        return f"Rebuilt {rebuild_histogram()} buckets."
