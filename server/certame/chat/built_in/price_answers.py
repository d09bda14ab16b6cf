"""Answers about the likely price of a tender's items, and the awarded prices of a product."""

from decimal import Decimal

from certame.chat.built_in.writer import AnswerWriter, Markdown
from certame.chat.price_questions import PricedNoticeItem, ProductPrice
from certame.core.formatting import shorten_text

MAX_DESCRIPTION_LENGTH = 80


def write_item_prices(writer: AnswerWriter, entries: list[PricedNoticeItem]) -> None:
    writer.add_text("prices.items" if entries else "prices.no_items")
    for entry in entries:
        description = shorten_text(entry.item.description, MAX_DESCRIPTION_LENGTH)
        details = [writer.format_text("formats.plain", text=description)]
        if prediction := entry.price.prediction:
            amounts = (prediction.price, prediction.lower_price, prediction.upper_price)
            details.append(_describe_range(writer, "prices.likely", *amounts))
            details += _describe_discount(writer, prediction.usual_discount)
            count = entry.price.comparable_count
            key = "prices.comparables" if count else "prices.no_comparables"
            details.append(writer.format_text(key, count=count))
        else:
            details.append(writer.format_text(f"prices.{entry.price.no_prediction_reason}"))
        writer.add_entry(f"Item {entry.item.number}", details, entry.citation)


def write_product_prices(writer: AnswerWriter, entries: list[ProductPrice]) -> None:
    for entry in entries:
        summary = entry.summary
        terms = ", ".join([entry.query, *entry.ufs])
        if not (summary.median_price and summary.lower_price and summary.upper_price):
            citation = entry.citation if summary.award_count else None
            writer.add_text("prices.too_few_awards", citation, query=terms)
            continue
        amounts = (summary.median_price, summary.lower_price, summary.upper_price)
        details = [
            _describe_range(writer, "prices.median", *amounts),
            *_describe_discount(writer, summary.usual_discount),
            writer.format_text("prices.awards", count=summary.units[0].award_count),
        ]
        writer.add_text("prices.product", query=terms)
        writer.add_entry(summary.units[0].unit, details, entry.citation)


def _describe_range(writer: AnswerWriter, key: str, *amounts: Decimal) -> Markdown:
    price, lower, upper = map(writer.format_unit_price, amounts)
    return writer.format_text(key, price=price, lower=lower, upper=upper)


def _describe_discount(writer: AnswerWriter, discount: float | None) -> list[Markdown]:
    percent = round((discount or 0) * 100)
    return [writer.format_text("prices.discount", percent=percent)] if percent else []
