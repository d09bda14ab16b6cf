"""Recognizes a question about winning prices, and retrieves the prices that answer it."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from certame.chat.mentions import parse_item_numbers, split_states
from certame.chat.ranking import extract_subject_words, rank_texts
from certame.chat.retrieval import References, list_notice_items
from certame.chat.schemas import Citation
from certame.core.formatting import shorten_text
from certame.core.text import fold_accents
from certame.matching.feed import get_matched_item_numbers
from certame.notices.models import Notice, NoticeItem
from certame.prices.schemas import MAX_QUERY_LENGTH, ItemPrice, PriceFilters, PriceSummary
from certame.prices.search import summarize_search
from certame.prices.service import price_items

ITEM_COUNT = 5
PRODUCT_COUNT = 3
MAX_TITLE_LENGTH = 60
# The patterns match words without accents.
PRICE_PATTERN = re.compile(
    r"\b(?:precos?|prices?|descontos?|discounts?|winning bid|how much (?:should|to|do|did)"
    r"|(?:por|com) quanto|quanto (?:\w+ ){0,2}(?:cobr|ofert|oferec|cot[aeo]|lanc)\w*"
    r"|(?:lances?|valor(?:es)?) (?:\w+ ){0,3}(?:ganh\w+|vence(?:r|dor\w*)?|provave\w+|dar|dou))\b"
)
# With a tender attached, these ask for its estimated value.
COST_PATTERN = re.compile(r"\b(?:quanto (?:\w+ ){0,2}(?:custa|sai|paga)\w*|how much|costs?)\b")
# These are about the tender's rules.
CLAUSE_PATTERN = re.compile(
    r"\b(?:(?:registros?|propostas?|tomadas?|planilhas?) de precos?|menor preco|maior desconto"
    r"|reajust\w+|inexequi\w+|price (?:regist|adjust)\w+|lowest price)\b"
)
PHRASING_PATTERN = re.compile(
    r"\b(?:medi[ao]|provave\w+|vence\w*|ganh\w+|praticad\w+|pag\w+|homologad\w+|historico|usual"
    r"|habitual|ultim\w+|mercado|governo|sugere|costuma\w*|ite[mn]s?|produtos?|ideal|melhor|valor"
    r"|average|likely|typical|win\w*|paid|bid|government|history|does|should|products?)\b"
)


@dataclass(frozen=True)
class PricedNoticeItem:
    item: NoticeItem
    price: ItemPrice
    citation: Citation


@dataclass(frozen=True)
class ProductPrice:
    query: str
    ufs: list[str]
    summary: PriceSummary
    citation: Citation


def is_price_question(text: str, references: References) -> bool:
    words = fold_accents(text)
    if CLAUSE_PATTERN.search(words):
        return False
    if references.notice:
        return bool(PRICE_PATTERN.search(words))
    has_product = bool(references.catalog_items or _extract_product(words))
    return has_product and bool(PRICE_PATTERN.search(words) or COST_PATTERN.search(words))


def retrieve_item_prices(
    session: Session, org_id: UUID, notice: Notice, text: str
) -> list[PricedNoticeItem]:
    """Price the items that `text` names, or else the organization's, or else the first ones."""
    items = list_notice_items(session, notice)
    if numbers := parse_item_numbers(text):
        items = [item for item in items if item.number in numbers]
    elif indexes := rank_texts(
        _extract_product(fold_accents(text)), [item.description for item in items], ITEM_COUNT
    ):
        items = [items[index] for index in indexes]
    else:
        matched_numbers = get_matched_item_numbers(session, org_id, notice.id)
        items = [item for item in items if item.number in matched_numbers] or items
    items = items[:ITEM_COUNT]
    prices = price_items(session, org_id, notice, items)
    return [
        PricedNoticeItem(item, price, _cite_item(notice, item))
        for item, price in zip(items, prices, strict=True)
    ]


def retrieve_product_prices(
    session: Session, text: str, references: References
) -> list[ProductPrice]:
    """Summarize the awards of the attached catalog items, or else of the product in `text`."""
    ufs, words = split_states(fold_accents(text))
    names = [item.name for item in references.catalog_items] or [_extract_product(words)]
    prices = []
    for name in names[:PRODUCT_COUNT]:
        summary = summarize_search(session, PriceFilters(q=name[:MAX_QUERY_LENGTH], uf=ufs))
        query = summary.corrected_query or name
        citation = Citation(title=shorten_text(query, MAX_TITLE_LENGTH), price_query=query)
        prices.append(ProductPrice(query, ufs, summary, citation))
    return prices


def _extract_product(words: str) -> str:
    for pattern in (PRICE_PATTERN, COST_PATTERN, PHRASING_PATTERN):
        words = pattern.sub(" ", words)
    return " ".join(extract_subject_words(words))


def _cite_item(notice: Notice, item: NoticeItem) -> Citation:
    title = shorten_text(f"Item {item.number} · {item.description}", MAX_TITLE_LENGTH)
    return Citation(title=title, notice_id=notice.id, item_number=item.number)
