"""The Celery application, which verifies logos and purges expired rows."""

from datetime import timedelta

from celery import Celery
from cryptography import x509

from braid.db.purge import purge_expired_rows
from braid.dependencies import Dependencies
from braid.logos.queue import FETCH_LOGO_TASK, LogoQueue
from braid.logos.refresh import refresh_logo
from braid.logos.verifier import LogoVerifier
from braid.settings import Settings

PURGE_TASK = "braid.purge_expired_rows"
PURGE_INTERVAL = timedelta(hours=1)
THREAD_COUNT = 8


def create_worker(settings: Settings, dependencies: Dependencies) -> Celery:
    if settings.redis_url is None:
        raise ValueError("The worker requires REDIS_URL.")
    queue = LogoQueue(settings.redis_url, settings.database_url)
    app = queue.celery
    app.conf.update(
        # Tasks wait on the network, each step under its own timeout.
        worker_pool="threads",
        worker_concurrency=THREAD_COUNT,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # Purging is idempotent, so the schedule needs no file and any worker may run --beat.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={PURGE_TASK: {"task": PURGE_TASK, "schedule": PURGE_INTERVAL}},
    )

    @app.task(name=PURGE_TASK, shared=False)
    def purge_rows() -> None:
        purge_expired_rows(dependencies.engine, dependencies.clock())

    if settings.bimi_roots_file is not None:
        verifier = LogoVerifier(
            dependencies.dns_resolver,
            dependencies.https_fetcher,
            dependencies.providers,
            x509.load_pem_x509_certificates(settings.bimi_roots_file.read_bytes()),
        )

        @app.task(name=FETCH_LOGO_TASK, shared=False)
        def fetch_logo(domain: str) -> None:
            refresh_logo(dependencies.engine, verifier, domain, dependencies.clock())
            queue.publish_completion(domain)

    return app
