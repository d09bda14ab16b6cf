"""Recognizes one award in two routes. Price research has no control number to join on."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from decimal import ROUND_HALF_UP
from hashlib import blake2b

from sqlalchemy.orm import Session

from certame.awards.models import Award
from certame.awards.rows import AwardRow, load_rows
from certame.core.database import build_any_condition, build_row_filter
from certame.core.decimals import CENT
from certame.core.text import fold_words

# Price research can date an award by its purchase, and a result follows within about 90 days.
MAX_DATE_DIFFERENCE = timedelta(days=120)
# Two rows are different awards if both state one of these and the values differ.
IDENTITY_COLUMNS = ("catalog_code", "supplier_cnpj", "buyer_unit_code", "compras_gov_id")
# Only price research states these, or states them more often.
RESEARCH_COLUMNS = ("brand", "pack_size", "pack_unit", "catalog_code", "compras_gov_id")


def add_duplicate_key(row: AwardRow) -> AwardRow:
    price = row["unit_price"].quantize(CENT, ROUND_HALF_UP)
    location = f"{row['uf']} {fold_words(row['municipality'] or '')}"
    digest = blake2b(f"{location} {row['quantity']:.4f} {price}".encode(), digest_size=8).digest()
    return row | {"duplicate_key": int.from_bytes(digest, signed=True)}


def load_candidates(
    session: Session, rows: Iterable[AwardRow], *, is_research_only: bool = False
) -> dict[int, list[AwardRow]]:
    """Return the stored rows that share the key of one of `rows`, by that key."""
    candidates = defaultdict(list)
    if keys := {row["duplicate_key"] for row in rows}:
        condition = build_any_condition(Award.duplicate_key, keys)
        if is_research_only:
            condition &= build_row_filter(Award.purchase_id.is_(None))
        for row in load_rows(session, condition):
            candidates[row["duplicate_key"]].append(row)
    return candidates


def find_duplicate(row: AwardRow, candidates: list[AwardRow]) -> AwardRow | None:
    return next((other for other in candidates if _is_same_award(row, other)), None)


def add_research_values(row: AwardRow, other: AwardRow) -> AwardRow:
    """Return `row`, completed with what only `other` states."""
    return row | {name: other[name] for name in RESEARCH_COLUMNS if row[name] is None}


def _is_same_award(row: AwardRow, other: AwardRow) -> bool:
    stated_names = [name for name in IDENTITY_COLUMNS if row[name] and other[name]]
    if any(row[name] != other[name] for name in stated_names):
        return False
    if row["supplier_name"] and other["supplier_name"] and "supplier_cnpj" not in stated_names:
        # One supplier's name has several spellings, which start alike.
        first_words = {fold_words(each["supplier_name"])[:3] for each in (row, other)}
        if len(first_words) > 1:
            return False
    if row["purchase_id"] is None and other["purchase_id"] is None:
        return all(row[name] == other[name] for name in ("result_date", "buyer_unit_name", "unit"))
    if "compras_gov_id" in stated_names:
        return True
    is_identified = "catalog_code" in stated_names or "supplier_cnpj" in stated_names
    return is_identified and abs(row["result_date"] - other["result_date"]) <= MAX_DATE_DIFFERENCE
