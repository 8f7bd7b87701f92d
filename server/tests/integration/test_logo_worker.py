"""The logo routes with a real Celery worker, Redis and PostgreSQL."""

import base64
from dataclasses import replace
from datetime import timedelta

import pytest
from celery.contrib.testing.worker import start_worker
from fastapi import WebSocketDisconnect, status
from fastapi.testclient import TestClient

from braid.clock import get_current_time
from braid.db.brand_logo import BrandLogo, save_logo
from braid.db.engine import open_session
from braid.main import create_app
from braid.production import build_dependencies
from braid.settings import Settings
from braid.worker import PURGE_TASK, create_worker
from dev.gateway.logos.companies import add_demo_roots, create_demo_network
from tests.support.logos import DOMAIN, open_png
from tests.support.processes import run_redis


@pytest.fixture
def settings(database_url, tmp_path):
    with run_redis(tmp_path) as redis_server:
        yield add_demo_roots(
            Settings(database_url=database_url, redis_url=redis_server.url, secret_key="k" * 32)
        )


@pytest.fixture
def dependencies(settings, engine):
    network = create_demo_network()
    real = build_dependencies(settings)
    return replace(real, engine=engine, dns_resolver=network, https_fetcher=network)


@pytest.fixture
def client(settings, dependencies):
    with TestClient(create_app(settings, dependencies)) as client:
        yield client


@pytest.fixture
def worker_app(settings, dependencies):
    with create_worker(settings, dependencies) as app:
        yield app


@pytest.fixture
def client_without_redis(settings, dependencies, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"
    app = create_app(settings.model_copy(update={"redis_url": redis_url}), dependencies)
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client_without_roots(settings, dependencies):
    app = create_app(settings.model_copy(update={"bimi_roots_file": None}), dependencies)
    with TestClient(app) as client:
        yield client


def store_miss(engine, lifetime):
    with open_session(engine) as session:
        save_logo(session, DOMAIN, None, get_current_time() + lifetime)


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_websocket_delivers_a_logo_once_the_worker_has_verified_it(client, worker_app):
    pending = client.post("/logos/lookup", json={"domains": [DOMAIN]}).json()["pendingDomains"]

    with client.websocket_connect("/logos/updates") as websocket:
        websocket.send_json({"domains": pending})
        with start_worker(worker_app, perform_ping_check=False):
            result = websocket.receive_json()

    assert open_png(base64.b64decode(result["pngBase64"])).getpixel((0, 0)) == (17, 121, 75, 255)


def test_websocket_delivers_a_result_that_finished_before_it_opened(client, engine):
    store_miss(engine, timedelta(days=1))

    with client.websocket_connect("/logos/updates") as websocket:
        websocket.send_json({"domains": [DOMAIN]})

        assert websocket.receive_json()["domain"] == DOMAIN
        assert receive_close_code(websocket) == status.WS_1000_NORMAL_CLOSURE


@pytest.mark.parametrize("message", [{"text": "{"}, {"text": '{"domains": []}'}, {"bytes": b"a"}])
def test_websocket_refuses_a_malformed_request(client, message):
    with client.websocket_connect("/logos/updates") as websocket:
        websocket.send({"type": "websocket.receive", **message})

        assert receive_close_code(websocket) == status.WS_1008_POLICY_VIOLATION


def test_lookup_refuses_more_than_fifty_domains(client):
    domains = [f"company{index}.test" for index in range(51)]

    response = client.post("/logos/lookup", json={"domains": domains})

    assert response.json()["code"] == "size_limit_exceeded"


def test_lookup_leaves_domains_pending_while_redis_is_down(client_without_redis):
    response = client_without_redis.post("/logos/lookup", json={"domains": [DOMAIN]})

    assert response.json() == {"results": [], "pendingDomains": [DOMAIN]}


def test_websocket_asks_for_a_retry_while_redis_is_down(client_without_redis):
    with client_without_redis.websocket_connect("/logos/updates") as websocket:
        websocket.send_json({"domains": [DOMAIN]})

        assert receive_close_code(websocket) == status.WS_1013_TRY_AGAIN_LATER


def test_status_is_enabled_with_roots(client):
    assert client.get("/logos/status").json() == {"isEnabled": True}


def test_status_is_disabled_without_roots(client_without_roots):
    assert client_without_roots.get("/logos/status").json() == {"isEnabled": False}


def test_lookup_answers_with_misses_without_roots(client_without_roots):
    response = client_without_roots.post("/logos/lookup", json={"domains": [DOMAIN]})

    assert [result["pngBase64"] for result in response.json()["results"]] == [None]


def test_scheduled_task_purges_expired_rows(worker_app, engine):
    store_miss(engine, timedelta(days=-1))

    worker_app.tasks[worker_app.conf.beat_schedule[PURGE_TASK]["task"]].apply(throw=True)

    with open_session(engine) as session:
        assert session.get(BrandLogo, DOMAIN) is None
