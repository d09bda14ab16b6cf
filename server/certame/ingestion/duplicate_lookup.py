"""SQL conditions for the stored notices that can be duplicates. `is_same_tender` decides."""

from sqlalchemy import (
    ColumnElement,
    Numeric,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from certame.core.database import build_any_condition, build_key_condition
from certame.notices.duplicates import build_number_key
from certame.notices.models import LIVE_STATUSES, Notice


def build_duplicate_condition(notices: list[Notice]) -> ColumnElement[bool]:
    """Match the stored notices that share a lookup key with one of `notices`."""
    number_keys = list(filter(None, map(build_number_key, notices)))
    rounded_value = func.round(Notice.estimated_value, 2, type_=Numeric)
    key_columns = (Notice.municipality_code, Notice.number, rounded_value)
    numbered_ids = select(Notice.id).where(build_key_condition(key_columns, number_keys))
    duplicate_keys = {notice.duplicate_key for notice in notices} - {None}
    pcp_ids = {notice.pcp_id for notice in notices} - {None}
    # With IN instead of an array, PostgreSQL could use no index for the three alternatives.
    return or_(
        build_any_condition(Notice.id, numbered_ids),
        build_any_condition(Notice.duplicate_key, duplicate_keys),
        build_any_condition(Notice.pcp_id, pcp_ids) & Notice.pcp_id.is_not(None),
    )


def build_unjoined_condition() -> ColumnElement[bool]:
    """Match the live notices that have the municipality, number and value of another tender."""
    other = aliased(Notice)
    return Notice.status.in_(LIVE_STATUSES) & exists().where(
        other.municipality_code == Notice.municipality_code,
        other.number == Notice.number,
        func.round(other.estimated_value, 2) == func.round(Notice.estimated_value, 2),
        other.tender_id != Notice.tender_id,
    )
