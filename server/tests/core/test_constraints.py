from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, text

from certame.accounts.models import User
from certame.core.constraints import CONFLICT_CODES
from certame.organizations.models import Organization
from tests.faults.synchronization import run_across_commit
from tests.notice_factories import create_notice
from tests.responses import get_error


def test_every_mapped_constraint_exists(session):
    names = session.scalars(text("SELECT conname FROM pg_constraint")).all()

    assert CONFLICT_CODES.keys() - set(names) == set()


def test_concurrent_sign_up_with_the_same_address_is_refused(concurrent_client, session):
    session.add(User(name="Bia", email="bia@example.com"))
    session.flush()
    body = {"name": "Bia", "email": "bia@example.com", "password": "uma senha longa"}

    response = run_across_commit(
        session, partial(concurrent_client.post, "/auth/sign-up", json=body)
    )

    assert get_error(response) == (409, "email_taken")


def test_write_during_the_deletion_of_its_organization_gives_404(concurrent_client, session, owner):
    path = f"/notices/{create_notice(session).id}/annotations"
    session.commit()
    session.execute(delete(Organization))

    response = run_across_commit(
        session, partial(concurrent_client.post, path, json={"body": "Nota"}, headers=owner.headers)
    )

    assert get_error(response) == (404, "organization_not_found")


@pytest.fixture
def failing_constraint(engine, session):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE catalog_items ADD CONSTRAINT ck_test CHECK (false)"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE catalog_items DROP CONSTRAINT ck_test"))


@pytest.mark.usefixtures("client", "failing_constraint")
def test_unexpected_violation_is_a_server_error(api, owner):
    with TestClient(api, raise_server_exceptions=False) as client:
        response = client.post("/catalog", json={"name": "Detergente"}, headers=owner.headers)

    assert get_error(response) == (500, "internal_error")
