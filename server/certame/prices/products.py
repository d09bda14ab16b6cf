"""What is compared of an item and of an award, and the keys by which one finds the other."""

from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple
from zlib import crc32

from certame.awards.models import Award, AwardSource
from certame.core.text import fold_words
from certame.notices.models import Notice, NoticeItem
from certame.prices.models import LOOKUP_KEY_NAMES
from certame.prices.terms import extract_terms, is_number
from certame.prices.units import Unit, parse_unit

DESCRIPTION_KEY_TERM_COUNT = 6
# Price research spells out a unit of supply, and abbreviates only the measure of a pack's content.
CONTENT_SYMBOLS = frozenset({"G", "KG", "ML", "L", "M", "FL", "UN"})


class Product(NamedTuple):
    """A quantity of one thing that one buyer asks for."""

    terms: list[str]
    unit: Unit
    catalog_key: int | None
    is_service: bool
    quantity: float | None
    estimate: float | None
    buyer_key: int | None
    uf: str | None
    modality_code: int | None


class Scope(NamedTuple):
    """Which awards a prediction may use: those of other purchases, known before a day."""

    known_before: date
    own_purchase_ids: tuple[str, ...]
    # Price research names no purchase, so the buyer's prices since this day may be the item's own.
    published_on: date


def describe_item(notice: Notice, item: NoticeItem) -> Product:
    return Product(
        terms=extract_terms(item.description),
        unit=parse_unit(item.unit, item.description),
        catalog_key=build_catalog_key(item.catalog_code, item.is_service),
        is_service=bool(item.is_service),
        quantity=_convert_amount(item.quantity),
        estimate=_convert_amount(item.unit_value),
        buyer_key=_build_buyer_key(notice.uf, notice.municipality, notice.unit_name),
        uf=notice.uf,
        modality_code=notice.modality_code,
    )


def describe_award(award: Award) -> Product:
    return Product(
        terms=extract_terms(award.description),
        unit=parse_unit(format_award_unit(award), award.description),
        catalog_key=build_catalog_key(award.catalog_code, award.is_service),
        is_service=bool(award.is_service),
        quantity=_convert_amount(award.quantity),
        estimate=_convert_amount(award.unit_estimate),
        buyer_key=_build_buyer_key(award.uf, award.municipality, award.buyer_unit_name),
        uf=award.uf,
        modality_code=award.modality_code,
    )


def format_award_unit(award: Award) -> str | None:
    """Return the unit with the pack size that the source states apart: "Frasco 500 ML"."""
    is_researched_material = award.source == AwardSource.PRICE_RESEARCH and not award.is_service
    if is_researched_material and not award.pack_size and award.unit in CONTENT_SYMBOLS:
        return f"Embalagem {award.unit}"
    if not (award.pack_size and award.pack_unit) or any(map(str.isdigit, award.unit or "")):
        return award.unit
    size = f"{award.pack_size.normalize():f}".replace(".", ",")
    name = (award.unit or "Embalagem").removesuffix(f" {award.pack_unit}")
    return f"{name} {size} {award.pack_unit}"


def build_lookup_keys(product: Product) -> dict[str, int | None]:
    """Return the keys of `product`, from the narrowest to the broadest.

    The newest awards under each key are the candidates, so the work is the same for any history.
    """
    words = [term for term in product.terms if not is_number(term)]
    if not words:
        return dict.fromkeys(LOOKUP_KEY_NAMES) | {"catalog_key": product.catalog_key}
    first_number = next(filter(is_number, product.terms), None)
    return {
        "catalog_key": product.catalog_key,
        "description_key": hash_values(*product.terms[:DESCRIPTION_KEY_TERM_COUNT]),
        "name_key": hash_values(*sorted(words[:2])),
        "size_key": hash_values(words[0], first_number) if first_number else None,
        "unit_key": hash_values(words[0], product.unit.label),
        "local_key": hash_values(product.catalog_key or words[:2], product.uf),
    }


def build_catalog_key(code: str | None, is_service: bool | None) -> int | None:
    return hash_values(code.lstrip("0"), bool(is_service)) if code else None


def hash_values(*values: object) -> int:
    """Return a signed 32-bit hash. A collision only adds a candidate, which is then compared."""
    return crc32(repr(values).encode()) - 2**31


@lru_cache(maxsize=20_000)
def _build_buyer_key(uf: str | None, municipality: str | None, unit_name: str | None) -> int | None:
    """Price research states no CNPJ, and one CNPJ, such as the army's, can have many buyers."""
    if not municipality:
        return None
    return hash_values(uf, fold_words(municipality), fold_words(unit_name or ""))


def _convert_amount(amount: Decimal | None) -> float | None:
    return float(amount) if amount and amount > 0 else None
