"""Lists the contracts and price registers of an organization's trade that end soon."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.orm import Session

from certame.awards.models import Award, Contract, ContractKind
from certame.core.clock import get_today
from certame.core.database import build_any_condition
from certame.core.pagination import decode_cursor, encode_cursor
from certame.market.keys import build_supplier_key
from certame.market.lead_matching import LeadMatch, SortKey, iterate_matches
from certame.market.models import ContractLead
from certame.market.schemas import Holder, Lead, LeadKind, LeadPage
from certame.market.trades import load_trade_rules
from certame.matching.models import MonitoringRule
from certame.notices.titles import derive_title

HORIZON = timedelta(days=183)
MAX_HOLDER_COUNT = 3
CONTRACT_FIELDS = (
    *("id", "number", "start_date", "end_date", "source_url"),
    *("buyer_cnpj", "buyer_name", "uf", "municipality"),
)

# The contracts, or the registers, of one purchase are one lead.
GroupKey = tuple[str, ContractKind]


def list_leads(
    session: Session, org_id: UUID, kind: LeadKind | None, cursor: str | None, limit: int
) -> LeadPage:
    start: SortKey = decode_cursor(cursor, (date, str)) if cursor else (get_today(), "")
    rules = load_trade_rules(session, org_id)
    if not rules:
        return LeadPage(items=[], next_cursor=None, has_trade=False)
    condition: ColumnElement[bool] = ContractLead.end_date.between(
        get_today(), get_today() + HORIZON
    )
    if kind:
        condition &= Contract.kind == ContractKind(kind)
    groups = _find_groups(session, rules, condition, start, limit + 1)
    holders = _load_register_holders(session, [group[0].contract for group in groups[:limit]])
    return LeadPage(
        items=[_describe_lead(group, holders) for group in groups[:limit]],
        next_cursor=encode_cursor(groups[limit - 1][0].sort_key) if groups[limit:] else None,
        has_trade=True,
    )


def _find_groups(
    session: Session,
    rules: list[MonitoringRule],
    condition: ColumnElement[bool],
    start: SortKey,
    limit: int,
) -> list[list[LeadMatch]]:
    """Return up to `limit` whole groups whose first lead follows `start`, in its order."""
    groups: list[list[LeadMatch]] = []
    matches = iterate_matches(session, rules, condition, start)
    seen_keys: set[GroupKey] = set()
    while len(groups) < limit:
        first_matches = _take_new_groups(matches, seen_keys, limit - len(groups))
        if not first_matches:
            break
        members = _load_members(session, rules, condition, first_matches)
        for match in first_matches:
            group = members.get(_get_group_key(match), [match])
            # An earlier page has a group whose first lead precedes `start`.
            if group[0].sort_key > start:
                groups.append(group)
    return groups


def _take_new_groups(
    matches: Iterable[LeadMatch], seen_keys: set[GroupKey], limit: int
) -> list[LeadMatch]:
    """Advance `matches` past up to `limit` groups that are not in `seen_keys`, and add them."""
    first_matches = []
    for match in matches:
        if (key := _get_group_key(match)) not in seen_keys:
            seen_keys.add(key)
            first_matches.append(match)
        if len(first_matches) == limit:
            break
    return first_matches


def _load_members(
    session: Session,
    rules: list[MonitoringRule],
    condition: ColumnElement[bool],
    matches: list[LeadMatch],
) -> dict[GroupKey, list[LeadMatch]]:
    purchase_ids = [match.contract.purchase_id for match in matches if match.contract.purchase_id]
    is_member = condition & build_any_condition(Contract.purchase_id, purchase_ids)
    members = defaultdict(list)
    for match in iterate_matches(session, rules, is_member, (get_today(), "")):
        members[_get_group_key(match)].append(match)
    return members


def _get_group_key(match: LeadMatch) -> GroupKey:
    return match.contract.purchase_id or match.contract.id, match.contract.kind


def _load_register_holders(
    session: Session, contracts: list[Contract]
) -> dict[str | None, list[Row[Any]]]:
    """A register names no supplier, so its holders are the winners of its purchase."""
    purchase_ids = [
        contract.purchase_id
        for contract in contracts
        if contract.kind is ContractKind.PRICE_REGISTER and contract.purchase_id
    ]
    supplier = (Award.purchase_id, Award.supplier_cnpj, Award.supplier_name)
    value = func.round(func.sum(Award.quantity * Award.unit_price), 2).label("value")
    holders = defaultdict(list)
    for row in session.execute(
        select(*supplier, value)
        .where(build_any_condition(Award.purchase_id, purchase_ids))
        .group_by(*supplier)
    ):
        holders[row.purchase_id].append(row)
    return holders


def _merge_holders(shares: Iterable[Contract | Row[Any]]) -> list[Holder]:
    """Return one holder per company, highest value first. A natural person is left out."""
    holders: dict[str, Holder] = {}
    for share in shares:
        if key := build_supplier_key(share.supplier_cnpj, share.supplier_name):
            holder = Holder(cnpj=share.supplier_cnpj, name=share.supplier_name, value=None)
            holder = holders.setdefault(key, holder)
            holder.value = _sum_values([holder.value, share.value])
    return [
        holders[key] for key in sorted(holders, key=lambda key: (-(holders[key].value or 0), key))
    ]


def _sum_values(values: Iterable[Decimal | None]) -> Decimal | None:
    return sum(filter(None, values), Decimal(0)) or None


def _describe_lead(
    group: list[LeadMatch], register_holders: dict[str | None, list[Row[Any]]]
) -> Lead:
    contract, lead, rule_name = group[0]
    is_register = contract.kind is ContractKind.PRICE_REGISTER
    shares = register_holders[contract.purchase_id] if is_register else [m.contract for m in group]
    holders = _merge_holders(shares)
    return Lead(
        **{name: getattr(contract, name) for name in CONTRACT_FIELDS},
        kind="price_register" if is_register else "contract",
        title=derive_title(lead.object, contract.municipality),
        object=lead.object,
        contract_count=len(group),
        value=_sum_values(share.value for share in shares),
        holder_count=len(holders),
        holders=holders[:MAX_HOLDER_COUNT],
        rule_name=rule_name,
    )
