"""Separates an item's name from the codes before it and the specification after it."""

import re
from functools import lru_cache

MAX_NAME_WORD_COUNT = 8
MAX_NAME_LENGTH = 80
MAX_READ_LENGTH = 400

# "(L3) 6510.116773-", "LOTE 4 -", "[Cota reservada]" and HTML tags, in any order.
PREFIX_PATTERN = re.compile(
    r"""(?:[\W_]*?(?:
        <[^>]{1,80}> | \[[^\]]{0,80}\] | \([^)]{0,40}\)
        | (?:sub)?(?:lote|item|grupo|c[oó]d(?:igo)?|catmat|id)
          \W{0,3}(?:n[º°o]?\W{0,2})?(?:\d+|[uú]nico)\b
        | (?:cota\ (?:principal|reservada|exclusiva)|ampla\ (?:concorr[eê]ncia|participa[cç][aã]o))
        | (?:descri[cç][aã]o|especifica[cç][aã]o|objeto|produto|item|nome)\s*:
        | (?:br)?\d+(?![a-z]\b)
    ))*[\W_]*""",
    re.IGNORECASE | re.VERBOSE,
)
# Portals join an item's title to its description, which starts with the title again.
REPEATED_NAME_PATTERN = re.compile(r"^(.{4,60}?)(?!-\w)\W*(?=\1(?![a-zà-ÿ]{3}))", re.IGNORECASE)
# Where a space was lost: "CADEIRAGiratória", "Dipirona500mg".
JOINED_WORDS_PATTERN = re.compile(
    r"(?<=[A-ZÀ-Ý]{3})(?=[A-ZÀ-Ý][a-zà-ÿ]{3})|(?<=[a-zà-ÿ]{3})(?=[A-ZÀ-Ý])"
    r"|(?<=[^\W\d_]{5})(?=\d)|(?<=\d)(?=(?i:mg|mcg|ui|ah)\b)"
)
# The federal catalog capitalizes the name, and follows it with lowercase labels: "Uva tipo: ...".
CATALOG_NAME_PATTERN = re.compile(r"((?:[A-ZÀ-Ý][\w'-]*[ /]+)+)[a-zà-ÿ][^:,]{0,40}:")
SPECIFICATION_PATTERN = re.compile(
    r"""[,;:(\[\n\r\t] | \.(?!\w) | \s[-–] | [-–]\s | \s\d
    | (?<!\bde)(?<!\bpara)(?<!\be)\s(?:
        com|c/|sem|tipo|material|cor|na\ cor|tamanho|medindo|medidas?|capacidade|contendo|conforme
        |constru[cç][aã]o|composi[cç][aã]o|aplica[cç][aã]o|apresenta[cç][aã]o|caracter[ií]sticas?
        |especifica[cç]\w+|(?:confeccionad|fabricad|produzid|destinad|compost|embalad)[oa]s?
    )(?!\w)""",
    re.IGNORECASE | re.VERBOSE,
)


@lru_cache(maxsize=20_000)
def remove_item_prefix(description: str) -> str:
    """Return the start of `description`, from the first word of the item's name."""
    text = PREFIX_PATTERN.sub("", description[:MAX_READ_LENGTH], count=1)
    text = REPEATED_NAME_PATTERN.sub("", text, count=1)
    return JOINED_WORDS_PATTERN.sub(" ", text[:MAX_NAME_LENGTH]) + text[MAX_NAME_LENGTH:]


def extract_item_name(description: str) -> str:
    """Return what the item is, as written: "Pneu" for "12 - Pneu 175/70, construção radial"."""
    text = remove_item_prefix(description)[: 2 * MAX_NAME_LENGTH]
    if catalog_name := CATALOG_NAME_PATTERN.match(text):
        text = catalog_name[1]
    name = SPECIFICATION_PATTERN.split(text, maxsplit=1)[0]
    return " ".join(name.split()[:MAX_NAME_WORD_COUNT])[:MAX_NAME_LENGTH]
