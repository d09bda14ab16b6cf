from collections.abc import Sequence

from certame.core.ports.ai import ChatReply, PromptMessage


def answer_from_context(messages: Sequence[PromptMessage]) -> ChatReply:
    raise NotImplementedError
