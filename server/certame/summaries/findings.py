from dataclasses import dataclass
from enum import IntEnum, StrEnum

from certame.summaries.clauses import Clause


class FactField(StrEnum):
    # Not the validity of a certificate, a bond or a product.
    PROPOSAL_VALIDITY_DAYS = "proposal_validity_days"
    # For goods. Not the term of a work, a service, a sample or a replacement, nor one in hours.
    DELIVERY_DAYS = "delivery_days"
    # Not the term of liquidação, fines or wages, nor a day of the month.
    PAYMENT_DAYS = "payment_days"
    # Counted back from the session. The bidder's term overrides the citizen's.
    CHALLENGE_BUSINESS_DAYS = "challenge_business_days"
    REQUIRES_ATTESTATION = "requires_attestation"
    REQUIRES_BALANCE_SHEET = "requires_balance_sheet"
    REQUIRES_BANKRUPTCY_CERTIFICATE = "requires_bankruptcy_certificate"
    # A performance bond. Not a product warranty, a bid bond or the extra bond for a low bid.
    REQUIRES_CONTRACT_GUARANTEE = "requires_contract_guarantee"
    # False when the visit is optional, or a declaration can replace it.
    REQUIRES_SITE_VISIT = "requires_site_visit"
    # Not a sample that the agency only may ask for.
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
