from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from certame.core.database import Base, DerivedTenderKey
from certame.notices.models import Notice, build_listed_notice_relationship


class SummaryStatus(StrEnum):
    NOT_REQUESTED = "not_requested"
    PENDING = "pending"
    READY = "ready"
    # The pages are images, or their text layer is garbled.
    SCANNED = "scanned"
    # The notice has no tender document in PDF that the server may download.
    NO_DOCUMENTS = "no_documents"
    FAILED = "failed"


class TenderSummary(Base):
    """The facts of a tender's public documents, shared by all organizations."""

    __tablename__ = "tender_summaries"

    tender_id: Mapped[DerivedTenderKey] = mapped_column(primary_key=True)
    status: Mapped[SummaryStatus] = mapped_column(default=SummaryStatus.PENDING)
    # Identifies the attachment list that was read, so that an amended tender is read again.
    attachments_digest: Mapped[str | None]
    facts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    page_count: Mapped[int] = mapped_column(default=0)
    unreadable_page_count: Mapped[int] = mapped_column(default=0)
    # Whether a file was left out because it failed or a limit was reached.
    is_partial: Mapped[bool] = mapped_column(default=False)
    # When a worker may next claim the row; null when nothing is left to do.
    run_at: Mapped[datetime | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)

    notice: Mapped[Notice] = build_listed_notice_relationship("TenderSummary")


class TenderPage(Base):
    __tablename__ = "tender_pages"

    tender_id: Mapped[DerivedTenderKey] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    attachment_id: Mapped[str]
    attachment_title: Mapped[str]
    # The path of the PDF in the attachment, when that is a ZIP archive.
    entry_name: Mapped[str | None]
    page: Mapped[int]
    text: Mapped[str]
