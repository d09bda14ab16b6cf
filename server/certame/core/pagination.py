"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from certame.core.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")

Cursor = Annotated[str | None, Query(max_length=2000)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(sort_key))).decode()


def decode_cursor(cursor: str, value_types: tuple[Any, ...]) -> tuple[Any, ...]:
    try:
        return _get_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", f"cursor {cursor!r} is malformed.") from error


def fetch_page(
    session: Session,
    statement: Select[RowT],
    *,
    sort_columns: Sequence[InstrumentedAttribute[Any] | ColumnElement[Any]],
    cursor: str | None,
    create_item: Callable[[RowT], ItemT],
    is_descending: bool = True,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Page[ItemT]:
    """Return one page of the entity that `statement` selects.

    `sort_columns` are not nullable, and together they are unique.
    """
    if cursor:
        values = decode_cursor(cursor, tuple(column.type.python_type for column in sort_columns))
        pairs = zip(values, sort_columns, strict=True)
        last_key = tuple_(*(literal(value, column.type) for value, column in pairs))
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    ).all()
    next_cursor = encode_cursor(rows[limit - 1][1:]) if len(rows) > limit else None
    return Page(items=[create_item(row[0]) for row in rows[:limit]], next_cursor=next_cursor)


@cache
def _get_adapter(value_types: tuple[Any, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
