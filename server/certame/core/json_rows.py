"""Lets PostgreSQL return a row and its child rows as one JSON value.

In Python, each further statement or column costs more than parsing that value does. Each value
is written as Pydantic would write it.
"""

from itertools import chain
from typing import Any

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    cast,
    func,
    literal_column,
)

from certame.core.database import Base, Expression

INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""", Text)


def list_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[Expression]:
    """Return the columns of `model` that are fields of `schema`."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def build_json_object(*columns: Expression, **values: Expression) -> ColumnElement[dict[str, Any]]:
    """Return an object with the key of each of `columns`, and with `values`."""
    fields: dict[str, Expression] = {str(column.key): column for column in columns}
    pairs: list[tuple[Expression, Expression]] = [
        (literal_column(f"'{key}'"), _format_value(value))
        for key, value in (fields | values).items()
    ]
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


def build_json_array(statement: Select[*tuple[Any, ...]]) -> ColumnElement[list[dict[str, Any]]]:
    """Return an object for each row of `statement`, in its order."""
    row = build_json_object(*statement.selected_columns)
    rows = statement.with_only_columns(row, maintain_column_froms=True)
    return func.to_json(func.array(rows.scalar_subquery()), type_=JSON)


def _format_value(value: Expression) -> Expression:
    if type(value.type) is Numeric:
        # A parser would round a decimal that is written as a JSON number.
        return cast(value, Text)
    if isinstance(value.type, DateTime):
        # Every connection's time zone is UTC.
        instant = func.to_char(value, INSTANT_FORMAT)
        return func.replace(instant, literal_column("'.000000'"), literal_column("''"))
    return value
