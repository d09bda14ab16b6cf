"""Reads the tender documents among a notice's files, and records what it left out."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import partial

from certame.core.ports.attachments import AttachmentDownloader
from certame.core.unreadable_files import UnreadableFileError, UnreadReason
from certame.notices.schemas import Attachment
from certame.summaries.file_roles import classify_heading
from certame.summaries.models import FileRole, TenderPage
from certame.summaries.page_reading import FilePages, ReadingBudget, read_file_pages
from certame.summaries.schemas import FileStatus, ReadingProgress, TenderFile
from certame.summaries.source_files import SourceFile, describe_attachment, open_attachment

MAX_DOWNLOAD_COUNT = 20
# Each role has its own limits, so that long annexes never displace an edital or an amendment.
MAX_PAGE_COUNT = 400
TIMEOUT_SECONDS_BY_ROLE = {FileRole.EDITAL: 900, FileRole.AMENDMENT: 300, FileRole.ANNEX: 240}
READING_ORDER = (FileRole.EDITAL, FileRole.AMENDMENT, FileRole.ANNEX)
# A process file can open with another paper, so a heading demotes only a short edital.
MAX_MISLABELLED_PAGE_COUNT = 15
MIN_UNNAMED_EDITAL_PAGE_COUNT = 5
MISSING_DATE = datetime.min.replace(tzinfo=UTC)

ProgressListener = Callable[[ReadingProgress], None]


@dataclass
class TenderText:
    # Both are ordered by role, then by date. A page's `file_index` points into `files`.
    files: list[TenderFile] = field(default_factory=list)
    pages: list[TenderPage] = field(default_factory=list)


def read_tender_text(
    downloader: AttachmentDownloader,
    attachments: list[Attachment],
    on_progress: ProgressListener = lambda _progress: None,
) -> TenderText:
    budgets = {
        role: ReadingBudget(MAX_PAGE_COUNT, seconds)
        for role, seconds in TIMEOUT_SECONDS_BY_ROLE.items()
    }
    files: list[SourceFile] = []
    for index, attachment_file in enumerate(
        _sort_for_reading(map(describe_attachment, attachments))
    ):
        if attachment_file.role in READING_ORDER and index < MAX_DOWNLOAD_COUNT:
            on_progress(ReadingProgress(file_name=attachment_file.attachment.title))
            opened_files = open_attachment(downloader, attachment_file)
        else:
            opened_files = [attachment_file]
        for file in _sort_for_reading(opened_files):
            _read_file(file, budgets, on_progress)
            # Releases the archive that it refers to.
            file.read_content = None
            files.append(file)
    return _build_tender_text(files)


def _sort_for_reading(files: Iterable[SourceFile]) -> list[SourceFile]:
    order = [*READING_ORDER, FileRole.MINUTES, FileRole.OTHER]
    return sorted(files, key=lambda file: (order.index(file.role), not file.is_role_named))


def _read_file(
    file: SourceFile, budgets: dict[FileRole, ReadingBudget], on_progress: ProgressListener
) -> None:
    if file.role in READING_ORDER and file.pages.reason is None:
        budget = budgets[file.role]
        if file.read_content is None or budget.is_exhausted:
            file.pages.reason = UnreadReason.OVER_LIMIT
            return
        report_progress = partial(_report_progress, on_progress, file)
        report_progress(0, 0)
        try:
            file.pages = read_file_pages(file.read_content(), budget, report_progress)
        except UnreadableFileError as error:
            file.pages.reason = error.reason
        file.role = _decide_role(file)
    if file.role not in READING_ORDER:
        file.pages = FilePages(reason=UnreadReason.NOT_TENDER_DOCUMENT)


def _report_progress(
    on_progress: ProgressListener, file: SourceFile, finished_count: int, ocr_page_count: int
) -> None:
    on_progress(
        ReadingProgress(
            file_name=(file.entry_name or "").rpartition("/")[2] or file.attachment.title,
            finished_ocr_page_count=finished_count,
            ocr_page_count=ocr_page_count,
        )
    )


def _decide_role(file: SourceFile) -> FileRole:
    heading_role = classify_heading(file.pages.texts[1].text) if 1 in file.pages.texts else None
    if heading_role is None:
        return file.role
    if file.role is FileRole.EDITAL:
        is_short = file.pages.page_count <= MAX_MISLABELLED_PAGE_COUNT
        is_mislabelled = heading_role is FileRole.MINUTES or (
            is_short and heading_role in (FileRole.AMENDMENT, FileRole.OTHER)
        )
        return heading_role if is_mislabelled else file.role
    # Short papers of every kind cite the edital's number in their heading.
    if heading_role is FileRole.EDITAL and file.pages.page_count < MIN_UNNAMED_EDITAL_PAGE_COUNT:
        return file.role
    return file.role if file.is_role_named else heading_role


def _build_tender_text(files: list[SourceFile]) -> TenderText:
    roles = list(FileRole)
    files = sorted(
        files,
        key=lambda file: (roles.index(file.role), file.attachment.published_at or MISSING_DATE),
    )
    tender_text = TenderText()
    for file_index, file in enumerate(files):
        tender_text.files.append(_describe_result(file))
        for page_number, page in sorted(file.pages.texts.items()):
            tender_text.pages.append(
                TenderPage(
                    index=len(tender_text.pages),
                    attachment_id=file.attachment.id,
                    attachment_title=file.attachment.title,
                    entry_name=file.entry_name,
                    file_index=file_index,
                    role=file.role,
                    published_at=file.attachment.published_at,
                    page=page_number,
                    text=page.text,
                    is_ocr=page.is_ocr,
                )
            )
    return tender_text


def _describe_result(file: SourceFile) -> TenderFile:
    pages = file.pages
    if pages.reason is None:
        status = FileStatus.READ
    else:
        status = FileStatus.PARTLY_READ if pages.texts else FileStatus.NOT_READ
    return TenderFile(
        attachment_id=file.attachment.id,
        attachment_title=file.attachment.title,
        entry_name=file.entry_name,
        role=file.role,
        status=status,
        reason=pages.reason,
        page_count=pages.page_count,
        read_page_count=len(pages.texts),
        ocr_page_count=sum(page.is_ocr for page in pages.texts.values()),
    )
