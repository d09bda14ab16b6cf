from enum import StrEnum

from pydantic import Field

from certame.core.schemas import Money, RequestModel, ResponseModel
from certame.price_sheets.schemas import LineWarning


class SheetImportOptions(RequestModel):
    is_preview: bool = False
    overwritten_revision: int | None = None


class RowErrorCode(StrEnum):
    MISSING_ITEM_NUMBER = "missing_item_number"
    INVALID_ITEM_NUMBER = "invalid_item_number"
    REPEATED_ITEM = "repeated_item"
    UNKNOWN_ITEM = "unknown_item"
    DESCRIPTION_MISMATCH = "description_mismatch"
    DESCRIPTION_REQUIRED = "description_required"
    EXTRA_CELLS = "extra_cells"
    FORMULA_ERROR = "formula_error"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    OUT_OF_RANGE = "out_of_range"
    TEXT_TOO_LONG = "text_too_long"
    RATES_TOO_HIGH = "rates_too_high"
    PRICE_AND_DISCOUNT = "price_and_discount"


class RowLocation(ResponseModel):
    # Empty unless several sheets of the file have prices.
    sheet_name: str
    # As the spreadsheet numbers it.
    row_number: int


class RowError(RowLocation):
    code: RowErrorCode
    field: str | None
    value: str


class ValueChange(ResponseModel):
    field: str
    current_value: str | None
    file_value: str | None
    is_rounded: bool = False


class RowChange(RowLocation):
    item_number: int
    description: str
    is_added: bool = False
    values: list[ValueChange]
    warnings: list[LineWarning] = []


class SheetImportResponse(ResponseModel):
    revision: int = Field(description="Of the sheet, before the import.")
    current_total: Money
    new_total: Money
    changed_row_count: int
    unchanged_row_count: int
    warning_row_count: int = Field(description="The changed rows that get a warning.")
    conflict_count: int = Field(description="Rows with a value that was also edited in the app.")
    outdated_row_count: int = Field(description="Rows with a value that only the app changed.")
    error_count: int = Field(description="The rows that are left out.")
    first_changes: list[RowChange] = Field(description="Those with warnings come first.")
    first_conflicts: list[RowChange]
    first_errors: list[RowError]
    ignored_headings: list[str]
