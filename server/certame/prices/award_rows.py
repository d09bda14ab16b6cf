"""Describes awards as the API shows them."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.awards.links import build_source_url
from certame.awards.models import Award
from certame.core.database import build_any_condition
from certame.prices.products import format_award_unit
from certame.prices.schemas import AwardedPrice


def load_awarded_prices(session: Session, award_ids: Collection[int]) -> dict[int, AwardedPrice]:
    awards = session.scalars(select(Award).where(build_any_condition(Award.id, award_ids)))
    return {award.id: build_awarded_price(award) for award in awards}


def build_awarded_price(award: Award) -> AwardedPrice:
    return AwardedPrice(
        award_id=award.id,
        description=award.description,
        unit=format_award_unit(award),
        quantity=award.quantity,
        price=award.unit_price,
        estimate=award.unit_estimate,
        brand=award.brand,
        supplier_name=award.supplier_name,
        supplier_cnpj=award.supplier_cnpj,
        buyer_name=award.buyer_name or award.buyer_unit_name,
        buyer_cnpj=award.buyer_cnpj,
        uf=award.uf,
        awarded_on=award.result_date,
        source_url=build_source_url(award),
    )
