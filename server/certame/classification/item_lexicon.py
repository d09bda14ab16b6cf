"""Indexes the names that an item can start with, from the sectors and from data/items/.

A table of data/items/ has the id of a sector, and these fields:

names: Item names of the sector. They override what a phrase means in an object.
ambiguous_names: Names that belong to the sector only with a cue, or among its items.
cues: Words of a specification that choose the sector.
qualifiers: Words after a name that move a product to the sector.
qualified: The sectors or domains that the qualifiers move products from.
absorbs: Sectors or domains whose one-word names belong to this sector in its own tenders.
"""

import tomllib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import chain

from certame.classification.meanings import Meaning
from certame.classification.phrase_table import PhraseKey, PhraseTable, build_phrase_key
from certame.classification.taxonomy import (
    DATA_DIRECTORY,
    Sector,
    expand_phrases,
    load_grammar,
    load_sectors,
)
from certame.core.text import normalize_text


@dataclass(frozen=True)
class ItemLexicon:
    names: PhraseTable[Meaning]
    cues: PhraseTable[list[Sector]]
    qualifiers: PhraseTable[list[Sector]]
    wrappers: PhraseTable[bool]
    polysemous_names: frozenset[str]
    # The sectors whose products become the key's after one of its qualifiers.
    qualified_sectors: dict[Sector, set[Sector]]
    # The sectors whose one-word names become the key's in a list that it dominates.
    overridden_sectors: dict[Sector, set[Sector]]
    # The sectors that have each word in any of their names and cues.
    sectors_by_word: dict[str, set[Sector]]


@cache
def load_item_fields() -> dict[Sector, dict[str, str]]:
    sectors = load_sectors()
    return {
        sectors[sector_id]: fields
        for path in sorted((DATA_DIRECTORY / "items").glob("*.toml"))
        for sector_id, fields in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


@cache
def load_item_lexicon() -> ItemLexicon:
    wrappers = expand_phrases(load_grammar()["item_wrappers"])
    polysemous_names = expand_phrases(load_grammar()["polysemous_names"])
    meanings, cues = dict(_iterate_meanings()), _index_item_field("cues", "qualifiers")
    sectors_by_word: dict[str, set[Sector]] = defaultdict(set)
    for key, sectors in chain(cues.items(), ((k, m.candidates) for k, m in meanings.items())):
        for word in key:
            sectors_by_word[word].update(sectors)
    return ItemLexicon(
        names=PhraseTable(meanings),
        cues=PhraseTable(cues),
        sectors_by_word=dict(sectors_by_word),
        qualifiers=PhraseTable(_index_item_field("qualifiers")),
        wrappers=PhraseTable(dict.fromkeys(map(build_phrase_key, wrappers), True)),
        polysemous_names=frozenset(map(normalize_text, polysemous_names)),
        qualified_sectors=_read_sector_field("qualified"),
        overridden_sectors=_read_sector_field("absorbs"),
    )


def _read_sector_field(field_name: str) -> dict[Sector, set[Sector]]:
    """Return the goods sectors that each sector lists in `field_name`, by id or by domain."""
    goods = [sector for sector in load_sectors().values() if sector.kind == "goods"]
    return {
        owner: {sector for sector in goods if names & {sector.id, sector.domain}}
        for owner, fields in load_item_fields().items()
        if (names := set(fields.get(field_name, "").split()))
    }


def _iterate_meanings() -> Iterator[tuple[PhraseKey, Meaning]]:
    named, ambiguous = _index_item_field("names"), _index_item_field("ambiguous_names")
    subjects, hints = defaultdict(list), defaultdict(list)
    for sector in load_sectors().values():
        for phrase in sector.keywords + sector.phrases:
            if phrase not in sector.hints:
                subjects[build_phrase_key(phrase)].append(sector)
        for phrase in sector.hints if sector.kind == "goods" else ():
            hints[build_phrase_key(phrase)].append(sector)
    for key in {*named, *ambiguous, *subjects, *hints}:
        # The item files override what a phrase means in an object.
        listed = ambiguous.get(key, [])
        sectors = named.get(key) or [sector for sector in subjects[key] if sector not in listed]
        alternatives = [s for s in listed + subjects[key] + hints[key] if s not in sectors]
        yield key, Meaning(" ".join(key), _list_distinct(sectors), _list_distinct(alternatives))


def _index_item_field(*field_names: str) -> dict[PhraseKey, list[Sector]]:
    sectors_by_key: dict[PhraseKey, list[Sector]] = {}
    for sector, fields in load_item_fields().items():
        for phrase in expand_phrases(",".join(fields.get(name, "") for name in field_names)):
            sectors_by_key.setdefault(build_phrase_key(phrase), []).append(sector)
    return sectors_by_key


def _list_distinct(sectors: list[Sector]) -> tuple[Sector, ...]:
    return tuple(dict.fromkeys(sectors))
