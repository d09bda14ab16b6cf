"""The citation markers of a chat answer, such as [S1], [S1, S4], [S1-S3] or (S2 e S5)."""

import re

from certame.core.ports.ai import ChatReply

RANGE = r"S(\d{1,3})(?:\s*(?:[-\u2010-\u2014]|\.\.|a|to)\s*S?(\d{1,3}))?"
RANGE_PATTERN = re.compile(RANGE)
RANGE_LIST = rf"{RANGE}(?:\s*(?:[,;]|e|and)\s*{RANGE})*"
# In parentheses, (S10) is a kind of diesel, so there a marker starts with an id of one digit.
MARKER_PATTERN = re.compile(
    rf" ?(?:[\[【](?:(?:[Ff]ontes?|[Ss]ources?):? )?{RANGE_LIST}[\]】]|\((?=S\d\D){RANGE_LIST}\))"
)


def parse_answer(answer: str, *, is_truncated: bool = False) -> ChatReply:
    """Separate the text of `answer` from the source ids that it cites."""
    cited_ids = [
        f"S{number}"
        for marker in MARKER_PATTERN.finditer(answer)
        for first, last in RANGE_PATTERN.findall(marker.group())
        for number in range(int(first), max(int(first), int(last or 0)) + 1)
    ]
    text = MARKER_PATTERN.sub("", answer).strip()
    return ChatReply(text, tuple(dict.fromkeys(cited_ids)), is_truncated)
