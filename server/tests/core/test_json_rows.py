from datetime import datetime
from decimal import Decimal

import pytest
from sqlalchemy import DateTime, Numeric, false, func, literal, select

from certame.core.json_rows import build_json_array, build_json_object


def test_decimal_keeps_every_digit(session):
    value = literal(Decimal("999999999999999.90"), Numeric)

    assert session.scalar(select(build_json_object(value=value))) == {"value": "999999999999999.90"}


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-03-10T22:00:00-03:00", "2027-03-11T01:00:00Z"),
        ("2027-03-10T12:00:05.25+00:00", "2027-03-10T12:00:05.250000Z"),
    ],
)
def test_instant_has_the_format_of_the_api(session, instant, expected):
    value = literal(datetime.fromisoformat(instant), DateTime(timezone=True))

    assert session.scalar(select(build_json_object(value=value))) == {"value": expected}


def test_array_has_the_order_of_its_statement(session):
    number = func.generate_series(1, 3).column_valued("number")
    rows = build_json_array(select(number).order_by(number.desc()).limit(2))

    assert session.scalar(select(rows)) == [{"number": 3}, {"number": 2}]


def test_statement_without_rows_gives_an_empty_array(session):
    rows = build_json_array(select(literal(1).label("number")).where(false()))

    assert session.scalar(select(rows)) == []
