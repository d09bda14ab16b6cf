from certame.core.schemas import ResponseModel
from certame.summaries.findings import FactField
from certame.summaries.models import SummaryStatus


class PageReference(ResponseModel):
    attachment_id: str
    attachment_title: str
    entry_name: str | None
    page: int


class TenderFact(ResponseModel):
    field: FactField
    value: bool | int
    is_business_days: bool
    passage: str
    # The page of `passage` comes first.
    pages: list[PageReference]


class TenderSummaryResponse(ResponseModel):
    status: SummaryStatus
    # A field that is absent was not found.
    facts: list[TenderFact] = []
    page_count: int = 0
    unreadable_page_count: int = 0
    is_partial: bool = False
    # The checklist requirements that the facts call for.
    required_doc_types: list[str] = []
