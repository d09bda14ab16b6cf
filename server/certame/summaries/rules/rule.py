import re
from collections.abc import Iterator
from dataclasses import dataclass

from certame.summaries.findings import FactField, Strength

# The numbers of characters before and after a match that can qualify it.
LEADING_CONTEXT_LENGTH = 400
TRAILING_CONTEXT_LENGTH = 200


@dataclass(frozen=True)
class Wording:
    """One way of stating a fact. A test checks that `pattern` matches `example`."""

    strength: Strength
    example: str
    pattern: str
    is_waiver: bool = False


@dataclass(frozen=True)
class Rule:
    field: FactField
    # Only the clauses that contain this pattern are searched for the wordings.
    keyword: str
    # In order of precedence: a clause counts for its first accepted match only.
    wordings: tuple[Wording, ...]
    # Patterns that show another subject, in a match or in the text before it.
    exclusions: tuple[str, ...]
    # Patterns that show another subject when they start at the end of a match.
    trailing_exclusions: tuple[str, ...] = ()


def find_matches(text: str, rule: Rule) -> Iterator[tuple[Wording, re.Match[str]]]:
    """Yield the matches of the wordings of `rule` in `text` that no exclusion rejects."""
    if not re.search(rule.keyword, text):
        return
    for wording in rule.wordings:
        for match in re.finditer(wording.pattern, text):
            if not _is_excluded(match, rule):
                yield wording, match


def get_leading_text(match: re.Match[str]) -> str:
    """Return the context before `match`, followed by the match itself."""
    return match.string[max(0, match.start() - LEADING_CONTEXT_LENGTH) : match.end()]


def get_trailing_text(match: re.Match[str]) -> str:
    return match.string[match.end() : match.end() + TRAILING_CONTEXT_LENGTH]


def _is_excluded(match: re.Match[str], rule: Rule) -> bool:
    leading_text = get_leading_text(match)
    trailing_text = get_trailing_text(match)
    return any(re.search(pattern, leading_text) for pattern in rule.exclusions) or any(
        re.match(pattern, trailing_text) for pattern in rule.trailing_exclusions
    )
