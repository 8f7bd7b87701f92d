from braid.openapi import OPENAPI_PATH, render_openapi_document


def test_committed_description_matches_the_routes():
    committed_document = OPENAPI_PATH.read_text(encoding="utf-8")

    assert committed_document == render_openapi_document(), "Run `npm run generate:api`."
