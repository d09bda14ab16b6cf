from datetime import timedelta
from decimal import Decimal
from itertools import count

from sqlalchemy import update

from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeItem, NoticeStatus, Tender
from certame.notices.search_vector import index_notice
from certame.search.vocabulary import record_words
from tests.factories import get_tender_id, save_row

notice_numbers = count(1)


def create_notice(session, item_descriptions=(), **values):
    """Store an open notice that awaits classification and matching."""
    notice_id = values.get("id", f"46634101000115-1-{next(notice_numbers):06d}/2027")
    defaults = {
        "id": notice_id,
        "tender_id": f"tender-of-{notice_id}",
        "portal": "PNCP",
        "number": "10/2027",
        "title": "Materiais de limpeza",
        "object": "Aquisição de materiais de limpeza",
        "agency": "Município de Botucatu",
        "uf": "SP",
        "municipality": "Botucatu",
        "municipality_code": "3507506",
        "modality": "Pregão eletrônico",
        "modality_code": 6,
        "estimated_value": Decimal("100000.00"),
        "status": NoticeStatus.OPEN,
        "published_at": get_now() - timedelta(days=1),
        "proposal_deadline": get_now() + timedelta(days=10),
        "item_count": len(item_descriptions) or None,
        "fetched_at": get_now(),
    }
    notice = Notice(**defaults | values)
    index_notice(notice, item_descriptions)
    record_words(session, {notice: item_descriptions})
    if notice.is_listed is not False:
        _list_notice(session, notice)
    save_row(session, notice)
    for number, description in enumerate(item_descriptions, start=1):
        session.add(NoticeItem(notice_id=notice_id, number=number, description=description))
    session.commit()
    return notice


def create_duplicate(session, notice_id, *, is_listed=False, **values):
    """Store another notice of the tender of `notice_id`."""
    tender_id = get_tender_id(session, notice_id)
    return create_notice(session, tender_id=tender_id, is_listed=is_listed, **values)


def _list_notice(session, notice):
    session.execute(update(Notice).filter_by(tender_id=notice.tender_id).values(is_listed=False))
    session.merge(Tender(id=notice.tender_id, notice_id=notice.id))
    session.flush()
