"""Decides what a summary may claim, from what was read of its files."""

from certame.core.unreadable_files import UnreadReason
from certame.summaries.models import FileRole, SummaryStatus
from certame.summaries.schemas import FileStatus, TenderFile

RETRYABLE_REASONS = (UnreadReason.PORTAL_UNAVAILABLE, UnreadReason.PROGRAM_MISSING)
NO_DOCUMENT_REASONS = (UnreadReason.NOT_TENDER_DOCUMENT, UnreadReason.LINK_ONLY)


def decide_status(files: list[TenderFile]) -> SummaryStatus:
    """Return the status of the edital. Only a notice without one takes that of its other files."""
    main_files = [file for file in files if file.role is FileRole.EDITAL] or files
    if any(file.read_page_count for file in main_files):
        return SummaryStatus.READY
    if any(file.page_count or file.reason is UnreadReason.ILLEGIBLE for file in main_files):
        return SummaryStatus.SCANNED
    if all(file.reason in NO_DOCUMENT_REASONS for file in main_files):
        return SummaryStatus.NO_DOCUMENTS
    return SummaryStatus.FAILED


def is_edital_read(files: list[TenderFile]) -> bool:
    return any(file.role is FileRole.EDITAL for file in files) and all(
        file.status is FileStatus.READ
        for file in files
        if file.role in (FileRole.EDITAL, FileRole.AMENDMENT)
    )


def is_partial(files: list[TenderFile]) -> bool:
    return any(file.reason not in (None, UnreadReason.NOT_TENDER_DOCUMENT) for file in files)


def has_outage(files: list[TenderFile]) -> bool:
    return any(file.reason is UnreadReason.PORTAL_UNAVAILABLE for file in files)


def can_retry(status: SummaryStatus, files: list[TenderFile]) -> bool:
    return status is SummaryStatus.FAILED or any(file.reason in RETRYABLE_REASONS for file in files)
