"""The prices of a notice's items, as one organization sees them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.core.database import build_any_condition
from certame.core.errors import NotFoundError
from certame.core.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from certame.notices.models import Notice, NoticeItem
from certame.notices.tenders import get_listed_notice
from certame.prices.amounts import build_series, round_price
from certame.prices.award_rows import load_awarded_prices
from certame.prices.comparables import WeightedComparable
from certame.prices.history import load_history_state
from certame.prices.models import ExcludedComparable
from certame.prices.schemas import Comparable, ItemPrice, ItemPriceDetail
from certame.prices.stored_predictions import create_pricer, load_prices, store_prices

IS_TENDER_EXCLUSION = (
    ExcludedComparable.org_id == bindparam("org_id")
) & ExcludedComparable.notice_id.in_(
    select(Notice.id).where(Notice.tender_id == bindparam("tender_id"))
)
SELECT_EXCLUSIONS = select(ExcludedComparable.item_number, ExcludedComparable.award_id).where(
    IS_TENDER_EXCLUSION
)


def list_item_prices(
    session: Session, org_id: UUID, notice_id: str, item_numbers: list[int], cursor: str | None
) -> Page[ItemPrice]:
    """Return the prices of those of `item_numbers` that exist, or else of a page of the items."""
    notice = get_listed_notice(session, notice_id)
    statement = select(NoticeItem).filter_by(notice_id=notice.id)
    if item_numbers:
        statement = statement.where(build_any_condition(NoticeItem.number, item_numbers))
    page = fetch_page(
        session,
        statement,
        sort_columns=[NoticeItem.number],
        cursor=cursor,
        create_item=lambda item: item,
        is_descending=False,
        limit=len(item_numbers) or DEFAULT_PAGE_SIZE,
    )
    return Page(
        items=price_items(session, org_id, notice, page.items), next_cursor=page.next_cursor
    )


def price_items(
    session: Session, org_id: UUID, notice: Notice, items: Sequence[NoticeItem]
) -> list[ItemPrice]:
    exclusions = _load_exclusions(session, org_id, notice)
    shared_items = [item for item in items if item.number not in exclusions]
    prices = load_prices(session, notice, shared_items)
    if own_items := [item for item in items if item.number in exclusions]:
        pricer = create_pricer(session, notice, load_history_state(session))
        for item in own_items:
            prices[item.number] = pricer.price_item(item, exclusions[item.number]).price
    return [prices[item.number] for item in items]


def load_item_price(
    session: Session, org_id: UUID, notice_id: str, item_number: int
) -> ItemPriceDetail:
    return build_item_detail(session, org_id, *_get_item(session, notice_id, item_number))


def build_item_detail(
    session: Session, org_id: UUID, notice: Notice, item: NoticeItem
) -> ItemPriceDetail:
    """Price `item` from today's history, and store the price so that lists show the same one."""
    excluded_ids = _load_exclusions(session, org_id, notice).get(item.number, set())
    history = load_history_state(session)
    priced = create_pricer(session, notice, history).price_item(item, excluded_ids)
    if not excluded_ids:
        store_prices(session, notice, history, [(item, priced.price)])
    included = [each for each in priced.comparables if each.candidate.award_id not in excluded_ids]
    return ItemPriceDetail(
        **dict(priced.price),
        description=item.description,
        unit=item.unit,
        quantity=item.quantity,
        comparables=_describe_comparables(session, priced.comparables, included),
        series=build_series((each.candidate.awarded_on, each.adjusted_price) for each in included),
    )


def exclude_comparable(
    session: Session, org_id: UUID, notice_id: str, item_number: int, award_id: int
) -> ItemPriceDetail:
    notice, item = _get_item(session, notice_id, item_number)
    locked_award = (
        select(Award.id).filter_by(id=award_id).with_for_update(read=True, key_share=True)
    )
    if session.scalar(locked_award) is None:
        raise NotFoundError("award", award_id)
    session.execute(
        insert(ExcludedComparable)
        .values(org_id=org_id, notice_id=notice.id, item_number=item_number, award_id=award_id)
        .on_conflict_do_nothing()
    )
    return build_item_detail(session, org_id, notice, item)


def restore_comparable(
    session: Session, org_id: UUID, notice_id: str, item_number: int, award_id: int
) -> ItemPriceDetail:
    notice, item = _get_item(session, notice_id, item_number)
    session.connection().execute(
        delete(ExcludedComparable)
        .where(IS_TENDER_EXCLUSION)
        .filter_by(item_number=item_number, award_id=award_id),
        {"org_id": org_id, "tender_id": notice.tender_id},
    )
    return build_item_detail(session, org_id, notice, item)


def _get_item(session: Session, notice_id: str, item_number: int) -> tuple[Notice, NoticeItem]:
    notice = get_listed_notice(session, notice_id)
    item = session.get(NoticeItem, (notice.id, item_number))
    if item is None:
        raise NotFoundError("item", item_number)
    return notice, item


def _load_exclusions(session: Session, org_id: UUID, notice: Notice) -> dict[int, set[int]]:
    """Return the ids of the excluded awards by item number."""
    exclusions = defaultdict(set)
    parameters = {"org_id": org_id, "tender_id": notice.tender_id}
    for item_number, award_id in session.execute(SELECT_EXCLUSIONS, parameters):
        exclusions[item_number].add(award_id)
    return dict(exclusions)


def _describe_comparables(
    session: Session, comparables: list[WeightedComparable], included: list[WeightedComparable]
) -> list[Comparable]:
    awards = load_awarded_prices(session, [each.candidate.award_id for each in comparables])
    total_weight = sum(each.weight for each in included)
    return [
        Comparable(
            **dict(award),
            adjusted_price=(
                award.price
                if each.adjusted_price == each.candidate.price
                else round_price(each.adjusted_price)
            ),
            weight=round(each.weight / total_weight, 3) if each in included else 0,
            is_excluded=each not in included,
        )
        for each in comparables
        if (award := awards.get(each.candidate.award_id))
    ]
