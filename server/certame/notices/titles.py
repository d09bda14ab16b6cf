"""Derives a short title from a notice's object, because no portal has a title field."""

import re

from certame.notices.boilerplate import remove_closing, remove_opening
from certame.notices.casing import (
    WORD_PATTERN,
    capitalize_first,
    fold_letters,
    format_sentence,
    is_common_word,
)
from certame.notices.subjects import find_subject_start

MAX_TITLE_LENGTH = 100
MIN_SHORTENED_LENGTH = 30
MAX_EXAMINED_LENGTH = 700

# Where a long title is cut, in order of preference.
CUT_PATTERNS = (
    re.compile(
        r"[ ,](?:destinad|incluindo|compreendendo|contemplando|abrangendo|englobando|localizad"
        r"|situad|pertencente|voltad|bem como|a ser(?:em)? |que |no ambito|por meio|atraves"
        r"|com (?:o )?fornecimento|(?:d|n|dest|nest)[eo] municipio|para uso|necessari|referente)"
    ),
    re.compile(r" (?:para|n[ao]s?|com|[–-]) |;| \("),
    re.compile(r", | d[ao]s? "),
)
DANGLING_END_PATTERN = re.compile(
    r"(?:[\s,.:;(/–—-]|(?<= )(?:e|ou|[aoà]s?|aos?|d[aeo]s?|n[ao]s?|em|com|para|por|tudo"
    r"|(?:localizad|destinad|situad)[ao]s?))++$"
)
SPELLED_NUMBER_PATTERN = re.compile(r"\b0*(\d[\d.]*) ?\([^\W\d]{2,}(?: [^\W\d]+)*\)")
COMMA_PATTERN = re.compile(r" ?([,;:]) ?(?=[^\W\d])")
# After one of these words, capitals usually belong to the name of a place or an agency.
SUBJECT_END_PATTERN = re.compile(r" (?:d[ao]s?|n[ao]s?|aos?|às?|para|em|pel[ao]s?|[–-]) |\(|$")


def derive_title(object_text: str, municipality: str | None = None) -> str:
    """Return what is bought, in sentence case and in at most MAX_TITLE_LENGTH characters."""
    text = remove_opening(object_text[:MAX_EXAMINED_LENGTH])
    text = COMMA_PATTERN.sub(r"\1 ", SPELLED_NUMBER_PATTERN.sub(r"\1", text))
    title = _truncate_title(text)
    if subject_start := find_subject_start(fold_letters(text), len(_trim_end(title))):
        title = _truncate_title(remove_opening(text[subject_start:]))
    return capitalize_first(_trim_end(_lowercase_subject(format_sentence(title, municipality))))


def _truncate_title(text: str) -> str:
    return _shorten_text(remove_closing(text[: 2 * MAX_TITLE_LENGTH]))


def _shorten_text(text: str) -> str:
    if len(text) <= MAX_TITLE_LENGTH:
        return text
    folded_text = fold_letters(text)
    for pattern in CUT_PATTERNS:
        indexes = [match.start() for match in pattern.finditer(folded_text, MIN_SHORTENED_LENGTH)]
        if indexes := [index for index in indexes if index <= MAX_TITLE_LENGTH]:
            # All that follows the first descriptive clause is detail.
            return text[: indexes[0] if pattern is CUT_PATTERNS[0] else indexes[-1]]
    return _trim_end(text[: MAX_TITLE_LENGTH - 1].rsplit(" ", 1)[0]) + "…"


def _lowercase_subject(text: str) -> str:
    """Return "gêneros alimentícios para a Casa Lar" for "Gêneros Alimentícios para a Casa Lar"."""
    subject, *_ = SUBJECT_END_PATTERN.split(text, maxsplit=1)
    lowered_subject = WORD_PATTERN.sub(
        lambda word: word[0].lower() if word[0].istitle() and is_common_word(word[0]) else word[0],
        subject,
    )
    return lowered_subject + text[len(subject) :]


def _trim_end(text: str) -> str:
    if text.count("(") > text.count(")"):
        text = text[: text.rindex("(")]
    if "(" not in text:
        text = text.replace(")", "")
    if len(re.findall('["“”]', text)) % 2:
        text = re.sub('["“”]', "", text)
    return DANGLING_END_PATTERN.sub("", text)
