"""Derives a Win from each new or changed award, and marks the parties that it affects."""

from typing import Any

from sqlalchemy import Row, delete, select
from sqlalchemy.orm import Session

from certame.awards.models import Award, PriceCaveat
from certame.core.bulk_insert import build_bulk_insert, copy_rows
from certame.core.database import build_any_condition
from certame.core.locks import acquire_advisory_lock
from certame.market.keys import build_buyer_key, build_supplier_key, identify_product
from certame.market.models import PartyKind, PendingParty, PendingWin, Win

BATCH_SIZE = 2000
# Held while wins or summaries are written, so that a summary never misses a win.
MARKET_LOCK_NAME = "market"
AWARD_COLUMNS = (
    *(Award.id, Award.purchase_id, Award.description, Award.result_date, Award.uf),
    *(Award.quantity, Award.unit_price, Award.discount_rate, Award.price_caveat),
    *(Award.supplier_cnpj, Award.supplier_name),
    *(Award.buyer_cnpj, Award.buyer_name, Award.buyer_unit_name),
)


def derive_pending_wins(session: Session) -> int:
    """Process one batch of changed awards, and return its size."""
    acquire_advisory_lock(session, MARKET_LOCK_NAME)
    batch = select(PendingWin.id).order_by(PendingWin.id).limit(BATCH_SIZE)
    pending_ids = session.scalars(batch).all()
    if not pending_ids:
        return 0
    claim = delete(PendingWin).where(build_any_condition(PendingWin.id, pending_ids))
    award_ids = session.scalars(claim.returning(PendingWin.award_id)).all()
    removal = delete(Win).where(build_any_condition(Win.award_id, award_ids))
    old_rows = session.execute(removal.returning(Win.supplier_key, Win.buyer_key))
    old_wins = [row._asdict() for row in old_rows]
    awards = session.execute(select(*AWARD_COLUMNS).where(build_any_condition(Award.id, award_ids)))
    wins = [_build_win(award) for award in awards]
    copy_rows(session, Win, wins)
    for kind in PartyKind:
        _mark_parties(session, kind, {win[f"{kind}_key"] for win in (*old_wins, *wins)})
    return len(pending_ids)


def _build_win(award: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    product = identify_product(award.description)
    buyer_key = build_buyer_key(award.buyer_cnpj, award.buyer_name or award.buyer_unit_name)
    is_implausible = award.price_caveat is PriceCaveat.IMPLAUSIBLE_PRICE
    return {
        "award_id": award.id,
        "supplier_key": build_supplier_key(award.supplier_cnpj, award.supplier_name),
        "buyer_key": buyer_key,
        # Price research names no purchase. A buyer's awards of one day are taken for one.
        "purchase_key": award.purchase_id or f"{buyer_key} {award.result_date}",
        "product_key": product and product.key,
        "product_name": product and product.name,
        "sector_id": product and product.sector_id,
        "uf": award.uf,
        "result_date": award.result_date,
        "value": 0 if is_implausible else round(award.quantity * award.unit_price, 2),
        "discount_rate": award.discount_rate,
    }


def _mark_parties(session: Session, kind: PartyKind, keys: set[str | None]) -> None:
    rows = [{"kind": kind, "key": key} for key in keys if key]
    session.execute(build_bulk_insert(PendingParty, rows).on_conflict_do_nothing())
