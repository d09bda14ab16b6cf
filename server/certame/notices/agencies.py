"""Turns the legal name of an agency into the name that bidders use."""

import re
from functools import lru_cache

from certame.notices.casing import format_name

# São Paulo state prefixes its budget units: "(UO) ESP-".
BUDGET_PREFIX_PATTERN = re.compile(r"^(\(UO\) ?)?(ESP-)?")
NAMES_WITH_ARTICLE = ("Rio de Janeiro", "Recife", "Rio Grande")
GENERIC_NAME_PATTERN = re.compile(
    r"(Prefeitura|Câmara)( Municipal)?( d\w+ Vereadores)?"
    r"|(Fundo|Secretaria|Fundação) Municipal d\w+ (Saúde|Educação|Assistência Social|Administração)"
    r"|(Serviço|Departamento)( Autônomo| Municipal)* de Águas? e Esgotos?"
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
