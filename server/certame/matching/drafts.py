"""Turns what a supplier says that it sells into a complete rule."""

from certame.accounts.models import Language
from certame.classification.taxonomy import Sector, get_sectors
from certame.classification.trade_lexicon import list_trade_words
from certame.classification.trades import build_trade_draft, list_trades
from certame.matching.keywords import list_alternatives, split_exclusions
from certame.matching.rule_terms import RuleTerms
from certame.matching.schemas import RuleDraft, RuleDraftRequest, Trade
from certame.reference.cnae import get_cnae

EXAMPLE_WORD_COUNT = 4
# A rule with a smaller share of its trades' words misses many of their items.
MIN_COMPLETE_WORD_SHARE = 0.5


def draft_rule(request: RuleDraftRequest, language: Language = Language.PORTUGUESE) -> RuleDraft:
    """Return the trades, the codes and the one keyword for typed words, codes and picked trades."""
    keywords, excluded_keywords = split_exclusions(request.keywords, ())
    alternatives = [entry for keyword in keywords for entry in list_alternatives(keyword)]
    draft = build_trade_draft(
        ", ".join([request.text, *(alternative.text for alternative in alternatives)]),
        request.cnae_codes,
        request.trade_ids,
    )
    excluded_keywords += draft.excluded_words
    excluded_keywords += (
        exclusion.text for alternative in alternatives for exclusion in alternative.exclusions
    )
    return RuleDraft(
        trades=[_describe_trade(sector, language) for sector in draft.sectors],
        cnae_codes=list(draft.cnae_codes),
        cnae_details=[get_cnae(code) for code in draft.cnae_codes],
        keywords=[draft.keyword] if draft.words else [],
        words=list(draft.words),
        unknown_words=list(draft.unknown_words),
        excluded_keywords=list(dict.fromkeys(filter(list_alternatives, excluded_keywords))),
    )


def load_vocabulary() -> None:
    """Build the cached lexicons that drafts and previews read."""
    draft = draft_rule(RuleDraftRequest(text="pneus e bateriaz"))
    list_alternatives(draft.keywords[0])


def describe_trades(language: Language) -> list[Trade]:
    return [_describe_trade(sector, language) for sector in list_trades()]


def list_rule_trades(terms: RuleTerms) -> list[Sector]:
    """Return the rule's trades, without the specialties that another of them includes."""
    sectors = get_sectors(sorted(terms.sector_ids))
    included_ids = {sector_id for sector in sectors for sector_id in sector.includes}
    return [sector for sector in sectors if sector.id not in included_ids]


def is_incomplete(terms: RuleTerms) -> bool:
    """Whether the rule has a trade, but not the codes and the single keyword of a draft."""
    if not terms.sector_ids:
        return False
    if not terms.codes or len(terms.keywords) != 1:
        return True
    word_count = min(len(list_trade_words(sector)) for sector in list_rule_trades(terms))
    return len(terms.keywords[0]) < MIN_COMPLETE_WORD_SHARE * word_count


def _describe_trade(sector: Sector, language: Language) -> Trade:
    return Trade(
        id=sector.id,
        name=sector.names[language.value],
        examples=list(list_trade_words(sector)[:EXAMPLE_WORD_COUNT]),
    )
