"""Numbers in Portuguese words, which prevail over the digits in a proposal."""

from decimal import Decimal

NUMBERS_BELOW_TWENTY = (
    *("zero", "um", "dois", "três", "quatro", "cinco", "seis", "sete", "oito", "nove", "dez"),
    *("onze", "doze", "treze", "quatorze", "quinze", "dezesseis", "dezessete", "dezoito"),
    "dezenove",
)
TENS = ("vinte", "trinta", "quarenta", "cinquenta", "sessenta", "setenta", "oitenta", "noventa")
HUNDREDS = (
    *("cento", "duzentos", "trezentos", "quatrocentos", "quinhentos"),
    *("seiscentos", "setecentos", "oitocentos", "novecentos"),
)
# From a million up. The singular ends in "ão" and the plural in "ões".
SCALE_STEMS = ("milh", "bilh", "trilh", "quatrilh", "quintilh", "sextilh", "septilh", "octilh")
FRACTION_NAMES = ("décimo", "centésimo", "milésimo", "décimo de milésimo")


def spell_money(amount: Decimal) -> str:
    """Return `amount` in words. Fractions of a centavo are discarded."""
    reais, centavos = divmod(int(amount * 100), 100)
    parts = []
    if reais or not centavos:
        is_round = reais and reais % 1_000_000 == 0
        currency = "real" if reais <= 1 else "de reais" if is_round else "reais"
        parts.append(f"{spell_integer(reais)} {currency}")
    if centavos:
        parts.append(f"{spell_integer(centavos)} {'centavo' if centavos == 1 else 'centavos'}")
    return " e ".join(parts)


def spell_percentage(percentage: Decimal) -> str:
    """Return `percentage`, which has at most four decimals, in words."""
    whole_digits, _, fraction_digits = f"{percentage.normalize():f}".partition(".")
    whole = int(whole_digits)
    if not fraction_digits:
        return f"{spell_integer(whole)} por cento"
    fraction = _spell_count(int(fraction_digits), FRACTION_NAMES[len(fraction_digits) - 1])
    return f"{_spell_count(whole, 'inteiro') + ' e ' if whole else ''}{fraction} por cento"


def spell_integer(number: int) -> str:
    groups = [int(digits) for digits in f"{number:,}".split(",")]
    scaled_groups = [(group, scale) for scale, group in enumerate(reversed(groups)) if group]
    if not scaled_groups:
        return NUMBERS_BELOW_TWENTY[0]
    *leading, last = (_spell_scaled_group(*entry) for entry in reversed(scaled_groups))
    last_group = scaled_groups[0][0]
    has_conjunction = leading and (last_group < 100 or last_group % 100 == 0)
    return " ".join([*leading, f"e {last}" if has_conjunction else last])


def _spell_count(count: int, singular: str) -> str:
    noun, separator, complement = singular.partition(" ")
    return f"{spell_integer(count)} {noun}{'' if count == 1 else 's'}{separator}{complement}"


def _spell_scaled_group(group: int, scale: int) -> str:
    words = _spell_group(group)
    if scale == 0:
        return words
    if scale == 1:
        return "mil" if group == 1 else f"{words} mil"
    return f"{words} {SCALE_STEMS[scale - 2]}{'ão' if group == 1 else 'ões'}"


def _spell_group(group: int) -> str:
    if group == 100:
        return "cem"
    hundreds, remainder = divmod(group, 100)
    words = [HUNDREDS[hundreds - 1]] if hundreds else []
    if remainder >= 20:
        tens, remainder = divmod(remainder, 10)
        words.append(TENS[tens - 2])
    if remainder:
        words.append(NUMBERS_BELOW_TWENTY[remainder])
    return " e ".join(words)
