"""Production settings. A missing variable raises ImproperlyConfigured with its name."""

import os

import redis
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import build_database_settings, env


def get_required_variable(name: str) -> str:
    # `env` treats a value that starts with "$" as a variable name, and prints it in its error.
    value = os.environ.get(name, "")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}

REDIS_URL = get_required_variable("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        # The retry replaces a connection that a restart of Redis has closed.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "retry_on_error": [redis.ConnectionError]}]},
    }
}

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = env.str(
    "DEFAULT_FROM_EMAIL", default=f"Orthant <no-reply@{ALLOWED_HOSTS[0].lstrip('.')}>"
)

CSRF_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
