"""The routes through which the dev menu and the e2e tests control the fixtures."""

from datetime import UTC, datetime

from fastapi import APIRouter, HTTPException, Response
from pydantic import AwareDatetime, Base64Bytes

from braid.models.base import ApiModel
from dev.gateway.demo_accounts import DEMO_PASSWORD, AccountKind
from dev.gateway.demo_mail import DemoMail
from dev.gateway.fixtures.files import has_image, render_file
from dev.gateway.mail.account import FixtureAccount, StoredMessage
from dev.gateway.mail.store import MailStore

IMAGES_PATH = "/dev/images"


class NewMessage(ApiModel):
    raw_message: Base64Bytes
    mailboxes: list[str]
    received_at: AwareDatetime | None = None
    seen: bool = False
    flagged: bool = False


class MessageState(ApiModel):
    subject: str
    seen: bool
    flagged: bool


class NewAccount(ApiModel):
    email: str
    kind: AccountKind


class NewPassword(ApiModel):
    password: str


def create_fixture_router(store: MailStore, demo_mail: DemoMail) -> APIRouter:
    router = APIRouter()

    def get_account(email: str) -> FixtureAccount:
        if email not in store.accounts:
            raise HTTPException(404, f"No fixture account has the address {email}.")
        return store.accounts[email]

    @router.post("/dev/reset")
    def reset_demo_accounts() -> None:
        demo_mail.reset_accounts()

    @router.post("/dev/deliver")
    def deliver_demo_message() -> None:
        demo_mail.deliver_next_message()

    @router.post("/dev/accounts")
    def create_account(request: NewAccount) -> None:
        store.create_account(request.email, request.kind, DEMO_PASSWORD)

    @router.post("/dev/accounts/{email}/password")
    def change_password(email: str, request: NewPassword) -> None:
        get_account(email).password = request.password

    @router.post("/dev/accounts/{email}/messages")
    def add_message(email: str, request: NewMessage) -> None:
        received_at = request.received_at or datetime.now(UTC)
        message = StoredMessage(request.raw_message, received_at, request.seen, request.flagged)
        with store.lock:
            account = get_account(email)
            for path in request.mailboxes:
                account.add_message(message, account.create_mailbox(path))

    @router.get("/dev/accounts/{email}/messages")
    def list_messages(email: str, mailbox: str) -> list[MessageState]:
        with store.lock:
            return [
                MessageState(
                    subject=item.outline.headers.subject, seen=item.seen, flagged=item.flagged
                )
                for item in get_account(email).get_mailbox(mailbox).messages.values()
            ]

    @router.get(IMAGES_PATH + "/{filename}")
    def get_image(filename: str) -> Response:
        if not has_image(filename):
            raise HTTPException(404, f"No fixture image is named {filename}.")
        media_type = "image/png" if filename.endswith(".png") else "image/jpeg"
        return Response(render_file(filename), media_type=media_type)

    return router
