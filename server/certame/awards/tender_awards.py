"""The winners of a tender's items."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, aliased

from certame.awards.models import Award
from certame.core.cnpj import get_cnpj_root
from certame.core.database import build_any_condition
from certame.notices.models import Notice

HAS_AWARDS = exists().where(aliased(Award).purchase_id == Notice.id)


def load_tender_awards(
    session: Session, notice: Notice, item_numbers: Collection[int] | None = None
) -> dict[int, list[Award]]:
    """Return the awards by item number, in the portal's order. An item with none is absent."""
    # The tender's records repeat the same awards, so one is read: `notice` if it has any.
    purchase_id = (
        select(Notice.id)
        .where(Notice.tender_id == notice.tender_id, HAS_AWARDS)
        .order_by(Notice.id != notice.id, Notice.id)
        .limit(1)
        .scalar_subquery()
    )
    statement = select(Award).where(Award.purchase_id == purchase_id)
    if item_numbers is not None:
        statement = statement.where(build_any_condition(Award.item_number, item_numbers))
    awards_by_number = defaultdict(list)
    for award in session.scalars(statement.order_by(Award.item_number, Award.result_number)):
        awards_by_number[award.item_number or 0].append(award)
    return dict(awards_by_number)


def is_won_by(award: Award, cnpj: str) -> bool:
    """A branch wins for its whole company."""
    return get_cnpj_root(award.supplier_cnpj or "") == get_cnpj_root(cnpj)
