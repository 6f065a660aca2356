"""The rate limiter. Counters are in memory because one process serves the limited routes."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

limiter = Limiter(get_remote_address, storage_uri="memory://")

# For public routes that accept a guessable secret.
limit_failed_attempts = limiter.limit(
    "10 per minute; 100 per hour", deduct_when=lambda response: response.status_code >= 400
)
