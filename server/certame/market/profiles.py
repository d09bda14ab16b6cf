"""The pages of suppliers and buyers, and the search for them."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from certame.accounts.models import Language
from certame.awards.models import Award
from certame.board.models import HAS_OPEN_STATUS
from certame.classification.taxonomy import get_sector_name
from certame.core.database import build_any_condition
from certame.core.errors import NotFoundError
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from certame.market import lookup
from certame.market.keys import build_supplier_key
from certame.market.models import Party, PartyKind, Win
from certame.market.schemas import (
    BuyerProfile,
    PartyName,
    PartyShare,
    PartySummary,
    ProductShare,
    StateShare,
    SupplierProfile,
    TradeShare,
)
from certame.market.summaries import KEY_COLUMNS, RANKING_LENGTH, Share, Summary
from certame.market.trades import list_sector_ids, list_states, load_trade_rules
from certame.notices.models import Notice
from certame.notices.schemas import NoticeSummary
from certame.notices.service import build_open_condition
from certame.organizations.models import Organization
from certame.prices.award_rows import build_awarded_price
from certame.prices.schemas import AwardedPrice

OPEN_TENDER_LIMIT = 5
IS_OPEN_TENDER = (
    (Notice.agency_cnpj == bindparam("cnpj")) & HAS_OPEN_STATUS & build_open_condition()
)
OPEN_TENDERS_STATEMENT = (
    select(Notice)
    .where(IS_OPEN_TENDER)
    .order_by(Notice.proposal_deadline, Notice.id)
    .limit(OPEN_TENDER_LIMIT)
)
OPEN_TENDER_COUNT_STATEMENT = select(func.count()).where(IS_OPEN_TENDER)


def list_parties(
    session: Session, org_id: UUID, kind: PartyKind, query: str, language: Language
) -> Page[PartySummary]:
    """With a blank `query`, list the leaders in the organization's trades and states."""
    if query.strip():
        parties = lookup.search_parties(session, kind, query, DEFAULT_PAGE_SIZE)
    else:
        rules = load_trade_rules(session, org_id)
        parties = lookup.list_leading_parties(
            session, kind, list_sector_ids(rules), list_states(rules), DEFAULT_PAGE_SIZE
        )
    return Page(items=[_describe_party(party, language) for party in parties], next_cursor=None)


def describe_supplier(
    session: Session, org_id: UUID, cnpj: str, language: Language
) -> SupplierProfile:
    key = build_supplier_key(cnpj)
    found = load_summary(session, PartyKind.SUPPLIER, key)
    if found is None:
        raise NotFoundError("supplier", cnpj)
    party, summary = found
    return SupplierProfile(
        cnpj=party.cnpj,
        name=party.name,
        **_describe_summary(summary, language),
        is_own=key == get_own_supplier_key(session, org_id),
        buyer_count=summary.counterpart_count,
        buyers=_describe_counterparts(session, PartyKind.BUYER, summary.counterparts),
    )


def describe_buyer(session: Session, cnpj: str, language: Language) -> BuyerProfile:
    found = load_summary(session, PartyKind.BUYER, cnpj)
    party, summary = found or (_build_buyer_from_notice(session, cnpj), Summary())
    notices = session.scalars(OPEN_TENDERS_STATEMENT, {"cnpj": cnpj}).all()
    return BuyerProfile(
        cnpj=cnpj,
        name=party.name,
        uf=party.uf,
        municipality=party.municipality,
        **_describe_summary(summary, language),
        supplier_count=summary.counterpart_count,
        suppliers=_describe_counterparts(session, PartyKind.SUPPLIER, summary.counterparts),
        open_tender_count=session.scalars(OPEN_TENDER_COUNT_STATEMENT, {"cnpj": cnpj}).one(),
        open_tenders=[NoticeSummary.model_validate(notice) for notice in notices],
    )


def list_awards(
    session: Session, kind: PartyKind, cnpj: str, cursor: str | None, limit: int
) -> Page[AwardedPrice]:
    """Return the awards of a party, latest first."""
    key = build_supplier_key(cnpj) if kind is PartyKind.SUPPLIER else cnpj
    return fetch_page(
        session,
        select(Award).join(Win, Win.award_id == Award.id).where(KEY_COLUMNS[kind] == key),
        sort_columns=[Win.result_date, Win.award_id],
        cursor=cursor,
        create_item=build_awarded_price,
        limit=limit,
    )


def get_own_supplier_key(session: Session, org_id: UUID) -> str | None:
    return build_supplier_key(session.get_one(Organization, org_id).cnpj)


def load_summary(
    session: Session, kind: PartyKind, key: str | None
) -> tuple[Party, Summary] | None:
    statement = select(Party, Party.summary).where(Party.kind == kind, Party.key == key)
    row = session.execute(statement).first()
    return (row[0], Summary.model_validate(row[1])) if row else None


def load_party_names(
    session: Session, kind: PartyKind, keys: Collection[str]
) -> dict[str, PartyName]:
    """A party that awaits its first summary is absent."""
    rows = session.execute(
        select(Party.key, Party.cnpj, Party.name).where(
            Party.kind == kind, build_any_condition(Party.key, keys)
        )
    )
    return {row.key: PartyName.model_validate(row) for row in rows}


def _build_buyer_from_notice(session: Session, cnpj: str) -> Party:
    notice = session.scalar(select(Notice).filter_by(agency_cnpj=cnpj, is_listed=True).limit(1))
    if notice is None:
        raise NotFoundError("buyer", cnpj)
    return Party(name=notice.agency, uf=notice.uf, municipality=notice.municipality)


def _describe_party(party: Party, language: Language) -> PartySummary:
    fields = PartySummary.model_fields.keys() - {"trade_name"}
    return PartySummary(
        **{name: getattr(party, name) for name in fields},
        trade_name=get_sector_name(party.sector_id or "", language),
    )


def _describe_summary(summary: Summary, language: Language) -> dict[str, Any]:
    """Return the fields that both kinds of profile have."""
    return vars(summary) | {
        "trades": [
            TradeShare(**vars(share) | {"id": share.key, "name": name})
            for share in summary.trades
            if (name := get_sector_name(share.key, language))
        ],
        "products": list(map(ProductShare.model_validate, summary.products[:RANKING_LENGTH])),
        "states": [StateShare(**vars(share), uf=share.key) for share in summary.states],
    }


def _describe_counterparts(
    session: Session, kind: PartyKind, shares: list[Share]
) -> list[PartyShare]:
    names = load_party_names(session, kind, [share.key for share in shares])
    return [
        PartyShare(**vars(share) | vars(names[share.key])) for share in shares if share.key in names
    ]
