"""Lists and searches the items of one notice."""

import re
from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.orm import Session

from certame.awards.tender_awards import load_tender_awards
from certame.core.database import build_any_condition
from certame.core.pagination import Page, fetch_page
from certame.notice_details.schemas import ItemWinner, NoticeItemResponse
from certame.notices.models import NoticeItem
from certame.notices.tenders import get_listed_notice
from certame.reference.lookup import build_lookup_terms

ITEM_NUMBER_PATTERN = re.compile(r"\s*(?:item\s*)?([0-9]{1,9})\s*", re.IGNORECASE)
# Both cases are listed because the database's locale may not fold accented letters.
LETTER_PATTERNS = {
    ord(letters[0]): f"[{letters}{letters.upper()}]"
    for letters in ("aáàâãª", "eéê", "ií", "oóôõº", "uúü", "cç")
}


def list_items(
    session: Session,
    notice_id: str,
    query: str,
    cursor: str | None,
    limit: int,
    numbers: Collection[int] | None = None,
) -> Page[NoticeItemResponse]:
    """With `numbers`, only those items are listed."""
    notice = get_listed_notice(session, notice_id)
    conditions = [NoticeItem.notice_id == notice.id, _build_query_condition(query)]
    if numbers is not None:
        conditions.append(build_any_condition(NoticeItem.number, numbers))
    page = fetch_page(
        session,
        select(NoticeItem).where(*conditions),
        sort_columns=[NoticeItem.number],
        is_descending=False,
        cursor=cursor,
        limit=limit,
        create_item=NoticeItemResponse.model_validate,
    )
    awards = load_tender_awards(session, notice, [item.number for item in page.items])
    for item in page.items:
        item.winners = list(map(ItemWinner.model_validate, awards.get(item.number, [])))
    return page


def _build_query_condition(query: str) -> ColumnElement[bool]:
    """Match the item with that number, or whose words start with each word of `query`."""
    has_words = and_(true(), *map(_build_word_condition, build_lookup_terms(query)))
    if number_match := ITEM_NUMBER_PATTERN.fullmatch(query):
        return has_words | (NoticeItem.number == int(number_match[1]))
    return has_words


def _build_word_condition(spellings: tuple[str, str]) -> ColumnElement[bool]:
    # The spellings have only letters and digits, so they need no escaping.
    alternatives = "|".join(spelling.strip().translate(LETTER_PATTERNS) for spelling in spellings)
    return NoticeItem.description.regexp_match(rf"\m({alternatives})", flags="i")
