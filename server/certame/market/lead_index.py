"""Selects and classifies the contracts and price registers that a new tender may follow."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from certame.awards.models import Award, Contract, ContractKind
from certame.classification.classifier import classify_notice
from certame.classification.parser import MAX_OBJECT_LENGTH
from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_today
from certame.core.database import build_any_condition
from certame.market.models import ContractLead
from certame.notices.models import Notice
from certame.notices.search_vector import build_object_vector

BATCH_SIZE = 1000
# A shorter contract pays for one delivery or one event.
MIN_TERM = timedelta(days=32)
MAX_ITEM_COUNT = 30


def index_pending_contracts(session: Session) -> int:
    """Update the leads of one batch of new or changed contracts, and return its size."""
    contracts = session.scalars(
        select(Contract)
        .where(Contract.is_index_pending)
        .order_by(Contract.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    if not contracts:
        return 0
    ids = [contract.id for contract in contracts]
    session.execute(delete(ContractLead).where(build_any_condition(ContractLead.contract_id, ids)))
    leads = list(filter(_is_lead, contracts))
    purchase_ids = {lead.purchase_id for lead in leads if lead.purchase_id}
    objects = _load_purchase_objects(session, purchase_ids)
    descriptions = _load_award_descriptions(session, purchase_ids)
    rows = [
        _build_lead(lead, object_text, descriptions[lead.purchase_id, lead.supplier_cnpj])
        for lead in leads
        if (object_text := lead.object or objects.get(lead.purchase_id))
    ]
    copy_rows(session, ContractLead, rows)
    session.execute(
        update(Contract)
        .where(build_any_condition(Contract.id, ids))
        .values(is_index_pending=False),
        execution_options={"synchronize_session": False},
    )
    return len(contracts)


def remove_ended_leads(session: Session) -> None:
    session.execute(delete(ContractLead).where(ContractLead.end_date < get_today()))


def _is_lead(contract: Contract) -> bool:
    is_short = contract.start_date and contract.end_date - contract.start_date < MIN_TERM
    is_over = contract.is_cancelled or contract.end_date < get_today()
    return contract.kind is not ContractKind.COMMITMENT and not is_short and not is_over


def _load_purchase_objects(session: Session, ids: Collection[str]) -> dict[str | None, str]:
    rows = session.execute(
        select(Notice.id, Notice.object).where(build_any_condition(Notice.id, ids))
    )
    return {row.id: row.object for row in rows}


def _load_award_descriptions(
    session: Session, purchase_ids: Collection[str]
) -> dict[tuple[str | None, str | None], list[str]]:
    """Return what each supplier won in each purchase and, under None, what all of them won."""
    rank = func.row_number().over(
        partition_by=(Award.purchase_id, Award.supplier_cnpj), order_by=Award.item_number
    )
    awards = (
        select(Award.purchase_id, Award.supplier_cnpj, Award.description, rank.label("rank"))
        .where(build_any_condition(Award.purchase_id, purchase_ids))
        .subquery()
    )
    descriptions = defaultdict(list)
    for purchase_id, cnpj, description, _ in session.execute(
        select(awards).where(awards.c.rank <= MAX_ITEM_COUNT)
    ):
        for holder_cnpj in {cnpj, None}:
            descriptions[purchase_id, holder_cnpj].append(description)
    return descriptions


def _build_lead(contract: Contract, object_text: str, descriptions: list[str]) -> dict[str, Any]:
    return {
        "contract_id": contract.id,
        "object": object_text,
        "end_date": contract.end_date,
        "uf": contract.uf,
        "municipality_code": contract.municipality_code,
        "search_vector": build_object_vector(object_text[:MAX_OBJECT_LENGTH]),
        **vars(classify_notice(object_text, descriptions)),
    }
