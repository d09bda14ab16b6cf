"""Chat completions from the OpenAI-compatible server at AI_BASE_URL."""

import re
from collections.abc import Sequence
from dataclasses import asdict

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from certame.ai.citations import parse_answer
from certame.core.ports.ai import AiUnavailableError, ChatReply, PromptMessage
from certame.core.settings import Settings

MAX_ANSWER_TOKENS = 700
TEMPERATURE = 0.2
# Some models put their reasoning in the content; it has no closing tag when it was cut off.
REASONING_PATTERN = re.compile(r"<think>.*?(</think>|$)", re.DOTALL)


class Completion(BaseModel):
    content: str = Field(
        validation_alias=AliasPath("choices", 0, "message", "content"), max_length=50_000
    )


def request_chat_reply(settings: Settings, messages: Sequence[PromptMessage]) -> ChatReply:
    if settings.ai_base_url is None:
        raise AiUnavailableError("AI_BASE_URL is not set.")
    api_key = settings.ai_api_key
    try:
        response = httpx.post(
            f"{settings.ai_base_url.removesuffix('/v1')}/v1/chat/completions",
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            json={
                "model": settings.ai_model,
                "messages": [asdict(message) for message in messages],
                "temperature": TEMPERATURE,
                "max_tokens": MAX_ANSWER_TOKENS,
                "stream": False,
            },
            timeout=settings.ai_timeout_seconds,
        )
        completion = Completion.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, ValidationError) as error:
        raise AiUnavailableError(f"The model server failed: {type(error).__name__}.") from error

    reply = parse_answer(REASONING_PATTERN.sub("", completion.content).replace("\x00", ""))
    if not reply.text:
        raise AiUnavailableError("The model server returned an empty answer.")
    return reply
