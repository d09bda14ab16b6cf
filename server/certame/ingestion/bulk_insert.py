"""Inserts rows with COPY, which is several times faster than INSERT for wide rows."""

from collections.abc import Mapping, Sequence
from typing import Any, cast

import psycopg
from psycopg import sql
from psycopg.types.json import Jsonb
from sqlalchemy import Column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from certame.core.database import Base


def copy_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows` in the transaction of `session`. An absent column takes its default."""
    if not rows:
        return
    table = Base.metadata.tables[model.__tablename__]
    columns = [column for column in table.columns if column.computed is None]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__),
        sql.SQL(", ").join(sql.Identifier(column.name) for column in columns),
    )
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([_get_value(row, column) for column in columns])


def _get_value(row: Mapping[str, Any], column: Column[Any]) -> object:
    value = row.get(column.name)
    if value is None and column.default is not None:
        default = cast(Any, column.default)
        value = default.arg(None) if default.is_callable else default.arg
    if isinstance(value, str):
        # psycopg would write the name of a StrEnum member, and the columns hold its value.
        return str(value)
    return Jsonb(value) if isinstance(column.type, JSONB) else value
