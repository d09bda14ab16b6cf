"""Finds what a text buys: its first subject, and then the subjects listed with it."""

from collections.abc import Sequence
from enum import Enum, IntEnum, auto
from operator import attrgetter
from typing import NamedTuple

from certame.classification.enumeration import Mention, read_enumeration
from certame.classification.frame import Frame
from certame.classification.lexicon import Term, load_lexicon
from certame.classification.spelling import correct_tokens
from certame.classification.taxonomy import Sector, get_sectors, load_grammar
from certame.classification.tokenizer import LIST_LINKS, Link, Token, tokenize_text

# After more unknown words than this, a known one is unlikely to be the subject.
MAX_UNKNOWN_WORD_COUNT = 3
MAX_CONTEXT_DISTANCE = 8


class Confidence(IntEnum):
    NONE = 0
    # The subject is unknown; the sectors come from the purpose clause or from the action alone.
    CONTEXT = 1
    # The subject is an ambiguous word, or a phrase in a doubtful position.
    HINT = 2
    PHRASE = 3


class Subjects(NamedTuple):
    sectors: tuple[Sector, ...]
    confidence: Confidence
    mentions: tuple[Mention, ...] = ()


class Clause(Enum):
    MAIN = auto()
    PURPOSE = auto()
    BUYER = auto()
    ACCESSORY = auto()


def parse_subjects(text: str, *, is_single_subject: bool = False) -> Subjects:
    tokens = tokenize_text(text)
    subjects = _parse_tokens(tokens, is_single_subject)
    # A correction can turn one valid word into another, so it is only a second attempt.
    if subjects.confidence is Confidence.PHRASE or (corrected := correct_tokens(tokens)) == tokens:
        return subjects
    return max(subjects, _parse_tokens(corrected, is_single_subject), key=attrgetter("confidence"))


def _parse_tokens(tokens: Sequence[Token], is_single_subject: bool) -> Subjects:
    finder = SubjectFinder()
    mentions, end = finder.find_subject(tokens)
    if not mentions:
        return finder.get_best_guess()
    mentions = read_enumeration(tokens[end:], mentions, finder.frame, is_single_subject)
    sectors = tuple(dict.fromkeys(mention.sector for mention in mentions))
    return Subjects(sectors, Confidence.PHRASE, tuple(mentions))


class SubjectFinder:
    """Reads up to the first subject, and keeps guesses in case there is none."""

    def __init__(self) -> None:
        self.frame = Frame()
        self.clause = Clause.MAIN
        # Unknown words since the latest action or head. The real subject may be one of them.
        self.unknown_count = 0
        self.guesses: dict[Confidence, list[Sector]] = {}
        self.default_sectors: list[Sector] = []

    def find_subject(self, tokens: Sequence[Token]) -> tuple[list[Mention], int]:
        """Return the first subject, which can have several sectors, and the index after it."""
        lexicon = load_lexicon()
        start = 0
        while start < len(tokens):
            link = tokens[start].link
            self._read_link(link)
            can_qualify = self.unknown_count <= 1 or link in LIST_LINKS
            term, end = lexicon.match_term(tokens, start, self.frame.heads if can_qualify else ())
            if term is None:
                self.unknown_count += self.clause in (Clause.MAIN, Clause.PURPOSE)
            elif term.marker:
                self._read_marker(term.marker)
            elif sectors := self._read_term(term, link):
                mentions = [Mention(sector, term.phrase) for sector in sectors]
                return mentions + self._confirm_hints(sectors[0], link), end
            start = end
        return [], start

    def get_best_guess(self) -> Subjects:
        hinted = self.guesses.get(Confidence.HINT)
        if hinted:
            return Subjects(tuple(dict.fromkeys(hinted)), Confidence.HINT)
        sectors = self.guesses.get(Confidence.CONTEXT) or self.default_sectors
        confidence = Confidence.CONTEXT if sectors else Confidence.NONE
        return Subjects(tuple(dict.fromkeys(sectors)), confidence)

    def _confirm_hints(self, subject: Sector, link: Link) -> list[Mention]:
        """Return the earlier hint that `subject` disambiguates, as in "madeira e cimento"."""
        hinted = self.guesses.get(Confidence.HINT, []) if link is Link.AND else []
        return [
            Mention(sector, "")
            for sector in hinted
            if sector.kind == "goods" and sector.domain == subject.domain
        ]

    def _read_link(self, link: Link) -> None:
        if self.clause is Clause.ACCESSORY and link in (Link.FOR, Link.IN):
            self.clause = Clause.MAIN
        elif link is Link.FOR and self.frame.is_purchase:
            if self.unknown_count and not self.frame.heads:
                # "Lonas para caminhão" buys something for a truck, not a truck.
                self.frame.heads = ["material"]
            self.frame.has_head_complement = self.frame.has_goods_head

    def _read_marker(self, marker: str) -> None:
        if marker == "purpose":
            self._read_link(Link.FOR)
            # "Serviços destinados à reforma" has no subject yet, so its purpose is the subject.
            has_subject = self.unknown_count and (self.frame.actions or self.frame.heads)
            self.clause = Clause.PURPOSE if has_subject else Clause.MAIN
        elif marker == "buyer":
            self.clause = Clause.BUYER
        elif marker == "accessory" and not self.frame.has_goods_head:
            self.clause = Clause.ACCESSORY
        elif marker != "ignored" and Confidence.HINT not in self.guesses:
            self.clause, self.unknown_count = Clause.MAIN, 0
            self.frame.has_head_complement = False

    def _read_term(self, term: Term, link: Link) -> list[Sector]:
        if term.action or term.head:
            self._read_grammar(term, link)
        frame = self.frame
        if link is Link.OF and frame.heads[-1:] == ["part"] and not term.head:
            frame.has_head_complement = True
        is_site = bool(term.site_sectors) and frame.accepts_sites
        mentioned = term.site_sectors if is_site else term.sectors
        if not mentioned:
            self._read_hint(term)
            return []
        if self.clause is Clause.BUYER:
            # "Para a secretaria de saúde, de medicamentos": the object resumes after the comma.
            is_resumed = link in LIST_LINKS and mentioned[0].kind == "goods" and frame.is_purchase
            return list(mentioned) if is_resumed and not self.guesses else []
        # A phrase with its own head, such as "kit lanche", already names the supplier.
        is_literal = term.head and frame.is_purchase and not frame.has_head_complement
        sectors = list(mentioned) if is_literal else frame.select_suppliers(mentioned)
        is_address = is_site and (link is Link.IN or frame.is_purchase) and self.unknown_count > 0
        is_near = self.unknown_count <= MAX_UNKNOWN_WORD_COUNT or not (frame.actions or frame.heads)
        if self.clause is Clause.MAIN and is_near and not is_address:
            return sectors
        if self.clause is Clause.PURPOSE or is_site:
            self._add_guess(Confidence.CONTEXT, sectors)
        else:
            self._add_guess(Confidence.HINT, sectors)
        return []

    def _read_grammar(self, term: Term, link: Link) -> None:
        frame = self.frame
        if not (frame.actions or frame.heads):
            # Everything so far was a preamble: "registro de preços visando à aquisição".
            self.clause = Clause.MAIN
        if link is Link.WITH and not frame.is_purchase and term.action in (None, "buy", "install"):
            self.clause = Clause.ACCESSORY
        if self.clause is Clause.BUYER and link is Link.FOR and term.action:
            self.clause = Clause.PURPOSE
        if self.clause is not Clause.MAIN:
            return
        is_new_subject = not (frame.is_purchase and frame.has_head_complement)
        if term.action:
            frame.add_action(term.action, is_listed=link in LIST_LINKS)
        if term.head:
            frame.add_head(term.head, is_listed=link in LIST_LINKS)
        if is_new_subject or term.action == "buy":
            self.unknown_count = 0
            self._set_default_sectors(term.head or term.action)

    def _read_hint(self, term: Term) -> None:
        if self.clause in (Clause.BUYER, Clause.ACCESSORY) or not term.hinted_sectors:
            return
        sectors = self.frame.select_suppliers(term.hinted_sectors)
        if not self.frame.is_purchase and not self.frame.actions.isdisjoint(("build", "renovate")):
            sectors = [sector for sector in sectors if sector.kind == "works"]
        is_subject = self.clause is Clause.MAIN and self.unknown_count <= 1
        if self.default_sectors and not is_subject:
            return
        if term.hinted_sectors[0].kind == "service" and self.frame.actions - {"execute"}:
            # In "aquisição de sistema de bombeamento" a later word says more than "sistema".
            is_subject = False
        self._add_guess(Confidence.HINT if is_subject else Confidence.CONTEXT, sectors)
        self.unknown_count += bool(sectors) and sectors[0].kind == "goods"

    def _add_guess(self, confidence: Confidence, sectors: list[Sector]) -> None:
        if sectors and self.unknown_count <= MAX_CONTEXT_DISTANCE:
            self.guesses.setdefault(confidence, sectors)

    def _set_default_sectors(self, name: str | None) -> None:
        sectors = get_sectors(load_grammar()["default_sectors"].get(name, "").split())
        if sectors and (sectors[0].kind == "goods") == self.frame.is_purchase:
            self.default_sectors = self.default_sectors or sectors
