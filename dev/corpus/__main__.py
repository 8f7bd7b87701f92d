"""Usage: npm run check:corpus -- DIRECTORY [--ignore-expected PATH]...

Delivers every .eml file under DIRECTORY to Dovecot and reads it back through the HTTP API, over
IMAP and over POP. Each result must equal that of parse_message, and the message's entry in
DIRECTORY/expected.json where there is one.
"""

import argparse
import json
import sys
from collections.abc import Iterator, Mapping
from pathlib import Path

from braid.errors import GatewayError
from dev.corpus.comparison import (
    fetch_values,
    list_expected_differences,
    list_parser_differences,
    parse_values,
)
from dev.corpus.gateway_client import INBOX_PATH, InboxClient, RequestFailedError, run_gateway
from dev.mailserver.accounts import build_account
from dev.mailserver.server import run_mail_server

ExpectedValues = Mapping[str, Mapping[str, object]]


def list_inbox_failures(
    inbox: InboxClient, raw_messages: Mapping[str, bytes], expected: ExpectedValues
) -> Iterator[str]:
    summaries = inbox.list_summaries()
    if len(summaries) != len(raw_messages):
        yield f"sync returned {len(summaries)} of {len(raw_messages)} messages"
        return
    for (name, raw_message), summary in zip(raw_messages.items(), summaries, strict=True):
        try:
            actual = fetch_values(inbox, summary)
            differences = [
                *list_parser_differences(actual, parse_values(raw_message)),
                *list_expected_differences(actual, expected.get(name, {})),
            ]
        except (RequestFailedError, GatewayError) as error:
            differences = [str(error)]
        yield from (f"{name}: {difference}" for difference in differences)


def list_failures(raw_messages: Mapping[str, bytes], expected: ExpectedValues) -> Iterator[str]:
    with run_mail_server() as mail_server, run_gateway(mail_server) as http:
        user = mail_server.users.create_user()
        with mail_server.connect_imap(user) as imap:
            for raw_message in raw_messages.values():
                imap.append(INBOX_PATH, raw_message)
        for protocol in ("IMAP", "POP"):
            inbox = InboxClient(http, build_account(mail_server, user, protocol))
            for failure in list_inbox_failures(inbox, raw_messages, expected):
                yield f"{protocol} {failure}"


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__, usage=argparse.SUPPRESS)
    parser.add_argument("directory", type=Path)
    parser.add_argument(
        "--ignore-expected",
        action="append",
        default=[],
        metavar="PATH",
        help="a key of expected.json whose values are wrong",
    )
    arguments = parser.parse_args()

    directory: Path = arguments.directory
    raw_messages = {
        path.relative_to(directory).as_posix(): path.read_bytes()
        for path in sorted(directory.rglob("*.eml"))
    }
    if not raw_messages:
        parser.error(f"{directory} contains no .eml file")
    expected_path = directory / "expected.json"
    expected = json.loads(expected_path.read_bytes()) if expected_path.exists() else {}
    for name in arguments.ignore_expected:
        expected.pop(name, None)

    failures = list(list_failures(raw_messages, expected))
    print(*failures, f"{len(raw_messages)} messages, {len(failures)} failures", sep="\n")
    return 1 if failures else 0


if __name__ == "__main__":
    sys.exit(main())
