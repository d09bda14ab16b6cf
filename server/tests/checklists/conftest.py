from datetime import datetime

import pytest

from tests.factories import create_opportunity
from tests.notice_factories import create_notice

# In UTC this is already 21 January.
PROPOSAL_DEADLINE = datetime.fromisoformat("2027-01-20T22:00-03:00")


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T10:00-03:00"), tick=False)


@pytest.fixture
def create_checklist(session, owner):
    def create_path(*requirements, attachments=(), **values):
        notice = create_notice(
            session, proposal_deadline=PROPOSAL_DEADLINE, attachments=list(attachments)
        )
        opportunity = create_opportunity(
            session, owner.org_id, notice.id, required_doc_types=list(requirements), **values
        )
        return f"/opportunities/{opportunity.id}/checklist"

    return create_path


@pytest.fixture
def get_lines(client, owner):
    """Return a function that returns a checklist's lines by name or requirement."""

    def get_lines(path):
        lines = client.get(path, headers=owner.headers).json()["lines"]
        return {line["name"] or line["requirement"]: line for line in lines}

    return get_lines
