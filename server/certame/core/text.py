"""Portuguese normalization, shared by search, monitoring rules and classification.

The output is a comparison key, not a word to display. PostgreSQL's Portuguese stemmer is not used
because it separates pneu from pneus and merges porta with portaria.
"""

import re
import unicodedata
from functools import lru_cache

STOP_WORDS = frozenset(
    {"a", "o", "as", "os", "um", "uma", "uns", "umas", "e", "ou", "que"}
    | {"de", "da", "do", "das", "dos", "em", "na", "no", "nas", "nos", "ao", "aos"}
    | {"com", "para", "por", "pela", "pelo", "pelas", "pelos"}
)
INVARIANT_WORDS = frozenset(
    {"mais", "pais", "cais", "dois", "seis", "onibus", "lapis", "tenis", "virus"}
)
IRREGULAR_PLURALS = {
    "ares": "ar",
    "maes": "mae",
    "leis": "lei",
    "pas": "pa",
    "sais": "sal",
    "uteis": "util",
    "texteis": "textil",
    "portateis": "portatil",
    "contabeis": "contabil",
    "estereis": "esteril",
}
# Their masculine forms are other things that governments buy: calçado and estrado.
FEMININE_NOUNS = frozenset({"calcada", "estrada"})
PLURAL_SUFFIXES = (
    ("oes", "ao"),
    ("aes", "ao"),
    ("ais", "al"),
    ("eis", "el"),
    ("ois", "ol"),
    ("uis", "ul"),
    ("ns", "m"),
    ("s", ""),
)
OPTIONAL_E_ENDINGS = tuple(f"{vowel}{consonant}e" for vowel in "aeiou" for consonant in "rzs")
COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[a-z0-9]+")
MAX_TOKEN_LENGTH = 60


def fold_accents(text: str) -> str:
    """Return `text` in lowercase and without diacritics."""
    return COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())


def fold_words(text: str) -> str:
    """Return the words of `text` in lowercase, without accents or punctuation."""
    return " ".join(WORD_PATTERN.findall(fold_accents(text)))


def normalize_tokens(text: str) -> list[str]:
    """Return the comparison keys of the words of `text`, in order and without stop words."""
    words = WORD_PATTERN.findall(fold_accents(text))
    return [normalize_word(word) for word in words if word not in STOP_WORDS]


def normalize_text(text: str) -> str:
    return " ".join(normalize_tokens(text))


@lru_cache(maxsize=200_000)
def normalize_word(word: str) -> str:
    """Return the key that the singular and plural of the accent-folded `word` share."""
    if word in INVARIANT_WORDS or not word.isalpha():
        return word[:MAX_TOKEN_LENGTH]
    key = _remove_plural_suffix(word)
    # motor(es) and árvore(s), civil and civis, hífen and hifens each end in one key.
    if (len(key) > 3 and key.endswith(OPTIONAL_E_ENDINGS)) or (len(key) > 4 and key[-2:] == "il"):
        key = key[:-1]
    elif key.endswith(("an", "en", "in", "on", "un")):
        key = key[:-1] + "m"
    # Adjective gender: elétrica and elétrico.
    if len(key) > 5 and key.endswith(("ica", "iva", "ada")) and key not in FEMININE_NOUNS:
        key = key[:-1] + "o"
    return key[:MAX_TOKEN_LENGTH]


def _remove_plural_suffix(word: str) -> str:
    if word in IRREGULAR_PLURALS:
        return IRREGULAR_PLURALS[word]
    if len(word) > 3 and word.endswith("s") and not word.endswith("ss"):
        for plural_suffix, singular_suffix in PLURAL_SUFFIXES:
            if word.endswith(plural_suffix):
                return word.removesuffix(plural_suffix) + singular_suffix
    return word
