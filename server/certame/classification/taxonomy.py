"""The sectors of public purchasing and their CNAE codes, loaded from the files under data/."""

import itertools
import re
import tomllib
import zlib
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any, Literal

DATA_DIRECTORY = Path(__file__).parent / "data"
ALTERNATIVES_PATTERN = re.compile(r"\(([^()]*)\)")

SectorKind = Literal["goods", "service", "works"]


@dataclass(frozen=True, eq=False)
class Sector:
    """One kind of supplier: a table of data/sectors/DOMAIN.toml."""

    id: str
    domain: str
    kind: SectorKind
    # From `name` and `name_en`. It is shown as the reason for a match.
    names: Mapping[str, str]
    # The CNAE subclasses that describe this trade, most typical first.
    codes: tuple[str, ...]
    # Subclasses that these suppliers also register, but that describe another trade or many.
    secondary_codes: tuple[str, ...]
    # The codes of a drafted rule, when the first four would put makers before resellers.
    suggested_codes: tuple[str, ...]
    # Sectors that this trade also supplies, as a grocer does meat. It is not transitive.
    includes: tuple[str, ...]
    # Phrases that name the whole trade. Drafted rules have them, so they are spelled for display.
    keywords: tuple[str, ...]
    # Other phrases that name a subject. The longest match wins. One that starts with "material",
    # "equipamento", "peça" or "serviço" also matches that noun's synonyms in data/grammar.toml.
    phrases: tuple[str, ...]
    # Ambiguous words, used when no phrase is found. A keyword that is also a hint is only a hint.
    hints: tuple[str, ...]
    # Locations that are a subject after an action such as "construção" or "reforma".
    sites: tuple[str, ...]
    # Word endings, for the names of drugs.
    suffixes: tuple[str, ...]
    # The sectors that replace this one after rent, maintain, install, build, service, material,
    # equipment or part.
    redirects: Mapping[str, str]
    # The sectors that replace this one when the subject is for another sector or domain.
    complements: Mapping[str, str]
    # Goods of other domains that are listed after the subject are its parts.
    has_components: bool
    # A hint alone gives the sector, as it does for any work.
    has_reliable_hints: bool

    # Threads that load the taxonomy at the same time each get their own instances.
    def __eq__(self, other: object) -> bool:
        return isinstance(other, Sector) and other.id == self.id

    def __hash__(self) -> int:
        return hash(self.id)

    def follow_redirect(self, *names: str) -> list["Sector"]:
        """Return the targets of the first redirect of `names` that this sector has."""
        for name in names:
            if name in self.redirects:
                return get_sectors(self.redirects[name].split())
        return []

    def follow_complement(self, complement: "Sector") -> list["Sector"]:
        """Return the sectors that supply this sector's subjects when they are for `complement`."""
        targets = self.complements.get(complement.id) or self.complements.get(complement.domain)
        return get_sectors(targets.split()) if targets else []


@cache
def load_sectors() -> dict[str, Sector]:
    sectors: dict[str, Sector] = {}
    for path in sorted((DATA_DIRECTORY / "sectors").glob("*.toml")):
        for sector_id, fields in tomllib.loads(path.read_text(encoding="utf-8")).items():
            if sector_id in sectors:
                raise ValueError(f"Sector {sector_id!r} in {path.name} is already defined")
            sectors[sector_id] = _parse_sector(sector_id, path.stem, fields)
    return sectors


@cache
def load_grammar() -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / "grammar.toml").read_text(encoding="utf-8"))


@cache
def compute_data_checksum() -> int:
    paths = sorted(DATA_DIRECTORY.rglob("*.toml"))
    return zlib.crc32("".join(path.read_text(encoding="utf-8") for path in paths).encode())


@cache
def get_shared_codes() -> frozenset[str]:
    """Return the codes that do not single out one sector's suppliers."""
    secondary = (code for sector in load_sectors().values() for code in sector.secondary_codes)
    multiple = (code for code, sectors in _index_sectors_by_code().items() if len(sectors) > 1)
    return frozenset((*secondary, *multiple))


@cache
def _index_sectors_by_code() -> dict[str, list[Sector]]:
    sectors_by_code: dict[str, list[Sector]] = {}
    for sector in load_sectors().values():
        for code in sector.codes:
            sectors_by_code.setdefault(code, []).append(sector)
    return sectors_by_code


def get_own_sectors(cnae_code: str) -> list[Sector]:
    """Return the sectors whose own trade `cnae_code` describes."""
    return _index_sectors_by_code().get(cnae_code, [])


def get_sectors(sector_ids: Iterable[str]) -> list[Sector]:
    """Return the sectors of `sector_ids`, skipping ids stored by an older taxonomy."""
    sectors = load_sectors()
    return [sectors[sector_id] for sector_id in sector_ids if sector_id in sectors]


def get_sector_name(sector_id: str, language: str = "pt-BR") -> str | None:
    sector = load_sectors().get(sector_id)
    return sector.names[language] if sector else None


def find_sector_for_code(sector_ids: Iterable[str], cnae_code: str) -> str | None:
    """Return the one of `sector_ids` that best explains why a notice has `cnae_code`."""
    sectors = get_sectors(sector_ids)
    candidates = [sector for sector in sectors if cnae_code in sector.codes]
    candidates += [sector for sector in sectors if cnae_code in sector.secondary_codes]
    return candidates[0].id if candidates else None


def expand_phrases(source: str) -> tuple[str, ...]:
    """Split `source` at commas and expand alternatives: `papel (A4|sulfite)` is two phrases."""
    phrases: list[str] = []
    for template in source.split(","):
        choices = [part.split("|") for part in ALTERNATIVES_PATTERN.split(template)]
        phrases += (" ".join("".join(parts).split()) for parts in itertools.product(*choices))
    return tuple(phrase for phrase in phrases if phrase)


def _parse_sector(sector_id: str, domain: str, fields: dict[str, Any]) -> Sector:
    return Sector(
        id=sector_id,
        domain=domain,
        kind=fields["kind"],
        names={"pt-BR": fields["name"], "en": fields["name_en"]},
        codes=tuple(fields.get("codes", "").split()),
        secondary_codes=tuple(fields.get("secondary_codes", "").split()),
        suggested_codes=tuple(fields.get("suggested_codes", "").split()),
        includes=tuple(fields.get("includes", "").split()),
        keywords=expand_phrases(fields["keywords"]),
        phrases=expand_phrases(fields.get("phrases", "")),
        hints=expand_phrases(fields.get("hints", "")),
        sites=expand_phrases(fields.get("sites", "")),
        suffixes=expand_phrases(fields.get("suffixes", "")),
        redirects=fields.get("redirects", {}),
        complements=fields.get("complements", {}),
        has_components=fields.get("has_components", False),
        has_reliable_hints=fields.get("has_reliable_hints", False),
    )
