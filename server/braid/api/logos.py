"""Verified company logos. Domains travel in bodies, which no access log records."""

import asyncio
from contextlib import suppress
from datetime import timedelta

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from starlette.concurrency import run_in_threadpool

from braid.api.context import GatewayContext
from braid.api.rate_limits import limit_lookups
from braid.errors import GatewayError
from braid.logos.lookup import TASK_LEASE, LogoLookup, normalize_domains
from braid.models.logos import LogoRequest, LogoResponse, LogoResult, LogoStatusResponse

DISABLED_MISS_LIFETIME = timedelta(hours=6)
REQUEST_TIMEOUT_SECONDS = 10

router = APIRouter(prefix="/logos", tags=["logos"])


@router.get("/status", operation_id="getLogoStatus")
async def get_logo_status(context: GatewayContext) -> LogoStatusResponse:
    return LogoStatusResponse(is_enabled=context.logo_lookup is not None)


@router.post("/lookup", operation_id="lookUpLogos", dependencies=[Depends(limit_lookups)])
def look_up_logos(request: LogoRequest, context: GatewayContext) -> LogoResponse:
    """Returns cached logos and misses, and queues the other domains for verification."""
    if context.logo_lookup is not None:
        return context.logo_lookup.request_logos(request.domains)
    expires_at = context.dependencies.clock() + DISABLED_MISS_LIFETIME
    misses = [
        LogoResult(domain=domain, png_base64=None, expires_at=expires_at)
        for domain in request.domains
    ]
    return LogoResponse(results=misses, pending_domains=[])


@router.websocket("/updates", dependencies=[Depends(limit_lookups)])
async def watch_logos(websocket: WebSocket, context: GatewayContext) -> None:
    """Receives one LogoRequest, sends a LogoResult as each domain finishes, and closes."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await _serve_request(websocket, context.logo_lookup)
        await websocket.close(close_code)


async def _serve_request(websocket: WebSocket, lookup: LogoLookup | None) -> int:
    """Return the close code."""
    if lookup is None:
        return status.WS_1008_POLICY_VIOLATION
    try:
        text = await asyncio.wait_for(_receive_text(websocket), REQUEST_TIMEOUT_SECONDS)
        request = LogoRequest.model_validate_json(text)
    except (TimeoutError, ValidationError):
        return status.WS_1008_POLICY_VIOLATION

    sender = asyncio.create_task(_send_results(websocket, lookup, request.domains))
    # The client sends nothing more, so this ends when it disconnects.
    receiver = asyncio.create_task(_receive_text(websocket))
    try:
        finished_tasks, _ = await asyncio.wait(
            (sender, receiver),
            timeout=TASK_LEASE.total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
        await asyncio.gather(*finished_tasks)
    except GatewayError:
        return status.WS_1013_TRY_AGAIN_LATER
    finally:
        sender.cancel()
        receiver.cancel()
        await asyncio.wait((sender, receiver))
    is_complete = sender in finished_tasks
    return status.WS_1000_NORMAL_CLOSURE if is_complete else status.WS_1013_TRY_AGAIN_LATER


async def _receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, return "" for a binary frame and raise no KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _send_results(websocket: WebSocket, lookup: LogoLookup, domains: list[str]) -> None:
    # Subscribing precedes the first read, so a task that finishes in between is not missed.
    async with lookup.queue.subscribe_to_completions(normalize_domains(domains)) as wait_for_next:
        while True:
            response = await run_in_threadpool(lookup.read_cache, domains)
            for result in response.results:
                await websocket.send_text(result.model_dump_json(by_alias=True))
            domains = response.pending_domains
            if not domains:
                return
            await wait_for_next()
