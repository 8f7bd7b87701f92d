"""Delivers a message at most once for each idempotency key."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

from starlette.concurrency import run_in_threadpool

from braid.api.mail_session import MailSession
from braid.db.send_idempotency_record import SendIdempotencyRecord, SendState
from braid.db.send_records import claim_send, complete_send, release_send
from braid.errors import ErrorCode, GatewayError
from braid.hashing import compute_keyed_hash
from braid.mime.build import Envelope
from braid.network.hostname import to_ascii_host

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SendOutcome:
    refused_recipients: list[str]
    is_replay: bool


async def send_once(
    session: MailSession, idempotency_key: str, envelope: Envelope, raw_message: bytes
) -> SendOutcome:
    settings, dependencies = session.context.settings, session.context.dependencies
    engine = dependencies.engine
    key_hash = compute_keyed_hash(settings.secret_key, envelope.sender, idempotency_key)

    if record := await run_in_threadpool(claim_send, engine, key_hash, dependencies.clock()):
        return _replay_outcome(record, envelope)
    try:
        refused = await _submit_message(session, envelope, raw_message)
    except GatewayError as error:
        if error.code is not ErrorCode.SEND_OUTCOME_UNKNOWN:
            await _store_outcome(lambda: release_send(engine, key_hash))
        raise
    indexes = [index for index, address in enumerate(envelope.recipients) if address in refused]
    await _store_outcome(lambda: complete_send(engine, key_hash, indexes))
    return SendOutcome(refused, is_replay=False)


def _replay_outcome(record: SendIdempotencyRecord, envelope: Envelope) -> SendOutcome:
    if record.state != SendState.SENT:
        raise GatewayError(
            ErrorCode.SEND_OUTCOME_UNKNOWN, "An earlier send with this key has no stored outcome."
        )
    indexes = record.refused_recipient_indexes
    refused = [address for index, address in enumerate(envelope.recipients) if index in indexes]
    return SendOutcome(refused, is_replay=True)


async def _submit_message(
    session: MailSession, envelope: Envelope, raw_message: bytes
) -> list[str]:
    context, account = session.context, session.account
    settings, rate_limiter = context.settings, context.rate_limiter
    login = f"{to_ascii_host(account.outgoing.host)} {account.normalized_username}"
    account_limit = (settings.sends_per_account, "sends_per_account", login)

    await rate_limiter.consume(settings.sends_per_client, "sends_per_client", session.client)
    await rate_limiter.require_capacity(*account_limit)
    async with session.access_server(account.outgoing):
        refused = await context.dependencies.mail_transport.send_message(
            account, envelope.sender, envelope.recipients, raw_message
        )
    session.record_accepted_password(account.outgoing)
    # Only an accepted message counts, so that a caller without the password cannot use the quota.
    await rate_limiter.record(*account_limit)
    return refused


async def _store_outcome(write_record: Callable[[], None]) -> None:
    """The caller still learns the true outcome when PostgreSQL fails after the SMTP exchange. The
    record then stays in progress, which keeps a retry from delivering twice."""
    try:
        await run_in_threadpool(write_record)
    except GatewayError as error:
        logger.error("The outcome of a send was not stored: %s", error.code)
