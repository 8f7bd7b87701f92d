"""An SMTP server whose reply to each step a test can replace."""

import asyncio
from contextlib import asynccontextmanager, suppress

DISCONNECT = object()
STALL = object()


class ScriptedSmtpServer:
    """`replies` is keyed by a whole command line, by its verb, or by CONNECT or END_OF_DATA."""

    def __init__(self, tls_context):
        self.tls_context = tls_context
        self.has_implicit_tls = False
        self.plaintext_commands = []
        self.commands = []
        self.messages = []
        self.replies = {
            "CONNECT": "220 Ready",
            "STARTTLS": "220 Ready",
            "AUTH": "235 Accepted",
            "MAIL": "250 OK",
            "RCPT": "250 OK",
            "DATA": "354 Continue",
            "END_OF_DATA": "250 Queued",
            "QUIT": "221 Bye",
        }
        self.set_extensions("STARTTLS", "AUTH CRAM-MD5 LOGIN PLAIN XOAUTH2")
        self._sessions = []

    def set_extensions(self, *extensions):
        lines = [f"250-{line}" for line in ("smtp.example.test", *extensions)]
        self.replies["EHLO"] = "\r\n".join([*lines, "250 HELP"])

    def list_commands(self, verb):
        return [command for command in self.commands if command.startswith(verb)]

    @asynccontextmanager
    async def listen(self):
        async with await asyncio.start_server(self._serve_connection, "127.0.0.1", 0) as listener:
            self.port = listener.sockets[0].getsockname()[1]
            yield self
            # A session ends when the client disconnects, so this also detects a leaked connection.
            await asyncio.wait_for(asyncio.gather(*self._sessions), timeout=10)

    async def _serve_connection(self, reader, writer):
        self._sessions.append(asyncio.current_task())
        # Tests make the client abort the connection and the handshake.
        with suppress(OSError, asyncio.IncompleteReadError):
            await self._run_session(reader, writer)
        writer.transport.abort()

    async def _run_session(self, reader, writer):
        if self.has_implicit_tls:
            await writer.start_tls(self.tls_context)
        step = "CONNECT"
        while True:
            reply = self.replies.get(step) or self.replies[step.split()[0]]
            if reply is STALL:
                await reader.read()
            if reply in (STALL, DISCONNECT):
                return
            writer.write(f"{reply}\r\n".encode(errors="surrogateescape"))
            if step == "STARTTLS" and reply.startswith("220"):
                await writer.start_tls(self.tls_context)
            if reply.startswith("354"):
                self.messages.append((await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n"))
                step = "END_OF_DATA"
            else:
                step = await self._read_command(reader, writer)

    async def _read_command(self, reader, writer):
        command = (await reader.readuntil(b"\r\n")).decode().strip()
        self.commands.append(command)
        if writer.get_extra_info("ssl_object") is None:
            self.plaintext_commands.append(command)
        return command
