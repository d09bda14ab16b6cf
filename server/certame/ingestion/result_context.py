"""What is stored about the purchase and the item of a result, which itself describes neither."""

from collections.abc import Collection
from dataclasses import fields

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from certame.awards.models import Award, PriceCaveat
from certame.awards.records import AwardedItem, Buyer, ItemKey, Purchase
from certame.awards.store import load_item_rows
from certame.core.clock import get_brasilia_date
from certame.core.database import build_any_condition, build_key_condition
from certame.ingestion.connectors.pncp_results import find_compras_gov_id
from certame.ingestion.records import ItemRecord
from certame.notices.models import Notice, NoticeItem


def build_purchase(notice: Notice) -> Purchase:
    return Purchase(
        id=notice.id,
        buyer=Buyer(
            buyer_cnpj=notice.agency_cnpj,
            buyer_name=notice.agency,
            buyer_unit_code=notice.unit_code,
            buyer_unit_name=notice.unit_name,
            uf=notice.uf,
            municipality=notice.municipality,
            municipality_code=notice.municipality_code,
        ),
        modality_code=notice.modality_code,
        is_direct_award=notice.is_direct_award,
        compras_gov_id=find_compras_gov_id(notice.origin_url),
        closed_on=get_brasilia_date(notice.proposal_deadline or notice.published_at),
    )


def build_awarded_item(item: ItemRecord | NoticeItem) -> AwardedItem:
    return AwardedItem(
        number=item.number,
        description=item.description,
        unit=item.unit,
        catalog_code=item.catalog_code,
        is_service=item.is_service,
        unit_estimate=item.unit_value,
        is_highest_discount=item.is_highest_discount,
    )


def load_purchases(session: Session, purchase_ids: Collection[str]) -> dict[str, Purchase]:
    """Return those of the purchases that have a stored notice or a stored award."""
    if not purchase_ids:
        return {}
    notices = session.scalars(select(Notice).where(build_any_condition(Notice.id, purchase_ids)))
    purchases = {notice.id: build_purchase(notice) for notice in notices}
    is_missing = build_any_condition(Award.purchase_id, set(purchase_ids) - purchases.keys())
    # An award stored while its purchase was not published describes nothing.
    is_missing &= Award.buyer_name.is_not(None)
    for award in session.scalars(
        select(Award).where(is_missing).ext(distinct_on(Award.purchase_id))
    ):
        purchases[str(award.purchase_id)] = Purchase(
            id=award.purchase_id,
            buyer=Buyer(**{field.name: getattr(award, field.name) for field in fields(Buyer)}),
            modality_code=award.modality_code,
            is_direct_award=award.is_direct_award,
            compras_gov_id=award.compras_gov_id,
            closed_on=award.result_date,
        )
    return purchases


def load_awarded_items(session: Session, keys: Collection[ItemKey]) -> dict[ItemKey, AwardedItem]:
    """Return those of the items that are stored, with their notice or in an award."""
    if not keys:
        return {}
    condition = build_key_condition((NoticeItem.notice_id, NoticeItem.number), keys)
    items = {
        (item.notice_id, item.number): build_awarded_item(item)
        for item in session.scalars(select(NoticeItem).where(condition))
    }
    for key, (row, *_) in load_item_rows(session, set(keys) - items.keys()).items():
        items[key] = AwardedItem(
            number=row["item_number"],
            description=row["description"],
            unit=row["unit"],
            catalog_code=row["catalog_code"],
            is_service=row["is_service"],
            unit_estimate=row["unit_estimate"],
            is_highest_discount=row["price_caveat"] is PriceCaveat.DISCOUNT_ITEM,
        )
    return items
