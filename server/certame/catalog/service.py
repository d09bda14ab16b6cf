from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from certame.catalog.import_parser import parse_catalog_file
from certame.catalog.models import CatalogItem
from certame.catalog.schemas import (
    CatalogImportResponse,
    CatalogItemRequest,
    CatalogItemResponse,
    CatalogPage,
)
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import fetch_page
from certame.core.text import fold_accents
from certame.organizations.service import request_rescore
from certame.reference.lookup import build_lookup_terms

MAX_ITEM_COUNT = 10_000
PREVIEW_ITEM_COUNT = 5
MAX_REPORTED_ERROR_COUNT = 50


def list_items(
    session: Session, org_id: UUID, query: str, cursor: str | None, limit: int
) -> CatalogPage:
    conditions = [
        or_(*(func.strpos(CatalogItem.lookup_text, substring) > 0 for substring in substrings))
        for substrings in build_lookup_terms(query)
    ]
    page = fetch_page(
        session,
        select(CatalogItem).where(CatalogItem.org_id == org_id, *conditions),
        sort_columns=[CatalogItem.sort_name, CatalogItem.id],
        cursor=cursor,
        create_item=CatalogItemResponse.model_validate,
        is_descending=False,
        limit=limit,
    )
    return CatalogPage(
        items=page.items, next_cursor=page.next_cursor, total_count=_count_items(session, org_id)
    )


def create_item(session: Session, org_id: UUID, request: CatalogItemRequest) -> CatalogItem:
    # This also locks the organization's row, which serializes concurrent checks of the limit.
    request_rescore(session, org_id)
    _check_item_count(_count_items(session, org_id) + 1)
    item = CatalogItem(org_id=org_id, **request.model_dump())
    session.add(item)
    session.flush()
    return item


def update_item(
    session: Session, org_id: UUID, item_id: UUID, request: CatalogItemRequest
) -> CatalogItem:
    request_rescore(session, org_id)
    item = _get_item(session, org_id, item_id)
    for field, value in request:
        setattr(item, field, value)
    return item


def delete_item(session: Session, org_id: UUID, item_id: UUID) -> None:
    request_rescore(session, org_id)
    session.delete(_get_item(session, org_id, item_id))


def import_items(
    session: Session, org_id: UUID, content: bytes, *, is_preview: bool
) -> CatalogImportResponse:
    """Add the valid rows that the catalog lacks, so that importing a file again adds nothing."""
    items, errors = parse_catalog_file(content)
    if not is_preview:
        request_rescore(session, org_id)
    stored_rows = session.execute(
        select(CatalogItem.name, CatalogItem.description, CatalogItem.unit).where(
            CatalogItem.org_id == org_id
        )
    ).all()
    known_keys = {_build_key(*row) for row in stored_rows}
    new_items = []
    for item in items:
        key = _build_key(item.name, item.description, item.unit)
        if key not in known_keys:
            known_keys.add(key)
            new_items.append(item)
    _check_item_count(len(stored_rows) + len(new_items))
    if not is_preview:
        session.add_all(CatalogItem(org_id=org_id, **item.model_dump()) for item in new_items)
    return CatalogImportResponse(
        new_item_count=len(new_items),
        duplicate_count=len(items) - len(new_items),
        error_count=len(errors),
        first_items=new_items[:PREVIEW_ITEM_COUNT],
        first_errors=errors[:MAX_REPORTED_ERROR_COUNT],
    )


def _build_key(name: str, description: str, unit: str) -> str:
    return fold_accents(f"{name}\n{description}\n{unit}")


def _get_item(session: Session, org_id: UUID, item_id: UUID) -> CatalogItem:
    item = session.scalar(
        select(CatalogItem).where(CatalogItem.id == item_id, CatalogItem.org_id == org_id)
    )
    if item is None:
        raise NotFoundError("catalog_item", item_id)
    return item


def _count_items(session: Session, org_id: UUID) -> int:
    return session.scalars(select(func.count()).where(CatalogItem.org_id == org_id)).one()


def _check_item_count(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        raise ConflictError(
            "catalog_full", f"A catalog holds at most {MAX_ITEM_COUNT} items, not {item_count}."
        )
