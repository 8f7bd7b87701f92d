"""The SASL XOAUTH2 initial response."""

from braid.models.account import MailAccount


def build_xoauth2_payload(account: MailAccount) -> bytes:
    return f"user={account.username}\x01auth=Bearer {account.secret}\x01\x01".encode()
