"""Production settings. A missing variable raises ImproperlyConfigured with its name."""

import redis

from config.base_settings import *  # noqa: F403
from config.base_settings import build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        # The retry replaces a connection that a restart of Redis has closed.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "retry_on_error": [redis.ConnectionError]}]},
    }
}

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str(
    "DEFAULT_FROM_EMAIL", default=f"Orthant <no-reply@{ALLOWED_HOSTS[0].lstrip('.')}>"
)

CSRF_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
