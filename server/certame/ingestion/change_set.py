"""The one path by which notices are written, with their events, tenders and pipeline flags."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    exists,
    inspect,
    select,
    update,
)
from sqlalchemy.orm import Session, undefer
from sqlalchemy.orm.attributes import flag_modified

from certame.board.models import Opportunity
from certame.core.bulk_insert import copy_rows
from certame.core.clock import get_now
from certame.core.database import build_any_condition
from certame.ingestion.duplicate_lookup import build_duplicate_condition
from certame.ingestion.grouping import group_by_tender, join_tenders, split_tender
from certame.ingestion.tender_merging import merge_tenders
from certame.matching.models import Match
from certame.notices.duplicates import select_listed_notice
from certame.notices.events import NoticeState, capture_state, derive_events
from certame.notices.locks import lock_notice_writes
from certame.notices.models import (
    LIVE_STATUSES,
    Notice,
    NoticeEvent,
    NoticeEventType,
    NoticeStatus,
    Tender,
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
        self._new_notices: list[Notice] = []
        self._stored_notices: dict[str, Notice] = {}
        self._previous_states: dict[str, NoticeState] = {}
        self._events: list[NoticeEvent] = []

    def load_notices(
        self, condition: ColumnElement[bool], limit: int | None = None
    ) -> dict[str, Notice]:
        """Lock and return the public notices that meet `condition`."""
        # The row locks keep a concurrent job from clearing a pipeline flag for the old version.
        notices = self._session.scalars(
            select(Notice)
            .where(condition, ~build_any_condition(Notice.id, self._stored_notices))
            .where(Notice.org_id.is_(None))
            .options(undefer(Notice.attachments))
            .limit(limit)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True, autoflush=False)
        ).all()
        for notice in notices:
            self._stored_notices[notice.id] = notice
            self._previous_states[notice.id] = capture_state(notice)
        return {notice.id: notice for notice in notices}

    def load_tenders(self) -> dict[str, list[Notice]]:
        """Return all the notices of the tenders loaded so far, by tender id."""
        if tender_ids := {notice.tender_id for notice in self._stored_notices.values()}:
            self.load_notices(build_any_condition(Notice.tender_id, tender_ids))
        return group_by_tender(self._stored_notices.values())

    def add_notice(self, notice: Notice) -> None:
        self._new_notices.append(notice)

    def add_event(self, event: NoticeEvent) -> None:
        self._events.append(event)

    def add_derived_events(self, notice: Notice, at: datetime) -> None:
        self._events += derive_events(notice, self._previous_states[notice.id], at)

    def save(self, compared_notices: Collection[Notice] = ()) -> None:
        """Write the changes. `compared_notices` are regrouped even if they did not change."""
        # A flush would erase the history from which the changed columns are found.
        with self._session.no_autoflush:
            merged_tender_ids = self._update_tenders(compared_notices)
        changes = {
            notice: column_names
            for notice in self._stored_notices.values()
            if (column_names := _find_changed_columns(notice))
        }
        written_columns = {"is_match_pending"}.union(*changes.values())
        for notice, column_names in changes.items():
            notice.is_match_pending |= not column_names.isdisjoint(MATCHED_COLUMNS)
            # SQLAlchemy sends rows in one batch only if they update the same columns.
            for name in written_columns - inspect(notice).unloaded:
                flag_modified(notice, name)
        self._insert_new_notices()
        self._session.add_all(self._events)
        self._session.flush()
        for merged_id, kept_id in merged_tender_ids.items():
            merge_tenders(self._session, merged_id, kept_id)

    def _update_tenders(self, compared_notices: Collection[Notice]) -> dict[str, str]:
        """Split, join and relist the tenders. Return the id that replaces each merged one."""
        changed_notices = self._new_notices + [
            notice
            for notice in self._stored_notices.values()
            if notice in compared_notices
            or not _find_changed_columns(notice).isdisjoint(IDENTITY_COLUMNS)
        ]
        if not changed_notices and not self._events:
            return {}
        if changed_notices:
            self.load_notices(build_duplicate_condition(changed_notices))
        stored_tenders = self.load_tenders()
        previous_listed_ids = {
            notice.tender_id: notice.id
            for notice in self._stored_notices.values()
            if notice.is_listed
        }
        for tender_id in {notice.tender_id for notice in changed_notices} & stored_tenders.keys():
            split_tender(stored_tenders[tender_id])
        notices = [*self._stored_notices.values(), *self._new_notices]
        merged_tender_ids = join_tenders(notices, changed_notices, stored_tenders)
        self._store_tenders(self._relist_notices(notices), previous_listed_ids)
        return merged_tender_ids

    def _relist_notices(self, notices: list[Notice]) -> list[Notice]:
        """Return the listed notice of each tender, and leave only its new events to be alerted."""
        updated_ids = {event.notice_id for event in self._events}
        # What users were last shown of each tender, by the id of the notice that is now listed.
        shown_states: dict[str, NoticeState] = {}
        for group in group_by_tender(notices).values():
            listed_notice = select_listed_notice(group, updated_ids)
            # A merged tender has two notices that were listed.
            for notice in sorted(group, key=lambda notice: notice is listed_notice):
                if notice.is_listed:
                    shown_states[listed_notice.id] = self._previous_states[notice.id]
                notice.is_listed = notice is listed_notice
                if notice.id not in self._stored_notices:
                    notice.is_match_pending = notice.status in LIVE_STATUSES or len(group) > 1
        for event in self._events:
            shown_state = shown_states.get(event.notice_id)
            notice = self._stored_notices[event.notice_id]
            event.is_processed = shown_state is None or not _is_alertable(
                event, notice, shown_state
            )
        self._add_republication_events(shown_states)
        return [notice for notice in notices if notice.is_listed]

    def _add_republication_events(self, shown_states: dict[str, NoticeState]) -> None:
        """Announce a revoked tender that returns as a new record to those who follow it.

        They get no new match for it, and a card of theirs was dropped.
        """
        for notice in self._new_notices:
            state = shown_states.get(notice.id)
            if state and state.status is NoticeStatus.REVOKED and notice.status in LIVE_STATUSES:
                is_matched = exists().where(Match.tender_id == notice.tender_id)
                is_boarded = exists().where(Opportunity.tender_id == notice.tender_id)
                if self._session.scalar(select(is_matched | is_boarded)):
                    self._events += derive_events(notice, state, self.now)

    def _store_tenders(self, listed_notices: list[Notice], previous_ids: dict[str, str]) -> None:
        """Write the tenders. `previous_ids` has the listed notice id of each stored one."""
        rows = [
            {"id": notice.tender_id, "notice_id": notice.id}
            for notice in listed_notices
            if previous_ids.get(notice.tender_id) != notice.id
        ]
        copy_rows(self._session, Tender, [row for row in rows if row["id"] not in previous_ids])
        if relisted_rows := [row for row in rows if row["id"] in previous_ids]:
            self._session.execute(update(Tender), relisted_rows)

    def _insert_new_notices(self) -> None:
        copy_rows(self._session, Notice, [vars(notice) for notice in self._new_notices])
        # Matching raises the alert for a new notice, so its first event needs no processing.
        events = [
            {
                "notice_id": notice.id,
                "type": NoticeEventType.PUBLISHED,
                "at": notice.published_at,
                "is_processed": True,
            }
            for notice in self._new_notices
        ]
        copy_rows(self._session, NoticeEvent, events)


def _find_changed_columns(notice: Notice) -> set[str]:
    state = inspect(notice)
    if not state.modified:
        return set()
    return {attribute.key for attribute in state.attrs if attribute.history.added}


def _is_alertable(event: NoticeEvent, notice: Notice, shown_state: NoticeState) -> bool:
    """Return False for an event that repeats what another record of the tender already told."""
    if event.type is NoticeEventType.CHALLENGE:
        is_new = notice.challenge_count > shown_state.challenge_count
        return is_new and notice.status in LIVE_STATUSES
    if event.type is NoticeEventType.DEADLINE_CHANGED:
        return notice.proposal_deadline != shown_state.proposal_deadline
    return notice.status != shown_state.status
