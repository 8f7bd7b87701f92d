"""A loopback proxy for plain-text IMAP or POP that records commands and can cut the connection."""

import select
import socket
import socketserver
import threading
from contextlib import suppress


class CuttingProxy(socketserver.ThreadingTCPServer):
    def __init__(self, target_port):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        self.target_port = target_port
        self.port = self.server_address[1]
        self.client_bytes = b""
        self.hidden_capability = b""
        self.cut_trigger = None
        self.cut_moment = None
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def schedule_cut(self, moment, command):
        """Cuts once, "before" the server gets `command` or "after" it has run it."""
        self.cut_moment, self.cut_trigger = moment, command.encode()

    def close(self):
        self.shutdown()
        self.server_close()


class ProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with (
            socket.create_connection(("127.0.0.1", self.server.target_port)) as upstream,
            suppress(ConnectionError),  # Clients close without LOGOUT.
        ):
            self.forward_until_cut(self.request, upstream)

    def forward_until_cut(self, client, upstream):
        is_triggered = False
        while True:
            [source, *_], _, _ = select.select([client, upstream], [], [])
            data = source.recv(2**16)
            if not data:
                return
            if source is upstream:
                # "+ " asks for a literal, so the command has not run yet.
                if is_triggered and not data.startswith(b"+ "):
                    return
                client.sendall(data.replace(self.server.hidden_capability, b""))
                continue
            self.server.client_bytes += data
            if self.server.cut_trigger and self.server.cut_trigger in data:
                self.server.cut_trigger, is_triggered = None, True
                if self.server.cut_moment == "before":
                    return
            upstream.sendall(data)
