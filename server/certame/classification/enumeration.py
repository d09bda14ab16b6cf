"""Reads what follows a text's first subject: further members of its list, and complements."""

from collections.abc import Sequence
from typing import NamedTuple

from certame.classification.frame import Frame
from certame.classification.lexicon import Term, load_lexicon
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import LIST_LINKS, Link, Token

# Only these start a second object after a complement; other actions describe the first object.
OPENING_ACTIONS = ("buy", "rent", "execute")
MAX_MEMBER_DISTANCE = 8


class Mention(NamedTuple):
    sector: Sector
    # The normalized phrase that names the subject.
    phrase: str


def read_enumeration(
    tokens: Sequence[Token], mentions: list[Mention], frame: Frame, is_single_subject: bool
) -> list[Mention]:
    """Return `mentions`, refined by the complements in `tokens`, and the subjects listed there."""
    reader = EnumerationReader(mentions, frame, is_closed=is_single_subject)
    lexicon = load_lexicon()
    start = 0
    while start < len(tokens) and not reader.is_finished():
        link = tokens[start].link
        can_qualify = link in LIST_LINKS or reader.distance == 0
        term, end = lexicon.match_term(tokens, start, reader.frame.heads if can_qualify else ())
        reader.read_term(term, link)
        start = end
    return reader.mentions


class EnumerationReader:
    def __init__(self, mentions: list[Mention], frame: Frame, *, is_closed: bool) -> None:
        self.mentions = mentions
        self.frame = frame
        self.first_sector = mentions[0].sector
        # A closed list takes no more members, but a complement can still refine them.
        self.is_closed = is_closed
        self.has_complement = False
        self.is_member_expected = False
        self.is_in_parentheses = False
        # Words since the latest member, action or head.
        self.distance = 0
        # Kinds last seen in a complement. In "pneus para veículos e máquinas" the list of goods
        # continues the complement, not the object.
        self.complement_kinds: set[str] = set()

    def is_finished(self) -> bool:
        return self.distance > MAX_MEMBER_DISTANCE or (self.is_closed and self.has_complement)

    def read_term(self, term: Term | None, link: Link) -> None:
        self._read_link(link)
        self.distance += 1
        if term is None or term.marker == "ignored":
            return
        if term.marker:
            self.is_member_expected = self.is_in_parentheses = True
            self.has_complement |= term.marker == "accessory"
            self.is_closed |= term.marker != "list" or self.first_sector.kind != "goods"
            return
        if term.action:
            self._read_action(term.action, link)
        if term.head:
            self._read_head(term.head)
        # A place further on is an address: "reforma da escola Rui Barbosa, rua das Flores".
        is_site = bool(term.site_sectors) and self.frame.accepts_sites and self.distance <= 1
        mentioned = term.site_sectors if is_site and link is not Link.DASH else term.sectors
        starts_member = link in LIST_LINKS or self.distance <= 1
        if not mentioned and starts_member and self.first_sector.kind == "goods":
            # The list disambiguates a hint of its own domain: "cimento, areia e madeira".
            mentioned = tuple(
                s for s in term.hinted_sectors if s.domain == self.first_sector.domain
            )
        if link in LIST_LINKS and self.frame.has_goods_head and self.frame.is_purchase:
            mentioned = tuple(sector for sector in mentioned if sector.kind == "goods")
        sectors = self.frame.select_suppliers(mentioned)
        if sectors and self._is_member(term, mentioned[0], sectors[0], starts_member):
            self.mentions += [Mention(sector, term.phrase) for sector in sectors]
            self.is_member_expected = False
            self.distance = 0
        elif self.is_closed or not self.is_member_expected:
            self._read_complement(term, link)

    def _read_link(self, link: Link) -> None:
        if link in LIST_LINKS:
            self.is_member_expected = True
            self.is_in_parentheses |= link is Link.DASH
        elif link in (Link.FOR, Link.WITH, Link.IN):
            self.is_member_expected = False
            if link is Link.WITH:
                self.complement_kinds.update(("goods", "service", "action"))

    def _read_action(self, action: str, link: Link) -> None:
        if link is Link.WITH:
            self.is_closed = self.has_complement = True
        elif not self.is_member_expected:
            self.complement_kinds.update(("action", "goods", "works"))
        elif action in OPENING_ACTIONS or "action" not in self.complement_kinds:
            is_chained = self.distance == 1 and action == "install" and self.frame.is_purchase
            self.frame = self.frame if is_chained else Frame({action})
            self.complement_kinds.clear()
            self.distance = 0
        else:
            self.is_member_expected = False

    def _read_head(self, head: str) -> None:
        if not self.is_member_expected:
            self.complement_kinds.add("service" if head == "service" else "goods")
        else:
            self.frame.add_head(head, is_listed=False)
            self.distance = 0

    def _read_complement(self, term: Term, link: Link) -> None:
        for sector in term.sectors:
            # "Armário de ferramentas" only describes the member, so the list goes on after it.
            if link not in (Link.NONE, Link.OF) or sector.kind != self.first_sector.kind:
                self.complement_kinds.add(sector.kind)
        for complement in () if self.has_complement else term.sectors or term.hinted_sectors:
            self.has_complement = link is Link.FOR or self.is_closed
            self.mentions = [
                Mention(sector, mention.phrase)
                for mention in self.mentions
                for sector in mention.sector.apply_complement(complement)
            ]

    def _is_member(
        self, term: Term, mentioned: Sector, sector: Sector, starts_member: bool
    ) -> bool:
        if self.is_closed or not self.is_member_expected or mentioned.kind in self.complement_kinds:
            return False
        first = self.first_sector
        if sector.domain == first.domain and sector.kind == first.kind:
            return True
        if first.has_components or first.kind == "works" or not starts_member:
            return False
        if sector.kind == "goods":
            is_named = term.is_keyword or not self.is_in_parentheses
            return is_named and (first.kind == "goods" or self.frame.is_purchase)
        if first.kind == "goods" and self.frame.is_purchase:
            return False
        return term.is_keyword
