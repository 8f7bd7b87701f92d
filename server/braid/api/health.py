"""The liveness route."""

from fastapi import APIRouter
from starlette.concurrency import run_in_threadpool

from braid.api.context import GatewayContext
from braid.db.engine import is_database_available
from braid.models.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health", operation_id="getHealth")
async def get_health(context: GatewayContext) -> HealthResponse:
    """Always 200, because an instance can serve mail without PostgreSQL and Redis."""
    engine = context.dependencies.engine
    return HealthResponse(
        is_database_available=await run_in_threadpool(is_database_available, engine),
        is_redis_available=await context.rate_limiter.is_redis_available(),
    )
