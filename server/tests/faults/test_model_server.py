"""The chat against a model server that is stopped or stalled."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from certame.chat.consent import set_consent
from tests.factories import grant_premium
from tests.faults.synchronization import count_rows, wait_until
from tests.responses import get_error


@pytest.fixture
def ask_question(concurrent_client, session, owner):
    """Return a function that sends the same question at each call."""
    set_consent(session, owner.user_id, is_granted=True)
    grant_premium(session, owner.org_id)
    body = {"id": str(uuid4()), "text": "O que vence hoje?"}
    return lambda: concurrent_client.post("/chat/messages", json=body, headers=owner.headers)


def test_question_resent_after_an_outage_is_stored_once(engine, model_server, ask_question):
    assert get_error(ask_question()) == (503, "ai_unavailable")
    model_server.start()

    assert ask_question().json()["answer"]["text"] == "Nenhuma licitação vence hoje."
    assert count_rows(engine, "chat_messages") == 2


def test_stalled_server_is_unavailable_at_the_timeout(engine, settings, model_server, ask_question):
    settings.ai_timeout_seconds = 0.05
    model_server.start()

    with model_server.pause():
        assert get_error(ask_question()) == (503, "ai_unavailable")

    assert count_rows(engine, "chat_messages") == 0


def test_question_resent_before_its_answer_gets_the_same_exchange(
    engine, model_server, ask_question
):
    model_server.start()

    with ThreadPoolExecutor() as executor, model_server.pause():
        results = [executor.submit(ask_question), executor.submit(ask_question)]
        wait_until(lambda: model_server.connection_count == 2)

    assert results[0].result().json() == results[1].result().json()
    assert count_rows(engine, "chat_messages") == 2
