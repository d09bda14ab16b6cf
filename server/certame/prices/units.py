"""Reads the unit of supply, which agencies spell in thousands of ways, and its pack size."""

import re
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from certame.core.text import fold_accents, normalize_word
from certame.prices.terms import NUMBER_PATTERN, parse_number

PIECE = "unidade"
SPELLINGS_BY_NAME = {
    PIECE: "un und unid uni unidad unitario u ud unds peca pc pca",
    "comprimido": "cp com comp cpr compr cmp co cm comprimi comprim cprs capsula cap caps cps "
    "dragea drg",
    "ampola": "amp am ap ampo",
    "frasco": "fr frs frc fra fras fco fsc fa fam frasc vd vidro",
    "bisnaga": "bis bg bisn bng tubo tb tub",
    "caixa": "cx cxa cxs",
    "pacote": "pct pcte pac pt embalagem emb saco sc",
    "sachê": "sache sach envelope env",
    "galão": "galao gl gal bombona",
    "rolo": "rl rol ro",
    "fardo": "fd",
    "lata": "lta",
    "botijão": "btj bot",
    "garrafão": "grf",
    "dose": "dos ds",
    "par": "pr",
    "conjunto": "cj conj kit jogo jg",
    "serviço": "servico sv serv",
    "mês": "mes meses mensal",
}
NAMES_BY_SPELLING = {
    normalize_word(spelling): name
    for name, spellings in SPELLINGS_BY_NAME.items()
    for spelling in (fold_accents(name), *spellings.split())
}
# Each measure as a multiple of a gram, a millilitre, a metre or a piece.
MEASURE_ROWS = (
    ("g", 1, "g gr grs grama"),
    ("g", 1000, "kg kgs quilo kilo quilograma kilograma"),
    ("g", 1_000_000, "tonelada ton"),
    ("ml", 1, "ml mililitro"),
    ("ml", 1000, "l lt lts litro"),
    ("m", 1, "m mt mts metro"),
    ("un", 1, "un und unid unidade fl fls folha comprimido comp capsula ampola"),
    ("un", 12, "duzia dz"),
    ("un", 100, "cento centena"),
    ("un", 500, "resma rm rsm"),
    ("un", 1000, "milheiro mileiro"),
)
MEASURES_BY_SPELLING = {
    normalize_word(spelling): (measure, factor)
    for measure, factor, spellings in MEASURE_ROWS
    for spelling in spellings.split()
}
AREA_PATTERN = re.compile(r"\b(?:m|metros?) ?(?:(?P<square>2|quadrados?)|3|cubicos?)\b")
SIZE_PATTERN = re.compile(rf"(?<![/\d.,])({NUMBER_PATTERN})\s*([a-z]+)\b(?!\s*/)")
# "pacote com 500 g", "caixa c/ 100 unidades", "frasco de 1 litro".
PACK_PATTERN = re.compile(
    r"\b(?:caixa|cx|pacote|pct|embalage[mn]|frasco|fr|galao|saco|fardo|lata|pote|bisnaga|ampola"
    r"|rolo|garrafa|balde|bombona)s?\.?\s*(?:(?:com|de|c/|contendo|no minimo)\s*){0,2}"
    rf"({NUMBER_PATTERN})\s*([a-z]+)\b"
)
# Their price depends on what they hold.
CONTAINERS = frozenset(
    {"caixa", "pacote", "fardo", "galão", "lata", "frasco", "bisnaga", "ampola", "rolo"}
)
MAX_UNIT_LENGTH = 80
MAX_NAME_LENGTH = 20
# Twice the content costs 74% more.
SIZE_ELASTICITY = 0.8
# The weight of a comparable by its unit. "Unidade" is also written for boxes and kits.
SAME_SIZE_WEIGHT = 7.0
SAME_NAME_WEIGHT = 3.5
BOTH_PIECES_WEIGHT = 1.0
CONVERTED_WEIGHT = 1.0
UNCERTAIN_WEIGHT = 0.5


class Unit(NamedTuple):
    # Empty for a bare measure, such as a kilogram, and when the unit is unknown.
    name: str = ""
    # What one unit holds: `size` times "g", "ml", "m" or "un".
    measure: str | None = None
    size: float | None = None

    @property
    def label(self) -> str:
        if self.size is None:
            return self.name
        size, measure = self.size, self.measure
        if size >= 1000 and measure in ("g", "ml"):
            size, measure = size / 1000, "kg" if measure == "g" else "L"
        amount = measure if size == 1 and not self.name else f"{size:g} {measure}"
        return f"{self.name} {amount}".strip().replace(".", ",")


def parse_unit(text: str | None, description: str = "") -> Unit:
    """Return the unit `text`. A container with no size takes the one that `description` states."""
    unit = _parse_unit_text((text or "")[:MAX_UNIT_LENGTH])
    if unit.size is None and unit.name in CONTAINERS:
        content = _find_content(PACK_PATTERN, fold_accents(description))
        if content and unit.measure in (None, content[0]):
            return Unit(unit.name, *content)
    return unit


@lru_cache(maxsize=10_000)
def _parse_unit_text(text: str) -> Unit:
    text = fold_accents(text)
    if area := AREA_PATTERN.search(text):
        return Unit("m²" if area["square"] else "m³")
    words = [normalize_word(word) for word in re.findall(r"[a-z]+", text)]
    if not words:
        return Unit()
    if words[0] in MEASURES_BY_SPELLING and words[0] not in NAMES_BY_SPELLING:
        return Unit("", *MEASURES_BY_SPELLING[words[0]])
    name = NAMES_BY_SPELLING.get(words[0], words[0][:MAX_NAME_LENGTH])
    content = _find_content(SIZE_PATTERN, text)
    if content and content != ("un", 1):
        return Unit(name, *content)
    if name == PIECE and len(words) > 1:
        # "UNIDADE 1.0 COMPRIMIDO"
        return Unit(NAMES_BY_SPELLING.get(words[1], PIECE))
    if name in CONTAINERS and not content and words[-1] in MEASURES_BY_SPELLING and words[1:]:
        # "Frasco ML": the portal dropped the size.
        return Unit(name, MEASURES_BY_SPELLING[words[-1]][0])
    return Unit(name)


def _find_content(pattern: re.Pattern[str], text: str) -> tuple[str, float] | None:
    for number, word in pattern.findall(text):
        measure, factor = MEASURES_BY_SPELLING.get(normalize_word(word), (None, 0))
        if measure and Decimal(0) < (size := parse_number(number) * factor) < 10**9:
            return measure, float(size)
    return None


def compare_units(unit: Unit, other: Unit) -> tuple[float, float]:
    """Return the weight of a price per `other`, 0 if it is useless, and its factor per `unit`."""
    if Unit() in (unit, other):
        return UNCERTAIN_WEIGHT, 1
    if unit.size and other.size:
        if unit.measure != other.measure:
            return 0, 1
        ratio = unit.size / other.size
        if ratio == 1:
            return SAME_SIZE_WEIGHT, 1
        return CONVERTED_WEIGHT * min(ratio, 1 / ratio), ratio**SIZE_ELASTICITY
    if unit.name == other.name:
        return (BOTH_PIECES_WEIGHT if unit.name == PIECE else SAME_NAME_WEIGHT), 1
    if PIECE in (unit.name, other.name):
        if "un" in (unit.measure, other.measure) and (unit.size or other.size):
            return CONVERTED_WEIGHT, (unit.size or 1) / (other.size or 1)
        # A bottle can be called a piece, but a kilogram cannot.
        return (UNCERTAIN_WEIGHT if unit.name and other.name else 0), 1
    if unit.measure and unit.measure == other.measure:
        # Two containers of which one states no size, or such a container and a bare measure.
        return (SAME_NAME_WEIGHT if unit.name and other.name else UNCERTAIN_WEIGHT), 1
    return 0, 1
