"""Indexes the phrases of the taxonomy and of the grammar for longest-match lookup."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from functools import cache

from certame.classification.taxonomy import Sector, expand_phrases, load_grammar, load_sectors
from certame.classification.tokenizer import Link, Token, tokenize_text

MIN_STEM_LENGTH = 2


@dataclass(slots=True)
class Term:
    """Everything that one phrase can mean."""

    phrase: str
    sectors: tuple[Sector, ...] = ()
    hinted_sectors: tuple[Sector, ...] = ()
    site_sectors: tuple[Sector, ...] = ()
    is_keyword: bool = False
    is_attribute: bool = False
    is_step: bool = False
    action: str | None = None
    head: str | None = None
    marker: str | None = None


@dataclass(slots=True)
class TrieNode:
    # The key is a word and whether a comma or a conjunction precedes it, so that "mesa, som" does
    # not match "mesa de som".
    children: dict[tuple[str, bool], "TrieNode"] = field(default_factory=dict)
    term: Term | None = None


class Lexicon:
    def __init__(self, adjectives: Sequence[str]) -> None:
        self._adjective_keys = {_tokenize_phrase(word)[0].key for word in adjectives}
        self.vocabulary: set[str] = set()
        self._root = TrieNode()
        self._head_by_key: dict[str, str] = {}
        # "material elétrico" is stored as "elétrico" under its head, so that it also matches in
        # "insumos hidráulicos e elétricos".
        self._qualifier_roots: dict[str, TrieNode] = {}
        self._suffix_sectors: list[Sector] = []

    def add_head(self, head: str, phrases: Sequence[str]) -> None:
        self._qualifier_roots[head] = TrieNode()
        self._head_by_key[tokenize_text(phrases[0])[0].key] = head
        for phrase in phrases:
            self.add_phrase(phrase).head = head

    def add_phrase(self, phrase: str) -> Term:
        return self._insert_tokens(self._root, _tokenize_phrase(phrase))

    def add_sector(self, sector: Sector) -> None:
        for phrase in sector.keywords + sector.phrases:
            # A keyword that is also a hint is suggested to users, but is too vague to classify.
            if phrase not in sector.hints:
                term = self._add_sector_phrase(phrase)
                term.sectors = _add_unique(term.sectors, sector)
                term.is_keyword |= phrase in sector.keywords
        for term in map(self._add_sector_phrase, sector.hints):
            term.hinted_sectors = _add_unique(term.hinted_sectors, sector)
        for term in map(self._add_sector_phrase, sector.sites):
            term.site_sectors = _add_unique(term.site_sectors, sector)
        if sector.suffixes:
            self._suffix_sectors.append(sector)

    def match_term(
        self, tokens: Sequence[Token], start: int, heads: Sequence[str] = ()
    ) -> tuple[Term | None, int]:
        """Return the longest term at index `start` and the index after it.

        Qualifiers of `heads` are tried too, and win over a plain phrase of the same length.
        """
        key, link, _ = tokens[start]
        if key not in self.vocabulary:
            return self._match_suffix(key), start + 1
        term, end = _match_longest(self._root, tokens, start)
        if end == start + 1 and self._is_adjective(tokens, start):
            term = None
        if term and term.action and term.sectors and self._is_overlapped(tokens, start, end):
            return self.get_word_term(key), start + 1
        if heads:
            qualifier, qualifier_end = self._match_qualifier(tokens, start, heads)
            is_unmatched = qualifier is None and not (term and term.sectors)
            if is_unmatched and heads[-1] == "material" and link is not Link.AND:
                # Notices also say "material de climatização" for "equipamento de climatização".
                qualifier, qualifier_end = self._match_qualifier(tokens, start, ["equipment"])
            is_named = term is not None and bool(term.sectors or term.marker)
            # "Material de limpeza e copa" lists two kinds of goods; it is not for one service.
            if term and term.sectors and term.sectors[0].kind != "goods" and "service" not in heads:
                is_named = qualifier_end >= end or tokens[qualifier_end].link is not Link.AND
            if qualifier and (qualifier_end >= end or not is_named):
                return qualifier, qualifier_end
        return term or self._match_suffix(key), end

    def get_word_term(self, key: str) -> Term | None:
        node = self._root.children.get((key, False))
        return node.term if node else None

    def is_generic_word(self, key: str) -> bool:
        term = self.get_word_term(key)
        return term is not None and bool(term.action or term.head or term.marker)

    def _is_adjective(self, tokens: Sequence[Token], index: int) -> bool:
        key, link, _ = tokens[index]
        if key not in self._adjective_keys or link is not Link.NONE or index == 0:
            return False
        return not self.is_generic_word(tokens[index - 1].key)

    def _is_overlapped(self, tokens: Sequence[Token], start: int, end: int) -> bool:
        """Whether a phrase cuts another short, as "locação de sistema" cuts "sistema de som"."""
        if end - start < 2:
            return False
        term, overlap_end = _match_longest(self._root, tokens, start + 1)
        return term is not None and bool(term.sectors) and overlap_end > end

    def _match_qualifier(
        self, tokens: Sequence[Token], start: int, heads: Sequence[str]
    ) -> tuple[Term | None, int]:
        best, best_end = None, start
        for head in heads:
            term, end = _match_longest(self._qualifier_roots[head], tokens, start)
            if term and best and end == best_end:
                # "Materiais e equipamentos odontológicos" names two sectors.
                best = replace(best, sectors=_add_unique(best.sectors, *term.sectors))
            elif term and end > best_end:
                best, best_end = term, end
        return best, best_end

    def _match_suffix(self, key: str) -> Term | None:
        for sector in self._suffix_sectors:
            if key.endswith(sector.suffixes, MIN_STEM_LENGTH):
                return Term(key, sectors=(sector,))
        return None

    def _add_sector_phrase(self, phrase: str) -> Term:
        first, *rest = tokens = _tokenize_phrase(phrase)
        if first.key in self._head_by_key and rest and rest[0].link is not Link.AND:
            term = self._insert_tokens(self._qualifier_roots[self._head_by_key[first.key]], rest)
            term.is_keyword = True
            return term
        term = self._insert_tokens(self._root, tokens)
        # "Locação de veículos" and "produtos de limpeza" also set the frame for the rest of a list.
        if first_word := self.get_word_term(first.key):
            term.action = term.action or first_word.action
            term.head = term.head or first_word.head
        if term.action and len(rest) > 1 and self._head_by_key.get(rest[0].key) == "equipment":
            term.head = "equipment"
        return term

    def _insert_tokens(self, root: TrieNode, tokens: Sequence[Token]) -> Term:
        """Return the term of a phrase, which is reachable with and without its conjunctions."""
        nodes = [root]
        for index, (key, link, _) in enumerate(tokens):
            self.vocabulary.add(key)
            variants = (False, True) if index > 0 and link is Link.AND else (False,)
            nodes = [
                node.children.setdefault((key, is_listed), TrieNode())
                for node in nodes
                for is_listed in variants
            ]
        term = nodes[0].term or Term(" ".join(token.key for token in tokens))
        for node in nodes:
            node.term = term
        return term


def _tokenize_phrase(phrase: str) -> list[Token]:
    tokens = tokenize_text(phrase)
    if not tokens:
        raise ValueError(f"Phrase {phrase!r} has only filler words")
    return tokens


def _add_unique(sectors: tuple[Sector, ...], *others: Sector) -> tuple[Sector, ...]:
    return tuple(dict.fromkeys(sectors + others))


def _match_longest(root: TrieNode, tokens: Sequence[Token], start: int) -> tuple[Term | None, int]:
    term, end = None, start + 1
    node = root.children.get((tokens[start].key, False))
    index = start + 1
    while node:
        if node.term:
            term, end = node.term, index
        if index == len(tokens):
            break
        node = node.children.get((tokens[index].key, tokens[index].link is Link.AND))
        index += 1
    return term, end


@cache
def load_lexicon() -> Lexicon:
    grammar = load_grammar()
    lexicon = Lexicon(expand_phrases(grammar["adjectives"]))
    for head, source in grammar["heads"].items():
        lexicon.add_head(head, expand_phrases(source))
    for action, source in grammar["actions"].items():
        for phrase in expand_phrases(source):
            lexicon.add_phrase(phrase).action = action
    for marker, source in grammar["markers"].items():
        for phrase in expand_phrases(source):
            lexicon.add_phrase(phrase).marker = marker
    for phrase in expand_phrases(grammar["attributes"]):
        lexicon.add_phrase(phrase).is_attribute = True
    for phrase in expand_phrases(grammar["steps"]):
        lexicon.add_phrase(phrase).is_step = True
    for sector in load_sectors().values():
        lexicon.add_sector(sector)
    return lexicon
