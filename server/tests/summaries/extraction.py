from datetime import UTC, datetime

from certame.summaries.amendments import extract_current_facts
from certame.summaries.facts import extract_facts
from certame.summaries.models import FileRole, TenderPage
from certame.summaries.outdated_clauses import find_outdated_clauses
from certame.summaries.required_documents import extract_qualification


def extract_values(*page_texts):
    return {field: fact.value for field, fact in extract_facts(page_texts).items()}


def build_page(text, role="edital", day=None, title=None):
    return TenderPage(
        text=text,
        role=FileRole(role),
        attachment_title=title or role,
        published_at=day and datetime(2027, 1, day, 12, tzinfo=UTC),
    )


def extract_from_files(*pages):
    """Each page is a file of its own."""
    for index, page in enumerate(pages):
        page.file_index = index
    return extract_current_facts(pages)


def read_qualification(*pages):
    current = extract_from_files(*pages)
    return extract_qualification(current.revisions, find_outdated_clauses(current, pages))
