"""The published contracts and price registers from which a won card can take its end date."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.awards.models import Contract, ContractKind
from certame.board.service import get_opportunity
from certame.core.cnpj import get_cnpj_root
from certame.core.pagination import Page
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.tasks.schemas import PublishedContract

MAX_CONTRACT_COUNT = 50


def list_contracts(session: Session, org_id: UUID, opportunity_id: UUID) -> Page[PublishedContract]:
    """Return the organization's contracts, and every price register, since none names a holder."""
    tender_id = get_opportunity(session, org_id, opportunity_id).tender_id
    cnpj_root = get_cnpj_root(session.get_one(Organization, org_id).cnpj)
    is_own_contract = (Contract.kind == ContractKind.CONTRACT) & Contract.supplier_cnpj.startswith(
        cnpj_root
    )
    contracts = session.scalars(
        select(Contract)
        .where(
            Contract.purchase_id.in_(select(Notice.id).filter_by(tender_id=tender_id)),
            is_own_contract | (Contract.kind == ContractKind.PRICE_REGISTER),
            ~Contract.is_cancelled,
        )
        .order_by(Contract.kind, Contract.end_date, Contract.id)
        .limit(MAX_CONTRACT_COUNT)
    )
    return Page(items=list(map(PublishedContract.model_validate, contracts)), next_cursor=None)
