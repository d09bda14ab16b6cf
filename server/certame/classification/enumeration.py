"""Reads what follows a text's first subject: further members of its list, and complements."""

from collections.abc import Sequence

from certame.classification.frame import Frame
from certame.classification.lexicon import Term, load_lexicon
from certame.classification.subjects import Mention
from certame.classification.taxonomy import Sector
from certame.classification.tokenizer import LIST_LINKS, Link, Token

# These always start a second object; other actions may only describe the first.
OPENING_ACTIONS = ("buy", "rent", "execute")
DESIGN_SECTOR_ID = "engineering_design"
MAX_MEMBER_DISTANCE = 8
MAX_MEMBER_OFFSET = 1


def read_enumeration(
    tokens: Sequence[Token], mentions: list[Mention], frame: Frame, is_single_subject: bool
) -> list[Mention]:
    """Return `mentions`, refined by the complements in `tokens`, and the subjects listed there."""
    if is_single_subject and not any(mention.sector.complements for mention in mentions):
        return mentions
    return EnumerationReader(mentions, frame, is_closed=is_single_subject).read_tokens(tokens)


class EnumerationReader:
    def __init__(self, mentions: list[Mention], frame: Frame, *, is_closed: bool) -> None:
        self.mentions = mentions
        self.frame = frame
        self.first_sector = mentions[0].sector
        # A closed list takes no more members, but one complement can still refine them.
        self.is_closed = is_closed
        self.accepts_complement = True
        self.has_listed_execution = False
        self.is_member_expected = False
        self.is_in_parentheses = False
        self.is_after_preposition = False
        # Words since the latest member, action or head.
        self.distance = 0
        # Words between the latest comma or conjunction and the current word.
        self.member_offset = 0
        # Kinds last seen in a complement. In "pneus para veículos e máquinas" the list of goods
        # continues the complement, not the object.
        self.complement_kinds: set[str] = set()
        self.complement_domain: str | None = None

    def read_tokens(self, tokens: Sequence[Token]) -> list[Mention]:
        lexicon = load_lexicon()
        start = 0
        while start < len(tokens) and not self._is_finished():
            link = tokens[start].link
            self._read_link(link)
            term, start = lexicon.match_term(tokens, start, self._get_qualifiable_heads(link))
            self.distance += 1
            if term and term.marker:
                self._read_marker(term.marker)
            elif term:
                self._read_term(term, link)
        return self.mentions

    def _is_finished(self) -> bool:
        has_nothing_to_read = self.is_closed and not self.accepts_complement
        return has_nothing_to_read or self.distance > MAX_MEMBER_DISTANCE

    def _get_qualifiable_heads(self, link: Link) -> Sequence[str]:
        is_listed = link in LIST_LINKS and not (self.frame.is_service or self.is_after_preposition)
        return self.frame.qualifiable_heads if self.distance == 0 or is_listed else ()

    def _read_link(self, link: Link) -> None:
        starts_member = link in LIST_LINKS or self.distance == 0
        self.member_offset = 0 if starts_member else self.member_offset + 1
        if link in LIST_LINKS:
            self.is_member_expected = True
            self.is_in_parentheses |= link is Link.DASH
        elif (
            link is Link.FOR and self.is_member_expected and starts_member and self.frame.goods_head
        ):
            # The member is still to be named: "e materiais para pintura".
            self.frame.has_head_complement = True
        elif link in (Link.FOR, Link.WITH, Link.IN):
            self.is_member_expected, self.is_after_preposition = False, True
        if link is Link.WITH:
            self.complement_kinds.update(("goods", "service", "action"))

    def _read_marker(self, marker: str) -> None:
        if marker in ("accessory", "list"):
            self.accepts_complement = False
        if marker == "list" and self.first_sector.kind == "goods":
            self.is_member_expected = self.is_in_parentheses = True
            self.distance, self.is_after_preposition = 0, False
        elif marker != "ignored":
            self.is_closed = True

    def _read_term(self, term: Term, link: Link) -> None:
        if term.action:
            self._read_action(term.action, link)
        if term.head:
            self._read_head(term.head)
        mentioned = self._choose_meaning(term, link)
        sectors = self.frame.select_suppliers(mentioned)
        is_near = self.member_offset <= MAX_MEMBER_OFFSET
        if self.is_closed or not (self.is_member_expected and is_near):
            self._read_complement(term, link)
        elif sectors and self._is_member(term, mentioned[0], sectors[0]):
            if self._is_design_and_build(sectors[0]):
                self.mentions, self.first_sector = [], sectors[0]
            self.mentions += [Mention(sector, term.phrase) for sector in sectors]
            self.is_member_expected = self.is_after_preposition = False
            self.distance = 0

    def _read_action(self, action: str, link: Link) -> None:
        if link is Link.WITH:
            # "Manutenção de veículos com fornecimento de peças" ends at "com".
            self.is_closed, self.accepts_complement = True, False
        elif not self.is_member_expected:
            self.complement_kinds.update(("action", "goods", "works"))
        elif action not in OPENING_ACTIONS and "action" in self.complement_kinds:
            self.is_member_expected = False
        elif action in (*OPENING_ACTIONS, "build") or not self.frame.is_purchase:
            self.frame = Frame({action})
            self.has_listed_execution |= action in ("execute", "build") and link is Link.AND
            self.complement_kinds.clear()
            self.distance, self.is_after_preposition = 0, False

    def _read_head(self, head: str) -> None:
        if self.is_member_expected and self.member_offset == 0:
            if head == "material" and "action" not in self.complement_kinds:
                self.complement_kinds.discard("goods")
                self.frame.has_head_complement = self.is_after_preposition = False
            self.frame.add_head(head, is_listed=False)
            self.distance = 0
        elif self.is_after_preposition:
            self.complement_kinds.add("service" if head == "service" else "goods")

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

    def _read_complement(self, term: Term, link: Link) -> None:
        # "Armário de ferramentas" only describes the member, so the list goes on after it.
        is_description = link in (Link.NONE, Link.OF) and self.member_offset <= MAX_MEMBER_OFFSET
        for sector in term.sectors:
            if not is_description or sector.kind != self.first_sector.kind:
                self.complement_kinds.add(sector.kind)
                self.complement_domain = sector.domain
        complements = term.sectors or term.hinted_sectors
        if complements and self.accepts_complement:
            self.accepts_complement = link is not Link.FOR and not self.is_closed
            self.mentions = [
                Mention(sector, mention.phrase)
                for mention in self.mentions
                for sector in mention.sector.follow_complement(complements[0]) or [mention.sector]
            ]

    def _leaves_complement(self, term: Term, mentioned: Sector) -> bool:
        """Whether the object resumes, as in "tinta para impressora e copos descartáveis"."""
        is_goods_list = self.first_sector.kind == "goods" and "service" not in self.complement_kinds
        is_unrelated = mentioned.domain != self.complement_domain and not mentioned.has_components
        return is_goods_list and is_unrelated and term.is_keyword and self.frame.is_purchase

    def _is_design_and_build(self, supplier: Sector) -> bool:
        """Whether a contractor does it all, as in "elaboração do projeto e execução da obra"."""
        is_executed = self.has_listed_execution and self.frame.accepts_sites
        return is_executed and supplier.kind == "works" and self.first_sector.id == DESIGN_SECTOR_ID

    def _is_member(self, term: Term, mentioned: Sector, supplier: Sector) -> bool:
        first = self.first_sector
        if mentioned.kind in self.complement_kinds and not self._leaves_complement(term, mentioned):
            return False
        if self.is_after_preposition and not term.is_keyword and first.kind != "works":
            return False
        if (supplier.domain, supplier.kind) == (first.domain, first.kind):
            return True
        if first.kind == "service" and supplier.kind == "works":
            return self._is_design_and_build(supplier) or self.frame.is_construction
        # What follows a work or a complex product, from another domain, is a part of it.
        if first.has_components or first.kind == "works" or self.member_offset > 0:
            return False
        if supplier.kind == "goods":
            is_named = term.is_keyword or not self.is_in_parentheses
            is_sold = self.frame.is_purchase or (
                first.kind == "goods" and not self.frame.is_service
            )
            return is_named and is_sold
        is_service_contract = mentioned.kind != "goods" or bool(self.frame.actions)
        is_accessory = first.kind == "goods" and (self.frame.is_purchase or self.frame.is_empty)
        return term.is_keyword and is_service_contract and not is_accessory
