"""Finds the leads that an organization's rules match, with the Feed's own scoring."""

from collections.abc import Iterator, Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import (
    ColumnElement,
    Row,
    Text,
    cast,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY
from sqlalchemy.orm import Session

from certame.awards.models import Contract
from certame.core.database import build_any_condition
from certame.market.models import ContractLead
from certame.matching.candidates import find_candidates
from certame.matching.keyword_hits import KeywordFinder
from certame.matching.lookups import collect_lookups
from certame.matching.models import MonitoringRule
from certame.matching.notice_index import NoticeFacts, NoticeIndex
from certame.matching.rule_terms import get_rule_terms
from certame.matching.score import FEED_THRESHOLD
from certame.search.tsqueries import join_any

CHUNK_SIZE = 100
# A contract has no portal, modality or ME/EPP benefit, so a rule's filters on them do not apply.
COPIED_RULE_FIELDS = (
    *("name", "cnae_codes", "keywords", "excluded_keywords", "min_value", "max_value"),
    *("ufs", "municipalities", "origin_municipality", "radius_km"),
)

# The end date and the id, by which leads are listed.
SortKey = tuple[date, str]


class LeadMatch(NamedTuple):
    contract: Contract
    lead: ContractLead
    rule_name: str

    @property
    def sort_key(self) -> SortKey:
        return self.lead.end_date, self.lead.contract_id


def iterate_matches(
    session: Session,
    rules: Sequence[MonitoringRule],
    condition: ColumnElement[bool],
    start: SortKey,
) -> Iterator[LeadMatch]:
    """Yield, in order, the leads after `start` that meet `condition` and match a rule."""
    rules = [_copy_with_required_region(rule) for rule in rules]
    sort_columns = (ContractLead.end_date, ContractLead.contract_id)
    statement = (
        select(Contract, ContractLead)
        .join(ContractLead)
        .where(condition, or_(*map(_build_candidate_condition, rules)))
        .order_by(*sort_columns)
        .limit(CHUNK_SIZE)
    )
    while True:
        rows = session.execute(statement.where(tuple_(*sort_columns) > start)).all()
        rule_names = _match_chunk(session, rules, rows)
        for contract, lead in rows:
            start = (lead.end_date, lead.contract_id)
            if contract.id in rule_names:
                yield LeadMatch(contract, lead, rule_names[contract.id])
        if len(rows) < CHUNK_SIZE:
            return


def _copy_with_required_region(rule: MonitoringRule) -> MonitoringRule:
    values = {name: getattr(rule, name) for name in COPIED_RULE_FIELDS}
    return MonitoringRule(**values, is_region_required=True)


def _build_candidate_condition(rule: MonitoringRule) -> ColumnElement[bool]:
    """Return the condition for the leads in the rule's region with one of its terms."""
    terms = get_rule_terms(rule)
    tsquery = join_any(alternative.object_tsquery for alternative in terms.iterate_alternatives())
    has_term = or_(
        ContractLead.cnae_codes.overlap(list(terms.codes)),
        ContractLead.sectors.overlap(sorted(terms.sector_ids)),
        ContractLead.search_vector.bool_op("@@")(cast(tsquery, TSQUERY)),
    )
    if not (regions := rule.list_regions()):
        return has_term
    codes = [region for region in regions if region.isdigit()]
    return has_term & or_(
        ContractLead.uf.in_(rule.ufs), build_any_condition(ContractLead.municipality_code, codes)
    )


def _match_chunk(
    session: Session, rules: Sequence[MonitoringRule], rows: Sequence[Row[Contract, ContractLead]]
) -> dict[str, str]:
    """Return the name of the oldest matching rule of each contract."""
    tsqueries = collect_lookups(map(get_rule_terms, rules)).tsqueries
    ids_by_tsquery = _find_tsquery_hits(session, tsqueries, [contract.id for contract, _ in rows])
    facts = [_build_facts(contract, lead) for contract, lead in rows]
    finder = KeywordFinder(NoticeIndex(facts, ids_by_tsquery, set(), {}))
    return {
        candidate.notice_id: rule.name
        for rule in reversed(rules)
        for candidate in find_candidates(rule, finder, FEED_THRESHOLD, is_premium=False)
    }


def _find_tsquery_hits(
    session: Session, tsqueries: set[str], contract_ids: list[str]
) -> dict[str, set[str]]:
    texts = literal(list(tsqueries), ARRAY(Text))
    queries = func.unnest(texts, cast(texts, ARRAY(TSQUERY))).table_valued("text", "query")
    queries = queries.render_derived()
    # Materialized, or PostgreSQL would look up each keyword in the index of every lead.
    leads = (
        select(ContractLead.contract_id, ContractLead.search_vector)
        .where(build_any_condition(ContractLead.contract_id, contract_ids))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    rows = session.execute(
        select(queries.c.text, func.array_agg(leads.c.contract_id))
        .join_from(queries, leads, leads.c.search_vector.bool_op("@@")(queries.c.query))
        .group_by(queries.c.text)
    )
    return {tsquery: set(ids) for tsquery, ids in rows}


def _build_facts(contract: Contract, lead: ContractLead) -> NoticeFacts:
    return NoticeFacts(
        id=contract.id,
        object=lead.object,
        cnae_codes=lead.cnae_codes,
        secondary_cnae_codes=lead.secondary_cnae_codes,
        sectors=lead.sectors,
        item_index=None,
        uf=lead.uf,
        municipality_code=lead.municipality_code,
        estimated_value=contract.value,
        modality_code=None,
        portal="",
        small_business_benefit=None,
        is_price_registration=False,
    )
