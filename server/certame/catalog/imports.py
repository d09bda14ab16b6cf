"""Merges a spreadsheet into the catalog, so that importing the same file again changes nothing."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from certame.catalog.import_parser import parse_catalog_file
from certame.catalog.models import CatalogItem, derive_columns
from certame.catalog.schemas import CatalogImportResponse, CatalogItemRequest, ImportOptions
from certame.catalog.service import PRICING_FIELDS, check_item_count
from certame.core.bulk_insert import copy_rows
from certame.core.text import fold_accents
from certame.organizations.service import request_rescore

PREVIEW_ITEM_COUNT = 5
MAX_REPORTED_ROW_COUNT = 50


class ItemKey(NamedTuple):
    text: str
    brand: str
    code: str


def import_items(
    session: Session, org_id: UUID, content: bytes, options: ImportOptions, *, is_preview: bool
) -> CatalogImportResponse:
    """Add the items that the catalog lacks, and update the cost, brand and code of the others."""
    parsed_file = parse_catalog_file(content, options)
    if not is_preview:
        request_rescore(session, org_id)
    stored_items = session.scalars(select(CatalogItem).where(CatalogItem.org_id == org_id)).all()
    new_items, changes_by_item = _compare_items(parsed_file.items, stored_items)
    check_item_count(len(stored_items) + len(new_items))
    if not is_preview:
        rows = [item.model_dump() | {"org_id": org_id} for item in new_items]
        copy_rows(session, CatalogItem, [row | derive_columns(row) for row in rows])
        for stored_item, changes in changes_by_item.items():
            for field, value in changes.items():
                setattr(stored_item, field, value)
    return CatalogImportResponse(
        new_item_count=len(new_items),
        updated_item_count=len(changes_by_item),
        duplicate_count=len(parsed_file.items) - len(new_items) - len(changes_by_item),
        error_count=len(parsed_file.errors),
        skipped_row_count=len(parsed_file.skipped_rows),
        first_items=(new_items or parsed_file.items)[:PREVIEW_ITEM_COUNT],
        first_errors=parsed_file.errors[:MAX_REPORTED_ROW_COUNT],
        first_skipped_rows=parsed_file.skipped_rows[:MAX_REPORTED_ROW_COUNT],
        sheets=parsed_file.sheets,
        columns=list(parsed_file.columns.values()),
    )


def _compare_items(
    items: list[CatalogItemRequest], stored_items: Sequence[CatalogItem]
) -> tuple[list[CatalogItemRequest], dict[CatalogItem, dict[str, Any]]]:
    """Return the new items, and the values that the other items change in the stored ones."""
    items_by_key: dict[ItemKey, CatalogItemRequest] = {}
    for item in items:
        items_by_key.setdefault(_build_key(item), item)
    stored_items_by_key = {_build_key(item): item for item in stored_items}
    pairs = _pair_keys(list(items_by_key), list(stored_items_by_key))
    changes_by_item = {}
    for key, stored_key in pairs.items():
        stored_item = stored_items_by_key[stored_key]
        if changes := _list_changes(items_by_key[key], stored_item):
            changes_by_item[stored_item] = changes
    return [item for key, item in items_by_key.items() if key not in pairs], changes_by_item


def _pair_keys(keys: list[ItemKey], stored_keys: list[ItemKey]) -> dict[ItemKey, ItemKey]:
    """Pair equal keys, then those that differ only by a brand or code that one side lacks."""
    pairs = {key: key for key in set(keys).intersection(stored_keys)}
    unpaired_stored_keys = dict.fromkeys(key for key in stored_keys if key not in pairs)
    stored_keys_by_partial_key = {
        partial_key: key for key in unpaired_stored_keys for partial_key in _list_partial_keys(key)
    }
    for key in keys:
        for stored_key in (*_list_partial_keys(key), stored_keys_by_partial_key.get(key)):
            if key not in pairs and stored_key in unpaired_stored_keys:
                pairs[key] = stored_key
                del unpaired_stored_keys[stored_key]
    return pairs


def _list_partial_keys(key: ItemKey) -> list[ItemKey]:
    return [key._replace(brand=""), key._replace(code=""), key._replace(brand="", code="")]


def _list_changes(item: CatalogItemRequest, stored_item: CatalogItem) -> dict[str, Any]:
    """An empty cell erases nothing, and a stored brand or code keeps its spelling."""
    return {
        field: value
        for field, value in item.model_dump(include=PRICING_FIELDS).items()
        if value
        and (value != stored_item.cost if field == "cost" else not getattr(stored_item, field))
    }


def _build_key(item: CatalogItem | CatalogItemRequest) -> ItemKey:
    text = f"{item.name}\n{item.description}\n{item.unit}"
    return ItemKey(fold_accents(text), fold_accents(item.brand), fold_accents(item.code))
