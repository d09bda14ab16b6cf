"""Reads the past awards that bear on an item. Each query is a few bounded index scans."""

from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Select,
    all_,
    bindparam,
    func,
    literal_column,
    select,
    union,
    union_all,
)
from sqlalchemy.orm import Session

from certame.prices.models import LOOKUP_KEY_NAMES, DiscountSample, PriceObservation
from certame.prices.products import Product, Scope, build_lookup_keys

CANDIDATE_COUNT_PER_KEY = 30
SAMPLE_COUNT_PER_GROUP = 120


class Candidate(NamedTuple):
    """The columns of a PriceObservation."""

    award_id: int
    purchase_id: str | None
    awarded_on: date
    price: float
    estimate: float | None
    quantity: float
    unit_name: str
    unit_measure: str | None
    unit_size: float | None
    uf: str | None
    buyer_key: int | None
    catalog_key: int | None
    terms: str

    @property
    def purchase_key(self) -> object:
        """Price research names no purchase, so one buyer's prices of one day stand for it."""
        return self.purchase_id or (self.buyer_key, self.awarded_on)


class Discount(NamedTuple):
    price_ratio: float
    total_estimate: float
    modality_code: int | None


class DiscountGroups(NamedTuple):
    """The latest discounts, on any product, in purchases like the item's."""

    buyer: list[Discount]
    state: list[Discount]
    modality: list[Discount]


NO_DISCOUNTS = DiscountGroups([], [], [])


def _limit_to_newest(
    statement: Select[*tuple[Any, ...]], model: type[PriceObservation | DiscountSample], count: int
) -> Select[*tuple[Any, ...]]:
    return (
        statement.where(
            model.known_on < bindparam("known_before"),
            func.coalesce(model.purchase_id, "") != all_(bindparam("own_purchase_ids")),
        )
        .order_by(model.known_on.desc(), model.award_id.desc())
        # A literal lets a prepared statement's plan rely on the limit.
        .limit(literal_column(str(count)))
    )


def _select_candidates(key_name: str) -> Select[*tuple[Any, ...]]:
    columns = PriceObservation.__table__.c
    statement = select(*(columns[name] for name in Candidate._fields)).where(
        columns[key_name] == bindparam(key_name)
    )
    return _limit_to_newest(statement, PriceObservation, CANDIDATE_COUNT_PER_KEY)


def _select_discounts(group: str, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    columns = DiscountSample.__table__.c
    statement = select(
        literal_column(f"'{group}'"), *(columns[name] for name in Discount._fields)
    ).where(DiscountSample.is_service == bindparam("is_service"), *conditions)
    return _limit_to_newest(statement, DiscountSample, SAMPLE_COUNT_PER_GROUP)


IS_SAME_MODALITY = DiscountSample.modality_code == bindparam("modality_code")
SELECT_CANDIDATES = union(*map(_select_candidates, LOOKUP_KEY_NAMES))
SELECT_DISCOUNTS = union_all(
    _select_discounts("buyer", DiscountSample.buyer_key == bindparam("buyer_key")),
    _select_discounts("state", DiscountSample.uf == bindparam("uf"), IS_SAME_MODALITY),
    _select_discounts("modality", IS_SAME_MODALITY),
)


def fetch_candidates(session: Session, product: Product, scope: Scope) -> list[Candidate]:
    parameters = build_lookup_keys(product) | _build_scope_parameters(scope)
    rows = session.connection().execute(SELECT_CANDIDATES, parameters).all()
    candidates = map(Candidate._make, rows)
    return [candidate for candidate in candidates if not _may_be_own(candidate, product, scope)]


def fetch_discounts(session: Session, product: Product, scope: Scope) -> DiscountGroups:
    parameters = _build_scope_parameters(scope) | {
        "is_service": product.is_service,
        "buyer_key": product.buyer_key,
        "uf": product.uf,
        "modality_code": product.modality_code,
    }
    groups = DiscountGroups([], [], [])
    for group, *values in session.connection().execute(SELECT_DISCOUNTS, parameters).all():
        getattr(groups, group).append(Discount._make(values))
    return groups


def _build_scope_parameters(scope: Scope) -> dict[str, Any]:
    return {"known_before": scope.known_before, "own_purchase_ids": list(scope.own_purchase_ids)}


def _may_be_own(candidate: Candidate, product: Product, scope: Scope) -> bool:
    return (
        candidate.purchase_id is None
        and candidate.buyer_key == product.buyer_key
        and (candidate.awarded_on >= scope.published_on or candidate.quantity == product.quantity)
    )
