"""Reads the scheduled tenders. No transaction is open while a file is downloaded or read."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from certame.core.clock import get_now
from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.notices.models import Notice
from certame.notices.schemas import Attachment
from certame.summaries.documents import TenderText, is_readable_text, read_tender_text
from certame.summaries.facts import extract_facts
from certame.summaries.models import SummaryStatus, TenderPage, TenderSummary
from certame.summaries.schemas import PageReference, TenderFact
from certame.summaries.service import (
    ATTACHMENTS_DIGEST,
    schedule_amended_summaries,
    schedule_boarded_summaries,
)

# A claim expires after this time, so that another worker takes over from one that died.
LEASE_DURATION = timedelta(minutes=10)
RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 3


@dataclass(frozen=True)
class SummaryClaim:
    tender_id: str
    attachments: list[Attachment]
    attachments_digest: str
    attempt_count: int


def create_jobs(services: Services) -> list[Job]:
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
        Job("summarize_tenders", 2, lambda: summarize_tenders(services)),
    ]


def summarize_tenders(services: Services) -> None:
    while True:
        with services.session_factory.begin() as session:
            claim = _claim_summary(session)
        if claim is None:
            return
        if claim.attempt_count > MAX_ATTEMPT_COUNT:
            # Every attempt ended without a result, so the files themselves may be the cause.
            tender_text = TenderText(is_partial=True)
        else:
            tender_text = read_tender_text(services.attachment_downloader, claim.attachments)
        facts = _build_facts(tender_text.pages)
        with services.session_factory.begin() as session:
            _store_summary(session, claim, tender_text, facts)


def _claim_summary(session: Session) -> SummaryClaim | None:
    row = session.execute(
        select(TenderSummary, Notice.attachments, ATTACHMENTS_DIGEST)
        .join(TenderSummary.notice)
        .where(TenderSummary.run_at <= get_now())
        .order_by(TenderSummary.run_at)
        .limit(1)
        .with_for_update(of=TenderSummary, skip_locked=True)
    ).first()
    if row is None:
        return None
    summary, attachment_values, digest = row
    summary.run_at = get_now() + LEASE_DURATION
    summary.attempt_count += 1
    attachments = [Attachment.model_validate(value) for value in attachment_values]
    return SummaryClaim(summary.tender_id, attachments, digest, summary.attempt_count)


def _build_facts(pages: list[TenderPage]) -> list[TenderFact]:
    return [
        TenderFact(
            field=field,
            value=fact.value,
            is_business_days=fact.is_business_days,
            passage=fact.passage,
            pages=[PageReference.model_validate(pages[index]) for index in fact.page_indexes],
        )
        for field, fact in extract_facts([page.text for page in pages]).items()
    ]


def _store_summary(
    session: Session, claim: SummaryClaim, tender_text: TenderText, facts: list[TenderFact]
) -> None:
    summary = session.get(TenderSummary, claim.tender_id, with_for_update=True)
    if summary is None:
        # The tender was merged into another while its files were read.
        return
    if tender_text.can_retry and claim.attempt_count < MAX_ATTEMPT_COUNT:
        summary.run_at = get_now() + RETRY_DELAY
        return

    readable_pages = [page for page in tender_text.pages if is_readable_text(page.text)]
    session.execute(delete(TenderPage).where(TenderPage.tender_id == claim.tender_id))
    for page in readable_pages:
        page.tender_id = claim.tender_id
        session.add(page)
    summary.status = _decide_status(tender_text, has_text=bool(readable_pages or facts))
    summary.facts = [fact.model_dump(mode="json") for fact in facts]
    summary.page_count = len(tender_text.pages)
    summary.unreadable_page_count = len(tender_text.pages) - len(readable_pages)
    summary.is_partial = tender_text.is_partial
    summary.attachments_digest = claim.attachments_digest
    summary.run_at = None


def _decide_status(tender_text: TenderText, *, has_text: bool) -> SummaryStatus:
    if has_text:
        return SummaryStatus.READY
    if tender_text.pages:
        return SummaryStatus.SCANNED
    return SummaryStatus.FAILED if tender_text.is_partial else SummaryStatus.NO_DOCUMENTS
