from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index, SmallInteger, false, text
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, NoticeKey


class ListKind(StrEnum):
    """The date by which a portal's list selects notices, or what else it lists."""

    PUBLISHED = "published"
    UPDATED = "updated"
    DEADLINE = "deadline"
    # By the date of their last update.
    CONTRACTS = "contracts"
    PRICE_REGISTERS = "price_registers"
    # By the date of their publication.
    AWARDED_ITEMS = "awarded_items"
    # By the date of the result.
    RESULTS = "results"


class FetchKind(StrEnum):
    """What is read of one notice. Each kind has its own job, since their APIs fail separately."""

    # Items, files and challenges.
    DETAILS = "details"
    # The notice itself, which tells whether it was deleted.
    RECORD = "record"


class PortalState(Base):
    __tablename__ = "portal_states"

    portal: Mapped[str] = mapped_column(primary_key=True)
    next_poll_at: Mapped[datetime | None]
    # The end of the last poll in which every request succeeded.
    last_read_at: Mapped[datetime | None]
    newest_record_at: Mapped[datetime | None]
    # The last day for which the first load or the nightly re-read was scheduled.
    windows_scheduled_on: Mapped[date | None]
    # The same, for the lists of results and contracts.
    history_scheduled_on: Mapped[date | None]


class PollCursor(Base):
    """The update time up to which the notices of one modality are stored."""

    __tablename__ = "poll_cursors"

    portal: Mapped[str] = mapped_column(primary_key=True)
    modality_code: Mapped[int] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    # When the first of the consecutive polls that got an incomplete list ran.
    incomplete_since: Mapped[datetime | None]


class SyncWindow(Base):
    """A list that is still to be read in full. Its row is deleted once it is complete."""

    __tablename__ = "sync_windows"

    portal: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[ListKind] = mapped_column(primary_key=True)
    modality_code: Mapped[int] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    end_date: Mapped[date] = mapped_column(primary_key=True)
    # Null at the start of a pass.
    next_page: Mapped[int | None]
    pass_started_at: Mapped[datetime]
    # The total announced when the pass began, plus the notices seen to be published since then.
    expected_count: Mapped[int | None]
    seen_ids: Mapped[list[str]]
    # How many times the list was read to its end without yielding the announced number of notices.
    incomplete_pass_count: Mapped[int]
    due_at: Mapped[datetime]
    # sync-results keeps its complete windows until it ends, so that it can resume.
    is_complete: Mapped[bool] = mapped_column(default=False, server_default=false())


class DetailFetch(Base):
    """The state of reading one kind of data about one notice from one portal."""

    __tablename__ = "detail_fetches"
    __table_args__ = (
        Index(
            "ix_detail_fetches_due", "portal", "due_at", postgresql_where=text("due_at IS NOT NULL")
        ),
    )

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)
    portal: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[FetchKind] = mapped_column(primary_key=True)
    # Null when no fetch is pending. A worker leases the row by moving this into the future.
    due_at: Mapped[datetime | None]
    # No change of the notice is known, so the fetch waits behind the others.
    is_recheck: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    completed_at: Mapped[datetime | None]


class ResultFetch(Base):
    """The state of reading the results of one item from PNCP, which takes one request."""

    __tablename__ = "result_fetches"
    __table_args__ = (
        Index(
            "ix_result_fetches_due",
            "priority",
            "due_at",
            postgresql_where=text("due_at IS NOT NULL"),
        ),
    )

    notice_id: Mapped[NoticeKey] = mapped_column(primary_key=True)
    item_number: Mapped[int] = mapped_column(primary_key=True)
    # The versions for which the fetch was last queued.
    item_version: Mapped[str]
    notice_version: Mapped[datetime | None]
    # The item says that it has a result, so an empty answer can be a fault.
    is_result_expected: Mapped[bool]
    # The lowest is read first, after the items of boarded tenders.
    priority: Mapped[int] = mapped_column(SmallInteger)
    # Null when no fetch is pending. A worker leases the row by moving this into the future.
    due_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    completed_at: Mapped[datetime | None]
    # Whether PNCP has ever listed a result of the item, even a cancelled one.
    has_answer: Mapped[bool] = mapped_column(default=False)


class PriceResearchFetch(Base):
    """When the prices of a catalog code can next be read from Compras.gov.br."""

    __tablename__ = "price_research_fetches"

    catalog_code: Mapped[str] = mapped_column(primary_key=True)
    is_service: Mapped[bool] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]


class RequestSlot(Base):
    """The earliest time at which any process may send the next request to one API."""

    __tablename__ = "request_slots"

    api_name: Mapped[str] = mapped_column(primary_key=True)
    available_at: Mapped[datetime]
