"""Reads a card's outcome from the portal's results. Only a person moves the card."""

from collections import Counter
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Literal

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.awards.tender_awards import is_won_by, load_tender_awards
from certame.board.models import Opportunity, Stage
from certame.notices.models import ItemOutcome, NoticeItem
from certame.organizations.models import Organization
from certame.outcomes.gaps import LostItem, compare_bid_value, compare_item_prices, list_winners
from certame.outcomes.models import OutcomeStatus, SeenOutcome
from certame.outcomes.schemas import Outcome
from certame.price_sheets.models import LineResult
from certame.price_sheets.reading import load_sheet
from certame.price_sheets.schemas import SheetLine

MAX_WINNER_COUNT = 5


def describe_outcome(session: Session, card: Opportunity) -> Outcome:
    """`card` has its `notice` loaded."""
    awards = load_tender_awards(session, card.notice)
    all_lines = _load_lines(session, card) if awards or _has_void_item(session, card) else []
    has_priced_items = any(line.total for line in all_lines)
    lines = [line for line in all_lines if _is_bid_on(line, has_priced_items=has_priced_items)]
    counts = Counter(map(_get_result, lines))
    has_portal_result = any(line.portal_result for line in lines)
    status = _decide_status(lines, counts) if has_portal_result else OutcomeStatus.PENDING

    cnpj = session.get_one(Organization, card.org_id).cnpj
    line_awards = [award for line in lines for award in awards.get(line.item_number, [])]
    own_cnpjs = [award.supplier_cnpj for award in line_awards if is_won_by(award, cnpj)]
    lost_items = list_lost_items(lines, awards)
    winners = list_winners(lost_items)
    gap = compare_item_prices(lost_items)
    if not has_priced_items and len(lost_items) == len(lines):
        gap = compare_bid_value(lost_items, card.bid_value)
    seen = session.get(SeenOutcome, card.id)
    return Outcome(
        status=status,
        suggested_stage=_suggest_stage(card, status),
        awarded_value=_add_awarded_totals(lines) if status is OutcomeStatus.WON else None,
        has_priced_items=has_priced_items,
        won_count=counts[LineResult.WON],
        lost_count=counts[LineResult.LOST],
        void_count=counts[LineResult.VOID],
        pending_count=counts[None],
        result_date=max((award.result_date for award in line_awards), default=None),
        branch_cnpj=None if cnpj in own_cnpjs else next(iter(own_cnpjs), None),
        is_withdrawn=seen is not None and seen.status is status is OutcomeStatus.PENDING,
        winner_count=len(winners),
        winners=winners[:MAX_WINNER_COUNT],
        gap=gap,
    )


def list_lost_items(
    lines: Iterable[SheetLine], awards: Mapping[int, list[Award]]
) -> list[LostItem]:
    """`awards` is keyed by item number."""
    return [
        LostItem(line, awards[line.item_number])
        for line in lines
        if line.item_number in awards and _get_result(line) is LineResult.LOST
    ]


def has_bid(card: Opportunity) -> bool:
    """A card that was priced can have been left in Preparing after its proposal was sent."""
    if card.stage is Stage.PREPARING:
        return card.bid_value is not None
    return card.stage in (Stage.SUBMITTED, Stage.AWARDED, Stage.LOST)


def _has_void_item(session: Session, card: Opportunity) -> bool:
    is_void = NoticeItem.outcome.in_([ItemOutcome.DESERTED, ItemOutcome.FAILED])
    return bool(
        session.scalar(select(exists().where(NoticeItem.notice_id == card.notice.id, is_void)))
    )


def _load_lines(session: Session, card: Opportunity) -> list[SheetLine]:
    """A sheet that nobody has edited is a draft of the match's items, and of any item won."""
    return [line for line in load_sheet(session, card).lines if not line.is_cancelled]


def _is_bid_on(line: SheetLine, *, has_priced_items: bool) -> bool:
    if _get_result(line) is LineResult.WON:
        return True
    # The portal will never decide a line that is not one of its items.
    if line.is_typed and line.result is None:
        return False
    return line.total is not None or not has_priced_items


def _get_result(line: SheetLine) -> LineResult | None:
    """The portal's result follows appeals and disqualifications, so it overrides a typed one."""
    return line.portal_result.result if line.portal_result else line.result


def _decide_status(lines: list[SheetLine], counts: Counter[LineResult | None]) -> OutcomeStatus:
    if any(line.portal_result and line.portal_result.result is LineResult.WON for line in lines):
        return OutcomeStatus.WON
    # A win that only a member recorded awaits the portal.
    if counts[None] or counts[LineResult.WON]:
        return OutcomeStatus.PENDING
    return OutcomeStatus.LOST if counts[LineResult.LOST] else OutcomeStatus.VOID


def _add_awarded_totals(lines: list[SheetLine]) -> Decimal:
    totals = ((line.portal_result or line).awarded_total for line in lines)
    return sum(filter(None, totals), Decimal(0))


def _suggest_stage(
    card: Opportunity, status: OutcomeStatus
) -> Literal[Stage.AWARDED, Stage.LOST] | None:
    if status is OutcomeStatus.WON and card.stage is not Stage.AWARDED:
        return Stage.AWARDED
    if status is OutcomeStatus.LOST and card.stage is not Stage.LOST and has_bid(card):
        return Stage.LOST
    return None
