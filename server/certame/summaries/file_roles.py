"""Infers the role of a file in a tender from its name, its type on the portal and its heading."""

import re
from urllib.parse import unquote

from certame.core.text import fold_words
from certame.summaries.models import FileRole

HEADING_LINE_COUNT = 12
EDITAL = r"edita(?:l|is)|aviso d[ae] (?:contratacao|dispensa)|(?:instrumento|termo) convocatorio"
TERMS_OF_REFERENCE = r"termo (?:de )?refere?ncia|tr|projeto basico"
ANNEX = (
    rf"{TERMS_OF_REFERENCE}|anexos?|apendice|minuta|modelo|planilha|relacao (?:de )?itens"
    r"|relacaoitens|memorial|orcamento|cronograma"
)
AMENDMENT = r"erratas?|re?r?etifica\w+|adendos?|(?:aviso|termo) de alteracao|alteracao d[eo] edital"
REISSUE = r"retificado|republica\w+|consolidado|alterado|corrigido"
MINUTES = (
    r"atatotal|atas? (?:total|parcial|final|sessao|complementar|pregao)|^atas?(?: \d+)*(?: pdf)?$"
    r"|atas? d[aeo] (?:\w+ )?(?:sessao|realizacao|julgamento|abertura|reuniao|pregao|propostas)"
    r"|(?:termo|relatorio) de julgamento"
)
PLANNING = (
    r"etp|estudos? tecnicos?|dfd|(?:documento de )?formalizacao d[ae] demanda"
    r"|(?:mapa|matriz|analise) (?:de )?(?:gerenciamento de )?riscos?"
    r"|(?:pesquisa|mapa) de precos?"
)
PROCEEDING_HEADING = (
    r"(?:pedido|resposta|decisao|julgamento|razoes|termos?) (?:\w+ ){0,3}"
    r"(?:impugna\w+|esclarecimentos?|recursos?|homologacao|adjudicacao)"
    r"|impugnacao ao edital|recurso administrativo|contrarrazoes|parecer (?:juridico|tecnico)"
)
PROCEEDINGS = (
    rf"{PROCEEDING_HEADING}|impugna\w*|esclarecimentos?|recurso|homologacao|adjudicacao|parecer"
    r"|vencedores|diligencia|manifestacao|webmail|gmail|^(?:contrato|ata de registro de precos) \d+"
)
ROLE_PATTERNS = {
    FileRole.AMENDMENT: AMENDMENT,
    FileRole.MINUTES: MINUTES,
    FileRole.OTHER: f"{PLANNING}|{PROCEEDINGS}",
    FileRole.EDITAL: EDITAL,
    FileRole.ANNEX: ANNEX,
}
# The cover of an edital has lines such as "Adjudicação: por item" and "Recurso: próprio".
HEADING_PATTERNS = {**ROLE_PATTERNS, FileRole.OTHER: f"{PLANNING}|{PROCEEDING_HEADING}"}


def classify_attachment(title: str, portal_type: str | None) -> FileRole | None:
    """Return the attachment's role, or None if its labels do not determine it."""
    name = _fold_name(title)
    type_role = classify_name(portal_type or "")
    role = classify_name(title)
    if type_role is FileRole.EDITAL:
        # The title often names the object, which can be a study, a report or a risk analysis.
        is_other = (role is FileRole.AMENDMENT and not _search_name(REISSUE, name)) or (
            role in (FileRole.MINUTES, FileRole.OTHER)
            and _find_leading_role(name.lstrip("0123456789 "), ROLE_PATTERNS) is role
        )
        return role if is_other else FileRole.EDITAL
    if portal_type and role is FileRole.EDITAL and not _search_name(REISSUE, name):
        # Agencies file every kind of paper under the edital's number: "Edital 12 - Parecer".
        remainder = name.partition("edital")[2].lstrip("0123456789 ")
        return _find_leading_role(remainder, ROLE_PATTERNS) or _find_result_role(name) or role
    return role or type_role


def classify_name(file_name: str) -> FileRole | None:
    """Return the role that the name states, or None. Of several, the first one counts."""
    name = _fold_name(file_name)
    matches = {role: _search_name(pattern, name) for role, pattern in ROLE_PATTERNS.items()}
    starts = {role: match.start() for role, match in matches.items() if match}
    role = min(starts, key=starts.__getitem__, default=None)
    if role is FileRole.EDITAL and _search_name(REISSUE, name):
        return FileRole.EDITAL
    if role in (FileRole.EDITAL, FileRole.ANNEX) and FileRole.AMENDMENT in starts:
        return FileRole.AMENDMENT
    if role is FileRole.OTHER and _search_name(PLANNING, name):
        # A file that joins the planning study to the tender is read.
        if _search_name(rf"(?<!\bd[eo] )(?<!\bao )(?:{EDITAL})", name):
            return FileRole.EDITAL
        if _search_name(rf"(?<!\bd[eo] )(?<!\bao )(?:{TERMS_OF_REFERENCE})", name):
            return FileRole.ANNEX
    if (
        role is FileRole.ANNEX
        and _search_name(PLANNING, name)
        and not _search_name(TERMS_OF_REFERENCE, name)
    ):
        return FileRole.OTHER
    return role


def classify_heading(first_page_text: str) -> FileRole | None:
    """Return the role that the first heading of a file states, or None."""
    lines = [line for line in first_page_text.splitlines() if line.strip()]
    for line in lines[:HEADING_LINE_COUNT]:
        role = _find_leading_role(fold_words(line), HEADING_PATTERNS)
        # A line that continues a sentence starts in lowercase.
        if role and line.lstrip()[0].isupper():
            return role
    return None


def _find_result_role(name: str) -> FileRole | None:
    if _search_name(MINUTES, name):
        return FileRole.MINUTES
    return FileRole.OTHER if _search_name(PROCEEDINGS, name) else None


def _find_leading_role(text: str, patterns: dict[FileRole, str]) -> FileRole | None:
    roles = (role for role, pattern in patterns.items() if re.match(rf"(?:{pattern})\b", text))
    return next(roles, None)


def _search_name(pattern: str, name: str) -> re.Match[str] | None:
    return re.search(rf"\b(?:{pattern})\b", name)


def _fold_name(name: str) -> str:
    """Fold `name`, and separate the words of `AtaFinal`, `ERRATA1` and `termo_de`."""
    spaced = re.sub(r"(?<=[a-z])(?=[A-Z])|(?<=\D)(?=\d)|(?<=\d)(?=\D)|_", " ", unquote(name))
    return fold_words(spaced)
