"""Groups the reasons that users typed for their losses."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import cache

from certame.accounts.models import Language
from certame.core.text import normalize_text
from certame.dashboard.card_states import CardState
from certame.dashboard.schemas import LossReason
from certame.dashboard.texts import load_texts

MAX_GROUP_COUNT = 6
MAX_KEY_LENGTH = 200
NOT_GIVEN_KEY = "not_given"
OTHER_KEY = "other"
TYPED_KEY_PREFIX = "typed:"


def group_losses(lost_cards: Sequence[CardState]) -> dict[str, list[CardState]]:
    """Return the cards by reason key: the commonest first, then the rest, then those with none."""
    groups = defaultdict(list)
    for card in lost_cards:
        groups[_build_key(card.loss_reason)].append(card)
    cards_without_reason = groups.pop(NOT_GIVEN_KEY, [])
    keys = sorted(groups, key=lambda key: (-len(groups[key]), key))
    named_count = len(keys) if len(keys) <= MAX_GROUP_COUNT else MAX_GROUP_COUNT - 1
    sorted_groups = {key: groups[key] for key in keys[:named_count]} | {
        OTHER_KEY: [card for key in keys[named_count:] for card in groups[key]],
        NOT_GIVEN_KEY: cards_without_reason,
    }
    return {key: cards for key, cards in sorted_groups.items() if cards}


def count_loss_reasons(lost_cards: Sequence[CardState]) -> list[LossReason]:
    return [
        LossReason(
            key=key,
            text=_choose_spelling(cards) if key.startswith(TYPED_KEY_PREFIX) else None,
            count=len(cards),
        )
        for key, cards in group_losses(lost_cards).items()
    ]


def format_reason(reason: str | None, language: Language) -> str:
    """Return a typed reason as it is, and a suggested or missing one in `language`."""
    return load_texts(language)["reasons"].get(_build_key(reason)) or reason or ""


def _build_key(reason: str | None) -> str:
    normalized_reason = normalize_text(reason or "")
    if not normalized_reason:
        return NOT_GIVEN_KEY
    typed_key = (TYPED_KEY_PREFIX + normalized_reason)[:MAX_KEY_LENGTH]
    return _load_suggestion_keys().get(normalized_reason, typed_key)


@cache
def _load_suggestion_keys() -> dict[str, str]:
    """Return the key of each reason that the app suggests, by its text in any language."""
    return {
        normalize_text(text): key
        for language in Language
        for key, text in load_texts(language)["reasons"].items()
        if key != OTHER_KEY
    }


def _choose_spelling(cards: Sequence[CardState]) -> str:
    """Return the commonest spelling. A tie goes to accents, and then to lowercase."""
    spellings = (" ".join((card.loss_reason or "").split()) for card in cards)
    counts = Counter(spelling[0].upper() + spelling[1:] for spelling in spellings)
    return max(counts, key=lambda spelling: (counts[spelling], not spelling.isascii(), spelling))
