from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from certame.core.edits import create_edit_model
from certame.core.schemas import Money, RequestModel, ResponseModel
from certame.proposals.models import DeclarationKind
from certame.vault.requirements import Requirement, RequirementState

TermText = Annotated[str, StringConstraints(min_length=1, max_length=500)]


class ProposalFormat(StrEnum):
    PDF = "pdf"
    XLSX = "xlsx"


class PriceRound(StrEnum):
    INITIAL = "initial"
    # The prices after the session's last bid, without the items that were lost.
    ADJUSTED = "adjusted"


class ProfileSection(StrEnum):
    ADDRESS = "address"
    CONTACTS = "contacts"
    REPRESENTATIVE = "representative"
    BANK_ACCOUNT = "bank_account"
    TAX_REGIME = "tax_regime"


class TermsRequest(RequestModel):
    validity_days: int = Field(ge=1, le=999)
    delivery_term: TermText
    payment_term: TermText
    remarks: Annotated[str, StringConstraints(max_length=5000)]


class TermsEdit(create_edit_model(TermsRequest)):  # type: ignore[misc]
    pass


class TermValues(ResponseModel):
    validity_days: int
    delivery_term: str
    payment_term: str
    remarks: str


class TenderTerms(ResponseModel):
    """What the tender's documents state. Null where they were not read whole, or do not say."""

    validity_days: int | None = None
    delivery_term: str | None = None
    payment_term: str | None = None


class TermsResponse(TermValues):
    tender: TenderTerms


class ProposalVersion(ResponseModel):
    prices: PriceRound
    item_count: int
    total: Money | None = Field(description="Null if no item has both a price and a quantity.")
    unpriced_item_count: int
    lost_item_count: int
    incomplete_lots: list[str] = Field(description="Lots with both priced and unpriced items.")
    own_brand_item_count: int = Field(description="Items whose brand or model names the bidder.")
    file_stem: str
    anonymous_file_stem: str


class ProposalOverview(ResponseModel):
    versions: list[ProposalVersion] = Field(
        description="Empty without a priced item. The adjusted one is last, after a final bid."
    )
    terms: TermsResponse
    identifying_terms: list[str] = Field(description="The anonymous version resets these terms.")
    missing_profile_sections: list[ProfileSection]


class ConfirmationRequest(RequestModel):
    text: Annotated[str, StringConstraints(max_length=2000)] = Field(
        description="The text that the user read. Another one gives 409 `declaration_changed`."
    )


class Declaration(ResponseModel):
    kind: DeclarationKind
    text: str
    is_on_request: bool = Field(description="Needed only if the tender asks for it.")
    confirmed_at: datetime | None
    confirmed_by_name: str | None


class DeclarationsResponse(ResponseModel):
    declarations: list[Declaration] = Field(description="Those that can be true of the company.")
    file_stem: str


class BundleLine(ResponseModel):
    id: str
    requirement: Requirement
    name: str | None
    state: RequirementState
    is_pending: bool
    file_name: str | None = Field(description="Null if the ZIP has no file for the line.")


class BundleDownloadResponse(ResponseModel):
    id: int
    user_name: str | None
    file_names: list[str]
    downloaded_at: datetime


class BundleResponse(ResponseModel):
    lines: list[BundleLine] = Field(description="In the order of the files.")
    file_count: int
    size_bytes: int
    file_stem: str
    download_count: int
    downloads: list[BundleDownloadResponse] = Field(description="The latest 100, newest first.")
