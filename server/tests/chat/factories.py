from sqlalchemy import select

from certame.notices.models import Notice
from certame.summaries.models import SummaryStatus, TenderPage, TenderSummary
from certame.summaries.service import ATTACHMENTS_DIGEST
from tests.factories import get_tender_id, save_row

FILE = {"attachment_id": "1", "attachment_title": "Edital", "entry_name": None}


def create_page(session, notice_id, page, text, **values):
    tender_id = get_tender_id(session, notice_id)
    row = TenderPage(tender_id=tender_id, index=page, page=page, text=text, **FILE, **values)
    save_row(session, row)


def build_fact(field, value):
    return {
        "field": field,
        "value": value,
        "is_business_days": False,
        "passage": "Texto da cláusula.",
        "pages": [FILE | {"page": 5}],
    }


def build_amendment(field, previous_value):
    previous = build_fact(field, previous_value) | {"pages": [FILE | {"page": 9}]}
    page = FILE | {"attachment_id": "2", "attachment_title": "Errata", "page": 1}
    return {"field": field, "passage": "Leia-se: a combinar.", "page": page, "previous": previous}


def build_required_document(requirement):
    return {"requirement": requirement, "passage": "Apresentar.", "pages": [FILE | {"page": 37}]}


def create_summary(session, notice, *, is_partial=False, **values):
    edital = FILE | {
        "role": "edital",
        "status": "partly_read" if is_partial else "read",
        "reason": "illegible" if is_partial else None,
        "page_count": 40,
        "read_page_count": 20 if is_partial else 40,
        "ocr_page_count": 0,
    }
    digest = session.scalar(select(ATTACHMENTS_DIGEST).where(Notice.id == notice.id))
    defaults = {
        "tender_id": notice.tender_id,
        "status": SummaryStatus.READY,
        "attachments_digest": digest,
        "files": [edital],
        "is_partial": is_partial,
    }
    save_row(session, TenderSummary(**defaults | values))
