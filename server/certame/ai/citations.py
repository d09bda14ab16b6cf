"""The citation markers of a chat answer: source ids in square brackets, as in [S1] or [S1, S4]."""

import re

from certame.core.ports.ai import ChatReply

MARKER_PATTERN = re.compile(r" ?\[S\d+(?:\s*[,;]\s*S\d+)*\]")
SOURCE_ID_PATTERN = re.compile(r"S\d+")


def parse_answer(answer: str) -> ChatReply:
    """Separate the text of `answer` from the source ids that it cites."""
    cited_ids = SOURCE_ID_PATTERN.findall("".join(MARKER_PATTERN.findall(answer)))
    return ChatReply(MARKER_PATTERN.sub("", answer).strip(), tuple(dict.fromkeys(cited_ids)))
