"""Brazil's states and municipalities, with IBGE's 7-digit codes."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from certame.core.schemas import ResponseModel
from certame.core.text import fold_words
from certame.reference.tables import MAX_RESULT_COUNT, read_table

WHOLE_NAME_WEIGHT = 20
NAME_START_WEIGHT = 10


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
    if text in _load_municipalities():
        return text
    folded_text = fold_words(text)
    codes = [code for code in _load_municipalities() if _has_name(code, folded_text)]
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
    """Return the municipalities whose name and state have each word of `query`, likeliest first."""
    folded_query = fold_words(query)
    if not folded_query:
        return []
    prefixes = [f" {word}" for word in folded_query.split()]
    likelihoods = {
        code: _estimate_likelihood(code, folded_query)
        for code, name in _load_folded_names().items()
        if all(prefix in f" {name}" for prefix in prefixes) or code.startswith(folded_query)
    }
    codes = sorted(likelihoods, key=likelihoods.__getitem__, reverse=True)
    # A town whose whole name was typed is listed, however many larger cities start with it.
    codes = [
        code
        for index, code in enumerate(codes)
        if index < MAX_RESULT_COUNT or _has_name(code, folded_query)
    ]
    return [get_municipality(code) for code in codes]


def _has_name(code: str, folded_text: str) -> bool:
    name_with_uf = _load_folded_names()[code]
    return folded_text in (name_with_uf, name_with_uf.rpartition(" ")[0])


def _estimate_likelihood(code: str, folded_query: str) -> tuple[int, int]:
    """Weigh the municipality's size by the query's fit. Its notice count breaks ties."""
    agency_count, notice_count = _load_sizes().get(code, (0, 0))
    if _has_name(code, folded_query):
        weight = WHOLE_NAME_WEIGHT
    elif _load_folded_names()[code].startswith(folded_query):
        weight = NAME_START_WEIGHT
    else:
        weight = 1
    return weight * (agency_count + 1), notice_count


@cache
def _load_sizes() -> dict[str, tuple[int, int]]:
    """Return the counts of buying agencies and of their notices, which follow a city's size."""
    return {
        row["code"]: (int(row["agency_count"]), int(row["notice_count"]))
        for row in read_table("municipality_sizes.tsv")
    }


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
