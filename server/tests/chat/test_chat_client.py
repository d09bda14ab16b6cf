import json

import httpx
import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from certame.ai.chat_client import ChatClient
from certame.core.ports.ai import AiUnavailableError, ChatReply, PromptMessage

MESSAGES = [PromptMessage("user", "Exige amostra?")]


@pytest.fixture
def model_route(settings, respx_mock):
    settings.ai_base_url = "http://127.0.0.1:9"
    return respx_mock.post("http://127.0.0.1:9/v1/chat/completions")


def build_completion(content):
    return {"choices": [{"message": {"content": content}}]}


def test_request_bounds_the_answer(settings, model_route):
    model_route.respond(json=build_completion("Sim."))

    ChatClient(settings).request_reply(MESSAGES)

    assert json.loads(model_route.calls.last.request.content) == {
        "model": "default",
        "messages": [{"role": "user", "content": "Exige amostra?"}],
        "temperature": 0.2,
        "max_tokens": 700,
        "stream": False,
    }


def test_request_has_the_api_key(settings, model_route):
    settings.ai_api_key = SecretStr("key")
    model_route.respond(json=build_completion("Sim."))

    ChatClient(settings).request_reply(MESSAGES)

    assert model_route.calls.last.request.headers["Authorization"] == "Bearer key"


def test_base_url_can_end_in_the_version(settings, model_route):
    settings.ai_base_url += "/v1"
    model_route.respond(json=build_completion("Sim."))

    assert ChatClient(settings).request_reply(MESSAGES).text == "Sim."


def test_citation_markers_become_cited_ids(settings, model_route):
    model_route.respond(json=build_completion("Sim [S2]. Em 5 dias [S2, S7]."))

    assert ChatClient(settings).request_reply(MESSAGES) == ChatReply(
        "Sim. Em 5 dias.", ("S2", "S7")
    )


@pytest.mark.parametrize(
    "marker",
    ["[S1-S3]", "[S1\u2013S3]", "[S1-3]", "[S1, S2 e S3]", "[S1][S2 a S3]", "(S1; S2-S3)"],
)
def test_citation_range_cites_each_of_its_ids(settings, model_route, marker):
    model_route.respond(json=build_completion(f"Diesel (S10) {marker}."))

    reply = ChatClient(settings).request_reply(MESSAGES)

    assert reply == ChatReply("Diesel (S10).", ("S1", "S2", "S3"))


def test_answer_at_the_token_limit_is_truncated(settings, model_route):
    choice = {"message": {"content": "O prazo"}, "finish_reason": "length"}
    model_route.respond(json={"choices": [choice]})

    assert ChatClient(settings).request_reply(MESSAGES).is_truncated


def test_failure_logs_the_upstream_status(settings, model_route):
    model_route.respond(401, json={"error": {"message": "Incorrect API key provided: key."}})

    with capture_logs() as entries, pytest.raises(AiUnavailableError):
        ChatClient(settings).request_reply(MESSAGES)

    assert [entry["upstream_status"] for entry in entries] == [401]


def test_reasoning_is_discarded(settings, model_route):
    model_route.respond(json=build_completion("<think>See [S1].</think>\nSim."))

    assert ChatClient(settings).request_reply(MESSAGES) == ChatReply("Sim.", ())


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.ReadTimeout,
        httpx.ConnectError,
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"choices": []}),
        httpx.Response(200, json=build_completion(None)),
        httpx.Response(200, json=build_completion("<think>cut off")),
    ],
)
def test_failing_server_is_unavailable(settings, model_route, outcome):
    model_route.side_effect = [outcome]

    with pytest.raises(AiUnavailableError):
        ChatClient(settings).request_reply(MESSAGES)


def test_unset_base_url_is_unavailable(settings):
    with pytest.raises(AiUnavailableError, match="AI_BASE_URL"):
        ChatClient(settings).request_reply(MESSAGES)
