from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from certame.catalog.models import MAX_ITEM_COUNT, CatalogItem
from certame.catalog.schemas import (
    CatalogItemEdit,
    CatalogItemRequest,
    CatalogItemResponse,
    CatalogPage,
)
from certame.core.edits import merge_edit
from certame.core.errors import ConflictError, NotFoundError
from certame.core.pagination import fetch_page
from certame.organizations.service import lock_organization, request_rescore
from certame.reference.lookup import build_lookup_terms

# A replacement that omits one of these keeps its value.
PRICING_FIELDS = {"cost", "brand", "code"}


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


def get_item(session: Session, org_id: UUID, item_id: UUID) -> CatalogItem:
    item = session.scalar(
        select(CatalogItem).where(CatalogItem.id == item_id, CatalogItem.org_id == org_id)
    )
    if item is None:
        raise NotFoundError("catalog_item", item_id)
    return item


def create_item(session: Session, org_id: UUID, request: CatalogItemRequest) -> CatalogItem:
    # This also locks the organization's row, which serializes concurrent checks of the limit.
    request_rescore(session, org_id)
    check_item_count(_count_items(session, org_id) + 1)
    item = CatalogItem(org_id=org_id, **request.model_dump())
    session.add(item)
    session.flush()
    return item


def update_item(
    session: Session, org_id: UUID, item_id: UUID, request: CatalogItemRequest
) -> CatalogItem:
    request_rescore(session, org_id)
    item = get_item(session, org_id, item_id)
    omitted_fields = PRICING_FIELDS - request.model_fields_set
    for field, value in request.model_dump(exclude=omitted_fields).items():
        setattr(item, field, value)
    return item


def edit_item(session: Session, org_id: UUID, item_id: UUID, edit: CatalogItemEdit) -> CatalogItem:
    lock_organization(session, org_id)
    current = CatalogItemResponse.model_validate(get_item(session, org_id, item_id))
    return update_item(session, org_id, item_id, merge_edit(edit, current, CatalogItemRequest))


def delete_item(session: Session, org_id: UUID, item_id: UUID) -> None:
    request_rescore(session, org_id)
    session.delete(get_item(session, org_id, item_id))


def _count_items(session: Session, org_id: UUID) -> int:
    return session.scalars(select(func.count()).where(CatalogItem.org_id == org_id)).one()


def check_item_count(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        raise ConflictError(
            "catalog_full", f"A catalog holds at most {MAX_ITEM_COUNT} items, not {item_count}."
        )
