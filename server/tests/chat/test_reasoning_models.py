"""The client against a loopback server that refuses parameters as OpenAI's reasoning models do."""

import json

import httpx
import pytest

from certame.ai.chat_client import ChatClient
from certame.core.ports.ai import AiUnavailableError, PromptMessage
from tests.faults.servers import HttpServer

MESSAGES = [PromptMessage("user", "Exige amostra?")]
# The "error" objects of OpenAI's 400 responses, which report one parameter at a time.
ERRORS = [
    {
        "message": "Unsupported parameter: 'max_tokens' is not supported with this model. "
        "Use 'max_completion_tokens' instead.",
        "type": "invalid_request_error",
        "param": "max_tokens",
        "code": "unsupported_parameter",
    },
    {
        "message": "Unsupported value: 'temperature' does not support 0.2 with this model. "
        "Only the default (1) value is supported.",
        "type": "invalid_request_error",
        "param": "temperature",
        "code": "unsupported_value",
    },
]


@pytest.fixture
def model_route(settings):
    with HttpServer() as server:
        settings.ai_base_url = server.url
        server.start()
        yield server.router.post(path="/v1/chat/completions")


def refuse_parameters(errors):
    def create_response(request):
        for error in errors:
            if error["param"] in json.loads(request.content):
                return httpx.Response(400, json={"error": error})
        return httpx.Response(200, json={"choices": [{"message": {"content": "Sim."}}]})

    return create_response


@pytest.mark.parametrize(
    ("errors", "expected_parameters"),
    [
        (ERRORS, {"max_completion_tokens"}),
        (ERRORS[::-1], {"max_completion_tokens"}),
        (ERRORS[:1], {"max_completion_tokens", "temperature"}),
        (ERRORS[1:], {"max_tokens"}),
    ],
)
def test_refused_parameters_are_replaced(settings, model_route, errors, expected_parameters):
    model_route.side_effect = refuse_parameters(errors)

    reply = ChatClient(settings).request_reply(MESSAGES)

    body = json.loads(model_route.calls.last.request.content)
    assert reply.text == "Sim."
    assert body.keys() - {"model", "messages", "stream"} == expected_parameters


def test_refused_parameters_are_not_sent_again(settings, model_route):
    model_route.side_effect = refuse_parameters(ERRORS)
    client = ChatClient(settings)
    client.request_reply(MESSAGES)

    client.request_reply(MESSAGES)

    assert model_route.call_count == 3 + 1


def test_repeated_refusal_is_unavailable(settings, model_route):
    model_route.respond(400, json={"error": ERRORS[0]})

    with pytest.raises(AiUnavailableError):
        ChatClient(settings).request_reply(MESSAGES)

    assert model_route.call_count == 2
