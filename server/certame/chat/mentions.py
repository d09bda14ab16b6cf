"""Finds the item numbers and the states that a question names."""

import re

from certame.core.text import fold_words
from certame.reference.states import STATE_NAMES

ITEM_NUMBERS_PATTERN = re.compile(
    r"\bite[mn]s?\W*(?:n\w*\W*)?(\d+(?:\s*(?:,|e|and)\s*\d+)*)", re.IGNORECASE
)
UFS_BY_NAME = {fold_words(name): uf for uf, name in STATE_NAMES.items()} | {
    uf.lower(): uf for uf in STATE_NAMES
}
STATE_PATTERN = re.compile(
    rf"\b(?:em|no|na|in|estado d[eoa]) ({'|'.join(sorted(UFS_BY_NAME, key=len, reverse=True))})\b"
)


def parse_item_numbers(text: str) -> set[int]:
    match = ITEM_NUMBERS_PATTERN.search(text)
    return set(map(int, re.findall(r"\d+", match[1]))) if match else set()


def split_states(folded_text: str) -> tuple[list[str], str]:
    """Return the states that `folded_text` names, and the text without them."""
    ufs = sorted({UFS_BY_NAME[name] for name in STATE_PATTERN.findall(folded_text)})
    return ufs, STATE_PATTERN.sub("", folded_text)
