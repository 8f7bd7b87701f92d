"""All routes of the gateway."""

from fastapi import APIRouter

from braid.api import attached_message, health, logos, mail, oauth, outgoing, providers
from braid.errors import ErrorResponse

router = APIRouter(responses={"default": {"model": ErrorResponse, "description": "A typed error"}})
router.include_router(mail.router)
router.include_router(attached_message.router)
router.include_router(outgoing.router)
router.include_router(providers.router)
router.include_router(oauth.router)
router.include_router(logos.router)
router.include_router(health.router)
