"""The automatic name of a rule."""

from certame.core.formatting import shorten_text
from certame.matching.drafts import is_incomplete, list_rule_trades
from certame.matching.models import MonitoringRule
from certame.matching.rule_terms import get_rule_terms
from certame.matching.saved_searches import get_search_label
from certame.reference.cnae import get_cnae_name
from certame.reference.municipalities import get_municipality

MAX_NAME_LENGTH = 80


def derive_name(rule: MonitoringRule) -> str:
    """Name a drafted rule after its trades, and another after its first keyword, code or region."""
    if rule.search:
        return _format_name(get_search_label(rule) or _get_label(rule))
    terms = get_rule_terms(rule)
    trades = [] if is_incomplete(terms) else list_rule_trades(terms)
    return _format_name(" · ".join(trade.names["pt-BR"] for trade in trades) or _get_label(rule))


def has_automatic_name(rule: MonitoringRule) -> bool:
    return rule.name in (derive_name(rule), _format_name(_get_label(rule)))


def _get_label(rule: MonitoringRule) -> str:
    labels = [
        *(alternatives[0].text.strip('"“”') for alternatives in get_rule_terms(rule).keywords),
        *(get_cnae_name(code) for code in rule.cnae_codes),
        ", ".join(rule.ufs + [get_municipality(code).name for code in rule.municipalities]),
        rule.origin_municipality and get_municipality(rule.origin_municipality).name,
    ]
    return next(filter(None, labels), "Brasil")


def _format_name(label: str) -> str:
    return shorten_text(label[0].upper() + label[1:], MAX_NAME_LENGTH)
