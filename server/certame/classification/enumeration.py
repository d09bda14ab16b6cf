"""Reads what follows a text's first subject: further members of its list, and complements."""

from collections.abc import Sequence

from certame.classification.frame import Frame
from certame.classification.lexicon import Term, load_lexicon
from certame.classification.subjects import Mention
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import LIST_LINKS, Link, Token

# Only these start a second object after a complement; other actions describe the first object.
OPENING_ACTIONS = ("buy", "rent", "execute")
MAX_MEMBER_DISTANCE = 8
MAX_MEMBER_OFFSET = 1


def read_enumeration(
    tokens: Sequence[Token], mentions: list[Mention], frame: Frame, is_single_subject: bool
) -> list[Mention]:
    """Return `mentions`, refined by the complements in `tokens`, and the subjects listed there."""
    reader = EnumerationReader(mentions, frame, is_closed=is_single_subject)
    lexicon = load_lexicon()
    start = 0
    while start < len(tokens) and not reader.is_finished():
        link = tokens[start].link
        can_qualify = reader.distance == 0 or (link in LIST_LINKS and not reader.frame.is_service)
        term, end = lexicon.match_term(
            tokens, start, reader.frame.qualifiable_heads if can_qualify else ()
        )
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
        self.is_after_preposition = False
        # Words since the latest member, action or head.
        self.distance = 0
        # Words before the current one since the latest comma, conjunction, action or head.
        self.member_offset = 0
        # Kinds last seen in a complement. In "pneus para veículos e máquinas" the list of goods
        # continues the complement, not the object.
        self.complement_kinds: set[str] = set()

    def is_finished(self) -> bool:
        return self.distance > MAX_MEMBER_DISTANCE or (self.is_closed and self.has_complement)

    def read_term(self, term: Term | None, link: Link) -> None:
        self._read_link(link)
        self.member_offset = (
            0 if link in LIST_LINKS or self.distance == 0 else self.member_offset + 1
        )
        self.distance += 1
        if term is None or term.marker == "ignored":
            return
        if term.marker:
            self.is_member_expected = self.is_in_parentheses = True
            self.is_after_preposition = False
            self.has_complement |= term.marker in ("accessory", "list")
            self.is_closed |= term.marker != "list" or self.first_sector.kind != "goods"
            return
        if term.action:
            self._read_action(term.action, link)
        if term.head:
            self._read_head(term.head)
        mentioned = self._choose_meaning(term, link)
        sectors = self.frame.select_suppliers(mentioned)
        is_candidate = self.is_member_expected and not self.is_closed
        if is_candidate and sectors and self._is_member(term, mentioned[0], sectors[0]):
            self.mentions += [Mention(sector, term.phrase) for sector in sectors]
            self.is_member_expected = self.is_after_preposition = False
            self.distance = 0
        elif not is_candidate or self.member_offset > MAX_MEMBER_OFFSET:
            self._read_complement(term, link)

    def _choose_meaning(self, term: Term, link: Link) -> list[Sector]:
        # A place further on is an address: "reforma da escola Rui Barbosa, rua das Flores".
        is_adjacent = self.distance <= 1 and link is not Link.DASH
        first = self.first_sector
        sectors = list(term.sectors)
        if term.site_sectors and self.frame.accepts_sites and is_adjacent:
            sectors = list(term.site_sectors)
        elif not sectors and self.member_offset == 0 and first.kind == "goods":
            # The list disambiguates a hint of its own domain: "cimento, areia e madeira".
            sectors = [sector for sector in term.hinted_sectors if sector.domain == first.domain]
        if link in LIST_LINKS and self.frame.goods_head and self.frame.is_purchase:
            return [sector for sector in sectors if sector.kind == "goods"]
        return sectors

    def _read_link(self, link: Link) -> None:
        if link in LIST_LINKS:
            self.is_member_expected = True
            self.is_in_parentheses |= link is Link.DASH
        elif link in (Link.FOR, Link.WITH, Link.IN):
            self.is_member_expected, self.is_after_preposition = False, True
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
            is_description = (
                link in (Link.NONE, Link.OF) and self.member_offset <= MAX_MEMBER_OFFSET
            )
            if not is_description or sector.kind != self.first_sector.kind:
                self.complement_kinds.add(sector.kind)
        for complement in () if self.has_complement else term.sectors or term.hinted_sectors:
            self.has_complement = link is Link.FOR or self.is_closed
            self.mentions = [
                Mention(sector, mention.phrase)
                for mention in self.mentions
                for sector in mention.sector.follow_complement(complement) or [mention.sector]
            ]

    def _is_member(self, term: Term, mentioned: Sector, supplier: Sector) -> bool:
        first = self.first_sector
        if mentioned.kind in self.complement_kinds or self.member_offset > MAX_MEMBER_OFFSET:
            return False
        if self.is_after_preposition and not term.is_keyword and first.kind != "works":
            return False
        if (supplier.domain, supplier.kind) == (first.domain, first.kind):
            return True
        if first.kind == "service" and supplier.kind == "works":
            # "Elaboração dos projetos e execução da obra".
            return not self.frame.actions.isdisjoint(("build", "execute"))
        # What follows a work or a complex product, from another domain, is a part of it.
        if first.has_components or first.kind == "works" or self.member_offset > 0:
            return False
        if supplier.kind == "goods":
            is_named = term.is_keyword or not self.is_in_parentheses
            return is_named and (first.kind == "goods" or self.frame.is_purchase)
        is_service = mentioned.kind != "goods" or bool(self.frame.actions)
        is_accessory = first.kind == "goods" and self.frame.is_purchase
        return term.is_keyword and is_service and not is_accessory
