"""Ranks the suppliers that are likely to bid, by their latest wins of the same products."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from math import sqrt
from statistics import median
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Row, Text, bindparam, func, select, true, union
from sqlalchemy.orm import Session

from certame.core.clock import get_today
from certame.core.database import build_any_condition
from certame.core.errors import NotFoundError
from certame.market.keys import identify_product
from certame.market.lookup import list_leading_parties
from certame.market.models import PartyKind, Win
from certame.market.profiles import get_own_supplier_key, load_party_names
from certame.market.schemas import Competitor, CompetitorBasis, CompetitorList
from certame.market.summaries import MIN_DISCOUNT_AWARD_COUNT, Share, Summary
from certame.matching.models import Match
from certame.notices.models import Notice, NoticeItem
from certame.notices.tenders import get_listed_notice

MAX_COMPETITOR_COUNT = 8
# A tender is represented by the products of its most valuable items.
MAX_ITEM_COUNT = 30
MAX_PRODUCT_COUNT = 12
# How many wins are read in all, for each of the buyer, the state and the country.
SAMPLE_SIZE = 200
MAX_AGE = timedelta(days=3 * 365)
# The weight of one won purchase as evidence that its supplier will bid again.
BUYER_WEIGHT, STATE_WEIGHT, COUNTRY_WEIGHT = 9, 4, 0.25

WinRow = Row[*tuple[Any, ...]]


def _select_latest_wins(condition: ColumnElement[bool]) -> Any:
    product = func.unnest(bindparam("product_keys", type_=ARRAY(Text))).table_valued("key")
    product = product.render_derived()
    wins = (
        select(Win)
        .where(Win.product_key == product.c.key, Win.result_date >= bindparam("start"), condition)
        .order_by(Win.result_date.desc(), Win.award_id.desc())
        .limit(bindparam("limit"))
        .lateral()
    )
    names = ("supplier_key", "buyer_key", "purchase_key", "product_key", "uf", "result_date")
    columns = wins.c[(*names, "discount_rate")]
    return select(*columns).select_from(product).join(wins, true())


LATEST_WINS_STATEMENT = union(
    _select_latest_wins(Win.buyer_key == bindparam("buyer_key")),
    _select_latest_wins(Win.uf == bindparam("uf")),
    _select_latest_wins(true()),
)


def list_competitors(
    session: Session, org_id: UUID, notice_id: str, item_number: int | None
) -> CompetitorList:
    """Return the likely bidders on one item, or else on the organization's items of the tender."""
    notice = get_listed_notice(session, notice_id)
    if item_number is None:
        numbers = _list_matched_item_numbers(session, org_id, notice)
    else:
        numbers = [item_number]
    descriptions = _load_descriptions(session, notice, numbers)
    if item_number is not None and not descriptions:
        raise NotFoundError("item", item_number)
    products = [product for text in descriptions if (product := identify_product(text))]
    product_keys = list(dict.fromkeys(product.key for product in products))[:MAX_PRODUCT_COUNT]
    own_key = get_own_supplier_key(session, org_id)

    basis = CompetitorBasis.PRODUCTS
    competitors = _rank_by_products(session, notice, product_keys, own_key)
    if not competitors:
        basis = CompetitorBasis.TRADE
        sector_ids = {product.sector_id for product in products if product.sector_id}
        if item_number is None and not numbers:
            sector_ids = set(notice.sectors) or sector_ids
        competitors = _rank_by_trade(session, notice, sector_ids, own_key)
    return CompetitorList(
        items=competitors,
        next_cursor=None,
        basis=basis,
        product_count=len(product_keys),
        is_matched_items_only=item_number is None and 0 < len(numbers) < (notice.item_count or 0),
    )


def _list_matched_item_numbers(session: Session, org_id: UUID, notice: Notice) -> list[int]:
    match = session.scalar(select(Match).filter_by(org_id=org_id, tender_id=notice.tender_id))
    return list(match.get_evidence().notice_item_numbers) if match else []


def _load_descriptions(session: Session, notice: Notice, numbers: list[int]) -> Sequence[str]:
    """With no `numbers`, every item that is not cancelled is a candidate."""
    condition = (
        build_any_condition(NoticeItem.number, numbers) if numbers else ~NoticeItem.is_cancelled
    )
    return session.scalars(
        select(NoticeItem.description)
        .where(NoticeItem.notice_id == notice.id, condition)
        .order_by(NoticeItem.total_value.desc().nulls_last(), NoticeItem.number)
        .limit(MAX_ITEM_COUNT)
    ).all()


def _rank_by_products(
    session: Session, notice: Notice, product_keys: list[str], own_key: str | None
) -> list[Competitor]:
    if not product_keys:
        return []
    parameters = {
        "product_keys": product_keys,
        "buyer_key": notice.agency_cnpj,
        "uf": notice.uf,
        "start": get_today() - MAX_AGE,
        "limit": SAMPLE_SIZE // len(product_keys),
    }
    wins_by_key = defaultdict(list)
    for win in session.execute(LATEST_WINS_STATEMENT, parameters):
        if win.supplier_key not in (None, own_key) and win.purchase_key != notice.id:
            wins_by_key[win.supplier_key].append(win)
    keys = sorted(wins_by_key, key=lambda key: (-_score_wins(notice, wins_by_key[key]), key))
    names = load_party_names(session, PartyKind.SUPPLIER, keys[:MAX_COMPETITOR_COUNT])
    return [
        Competitor(**vars(names[key]), **_count_wins(notice, wins_by_key[key]))
        for key in keys
        if key in names
    ]


def _score_wins(notice: Notice, wins: list[WinRow]) -> float:
    """The square root ranks a winner of many of the products above a frequent winner of one."""
    weights_by_product: dict[str, dict[str, float]] = defaultdict(dict)
    for win in wins:
        weight = STATE_WEIGHT if _is_in_state(notice, win) else COUNTRY_WEIGHT
        weights_by_product[win.product_key][win.purchase_key] = (
            BUYER_WEIGHT if _is_from_buyer(notice, win) else weight
        )
    # Rounded, because the order of the terms varies.
    return round(sum(sqrt(sum(weights.values())) for weights in weights_by_product.values()), 6)


def _is_from_buyer(notice: Notice, win: WinRow) -> bool:
    return bool(win.buyer_key) and win.buyer_key == notice.agency_cnpj


def _is_in_state(notice: Notice, win: WinRow) -> bool:
    return bool(win.uf) and win.uf == notice.uf


def _count_wins(notice: Notice, wins: list[WinRow]) -> dict[str, Any]:
    purchases = {win.purchase_key: win for win in wins}.values()
    discounts = [win.discount_rate for win in wins if win.discount_rate is not None]
    return {
        "purchase_count": len(purchases),
        "state_purchase_count": sum(_is_in_state(notice, win) for win in purchases),
        "buyer_purchase_count": sum(_is_from_buyer(notice, win) for win in purchases),
        "product_count": len({win.product_key for win in wins}),
        "usual_discount": median(discounts) if len(discounts) >= MIN_DISCOUNT_AWARD_COUNT else None,
        "last_award_date": max(win.result_date for win in wins),
    }


def _rank_by_trade(
    session: Session, notice: Notice, sector_ids: Collection[str], own_key: str | None
) -> list[Competitor]:
    if not sector_ids:
        return []
    ufs = [notice.uf] if notice.uf else []
    parties = list_leading_parties(
        session, PartyKind.SUPPLIER, sector_ids, ufs, MAX_COMPETITOR_COUNT + 1
    )
    competitors = []
    for party in parties:
        summary = Summary.model_validate(party.summary)
        last_date = summary.last_award_date
        if party.key != own_key and last_date and last_date >= get_today() - MAX_AGE:
            competitors.append(
                Competitor(
                    cnpj=party.cnpj,
                    name=party.name,
                    purchase_count=summary.purchase_count,
                    state_purchase_count=_count_purchases(summary.states, notice.uf),
                    buyer_purchase_count=_count_purchases(summary.counterparts, notice.agency_cnpj),
                    product_count=0,
                    usual_discount=summary.usual_discount,
                    last_award_date=last_date,
                )
            )
    return competitors[:MAX_COMPETITOR_COUNT]


def _count_purchases(shares: list[Share], key: str | None) -> int:
    return sum(share.purchase_count for share in shares if share.key == key)
