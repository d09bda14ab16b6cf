"""The one path by which notices are written, with their events, tenders and pipeline flags."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    inspect,
    select,
)
from sqlalchemy.orm import Session, undefer
from sqlalchemy.orm.attributes import flag_modified

from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.ingestion.duplicate_lookup import build_duplicate_condition
from certame.ingestion.grouping import group_by_tender
from certame.ingestion.regrouping import NoticeBatch, regroup_tenders
from certame.ingestion.tender_merging import merge_tenders
from certame.notices.events import capture_state, derive_events
from certame.notices.locks import lock_notice_writes
from certame.notices.models import (
    Notice,
    NoticeEvent,
    NoticeEventType,
)
from certame.notices.search_vector import INDEXED_COLUMNS

MATCHED_COLUMNS = (
    # A saved search can match any of these.
    *INDEXED_COLUMNS,
    "status",
    "proposal_deadline",
    "estimated_value",
    "municipality_code",
    "modality_code",
    "portal",
    "is_price_registration",
    "small_business_benefit",
    "tender_id",
    "is_listed",
)
# A change to one of these can join a notice to another tender, or separate it from its own.
IDENTITY_COLUMNS = (
    "object",
    "agency_cnpj",
    "number",
    "municipality_code",
    "estimated_value",
    "proposal_deadline",
    "duplicate_key",
    "pcp_id",
)


class NoticeChangeSet:
    """Load notices, change them in memory, add new ones, then call `save` once."""

    def __init__(self, session: Session) -> None:
        lock_notice_writes(session)
        self.now = get_now()
        self._session = session
        self._batch = NoticeBatch(self.now)

    def load_notices(self, condition: ColumnElement[bool]) -> dict[str, Notice]:
        """Lock and return the public notices that meet `condition`."""
        # The row locks keep a concurrent job from clearing a pipeline flag for the old version.
        notices = self._session.scalars(
            select(Notice)
            .where(condition, ~build_any_condition(Notice.id, self._batch.stored_notices))
            .where(Notice.org_id.is_(None))
            .options(undefer(Notice.attachments))
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True, autoflush=False)
        ).all()
        for notice in notices:
            self._batch.stored_notices[notice.id] = notice
            self._batch.previous_states[notice.id] = capture_state(notice)
        return {notice.id: notice for notice in notices}

    def load_tenders(self) -> dict[str, list[Notice]]:
        """Return all the notices of the tenders loaded so far, by tender id."""
        if tender_ids := {notice.tender_id for notice in self._batch.stored_notices.values()}:
            self.load_notices(build_any_condition(Notice.tender_id, tender_ids))
        return group_by_tender(self._batch.stored_notices.values())

    def add_notice(self, notice: Notice) -> None:
        self._batch.new_notices.append(notice)

    def add_event(self, event: NoticeEvent) -> None:
        self._batch.events.append(event)

    def add_derived_events(self, notice: Notice, at: datetime) -> None:
        self._batch.events += derive_events(notice, self._batch.previous_states[notice.id], at)

    def save(self, compared_notices: Collection[Notice] = ()) -> None:
        """Write the changes. `compared_notices` are regrouped even if they did not change."""
        # A flush would erase the history from which the changed columns are found.
        with self._session.no_autoflush:
            merged_tender_ids = self._update_tenders(compared_notices)
        changes = {
            notice: column_names
            for notice in self._batch.stored_notices.values()
            if (column_names := _find_changed_columns(notice))
        }
        written_columns = {"is_match_pending"}.union(*changes.values())
        for notice, column_names in changes.items():
            notice.is_match_pending |= not column_names.isdisjoint(MATCHED_COLUMNS)
            # SQLAlchemy sends rows in one batch only if they update the same columns.
            for name in written_columns - inspect(notice).unloaded:
                flag_modified(notice, name)
        self._insert_new_notices()
        self._session.add_all(self._batch.events)
        self._session.flush()
        for merged_id, kept_id in merged_tender_ids.items():
            merge_tenders(self._session, merged_id, kept_id)

    def _update_tenders(self, compared_notices: Collection[Notice]) -> dict[str, str]:
        """Load the tenders that can be affected, and return the result of `regroup_tenders`."""
        changed_notices = self._batch.new_notices + [
            notice
            for notice in self._batch.stored_notices.values()
            if notice in compared_notices
            or not _find_changed_columns(notice).isdisjoint(IDENTITY_COLUMNS)
        ]
        if not changed_notices and not self._batch.events:
            return {}
        if changed_notices:
            self.load_notices(build_duplicate_condition(changed_notices))
        return regroup_tenders(self._session, self._batch, self.load_tenders(), changed_notices)

    def _insert_new_notices(self) -> None:
        copy_rows(self._session, Notice, [vars(notice) for notice in self._batch.new_notices])
        # Matching raises the alert for a new notice, so its first event needs no processing.
        events = [
            {
                "notice_id": notice.id,
                "type": NoticeEventType.PUBLISHED,
                "at": notice.published_at,
                "is_processed": True,
            }
            for notice in self._batch.new_notices
        ]
        copy_rows(self._session, NoticeEvent, events)


def _find_changed_columns(notice: Notice) -> set[str]:
    state = inspect(notice)
    if not state.modified:
        return set()
    return {attribute.key for attribute in state.attrs if attribute.history.added}
