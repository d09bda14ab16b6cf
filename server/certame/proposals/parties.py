"""How a document names the bidder and the tender."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from certame.core.clock import get_today
from certame.core.formatting import format_cnpj, join_present
from certame.notices.modalities import UNKNOWN_MODALITY_LABEL
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.proposals.formatting import (
    add_prefix,
    create_slug,
    format_cpf,
    format_long_date,
    format_phone,
    format_postal_code,
)
from certame.proposals.models import CompanyProfile, TaxRegime
from certame.proposals.profiles import get_profile

TAX_REGIME_LABELS: dict[TaxRegime | None, str] = {
    TaxRegime.MEI: "Simples Nacional (MEI)",
    TaxRegime.SIMPLES_NACIONAL: "Simples Nacional",
    TaxRegime.PRESUMED_PROFIT: "Lucro presumido",
    TaxRegime.ACTUAL_PROFIT: "Lucro real",
}
MAX_FILE_LABEL_LENGTH = 40


class Field(NamedTuple):
    label: str
    text: str


@dataclass(frozen=True)
class Bidder:
    organization: Organization
    profile: CompanyProfile

    @property
    def name(self) -> str:
        return self.organization.legal_name

    @property
    def cnpj(self) -> str:
        return format_cnpj(self.organization.cnpj)

    @property
    def city(self) -> str:
        return join_present("/", self.profile.city, self.profile.uf) if self.profile.city else ""

    @property
    def address(self) -> str:
        profile = self.profile
        postal_code = profile.postal_code and f"CEP {format_postal_code(profile.postal_code)}"
        return join_present(", ", profile.street_address, profile.district, self.city, postal_code)

    @property
    def contacts(self) -> str:
        phone = self.profile.phone and format_phone(self.profile.phone)
        return join_present(" · ", phone, self.profile.contact_email)

    @property
    def representative(self) -> str:
        profile = self.profile
        if not profile.representative_name:
            return ""
        return join_present(
            ", ",
            profile.representative_name,
            profile.representative_role,
            profile.representative_cpf and f"CPF {format_cpf(profile.representative_cpf)}",
            add_prefix("identidade ", profile.representative_identity),
        )

    @property
    def bank_account(self) -> str:
        profile = self.profile
        return join_present(
            " · ",
            profile.bank_name,
            add_prefix("Agência ", profile.bank_branch),
            add_prefix("Conta ", profile.bank_account),
            add_prefix("Pix ", profile.pix_key),
        )

    @property
    def signature_lines(self) -> list[str]:
        name, role = self.profile.representative_name, self.profile.representative_role
        signatory = join_present(", ", name, role) if name else "Representante legal"
        return [signatory, self.name, f"CNPJ {self.cnpj}"]


def load_bidder(session: Session, org_id: UUID) -> Bidder:
    return Bidder(session.get_one(Organization, org_id), get_profile(session, org_id))


def list_bidder_fields(bidder: Bidder) -> list[Field]:
    profile = bidder.profile
    return select_filled_fields(
        Field("Razão social", bidder.name),
        Field("Nome fantasia", profile.trade_name or ""),
        Field("CNPJ", bidder.cnpj),
        Field("Inscrição estadual", profile.state_registration or ""),
        Field("Regime tributário", TAX_REGIME_LABELS.get(profile.tax_regime, "")),
        Field("Endereço", bidder.address),
        Field("Contato", bidder.contacts),
        Field("Representante legal", bidder.representative),
        Field("Dados bancários", bidder.bank_account),
    )


def list_tender_fields(notice: Notice) -> list[Field]:
    return select_filled_fields(
        Field("Órgão", join_present(" – ", notice.agency, notice.unit_name)),
        Field("Licitação", format_tender_name(notice)),
        Field("Processo", notice.process_number or ""),
        Field("Objeto", notice.object),
    )


def is_quotation(notice: Notice) -> bool:
    """A manual card without a modality is a request for a quotation, and has no edital."""
    return notice.is_manual and notice.modality_code is None


def select_filled_fields(*fields: Field) -> list[Field]:
    return [field for field in fields if field.text]


def format_tender_name(notice: Notice) -> str:
    modality = "" if notice.modality == UNKNOWN_MODALITY_LABEL else notice.modality
    return join_present(" ", modality, add_prefix("nº ", notice.number))


def format_place_and_date(bidder: Bidder | None) -> str:
    return f"{join_present(', ', bidder.city if bidder else '', format_long_date(get_today()))}."


def build_file_stem(kind: str, notice: Notice) -> str:
    """Return a name such as `proposta-10-2027`, which says nothing of the bidder."""
    return join_present("-", kind, create_slug((notice.number or "")[:MAX_FILE_LABEL_LENGTH]))
