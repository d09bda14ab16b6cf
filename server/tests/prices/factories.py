from decimal import Decimal

from certame.notices.models import NoticeItem
from certame.prices.indexing import index_awards
from tests.award_factories import build_award
from tests.factories import save_row
from tests.notice_factories import create_notice

DETERGENT = "Detergente líquido neutro, frasco de 500 ml"


def store_awards(session, prices, **values):
    """Store and index one award, of its own purchase, for each of `prices`."""
    awards = [build_award(unit_price=Decimal(price), **values) for price in prices]
    session.add_all(awards)
    session.flush()
    index_awards(session)
    session.commit()
    return awards


def store_discounts(session, prices=("70", "75", "80") * 12, **values):
    """Store enough awards of another product, each estimated at R$ 100, to know the discounts."""
    defaults = {"description": "Cadeira giratória", "unit": "UN", "unit_estimate": Decimal(100)}
    return store_awards(session, prices, **defaults | values)


def create_item(session, notice=None, **values):
    notice = notice or create_notice(session, item_count=1)
    defaults = {
        "notice_id": notice.id,
        "number": 1,
        "description": DETERGENT,
        "unit": "Frasco 500 ML",
        "quantity": Decimal(100),
    }
    return save_row(session, NoticeItem(**defaults | values))
