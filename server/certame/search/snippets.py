"""Finds and cuts the passage that explains why a notice is among the results."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from sqlalchemy import Connection, text

from certame.notices.search_vector import ITEM_POSITION_COUNT, ITEM_PREFIX
from certame.search.query import list_lexemes
from certame.search.schemas import SearchSnippet, TextRange
from certame.search.tsqueries import Operand

LEADING_CONTEXT_LENGTH = 16
MAX_SNIPPET_LENGTH = 120

# A document can have 50,000 lexemes. Marking the queried ones with a weight and keeping that weight
# is the only way to read their positions without unnesting them all.
SELECT_POSITIONS = text("""
    SELECT notices.id, parts.number, entries.lexeme, entries.positions
    FROM notices,
        unnest(coalesce(search_parts, ARRAY[search_vector]))
            WITH ORDINALITY parts(document, number),
        unnest(ts_filter(setweight(parts.document, 'A', CAST(:lexemes AS text[])), '{a}')) entries
    WHERE notices.id = ANY(:notice_ids)
""")
SELECT_ITEMS = text(f"""
    SELECT targets.notice_id, items.number, items.description
    FROM unnest(CAST(:notice_ids AS text[]), CAST(:positions AS int[]))
            targets(notice_id, position),
        LATERAL (
            SELECT number, description, is_cancelled, row_number() OVER (ORDER BY number) AS rank
            FROM notice_items WHERE notice_id = targets.notice_id
        ) items
    WHERE (items.rank - 1) % {ITEM_POSITION_COUNT} + 1 = targets.position AND NOT items.is_cancelled
    ORDER BY items.number
""")

# The part of a document, and the position of an item in it.
ItemSlot = tuple[int, int]


def build_snippet(
    text: str, ranges: list[TextRange], offset: int, item_number: int | None
) -> SearchSnippet:
    """Return the whole words of `text` around the range that contains `offset`."""
    main_range = next(text_range for text_range in ranges if text_range.end > offset)
    start = max(main_range.start - LEADING_CONTEXT_LENGTH, 0)
    if start > 0:
        start = text.find(" ", start - 1, main_range.start) + 1 or main_range.start
    end = len(text)
    if end > start + MAX_SNIPPET_LENGTH:
        end = max(text.rfind(" ", start, start + MAX_SNIPPET_LENGTH), main_range.end)
    prefix = "…" if start > 0 else ""
    suffix = "…" if end < len(text) else ""
    shift = len(prefix) - start
    highlights = [
        TextRange(start=max(text_range.start, start) + shift, end=min(text_range.end, end) + shift)
        for text_range in ranges
        if text_range.start < end and text_range.end > start
    ]
    passage = prefix + text[start:end].replace("\n", " ") + suffix
    return SearchSnippet(item_number=item_number, text=passage, highlights=highlights)


def fetch_candidate_items(
    connection: Connection,
    operands: Sequence[Operand],
    shown_operands_by_id: Mapping[str, set[Operand]],
) -> Sequence[tuple[str, int, str]]:
    """Return `(notice_id, number, description)` of the item that adds most to what each one shows.

    Items far apart share a position, so a notice can have several candidates.
    """
    spellings = [
        (operand, [ITEM_PREFIX + lexeme for lexeme in list_lexemes(term)])
        for operand in operands
        for term in operand.terms
    ]
    parameters = {
        "notice_ids": list(shown_operands_by_id),
        "lexemes": list({lexeme for _, lexemes in spellings for lexeme in lexemes}),
    }
    slots_by_id: dict[str, dict[str, set[ItemSlot]]] = defaultdict(lambda: defaultdict(set))
    for notice_id, part, lexeme, positions in connection.execute(
        SELECT_POSITIONS, parameters
    ).all():
        slots_by_id[notice_id][lexeme].update((part, position) for position in positions)
    positions_by_id = {
        notice_id: slot[1]
        for notice_id, slots in slots_by_id.items()
        if (slot := _choose_slot(spellings, slots, shown_operands_by_id[notice_id]))
    }
    if not positions_by_id:
        return []
    targets = {"notice_ids": list(positions_by_id), "positions": list(positions_by_id.values())}
    return connection.execute(SELECT_ITEMS, targets).all()


def _choose_slot(
    spellings: list[tuple[Operand, list[str]]],
    slots_by_lexeme: dict[str, set[ItemSlot]],
    shown_operands: set[Operand],
) -> ItemSlot | None:
    """Return the first slot with the most new operands, and then with the most spellings."""
    operands_by_slot: dict[ItemSlot, list[Operand]] = defaultdict(list)
    for operand, lexemes in spellings:
        for slot in set.intersection(*(slots_by_lexeme[lexeme] for lexeme in lexemes)):
            operands_by_slot[slot].append(operand)
    scores = {
        slot: (len(set(operands) - shown_operands), len(operands))
        for slot, operands in sorted(operands_by_slot.items(), key=lambda entry: entry[0])
        if not shown_operands.issuperset(operands)
    }
    return max(scores, key=scores.__getitem__, default=None)
