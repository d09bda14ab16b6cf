"""Inserts rows with COPY, which is several times faster than INSERT for wide rows."""

from collections.abc import Mapping, Sequence
from typing import Any, cast

import psycopg
from psycopg import sql
from psycopg.types.json import Jsonb
from sqlalchemy import Column, ColumnDefault
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from certame.core.database import Base


def copy_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows` in the transaction of `session`. An absent column takes its default."""
    if not rows:
        return
    table = Base.metadata.tables[model.__tablename__]
    columns = [
        column for column in table.columns if column.computed is None and column.identity is None
    ]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(sql.Identifier(column.name) for column in columns),
    )
    values_by_column = [_collect_values(rows, column) for column in columns]
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for values in zip(*values_by_column, strict=True):
            copy.write_row(values)


def _collect_values(rows: Sequence[Mapping[str, Any]], column: Column[Any]) -> list[object]:
    name = column.name
    values: list[object] = [row.get(name) for row in rows]
    if isinstance(default := column.default, ColumnDefault):
        create_default = default.arg if default.is_callable else lambda _context: default.arg
        values = [create_default(None) if value is None else value for value in values]
    return [Jsonb(value) for value in values] if isinstance(column.type, JSONB) else values
