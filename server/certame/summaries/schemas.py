from enum import StrEnum

from certame.core.schemas import ResponseModel
from certame.core.unreadable_files import UnreadReason
from certame.search.schemas import TextRange
from certame.summaries.findings import FactField
from certame.summaries.models import FileRole, SummaryStatus
from certame.vault.requirements import Requirement


class PageReference(ResponseModel):
    attachment_id: str
    attachment_title: str
    entry_name: str | None
    page: int
    is_ocr: bool = False


class TenderFact(ResponseModel):
    field: FactField
    value: bool | int
    is_business_days: bool
    passage: str
    # The page of `passage` comes first.
    pages: list[PageReference]


class RequiredDocument(ResponseModel):
    requirement: Requirement
    passage: str
    # The page of `passage` comes first.
    pages: list[PageReference]


class FactAmendment(ResponseModel):
    """The passage of a later file that replaced `previous`, or that put it in doubt."""

    field: FactField
    passage: str
    page: PageReference
    previous: TenderFact


class PageHit(ResponseModel):
    page: PageReference
    text: str
    highlights: list[TextRange]
    # An errata or a republished edital changes the clause that has the words.
    is_outdated: bool


class PageSearchResponse(ResponseModel):
    # The record whose attachments the hits are in.
    notice_id: str
    hits: list[PageHit]
    # The number of matching pages, which can exceed that of `hits`.
    page_count: int


class FileStatus(StrEnum):
    READ = "read"
    PARTLY_READ = "partly_read"
    NOT_READ = "not_read"


class TenderFile(ResponseModel):
    attachment_id: str
    attachment_title: str
    entry_name: str | None
    role: FileRole
    status: FileStatus
    # Null for a file that was read whole.
    reason: UnreadReason | None
    page_count: int
    read_page_count: int
    ocr_page_count: int


class ReadingProgress(ResponseModel):
    file_name: str
    # Both are 0 while no page of that file is being read by OCR.
    finished_ocr_page_count: int = 0
    ocr_page_count: int = 0


class TenderSummaryResponse(ResponseModel):
    status: SummaryStatus
    # The record whose attachments were read. Another record of the tender numbers its own.
    notice_id: str | None = None
    # A field that is absent was not found only if `is_edital_read`.
    facts: list[TenderFact] = []
    # An amended field is absent from `facts` when its new value could not be read.
    amendments: list[FactAmendment] = []
    # Null for a summary that is yet to be read, or to be read again, by this version.
    files: list[TenderFile] | None = None
    # Whether there is an edital, and it and its amendments were read whole.
    is_edital_read: bool = False
    # Whether a new request may read a file that this summary lacks.
    can_retry: bool = False
    progress: ReadingProgress | None = None
    page_count: int = 0
    unreadable_page_count: int = 0
    is_partial: bool = False
    required_documents: list[RequiredDocument] = []
    # The checklist requirements that the facts call for.
    required_doc_types: list[str] = []
