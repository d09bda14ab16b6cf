"""Reads the kind, result and holder of a certificate from its text.

The patterns run on the text that `build_certificate_text` returns.
"""

import re
from typing import BinaryIO

from certame.core.cnpj import CNPJ_ROOT_LENGTH, is_valid_cnpj
from certame.core.ocr import extract_document_text
from certame.core.unreadable_files import UnreadableFileError
from certame.vault.certificate_dates import (
    build_certificate_text,
    find_certificate_dates,
    find_registry_dates,
)
from certame.vault.models import DocumentSubtype, DocumentType
from certame.vault.requirements import TYPES_BY_SUBTYPE, Requirement
from certame.vault.schemas import CertificateReading

MAX_PAGE_COUNT = 2
MAX_TEXT_LENGTH = 20_000
# These cover the head office and all of its branches.
COMPANY_WIDE_KINDS = (DocumentSubtype.FEDERAL, DocumentSubtype.CNDT)

TITLE_PATTERN = r"certidao|certificadoderegularidade|sicaf|cadastramentounificado"
# These name a city hall, a treasury or a certificate too. One counts before the title or in it.
OTHER_DOCUMENT_PATTERN = (
    r"(?<!isse)(?<!tributose)alvara"
    r"|licenca(?:sanitaria|ambiental|de(?:funcionamento|operacao|localizacao))"
    r"|atestadode|atestamos|contratosocial|notafiscal|editalde|pregao|conselho(?:regional|federal)"
    r"|conselhodearquitetura|acervotecnico|registroequitacao|juntacomercial|certidaosimplificada"
    r"|certificadoderegistrocadastral|certidaode(?:uso|inteiroteor|valorvenal|baixa)"
)
TITLE_LENGTH = 45
SICAF_REPORT_PATTERN = r"relatorio(?:de|nivel)|consultanivel"
# The first match wins: SICAF names the other certificates, and a city's letterhead names its state.
KIND_PATTERNS: dict[Requirement, str] = {
    DocumentType.FEDERAL_REGISTRY: r"cadastramentounificadodefornecedores|vencimentodocadastro",
    DocumentSubtype.FEDERAL: r"tributosfederaiseadividaativadauniao",
    DocumentSubtype.FGTS: r"certificadoderegularidadedofgts",
    DocumentSubtype.CNDT: r"certidao.{0,40}debitostrabalhistas",
    DocumentSubtype.BANKRUPTCY: (
        r"(?:poderjudiciario|tribunaldejustica|distribui[cd]|comarca).{0,1500}fal(?:encia|imentar)"
        r"|certidao.{0,80}fal(?:encia|imentar)"
    ),
    DocumentSubtype.MUNICIPAL: (
        r"prefeitura|(?:secretaria|fazenda(?:publica)?|receita)municipal|^.{0,60}municipiod[eoa]"
        r"|(?:tributos|debitos)(?:municipais|mobiliarios)|procuradoria-?geraldomunicipio"
    ),
    DocumentSubtype.STATE: (
        r"(?:fazenda(?:publica)?|receita)(?:estadual|doestado)|(?:tributos|debitos)estaduais"
        r"|procuradoria-?geraldoestado|sefaz|dividaativadoestado|governodo(?:estado|distrito)"
        r"|secretaria(?:deestado)?d[ae](?:fazenda|economia|financas|tributacao|receita)"
    ),
}
TAX_KINDS = (DocumentSubtype.MUNICIPAL, DocumentSubtype.STATE)
TAX_SUBJECT_PATTERN = r"debito|tribut|dividaativa|fiscal|pendencia|negativa|positiva"

# Only the title counts, because the body can mention the other results.
RESULT_PATTERN = r"nadaconsta|certidao[^.]{0,70}?(negativa|positiva)"
RESULT_SEARCH_LENGTH = 300
NEGATIVE_EFFECT_PATTERN = (
    r"(?<!sem)(?<!naotem)(?<!naopossui)(?<!naoproduz)efeitos?(?:d[ea])?(?:uma)?(?:certidao)?negativ"
)
# The same without the word: São Paulo's city certificate, and the courts' "CONSTAR".
ADVERSE_RESULT_PATTERN = r"situacaofiscal[a-z/]{0,40}:irregular|(?<=verificou)constar"
CNPJ_PATTERN = (
    r"(?:c\.?n\.?p\.?j\.?(?:[/(]mf\)?|/cpf|base|raiz)?|inscricao)(?:sob)?o?(?:n\.?[o°]?\.?)?:?"
    r"(?P<labelled>\w\w\.\w{3}\.\w{3}(?:/\w{4}-\d\d)?(?![.-]\d)|\d{14})"
    r"|(?P<masked>\d\d\.\d{3}\.\d{3}/(?:\d{4}-\d\d)?)"
)
PUBLIC_BODY_PATTERN = r"prefeitura|municipio|secretaria|governo"


def read_certificate(source: BinaryIO, organization_cnpj: str) -> CertificateReading:
    """Read `source` and rewind it. An illegible, encrypted or damaged file reads as empty."""
    content = source.read()
    source.seek(0)
    try:
        text = extract_document_text(content, max_page_count=MAX_PAGE_COUNT)
    except UnreadableFileError:
        return CertificateReading()
    return parse_certificate(text, organization_cnpj)


def parse_certificate(raw_text: str, organization_cnpj: str) -> CertificateReading:
    text = build_certificate_text(raw_text[:MAX_TEXT_LENGTH])
    title = re.search(TITLE_PATTERN, text)
    kind = _find_kind(text, title.end()) if title else None
    if title is None or kind is None:
        return CertificateReading()
    reading = CertificateReading(
        other_cnpj=_find_other_cnpj(text, title.start(), kind, organization_cnpj)
    )
    if isinstance(kind, DocumentType):
        reading.type = kind
        reading.issued_at, reading.expires_at = find_registry_dates(text)
    else:
        reading.type, reading.subtype = TYPES_BY_SUBTYPE[kind], kind
        reading.issued_at, reading.expires_at = find_certificate_dates(text)
        reading.is_positive = _is_positive(text[title.start() :])
    return reading


def _find_kind(text: str, title_offset: int) -> Requirement | None:
    heading = text[: title_offset + TITLE_LENGTH]
    if re.search(OTHER_DOCUMENT_PATTERN, heading):
        return None
    kind = next((kind for kind, pattern in KIND_PATTERNS.items() if re.search(pattern, text)), None)
    if kind is DocumentType.FEDERAL_REGISTRY and re.search(SICAF_REPORT_PATTERN, heading):
        return None
    return None if kind in TAX_KINDS and not re.search(TAX_SUBJECT_PATTERN, text) else kind


def _is_positive(text: str) -> bool:
    """`text` starts at the title."""
    result = re.search(RESULT_PATTERN, text[:RESULT_SEARCH_LENGTH])
    if result is None:
        return re.search(ADVERSE_RESULT_PATTERN, text) is not None
    return result[1] == "positiva" and not re.search(NEGATIVE_EFFECT_PATTERN, text)


def _find_other_cnpj(
    text: str, title_offset: int, kind: Requirement, organization_cnpj: str
) -> str | None:
    compared_length = CNPJ_ROOT_LENGTH if kind in COMPANY_WIDE_KINDS else None
    other_cnpjs = []
    for match in re.finditer(CNPJ_PATTERN, text):
        cnpj = re.sub(r"\W", "", match["labelled"] or match["masked"]).upper()
        if organization_cnpj.startswith(cnpj[:compared_length]):
            return None
        is_issuer = match.start() < title_offset and re.search(
            PUBLIC_BODY_PATTERN, text[: match.start()]
        )
        # Wrong check digits show an OCR error.
        if not is_issuer and (len(cnpj) == CNPJ_ROOT_LENGTH or is_valid_cnpj(cnpj)):
            other_cnpjs.append(cnpj)
    # A holder's CNPJ can lack both its label and its mask.
    return None if organization_cnpj.lower() in text else next(iter(other_cnpjs), None)
