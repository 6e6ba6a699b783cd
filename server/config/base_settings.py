"""Settings that every environment shares. `config.settings` adds those of production."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATA_UPLOAD_MAX_MEMORY_SIZE = 4096
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
EMAIL_TIMEOUT = 10

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "scores",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.forbid_caching",
    "core.middleware.run_middleware_synchronously",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# Only the throttles use the cache. It is in PostgreSQL so that writes do not depend on Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "throttle_cache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_PARSER_CLASSES": ["core.parsers.ShallowJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["core.throttling.WriteRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "request_code": "60/hour",
        "verify_code": "120/hour",
        "sign_out": "60/hour",
        "account": "60/hour",
        "scores": "1500/hour",  # A full offline queue of 1,000 scores drains without a pause.
        "score_cards": "60/hour",
    },
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    # uvicorn resolves X-Forwarded-For, and only for the proxies in FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
    # Validation messages quote their input, and UTF-8 cannot encode a lone surrogate.
    "UNICODE_JSON": False,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=365)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Orthant API",
    "DESCRIPTION": "Email sign-in, scores and leaderboards for the Orthant app.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Difficulty": "scores.models.Difficulty",
        "Dimension": "scores.models.Dimension",
        "ErrorCode": "core.errors.ErrorCode",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.schema.add_common_errors",
    ],
}

CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BEAT_SCHEDULE = {
    "purge-expired-rows": {
        "task": "accounts.tasks.purge_expired_rows",
        "schedule": timedelta(hours=1),
    }
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}


def build_database_settings(url: str) -> dict[str, Any]:
    """Return a pooled `DATABASES` entry: under ASGI, persistent connections leak per thread."""
    database: dict[str, Any] = env.db_url_config(url)
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {"min_size": 2, "max_size": 10, "timeout": 5}
    return database
