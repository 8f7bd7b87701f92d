"""The API description. `python -m braid.openapi` writes it to openapi.json."""

import json
from pathlib import Path

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from braid.api.router import router
from braid.models.account import MailAccount
from braid.models.outgoing import AppendRequest, SendRequest

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

# These travel as JSON inside a header or a form field, where FastAPI does not see them.
EMBEDDED_MODELS = (MailAccount, SendRequest, AppendRequest)


def render_openapi_document() -> str:
    app = FastAPI(title="Braid gateway", version="1.0.0")
    app.include_router(router)
    document = app.openapi()
    _, embedded = models_json_schema(
        [(model, "validation") for model in EMBEDDED_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = embedded["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
