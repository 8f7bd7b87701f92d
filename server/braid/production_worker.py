"""The worker's production entry point: `celery -A braid.production_worker worker --beat`."""

from braid.production import build_dependencies
from braid.settings import Settings
from braid.worker import create_worker

settings = Settings()
app = create_worker(settings, build_dependencies(settings))
