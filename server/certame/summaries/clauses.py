"""Splits the pages of a tender document into clauses: sentences, list items and table rows."""

import re
from collections import deque
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from certame.core.text import STOP_WORDS
from certame.summaries.page_margins import remove_page_margins
from certame.summaries.search_text import build_search_text

MAX_HEADING_LENGTH = 100
MAX_QUESTION_LENGTH = 300
# About one section, whose first clause can make the others conditional.
PREVIOUS_CLAUSE_COUNT = 20

CAPITAL = r"[A-ZÀ-Ú]"
# A numbered or lettered item, or a bullet: 7.1.2, 7 -, b), IV -, •.
ITEM_MARKER = (
    r"(?:\d{1,2}(?:\.\d{1,2}){1,6}\.?|\d{1,2} ?[.)–-]|[a-z](?:\.\d{1,2})?\.? ?\)|[a-z](?:\.| -)"
    rf"|[IVX]{{1,4}} ?[.)–-]|§ ?\d{{1,2}}[º°]?(?=[ .–-]+{CAPITAL})|[•▪●\uf0b7])"
    rf"(?=[\s–-]|{CAPITAL})"
)
ABBREVIATIONS = ("art", "arts", "inc", "n", "sr", "sra", "dr", "av", "r", "b", "prof", "sec", "mun")
NOT_AFTER_ABBREVIATION = "".join(rf"(?<!\b(?i:{word})\.)" for word in ABBREVIATIONS)
# A line that ends in a comma or in one of these words continues on the next line.
CONNECTING_WORDS = (
    *sorted(STOP_WORDS),
    *("à", "é", "não", "ser", "será", "serão", "exigida", "exigido", "exigidas"),
    *("apresentar", "prestar", "prestará", "realizar"),
)
COMPLETE_LINE_END = r"\n(?<!,\n)" + "".join(rf"(?<!\b(?i:{word})\n)" for word in CONNECTING_WORDS)
SENTENCE_OPENER = (
    r"(?:[AO]s? .{0,60}[a-z]|(?:Não|Ser(?:á|ão)|É|Fica|Para|Em|N[ao]|Caso|Até|Qualquer|Prazo"
    r"|Validade|Condiç(?:ão|ões)|Atestado|Certidão|Balanço|Vistoria|Visita|Amostras?|Garantia)\b)"
)
ROW_LABEL = rf"{CAPITAL}[^\n:?,.]{{2,45}}[:?]"
# A heading whose number has no period: "4 DO PAGAMENTO".
NUMBERED_HEADING = rf"\d{{1,2}} (?!(?i:dias?|horas?|meses)\b){CAPITAL}"
BOUNDARY_PATTERN = re.compile(
    rf"\n(?={ITEM_MARKER})"
    # The end of a heading or of a table row, which has no punctuation.
    rf"|{COMPLETE_LINE_END}(?={SENTENCE_OPENER}|{ROW_LABEL}|{NUMBERED_HEADING})"
    # The end of a row whose value is "Não".
    rf"|\n(?<=[:?)]\s(?:Não|NÃO)\n)(?!SE|H[AÁ]|É|NÃO|Não|SIM|Sim)(?={CAPITAL})"
    # The end of a sentence. A full stop after a short number belongs to an item marker.
    rf"|\s(?:(?<=\D\.\s)|(?<=\d{{4}}\.\s)|(?<=/\d\d\.\s))(?<=\.{NOT_AFTER_ABBREVIATION}\s)"
    rf"(?={CAPITAL}|\d{{1,2}}\.\d{{1,2}}\b)"
    r"|\n(?<=;\n)"
)
ITEM_MARKER_PATTERN = re.compile(rf"^{ITEM_MARKER}[\s–-]*")
# The start of a clause whose subject is in the heading above it: "Não se aplica", "Até 30 dias".
ANSWER_PATTERN = re.compile(
    r"(?:nao|sim|sera|serao|facultativ[oa]|dispensad[oa]|opcional|obrigatori[oa]|exigid[oa])s?\b"
    r"|(?:(?:em|ate|de|no|o|prazo|e|sera|minim[oa]|maximo),? ){0,6}<"
    r"|os? pedidos? dever"
)


@dataclass(frozen=True)
class Clause:
    page_index: int
    text: str
    # `text` without its item marker, as build_search_text returns it.
    search_text: str
    # The offset in `search_text` at which the next page starts, or its length.
    page_break_offset: int
    previous_search_texts: tuple[str, ...]


@dataclass
class Fragment:
    """The text between two boundaries, which may continue on the next page."""

    page_index: int
    text: str
    next_page_text: str = ""


def split_page(page_text: str) -> list[str]:
    lines = (" ".join(line.split()) for line in page_text.splitlines())
    text = "\n".join(line for line in lines if line)
    return [fragment.replace("\n", " ") for fragment in BOUNDARY_PATTERN.split(text) if fragment]


def split_clauses(page_texts: Sequence[str]) -> Iterator[Clause]:
    previous_clauses: deque[Clause] = deque(maxlen=PREVIOUS_CLAUSE_COUNT)
    for fragment in _split_fragments(page_texts):
        if clause := _build_clause(fragment, previous_clauses):
            yield clause
            previous_clauses.append(clause)


def _split_fragments(page_texts: Sequence[str]) -> list[Fragment]:
    fragments: list[Fragment] = []
    for page_index, body in enumerate(remove_page_margins(page_texts)):
        texts = split_page(body)
        follows_fragment = bool(fragments) and fragments[-1].page_index == page_index - 1
        if texts and follows_fragment and not _has_boundary(fragments[-1].text, texts[0]):
            fragments[-1].next_page_text = texts.pop(0)
        fragments += [Fragment(page_index, text) for text in texts]
    return fragments


def _has_boundary(first_text: str, second_text: str) -> bool:
    return bool(BOUNDARY_PATTERN.match(f"{first_text}\n{second_text}", len(first_text)))


def _build_clause(fragment: Fragment, previous_clauses: Sequence[Clause]) -> Clause | None:
    text = f"{fragment.text} {fragment.next_page_text}".rstrip()
    search_text = build_search_text(ITEM_MARKER_PATTERN.sub("", text))
    if not search_text:
        return None
    if previous_clauses and _is_heading(previous_clauses[-1]) and ANSWER_PATTERN.match(search_text):
        heading = previous_clauses[-1]
        separator = " " if heading.search_text.endswith("?") else ": "
        text = f"{heading.text} {text}"
        search_text = f"{heading.search_text.rstrip(':.')}{separator}{search_text}"
    return Clause(
        page_index=fragment.page_index,
        text=text,
        search_text=search_text,
        page_break_offset=len(search_text) - len(build_search_text(fragment.next_page_text)),
        previous_search_texts=tuple(clause.search_text for clause in previous_clauses),
    )


def _is_heading(clause: Clause) -> bool:
    if clause.text.endswith("?"):
        return len(clause.text) <= MAX_QUESTION_LENGTH
    has_statement = re.search(r"<|\b(?:nao|sim|sera|serao|devera|deverao)\b", clause.search_text)
    return len(clause.text) <= MAX_HEADING_LENGTH and not has_statement
