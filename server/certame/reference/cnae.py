"""The subclasses of CNAE 2.3, IBGE's classification of economic activities."""

import re
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from certame.core.schemas import ResponseModel
from certame.reference.lookup import build_lookup_terms, build_lookup_text
from certame.reference.tables import MAX_RESULT_COUNT, read_table

CODE_PATTERN = re.compile(r"[0-9]{7}")
MASK_PATTERN = re.compile(r"[\s./-]")


class Cnae(ResponseModel):
    code: str
    # Null for a code of an earlier edition, which a company's registration can still carry.
    name: str | None


def parse_cnae_code(text: str) -> str:
    """Return the 7 digits of `text`, which may have a mask such as 4649-4/08."""
    code = MASK_PATTERN.sub("", text)
    if not CODE_PATTERN.fullmatch(code):
        raise ValueError(f"CNAE code {text!r} does not have 7 digits")
    return code


CnaeCode = Annotated[str, StringConstraints(max_length=20), AfterValidator(parse_cnae_code)]


def format_cnae_code(code: str) -> str:
    return f"{code[:4]}-{code[4]}/{code[5:]}"


def get_cnae_name(code: str) -> str | None:
    return _load_names().get(code)


def get_cnae(code: str) -> Cnae:
    return Cnae(code=code, name=get_cnae_name(code))


def search_cnaes(query: str) -> list[Cnae]:
    """Return the subclasses whose code starts with `query`, or whose name has all its words."""
    digits = MASK_PATTERN.sub("", query)
    if digits.isdecimal():
        codes = [code for code in _load_names() if code.startswith(digits)]
    else:
        codes = _find_codes_by_name(query)
    return [get_cnae(code) for code in codes[:MAX_RESULT_COUNT]]


def _find_codes_by_name(query: str) -> list[str]:
    terms = build_lookup_terms(query)
    if not terms:
        return []
    texts = _load_lookup_texts()
    codes = [
        code
        for code, text in texts.items()
        if all(prefix in text or word in text for prefix, word in terms)
    ]
    return sorted(codes, key=lambda code: len(texts[code]))


@cache
def _load_names() -> dict[str, str]:
    return {row["code"]: row["name"] for row in read_table("cnae.tsv")}


@cache
def _load_lookup_texts() -> dict[str, str]:
    return {code: build_lookup_text(name) for code, name in _load_names().items()}
