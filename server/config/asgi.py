import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from core.request_guard import RequestGuardMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# The consumers import models, which requires the app registry that the line above loads.
from config.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestGuardMiddleware(django_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
