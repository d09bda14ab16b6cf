"""Fixtures: a migrated PostgreSQL database per test process, emptied after each test."""

import os
from dataclasses import replace

import pytest
import structlog
from fastapi.testclient import TestClient
from sqlalchemy import text

from certame.ai.similarity import compute_similarity
from certame.app import attach_services, create_api
from certame.core.clock import get_now
from certame.core.database import Base, create_database_engine, create_session_factory
from certame.core.migrations import migrate_database
from certame.core.settings import Settings
from certame.organizations.models import Role
from certame.production import create_services
from dev.database import build_sibling_url, create_database, drop_database
from dev.fakes.ai import FakeAiService
from dev.fakes.attachments import FakeAttachmentDownloader
from dev.fakes.mail import FakeMailer
from dev.fakes.purchases import FakePurchaseVerifier
from dev.fakes.push import FakePushService
from dev.services import DEFAULT_SETTINGS
from tests.factories import create_actor

PORTAL_BASE_URLS = {
    "pncp": "http://127.0.0.1:9",
    "compras_gov": "http://127.0.0.2:9",
    "pcp": "http://127.0.0.3:9",
}


@pytest.fixture(autouse=True)
def plain_tracebacks():
    """structlog's default formatter prints every local variable, which takes seconds."""
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer])


@pytest.fixture(scope="session")
def database_url():
    url = build_sibling_url(f"test_{os.getpid()}")
    create_database(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url, pool_size=15)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def settings(database_url, tmp_path, monkeypatch):
    """Settings that ignore the environment and point every portal at loopback, with no delays."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)
    values = {**DEFAULT_SETTINGS, "storage_directory": tmp_path / "storage"}
    for portal, base_url in PORTAL_BASE_URLS.items():
        values[f"{portal}_base_url"] = base_url
        values[f"{portal}_request_interval_seconds"] = 0
        values[f"{portal}_retry_delay_seconds"] = 0
    return Settings(_env_file=None, database_url=database_url, **values)


@pytest.fixture
def services(settings, engine):
    yield replace(
        create_services(settings),
        engine=engine,
        session_factory=create_session_factory(engine),
        mailer=FakeMailer(),
        push=FakePushService(),
        ai=FakeAiService(compute_similarity),
        purchase_verifier=FakePurchaseVerifier(),
        attachment_downloader=FakeAttachmentDownloader(),
    )
    with engine.begin() as connection:
        names = connection.scalars(text("SELECT tablename FROM pg_tables")).all()
        tables = [table for table in reversed(Base.metadata.sorted_tables) if table.name in names]
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture
def session(services):
    with services.session_factory() as session:
        yield session


@pytest.fixture
def client(api, services, session):
    """An API client. `session` is committed before each request and expired after it."""
    attach_services(api, services)
    with TestClient(api) as client:
        client.event_hooks = {
            "request": [lambda request: session.commit()],
            "response": [lambda response: session.expire_all()],
        }
        yield client


@pytest.fixture
def concurrent_client(client):
    """An API client that does not touch `session`, and so can be used from several threads."""
    client.event_hooks = {}
    return client


@pytest.fixture
def owner(session, settings):
    """The Owner of an organization on the free tier."""
    return create_actor(session, settings)


@pytest.fixture
def analyst(session, settings, owner):
    return create_actor(session, settings, org_id=owner.org_id, role=Role.ANALYST)


@pytest.fixture
def viewer(session, settings, owner):
    return create_actor(session, settings, org_id=owner.org_id, role=Role.VIEWER)


@pytest.fixture
def other_owner(session, settings):
    """The Owner of a second organization."""
    return create_actor(session, settings)


@pytest.fixture
def running_clock(time_machine):
    """The real time, which the test advances with `shift`."""
    time_machine.move_to(get_now(), tick=True)
    return time_machine
