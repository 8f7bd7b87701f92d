"""The demo accounts, which the app's dev entry reads from the same file."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

AccountKind = Literal["labels", "imap", "pop"]


@dataclass(frozen=True)
class DemoAccount:
    short_name: str
    email: str
    kind: AccountKind

    @property
    def domain(self) -> str:
        return self.email.partition("@")[2]


_definition = json.loads((Path(__file__).parents[1] / "demoAccounts.json").read_bytes())

DEMO_DISPLAY_NAME: str = _definition["displayName"]
DEMO_PASSWORD: str = _definition["password"]
DEMO_ACCOUNTS = [
    DemoAccount(entry["shortName"], entry["email"], entry["kind"])
    for entry in _definition["accounts"]
]
