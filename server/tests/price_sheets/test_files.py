from io import BytesIO
from pathlib import Path

import openpyxl
import pytest

from tests.board_requests import add_card, get_card
from tests.factories import create_match
from tests.price_sheets.sheet_requests import (
    add_item_card,
    delete_line,
    get_line,
    get_sheet,
    list_values,
    post_edit,
    price_items,
    put_line,
)
from tests.responses import get_error

DATA_DIRECTORY = Path(__file__).parent / "data"


def export_workbook(client, actor, card, **options):
    response = client.get(f"/opportunities/{card['id']}/sheet/export", headers=actor.headers)
    return openpyxl.load_workbook(BytesIO(response.content), **options)


def get_cell(workbook, heading, item_number):
    headings = [cell.value for cell in workbook.active[1]]
    return workbook.active.cell(item_number + 1, headings.index(heading) + 1)


def import_file(client, actor, card, content, **options):
    if isinstance(content, openpyxl.Workbook):
        content.save(output := BytesIO())
        content = output.getvalue()
    return client.post(
        f"/opportunities/{card['id']}/sheet/import",
        data=options,
        files={"file": ("precos.xlsx", content)},
        headers=actor.headers,
    )


def list_prices(client, actor, card):
    return list_values(get_sheet(client, actor, card), "unit_price")


def list_errors(response):
    return [(error["row_number"], error["code"]) for error in response.json()["first_errors"]]


@pytest.fixture
def workbook(client, owner, card):
    price_items(client, owner, card, brand="X", unit_cost="6", tax_percent="8")
    return export_workbook(client, owner, card)


def test_export_stores_the_results_of_its_formulas(client, viewer, card, workbook):
    values = export_workbook(client, viewer, card, data_only=True)

    assert [get_cell(values, name, 1).value for name in ("Preço mínimo", "Total")] == [6.53, 1000]
    assert get_cell(workbook, "Total", 1).data_type == "f"


@pytest.mark.parametrize("text", ["=1+1", "{=A1}", "https://example.com", "007", "<r>a</r>"])
def test_text_stays_text_and_returns_unchanged(client, owner, card, text):
    put_line(client, owner, card, 1, brand=text, description=f"{text}\r\n  fim")
    workbook = export_workbook(client, owner, card)

    report = import_file(client, owner, card, workbook).json()

    cell = get_cell(workbook, "Marca", 1)
    assert (cell.data_type, cell.value.strip(), cell.hyperlink) == ("s", text, None)
    assert (report["unchanged_row_count"], report["outdated_row_count"]) == (3, 0)


def test_preview_reports_changes_and_stores_nothing(client, owner, card, workbook):
    expected_state = get_sheet(client, owner, card), get_card(client, owner, card)
    get_cell(workbook, "Preço unitário", 1).value = 13

    report = import_file(client, owner, card, workbook, is_preview=True).json()

    (change,) = report["first_changes"]
    assert (report["current_total"], report["new_total"]) == ("2100.00", "2400.00")
    assert (change["row_number"], change["warnings"]) == (2, ["above_estimate"])
    assert change["values"] == [
        {
            "field": "unit_price",
            "current_value": "10.00",
            "file_value": "13.00",
            "is_rounded": False,
        }
    ]
    assert (get_sheet(client, owner, card), get_card(client, owner, card)) == expected_state


def test_preview_does_not_store_a_draft(client, owner, card):
    import_file(client, owner, card, b"Item;Valor\n1;9,05", is_preview=True)

    assert get_sheet(client, owner, card)["is_started"] is False


def test_import_applies_edited_and_cleared_cells(client, owner, card, workbook):
    get_cell(workbook, "Preço unitário", 1).value = 9.05
    get_cell(workbook, "Preço unitário", 2).value = None

    import_file(client, owner, card, workbook)

    assert list_prices(client, owner, card) == ["9.05", None, "50.00"]
    assert get_card(client, owner, card)["bid_value"] == "1255.00"


def test_row_that_was_deleted_from_the_file_stays(client, owner, card, workbook):
    workbook.active.delete_rows(2)

    import_file(client, owner, card, workbook)

    assert list_prices(client, owner, card) == ["10.00", "25.00", "50.00"]


@pytest.mark.parametrize(
    ("value", "expected_price"),
    [
        ("9,05", "9.05"),
        ("9.05", "9.05"),
        ("R$\xa01.234,50", "1234.50"),
        ("1 234,5", "1234.50"),
        (1.234, "1.234"),
        (0.1 + 0.2, "0.30"),
        (85 / 0.77, "110.39"),
        (0, None),
        ("R$ -", None),
    ],
)
def test_price_is_read_as_people_type_it(client, owner, card, workbook, value, expected_price):
    get_cell(workbook, "Preço unitário", 1).value = value

    import_file(client, owner, card, workbook)

    assert list_prices(client, owner, card)[0] == expected_price


def test_price_is_rounded_to_the_limit_and_reported(client, owner, card, workbook):
    post_edit(client, owner, card, settings={"price_decimals": 2})
    get_cell(workbook, "Preço unitário", 1).value = 9.055

    (value,) = import_file(client, owner, card, workbook).json()["first_changes"][0]["values"]

    assert (value["file_value"], value["is_rounded"]) == ("9.06", True)


@pytest.mark.parametrize(
    ("value", "number_format"), [(0.125, "0.0%"), (12.5, '0.0"%"'), ("12,5%", "@")]
)
def test_percentage_is_read_as_it_is_shown(client, owner, card, workbook, value, number_format):
    cell = get_cell(workbook, "Margem (%)", 1)
    cell.value, cell.number_format = value, number_format

    import_file(client, owner, card, workbook)

    assert get_line(client, owner, card, 1)["margin_percent"] == "12.5"


@pytest.mark.parametrize(
    ("heading", "value", "expected_code"),
    [
        ("Preço unitário", "a combinar", "invalid_number"),
        ("Preço unitário", -5, "invalid_number"),
        ("Preço unitário", "5.899", "ambiguous_number"),
        ("Preço unitário", "#DIV/0!", "formula_error"),
        ("Preço unitário", "=I2*1.3", "formula_error"),
        ("Preço unitário", 10**13, "out_of_range"),
        ("Margem (%)", 92, "rates_too_high"),
        ("Marca", "x" * 101, "text_too_long"),
        ("Descrição", None, "description_required"),
        ("Item", None, "missing_item_number"),
        ("Item", "1.1", "invalid_item_number"),
    ],
)
def test_row_with_an_error_is_left_out(
    client, owner, card, workbook, heading, value, expected_code
):
    get_cell(workbook, heading, 1).value = value
    get_cell(workbook, "Preço unitário", 2).value = 24

    response = import_file(client, owner, card, workbook)

    assert list_errors(response) == [(2, expected_code)]
    assert list_prices(client, owner, card) == ["10.00", "24.00", "50.00"]


def test_stale_file_keeps_what_only_a_teammate_changed(client, owner, analyst, card, workbook):
    put_line(client, analyst, card, 1, unit_price="8")
    get_cell(workbook, "Marca", 1).value = "Y"

    report = import_file(client, owner, card, workbook).json()

    line = get_line(client, owner, card, 1)
    assert (line["unit_price"], line["brand"]) == ("8.00", "Y")
    assert (report["outdated_row_count"], report["conflict_count"]) == (1, 0)


def test_value_that_both_changed_is_replaced_only_on_request(
    client, owner, analyst, card, workbook
):
    put_line(client, analyst, card, 1, unit_price="8")
    get_cell(workbook, "Preço unitário", 1).value = 9
    report = import_file(client, owner, card, workbook).json()
    assert (report["conflict_count"], list_prices(client, owner, card)[0]) == (1, "8.00")

    import_file(client, owner, card, workbook, overwritten_revision=report["revision"])

    assert list_prices(client, owner, card)[0] == "9.00"


def test_edit_after_the_preview_is_not_overwritten(client, owner, analyst, card, workbook):
    revision = import_file(client, owner, card, workbook, is_preview=True).json()["revision"]
    put_line(client, analyst, card, 1, unit_price="8")

    response = import_file(client, owner, card, workbook, overwritten_revision=revision)

    assert get_error(response) == (409, "sheet_changed")


def test_file_does_not_restore_a_line_that_a_teammate_removed(
    client, owner, analyst, card, workbook
):
    delete_line(client, analyst, card, 1)
    get_cell(workbook, "Preço unitário", 1).value = 9

    report = import_file(client, owner, card, workbook).json()

    assert (report["conflict_count"], list_prices(client, owner, card)) == (1, ["25.00", "50.00"])


def test_file_can_be_edited_and_imported_again(client, owner, card, workbook):
    for price in (9, 10):
        get_cell(workbook, "Preço unitário", 1).value = price
        import_file(client, owner, card, workbook)

    assert list_prices(client, owner, card)[0] == "10.00"


@pytest.mark.parametrize("file_name", ["supplier.xlsx", "supplier.xls", "supplier.csv"])
def test_own_spreadsheet_is_read(client, owner, card, file_name):
    """LibreOffice saved these, with a title, formulas, a total and other columns."""
    report = import_file(client, owner, card, (DATA_DIRECTORY / file_name).read_bytes()).json()

    sheet = get_sheet(client, owner, card)
    assert list_values(sheet, "unit_price") == ["10.40", "24.70", "52.00"]
    assert list_values(sheet, "tax_percent") == ["8", "8", "8.5"]
    assert sheet["lines"][1]["description"] == "Detergente neutro 5 litros"
    assert (report["error_count"], report["ignored_headings"]) == (0, ["Fornecedor", "Valor total"])


def test_own_spreadsheet_does_not_replace_a_price_typed_in_the_app(client, owner, analyst, card):
    put_line(client, analyst, card, 1, unit_price="8")

    report = import_file(client, owner, card, b"Item;Valor\n1;9,05\n2;20").json()

    assert (report["conflict_count"], list_prices(client, owner, card)) == (
        1,
        ["8.00", "20.00", None],
    )


def test_only_the_priced_items_of_a_template_are_added(client, session, owner, card):
    create_match(session, owner.org_id, card["notice_id"], evidence={"notice_item_numbers": [1]})

    import_file(client, owner, card, b"Item;Qtde;Valor\n1;100;\n2;30;\n3;7;45")

    assert list_values(get_sheet(client, owner, card), "item_number") == [1, 3]


def test_file_fills_a_card_without_items(client, session, owner):
    card = add_card(client, session, owner)

    import_file(client, owner, card, b"Item;Produto;Qtd;Valor\n1;Balde;1.000;8,50")

    assert get_card(client, owner, card)["bid_value"] == "8500.00"


def test_file_of_another_tender_changes_nothing(client, session, owner, workbook):
    other_card = add_item_card(client, session, owner, [("Pneu 175/70", "4", "400")] * 3)

    response = import_file(client, owner, other_card, workbook)

    assert {code for _, code in list_errors(response)} == {"description_mismatch"}
    assert list_prices(client, owner, other_card) == [None] * 3


@pytest.mark.parametrize(
    ("content", "expected_errors"),
    [
        (b"Item;Valor\n1;9\n1;8", [(2, "repeated_item"), (3, "repeated_item")]),
        (b"Item;Valor\n9;9", [(2, "unknown_item")]),
        (b"Item,Valor\n1,9,05", [(2, "extra_cells")]),
        (b"Item;Valor;Desconto\n1;9;5", [(2, "price_and_discount")]),
    ],
)
def test_unclear_row_is_reported(client, owner, card, content, expected_errors):
    assert list_errors(import_file(client, owner, card, content)) == expected_errors


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"%PDF-1.7\n\x00\xff", (415, "sheet_file_unreadable")),
        (b"Nome;Telefone\nAna;1", (422, "sheet_header_missing")),
        (b"Item;Valor;Vlr unit\n1;9;8", (422, "sheet_ambiguous_columns")),
        (b"Item;Valor\n" + b"1;9\n" * 5001, (422, "sheet_too_many_rows")),
        (b"0" * (10 * 2**20 + 1), (413, "sheet_file_too_large")),
    ],
    ids=lambda value: value[1] if isinstance(value, tuple) else "",
)
def test_unusable_file_is_refused(client, owner, card, content, expected_error):
    assert get_error(import_file(client, owner, card, content)) == expected_error
