"""Splits the pages of a tender document into clauses: sentences, list items and headings."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from certame.core.text import fold_accents
from certame.summaries.durations import mark_durations

# A numbered or lettered item, or a bullet: 7.1.2, 7 -, b), IV -, •.
ITEM_MARKER = (
    r"(?:\d{1,2}(?:\.\d{1,2})+\.?|\d{1,2} ?[.)–-]|[a-z](?:\.\d+)? ?\)|[a-z]\.|[IVX]{1,4} ?[.)–-]"
    r"|§ ?\d+[º°]?|[•▪●\uf0b7])(?=[\s–-]|[A-ZÀ-Ú])"
)
ABBREVIATIONS = r"(?<![Aa]rt\.)(?<![Aa]rts\.)(?<![Ii]nc\.)(?<!\b[Nn]\.)(?<![Ss]r\.)(?<![Aa]v\.)"
BOUNDARY_PATTERN = re.compile(
    rf"\n\s*(?={ITEM_MARKER})"
    rf"|(?<=\D\.){ABBREVIATIONS}\s+(?=[A-ZÀ-Ú])"
    r"|(?<=\d{4}\.)\s+(?=[A-ZÀ-Ú])"
    r"|(?<=;) *\n"
)
ITEM_MARKER_PATTERN = re.compile(rf"^{ITEM_MARKER}[\s–-]*")
# As in atestado(s) and certidão(ões).
OPTIONAL_SUFFIX_PATTERN = re.compile(r"(?<=[a-z]) ?\((?:s|es|oes|ao|is|ns|m|as?|os?)\)")


@dataclass(frozen=True)
class Clause:
    page_index: int
    text: str
    # `text` in lowercase, without accents or item marker, and with its durations marked.
    search_text: str
    previous_text: str


def split_page(page_text: str) -> list[str]:
    return [" ".join(fragment.split()) for fragment in BOUNDARY_PATTERN.split(page_text)]


def split_clauses(page_texts: Sequence[str]) -> Iterator[Clause]:
    previous_text = ""
    for page_index, page_text in enumerate(page_texts):
        for text in split_page(page_text):
            body = ITEM_MARKER_PATTERN.sub("", text)
            if not body:
                continue
            search_text = mark_durations(OPTIONAL_SUFFIX_PATTERN.sub("", fold_accents(body)))
            yield Clause(page_index, text, search_text, previous_text)
            previous_text = text
