from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.decorators import sync_only_middleware
from django.views.decorators.cache import never_cache

Handler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: Handler) -> Handler:
    """Keeps responses out of HTTP caches. The cache on iOS also stores the request's token."""
    return never_cache(get_response)


@sync_only_middleware
def run_middleware_synchronously(get_response: Handler) -> Handler:
    """As the last entry of MIDDLEWARE, makes Django run the earlier ones in synchronous mode.

    In asynchronous mode, every hook of Django's own middleware costs a thread switch.
    """
    return get_response
