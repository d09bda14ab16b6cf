"""Rewrites the many spellings of a term in days as one mark: <30> or, for business days, <30b>."""

import re

UNITS = ["um", "dois", "tres", "quatro", "cinco", "seis", "sete", "oito", "nove"]
TEENS = [
    "dez",
    "onze",
    "doze",
    "treze",
    "quatorze",
    "quinze",
    "dezesseis",
    "dezessete",
    "dezoito",
    "dezenove",
]
TENS = ["vinte", "trinta", "quarenta", "cinquenta", "sessenta", "setenta", "oitenta", "noventa"]
ORDINALS = ["primeiro", "segundo", "terceiro", "quarto", "quinto"]
NUMBER_WORDS = {
    **dict(zip(UNITS + TEENS, range(1, 20), strict=True)),
    **dict(zip(TENS, range(20, 100, 10), strict=True)),
    **dict(zip(ORDINALS, range(1, 6), strict=True)),
    "decimo": 10,
    "trigesimo": 30,
    "catorze": 14,
    "cem": 100,
    "cento": 100,
}
NUMBER_WORD = rf"\b(?:{'|'.join(NUMBER_WORDS)})\b"
DURATION_PATTERN = re.compile(
    rf"(?:(?<![\d.,/])(?P<digits>\d{{1,3}})[o°]? ?(?:\( ?[a-z ]+?(?: ?\)|(?= dias\))))?"
    rf"|(?P<words>{NUMBER_WORD}(?: (?:e )?{NUMBER_WORD})*)(?: \(\d+\))?)"
    r" ?dias?\b\)?(?P<business> ut(?:eis|il))?(?: corridos?| consecutivos)?"
    r"(?P<day_of_month> (?:do|de cada) mes)?"
)
# Terms in other units. They are marked so that a pattern does not reach past one to a later term.
OTHER_UNIT_PATTERN = re.compile(r"\b\d{1,3} ?(?:\([a-z ]+\) ?)?(?:horas?|mes|meses|anos?)\b")
DURATION_MARK = r"<(?P<day_count>\d+)(?P<business>b?)>"


def mark_durations(text: str) -> str:
    """Return the accent-folded `text` with each duration replaced by its mark."""
    return OTHER_UNIT_PATTERN.sub("<>", DURATION_PATTERN.sub(_build_mark, text))


def _build_mark(match: re.Match[str]) -> str:
    # "O 10º dia do mês seguinte" is a date, not a term of ten days.
    if match["day_of_month"]:
        return "<>"
    if match["digits"]:
        day_count = int(match["digits"])
    else:
        day_count = sum(NUMBER_WORDS[word] for word in re.findall(NUMBER_WORD, match["words"]))
    return f"<{day_count}{'b' if match['business'] else ''}>"
