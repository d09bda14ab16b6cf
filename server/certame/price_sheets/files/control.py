"""The hidden cell of an exported row, which tells the cells that were edited afterwards.

It holds a digest of the row's identity and one of each exported value. It travels with the row
through sorting, copying and saving as CSV.
"""

from base64 import b32encode
from decimal import Decimal
from hashlib import blake2b
from uuid import UUID

from certame.price_sheets.files.columns import IMPORTED_FIELDS
from certame.price_sheets.schemas import LineValues
from certame.spreadsheets.tables import convert_cell

DIGEST_LENGTH = 6


def format_value(value: object) -> str:
    """Return a text that is equal for values which differ only in spaces or trailing zeros."""
    return f"{value.normalize():f}" if isinstance(value, Decimal) else convert_cell(value)


def compute_digest(value: object) -> str:
    digest = blake2b(format_value(value).encode(errors="replace"), digest_size=5).digest()
    return b32encode(digest).decode()[:DIGEST_LENGTH]


def build_control(opportunity_id: UUID, line: LineValues) -> str:
    digests = (compute_digest(getattr(line, field)) for field in IMPORTED_FIELDS)
    return _build_prefix(opportunity_id, line.item_number) + "".join(digests)


def read_control(opportunity_id: UUID, item_number: int, cell: str) -> dict[str, str] | None:
    """Return each field's digest, or None if `cell` was not exported for this card and item."""
    prefix = _build_prefix(opportunity_id, item_number)
    digests = cell.removeprefix(prefix)
    if not cell.startswith(prefix) or len(digests) != DIGEST_LENGTH * len(IMPORTED_FIELDS):
        return None
    return {
        field: digests[index * DIGEST_LENGTH :][:DIGEST_LENGTH]
        for index, field in enumerate(IMPORTED_FIELDS)
    }


def _build_prefix(opportunity_id: UUID, item_number: int) -> str:
    # The letter keeps a spreadsheet from reading the cell as a number.
    return "C" + compute_digest(f"{opportunity_id} {item_number}")
