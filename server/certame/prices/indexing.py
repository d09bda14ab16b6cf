"""Derives the rows that predictions and searches read from the awards that changed."""

from collections import Counter
from datetime import date
from typing import Any, cast

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.awards.rows import STORED_COLUMNS, lock_award_writes
from certame.core.bulk_insert import build_bulk_insert, copy_rows
from certame.core.database import build_any_condition
from certame.prices.history import increase_revision
from certame.prices.models import DiscountSample, PriceObservation, PriceTerm
from certame.prices.products import Product, build_lookup_keys, describe_award
from certame.prices.terms import list_search_terms

BATCH_SIZE = 2000
SAMPLE_COUNT_PER_PURCHASE = 4

SELECT_PENDING = (
    select(*STORED_COLUMNS).where(Award.is_index_pending).order_by(Award.id).limit(BATCH_SIZE)
)


def index_awards(session: Session) -> int:
    """Index one batch of new and changed awards, and return their count."""
    if session.scalar(SELECT_PENDING.with_only_columns(Award.id).limit(1)) is None:
        return 0
    lock_award_writes(session)
    # Rows have the attributes of an Award, and load in a third of the time.
    awards = cast(list[Award], session.execute(SELECT_PENDING).all())
    award_ids = [award.id for award in awards]
    for model in (PriceObservation, DiscountSample):
        session.execute(delete(model).where(build_any_condition(model.award_id, award_ids)))
    pairs = [(award, describe_award(award)) for award in awards if award.price_caveat is None]
    copy_rows(session, PriceObservation, [_build_observation(*pair) for pair in pairs])
    _store_samples(session, [_build_sample(*pair) for pair in pairs if _has_discount(pair[0])])
    _count_terms(session, Counter(term for _, product in pairs for term in product.terms))
    session.execute(
        update(Award)
        .where(build_any_condition(Award.id, award_ids))
        .values(is_index_pending=False)
        .execution_options(synchronize_session=False)
    )
    increase_revision(session, len(awards))
    return len(awards)


def get_known_date(award: Award) -> date:
    return max(award.result_date, award.published_on or award.result_date)


def _build_observation(award: Award, product: Product) -> dict[str, Any]:
    return build_lookup_keys(product) | {
        "award_id": award.id,
        "purchase_id": award.purchase_id,
        "awarded_on": award.result_date,
        "known_on": get_known_date(award),
        "price": float(award.unit_price),
        "estimate": product.estimate,
        "quantity": float(award.quantity),
        "terms": " ".join(product.terms),
        "search_terms": list_search_terms(product.terms, product.unit.label),
        "unit_label": product.unit.label,
        "unit_name": product.unit.name,
        "unit_measure": product.unit.measure,
        "unit_size": product.unit.size,
        "uf": product.uf,
        "buyer_key": product.buyer_key,
    }


def _has_discount(award: Award) -> bool:
    return bool(award.purchase_id and award.unit_estimate) and award.discount_rate is not None


def _build_sample(award: Award, product: Product) -> dict[str, Any]:
    estimate = cast(float, product.estimate)
    return {
        "purchase_id": award.purchase_id,
        "slot": (award.item_number or 0) % SAMPLE_COUNT_PER_PURCHASE,
        "award_id": award.id,
        "known_on": get_known_date(award),
        "buyer_key": product.buyer_key,
        "uf": product.uf,
        "modality_code": product.modality_code,
        "is_service": product.is_service,
        "price_ratio": float(award.unit_price) / estimate,
        "total_estimate": estimate * float(award.quantity),
    }


def _store_samples(session: Session, rows: list[dict[str, Any]]) -> None:
    first_rows = {(row["purchase_id"], row["slot"]): row for row in reversed(rows)}
    statement = build_bulk_insert(DiscountSample, list(first_rows.values()))
    session.connection().execute(statement.on_conflict_do_nothing())


def _count_terms(session: Session, counts: Counter[str]) -> None:
    rows = [
        {"term": term, "award_count": count} for term, count in counts.items() if term.isalpha()
    ]
    statement = build_bulk_insert(PriceTerm, rows)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=[PriceTerm.term],
            set_={"award_count": PriceTerm.award_count + statement.excluded.award_count},
        )
    )
