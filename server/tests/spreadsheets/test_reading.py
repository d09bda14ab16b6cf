import io

import openpyxl
import pytest
from xlsxwriter import Workbook

from certame.core.errors import DomainError
from certame.spreadsheets import reading
from certame.spreadsheets.reading import FileKind, read_tables
from certame.spreadsheets.tables import Row
from certame.spreadsheets.workbook_process import remove_empty_cells

FILE_KIND = FileKind("test", max_row_count=100, rate_header=lambda rows: None)


def build_xlsx(rows, sheet_count=1):
    """Every cell has a border, so one whose value is None is stored too."""
    output = io.BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        border = workbook.add_format({"border": 1})
        for _ in range(sheet_count):
            sheet = workbook.add_worksheet()
            for row_index, row in enumerate(rows):
                sheet.write_row(row_index, 0, row, border)
    return output.getvalue()


def test_workbook_is_not_parsed_in_the_calling_process(monkeypatch):
    monkeypatch.delattr(openpyxl, "load_workbook")

    assert read_tables(build_xlsx([["Balde"]]), FILE_KIND)[0].rows == [Row(1, ["Balde"])]


def test_cells_with_only_a_format_are_not_parsed():
    content = remove_empty_cells(build_xlsx([["Balde", *[None] * 200]]))

    sheet = openpyxl.load_workbook(io.BytesIO(content)).active
    assert list(sheet.values) == [("Balde",)]


@pytest.mark.parametrize("is_strict", [False, True])
def test_values_keep_their_positions_among_formatted_cells(is_strict):
    content = build_xlsx([[None, None, None], ["Balde", None, 2.5, None]])

    [table] = read_tables(content, FILE_KIND._replace(is_strict=is_strict))

    assert table.rows == [Row(2, ["Balde", "", "2,5"])]


@pytest.mark.parametrize(
    ("rows", "sheet_count", "code"),
    [
        ([["Balde"]] * 101, 2, "test_too_many_rows"),
        ([], 101, "test_too_many_sheets"),
        # The file stores the text once, and each cell refers to it.
        ([["a" * 30_000] * 50], 1, "test_file_too_large"),
    ],
)
def test_workbook_over_a_limit_is_refused(monkeypatch, rows, sheet_count, code):
    monkeypatch.setattr(reading, "MAX_UNCOMPRESSED_BYTES", 1024**2)

    with pytest.raises(DomainError) as error:
        read_tables(build_xlsx(rows, sheet_count), FILE_KIND)

    assert error.value.code == code
