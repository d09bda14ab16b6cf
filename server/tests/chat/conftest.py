import pytest

from certame.chat.consent import set_consent
from tests.factories import grant_premium


@pytest.fixture
def ask_question(client, session, owner):
    """Return a function that asks as an Owner who has premium and has granted consent."""
    set_consent(session, owner.user_id, is_granted=True)
    grant_premium(session, owner.org_id)

    def ask_question(text="Quais são as melhores oportunidades?", **values):
        return client.post("/chat/messages", json={"text": text, **values}, headers=owner.headers)

    return ask_question
