"""A bound on the memory that concurrent work may hold."""

import threading
from collections import Counter


class ByteBudget:
    """Limits reserved bytes in total and for each owner. Safe to use from several threads."""

    def __init__(self, *, max_bytes: int, max_bytes_per_owner: int) -> None:
        self._max_bytes = max_bytes
        self._max_bytes_per_owner = max_bytes_per_owner
        self._lock = threading.Lock()
        self._bytes_by_owner: Counter[str] = Counter()

    def reserve_bytes(self, owner: str, byte_count: int) -> bool:
        """Returns False, and reserves nothing, if `byte_count` would exceed a limit."""
        with self._lock:
            is_available = (
                self._bytes_by_owner[owner] + byte_count <= self._max_bytes_per_owner
                and self._bytes_by_owner.total() + byte_count <= self._max_bytes
            )
            if is_available:
                self._bytes_by_owner[owner] += byte_count
            return is_available

    def release_bytes(self, owner: str, byte_count: int) -> None:
        with self._lock:
            # Subtraction also removes an owner whose count reaches zero.
            self._bytes_by_owner -= Counter({owner: byte_count})
