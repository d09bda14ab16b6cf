"""Matching of a half-typed query against short names, ignoring case, accents and plurals."""

from typing import Annotated

from fastapi import Query

from certame.core.text import (
    STOP_WORDS,
    fold_words,
    normalize_text,
    normalize_word,
)

LookupQuery = Annotated[str, Query(max_length=100)]


def build_lookup_text(text: str) -> str:
    return f" {fold_words(text)} {normalize_text(text)} "


def build_lookup_terms(query: str) -> list[tuple[str, str]]:
    """Return two substrings per word of `query`. A matching lookup text has one of each pair.

    A half-typed word is a prefix of the written form, and a whole word equals the normalized form.
    """
    words = fold_words(query).split()
    significant_words = [word for word in words if word not in STOP_WORDS] or words
    return [(f" {word}", f" {normalize_word(word)} ") for word in significant_words]
