from datetime import timedelta
from uuid import uuid4

from certame.core.ports.ai import ChatReply
from tests.responses import get_error


def list_roles(client, actor):
    items = client.get("/chat/messages", headers=actor.headers).json()["items"]
    return [item["role"] for item in items]


def test_free_tier_is_refused(client, owner):
    response = client.post("/chat/messages", json={"text": "Oi"}, headers=owner.headers)

    assert get_error(response) == (402, "premium_required")


def test_nothing_is_sent_after_consent_is_withdrawn(client, services, owner, ask_question):
    client.put("/chat/consent", json={"is_granted": False}, headers=owner.headers)

    assert (ask_question().json()["code"], services.ai.prompts) == ("consent_required", [])


def test_exchange_is_listed_newest_first(client, owner, ask_question):
    ask_question()

    assert list_roles(client, owner) == ["agent", "user"]


def test_conversation_is_private_to_its_user(client, analyst, ask_question):
    ask_question()

    assert list_roles(client, analyst) == []


def test_conversation_can_be_cleared(client, owner, ask_question):
    ask_question()

    client.delete("/chat/messages", headers=owner.headers)

    assert list_roles(client, owner) == []


def test_resent_question_returns_the_stored_exchange(ask_question):
    question_id = str(uuid4())
    expected_exchange = ask_question(id=question_id).raise_for_status().json()

    assert ask_question(id=question_id).json() == expected_exchange


def test_unavailable_model_gives_503_and_stores_nothing(client, services, owner, ask_question):
    services.ai.is_available = False

    assert (ask_question().status_code, list_roles(client, owner)) == (503, [])


def test_truncated_answer_says_so(services, ask_question):
    services.ai.reply = ChatReply("O prazo", (), is_truncated=True)

    assert "A resposta foi cortada" in ask_question().json()["answer"]["text"]


def test_question_over_the_daily_limit_is_refused(settings, ask_question):
    settings.ai_daily_question_limit = 1
    ask_question()

    assert ask_question().json()["code"] == "chat_limit_reached"


def test_daily_limit_resets_on_the_next_day(settings, ask_question, running_clock):
    settings.ai_daily_question_limit = 1
    ask_question()

    running_clock.shift(timedelta(days=1))

    assert ask_question().status_code == 200


def test_unanswered_question_does_not_count_toward_the_limit(services, settings, ask_question):
    settings.ai_daily_question_limit = 1
    services.ai.is_available = False
    ask_question()
    services.ai.is_available = True

    assert ask_question().status_code == 200
