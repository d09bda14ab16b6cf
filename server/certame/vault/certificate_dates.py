"""Reads a certificate's issue and expiry dates.

The patterns run on the text that `build_certificate_text` returns.
"""

import calendar
import re
from datetime import date, timedelta

from certame.core.text import fold_accents
from certame.notices.deadlines import add_business_days

MONTH_NAMES = (
    *("janeiro", "fevereiro", "marco", "abril", "maio", "junho"),
    *("julho", "agosto", "setembro", "outubro", "novembro", "dezembro"),
)
MONTH_ABBREVIATIONS = tuple(name[:3] for name in MONTH_NAMES)
DAY = r"(?:(?<!\d)|(?<=/20\d\d))(?P<day>\d\d?)"
PRINTED_DATE_PATTERNS = (
    rf"{DAY} ?(?P<separator>[/.-]) ?(?P<month>\d\d?) ?(?P=separator) ?(?P<year>20\d\d)",
    r"(?<![\d/])(?P<day>\d\d)/(?P<month>\d\d)/(?P<year>\d\d)(?![\d/])",
    r"(?<![\d.-])(?P<year>20\d\d)-(?P<month>\d\d)-(?P<day>\d\d)(?![\d>.-])",
    rf"{DAY}[o°]? ?(?:\([a-z ]+\) ?)?(?:dia\(?s?\)? ?do ?mes ?)?(?:de|[/.-])? ?"
    rf"(?P<month>{'|'.join(MONTH_NAMES + MONTH_ABBREVIATIONS)})\.?,? ?"
    r"(?:do ?ano ?)?(?:de|[/.-])? ?(?P<year>2\.?0\d\d)",
)

DATE = r"<(?P<date>[\d-]{10})>"
ANY_DATE = r"<[\d-]{10}>"
TIME = r"(?:[,-]?(?:as)?\d\d?[:h][\d:hmins]{2,9})?"
WEEKDAY = r"(?:(?:(?:segunda|terca|quarta|quinta|sexta)-?feira|sabado|domingo),?)?"
ISSUE_LABEL = r"(?:emissao|expedicao|liberacao|geracao|(?:emitid|expedid|gerad)[ao]em)"
EXPIRY_LABEL = r"(?:(?:datad[ae]|prazode)?validade(?:ate)?|valid[ao]ate|vencimento)"
# Text between a label and its date, which names nothing else that has a date.
GAP = (
    r"(?:(?!valid|vencim|lein?[o°.]*\d|decreto|portaria|resolucao|instrucao|provimento|abertura"
    r"|inicio|nascimento|constituicao|atualizad|cadastr|ate<|desde|periodo)[^<])"
)
# "de" precedes the date of a law, except in "às 10:00 de".
NO_LAW_DATE = r"(?:(?<!de)|(?<=:\d\dde))"
DATE_PAIR = rf"<(?P<first>[\d-]{{10}})>{TIME}(?:a|ate|-)?<(?P<second>[\d-]{{10}})>"
# Each gives both dates. The text of a table can have its labels before or after its values.
PAIR_PATTERNS = (
    rf"(?:validade|valid[ao]|vigencia)[a-z]{{0,25}}:?(?:de)?{DATE_PAIR}",
    rf"{ISSUE_LABEL}:?{EXPIRY_LABEL}[^<]{{0,200}}{DATE_PAIR}",
    rf"{EXPIRY_LABEL}:?(?:datad[ae])?{ISSUE_LABEL}[^<]{{0,200}}{DATE_PAIR}",
    rf"<(?P<first>[\d-]{{10}})>{TIME}(?:datad[ae])?(?:{ISSUE_LABEL}|{EXPIRY_LABEL}):?"
    rf"<(?P<second>[\d-]{{10}})>{TIME}(?:datad[ae])?(?:{ISSUE_LABEL}|{EXPIRY_LABEL}):(?![<\d])",
)
ISSUE_PATTERNS = (
    rf"{ISSUE_LABEL}(?:dacertidao)?(?:em)?:?{WEEKDAY}{DATE}",
    rf"(?:emitid|expedid|gerad|extraid|lavrad|liberad)[ao]{GAP}{{0,120}}{NO_LAW_DATE}{DATE}",
    rf"(?:data(?:e|/)hora|locale?data|datadacertidao){GAP}{{0,50}}{NO_LAW_DATE}{DATE}",
    # The place and date above the signature: "Salvador/BA, segunda-feira, 4 de janeiro de 2027".
    rf"^.*[a-z)](?<!ate)[,.]{WEEKDAY}(?:em|aos?)?{DATE}",
    rf"[a-z][/-][a-z]{{2}}(?<!de)(?<!em){DATE}",
    rf"(?<!atea)(?<!ateapresente)data:?{DATE}",
)
EXPIRY_PATTERNS = (
    rf"(?:valid(?:a|o|ade)|eficacia|vigencia){GAP}{{0,60}}ate(?:odia|adatade)?:?{WEEKDAY}{DATE}",
    rf"(?:validade|vencimento)(?:d(?:est)?[aeo](?:certidao|documento))?(?:em)?[:.-]*{DATE}",
    rf"validade\([^()<]{{0,80}}\):{DATE}",
    rf"(?:expira|vence)em:?{DATE}",
    rf"validade:?\d{{1,3}}(?:\([a-z]+\))?dias[(-]{DATE}\)",
)
# SICAF also prints the validity of each certificate, and a date can precede its label.
REGISTRY_EXPIRY_PATTERNS = (rf"vencimentodocadastro:?{DATE}", rf"{DATE}datadevencimentodocadastro")
COUNTS_BY_WORD = {
    **{"um": 1, "tres": 3, "seis": 6, "trinta": 30, "sessenta": 60, "noventa": 90},
    **{"centoevinte": 120, "centoeoitenta": 180},
}
PERIOD_PATTERN = (
    r"(?:valid(?:a|o|ade)(?!cao|[ar]?[dr]a?(?:n|pel|em))|eficacia)[a-z:,()-]{0,60}?"
    rf"(?P<count>\d{{1,3}}|{'|'.join(COUNTS_BY_WORD)})\)?(?:\([a-z\d]+\))?"
    r"(?P<unit>diasuteis|dia|mes|ano)"
)


def build_certificate_text(raw_text: str) -> str:
    """Return `raw_text` folded, without whitespace, and with each date as "<2027-01-04>".

    Extraction drops spaces and breaks lines unpredictably.
    """
    text = " ".join(re.sub("[<>]", "", fold_accents(raw_text)).split())
    for pattern in PRINTED_DATE_PATTERNS:
        text = re.sub(pattern, _build_date_mark, text)
    return text.replace(" ", "")


def find_certificate_dates(text: str) -> tuple[date | None, date | None]:
    """Return the issue date and the expiry date. A printed expiry wins over a period."""
    for pattern in PAIR_PATTERNS:
        if match := re.search(pattern, text):
            first, second = sorted(map(date.fromisoformat, match.group("first", "second")))
            return first, second
    issued_at = _find_date(text, ISSUE_PATTERNS)
    expires_at = _find_date(text, EXPIRY_PATTERNS) or _compute_expiry(text, issued_at)
    # One of the two labels took the other's date.
    if issued_at and expires_at and expires_at <= issued_at:
        return None, None
    return issued_at, expires_at


def find_registry_dates(text: str) -> tuple[date | None, date | None]:
    return _find_date(text, ISSUE_PATTERNS[:1]), _find_date(text, REGISTRY_EXPIRY_PATTERNS)


def _build_date_mark(match: re.Match[str]) -> str:
    month = match["month"]
    month_number = int(month) if month.isdigit() else MONTH_ABBREVIATIONS.index(month[:3]) + 1
    try:
        return f"<{date(2000 + int(match['year'][-2:]), month_number, int(match['day']))}>"
    except ValueError:
        return "<>"


def _find_date(text: str, patterns: tuple[str, ...]) -> date | None:
    for pattern in patterns:
        if match := re.search(pattern, text):
            return date.fromisoformat(match["date"])
    return None


def _compute_expiry(text: str, issued_at: date | None) -> date | None:
    periods = {
        (COUNTS_BY_WORD.get(count) or int(count), unit)
        for count, unit in re.findall(PERIOD_PATTERN, text)
    }
    # Some issuers print one period for each result, and the text does not say which applies.
    if len(periods) != 1 or issued_at is None:
        return None
    [(count, unit)] = periods
    if unit == "diasuteis":
        return add_business_days(issued_at, count, None, None)
    if unit == "dia":
        return issued_at + timedelta(days=count)
    month_count = count * 12 if unit == "ano" else count
    year_count, month_index = divmod(issued_at.month - 1 + month_count, 12)
    year, month = issued_at.year + year_count, month_index + 1
    return date(year, month, min(issued_at.day, calendar.monthrange(year, month)[1]))
