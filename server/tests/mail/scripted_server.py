"""A loopback server that answers IMAP or POP commands from a table of patterns."""

import re
import socket
import socketserver
import threading
from contextlib import suppress

IMAP_GREETING = "* OK [CAPABILITY IMAP4rev1 AUTH=PLAIN AUTH=XOAUTH2] Ready"
INBOX_STATE = ["* 2 EXISTS", "* OK [UIDVALIDITY 1] .", "* OK [UIDNEXT 3] ."]
# Script lines that send nothing.
CLOSE = object()
STALL = object()


def format_literal(text):
    return f"{{{len(text.encode())}}}\r\n{text}"


def format_summary(uid, extra_items="", structure='("text" "plain" NIL NIL NIL "7bit" 5 1)'):
    headers = format_literal(f"Subject: message {uid}\r\n\r\n")
    return (
        f'* {uid} FETCH (UID {uid} FLAGS () INTERNALDATE "0{uid}-Jan-2027 10:00:00 +0000" '
        f"RFC822.SIZE 50 BODY[HEADER.FIELDS (SUBJECT)] {headers} "
        f"BODYSTRUCTURE {structure}{extra_items})"
    )


class ScriptedServer(socketserver.ThreadingTCPServer):
    def __init__(self, protocol):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.is_imap = protocol == "IMAP"
        self.greeting = IMAP_GREETING if self.is_imap else "+OK Ready"
        self.port = self.server_address[1]
        self.rules = []
        self.commands = []
        self.connections = []
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def add_rule(self, pattern, *lines):
        """The latest matching rule answers. IMAP adds the tag, and a final OK if there is none.

        After a line that starts with "+ ", the server reads one line from the client.
        """
        self.rules.insert(0, (re.compile(pattern), lines))

    def set_capabilities(self, names):
        self.add_rule("LOGIN|AUTHENTICATE", f"OK [CAPABILITY IMAP4rev1 {names}] Logged in")

    def find_commands(self, pattern):
        return [command for command in self.commands if re.match(pattern, command)]

    def drop_connections(self):
        for connection in self.connections:
            with suppress(OSError):  # The client has closed it.
                connection.shutdown(socket.SHUT_RDWR)

    def close(self):
        self.shutdown()
        self.drop_connections()
        self.server_close()


class ScriptedHandler(socketserver.StreamRequestHandler):
    disable_nagle_algorithm = True

    def handle(self):
        self.server.connections.append(self.connection)
        with suppress(ConnectionError):  # Clients close without LOGOUT.
            self.send_lines("", [self.server.greeting])
            while line := self.read_command():
                tag, command = line.split(" ", 1) if self.server.is_imap else ("", line)
                self.server.commands.append(command)
                self.send_lines(tag, self.find_response(command))

    def read_command(self):
        line = self.rfile.readline().rstrip(b"\r\n")
        while literal := re.search(rb"\{(\d+)\}\Z", line):
            self.wfile.write(b"+ Continue\r\n")
            content = self.rfile.read(int(literal[1]))
            line += content + self.rfile.readline().rstrip(b"\r\n")
        return line.decode()

    def find_response(self, command):
        matches = (lines for pattern, lines in self.server.rules if pattern.match(command))
        lines = list(next(matches, []))
        if not self.server.is_imap:
            return lines or ["+OK"]
        return lines if lines and self.is_status_line(lines[-1]) else [*lines, "OK Done"]

    def send_lines(self, tag, lines):
        for line in lines:
            if line is STALL:
                self.rfile.read()
            if line in (STALL, CLOSE):
                raise ConnectionAbortedError
            prefix = f"{tag} " if self.is_status_line(line) else ""
            self.wfile.write(f"{prefix}{line}\r\n".encode())
            if line.startswith("+ "):
                self.server.commands.append(self.read_command())

    def is_status_line(self, line):
        return isinstance(line, str) and line.startswith(("OK ", "NO ", "BAD "))
