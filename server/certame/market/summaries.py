"""Keeps each party's summary, so that its page costs the same with 50 awards or 50,000."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, case, delete, exists, func, null, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from certame.awards.models import Award
from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.core.locks import acquire_advisory_lock
from certame.market.lookup import build_party_vector
from certame.market.models import Party, PartyKind, PendingParty, Win
from certame.market.wins import MARKET_LOCK_NAME

BATCH_SIZE = 200
RANKING_LENGTH = 10
# The offer to a new company takes its catalog from this ranking.
PRODUCT_RANKING_LENGTH = 30
MIN_DISCOUNT_AWARD_COUNT = 3
# A trade or a state with a smaller share of the awards is incidental.
MIN_MAIN_SHARE = 0.1
# One more award hardly changes a summary this large, and computing it reads every award again.
LARGE_AWARD_COUNT = 2000
LARGE_SUMMARY_INTERVAL = timedelta(hours=1)

NO_NAME = null()
KEY_COLUMNS = {PartyKind.SUPPLIER: Win.supplier_key, PartyKind.BUYER: Win.buyer_key}
COUNTERPART_KINDS = {PartyKind.SUPPLIER: PartyKind.BUYER, PartyKind.BUYER: PartyKind.SUPPLIER}


class Totals(BaseModel):
    award_count: int = 0
    purchase_count: int = 0
    total_value: Decimal = Decimal(0)
    usual_discount: float | None = None
    # The award that was stored last, which gives names and descriptions.
    last_award_id: int = 0


class Share(Totals):
    # A sector id, a product key, a state or the key of a party.
    key: str
    name: str | None = None


class Summary(Totals):
    first_award_date: date | None = None
    last_award_date: date | None = None
    discount_award_count: int = 0
    counterpart_count: int = 0
    trades: list[Share] = []
    products: list[Share] = []
    states: list[Share] = []
    counterparts: list[Share] = []

    def list_main_keys(self, shares: list[Share]) -> list[str]:
        """Return the keys of the frequent `shares`, most awards first, and at least one."""
        shares = sorted(shares, key=lambda share: -share.award_count)
        min_count = MIN_MAIN_SHARE * self.award_count
        main_shares = [share for share in shares if share.award_count >= min_count] or shares[:1]
        return [share.key for share in main_shares]


def summarize_pending_parties(session: Session, kind: PartyKind) -> int:
    """Summarize one batch of changed parties, and return its size."""
    acquire_advisory_lock(session, MARKET_LOCK_NAME)
    is_postponed = exists().where(
        Party.kind == kind,
        Party.key == PendingParty.key,
        Party.award_count >= LARGE_AWARD_COUNT,
        Party.summarized_at > get_now() - LARGE_SUMMARY_INTERVAL,
    )
    keys = session.scalars(
        select(PendingParty.key)
        .where(PendingParty.kind == kind, ~is_postponed)
        .order_by(PendingParty.key)
        .limit(BATCH_SIZE)
    ).all()
    if not keys:
        return 0
    for model in (PendingParty, Party):
        session.execute(
            delete(model).where(model.kind == kind, build_any_condition(model.key, keys))
        )
    summaries = _compute_summaries(session, kind, keys)
    award_ids = [summary.last_award_id for summary in summaries.values()]
    awards = session.scalars(select(Award).where(build_any_condition(Award.id, award_ids)))
    awards_by_id = {award.id: award for award in awards}
    rows = [
        _build_party(kind, key, summary, awards_by_id[summary.last_award_id])
        for key, summary in summaries.items()
        # An award that has just been deleted is in the queue, which will mark its party again.
        if summary.last_award_id in awards_by_id
    ]
    copy_rows(session, Party, rows)
    return len(keys)


def _compute_summaries(
    session: Session, kind: PartyKind, keys: Sequence[str]
) -> dict[str, Summary]:
    party_key, counterpart_key = KEY_COLUMNS[kind], KEY_COLUMNS[COUNTERPART_KINDS[kind]]
    totals = (
        select(party_key.label("party_key"), *_build_total_columns())
        .where(build_any_condition(party_key, keys))
        .group_by(party_key)
    )
    product_name = func.mode().within_group(Win.product_name)
    rankings = {
        "trades": _rank_shares(session, totals, Win.sector_id),
        "products": _rank_shares(
            session, totals, Win.product_key, product_name, PRODUCT_RANKING_LENGTH
        ),
        "states": _rank_shares(session, totals, Win.uf),
        "counterparts": _rank_shares(session, totals, counterpart_key),
    }
    rows = session.execute(
        totals.add_columns(
            func.min(Win.result_date).label("first_award_date"),
            func.max(Win.result_date).label("last_award_date"),
            func.count(Win.discount_rate).label("discount_award_count"),
            func.count(counterpart_key.distinct()).label("counterpart_count"),
        )
    )
    return {
        row.party_key: Summary(
            **row._mapping, **{name: shares[row.party_key] for name, shares in rankings.items()}
        )
        for row in rows
    }


def _build_total_columns() -> list[ColumnElement[Any]]:
    median_discount = func.percentile_cont(0.5).within_group(Win.discount_rate)
    has_discounts = func.count(Win.discount_rate) >= MIN_DISCOUNT_AWARD_COUNT
    return [
        func.count().label("award_count"),
        func.count(Win.purchase_key.distinct()).label("purchase_count"),
        func.sum(Win.value).label("total_value"),
        case((has_discounts, median_discount)).label("usual_discount"),
        func.max(Win.award_id).label("last_award_id"),
    ]


def _rank_shares(
    session: Session,
    totals: Select[Any],
    column: InstrumentedAttribute[str | None],
    name: ColumnElement[Any] = NO_NAME,
    length: int = RANKING_LENGTH,
) -> dict[str, list[Share]]:
    """Return, for each party of `totals`, the values of `column` with the highest total value."""
    rank = func.row_number().over(
        partition_by=totals.selected_columns.party_key,
        order_by=(func.sum(Win.value).desc(), column),
    )
    shares = (
        totals.add_columns(column.label("key"), name.label("name"), rank.label("rank"))
        .where(column.is_not(None))
        .group_by(column)
        .subquery()
    )
    shares_by_party_key = defaultdict(list)
    for row in session.execute(select(shares).where(shares.c.rank <= length).order_by("rank")):
        shares_by_party_key[row.party_key].append(Share(**row._mapping))
    return shares_by_party_key


def _build_party(kind: PartyKind, key: str, summary: Summary, award: Award) -> dict[str, Any]:
    sector_ids, ufs = summary.list_main_keys(summary.trades), summary.list_main_keys(summary.states)
    if kind is PartyKind.SUPPLIER:
        cnpj, name, municipality = award.supplier_cnpj, award.supplier_name, None
    else:
        cnpj, name = award.buyer_cnpj, award.buyer_name or award.buyer_unit_name
        # A state's or a federal agency buys in many municipalities.
        is_local = award.municipality and award.municipality in (name or "")
        municipality = award.municipality if is_local else None
        ufs = ufs if len(summary.states) == 1 else []
    row = {
        "kind": kind,
        "key": key,
        "cnpj": cnpj,
        "name": name,
        "uf": next(iter(ufs), None),
        "municipality": municipality,
        "sector_id": next(iter(sector_ids), None),
        **summary.model_dump(include={"award_count", "purchase_count", "total_value"}),
        "summary": summary.model_dump(mode="json", exclude_defaults=True),
        "summarized_at": get_now(),
    }
    all_ufs = [state.key for state in summary.states]
    return row | {"search_vector": build_party_vector(row, sector_ids, all_ufs)}
