import pytest

from tests.factories import create_opportunity
from tests.notice_factories import create_notice


@pytest.fixture
def card(session, owner):
    """A card with no sheet and an empty checklist."""
    return create_opportunity(session, owner.org_id, create_notice(session).id)
