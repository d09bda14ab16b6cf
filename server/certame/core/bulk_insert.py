"""Inserts any number of rows with one statement.

COPY is several times faster than INSERT for wide rows, but has no ON CONFLICT or RETURNING. An
INSERT takes its rows as one JSON parameter, since a statement is limited to 65,535 parameters.
"""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, cast

import psycopg
from psycopg import sql
from psycopg.types.json import Jsonb
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Column,
    ColumnClause,
    ColumnDefault,
    TableValuedAlias,
    Text,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.orm import Session

from certame.core.database import Base, Expression


def copy_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows` in the transaction of `session`. An absent column takes its default."""
    if not rows:
        return
    columns = _list_stored_columns(model)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(sql.Identifier(column.name) for column in columns),
    )
    values_by_column = [_collect_values(rows, column) for column in columns]
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for values in zip(*values_by_column, strict=True):
            copy.write_row(values)


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> Insert:
    """Return an INSERT of `rows` in their order. An absent column is null, not its default."""
    records = build_record_set(_list_stored_columns(model), to_json(rows))
    return insert(model).from_select(records.c.keys(), select(records))


def build_record_set(columns: Iterable[Expression], rows_json: bytes) -> TableValuedAlias:
    """Return the objects of a JSON array as a table with the names and types of `columns`."""
    records = func.json_to_recordset(literal(rows_json.decode(), Text).cast(JSON))
    definitions = (ColumnClause(column.name, column.type) for column in columns)
    return records.table_valued(*definitions).render_derived(with_types=True)


def _list_stored_columns(model: type[Base]) -> list[Column[Any]]:
    columns = Base.metadata.tables[model.__tablename__].columns
    return [column for column in columns if column.computed is None and column.identity is None]


def _collect_values(rows: Sequence[Mapping[str, Any]], column: Column[Any]) -> list[object]:
    name = column.name
    values: list[object] = [row.get(name) for row in rows]
    if isinstance(default := column.default, ColumnDefault):
        create_default = default.arg if default.is_callable else lambda _context: default.arg
        values = [create_default(None) if value is None else value for value in values]
    return [Jsonb(value) for value in values] if isinstance(column.type, JSONB) else values
