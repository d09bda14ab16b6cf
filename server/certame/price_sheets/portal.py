"""What the portal states about a tender's items, lots and results."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.awards.tender_awards import is_won_by, load_tender_awards
from certame.board.models import Opportunity
from certame.notices.models import ItemOutcome, NoticeItem
from certame.organizations.models import Organization
from certame.price_sheets.models import LineResult
from certame.price_sheets.pricing import compute_total, normalize_number
from certame.price_sheets.schemas import (
    MAX_DESCRIPTION_LENGTH,
    MAX_UNIT_LENGTH,
    PortalItem,
    PortalResult,
)

# "Lote 01 - ...", "(L3) ..." and "Item 2 - Lote 1: ...". Later in a text, "grupo 1" grades food.
LOT_PATTERN = re.compile(
    r"\W*(?:item\W*\d+\W*)?(?:(?:lote|grupo)\W{0,3}(?:n[º°o]?\W{0,2})?|(?<=\()l)"
    r"0*(\d{1,9}|[uú]nico)\b",
    re.IGNORECASE,
)
MAX_NUMBER = Decimal(10) ** 12


@dataclass(frozen=True, slots=True)
class TenderItem:
    values: PortalItem
    lot: str | None
    is_cancelled: bool
    is_highest_discount: bool
    result: PortalResult | None


def load_tender_items(session: Session, card: Opportunity) -> dict[int, TenderItem]:
    """Return the items of the card's notice, by number."""
    statement = select(*NoticeItem.__table__.columns).filter_by(notice_id=card.notice.id)
    rows = session.execute(statement.order_by(NoticeItem.number)).all()
    lots = _find_lots(rows)
    results = _load_results(session, card) if rows else {}
    return {
        row.number: TenderItem(
            values=PortalItem(
                description=row.description[:MAX_DESCRIPTION_LENGTH].strip(),
                unit=(row.unit or "")[:MAX_UNIT_LENGTH].strip(),
                quantity=_read_number(row.quantity, min_decimals=0),
                estimated_unit_price=_read_number(row.unit_value, min_decimals=2),
            ),
            lot=lots.get(row.number),
            is_cancelled=row.is_cancelled,
            is_highest_discount=row.is_highest_discount,
            result=results.get(row.number) or _get_void_result(row.outcome),
        )
        for row in rows
    }


def _read_number(value: Decimal | None, min_decimals: int) -> Decimal | None:
    """Portals write zero for a hidden estimate."""
    if value is None or not 0 < value < MAX_NUMBER:
        return None
    return normalize_number(value, min_decimals) or None


def _find_lots(rows: Sequence[Row[*tuple[Any, ...]]]) -> dict[int, str]:
    """Return each item's lot if every item states one, and some lot has several items."""
    lots = {}
    for row in rows:
        if row.lot_number is not None:
            lots[row.number] = str(row.lot_number)
        elif match := LOT_PATTERN.match(row.description):
            lots[row.number] = match[1] if match[1].isdigit() else "1"
        elif not row.is_cancelled:
            return {}
    return lots if len(set(lots.values())) < len(lots) else {}


def _get_void_result(outcome: ItemOutcome | None) -> PortalResult | None:
    is_void = outcome in (ItemOutcome.DESERTED, ItemOutcome.FAILED)
    return PortalResult(result=LineResult.VOID) if is_void else None


def _load_results(session: Session, card: Opportunity) -> dict[int, PortalResult]:
    awards_by_number = load_tender_awards(session, card.notice)
    if not awards_by_number:
        return {}
    cnpj = session.scalars(select(Organization.cnpj).filter_by(id=card.org_id)).one()
    return {number: _build_result(awards, cnpj) for number, awards in awards_by_number.items()}


def _build_result(awards: list[Award], cnpj: str) -> PortalResult:
    own_awards = [award for award in awards if is_won_by(award, cnpj)]
    winning_price = normalize_number((own_awards or awards)[0].unit_price)
    if not own_awards:
        return PortalResult(result=LineResult.LOST, winning_unit_price=winning_price)
    return PortalResult(
        result=LineResult.WON,
        awarded_quantity=normalize_number(
            sum((award.quantity for award in own_awards), Decimal(0)), 0
        ),
        awarded_unit_price=winning_price,
        awarded_total=sum(compute_total(award.quantity, award.unit_price) for award in own_awards),
        winning_unit_price=winning_price,
    )
