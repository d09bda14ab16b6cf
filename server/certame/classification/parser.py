"""Finds what a text buys: its first subject, and then the subjects listed with it."""

from collections.abc import Sequence
from functools import lru_cache
from operator import attrgetter

from certame.classification.enumeration import read_enumeration
from certame.classification.spelling import correct_tokens
from certame.classification.subject_finder import SubjectFinder
from certame.classification.subjects import Confidence, Mention, Subjects
from certame.classification.tokenizer import Link, Token, tokenize_text

MAX_OBJECT_LENGTH = 700
SECOND_PURCHASE_TOKEN = Token("aquisicao", Link.AND)


# A new notice is parsed for its codes and, right after, for its product index.
@lru_cache(maxsize=8)
def parse_subjects(text: str, *, is_single_subject: bool = False) -> Subjects:
    tokens = tokenize_text(text)
    subjects = _parse_tokens(tokens, is_single_subject)
    # A correction can turn one valid word into another, so it is only a second attempt.
    if subjects.confidence is Confidence.PHRASE or (corrected := correct_tokens(tokens)) == tokens:
        return subjects
    return max(subjects, _parse_tokens(corrected, is_single_subject), key=attrgetter("confidence"))


@lru_cache(maxsize=50_000)
def parse_phrase(phrase: str) -> Subjects:
    """Return the subjects of a keyword, which many rules share."""
    return parse_subjects(phrase)


def _parse_tokens(tokens: Sequence[Token], is_single_subject: bool) -> Subjects:
    finder = SubjectFinder()
    mentions, end = finder.find_subject(tokens)
    if not mentions:
        return finder.get_best_guess()
    mentions = read_enumeration(tokens[end:], mentions, finder.frame, is_single_subject)
    if not is_single_subject:
        mentions += _parse_second_purchase(tokens[end:])
    sectors = tuple(dict.fromkeys(mention.sector for mention in mentions))
    confidence = Confidence.HINT if finder.has_skipped_words() else Confidence.PHRASE
    return Subjects(sectors, confidence, tuple(mentions), finder.is_typical)


def _parse_second_purchase(tokens: Sequence[Token]) -> tuple[Mention, ...]:
    """Return the subjects after "e aquisição de", which can follow the first purpose clause."""
    if SECOND_PURCHASE_TOKEN not in tokens:
        return ()
    subjects = _parse_tokens(tokens[tokens.index(SECOND_PURCHASE_TOKEN) :], is_single_subject=False)
    return subjects.mentions if subjects.confidence is Confidence.PHRASE else ()
