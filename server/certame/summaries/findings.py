from dataclasses import dataclass
from enum import IntEnum, StrEnum

from certame.summaries.clauses import Clause


class FactField(StrEnum):
    PROPOSAL_VALIDITY_DAYS = "proposal_validity_days"
    DELIVERY_DAYS = "delivery_days"
    PAYMENT_DAYS = "payment_days"
    CHALLENGE_BUSINESS_DAYS = "challenge_business_days"
    REQUIRES_ATTESTATION = "requires_attestation"
    REQUIRES_BALANCE_SHEET = "requires_balance_sheet"
    REQUIRES_BANKRUPTCY_CERTIFICATE = "requires_bankruptcy_certificate"
    REQUIRES_CONTRACT_GUARANTEE = "requires_contract_guarantee"
    REQUIRES_SITE_VISIT = "requires_site_visit"
    REQUIRES_SAMPLE = "requires_sample"


class Strength(IntEnum):
    """An explicit statement overrides what other clauses, often a template's, only imply."""

    IMPLIED = 1
    EXPLICIT = 2


@dataclass(frozen=True)
class Finding:
    """What one clause says about one fact."""

    field: FactField
    value: bool | int
    strength: Strength
    clause: Clause
    is_business_days: bool = False
