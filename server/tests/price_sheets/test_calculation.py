"""The app's tests read the same examples."""

import json
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from certame.price_sheets.calculation import calculate_sheet
from certame.price_sheets.schemas import LineValues, LotValues, SheetLine, SheetSettings

EXAMPLES = json.loads((Path(__file__).parent / "examples.json").read_text())
BLANK_LINE = dict.fromkeys(LineValues.model_fields) | {
    "is_removed": False,
    **dict.fromkeys(["description", "unit", "brand", "model"], ""),
}
DEFAULT_SETTINGS = {"criterion": "lowest_price", "price_decimals": None, "is_engineering": False}

AMOUNTS = st.one_of(
    st.decimals("0.0001", "10", places=4),
    st.decimals("0.01", "100000", places=2),
    st.integers(1, 10**11).map(Decimal),
)
LOT_LINES = st.fixed_dictionaries(
    {
        "quantity": AMOUNTS,
        "unit_price": AMOUNTS,
        "estimated_unit_price": st.none() | AMOUNTS,
        "final_unit_price": st.none() | AMOUNTS,
    }
)


def calculate_example(line_values, lot_values=(), setting_values=None):
    lines = [SheetLine(**BLANK_LINE | values) for values in line_values]
    bids = {values["name"]: LotValues(**values) for values in lot_values}
    sheet_settings = SheetSettings(**DEFAULT_SETTINGS | (setting_values or {}))
    return lines, *calculate_sheet(lines, bids, sheet_settings)


def select_fields(model, expected):
    return model.model_dump(mode="json", include=set(expected))


@pytest.mark.parametrize("example", EXAMPLES, ids=lambda example: example["name"])
def test_example_gives_its_expected_values(example):
    expected = {"lines": [], "lots": [], "totals": {}} | example["expected"]

    lines, lots, totals = calculate_example(
        example["lines"], example.get("lots", []), example.get("settings")
    )

    assert {
        "lines": list(map(select_fields, lines, expected["lines"])),
        "lots": list(map(select_fields, lots, expected["lots"])),
        "totals": select_fields(totals, expected["totals"]),
    } == expected


@settings(derandomize=True, database=None, deadline=None, max_examples=500)
@given(
    line_values=st.lists(LOT_LINES, min_size=1, max_size=12),
    bid_share=st.decimals("0.001", "1.2", places=3),
    limit=st.sampled_from([None, 2, 3, 4]),
)
def test_adjusted_proposal_exceeds_neither_the_bid_nor_a_cap(line_values, bid_share, limit):
    initial_total = sum(values["quantity"] * values["unit_price"] for values in line_values)
    bid = max(round(initial_total * bid_share, 2), Decimal("0.01"))
    lot_lines = [
        values | {"item_number": number, "lot": "1"} for number, values in enumerate(line_values)
    ]

    lines, (lot,), _ = calculate_example(
        lot_lines, [{"name": "1", "final_total": bid}], {"price_decimals": limit}
    )

    assert sum(line.total for line in lines) == lot.totals.total <= bid
    for line in lines:
        caps = [line.unit_price, line.estimated_unit_price, line.final_unit_price]
        assert 0 <= line.price <= min(filter(None, caps))
        assert line.price == round(line.price, limit or 4)
