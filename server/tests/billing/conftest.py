"""Billing tests run the production verifier against the mock stores."""

from dataclasses import replace
from datetime import UTC, datetime
from threading import Thread

import pytest

from certame.billing.verifier import StoreUrls, create_purchase_verifier
from tests.billing.mock_stores import MockAppStore, MockGooglePlay, StoreServer


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def store_server(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with StoreServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def app_store(store_server):
    return MockAppStore(store_server)


@pytest.fixture
def google_play(store_server):
    return MockGooglePlay(store_server)


@pytest.fixture
def allow_test_purchases():
    return False


@pytest.fixture
def services(services, store_server, app_store, google_play, allow_test_purchases, tmp_path):
    settings = services.settings.model_copy(
        update={
            **app_store.write_settings(tmp_path),
            **google_play.write_settings(tmp_path),
            "allow_test_purchases": allow_test_purchases,
        }
    )
    urls = StoreUrls(
        app_store=f"{store_server.url}/Production",
        app_store_sandbox=f"{store_server.url}/Sandbox",
        google_play=store_server.url,
        google_signing_keys=f"{store_server.url}/certs",
    )
    return replace(services, purchase_verifier=create_purchase_verifier(settings, urls))
