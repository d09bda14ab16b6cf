"""Brazil's states and municipalities, with IBGE's 7-digit codes."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from certame.core.schemas import ResponseModel
from certame.core.text import fold_words
from certame.reference.tables import MAX_RESULT_COUNT, read_table


class Municipality(ResponseModel):
    code: str
    name: str
    uf: str


def parse_uf(text: str) -> str:
    uf = text.upper()
    if uf not in _load_ufs():
        raise ValueError(f"{text!r} is not the abbreviation of a state")
    return uf


def parse_municipality_code(text: str) -> str:
    """Return the code for `text`: a code, a unique name, or a name and state as in Botucatu/SP."""
    municipalities = _load_municipalities()
    if text in municipalities:
        return text
    folded_text = fold_words(text)
    codes = [
        code
        for code, name in _load_folded_names().items()
        if name in (folded_text, f"{folded_text} {municipalities[code].uf.lower()}")
    ]
    if len(codes) != 1:
        raise ValueError(f"{text!r} names {len(codes)} municipalities; give the IBGE code")
    return codes[0]


Uf = Annotated[str, StringConstraints(max_length=2), AfterValidator(parse_uf)]
MunicipalityCode = Annotated[
    str, StringConstraints(max_length=60), AfterValidator(parse_municipality_code)
]


def get_municipality(code: str) -> Municipality:
    return _load_municipalities()[code]


def search_municipalities(query: str) -> list[Municipality]:
    """Return the municipalities whose name has `query`; those that start with it come first."""
    folded_query = fold_words(query)
    if not folded_query:
        return []
    names = _load_folded_names()
    codes = [
        code
        for code, name in names.items()
        if f" {folded_query}" in f" {name}" or code.startswith(folded_query)
    ]
    codes.sort(key=lambda code: (not names[code].startswith(folded_query), len(names[code])))
    return [get_municipality(code) for code in codes[:MAX_RESULT_COUNT]]


@cache
def _load_municipalities() -> dict[str, Municipality]:
    return {row["code"]: Municipality(**row) for row in read_table("municipalities.tsv")}


@cache
def _load_ufs() -> frozenset[str]:
    return frozenset(municipality.uf for municipality in _load_municipalities().values())


@cache
def _load_folded_names() -> dict[str, str]:
    return {
        code: fold_words(f"{municipality.name} {municipality.uf}")
        for code, municipality in _load_municipalities().items()
    }
