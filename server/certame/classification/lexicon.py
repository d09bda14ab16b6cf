"""Indexes the phrases of the taxonomy and of the grammar for longest-match lookup."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import cache

from certame.classification.taxonomy import Sector, expand_phrases, load_grammar, load_sectors
from certame.classification.tokenizer import Link, Token, tokenize_text

MIN_STEM_LENGTH = 3


@dataclass(slots=True)
class Term:
    """Everything that one phrase can mean."""

    sectors: tuple[Sector, ...] = ()
    hinted_sectors: tuple[Sector, ...] = ()
    site_sectors: tuple[Sector, ...] = ()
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
    def __init__(self) -> None:
        self.vocabulary: set[str] = set()
        self._root = TrieNode()
        self._head_by_key: dict[str, str] = {}
        # "material elétrico" is stored as "elétrico" under its head, so that it also matches in
        # "insumos hidráulicos e elétricos".
        self._qualifier_roots: dict[str, TrieNode] = {}
        self._suffix_terms: list[tuple[tuple[str, ...], Term]] = []

    def add_head(self, head: str, words: Iterable[str]) -> None:
        self._qualifier_roots[head] = TrieNode()
        for word in words:
            tokens = tokenize_text(word)
            if len(tokens) == 1:
                self._head_by_key[tokens[0].key] = head
            for term in self._insert_tokens(self._root, tokens):
                term.head = head

    def add_grammar_phrase(self, phrase: str, role: str, value: str) -> None:
        for term in self._insert_tokens(self._root, tokenize_text(phrase)):
            setattr(term, role, value)

    def add_sector(self, sector: Sector) -> None:
        for role, phrases in (
            ("sectors", sector.keywords + sector.phrases),
            ("hinted_sectors", sector.hints),
            ("site_sectors", sector.sites),
        ):
            for phrase in phrases:
                for term in self._insert_sector_phrase(phrase):
                    if sector not in getattr(term, role):
                        setattr(term, role, (*getattr(term, role), sector))
        if sector.suffixes:
            self._suffix_terms.append((sector.suffixes, Term(sectors=(sector,))))

    def match_term(
        self, tokens: Sequence[Token], start: int, heads: Iterable[str] = ()
    ) -> tuple[Term | None, int]:
        """Return the longest term at index `start` and the index after it.

        Qualifiers of `heads` are tried too, and win over a plain phrase of the same length.
        """
        key = tokens[start].key
        if key not in self.vocabulary:
            return self._match_suffix(key), start + 1
        term, end = _match_longest(self._root, tokens, start)
        for head in heads:
            qualifier, qualifier_end = _match_longest(self._qualifier_roots[head], tokens, start)
            if qualifier and qualifier_end >= end:
                term, end = qualifier, qualifier_end
        return term, end

    def get_word_term(self, key: str) -> Term | None:
        node = self._root.children.get((key, False))
        return node.term if node else None

    def is_generic_word(self, key: str) -> bool:
        term = self.get_word_term(key)
        return term is not None and bool(term.action or term.head or term.marker)

    def _match_suffix(self, key: str) -> Term | None:
        for suffixes, term in self._suffix_terms:
            if key.endswith(suffixes, MIN_STEM_LENGTH):
                return term
        return None

    def _insert_sector_phrase(self, phrase: str) -> list[Term]:
        tokens = tokenize_text(phrase)
        if not tokens:
            raise ValueError(f"Phrase {phrase!r} has only filler words")
        head = self._head_by_key.get(tokens[0].key)
        if head and len(tokens) > 1 and tokens[1].link is not Link.AND:
            return self._insert_tokens(self._qualifier_roots[head], tokens[1:])
        return self._insert_tokens(self._root, tokens)

    def _insert_tokens(self, root: TrieNode, tokens: Sequence[Token]) -> list[Term]:
        """Return the terms of a phrase, with and without its conjunctions."""
        nodes = [root]
        for index, (key, link) in enumerate(tokens):
            self.vocabulary.add(key)
            variants = (False, True) if index > 0 and link is Link.AND else (False,)
            nodes = [
                node.children.setdefault((key, is_listed), TrieNode())
                for node in nodes
                for is_listed in variants
            ]
        for node in nodes:
            node.term = node.term or Term()
        return [node.term for node in nodes if node.term]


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
    lexicon = Lexicon()
    grammar = load_grammar()
    for head, words in grammar["heads"].items():
        lexicon.add_head(head, expand_phrases(words))
    for role, table in (("action", grammar["actions"]), ("marker", grammar["markers"])):
        for value, phrases in table.items():
            for phrase in expand_phrases(phrases):
                lexicon.add_grammar_phrase(phrase, role, value)
    for sector in load_sectors().values():
        lexicon.add_sector(sector)
    return lexicon
