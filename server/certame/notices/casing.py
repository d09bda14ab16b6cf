"""Restores the case and the accents of text that agencies type in capitals."""

import re
from functools import cache, lru_cache
from pathlib import Path

from certame.core.text import STOP_WORDS, fold_accents

SPELLINGS_PATH = Path(__file__).parent / "data" / "spellings.txt"
OVERRIDES_PATH = SPELLINGS_PATH.with_name("spelling_overrides.txt")
MAX_SHORT_WORD_LENGTH = 4
MAX_ACRONYM_LENGTH = 9

LETTER_FOLDING = {
    code: folded for code in range(0x180) if len(folded := fold_accents(chr(code))) == 1
}
# Letters that touch a digit are part of a code or a unit, such as S10 or 500MG.
WORD_PATTERN = re.compile(r"(?<!\w)[^\W\dºª²³]+(?!\w)")
ASCII_LOWERCASE_PATTERN = re.compile("[a-z]")
UPPERCASE_RUN_PATTERN = re.compile(r"\b[A-ZÀ-Þ][^a-zß-ÿ]*[A-ZÀ-Þº]\b")
# No Portuguese word lacks a vowel, or starts or ends like this.
UNPRONOUNCEABLE_PATTERN = re.compile(r"^[^aeiouy]+$|^[^aeiouy][^aeiouyhlr]|[bcdfgjpqtv]$")
UF = "A[CLMP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[CEP]|TO"
UF_PATTERN = re.compile(
    r"(?:(?<=[/–-])|(?<=[/–-] )|(?<= )(?=..\.?$))"
    rf"({UF})\b(?<![AEI]-SE)(?<!DO-SE)"
)
ABBREVIATION_PATTERN = re.compile(r"(?<=\d) ?([MK]?G|M?L|[MCK]?M[²³]?)\b|\bN[º°]|'S\b")
ROMAN_NUMERAL_PATTERN = re.compile(r"X{0,3}(IX|IV|V?I{0,3})")
PLACE_NAME_PATTERN = re.compile(
    r"\b(?:(?:(?:munic[ií]pio|cidade|distrito|comarca) de|bairro|povoado|campus|loteamento) "
    r"|(?=(?:s[aã]o|sant[ao]|vila|rua|avenida|nossa) ))"
    rf"((?:(?!(?:{'|'.join(sorted(STOP_WORDS))}|à|nest[ea]|dest[ea])\b)[^\W\d]+\b ?){{1,3}})",
    re.IGNORECASE,
)
INSTITUTION_PATTERN = re.compile(
    r"\b(?:(?:secretaria(?: municipal)?|fundo municipal)(?: de \w+(?: social)?)|"
    r"(?:secretaria|prefeitura|câmara|hospital|escola) (?:municipal|estadual))\b",
    re.IGNORECASE,
)
FIXED_PHRASES = (
    "Rio de Janeiro",
    "Minas Gerais",
    "Espírito Santo",
    "Mato Grosso",
    "Rio Grande do Sul",
    "Rio Grande do Norte",
    "Distrito Federal",
    "do Pará",
    "S/A",
    "S.A",
)


def fold_letters(text: str) -> str:
    """Return `text` in lowercase and without accents, with every character at its own index."""
    return text.translate(LETTER_FOLDING)


def is_common_word(word: str) -> bool:
    return load_spellings().get(fold_letters(word), "").islower()


@lru_cache(maxsize=50_000)
def format_name(name: str, municipality: str | None = None) -> str:
    """Return "Município de São Paulo" for "MUNICIPIO DE SAO PAULO". Mixed case is kept."""
    # Systems that convert only ASCII letters write "JUSTIçA".
    if not ASCII_LOWERCASE_PATTERN.search(name) or name.islower():
        name = _capitalize_words(_lowercase_words(name.upper()))
        name = capitalize_first(name.replace(" D'", " d'"))
    return _restore_names(name, municipality)


def format_sentence(text: str, municipality: str | None = None) -> str:
    """Return `text` with its uppercase passages in lowercase, except for acronyms and names."""
    if text.isascii():
        # Some publishing systems strip every accent.
        text = WORD_PATTERN.sub(_restore_accents, text)
    return UPPERCASE_RUN_PATTERN.sub(lambda run: _lowercase_passage(run, municipality), text)


def capitalize_first(text: str) -> str:
    first_word = text.partition(" ")[0]
    # Words such as eSocial and pH keep their form.
    return text if first_word[1:2].isupper() else text[:1].upper() + text[1:]


def _restore_accents(word: re.Match[str]) -> str:
    spelling = load_spellings().get(word[0].lower(), word[0])
    if spelling.isascii() or word[0].isupper():
        return word[0]
    return spelling.lower() if word[0].islower() else spelling.capitalize()


def _lowercase_passage(run: re.Match[str], municipality: str | None) -> str:
    passage = run[0]
    # An unknown word is a product when it opens the text, and more often an acronym after that.
    max_length = MAX_ACRONYM_LENGTH if run.start() else MAX_SHORT_WORD_LENGTH + 1
    words = WORD_PATTERN.findall(passage)
    if not any(
        len(word) > max_length or (len(word) > 3 and is_common_word(word)) for word in words
    ):
        return passage
    passage = PLACE_NAME_PATTERN.sub(
        lambda match: match[0].removesuffix(match[1]) + _capitalize_words(match[1]),
        ABBREVIATION_PATTERN.sub(lambda match: match[0].lower(), _lowercase_words(passage)),
    )
    passage = INSTITUTION_PATTERN.sub(lambda match: _capitalize_words(match[0]), passage)
    return _restore_names(passage, municipality)


def _lowercase_words(text: str) -> str:
    uf_indexes = {match.start() for match in UF_PATTERN.finditer(text)}

    def lowercase_word(match: re.Match[str]) -> str:
        start, end = match.span()
        if start in uf_indexes:
            return match[0]
        is_set_apart = text.endswith(("(", "- ", "– ", " -"), 0, start) and (
            end == len(text) or text.startswith((")", ",", ".", "/", " -", " –"), end)
        )
        return _spell_word(match[0], is_set_apart or match[0] == text)

    return WORD_PATTERN.sub(lowercase_word, text)


@lru_cache(maxsize=50_000)
def _spell_word(word: str, is_set_apart: bool) -> str:
    key = fold_letters(word)
    if key in STOP_WORDS:
        return word.lower()
    if len(word) == 1 or ROMAN_NUMERAL_PATTERN.fullmatch(word):
        return word
    if spelling := load_spellings().get(key):
        # The agency's own accents tell short words apart, such as maca and maçã.
        has_own_accents = not word.isascii() and (spelling.isascii() or len(word) <= 5)
        return word.lower() if has_own_accents and not spelling.istitle() else spelling
    max_length = MAX_ACRONYM_LENGTH if is_set_apart else MAX_SHORT_WORD_LENGTH
    is_acronym = len(word) <= max_length or UNPRONOUNCEABLE_PATTERN.search(key)
    return word if is_acronym and word.isascii() else word.lower()


def _capitalize_words(text: str) -> str:
    return WORD_PATTERN.sub(
        lambda word: word[0] if fold_letters(word[0]) in STOP_WORDS else capitalize_first(word[0]),
        text,
    )


def _restore_names(text: str, municipality: str | None) -> str:
    folded_text = f" {fold_letters(text)} "
    for name in filter(None, (*FIXED_PHRASES, municipality)):
        start = folded_text.rfind(fold_letters(name))
        end = start + len(name)
        if start > 0 and not folded_text[start - 1].isalpha() and not folded_text[end].isalpha():
            text = text[: start - 1] + name + text[end - 1 :]
    return text


@cache
def load_spellings() -> dict[str, str]:
    lines = (SPELLINGS_PATH.read_text("utf-8") + OVERRIDES_PATH.read_text("utf-8")).splitlines()
    words = [word for line in lines if not line.startswith("#") for word in line.split()]
    return {fold_letters(word): word for word in words}
