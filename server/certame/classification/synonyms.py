"""The phrases that notices use for one same thing, shared by search and matching."""

from functools import cache

from certame.classification.taxonomy import DATA_DIRECTORY, expand_phrases
from certame.core.text import normalize_text


def find_synonyms(phrase: str) -> tuple[str, ...]:
    """Return the other names of `phrase` for display, ignoring its case, accents and plurals."""
    return _load_synonyms().get(normalize_text(phrase), ())


@cache
def _load_synonyms() -> dict[str, tuple[str, ...]]:
    synonyms: dict[str, tuple[str, ...]] = {}
    for line in (DATA_DIRECTORY / "synonyms.txt").read_text(encoding="utf-8").splitlines():
        aliases, _, names = line.partition("#")[0].rpartition("=>")
        for phrase in expand_phrases(f"{aliases},{names}"):
            key = normalize_text(phrase)
            others = (name for name in expand_phrases(names) if normalize_text(name) != key)
            synonyms[key] = tuple(dict.fromkeys((*synonyms.get(key, ()), *others)))
    return synonyms
