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
    """Only the strongest findings of a field decide it."""

    # The clause presupposes the fact, as one that says where samples are sent.
    WEAK = 1
    # The fact follows from the clause, as from an item in the list of documents.
    IMPLIED = 2
    # The clause exists to state the fact.
    EXPLICIT = 3


@dataclass(frozen=True)
class Finding:
    """What one clause says about one fact."""

    field: FactField
    value: bool | int
    strength: Strength
    clause: Clause
    # The start and end offsets, in clause.search_text, of the words that state the fact.
    span: tuple[int, int]
    is_business_days: bool = False


@dataclass(frozen=True)
class DocumentDemand:
    clause: Clause
    # The offsets of the document's name in the clause's search text.
    span: tuple[int, int]
    is_list_item: bool
