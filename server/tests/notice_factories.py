from datetime import timedelta
from decimal import Decimal
from itertools import count

from certame.core.clock import get_now
from certame.notices.models import Notice, NoticeItem, NoticeStatus
from certame.notices.search_vector import build_search_vector
from tests.factories import save_row

notice_numbers = count(1)


def create_notice(session, item_descriptions=(), **values):
    """Store an open notice that awaits classification and matching."""
    notice_id = values.get("id", f"46634101000115-1-{next(notice_numbers):06d}/2027")
    defaults = {
        "id": notice_id,
        "group_id": notice_id,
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
    notice.search_vector = build_search_vector(notice.object, notice.agency, item_descriptions)
    save_row(session, notice)
    for number, description in enumerate(item_descriptions, start=1):
        session.add(NoticeItem(notice_id=notice_id, number=number, description=description))
    session.commit()
    return notice
