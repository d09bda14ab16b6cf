"""Downloads the tender documents of a notice and reads their pages, within limits."""

import re
import time
from dataclasses import dataclass, field

from certame.attachments.archives import iterate_pdfs
from certame.core.errors import DomainError, UnavailableError
from certame.core.pdf_text import UnreadablePdfError, extract_page_texts
from certame.core.ports.attachments import AttachmentDownloader
from certame.core.text import STOP_WORDS, fold_words
from certame.notices.schemas import Attachment
from certame.summaries.models import TenderPage

MAX_ATTACHMENT_COUNT = 6
MAX_PAGE_COUNT = 400
FILE_TIMEOUT_SECONDS = 30
TOTAL_TIMEOUT_SECONDS = 180
MIN_STOP_WORD_COUNT = 2

# Planning papers, challenges and results discuss terms that are not the tender's own.
OTHER_DOCUMENT_PATTERN = re.compile(
    r"\b(?:etp|estudos? tecnico|dfd|formalizacao d[ae] demanda|riscos?|impugna\w+|esclarecimentos?"
    r"|recursos?|parecer|homologacao|adjudicacao|ata d[ae] sessao|pesquisa de precos?)\b"
)
MAIN_DOCUMENT_PATTERN = re.compile(r"edital|aviso de contratacao|termo de referencia")


@dataclass
class TenderText:
    pages: list[TenderPage] = field(default_factory=list)
    is_partial: bool = False
    # Whether a download failed in a way that another attempt may not.
    can_retry: bool = False


def read_tender_text(downloader: AttachmentDownloader, attachments: list[Attachment]) -> TenderText:
    tender_text = TenderText()
    end_time = time.monotonic() + TOTAL_TIMEOUT_SECONDS
    for attachment in _select_tender_documents(attachments):
        if attachment.url is None or not downloader.can_download(attachment.url):
            continue
        try:
            content = downloader.download(attachment.url)
        except DomainError as error:
            tender_text.is_partial = True
            tender_text.can_retry |= isinstance(error, UnavailableError)
            continue
        for entry_name, pdf_content in iterate_pdfs(content):
            if len(tender_text.pages) >= MAX_PAGE_COUNT or time.monotonic() > end_time:
                tender_text.is_partial = True
                return tender_text
            if not _is_other_document(entry_name or ""):
                _add_pages(tender_text, attachment, entry_name, pdf_content)
    return tender_text


def is_readable_text(text: str) -> bool:
    """Return whether `text` holds Portuguese words, unlike that of a scanned or garbled page."""
    stop_words = [word for word in text.lower().split() if len(word) > 1 and word in STOP_WORDS]
    return len(stop_words) >= MIN_STOP_WORD_COUNT


def _select_tender_documents(attachments: list[Attachment]) -> list[Attachment]:
    main_documents: list[Attachment] = []
    annexes: list[Attachment] = []
    for attachment in attachments:
        label = f"{attachment.type or ''} {attachment.title}"
        if not _is_other_document(label):
            is_main = MAIN_DOCUMENT_PATTERN.search(fold_words(label))
            (main_documents if is_main else annexes).append(attachment)
    return (main_documents + annexes)[:MAX_ATTACHMENT_COUNT]


def _is_other_document(label: str) -> bool:
    return OTHER_DOCUMENT_PATTERN.search(fold_words(label)) is not None


def _add_pages(
    tender_text: TenderText, attachment: Attachment, entry_name: str | None, content: bytes
) -> None:
    remaining_count = MAX_PAGE_COUNT - len(tender_text.pages)
    try:
        page_texts = extract_page_texts(
            content, max_page_count=remaining_count + 1, timeout_seconds=FILE_TIMEOUT_SECONDS
        )
    except UnreadablePdfError:
        tender_text.is_partial = True
        return
    tender_text.is_partial |= len(page_texts) > remaining_count
    for page_number, text in enumerate(page_texts[:remaining_count], start=1):
        tender_text.pages.append(
            TenderPage(
                index=len(tender_text.pages),
                attachment_id=attachment.id,
                attachment_title=attachment.title,
                entry_name=entry_name,
                page=page_number,
                text=text,
            )
        )
