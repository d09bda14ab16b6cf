from enum import StrEnum
from uuid import UUID

from pydantic import Field, computed_field

from certame.core.pagination import Page
from certame.core.schemas import RequestModel, ResponseModel, ShortText
from certame.reference.cnae import CnaeCode, get_cnae_name


class CatalogItemRequest(RequestModel):
    name: ShortText
    description: str = Field(default="", max_length=2000)
    unit: str = Field(default="", max_length=50)
    cnae: CnaeCode | None = None


class CatalogItemResponse(ResponseModel):
    id: UUID
    org_id: UUID
    name: str
    description: str
    unit: str
    cnae: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def cnae_name(self) -> str | None:
        return self.cnae and get_cnae_name(self.cnae)


class CatalogPage(Page[CatalogItemResponse]):
    # The size of the whole catalog, whatever the query.
    total_count: int


class ImportErrorCode(StrEnum):
    MISSING_NAME = "missing_name"
    NAME_TOO_LONG = "name_too_long"
    DESCRIPTION_TOO_LONG = "description_too_long"
    UNIT_TOO_LONG = "unit_too_long"
    INVALID_CNAE = "invalid_cnae"
    EXTRA_CELLS = "extra_cells"


class ImportRowError(ResponseModel):
    # As the spreadsheet numbers it.
    row_number: int
    code: ImportErrorCode
    value: str


class CatalogImportResponse(ResponseModel):
    new_item_count: int
    # Rows that repeat an earlier row or an item of the catalog.
    duplicate_count: int
    error_count: int
    first_items: list[CatalogItemRequest]
    first_errors: list[ImportRowError]
