"""Reads the scheduled tenders. No transaction is open while a file is downloaded or read."""

from datetime import timedelta
from threading import BoundedSemaphore

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.notices.locks import lock_notice_writes
from certame.summaries import coverage
from certame.summaries.amendments import extract_current_facts
from certame.summaries.challenge_terms import store_challenge_terms
from certame.summaries.claims import (
    ProgressRecorder,
    ReadingDeferredError,
    SummaryClaim,
    claim_summary,
)
from certame.summaries.documents import TenderText, read_tender_text
from certame.summaries.models import SummaryStatus, TenderPage, TenderSummary
from certame.summaries.outdated_clauses import find_outdated_clauses, mark_outdated_text
from certame.summaries.qualification import build_required_documents
from certame.summaries.required_documents import Qualification, extract_qualification
from certame.summaries.schemas import TenderFact
from certame.summaries.service import schedule_amended_summaries, schedule_boarded_summaries
from certame.summaries.stored_facts import build_amendments, build_facts

# Scans and large archives take half of the readers at most, so other tenders never wait for them.
READER_COUNT = 4
SLOW_READER_COUNT = 2
RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 3
# The delay doubles after each stored result, so the retries span a week.
OUTAGE_RETRY_DELAY = timedelta(minutes=5)
MAX_OUTAGE_RETRY_COUNT = 11


def create_jobs(services: Services) -> list[Job]:
    slow_slots = BoundedSemaphore(SLOW_READER_COUNT)
    return [
        Job(
            "schedule_boarded_summaries",
            15,
            lambda: process_batches(services.session_factory, schedule_boarded_summaries),
        ),
        # Seldom, because it reads every boarded notice. Opening a summary checks it at once.
        Job(
            "schedule_amended_summaries",
            600,
            lambda: process_batches(services.session_factory, schedule_amended_summaries),
        ),
        *(
            Job(f"summarize_tenders_{number}", 2, lambda: summarize_tenders(services, slow_slots))
            for number in range(1, READER_COUNT + 1)
        ),
    ]


def summarize_tenders(services: Services, slow_slots: BoundedSemaphore) -> None:
    while True:
        with services.session_factory.begin() as session:
            claim = claim_summary(session)
        if claim is None:
            return
        try:
            _summarize_tender(services, claim, slow_slots)
        except ReadingDeferredError:
            with services.session_factory.begin() as session:
                _defer_summary(session, claim.tender_id, claim.attempt_count - 1)


def _summarize_tender(
    services: Services, claim: SummaryClaim, slow_slots: BoundedSemaphore
) -> None:
    if claim.attempt_count > MAX_ATTEMPT_COUNT:
        # Every attempt ended without a result, so the files themselves may be the cause.
        tender_text, status = TenderText(), SummaryStatus.FAILED
    else:
        with ProgressRecorder(services.session_factory, claim.tender_id, slow_slots) as recorder:
            tender_text = read_tender_text(
                services.attachment_downloader, claim.attachments, recorder.record_progress
            )
        status = coverage.decide_status(tender_text.files)
    current = extract_current_facts(tender_text.pages)
    facts = build_facts(current, tender_text.pages)
    outdated = find_outdated_clauses(current, tender_text.pages)
    mark_outdated_text(tender_text.pages, outdated)
    qualification = extract_qualification(current.revisions, outdated)
    with services.session_factory.begin() as session:
        # Ingestion takes this lock before any row's, and so must a job that changes notices.
        lock_notice_writes(session)
        summary = session.get(TenderSummary, claim.tender_id, with_for_update=True)
        # The tender can be merged into another while its files are read.
        if summary is not None and _schedule_next_reading(summary, claim, tender_text, status):
            summary.status = status
            summary.attachments_digest = claim.attachments_digest
            _store_summary(session, summary, tender_text, facts)
            _store_qualification(summary, tender_text.pages, qualification, facts)
            summary.amendments = build_amendments(current, tender_text.pages)
            if tender_text.pages:
                store_challenge_terms(session, claim.tender_id, current)


def _defer_summary(session: Session, tender_id: str, attempt_count: int) -> None:
    session.execute(
        update(TenderSummary)
        .filter_by(tender_id=tender_id)
        .values(run_at=get_now() + RETRY_DELAY, attempt_count=attempt_count, progress=None)
    )


def _schedule_next_reading(
    summary: TenderSummary, claim: SummaryClaim, tender_text: TenderText, status: SummaryStatus
) -> bool:
    """Schedule a retry if a portal was unavailable. Return whether this reading is to be stored."""
    summary.progress = summary.run_at = None
    summary.attempt_count = 0
    if not coverage.has_outage(tender_text.files):
        summary.outage_count = 0
        return True
    is_pending = summary.status is SummaryStatus.PENDING
    if is_pending and status is not SummaryStatus.READY and claim.attempt_count < MAX_ATTEMPT_COUNT:
        summary.run_at = get_now() + RETRY_DELAY
        summary.attempt_count = claim.attempt_count
        return False
    if summary.outage_count < MAX_OUTAGE_RETRY_COUNT:
        summary.run_at = get_now() + OUTAGE_RETRY_DELAY * 2**summary.outage_count
    summary.outage_count += 1
    # A retry never replaces a reading that had more pages.
    stored_page_count = summary.page_count - summary.unreadable_page_count
    return is_pending or len(tender_text.pages) >= stored_page_count


def _store_qualification(
    summary: TenderSummary,
    pages: list[TenderPage],
    qualification: Qualification,
    facts: list[TenderFact],
) -> None:
    # A failed reading must not take lines out of the checklists.
    if pages:
        documents = build_required_documents(pages, qualification, facts)
        summary.required_documents = [document.model_dump(mode="json") for document in documents]
        summary.age_limits = qualification.age_limits


def _store_summary(
    session: Session, summary: TenderSummary, tender_text: TenderText, facts: list[TenderFact]
) -> None:
    session.execute(delete(TenderPage).where(TenderPage.tender_id == summary.tender_id))
    for page in tender_text.pages:
        page.tender_id = summary.tender_id
        session.add(page)
    summary.facts = [fact.model_dump(mode="json") for fact in facts]
    summary.files = [file.model_dump(mode="json") for file in tender_text.files]
    summary.page_count = sum(file.page_count for file in tender_text.files)
    summary.unreadable_page_count = summary.page_count - len(tender_text.pages)
    summary.is_partial = coverage.is_partial(tender_text.files)
