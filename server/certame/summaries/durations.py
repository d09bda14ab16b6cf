"""Rewrites the many spellings of a term in days as one mark: <30> or, for business days, <30b>."""

import re

UNITS = "um dois tres quatro cinco seis sete oito nove"
TEENS = "dez onze doze treze quatorze quinze dezesseis dezessete dezoito dezenove"
TENS = "vinte trinta quarenta cinquenta sessenta setenta oitenta noventa"
ORDINALS = "primeiro segundo terceiro quarto quinto sexto setimo oitavo nono decimo"
NUMBERS_BY_WORD = {
    **dict(zip(UNITS.split(), range(1, 10), strict=True)),
    **dict(zip(TEENS.split(), range(10, 20), strict=True)),
    **dict(zip(TENS.split(), range(20, 100, 10), strict=True)),
    **dict(zip(ORDINALS.split(), range(1, 11), strict=True)),
    "catorze": 14,
    "vigesimo": 20,
    "trigesimo": 30,
    "cem": 100,
    "cento": 100,
    "duzentos": 200,
    "trezentos": 300,
}
NUMBER_WORD = rf"\b(?:{'|'.join(NUMBERS_BY_WORD)})\b"
SPELLED_NUMBER = rf"{NUMBER_WORD}(?: (?:e )?{NUMBER_WORD}){{0,2}}"
# "30", "30º", "30 (trinta)", "30 trinta", and the start of "30 (trinta dias)"
NUMBER_IN_DIGITS = (
    r"(?<![\d/])(?<!\d[.,])(?P<digits>\d{1,3})(?:\.? ?[o°])? ?"
    rf"(?:\([a-z ]{{2,40}}\)|\(? ?{SPELLED_NUMBER})?"
)
# "trinta", "trinta (30)"
NUMBER_IN_WORDS = rf"(?P<words>{SPELLED_NUMBER})(?: ?\(\d+\))?"
DAY_UNIT = r"\)? ?dias?\b\)?(?:(?P<business>,? \(?ut(?:eis|il)\)?)| corridos?| consecutivos)?"
# "O 10º dia do mês seguinte" is a date, and "2 dias por semana" a frequency.
CALENDAR_SUFFIX = r"(?: subsequente| seguinte)? (?:d[oa]|ao|de cada|por|na) (?:mes|semana)\b"
DURATION_PATTERN = re.compile(
    rf"(?:{NUMBER_IN_DIGITS}|{NUMBER_IN_WORDS}){DAY_UNIT}(?P<calendar>{CALENDAR_SUFFIX})?"
)
# Terms in other units, and the "next business day" of the rules on counting terms.
OTHER_DURATION_PATTERN = re.compile(
    r"(?<!as )\b\d{1,3} ?(?:\([a-z ]{2,40}\) ?)?(?:horas?|mes|meses|anos?)\b"
    r"|\b(?:primeiro|1[o°](?: \(primeiro\))?) dia util (?:imediatamente )?"
    r"(?:subsequente|seguinte|posterior|anterior|imediato|que se)"
)
# It has no number for a rule to read, and no rule reads past it to a later term.
OTHER_DURATION_MARK = "<>"


def mark_durations(text: str) -> str:
    """Return the accent-folded `text` with each duration replaced by its mark."""
    text = OTHER_DURATION_PATTERN.sub(OTHER_DURATION_MARK, text)
    return DURATION_PATTERN.sub(_build_mark, text) if "dia" in text else text


def _build_mark(match: re.Match[str]) -> str:
    if match["calendar"]:
        return OTHER_DURATION_MARK
    if match["digits"]:
        day_count = int(match["digits"])
    else:
        day_count = sum(NUMBERS_BY_WORD[word] for word in re.findall(NUMBER_WORD, match["words"]))
    return f"<{day_count}{'b' if match['business'] else ''}>"
