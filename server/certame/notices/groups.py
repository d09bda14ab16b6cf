"""Selects the records of a tender's duplicate group."""

from collections.abc import Collection

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from certame.notices.models import Notice

# Building an alias costs more than running these statements, so each is built once.
GIVEN_RECORD = aliased(Notice)
GROUP_RECORD = aliased(Notice)


def select_group_notice_ids(notice_ids: Collection[str]) -> Select[str]:
    """Select the id of every record in the duplicate groups of `notice_ids`."""
    return (
        select(GROUP_RECORD.id)
        .join(GIVEN_RECORD, GIVEN_RECORD.group_id == GROUP_RECORD.group_id)
        .where(GIVEN_RECORD.id.in_(notice_ids))
    )
