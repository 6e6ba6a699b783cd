"""Development settings: stand-ins for Redis, the Celery worker and the SMTP server."""

from config.base_settings import *  # noqa: F403
from config.base_settings import (
    INSTALLED_APPS,
    MIDDLEWARE,
    REST_FRAMEWORK,
    build_database_settings,
    env,
)

SECRET_KEY = "development-only-key-that-protects-nothing"
ALLOWED_HOSTS = ["*"]
DATABASE_URL = env.str("DATABASE_URL", default="postgres:///orthant")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://localhost"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
EMAIL_BACKEND = "dev.mail.CodePrintingBackend"
DEV_MAIL_DIRECTORY = env.str("DEV_MAIL_DIRECTORY", default="")

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

if not env.bool("DEV_THROTTLING", default=True):
    REST_FRAMEWORK = {**REST_FRAMEWORK, "DEFAULT_THROTTLE_CLASSES": []}
