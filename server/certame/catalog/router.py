from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from certame.accounts.expensive_requests import EXPENSIVE
from certame.catalog import imports, service
from certame.catalog.schemas import (
    CatalogImportResponse,
    CatalogItemEdit,
    CatalogItemRequest,
    CatalogItemResponse,
    CatalogPage,
    ImportOptions,
)
from certame.core.dependencies import DatabaseSession
from certame.core.edits import EDIT_RESPONSES
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from certame.organizations.access import Editor, Reader
from certame.reference.lookup import LookupQuery
from certame.spreadsheets.reading import MAX_FILE_BYTES

router = APIRouter(prefix="/catalog", tags=["catalog"])

ColumnLabel = Annotated[str | None, Form(max_length=200, description="A label of the preview.")]
SheetIndexes = Annotated[
    str,
    Form(
        max_length=300,
        pattern=r"^([0-9]{1,2}(,[0-9]{1,2})*)?$",
        description="Indexes into the preview's sheets, as in 0,2.",
    ),
]


@router.get("")
def list_catalog_items(
    membership: Reader,
    session: DatabaseSession,
    q: LookupQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> CatalogPage:
    return service.list_items(session, membership.org_id, q, cursor, limit)


@router.post("", status_code=201)
def create_catalog_item(
    request: CatalogItemRequest, membership: Editor, session: DatabaseSession
) -> CatalogItemResponse:
    item = service.create_item(session, membership.org_id, request)
    return CatalogItemResponse.model_validate(item)


@router.post("/import", dependencies=EXPENSIVE)
def import_catalog_items(
    file: UploadFile,
    membership: Editor,
    session: DatabaseSession,
    is_preview: Annotated[bool, Form()] = False,
    name_column: ColumnLabel = None,
    cost_column: ColumnLabel = None,
    ignores_costs: Annotated[bool, Form()] = False,
    sheet_indexes: SheetIndexes = "",
) -> CatalogImportResponse:
    options = ImportOptions(
        name_column=name_column,
        cost_column=cost_column,
        ignores_costs=ignores_costs,
        sheet_indexes=[int(index) for index in sheet_indexes.split(",") if index],
    )
    content = file.file.read(MAX_FILE_BYTES + 1)
    return imports.import_items(session, membership.org_id, content, options, is_preview=is_preview)


@router.get("/{item_id}")
def get_catalog_item(
    item_id: UUID, membership: Reader, session: DatabaseSession
) -> CatalogItemResponse:
    item = service.get_item(session, membership.org_id, item_id)
    return CatalogItemResponse.model_validate(item)


@router.patch("/{item_id}", responses=EDIT_RESPONSES)
def edit_catalog_item(
    item_id: UUID, request: CatalogItemEdit, membership: Editor, session: DatabaseSession
) -> CatalogItemResponse:
    item = service.edit_item(session, membership.org_id, item_id, request)
    return CatalogItemResponse.model_validate(item)


@router.put("/{item_id}")
def update_catalog_item(
    item_id: UUID, request: CatalogItemRequest, membership: Editor, session: DatabaseSession
) -> CatalogItemResponse:
    item = service.update_item(session, membership.org_id, item_id, request)
    return CatalogItemResponse.model_validate(item)


@router.delete("/{item_id}", status_code=204)
def delete_catalog_item(item_id: UUID, membership: Editor, session: DatabaseSession) -> None:
    service.delete_item(session, membership.org_id, item_id)
