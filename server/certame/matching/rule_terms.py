"""What a rule's codes and keywords mean, computed once for all the notices."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain

from certame.classification.rule_sectors import infer_rule_sectors, is_broad_word, is_minor_word
from certame.classification.taxonomy import get_sectors
from certame.classification.trade_lexicon import find_drafted_sectors
from certame.matching.keywords import Alternative, list_alternatives, split_exclusions
from certame.matching.models import Rule


@dataclass(frozen=True, eq=False, slots=True)
class RuleTerms:
    codes: tuple[str, ...]
    # The alternatives of each keyword.
    keywords: tuple[tuple[Alternative, ...], ...]
    exclusions: tuple[Alternative, ...]
    # The rule's trades, which its codes describe or its keywords name.
    sector_ids: frozenset[str]
    # The trades for which the rule has a code, with that code.
    code_by_sector_id: dict[str, str]
    # The alternatives, such as "cabo" or "veículo", that count only in a notice of those trades.
    broad_alternatives: frozenset[Alternative]
    # The products that a draft adds to its trades' keywords. In a lone item they raise no alert.
    minor_alternatives: frozenset[Alternative]

    @property
    def matches_everything(self) -> bool:
        return not self.codes and not self.keywords

    def iterate_alternatives(self) -> Iterator[Alternative]:
        return chain.from_iterable(self.keywords)


def get_rule_terms(rule: Rule) -> RuleTerms:
    return _build_terms(tuple(rule.cnae_codes), tuple(rule.keywords), tuple(rule.excluded_keywords))


@lru_cache(maxsize=20_000)
def _build_terms(
    codes: tuple[str, ...], keywords: tuple[str, ...], excluded_keywords: tuple[str, ...]
) -> RuleTerms:
    included, excluded = split_exclusions(keywords, excluded_keywords)
    sector_ids = infer_rule_sectors(codes, included)
    alternative_lists = tuple(map(list_alternatives, included))
    code_by_sector_id = _map_sectors_to_codes(sector_ids, codes)
    coded_sectors = get_sectors(code_by_sector_id)
    alternatives = list(chain.from_iterable(alternative_lists))
    drafted = find_drafted_sectors(codes, [alternative.text for alternative in alternatives])
    return RuleTerms(
        codes=codes,
        keywords=alternative_lists,
        exclusions=tuple(chain.from_iterable(map(list_alternatives, excluded))),
        sector_ids=sector_ids,
        code_by_sector_id=code_by_sector_id,
        broad_alternatives=frozenset(
            entry for entry in alternatives if is_broad_word(entry.text, coded_sectors)
        ),
        minor_alternatives=frozenset(
            entry for entry in alternatives if is_minor_word(entry.text, drafted)
        ),
    )


def _map_sectors_to_codes(sector_ids: frozenset[str], codes: tuple[str, ...]) -> dict[str, str]:
    code_by_sector_id: dict[str, str] = {}
    for sector in get_sectors(sorted(sector_ids)):
        sector_codes = (code for code in sector.codes + sector.secondary_codes if code in codes)
        if code := next(sector_codes, None):
            code_by_sector_id[sector.id] = code
            for included_id in sector_ids.intersection(sector.includes):
                code_by_sector_id.setdefault(included_id, code)
    return code_by_sector_id
