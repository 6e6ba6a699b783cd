import os

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, REST_FRAMEWORK

# Each run has its own database, so that two checkouts can test against one server.
DATABASES["default"]["TEST"] = {"NAME": f"orthant_test_{os.getpid()}"}
# The concurrency tests run 40 transactions at once.
DATABASES["default"]["OPTIONS"]["pool"] |= {"max_size": 41, "timeout": 30}

REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
