from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, DerivedTenderKey
from certame.notices.models import Notice, build_listed_notice_relationship


class SummaryStatus(StrEnum):
    NOT_REQUESTED = "not_requested"
    PENDING = "pending"
    READY = "ready"
    # The edital's pages are images or garbled, and OCR did not read them.
    SCANNED = "scanned"
    # The notice has no tender document that the server may download.
    NO_DOCUMENTS = "no_documents"
    FAILED = "failed"


class FileRole(StrEnum):
    # Includes a direct-contracting notice, and an edital that was republished whole.
    EDITAL = "edital"
    ANNEX = "annex"
    AMENDMENT = "amendment"
    # These two are not read: they discuss terms that are not the tender's own.
    MINUTES = "minutes"
    OTHER = "other"


class TenderSummary(Base):
    """The facts of a tender's public documents, shared by all organizations."""

    __tablename__ = "tender_summaries"

    tender_id: Mapped[DerivedTenderKey] = mapped_column(primary_key=True)
    status: Mapped[SummaryStatus] = mapped_column(default=SummaryStatus.PENDING)
    # Identifies the attachment list that was read, so that an amended tender is read again.
    attachments_digest: Mapped[str | None]
    facts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # These two outlast a new schedule, so that no checklist loses lines until the next reading.
    required_documents: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    # The values of an AgeLimit, by requirement.
    age_limits: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, server_default="{}")
    amendments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    # What was read of each file. Null until a reading records it.
    files: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    # Set while a worker reads the files.
    progress: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    page_count: Mapped[int] = mapped_column(default=0)
    unreadable_page_count: Mapped[int] = mapped_column(default=0)
    # Whether a tender document was not read whole.
    is_partial: Mapped[bool] = mapped_column(default=False)
    # When a worker may next claim the row; null when nothing is left to do.
    run_at: Mapped[datetime | None] = mapped_column(index=True)
    # Claims that stored no result.
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Consecutive stored results that lack a file because its portal was unavailable.
    outage_count: Mapped[int] = mapped_column(default=0, server_default="0")

    notice: Mapped[Notice] = build_listed_notice_relationship("TenderSummary")


class TenderPage(Base):
    __tablename__ = "tender_pages"

    tender_id: Mapped[DerivedTenderKey] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    attachment_id: Mapped[str]
    attachment_title: Mapped[str]
    # The path of the file in the attachment, when that is an archive.
    entry_name: Mapped[str | None]
    # The position in TenderSummary.files.
    file_index: Mapped[int] = mapped_column(default=0, server_default="0")
    role: Mapped[FileRole] = mapped_column(default=FileRole.EDITAL, server_default="edital")
    published_at: Mapped[datetime | None]
    page: Mapped[int]
    text: Mapped[str]
    is_ocr: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The start and end offset of each clause that a later file changes: see outdated_clauses.py.
    outdated_ranges: Mapped[list[list[int]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
