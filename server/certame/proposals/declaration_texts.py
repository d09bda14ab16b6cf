"""Which declarations can be true of a company, and what each says."""

import tomllib
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from certame.organizations.models import OrganizationSize
from certame.proposals.models import DeclarationKind, TaxRegime
from certame.proposals.parties import Bidder

TEMPLATES = tomllib.loads((Path(__file__).parent / "data/declarations.toml").read_text("utf-8"))
SMALL_BUSINESS_LABELS = {
    OrganizationSize.MICRO: "microempresa",
    OrganizationSize.SMALL: "empresa de pequeno porte",
}
MAX_SMALL_BUSINESS_CONTRACTS = Decimal(4_800_000)
APPRENTICE_RESERVATION = ", com a ressalva de que emprega menor na condição de aprendiz"


@dataclass(frozen=True)
class Circumstances:
    bidder: Bidder
    year: int
    # What the organization's board shows as contracted in `year`.
    contracted_total: Decimal
    # Lei 13.303 governs the tender, instead of Lei 14.133.
    is_state_company: bool


@dataclass(frozen=True)
class DeclarationText:
    kind: DeclarationKind
    title: str
    text: str
    is_on_request: bool


def list_declaration_texts(circumstances: Circumstances) -> list[DeclarationText]:
    return [
        _build_text(kind, circumstances)
        for kind in DeclarationKind
        if _can_be_true(kind, circumstances)
    ]


def _can_be_true(kind: DeclarationKind, circumstances: Circumstances) -> bool:
    profile = circumstances.bidder.profile
    is_small = circumstances.bidder.organization.size in SMALL_BUSINESS_LABELS
    # Art. 3, § 4, VI of Lei Complementar 123 excludes cooperatives.
    is_small_business = is_small and not profile.is_cooperative
    is_within_limit = circumstances.contracted_total <= MAX_SMALL_BUSINESS_CONTRACTS
    match kind:
        case DeclarationKind.SMALL_BUSINESS | DeclarationKind.CONTRACT_LIMIT:
            # Above the limit, the company also loses the favored treatment that it would claim.
            return is_small_business and is_within_limit
        case DeclarationKind.SIMPLES_NACIONAL:
            return is_small and profile.tax_regime in (TaxRegime.MEI, TaxRegime.SIMPLES_NACIONAL)
        case DeclarationKind.COOPERATIVE:
            return profile.is_cooperative
        case _:
            return True


def _build_text(kind: DeclarationKind, circumstances: Circumstances) -> DeclarationText:
    bidder, template = circumstances.bidder, TEMPLATES[kind]
    text = template["text"].format(
        size=SMALL_BUSINESS_LABELS.get(bidder.organization.size),
        year=circumstances.year,
        apprentice_reservation=APPRENTICE_RESERVATION if bidder.profile.employs_apprentices else "",
    )
    if "basis" in template and not circumstances.is_state_company:
        text += f" (Lei nº 14.133/2021, {template['basis']})"
    return DeclarationText(
        kind=kind,
        title=template["title"],
        text=f"{text[0].upper()}{text[1:]}.",
        is_on_request=template.get("is_on_request", False),
    )
