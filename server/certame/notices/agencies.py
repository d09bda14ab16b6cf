"""Turns the legal name of an agency into the name that bidders use."""

import re
from functools import lru_cache

from certame.core.text import STOP_WORDS, fold_words
from certame.notices.casing import UF, format_name
from certame.notices.models import Notice

# São Paulo state prefixes its budget units: "(UO) ESP-".
BUDGET_PREFIX_PATTERN = re.compile(r"^(\(UO\) ?)?(ESP-)?")
NAMES_WITH_ARTICLE = ("Rio de Janeiro", "Recife", "Rio Grande")
GENERIC_NAME_PATTERN = re.compile(
    r"(Prefeitura|Câmara)( Municipal)?( d\w+ Vereadores)?"
    r"|(Fundo|Secretaria|Fundação) Municipal d\w+ (Saúde|Educação|Assistência Social|Administração)"
    r"|(Serviço|Departamento)( Autônomo| Municipal)* de Águas? e Esgotos?"
)

# A government's or a ministry's code, or a budget number, before the name; a state after it.
UNIT_AFFIX_PATTERN = re.compile(rf"^(?:[CEM](?:{UF})|MEX|MEC|[\d.]+) ?- ?| ?[/-] ?(?:{UF}|MEC)$")
MISSING_SPACE_PATTERN = re.compile(r"(^\d+[ºª°]?(?=[A-Z]{4})|\.(?=[^\W\d]{2}))")
# "Unidade Única", "Prefeitura Municipal" and "Setor de Compras" name no buyer.
GENERIC_UNIT_WORD_PATTERN = re.compile(
    r"unidade|unica|geral|central|principal|padrao|sede|matriz|gestora|compradora|adm\w*|gestao"
    r"|pref\w*|pm\w?|mun\w*|camara|vereadores|poder|executivo|legislativo|governo|estado"
    r"|setor|dep\w*to|diretoria|divisao|coordena\w+|gerencia|comissao|permanente"
    r"|compras?|licitac\w+|contrat\w+|suprimentos|\d+|\w\w?"
)


@lru_cache(maxsize=50_000)
def format_agency_name(legal_name: str, municipality: str | None) -> str:
    """Add the municipality to a name that hundreds of agencies share, such as Câmara Municipal."""
    name = format_name(BUDGET_PREFIX_PATTERN.sub("", legal_name).rstrip(". "), municipality)
    # The tax registry inverts some names: "JAU CAMARA MUNICIPAL".
    body_name = name.removeprefix(f"{municipality} ")
    if municipality and GENERIC_NAME_PATTERN.fullmatch(body_name):
        preposition = "do" if municipality in NAMES_WITH_ARTICLE else "de"
        return f"{body_name} {preposition} {municipality}"
    return name


@lru_cache(maxsize=50_000)
def format_unit_name(name: str | None, agency: str | None, municipality: str | None) -> str | None:
    """Return the name of a buying unit, or None if it says no more than `agency` does."""
    name = MISSING_SPACE_PATTERN.sub(r"\1 ", UNIT_AFFIX_PATTERN.sub("", name or ""))
    known_words = STOP_WORDS.union(fold_words(f"{agency or ''} {municipality or ''}").split())
    own_words = [word for word in fold_words(name).split() if word not in known_words]
    if all(map(GENERIC_UNIT_WORD_PATTERN.fullmatch, own_words)):
        return None
    return format_name(name.strip(". "), municipality)


def format_buyer(notice: Notice) -> str:
    return " · ".join(filter(None, (notice.agency, notice.unit_name)))
