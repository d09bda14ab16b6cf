"""Finds what a text buys: its first subject and the subjects listed with it.

The parser knows no sector by name. It reads left to right and keeps the current action (buy, rent,
maintain...) and generic head (material, equipment, part, service), which select a sector through
the taxonomy's redirects.
"""

from collections.abc import Sequence
from enum import Enum, IntEnum, auto
from typing import NamedTuple

from certame.classification.lexicon import Term, load_lexicon
from certame.classification.redirects import GOODS_HEADS, get_default_sectors, redirect_sectors
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import LIST_LINKS, Link, Token

SITE_ACTIONS = frozenset({"build", "renovate", "maintain", "install", "execute"})
# Only these can start a second object after a complement; the others describe the first object.
OPENING_ACTIONS = frozenset({"buy", "rent", "execute"})


class Confidence(IntEnum):
    NONE = 0
    # The subject is unknown; the sectors come from the purpose clause or from the action alone.
    CONTEXT = 1
    # The subject is an ambiguous word.
    HINT = 2
    PHRASE = 3


class Subjects(NamedTuple):
    sectors: tuple[Sector, ...]
    confidence: Confidence
    # The normalized phrases that name the subjects.
    phrases: tuple[str, ...] = ()


class Clause(Enum):
    MAIN = auto()
    PURPOSE = auto()
    BUYER = auto()


def parse_subjects(tokens: Sequence[Token], *, is_single_subject: bool = False) -> Subjects:
    return SubjectParser(is_single_subject).parse_tokens(tokens)


class SubjectParser:
    def __init__(self, is_single_subject: bool) -> None:
        self.is_single_subject = is_single_subject
        self.subjects: list[Sector] = []
        self.phrases: list[str] = []
        self.hinted_subjects: list[Sector] = []
        self.context_subjects: list[Sector] = []
        self.default_subjects: list[Sector] = []
        self.clause = Clause.MAIN
        self.actions: set[str] = set()
        self.heads: list[str] = []
        # True from the start of a list member until its subject or a complement is found.
        self.is_subject_expected = True
        # True when an unrecognized word may be the real subject, as in "lonas para caminhão".
        self.has_unknown_subject = False
        # Kinds whose latest mention was a complement: a list that follows continues the complement.
        self.complement_kinds: set[str] = set()
        self.is_finished = False

    def parse_tokens(self, tokens: Sequence[Token]) -> Subjects:
        lexicon = load_lexicon()
        index = 0
        while index < len(tokens) and not self.is_finished:
            key, link = tokens[index]
            self._read_link(link)
            term, end = lexicon.match_term(tokens, index, self.heads)
            if term:
                subject_count = len(self.subjects)
                self._read_term(term, link, lexicon.get_word_term(key))
                if len(self.subjects) > subject_count:
                    self.phrases.append(" ".join(token.key for token in tokens[index:end]))
            else:
                self.has_unknown_subject = True
            index = end
        for sectors, confidence in (
            (self.subjects, Confidence.PHRASE),
            (self.hinted_subjects, Confidence.HINT),
            (self.default_subjects or self.context_subjects, Confidence.CONTEXT),
        ):
            if sectors:
                return Subjects(tuple(dict.fromkeys(sectors)), confidence, tuple(self.phrases))
        return Subjects((), Confidence.NONE)

    def _read_link(self, link: Link) -> None:
        if link in LIST_LINKS:
            self.is_subject_expected = True
        elif self.subjects and link in (Link.FOR, Link.WITH, Link.IN):
            self.is_subject_expected = False
            if link is Link.WITH:
                self.complement_kinds.add("goods")
        elif link is Link.FOR and self.has_unknown_subject and self.actions == {"buy"}:
            self.heads = self.heads or ["material"]

    def _read_term(self, term: Term, link: Link, first_word: Term | None) -> None:
        if term.marker:
            self._read_marker(term.marker)
            return
        sectors = term.sectors
        if term.site_sectors and self.actions & SITE_ACTIONS:
            sectors = term.site_sectors
        # A phrase such as "locação de veículos" also sets the action for the rest of its list.
        if action := term.action or (first_word and first_word.action):
            self._read_action(action, link)
        if term.head:
            self._read_head(term.head, link)
        if self.clause is Clause.BUYER:
            return
        if sectors:
            self._read_subject(sectors)
        elif term.hinted_sectors:
            self._read_hint(term.hinted_sectors)

    def _read_marker(self, marker: str) -> None:
        if marker == "ignored":
            return
        if self.subjects:
            self.is_subject_expected = True
            self.is_finished = marker != "list" or self.subjects[0].kind != "goods"
        elif marker == "purpose":
            self.clause = Clause.PURPOSE
            self._read_link(Link.FOR)
        elif marker == "buyer":
            self.clause = Clause.BUYER
        elif marker == "accessory" and self.hinted_subjects:
            self.is_finished = True

    def _read_action(self, action: str, link: Link) -> None:
        if self.subjects:
            self._read_later_action(action, link)
            return
        if self.clause is not Clause.MAIN and not self._has_read_object():
            # The purpose or the buyer was a preamble: "registro de preços visando à aquisição".
            self.clause = Clause.MAIN
        if link is Link.WITH and self._has_read_object():
            self.clause = Clause.PURPOSE
        elif link in LIST_LINKS or (GOODS_HEADS.intersection(self.heads) and action != "buy"):
            self.actions.add(action)
            if link in LIST_LINKS and action == "execute":
                self.actions, self.heads = {action}, []
        elif action != "execute" or not self.actions & SITE_ACTIONS:
            self.actions = {action}
            self.heads = [head for head in self.heads if head == "service" and action != "buy"]
        self.has_unknown_subject = False
        if self.clause is Clause.MAIN and "buy" not in self.actions:
            self.default_subjects = self.default_subjects or get_default_sectors(action)

    def _read_later_action(self, action: str, link: Link) -> None:
        if link is Link.WITH:
            self.is_finished = True
        elif link not in LIST_LINKS:
            self.complement_kinds.update(("action", "goods", "works"))
        elif action in OPENING_ACTIONS or "action" not in self.complement_kinds:
            self.actions, self.heads = {action}, []
            self.complement_kinds.clear()
        else:
            self.is_subject_expected = False

    def _read_head(self, head: str, link: Link) -> None:
        if self.clause is not Clause.MAIN:
            if self._has_read_object():
                return
            self.clause = Clause.MAIN
        if self.subjects and not self.is_subject_expected:
            self.complement_kinds.add("service" if head == "service" else "goods")
        elif head != "service":
            self.heads = [other for other in self.heads if other not in (head, "service")] + [head]
        elif link in LIST_LINKS or not GOODS_HEADS.intersection(self.heads):
            self.heads = [head]
            self.actions.discard("buy")
        self.has_unknown_subject = False

    def _read_subject(self, mentioned: Sequence[Sector]) -> None:
        sectors = redirect_sectors(mentioned, self.actions, self.heads)
        if not sectors:
            return
        if self.clause is Clause.PURPOSE and self._has_read_object():
            self.context_subjects = self.context_subjects or sectors
        elif not self.subjects or self._continues_list(mentioned[0], sectors[0]):
            self.subjects += sectors
            self.is_finished = self.is_single_subject
            self.clause = Clause.MAIN
        elif not self.is_subject_expected:
            self.complement_kinds.add(mentioned[0].kind)
        self.is_subject_expected = False

    def _read_hint(self, mentioned: Sequence[Sector]) -> None:
        if self.subjects:
            return
        sectors = redirect_sectors(mentioned, self.actions, self.heads)
        if self.clause is Clause.PURPOSE and self._has_read_object():
            self.context_subjects = self.context_subjects or sectors
        else:
            self.hinted_subjects = self.hinted_subjects or sectors
        self.has_unknown_subject = True

    def _continues_list(self, mentioned: Sector, sector: Sector) -> bool:
        if not self.is_subject_expected or mentioned.kind in self.complement_kinds:
            return False
        first = self.subjects[0]
        if first.kind == "goods" and not first.has_components:
            return sector.kind == "goods" or "service" in self.heads
        # What is listed after a service or a complex product is usually a part of it.
        return sector.domain == first.domain and sector.kind == first.kind

    def _has_read_object(self) -> bool:
        return bool(self.actions or self.heads or self.hinted_subjects)
