from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from certame.board.models import OpportunityKey
from certame.core.database import Base, CreatedAt, OptionalUserKey, OrganizationKey


class TaxRegime(StrEnum):
    MEI = "mei"
    SIMPLES_NACIONAL = "simples_nacional"
    PRESUMED_PROFIT = "presumed_profit"
    ACTUAL_PROFIT = "actual_profit"


class DeclarationKind(StrEnum):
    """In the order in which they are listed and printed."""

    QUALIFICATION = "qualification"
    TENDER_TERMS = "tender_terms"
    NO_IMPEDIMENT = "no_impediment"
    MINORS = "minors"
    FORCED_LABOR = "forced_labor"
    JOB_QUOTAS = "job_quotas"
    LABOR_COSTS = "labor_costs"
    SMALL_BUSINESS = "small_business"
    CONTRACT_LIMIT = "contract_limit"
    SIMPLES_NACIONAL = "simples_nacional"
    COOPERATIVE = "cooperative"
    INDEPENDENT_PROPOSAL = "independent_proposal"
    SITE_KNOWLEDGE = "site_knowledge"


class CompanyProfile(Base):
    """What proposals and declarations say of the company, beside its name and CNPJ."""

    __tablename__ = "company_profiles"

    org_id: Mapped[OrganizationKey] = mapped_column(primary_key=True)
    trade_name: Mapped[str | None]
    # As typed, with commas between them.
    own_brands: Mapped[str | None]
    state_registration: Mapped[str | None]
    tax_regime: Mapped[TaxRegime | None]
    is_cooperative: Mapped[bool] = mapped_column(default=False)
    employs_apprentices: Mapped[bool] = mapped_column(default=False)
    # With the number and the complement.
    street_address: Mapped[str | None]
    district: Mapped[str | None]
    city: Mapped[str | None]
    uf: Mapped[str | None]
    # The postal code, the phone and the CPF have digits only.
    postal_code: Mapped[str | None]
    phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    representative_name: Mapped[str | None]
    representative_role: Mapped[str | None]
    representative_cpf: Mapped[str | None]
    representative_identity: Mapped[str | None]
    bank_name: Mapped[str | None]
    bank_branch: Mapped[str | None]
    bank_account: Mapped[str | None]
    pix_key: Mapped[str | None]
    # A JPEG from `convert_logo`.
    logo: Mapped[bytes | None]


class ProposalTerms(Base):
    """The terms that a member set. A null one follows the tender's summary, or the default."""

    __tablename__ = "proposal_terms"

    opportunity_id: Mapped[OpportunityKey] = mapped_column(primary_key=True)
    validity_days: Mapped[int | None]
    delivery_term: Mapped[str | None]
    payment_term: Mapped[str | None]
    remarks: Mapped[str | None]


class DeclarationConfirmation(Base):
    __tablename__ = "declaration_confirmations"

    opportunity_id: Mapped[OpportunityKey] = mapped_column(primary_key=True)
    kind: Mapped[DeclarationKind] = mapped_column(primary_key=True)
    # What the member read. The confirmation lapses when the declaration's text changes.
    text: Mapped[str]
    confirmed_by: Mapped[OptionalUserKey]
    confirmed_at: Mapped[datetime]


class BundleDownload(Base):
    """A download of a checklist's ZIP. A card that has one can be dropped, but not removed."""

    __tablename__ = "bundle_downloads"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    opportunity_id: Mapped[OpportunityKey] = mapped_column(index=True)
    user_id: Mapped[OptionalUserKey]
    file_names: Mapped[list[str]]
    downloaded_at: Mapped[CreatedAt]
