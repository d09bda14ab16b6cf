"""Reads a text up to its first subject, and keeps guesses in case it names none."""

from collections.abc import Sequence
from enum import Enum, auto

from certame.classification.frame import Frame
from certame.classification.lexicon import Term, load_lexicon
from certame.classification.subjects import Confidence, Mention, Subjects
from certame.classification.taxonomy import Sector, get_sectors, load_grammar
from certame.classification.tokenizer import LIST_LINKS, Link, Token

# The most unknown words that can precede a subject, and a guess.
MAX_SUBJECT_DISTANCE = 3
MAX_GUESS_DISTANCE = 8
# Endings of the nouns that name an activity, such as "parametrização".
ACTIVITY_SUFFIXES = ("cao", "sao", "mento", "agem")


class Clause(Enum):
    MAIN = auto()
    PURPOSE = auto()
    BUYER = auto()
    ACCESSORY = auto()


class SubjectFinder:
    def __init__(self) -> None:
        self.frame = Frame()
        self.clause = Clause.MAIN
        self.link = Link.NONE
        # Unknown words since the latest action or head. The real subject may be one of them.
        self.unknown_count = 0
        self.guesses: dict[Confidence, list[Mention]] = {}
        self.default_sectors: list[Sector] = []
        self.is_typical = False

    def find_subject(self, tokens: Sequence[Token]) -> tuple[list[Mention], int]:
        """Return the first subject, which can have several sectors, and the index after it."""
        lexicon = load_lexicon()
        start = 0
        while start < len(tokens):
            self._read_link(tokens[start].link)
            can_qualify = self.unknown_count <= 1 or self.link in LIST_LINKS
            heads = self.frame.qualifiable_heads if can_qualify else ()
            term, end = lexicon.match_term(tokens, start, heads)
            if term and tokens[start].follows_aside:
                self._resume_main_clause(term)
            if term is None or self._is_attribute(term):
                self._read_unknown_word(tokens[start].key)
            elif term.is_step and self._is_listed_step(tokens, end):
                self._add_guess(Confidence.CONTEXT, term, [*term.sectors, *term.hinted_sectors])
            elif term.marker:
                self._read_marker(term.marker)
            elif sectors := self._read_term(term):
                self.is_typical = term.is_keyword
                return self._apply_hints([Mention(sector, term.phrase) for sector in sectors]), end
            start = end
        return [], start

    def has_skipped_words(self) -> bool:
        """Whether the subject that was found may only be the complement of an unknown word."""
        return self.unknown_count > 0 and self.link not in (*LIST_LINKS, Link.NONE)

    def get_best_guess(self) -> Subjects:
        confidence = max(self.guesses, default=Confidence.NONE)
        sectors = tuple(dict.fromkeys(guess.sector for guess in self.guesses.get(confidence, [])))
        # Goods and places in the context say less about the supplier than the action does.
        is_specific = confidence is Confidence.HINT or (sectors and sectors[0].kind == "service")
        if self.default_sectors and not is_specific:
            return Subjects(tuple(self.default_sectors), Confidence.CONTEXT)
        return Subjects(sectors, confidence)

    def _read_link(self, link: Link) -> None:
        self.link = link
        if self.clause is Clause.ACCESSORY and link in (Link.FOR, Link.IN):
            self.clause = Clause.MAIN
        elif link is Link.FOR and self.frame.is_purchase:
            if self.unknown_count and not self.frame.goods_head:
                # "Garra para escavadeira" buys something for an excavator, not an excavator.
                self.frame.add_head("material", is_listed=False)
            self.frame.has_head_complement = self.frame.goods_head is not None

    def _resume_main_clause(self, term: Term) -> None:
        is_subject_pending = self.frame.actions and not self.frame.goods_head
        is_near = self.unknown_count <= MAX_SUBJECT_DISTANCE
        if is_subject_pending and is_near and (term.sectors or term.head):
            self.clause, self.link, self.unknown_count = Clause.MAIN, Link.OF, 0

    def _read_unknown_word(self, key: str) -> None:
        # The subject of "coleta, triagem e tratamento de resíduos" follows the activities.
        is_listed_activity = self.link is Link.AND and key.endswith(ACTIVITY_SUFFIXES)
        if self.clause is Clause.PURPOSE or (self.clause is Clause.MAIN and not is_listed_activity):
            self.unknown_count += 1

    def _is_listed_step(self, tokens: Sequence[Token], end: int) -> bool:
        """Whether the term before index `end` is inside a list of activities."""
        is_continued = end < len(tokens) and tokens[end].link is not Link.FOR
        return self.link is Link.AND and is_continued and bool(self.frame.actions)

    def _is_attribute(self, term: Term) -> bool:
        """Whether `term` describes the previous word: "pinça de aço", "pinça material: aço"."""
        if self.link is Link.AND or not self.unknown_count or self.frame.actions - {"buy"}:
            return False
        return term.is_attribute or (self.link is Link.NONE and term.phrase == "material")

    def _read_marker(self, marker: str) -> None:
        if marker == "purpose":
            self._read_link(Link.FOR)
            # "Serviços destinados à reforma" has no subject yet, so its purpose is the subject.
            has_words = self.unknown_count or self._has_hinted_subject()
            has_subject = has_words and not self.frame.is_empty
            self.clause = Clause.PURPOSE if has_subject else Clause.MAIN
        elif marker == "buyer":
            self.clause = Clause.BUYER
        elif marker == "accessory" and not self.frame.goods_head:
            self.clause = Clause.ACCESSORY
        elif marker != "ignored" and Confidence.HINT not in self.guesses:
            # "Materiais para as escolas, compreendendo..." is about to name its subjects.
            self.clause, self.unknown_count = Clause.MAIN, 0
            self.frame.has_head_complement = False
        elif self.frame.is_empty and not self.guesses:
            # What precedes "registro de preços de" is a process number or an acronym.
            self.unknown_count = 0

    def _has_hinted_subject(self) -> bool:
        # The hints of works, such as "engenharia", leave the subject to the purpose clause.
        return any(hint.sector.kind != "works" for hint in self.guesses.get(Confidence.HINT, []))

    def _read_term(self, term: Term) -> list[Sector]:
        """Return the sectors that `term` names if it is the subject."""
        frame = self.frame
        if term.action or term.head:
            self._read_action_or_head(term)
        elif self.link is Link.OF and frame.goods_head == "part":
            frame.has_head_complement = True
        if term.site_sectors and frame.accepts_sites and not (term.sectors and frame.is_purchase):
            return self._read_site(term)
        if term.sectors:
            # "Construção de espaço de fisioterapia" builds for a service; it does not hire it.
            is_built_for = "build" in frame.actions and self.link is Link.OF and not term.action
            return (
                []
                if is_built_for and term.sectors[0].kind == "service"
                else self._read_phrase(term)
            )
        if term.hinted_sectors and self.clause in (Clause.MAIN, Clause.PURPOSE):
            self._read_hint(term)
        return []

    def _read_action_or_head(self, term: Term) -> None:
        frame = self.frame
        if frame.is_empty and not (self.guesses and self.clause is Clause.ACCESSORY):
            # Everything so far was a preamble: "registro de preços visando à aquisição".
            self.clause = Clause.MAIN
        is_supply = term.action in (None, "buy", "install", "rent")
        if self.link is Link.WITH and is_supply and not frame.is_purchase:
            # "Manutenção, com fornecimento de peças, em elevadores".
            self.clause = Clause.ACCESSORY
        elif self.clause is Clause.BUYER and self.link is Link.FOR and term.action:
            self.clause = Clause.PURPOSE
        if self.clause is not Clause.MAIN:
            return
        starts_subject = term.action == "buy" or not frame.is_purchase_with_complement
        if term.action:
            # "Aquisição com instalação" and "locação montagem e operação" are lists too.
            is_added = term.action in ("install", "maintain") and self.link in (
                Link.WITH,
                Link.NONE,
            )
            is_added &= not frame.goods_head and not frame.actions.isdisjoint(("buy", "rent"))
            frame.add_action(term.action, is_listed=is_added or self.link in LIST_LINKS)
        if term.head:
            frame.add_head(term.head, is_listed=self.link in LIST_LINKS)
        if starts_subject:
            self.unknown_count = 0
            self._set_default_sectors(term.head or term.action)

    def _read_phrase(self, term: Term) -> list[Sector]:
        frame = self.frame
        is_purchase_of_goods = frame.is_purchase and term.sectors[0].kind == "goods"
        is_aside = self.clause in (Clause.BUYER, Clause.ACCESSORY)
        if is_aside and is_purchase_of_goods and self.link in LIST_LINKS and not self.guesses:
            # "Aquisição, para a secretaria de saúde, de medicamentos" resumes after the comma.
            return list(term.sectors)
        # A phrase with its own head, such as "kit lanche", already names the supplier.
        is_literal = term.head and frame.is_purchase and not frame.has_head_complement
        sectors = list(term.sectors) if is_literal else frame.select_suppliers(term.sectors)
        if self._is_accessory(term):
            self._add_guess(Confidence.CONTEXT, term, sectors)
            return []
        if self._is_at_subject():
            return sectors
        is_object = self.clause is Clause.MAIN or (is_aside and self.link is Link.OF)
        # The purpose of a work is the work: "obra no bairro Centro visando à pavimentação".
        is_object |= frame.accepts_sites and term.sectors[0].kind == "works"
        self._add_guess(Confidence.HINT if is_object else Confidence.CONTEXT, term, sectors)
        return []

    def _is_accessory(self, term: Term) -> bool:
        """Whether `term` comes with the subject: "locação com motorista", "cantil com bússola"."""
        is_after_subject = self.frame.is_purchase and self.unknown_count > 0
        is_rental = "rent" in self.frame.actions and not term.action
        return self.link is Link.WITH and (is_after_subject or is_rental)

    def _read_site(self, term: Term) -> list[Sector]:
        sectors = self.frame.select_suppliers(term.site_sectors)
        is_work = self.frame.is_construction and self.link is not Link.IN
        is_address = self.unknown_count > 0 and not is_work
        if self._is_at_subject() and not is_address:
            return sectors
        # Any service is performed somewhere, so "realização de ... no hospital" is not a work.
        if self.frame.actions != {"execute"}:
            self._add_guess(Confidence.CONTEXT, term, sectors)
        return []

    def _read_hint(self, term: Term) -> None:
        frame = self.frame
        sectors = frame.select_suppliers(term.hinted_sectors)
        # In "aquisição de sistema de filtros" a later word says more than "sistema".
        is_unlikely = term.hinted_sectors[0].kind == "service" and frame.is_purchase
        is_subject = self.clause is Clause.MAIN and self.unknown_count <= 1 and not is_unlikely
        self._add_guess(Confidence.HINT if is_subject else Confidence.CONTEXT, term, sectors)
        if sectors and sectors[0].kind == "goods" and not term.head:
            self.unknown_count += 1

    def _is_at_subject(self) -> bool:
        is_near = self.unknown_count <= MAX_SUBJECT_DISTANCE or self.frame.is_empty
        return self.clause is Clause.MAIN and is_near

    def _apply_hints(self, mentions: list[Mention]) -> list[Mention]:
        """Combine the subject with an ambiguous word that came before it."""
        subject = mentions[0].sector
        for hint in self.guesses.get(Confidence.HINT, []):
            if self.link is not Link.AND and (sectors := hint.sector.follow_complement(subject)):
                # "Sistema de contabilidade" is software.
                return [Mention(sector, mentions[0].phrase) for sector in sectors]
            is_related = hint.sector.domain == subject.domain or self.unknown_count <= 1
            if self.link is Link.AND and hint.sector.kind == subject.kind == "goods" and is_related:
                # "Madeira e cimento" is a list of two.
                mentions = [*mentions, hint]
        return mentions

    def _add_guess(self, confidence: Confidence, term: Term, sectors: list[Sector]) -> None:
        if self.frame.is_construction:
            sectors = [sector for sector in sectors if sector.kind == "works"]
        if sectors and self.clause is not Clause.BUYER and self.unknown_count <= MAX_GUESS_DISTANCE:
            mentions = [Mention(sector, term.phrase) for sector in sectors]
            self.guesses.setdefault(confidence, mentions)

    def _set_default_sectors(self, action_or_head: str | None) -> None:
        sectors = get_sectors(load_grammar()["default_sectors"].get(action_or_head, "").split())
        if sectors and (sectors[0].kind == "goods") == self.frame.is_purchase:
            self.default_sectors = self.default_sectors or sectors
