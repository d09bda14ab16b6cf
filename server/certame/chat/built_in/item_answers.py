"""Answers about a tender's items."""

from uuid import UUID

from sqlalchemy.orm import Session

from certame.chat.built_in.topics import Question
from certame.chat.built_in.writer import AnswerWriter
from certame.chat.mentions import parse_item_numbers
from certame.chat.ranking import rank_texts
from certame.chat.retrieval import cite_notice, list_notice_items
from certame.core.formatting import shorten_text
from certame.matching.feed import get_matched_item_numbers
from certame.notices.models import Notice, NoticeItem

ITEM_COUNT = 8
MAX_DESCRIPTION_LENGTH = 140


def write_items(session: Session, writer: AnswerWriter, notice: Notice, question: Question) -> None:
    items = list_notice_items(session, notice)
    if not items:
        writer.add_text("items.unknown", cite_notice(notice))
    elif numbers := parse_item_numbers(question.text):
        _write_entries(writer, notice, [item for item in items if item.number in numbers])
        for number in sorted(numbers - {item.number for item in items})[:ITEM_COUNT]:
            writer.add_text("items.absent", number=number)
    elif not write_named_items(session, writer, notice, question):
        writer.add_text("items.all", count=len(items))
        _write_entries(writer, notice, items)


def write_named_items(
    session: Session, writer: AnswerWriter, notice: Notice, question: Question
) -> bool:
    """Write the items that have the question's words, and return whether there is one."""
    items = list_notice_items(session, notice)
    descriptions = [item.description for item in items]
    indexes = rank_texts(" ".join(question.other_words), descriptions, len(items))
    if indexes:
        writer.add_text("items.named")
        _write_entries(writer, notice, [items[index] for index in indexes])
    return bool(indexes)


def write_matched_items(
    session: Session, writer: AnswerWriter, org_id: UUID, notice: Notice
) -> None:
    numbers = get_matched_item_numbers(session, org_id, notice.id)
    items = list_notice_items(session, notice)
    if matched_items := [item for item in items if item.number in numbers]:
        writer.add_text("items.matched", count=len(matched_items), total=len(items))
        _write_entries(writer, notice, matched_items)
    else:
        writer.add_text("items.none_matched" if items else "items.unknown", cite_notice(notice))


def _write_entries(writer: AnswerWriter, notice: Notice, items: list[NoticeItem]) -> None:
    for item in items[:ITEM_COUNT]:
        description = shorten_text(item.description, MAX_DESCRIPTION_LENGTH)
        details = [writer.format_text("formats.plain", text=description)]
        if item.quantity is not None:
            unit = item.unit or ""
            details.append(writer.format_text("items.quantity", count=item.quantity, unit=unit))
        if item.unit_value:
            price = writer.format_money(item.unit_value)
            details.append(writer.format_text("items.unit_value", price=price))
        if item.is_cancelled:
            details.append(writer.format_text("items.cancelled"))
        writer.add_entry(f"Item {item.number}", details, cite_notice(notice))
    if len(items) > ITEM_COUNT:
        writer.add_text("items.more", count=len(items) - ITEM_COUNT)
