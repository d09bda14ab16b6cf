from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from certame.catalog import service
from certame.catalog.schemas import (
    CatalogImportResponse,
    CatalogItemRequest,
    CatalogItemResponse,
    CatalogPage,
)
from certame.catalog.spreadsheets import MAX_FILE_BYTES
from certame.core.dependencies import DatabaseSession
from certame.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from certame.organizations.access import Editor, Reader
from certame.reference.lookup import LookupQuery

router = APIRouter(prefix="/catalog", tags=["catalog"])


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


@router.post("/import")
def import_catalog_items(
    file: UploadFile,
    membership: Editor,
    session: DatabaseSession,
    is_preview: Annotated[bool, Form()] = False,
) -> CatalogImportResponse:
    content = file.file.read(MAX_FILE_BYTES + 1)
    return service.import_items(session, membership.org_id, content, is_preview=is_preview)


@router.put("/{item_id}")
def update_catalog_item(
    item_id: UUID, request: CatalogItemRequest, membership: Editor, session: DatabaseSession
) -> CatalogItemResponse:
    item = service.update_item(session, membership.org_id, item_id, request)
    return CatalogItemResponse.model_validate(item)


@router.delete("/{item_id}", status_code=204)
def delete_catalog_item(item_id: UUID, membership: Editor, session: DatabaseSession) -> None:
    service.delete_item(session, membership.org_id, item_id)
