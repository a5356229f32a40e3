from collections.abc import Callable
from datetime import datetime
from threading import Lock

MAX_CACHED_BODIES = 8

# The time of the current publish, and the normalized `since`.
CacheKey = tuple[datetime, datetime | None]


class ContentCache:
    """Gzipped response bodies. Every device that has the same publish needs the same body."""

    def __init__(self) -> None:
        self._bodies: dict[CacheKey, bytes] = {}
        self._build_lock = Lock()

    def get_or_build(self, key: CacheKey, build_body: Callable[[], bytes]) -> bytes:
        if body := self._bodies.get(key):
            return body
        # All open apps request a new publish at once; only the first request builds its body.
        with self._build_lock:
            if key not in self._bodies:
                self._bodies[key] = build_body()
            if len(self._bodies) > MAX_CACHED_BODIES:
                oldest_key = next(iter(self._bodies))
                del self._bodies[oldest_key]
            return self._bodies[key]
