"""Opening a stream to an account's incoming server."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from braid.byte_budget import ByteBudget
from braid.mail.stream import MailStream
from braid.models.account import ServerSettings
from braid.network.guard import GuardedConnector


@dataclass(frozen=True)
class StreamOpener:
    connector: GuardedConnector
    tls_context: ssl.SSLContext
    timeout_seconds: float
    budget: ByteBudget

    @contextmanager
    def open_stream(self, server: ServerSettings) -> Iterator[MailStream]:
        """Closes the stream if the block raises. Otherwise the caller owns it."""
        connection = self.connector.connect(server.host, server.port, self.timeout_seconds)
        stream = MailStream(connection, server.host, self.timeout_seconds, self.budget)
        try:
            if server.security == "SSL":
                stream.start_tls(self.tls_context)
            yield stream
            # The connection keeps the greeting and the capabilities.
            stream.retain_received_bytes()
        except BaseException:
            stream.close()
            raise
