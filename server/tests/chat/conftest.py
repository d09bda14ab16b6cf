import pytest

from certame.chat.consent import set_consent
from tests.factories import grant_premium


@pytest.fixture
def post_question(client, session, owner):
    """Return a function that asks as an Owner who has premium."""
    grant_premium(session, owner.org_id)

    def post_question(text="Quais são as melhores oportunidades?", **values):
        return client.post("/chat/messages", json={"text": text, **values}, headers=owner.headers)

    return post_question


@pytest.fixture
def ask_question(session, settings, owner, post_question):
    """Return a function that asks the model, with consent. FakeAiService answers for it."""
    settings.ai_base_url = "http://127.0.0.1:9"
    set_consent(session, owner.user_id, is_granted=True)
    return post_question


@pytest.fixture
def get_answer(post_question):
    """Return a function that gives the built-in answer to a question."""
    return lambda text, **values: post_question(text, **values).raise_for_status().json()["answer"]
