"""Runs the mail server until SIGINT, SIGTERM or the end of standard input.

Prints one line of JSON once the server accepts connections.
"""

import json
import signal
import sys

from dev.mailserver.server import run_mail_server


def main() -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())
    with run_mail_server() as server:
        description = {
            "host": server.host,
            "ports": server.ports,
            "caPath": str(server.ca_path),
            "logPath": str(server.log_path),
            "controlUrl": server.control_url,
        }
        print(json.dumps(description), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
