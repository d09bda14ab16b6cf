"""Decides whether an award's price and discount can be compared with those of others."""

import re
from decimal import Decimal

from certame.awards.models import PriceCaveat
from certame.awards.records import AwardedItem, Purchase
from certame.core.text import fold_words

MAX_SYMBOLIC_PRICE = Decimal("0.01")
MAX_ESTIMATE_RATIO = 10
MIN_LUMP_SUM = 10_000
# Inexigibilidade, credenciamento, inaplicabilidade and chamada pública have no dispute on price.
UNDISPUTED_MODALITY_CODES = frozenset({9, 12, 14, 15})

LOT_UNIT_PATTERN = re.compile(r"(lote|lt unico|grupo|global|valor|verba|vb|reais|real)\b")
# "Grupo gerador" is a product, and "data de fabricação e lote" a labelling requirement.
LOT_DESCRIPTION_PATTERN = re.compile(
    r"^lote\b|^grupo( n?o? ?\d| [ivx]+\b| unico|$)|^.{0,60}\b(lote (\d|unico)|valor (global|total))"
)
SINGLE_UNIT_PATTERN = re.compile(r"u\w*( 0| 1)?( 00)?( un\w*)?$|(peca|pc|veiculo|equipamento)\b")
ASSORTMENT_PATTERN = re.compile(
    r"((aquisicao|fornecimento) de )?"
    r"(materia(l|is)|pecas|medicamentos|generos|produtos|insumos|itens|equipamentos)\b"
)


def is_undisputed(purchase: Purchase) -> bool:
    return purchase.is_direct_award or purchase.modality_code in UNDISPUTED_MODALITY_CODES


def find_caveat(
    purchase: Purchase, item: AwardedItem, quantity: Decimal, unit_price: Decimal
) -> PriceCaveat | None:
    if item.is_highest_discount:
        return PriceCaveat.DISCOUNT_ITEM
    if not _is_plausible(unit_price, item.unit_estimate):
        return PriceCaveat.IMPLAUSIBLE_PRICE
    if quantity == 1 and _is_lot(item, unit_price):
        return PriceCaveat.LOT_TOTAL
    return PriceCaveat.DIRECT_AWARD if is_undisputed(purchase) else None


def calculate_discount_rate(
    purchase: Purchase, item: AwardedItem, unit_price: Decimal, stated_percent: Decimal | None
) -> float | None:
    """Portals leave the stated percentage at 0 for most awards, unless bids are discounts."""
    if is_undisputed(purchase):
        return None
    if item.is_highest_discount and stated_percent and stated_percent < 100:
        return float(stated_percent / 100)
    if not item.unit_estimate or not _is_plausible(unit_price, item.unit_estimate):
        return None
    if item.is_highest_discount and unit_price >= item.unit_estimate:
        # The price repeats the budget, and the discount is not published.
        return None
    return round(float(1 - unit_price / item.unit_estimate), 6)


def _is_plausible(unit_price: Decimal, unit_estimate: Decimal | None) -> bool:
    if unit_price <= MAX_SYMBOLIC_PRICE:
        return False
    return not unit_estimate or (
        unit_estimate / MAX_ESTIMATE_RATIO <= unit_price <= unit_estimate * MAX_ESTIMATE_RATIO
    )


def _is_lot(item: AwardedItem, price: Decimal) -> bool:
    """Return whether `price`, for a quantity of 1, buys several things. No portal has a flag."""
    unit, description = fold_words(item.unit or ""), fold_words(item.description)
    if LOT_UNIT_PATTERN.match(unit) or LOT_DESCRIPTION_PATTERN.search(description):
        return True
    is_single_product = (
        not item.is_service
        and SINGLE_UNIT_PATTERN.match(unit)
        and not ASSORTMENT_PATTERN.match(description)
    )
    return price >= MIN_LUMP_SUM and not is_single_product
