"""Migrates the database at DATABASE_URL and serves the dev gateway."""

import uvicorn

from braid.db.migrate import upgrade_database
from braid.production import freeze_startup_objects
from braid.settings import Settings
from dev.gateway.app import create_dev_app
from dev.gateway.logos.companies import add_demo_roots
from dev.gateway.settings import DevSettings


def main() -> None:
    settings, dev_settings = add_demo_roots(Settings()), DevSettings()
    upgrade_database(settings.database_url)
    app = create_dev_app(settings, dev_settings)
    freeze_startup_objects()
    uvicorn.run(
        app,
        host=dev_settings.host,
        port=dev_settings.port,
        # The application writes its own access log, without query strings.
        access_log=False,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
