"""A sliding-window request limit for each client address, held in the memory of one process."""

from datetime import datetime, timedelta
from http import HTTPStatus
from threading import Lock

from cachetools import LRUCache
from pyrate_limiter import InMemoryBucket, Rate, RateItem

from quizfern.errors import ApiError

MAX_ADDRESS_COUNT = 10_000


class RateLimiter:
    def __init__(self, limit: int, window: timedelta, message: str) -> None:
        self._rate = Rate(limit, window // timedelta(milliseconds=1))
        self._message = message
        self._buckets: LRUCache[str, InMemoryBucket] = LRUCache(MAX_ADDRESS_COUNT)
        self._lock = Lock()

    def record_request(self, client_address: str, now: datetime) -> None:
        """Count one request, or raise a 429 if client_address has reached the limit."""
        timestamp_ms = int(now.timestamp() * 1000)
        with self._lock:
            if client_address not in self._buckets:
                self._buckets[client_address] = InMemoryBucket([self._rate])
            bucket = self._buckets[client_address]
            bucket.leak(timestamp_ms)
            is_allowed = bucket.put(RateItem(client_address, timestamp_ms))
        if not is_allowed:
            raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", self._message)
