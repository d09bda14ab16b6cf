import pytest

from certame.accounts.models import User
from certame.organizations.models import Role
from tests.factories import create_actor, create_match, create_organization
from tests.notice_factories import create_notice


@pytest.fixture
def add_client(session, settings, owner):
    """Make the user of `owner` a member of another organization, and return that membership."""

    def add_client(legal_name="Bitávia", role=Role.OWNER):
        org_id = create_organization(session, legal_name=legal_name).id
        user = session.get(User, owner.user_id)
        return create_actor(session, settings, org_id=org_id, role=role, user=user)

    return add_client


@pytest.fixture
def second_membership(add_client):
    return add_client()


@pytest.fixture
def add_match(session):
    def add_match(actor, notice_id, **values):
        return create_match(
            session, actor.org_id, create_notice(session, id=notice_id).id, **values
        )

    return add_match
