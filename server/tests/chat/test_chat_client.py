import json

import httpx
import pytest
from pydantic import SecretStr

from certame.ai.chat_client import request_chat_reply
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

    request_chat_reply(settings, MESSAGES)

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

    request_chat_reply(settings, MESSAGES)

    assert model_route.calls.last.request.headers["Authorization"] == "Bearer key"


def test_base_url_can_end_in_the_version(settings, model_route):
    settings.ai_base_url += "/v1"
    model_route.respond(json=build_completion("Sim."))

    assert request_chat_reply(settings, MESSAGES).text == "Sim."


def test_citation_markers_become_cited_ids(settings, model_route):
    model_route.respond(json=build_completion("Sim [S2]. Em 5 dias [S2, S7]."))

    assert request_chat_reply(settings, MESSAGES) == ChatReply("Sim. Em 5 dias.", ("S2", "S7"))


def test_reasoning_is_discarded(settings, model_route):
    model_route.respond(json=build_completion("<think>See [S1].</think>\nSim."))

    assert request_chat_reply(settings, MESSAGES) == ChatReply("Sim.", ())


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
        request_chat_reply(settings, MESSAGES)


def test_unset_base_url_is_unavailable(settings):
    with pytest.raises(AiUnavailableError, match="AI_BASE_URL"):
        request_chat_reply(settings, MESSAGES)
