"""Keeps the search documents of stored notices, and the search vocabulary, current."""

from collections.abc import Mapping

from sqlalchemy.orm import Session

from certame.ingestion.items import load_items
from certame.ingestion.records import ItemRecord
from certame.notices.models import Notice
from certame.notices.search_vector import index_notice
from certame.search.vocabulary import record_words


def reindex_notices(session: Session, items_by_notice: Mapping[Notice, list[ItemRecord]]) -> None:
    # A cancelled item keeps its index, which is its position in the search vector.
    descriptions_by_notice = {
        notice: ["" if item.is_cancelled else item.description for item in items]
        for notice, items in items_by_notice.items()
    }
    for notice, descriptions in descriptions_by_notice.items():
        index_notice(notice, descriptions)
    record_words(session, descriptions_by_notice)


def reindex_stored_notices(session: Session, notices: list[Notice]) -> None:
    items_by_id = load_items(session, [notice.id for notice in notices])
    reindex_notices(session, {notice: items_by_id[notice.id] for notice in notices})
