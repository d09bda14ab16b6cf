"""Builds and writes awards as dictionaries of columns. ORM objects would triple a load's time."""

from dataclasses import dataclass, field
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from certame.awards.caveats import calculate_discount_rate, find_caveat, is_undisputed
from certame.awards.models import Award, AwardSource
from certame.awards.records import AwardedItem, Purchase, ResultRecord
from certame.awards.suppliers import redact_personal_data
from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_today
from certame.core.database import build_any_condition
from certame.core.locks import acquire_advisory_lock

AwardRow = dict[str, Any]

STORED_COLUMNS = [column for column in Award.__table__.c if column.name != "is_index_pending"]


def lock_award_writes(session: Session) -> None:
    """Wait for other writers, because two routes could each insert the same award."""
    acquire_advisory_lock(session, "award_writes")


def load_rows(session: Session, condition: ColumnElement[bool]) -> list[AwardRow]:
    rows = session.execute(select(*STORED_COLUMNS).where(condition)).mappings()
    return sorted(map(dict, rows), key=lambda row: row["id"])


def find_result_date(purchase: Purchase, result: ResultRecord) -> date | None:
    """Return the first date that is not in the future. A portal's can be in year 1 or 2028."""
    today = get_today()
    dates = (result.result_date, result.published_on, purchase.closed_on)
    return next((day for day in dates if day and day <= today), None)


def build_row(
    source: AwardSource, purchase: Purchase, item: AwardedItem, result: ResultRecord
) -> AwardRow | None:
    """Return None if `result` cannot be a winner, or has no date."""
    result_date = find_result_date(purchase, result)
    if not (result.is_active and result.quantity and result.unit_price and result_date):
        return None
    return {
        "source": source,
        "purchase_id": purchase.id,
        "item_number": item.number,
        "result_number": 1 if result.number is None else result.number,
        "rank": result.rank,
        "compras_gov_id": purchase.compras_gov_id,
        "source_updated_at": result.updated_at,
        "description": redact_personal_data(item.description),
        "unit": item.unit,
        "pack_size": item.pack_size,
        "pack_unit": item.pack_unit,
        "catalog_code": item.catalog_code,
        "is_service": item.is_service,
        "brand": result.brand and redact_personal_data(result.brand),
        "quantity": result.quantity,
        "unit_price": result.unit_price,
        "unit_estimate": item.unit_estimate,
        "discount_rate": calculate_discount_rate(
            purchase, item, result.unit_price, result.discount_percent
        ),
        "price_caveat": find_caveat(purchase, item, result.quantity, result.unit_price),
        "result_date": result_date,
        "published_on": result.published_on,
        **vars(result.supplier),
        **vars(purchase.buyer),
        "modality_code": purchase.modality_code,
        "is_direct_award": is_undisputed(purchase),
    }


@dataclass
class RowChanges:
    inserted: list[AwardRow] = field(default_factory=list)
    # Each has the id of the row that it replaces.
    updated: list[AwardRow] = field(default_factory=list)
    deleted: list[AwardRow] = field(default_factory=list)

    def list_rows(self) -> list[AwardRow]:
        return self.inserted + self.updated + self.deleted

    def save(self, session: Session) -> None:
        if self.deleted:
            deleted_ids = [row["id"] for row in self.deleted]
            session.execute(delete(Award).where(build_any_condition(Award.id, deleted_ids)))
        if self.updated:
            session.execute(
                update(Award), [row | {"is_index_pending": True} for row in self.updated]
            )
        copy_rows(session, Award, self.inserted)
