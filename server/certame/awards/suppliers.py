"""Keeps the names and CPFs of natural persons out of what is stored."""

import re

from certame.awards.records import Supplier
from certame.core.cnpj import CNPJ_PATTERN, is_valid_cnpj, normalize_cnpj
from certame.core.text import fold_words
from certame.notices.casing import fold_letters, format_name

CNPJ_LENGTH = 14
CPF_LENGTH = 11
REDACTION = "***"
# A sole trader is registered under the owner's name, with any of "ME", "EPP" or "Comércio".
LEGAL_FORM_PATTERN = re.compile(
    r"ltda|\b(ltd|lt$|limitada|eireli|cia|s s$|inc|llc|gmbh|corp|corporation|limited)\b"
    # Initials also spell "S A", and Sá is a surname.
    r"|(?<=\w\w )s a\b(?! \w\b)|^\w+ sa$|\b(comerci|industri|distribui|produtos|servicos).* sa$"
    r"|\b(companhia|sociedade|coop\w*|associacao|fundacao|instituto|consorcio|empresa|universidade"
    r"|banco|sindicato|servico (nacional|social|federal|autonomo)|municipio|prefeitura|secretaria)"
    r"\b(?!.* (me|epp|mei)$)"
)
CORPORATION_SUFFIX_PATTERN = re.compile(r" S[ .] ?[aA]\.?$")
# A micro-entrepreneur's name ends with their CPF, or starts with the root of their CNPJ.
PERSONAL_NAME_PATTERN = re.compile(r"\d{3}\.?\d{3}\.?\d{3}-?\d{2}|^\d{2}\.?\d{3}\.?\d{3}\b")
CPF_PATTERN = re.compile(
    r"(?<![\d.])\d{3}\.\d{3}\.\d{3}[-/.]\d{2}(?!\d)|(?<=CPF)(\D{1,12})\d[\d. -]{9,12}\d(?!\d)",
    re.IGNORECASE,
)


def identify_supplier(tax_id: str | None, name: str | None, *, is_person: bool = False) -> Supplier:
    """Return the CNPJ if `tax_id` is one, and the name only if it is that of a legal entity."""
    tax_id = normalize_cnpj(tax_id or "")
    if is_person or (len(tax_id) == CPF_LENGTH and not is_valid_cnpj(tax_id.zfill(CNPJ_LENGTH))):
        return Supplier()
    is_entity = name and not PERSONAL_NAME_PATTERN.search(name) and _has_legal_form(name)
    return Supplier(
        supplier_cnpj=_parse_cnpj(tax_id, is_entity=bool(is_entity)),
        supplier_name=_format_company_name(name) if name and is_entity else None,
    )


def redact_personal_data(text: str, person_name: str | None = None) -> str:
    """Return `text` without any CPF, and without `person_name` in any case or accentuation."""
    text = CPF_PATTERN.sub(lambda match: f"{match[1] or ''}{REDACTION}", text)
    name_words = [word for word in fold_words(person_name or "").split() if word.isalpha()]
    if name_words and name_words[-1] in ("me", "epp", "mei"):
        name_words.pop()
    if len(name_words) < 2:
        return text
    name_pattern = r"\b" + r"\W+".join(name_words) + r"\b"
    for match in reversed(list(re.finditer(name_pattern, fold_letters(text)))):
        text = text[: match.start()] + REDACTION + text[match.end() :]
    return text


def _format_company_name(name: str) -> str:
    return CORPORATION_SUFFIX_PATTERN.sub(" S.A.", format_name(name))


def _has_legal_form(name: str) -> bool:
    return bool(LEGAL_FORM_PATTERN.search(fold_words(name)))


def _parse_cnpj(tax_id: str, *, is_entity: bool) -> str | None:
    # A portal that sends numbers drops a CNPJ's leading zeros, and another pads a CPF with them.
    cnpj = tax_id.zfill(CNPJ_LENGTH)
    if cnpj.startswith("000"):
        is_cnpj = is_valid_cnpj(cnpj) and (is_entity or len(tax_id) == CNPJ_LENGTH)
    else:
        is_cnpj = is_valid_cnpj(cnpj) or bool(CNPJ_PATTERN.fullmatch(tax_id))
    return cnpj if is_cnpj else None
