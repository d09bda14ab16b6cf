"""What the model learns about each kind of row. A field that is not listed is never sent."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from certame.catalog.models import CatalogItem
from certame.chat.passages import Passage
from certame.chat.price_questions import PricedNoticeItem, ProductPrice
from certame.chat.retrieval import cite_document, cite_notice
from certame.chat.schemas import Citation
from certame.core.clock import BRASILIA_TIMEZONE, get_today
from certame.core.formatting import shorten_text
from certame.notices.models import Notice, NoticeItem
from certame.notices.schemas import NoticeSummary
from certame.summaries.schemas import FactAmendment, TenderFact
from certame.vault.expiry import get_expiry_status
from certame.vault.models import Document


class SourceKind(StrEnum):
    NOTICE = "notice"
    NOTICE_ITEM = "notice_item"
    LIKELY_WINNING_PRICE = "likely_winning_price"
    AWARDED_PRICES = "awarded_prices"
    TENDER_FACT = "tender_fact"
    TENDER_PASSAGE = "tender_passage"
    REQUIRED_DOCUMENTS = "required_documents"
    SEARCH_RESULT = "search_result"
    FEED_MATCH = "feed_match"
    BOARD_CARD = "board_card"
    CATALOG_ITEM = "catalog_item"
    VAULT_DOCUMENT = "vault_document"


@dataclass(frozen=True)
class Source:
    kind: SourceKind
    fields: dict[str, object]
    citation: Citation | None = None


def build_notice_source(
    kind: SourceKind, notice: Notice | NoticeSummary, **extra_fields: object
) -> Source:
    fields = {
        "title": notice.title,
        "agency": notice.agency,
        "uf": notice.uf,
        "status": notice.status,
        "value_brl": notice.estimated_value,
        "proposal_deadline": format_instant(notice.proposal_deadline),
    }
    return Source(kind, fields | extra_fields, cite_notice(notice))


def build_item_source(notice: Notice, item: NoticeItem) -> Source:
    return Source(SourceKind.NOTICE_ITEM, _build_item_fields(item), cite_notice(notice))


def _build_item_fields(item: NoticeItem) -> dict[str, object]:
    return {
        "number": item.number,
        "description": shorten_text(item.description, 160),
        "quantity": item.quantity,
        "unit": item.unit,
        "unit_value_brl": item.unit_value,
        "cancelled": item.is_cancelled or None,
    }


def build_item_price_source(entry: PricedNoticeItem) -> Source:
    fields = _build_item_fields(entry.item) | {
        "comparable_count": entry.price.comparable_count,
        "no_prediction_reason": entry.price.no_prediction_reason,
    }
    if prediction := entry.price.prediction:
        fields |= {
            "predicted_price_brl": prediction.price,
            "range_80_percent_brl": [prediction.lower_price, prediction.upper_price],
            "usual_discount": prediction.usual_discount,
        }
    return Source(SourceKind.LIKELY_WINNING_PRICE, fields, entry.citation)


def build_product_price_source(entry: ProductPrice) -> Source:
    summary = entry.summary
    fields: dict[str, object] = {
        "product": entry.query,
        "ufs": entry.ufs or None,
        "unit": summary.unit,
        "award_count": summary.units[0].award_count if summary.units else 0,
        "median_price_brl": summary.median_price,
        "percentile_10_brl": summary.lower_price,
        "percentile_90_brl": summary.upper_price,
        "usual_discount": summary.usual_discount,
    }
    return Source(SourceKind.AWARDED_PRICES, fields, entry.citation)


def build_fact_source(notice: Notice, fact: TenderFact) -> Source:
    fields = {
        "fact": fact.field,
        "value": fact.value,
        "business_days": fact.is_business_days or None,
        "page": fact.pages[0].page,
    }
    return Source(SourceKind.TENDER_FACT, fields, cite_notice(notice, fact.pages[0]))


def build_amendment_source(notice: Notice, amendment: FactAmendment) -> Source:
    text = shorten_text(amendment.passage, 300)
    return build_passage_source(notice, Passage(amendment.page, text, is_amendment=True))


def build_passage_source(notice: Notice, passage: Passage) -> Source:
    fields: dict[str, object] = {
        "page": passage.page.page,
        "amendment": passage.is_amendment or None,
        "outdated": passage.is_outdated or None,
        "text": passage.text,
    }
    return Source(SourceKind.TENDER_PASSAGE, fields, cite_notice(notice, passage.page))


def build_catalog_source(item: CatalogItem) -> Source:
    description = shorten_text(item.description, 160)
    return Source(
        SourceKind.CATALOG_ITEM, {"name": item.name, "description": description, "unit": item.unit}
    )


def build_document_source(document: Document) -> Source:
    fields: dict[str, object] = {
        "title": document.title,
        "expires_at": format_date(document.expires_at),
        "status": get_expiry_status(document.expires_at, get_today()),
        # The reason comes from the file's content, which is never sent.
        "unacceptable": document.is_flagged or None,
    }
    return Source(SourceKind.VAULT_DOCUMENT, fields, cite_document(document))


def format_instant(instant: datetime | None) -> str | None:
    return f"{instant.astimezone(BRASILIA_TIMEZONE):%d/%m/%Y %H:%M}" if instant else None


def format_date(day: date | None) -> str | None:
    return f"{day:%d/%m/%Y}" if day else None
