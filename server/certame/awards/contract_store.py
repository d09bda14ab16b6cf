"""Stores contracts and price registers. An older version, or the same one, changes nothing."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute, Session, sessionmaker

from certame.awards.models import Award, Contract
from certame.awards.records import ContractRecord
from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_today
from certame.core.database import build_any_condition
from certame.core.locks import acquire_advisory_lock
from certame.notices.models import Notice

ContractRow = dict[str, Any]

LOCATION_COLUMNS = ("uf", "municipality", "municipality_code")
LOCATE_BATCH_SIZE = 1000


def store_contracts(session: Session, records: Iterable[ContractRecord]) -> int:
    """Insert or update the contracts of `records`, and return how many were new or changed.

    One that has already ended is not inserted.
    """
    new_rows = [_build_row(record) for record in records]
    acquire_advisory_lock(session, "contract_writes")
    is_stored = build_any_condition(Contract.id, [row["id"] for row in new_rows])
    statement = select(Contract.__table__).where(is_stored)
    stored_rows = {row["id"]: dict(row) for row in session.execute(statement).mappings()}
    _add_locations(session, [row for row in new_rows if row["uf"] is None])

    changed_rows: dict[str, ContractRow] = {}
    for row in new_rows:
        previous = changed_rows.get(row["id"]) or stored_rows.get(row["id"])
        if _is_newer_version(row, previous) if previous else row["end_date"] >= get_today():
            changed_rows[row["id"]] = row | {"is_index_pending": True}
    if updated_rows := [row for key, row in changed_rows.items() if key in stored_rows]:
        session.execute(update(Contract), updated_rows)
    copy_rows(
        session, Contract, [row for key, row in changed_rows.items() if key not in stored_rows]
    )
    return len(changed_rows)


def locate_all_registers(session_factory: sessionmaker[Session]) -> None:
    """Locate the registers in force whose buying unit was unknown when they were stored."""
    last_id: str | None = ""
    while last_id is not None:
        with session_factory.begin() as session:
            last_id = _locate_registers(session, after_id=last_id)


def _locate_registers(session: Session, after_id: str) -> str | None:
    """Locate one batch, and return its last id, or None if it is empty."""
    columns = (Contract.id, Contract.purchase_id, Contract.buyer_cnpj, Contract.buyer_unit_code)
    statement = (
        select(*columns)
        .where(Contract.uf.is_(None), Contract.end_date >= get_today(), Contract.id > after_id)
        .order_by(Contract.id)
        .limit(LOCATE_BATCH_SIZE)
    )
    acquire_advisory_lock(session, "contract_writes")
    rows = [dict(row) for row in session.execute(statement).mappings()]
    _add_locations(session, rows)
    if located_rows := [row | {"is_index_pending": True} for row in rows if row.get("uf")]:
        session.execute(update(Contract), located_rows)
    return rows[-1]["id"] if rows else None


def _build_row(record: ContractRecord) -> ContractRow:
    row = vars(record) | vars(record.buyer) | vars(record.supplier)
    return {name: value for name, value in row.items() if name not in ("buyer", "supplier")}


def _is_newer_version(row: ContractRow, previous: ContractRow) -> bool:
    times = (row["source_updated_at"], previous["source_updated_at"])
    if all(times) and times[0] < times[1]:
        return False
    return any(previous[name] != value for name, value in row.items())


def _add_locations(session: Session, rows: list[ContractRow]) -> None:
    """Give each row the location of its purchase, or else of another record of its buying unit."""
    if not rows:
        return
    purchase_ids = {row["purchase_id"] for row in rows}
    by_purchase = _load_locations(session, Award, [Award.purchase_id], purchase_ids)
    by_purchase |= _load_locations(session, Notice, [Notice.id], purchase_ids)
    cnpjs = {row["buyer_cnpj"] for row in rows if (row["purchase_id"],) not in by_purchase}
    unit_columns = [Contract.buyer_cnpj, Contract.buyer_unit_code]
    by_unit = _load_locations(session, Contract, unit_columns, cnpjs)
    by_unit |= _load_locations(session, Notice, [Notice.agency_cnpj, Notice.unit_code], cnpjs)
    for row in rows:
        unit_location = by_unit.get((row["buyer_cnpj"], row["buyer_unit_code"]), {})
        row.update(by_purchase.get((row["purchase_id"],), unit_location))


def _load_locations(
    session: Session,
    model: type[Notice | Award | Contract],
    key_columns: Sequence[InstrumentedAttribute[Any]],
    first_key_values: Collection[str],
) -> dict[tuple[str, ...], ContractRow]:
    rows = session.execute(
        select(*key_columns, model.uf, model.municipality, model.municipality_code)
        .where(build_any_condition(key_columns[0], first_key_values), model.uf.is_not(None))
        .ext(distinct_on(*key_columns))
        .order_by(*key_columns, model.id)
    )
    key_length = len(key_columns)
    return {
        tuple(row[:key_length]): dict(zip(LOCATION_COLUMNS, row[key_length:], strict=True))
        for row in rows
    }
