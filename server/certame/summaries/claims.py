"""A worker's lease on a summary, and the limit on how many slow tenders are read at once."""

import time
from dataclasses import dataclass
from datetime import timedelta
from threading import BoundedSemaphore
from typing import Self

from sqlalchemy import select, update
from sqlalchemy.orm import Session, sessionmaker

from certame.core.clock import get_now
from certame.core.leases import Lease
from certame.notices.models import Notice
from certame.notices.schemas import Attachment
from certame.summaries.models import TenderSummary
from certame.summaries.schemas import ReadingProgress
from certame.summaries.service import ATTACHMENTS_DIGEST

# A claim expires after this time without progress, so that another worker takes over.
LEASE_DURATION = timedelta(minutes=10)
LEASE = Lease(TenderSummary.run_at, [LEASE_DURATION], TenderSummary.attempt_count)
SLOW_READING_SECONDS = 20
# A page or two of OCR is as quick as a conversion.
SLOW_OCR_PAGE_COUNT = 3


class ReadingDeferredError(Exception):
    """The tender is slow, and every slot for a slow tender is taken."""


@dataclass(frozen=True)
class SummaryClaim:
    tender_id: str
    attachments: list[Attachment]
    attachments_digest: str
    attempt_count: int


def claim_summary(session: Session) -> SummaryClaim | None:
    oldest = (
        select(TenderSummary, Notice.attachments, ATTACHMENTS_DIGEST)
        .join(TenderSummary.notice)
        .where(TenderSummary.run_at <= get_now())
        .order_by(TenderSummary.run_at)
        .limit(1)
    )
    rows = LEASE.acquire(session, oldest)
    if not rows:
        return None
    summary, attachment_values, digest = rows[0]
    attachments = [Attachment.model_validate(value) for value in attachment_values]
    return SummaryClaim(summary.tender_id, attachments, digest, summary.attempt_count)


class ProgressRecorder:
    """Stores the progress of one reading and renews its lease. A slow reading needs a slot."""

    def __init__(
        self, session_factory: sessionmaker[Session], tender_id: str, slow_slots: BoundedSemaphore
    ) -> None:
        self._session_factory = session_factory
        self._tender_id = tender_id
        self._slow_slots = slow_slots
        self._has_slot = False
        self._start_time = time.monotonic()

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception: object) -> None:
        if self._has_slot:
            self._slow_slots.release()

    def record_progress(self, progress: ReadingProgress) -> None:
        is_slow = (
            progress.ocr_page_count >= SLOW_OCR_PAGE_COUNT
            or time.monotonic() - self._start_time > SLOW_READING_SECONDS
        )
        if is_slow and not self._has_slot:
            self._has_slot = self._slow_slots.acquire(blocking=False)
            if not self._has_slot:
                raise ReadingDeferredError
        with self._session_factory.begin() as session:
            session.execute(
                update(TenderSummary)
                .filter_by(tender_id=self._tender_id)
                .values(progress=progress.model_dump(), run_at=get_now() + LEASE_DURATION)
            )
