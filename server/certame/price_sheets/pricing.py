"""The formulas of one line. The app repeats them, and both test suites read the same examples."""

from decimal import ROUND_DOWN, ROUND_UP, Context, Decimal

from certame.core.decimals import count_decimals

MIN_DECIMALS = 2
MAX_DECIMALS = 4
ZERO = Decimal("0.00")
HUNDRED = Decimal(100)
# The product of the largest price and quantity exceeds the default precision of 28 digits.
EXACT_CONTEXT = Context(prec=80)
STEPS = {decimals: Decimal(1).scaleb(-decimals) for decimals in range(MAX_DECIMALS + 1)}


def round_to(value: Decimal, decimals: int, rounding: str = ROUND_DOWN) -> Decimal:
    return value.quantize(STEPS[decimals], rounding, EXACT_CONTEXT)


def normalize_number(value: Decimal, min_decimals: int = MIN_DECIMALS) -> Decimal:
    """Return `value` with at most four decimals, and no trailing zero past `min_decimals`."""
    value = round_to(value, MAX_DECIMALS)
    return round_to(value, max(min_decimals, count_decimals(value)))


def choose_decimals(limit: int | None, values: list[Decimal | None]) -> int:
    """Return the decimals of a computed price: the tender's limit, or what `values` need."""
    if limit is not None:
        return limit
    needs_more = any(value and count_decimals(value) > MIN_DECIMALS for value in values)
    return MAX_DECIMALS if needs_more else MIN_DECIMALS


def compute_total(quantity: Decimal, unit_price: Decimal) -> Decimal:
    """Fractions of a centavo are discarded (Lei 9.069/1995, art. 1 §5)."""
    return round_to(EXACT_CONTEXT.multiply(quantity, unit_price), MIN_DECIMALS)


def compute_minimum_price(cost: Decimal, deducted_percent: Decimal, decimals: int) -> Decimal:
    """Return the lowest price that leaves `cost` after `deducted_percent` of it is taken."""
    price = EXACT_CONTEXT.divide(cost * HUNDRED, HUNDRED - deducted_percent)
    return normalize_number(round_to(price, decimals, ROUND_UP))


def apply_discount(reference_price: Decimal, percent: Decimal, limit: int | None) -> Decimal:
    price = reference_price * (HUNDRED - percent) / HUNDRED
    return normalize_number(round_to(price, limit or MAX_DECIMALS))


def compute_maximum_discount(reference_price: Decimal, minimum_price: Decimal) -> Decimal:
    """Return 0 if `minimum_price` is above `reference_price`."""
    percent = (reference_price - minimum_price) * HUNDRED / reference_price
    return round_to(max(ZERO, percent), MIN_DECIMALS)
