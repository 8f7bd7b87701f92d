"""Logged-in connections, kept for a short time because providers throttle repeated logins."""

import hmac
import secrets
import threading
import time
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, Protocol, TypeVar

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import ConnectionFailedError
from braid.mail.stream import MailStream
from braid.models.account import MailAccount


class Connection(Protocol):
    stream: MailStream
    # Whether the server has accepted a command since `begin_operation`.
    has_responded: bool

    def begin_operation(self) -> None: ...

    def end_operation(self) -> None:
        """Frees the responses of the operation. Never raises."""

    def close(self) -> None:
        """Never raises."""


ConnectionT = TypeVar("ConnectionT", bound=Connection)
ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class PoolLimits:
    idle_seconds: float
    wait_seconds: float
    # Bounds how long a revoked credential keeps working.
    lifetime_seconds: float = 600
    max_connections: int = 500
    max_waiters_per_account: int = 16


@dataclass(eq=False)
class _Slot(Generic[ConnectionT]):
    key: bytes
    connection: ConnectionT | None = None
    opened_at: float = 0
    expires_at: float = 0


class ConnectionPool(Generic[ConnectionT]):
    """A slot counts against both limits from before its connection opens until it has closed."""

    def __init__(
        self,
        open_connection: Callable[[MailAccount], ConnectionT],
        get_account_limit: Callable[[MailAccount], int],
        limits: PoolLimits,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._open_connection = open_connection
        self._get_account_limit = get_account_limit
        self._limits = limits
        self._get_time = get_time
        self._hash_key = secrets.token_bytes(32)
        self._condition = threading.Condition()
        self._slot_counts: Counter[bytes] = Counter()
        self._waiter_counts: Counter[bytes] = Counter()
        self._idle_slots: list[_Slot[ConnectionT]] = []
        self._expiry_timer: threading.Timer | None = None
        self._is_closed = False

    def run_operation(
        self,
        account: MailAccount,
        operation: Callable[[ConnectionT], ResultT],
        *,
        needs_new_connection: bool = False,
    ) -> ResultT:
        """Runs `operation`, whose first command must be safe to repeat: if an idle connection
        turns out to be dead, the operation starts again on a new one."""
        slot = self._acquire_slot(account)
        try:
            if slot.expires_at <= self._get_time() or needs_new_connection:
                self._close_connection(slot)
            if (idle_connection := slot.connection) is not None:
                try:
                    return self._run_on_connection(idle_connection, operation)
                except ConnectionFailedError as error:
                    if idle_connection.has_responded or error.code == ErrorCode.TIMEOUT:
                        raise
            slot.connection = self._open_connection(account)
            slot.opened_at = self._get_time()
            return self._run_on_connection(slot.connection, operation)
        finally:
            self._release_slot(slot)

    def close_expired_connections(self) -> None:
        with self._condition:
            now = self._get_time()
            expired_slots = [slot for slot in self._idle_slots if slot.expires_at <= now]
            self._idle_slots = [slot for slot in self._idle_slots if slot.expires_at > now]
            self._cancel_expiry_timer()
            self._start_expiry_timer()
        for slot in expired_slots:
            self._discard_slot(slot)

    def close(self) -> None:
        with self._condition:
            self._is_closed = True
            idle_slots, self._idle_slots = self._idle_slots, []
            self._cancel_expiry_timer()
        for slot in idle_slots:
            self._discard_slot(slot)

    def _run_on_connection(
        self, connection: ConnectionT, operation: Callable[[ConnectionT], ResultT]
    ) -> ResultT:
        connection.begin_operation()
        try:
            return operation(connection)
        except Exception as error:
            if isinstance(error, ConnectionFailedError) or not isinstance(error, GatewayError):
                connection.stream.close()
            raise
        finally:
            connection.end_operation()

    def _acquire_slot(self, account: MailAccount) -> _Slot[ConnectionT]:
        key = hmac.digest(self._hash_key, account.model_dump_json().encode(), "sha256")
        account_limit = self._get_account_limit(account)
        with self._condition:
            self._wait_for_capacity(key, account_limit)
            if slot := self._find_idle_slot(key):
                self._idle_slots.remove(slot)
                return slot
            is_full = self._slot_counts.total() >= self._limits.max_connections
            evicted_slot = self._idle_slots.pop(0) if is_full else None
            self._slot_counts[key] += 1
        if evicted_slot:
            self._discard_slot(evicted_slot)
        return _Slot(key)

    def _wait_for_capacity(self, key: bytes, account_limit: int) -> None:
        def has_capacity() -> bool:
            if self._slot_counts[key] >= account_limit:
                return self._find_idle_slot(key) is not None
            return (
                bool(self._idle_slots) or self._slot_counts.total() < self._limits.max_connections
            )

        self._waiter_counts[key] += 1
        # Every waiter holds a thread, so one stalled server may not collect many.
        may_wait = self._waiter_counts[key] <= self._limits.max_waiters_per_account
        is_available = self._condition.wait_for(
            has_capacity, self._limits.wait_seconds if may_wait else 0
        )
        _decrement_count(self._waiter_counts, key)
        if not is_available:
            raise GatewayError(ErrorCode.RATE_LIMITED, "Every connection is in use.")

    def _find_idle_slot(self, key: bytes) -> _Slot[ConnectionT] | None:
        return next((slot for slot in reversed(self._idle_slots) if slot.key == key), None)

    def _release_slot(self, slot: _Slot[ConnectionT]) -> None:
        with self._condition:
            if slot.connection and not slot.connection.stream.is_closed and not self._is_closed:
                slot.expires_at = min(
                    self._get_time() + self._limits.idle_seconds,
                    slot.opened_at + self._limits.lifetime_seconds,
                )
                self._idle_slots.append(slot)
                self._start_expiry_timer()
                self._condition.notify_all()
                return
        self._discard_slot(slot)

    def _discard_slot(self, slot: _Slot[ConnectionT]) -> None:
        self._close_connection(slot)
        with self._condition:
            _decrement_count(self._slot_counts, slot.key)
            self._condition.notify_all()

    def _close_connection(self, slot: _Slot[ConnectionT]) -> None:
        if slot.connection:
            slot.connection.close()
            slot.connection = None

    def _start_expiry_timer(self) -> None:
        if self._idle_slots and self._expiry_timer is None:
            delay = min(slot.expires_at for slot in self._idle_slots) - self._get_time()
            self._expiry_timer = threading.Timer(delay, self.close_expired_connections)
            self._expiry_timer.daemon = True
            self._expiry_timer.start()

    def _cancel_expiry_timer(self) -> None:
        if self._expiry_timer:
            self._expiry_timer.cancel()
            self._expiry_timer = None


def _decrement_count(counts: Counter[bytes], key: bytes) -> None:
    counts[key] -= 1
    if counts[key] == 0:
        del counts[key]
