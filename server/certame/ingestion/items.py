"""The items of notices, and what a notice derives from them."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import fields

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from certame.core.bulk_insert import copy_rows
from certame.core.database import build_any_condition
from certame.ingestion.records import ItemRecord
from certame.notices.models import NoticeItem, SmallBusinessBenefit


def load_items(session: Session, notice_ids: Collection[str]) -> dict[str, list[ItemRecord]]:
    """Return the items of each notice, by number. A notice with none maps to an empty list."""
    items_by_notice: dict[str, list[ItemRecord]] = defaultdict(list)
    if notice_ids:
        columns = [getattr(NoticeItem, field.name) for field in fields(ItemRecord)]
        rows = session.execute(
            select(NoticeItem.notice_id, *columns)
            .where(build_any_condition(NoticeItem.notice_id, notice_ids))
            .order_by(NoticeItem.notice_id, NoticeItem.number)
            .execution_options(autoflush=False)
        )
        for notice_id, *values in rows:
            items_by_notice[notice_id].append(ItemRecord(*values))
    return items_by_notice


def replace_items(session: Session, items_by_notice: Mapping[str, list[ItemRecord]]) -> None:
    if not items_by_notice:
        return
    session.execute(
        delete(NoticeItem).where(build_any_condition(NoticeItem.notice_id, items_by_notice))
    )
    rows = [
        {"notice_id": notice_id, **vars(item)}
        for notice_id, items in items_by_notice.items()
        for item in items
    ]
    copy_rows(session, NoticeItem, rows)


def summarize_benefit(items: list[ItemRecord]) -> SmallBusinessBenefit | None:
    benefits = {item.small_business_benefit for item in items if not item.is_cancelled}
    return SmallBusinessBenefit.PARTIAL if len(benefits) > 1 else next(iter(benefits), None)
