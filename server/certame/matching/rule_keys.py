"""An index of the rules, so that a new notice is compared only with those that it can match.

A notice's keys are its lexemes, item keys and CNAE codes. One that matches a rule has a key of it.
"""

import re
from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from certame.classification.classifier import get_classification_version
from certame.core.bulk_insert import copy_rows
from certame.core.database import build_any_condition
from certame.matching.lookups import collect_lookups
from certame.matching.models import MonitoringRule, RuleKey
from certame.matching.rule_terms import get_rule_terms
from certame.matching.saved_searches import collect_search_tsqueries
from certame.notices.models import Notice
from certame.notices.search_vector import UNIVERSAL_LEXEME

# Saving one of a batch's rules waits for the batch.
BATCH_SIZE = 100
LEXEME_PATTERN = re.compile(r"[^\s()&|!]+")
POSITION_OPERATORS = {"<->", "<0>"}


def store_rule_keys(session: Session, rules: Sequence[MonitoringRule]) -> None:
    """The caller has locked or inserted the rows of `rules`."""
    session.execute(delete(RuleKey).where(RuleKey.rule_id.in_([rule.id for rule in rules])))
    rows = [{"key": key, "rule_id": rule.id} for rule in rules for key in list_rule_keys(rule)]
    copy_rows(session, RuleKey, rows)
    for rule in rules:
        rule.key_version = get_classification_version()


def index_outdated_rules(session: Session) -> int:
    """Store the keys of one batch of rules that lack current ones, and return its size."""
    statement = select(MonitoringRule).where(_build_outdated_condition()).limit(BATCH_SIZE)
    rules = session.scalars(statement.with_for_update(key_share=True, skip_locked=True)).all()
    if rules:
        store_rule_keys(session, rules)
    return len(rules)


def build_shared_key_condition(notice_ids: Collection[str]) -> ColumnElement[bool]:
    """Return the condition for the rules that can match one of the notices."""
    keys = func.tsvector_to_array(Notice.search_vector)
    for column in (Notice.item_keys, Notice.cnae_codes, Notice.secondary_cnae_codes):
        keys = func.array_cat(keys, column)
    notice_keys = select(func.unnest(keys)).where(build_any_condition(Notice.id, notice_ids))
    rule_ids = select(RuleKey.rule_id).where(RuleKey.key.in_(notice_keys))
    return MonitoringRule.id.in_(rule_ids) | _build_outdated_condition()


def list_rule_keys(rule: MonitoringRule) -> set[str]:
    if rule.search:
        tsqueries = collect_search_tsqueries([rule])
        return _list_lexemes(" | ".join(tsqueries)) or {UNIVERSAL_LEXEME}
    lookups = collect_lookups([get_rule_terms(rule)])
    if lookups.needs_every_notice:
        return {UNIVERSAL_LEXEME}
    # Each of these tsqueries needs all of its terms, and the longest term is usually the rarest.
    terms = (max(tsquery.split(" & "), key=len) for tsquery in lookups.candidate_tsqueries)
    return lookups.codes | lookups.candidate_item_keys | _list_lexemes(" | ".join(terms))


def _list_lexemes(tsquery: str) -> set[str]:
    return set(LEXEME_PATTERN.findall(tsquery)) - POSITION_OPERATORS


def _build_outdated_condition() -> ColumnElement[bool]:
    return MonitoringRule.key_version.is_distinct_from(get_classification_version())
