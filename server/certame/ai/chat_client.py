"""Chat completions from the OpenAI-compatible server at AI_BASE_URL."""

import re
import time
from collections.abc import Sequence
from dataclasses import asdict

import httpx
import structlog
from pydantic import AliasPath, BaseModel, Field, ValidationError

from certame.ai.citations import parse_answer
from certame.core.ports.ai import AiUnavailableError, ChatReply, PromptMessage
from certame.core.settings import Settings

PARAMETERS: dict[str, float] = {"max_tokens": 700, "temperature": 0.2}
# What replaces a parameter that a reasoning model refuses. Its limit includes the reasoning.
REPLACEMENTS: dict[str, dict[str, float]] = {
    "max_tokens": {"max_completion_tokens": 8000},
    "temperature": {},
}
REFUSAL_STATUS_CODES = (400, 422)
REFUSAL_PATTERN = re.compile(r"unsupported|not support", re.IGNORECASE)
# Some models put their reasoning in the content; it has no closing tag when it was cut off.
REASONING_PATTERN = re.compile(r"<think>.*?(</think>|$)", re.DOTALL)

logger = structlog.get_logger()


class Completion(BaseModel):
    content: str = Field(
        validation_alias=AliasPath("choices", 0, "message", "content"), max_length=50_000
    )
    finish_reason: str | None = Field(
        default=None, validation_alias=AliasPath("choices", 0, "finish_reason")
    )


class ChatClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # The last parameters that the server accepted, so that a refusal is not repeated.
        self._parameters = PARAMETERS

    def request_reply(self, messages: Sequence[PromptMessage]) -> ChatReply:
        try:
            response = self._request_completion(messages)
        except httpx.HTTPError as error:
            raise _report_failure(type(error).__name__) from error
        if not response.is_success:
            raise _report_failure("error_status", response.status_code)
        try:
            completion = Completion.model_validate_json(response.content)
        except ValidationError as error:
            raise _report_failure("malformed_completion", response.status_code) from error

        answer = REASONING_PATTERN.sub("", completion.content).replace("\x00", "")
        is_truncated = completion.finish_reason in ("length", "content_filter")
        reply = parse_answer(answer, is_truncated=is_truncated)
        if not reply.text:
            raise _report_failure("empty_answer", response.status_code)
        return reply

    def _request_completion(self, messages: Sequence[PromptMessage]) -> httpx.Response:
        """Send `messages`, and again after each refusal of a parameter, within one timeout."""
        settings = self._settings
        if settings.ai_base_url is None:
            raise AiUnavailableError("AI_BASE_URL is not set.")
        api_key = settings.ai_api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        body = {"model": settings.ai_model, "messages": [*map(asdict, messages)], "stream": False}
        parameters = self._parameters
        deadline = time.monotonic() + settings.ai_timeout_seconds
        while True:
            response = httpx.post(
                f"{settings.ai_base_url.removesuffix('/v1')}/v1/chat/completions",
                headers=headers,
                json=body | parameters,
                timeout=max(deadline - time.monotonic(), 0.001),
            )
            refused_name = _find_refused_parameter(response, parameters)
            if refused_name is None:
                break
            logger.info("model_parameter_refused", parameter=refused_name)
            parameters = parameters | REPLACEMENTS[refused_name]
            del parameters[refused_name]
        if response.is_success:
            self._parameters = parameters
        return response


def _find_refused_parameter(response: httpx.Response, parameters: dict[str, float]) -> str | None:
    # The body is searched as text, because gateways wrap OpenAI's error in their own.
    if response.status_code in REFUSAL_STATUS_CODES and REFUSAL_PATTERN.search(response.text):
        names = (name for name in REPLACEMENTS if name in parameters and name in response.text)
        return next(names, None)
    return None


def _report_failure(reason: str, status_code: int | None = None) -> AiUnavailableError:
    # The body is not logged: it can repeat the prompt or a part of the key.
    logger.warning("model_request_failed", reason=reason, upstream_status=status_code)
    return AiUnavailableError(f"The model server failed: {reason}.")
