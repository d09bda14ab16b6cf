from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from certame.catalog.models import MAX_DESCRIPTION_LENGTH
from certame.core.edits import create_edit_model
from certame.core.pagination import Page
from certame.core.schemas import Money, RequestModel, ResponseModel, ShortText
from certame.reference.cnae import CnaeCode, get_cnae_name

CostInput = Annotated[Money, Field(ge=0, max_digits=16, decimal_places=4)]


class CatalogItemRequest(RequestModel):
    name: ShortText
    description: str = Field(default="", max_length=MAX_DESCRIPTION_LENGTH)
    unit: str = Field(default="", max_length=50)
    cnae: CnaeCode | None = None
    cost: CostInput | None = None
    brand: str = Field(default="", max_length=100)
    code: str = Field(default="", max_length=100)


class CatalogItemEdit(create_edit_model(CatalogItemRequest)):  # type: ignore[misc]
    pass


class CatalogItemResponse(ResponseModel):
    id: UUID
    org_id: UUID
    name: str
    description: str
    unit: str
    cnae: str | None
    cost: Money | None
    brand: str
    code: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def cnae_name(self) -> str | None:
        return self.cnae and get_cnae_name(self.cnae)


class CatalogPage(Page[CatalogItemResponse]):
    # The size of the whole catalog, whatever the query.
    total_count: int


class ImportOptions(RequestModel):
    """The user's corrections to a preview. A column is named by its label there."""

    name_column: str | None = None
    cost_column: str | None = None
    ignores_costs: bool = False
    # Indexes into the preview's sheets. Empty for the sheets that list products.
    sheet_indexes: list[int] = []


class ImportErrorCode(StrEnum):
    MISSING_NAME = "missing_name"
    NAME_TOO_LONG = "name_too_long"
    UNIT_TOO_LONG = "unit_too_long"
    BRAND_TOO_LONG = "brand_too_long"
    CODE_TOO_LONG = "code_too_long"
    INVALID_CNAE = "invalid_cnae"
    INVALID_COST = "invalid_cost"
    EXTRA_CELLS = "extra_cells"


class ImportRow(ResponseModel):
    # Empty for a CSV file.
    sheet_name: str
    # As the spreadsheet numbers it.
    row_number: int
    value: str


class ImportRowError(ImportRow):
    code: ImportErrorCode


class ImportSheet(ResponseModel):
    name: str
    item_count: int
    is_included: bool


class ImportColumn(ResponseModel):
    label: str
    # The field of CatalogItemRequest that the column fills.
    field: str | None
    sample_values: list[str]


class CatalogImportResponse(ResponseModel):
    new_item_count: int
    # Items of the catalog to which the file brings a new cost, brand or code.
    updated_item_count: int
    # Rows that repeat an earlier row or an item of the catalog.
    duplicate_count: int
    error_count: int
    # Headings, totals and notes.
    skipped_row_count: int
    first_items: list[CatalogItemRequest]
    first_errors: list[ImportRowError]
    first_skipped_rows: list[ImportRow]
    sheets: list[ImportSheet]
    columns: list[ImportColumn]
