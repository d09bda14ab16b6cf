"""Reads the kind, dates and holder of a certificate from its text.

Every pattern runs on text in lowercase, without accents and without whitespace, because
extraction drops spaces and breaks lines unpredictably.
"""

import calendar
import re
from datetime import date, timedelta

from certame.core.pdf_text import UnreadablePdfError, extract_page_texts
from certame.core.text import fold_accents
from certame.vault.file_types import PDF_MIME, AcceptedFile
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import TYPES_BY_SUBTYPE, Requirement
from certame.vault.schemas import CertificateReading

MAX_PAGE_COUNT = 2
TIMEOUT_SECONDS = 10
CNPJ_ROOT_LENGTH = 8
# These cover the head office and all of its branches.
COMPANY_WIDE_KINDS = (DocumentSubtype.FEDERAL, DocumentSubtype.CNDT)
MONTH_NAMES = (
    *("janeiro", "fevereiro", "marco", "abril", "maio", "junho"),
    *("julho", "agosto", "setembro", "outubro", "novembro", "dezembro"),
)

# The first match wins: SICAF names the other certificates, and a city's letterhead names its state.
KIND_PATTERNS: dict[Requirement, str] = {
    DocumentType.FEDERAL_REGISTRY: r"cadastramentounificadodefornecedores|vencimentodocadastro",
    DocumentSubtype.FEDERAL: r"tributosfederaiseadividaativadauniao",
    DocumentSubtype.FGTS: r"certificadoderegularidadedofgts",
    DocumentSubtype.CNDT: r"certidao.{0,40}debitostrabalhistas",
    DocumentSubtype.BANKRUPTCY: r"(?:poderjudiciario|tribunaldejustica).{0,1500}falencia",
    DocumentSubtype.MUNICIPAL: r"prefeitura|(?:secretaria|fazenda)municipal|tributosmunicipais",
    DocumentSubtype.STATE: (
        r"(?:fazenda(?:publica)?|receita)estadual|tributosestaduais|procuradoria-?geraldoestado"
        r"|secretaria(?:deestado)?d[ae](?:fazenda|economia)|sefaz"
    ),
}

DATE = rf"(?P<day>\d\d?)o?(?:[/.-]|de)(?P<month>\d\d?|{'|'.join(MONTH_NAMES)})(?:[/.-]|de)"
DATE += r"(?P<year>20\d\d)"
NUMERIC_DATE = r"\d\d/\d\d/\d{4}"
ISSUE_PATTERNS = (
    rf"validade:?(?:de)?{DATE}(?:a|ate){NUMERIC_DATE}",
    rf"(?:emitid|expedid)[ao](?:as[\d:h]{{4,9}})?(?:em|[dn]odia):?{DATE}",
    rf"(?:emissao|expedicao)(?:em)?:?{DATE}",
)
EXPIRY_PATTERNS = (
    rf"validade:?(?:de)?{NUMERIC_DATE}(?:a|ate){DATE}",
    rf"valid(?:a|o|ade)ate(?:odia)?:?{DATE}",
    rf"validade:?{DATE}",
)
# SICAF also prints the validity of each certificate, and a date can precede its label.
REGISTRY_EXPIRY_PATTERNS = (rf"vencimentodocadastro:?{DATE}", rf"{DATE}datadevencimentodocadastro")
PERIOD_PATTERN = r"valid(?:a|o|ade)[a-z:]{0,40}?(?P<count>\d{1,3})(?:\([a-z]+\))?(?P<unit>dias|mes)"
# Only the title counts, because the body can mention the other results.
RESULT_PATTERN = (
    r"certidao[a-z]{0,30}?(?P<result>negativa|positiva)"
    r"(?P<effect>.{0,60}?efeitos?(?:de)?(?:certidao)?negativ)?"
)
CNPJ_PATTERN = (
    r"(?:cnpj(?:/mf|/cpf|base|raiz)?|inscricao)(?:no)?:?"
    r"(\w\w\.\w{3}\.\w{3}(?:/\w{4}-\d\d)?(?![.-]\d)|\d{14})"
)


def read_certificate(file: AcceptedFile, organization_cnpj: str) -> CertificateReading:
    """Read `file`. An image, or a scanned, encrypted or damaged PDF, gives an empty reading."""
    if file.mime != PDF_MIME:
        return CertificateReading()
    try:
        page_texts = extract_page_texts(
            file.source.read(), max_page_count=MAX_PAGE_COUNT, timeout_seconds=TIMEOUT_SECONDS
        )
    except UnreadablePdfError:
        return CertificateReading()
    return parse_certificate("\n".join(page_texts), organization_cnpj)


def parse_certificate(raw_text: str, organization_cnpj: str) -> CertificateReading:
    text = "".join(fold_accents(raw_text).split())
    kind = _find_kind(text)
    if kind is None:
        return CertificateReading()
    issued_at = _find_date(text, ISSUE_PATTERNS)
    reading = CertificateReading(
        issued_at=issued_at, other_cnpj=_find_other_cnpj(text, kind, organization_cnpj)
    )
    if isinstance(kind, DocumentType):
        reading.type = kind
        reading.expires_at = _find_date(text, REGISTRY_EXPIRY_PATTERNS)
    else:
        reading.type, reading.subtype = TYPES_BY_SUBTYPE[kind], kind
        reading.expires_at = _find_date(text, EXPIRY_PATTERNS) or _compute_expiry(text, issued_at)
        reading.is_positive = _is_positive(text)
    return reading


def _find_kind(text: str) -> Requirement | None:
    # An attestation or a contract can name a city hall or a treasury too.
    if not re.search(r"certidao|certificadoderegularidade|sicaf", text):
        return None
    return next((kind for kind, pattern in KIND_PATTERNS.items() if re.search(pattern, text)), None)


def _find_date(text: str, patterns: tuple[str, ...]) -> date | None:
    for pattern in patterns:
        if match := re.search(pattern, text):
            month = match["month"]
            month_number = int(month) if month.isdigit() else MONTH_NAMES.index(month) + 1
            try:
                return date(int(match["year"]), month_number, int(match["day"]))
            except ValueError:
                continue
    return None


def _compute_expiry(text: str, issued_at: date | None) -> date | None:
    match = re.search(PERIOD_PATTERN, text)
    if match is None or issued_at is None:
        return None
    if match["unit"] == "dias":
        return issued_at + timedelta(days=int(match["count"]))
    year_count, month_index = divmod(issued_at.month - 1 + int(match["count"]), 12)
    year, month = issued_at.year + year_count, month_index + 1
    return date(year, month, min(issued_at.day, calendar.monthrange(year, month)[1]))


def _is_positive(text: str) -> bool:
    match = re.search(RESULT_PATTERN, text)
    return match is not None and match["result"] == "positiva" and match["effect"] is None


def _find_other_cnpj(text: str, kind: Requirement, organization_cnpj: str) -> str | None:
    compared_length = CNPJ_ROOT_LENGTH if kind in COMPANY_WIDE_KINDS else None
    cnpjs = [re.sub(r"\W", "", cnpj).upper() for cnpj in re.findall(CNPJ_PATTERN, text)]
    if any(organization_cnpj.startswith(cnpj[:compared_length]) for cnpj in cnpjs):
        return None
    return next(iter(cnpjs), None)
