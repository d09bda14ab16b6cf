from datetime import timedelta
from io import BytesIO
from typing import NamedTuple

from certame.core.clock import get_today
from certame.core.services import Services
from certame.organizations.models import Organization
from certame.vault.file_types import validate_file
from certame.vault.requirements import TYPES_BY_SUBTYPE
from certame.vault.schemas import DocumentRequest
from certame.vault.service import create_document
from dev.certificates import build_certificate_pdf
from dev.seed.accounts import SeedAccounts


class SampleDocument(NamedTuple):
    kind: str
    title: str
    age_days: int
    validity_days: int | None = None


FEDERAL = SampleDocument("federal", "Certidão federal", 129, 180)
STATE = SampleDocument("state", "Certidão estadual", 60, 180)
MUNICIPAL = SampleDocument("municipal", "Certidão municipal", 20, 90)
FGTS = SampleDocument("fgts", "FGTS (CRF)", 2, 29)
CNDT = SampleDocument("cndt", "CNDT", 26, 180)
BANKRUPTCY = SampleDocument("bankruptcy", "Certidão de falência", 5)
ARTICLES = SampleDocument("articles_of_association", "Contrato social", 900)
SICAF = SampleDocument("federal_registry", "Cadastro no SICAF", 100, 365)


def seed_vault(services: Services, accounts: SeedAccounts) -> None:
    samples_by_organization = {
        accounts.company: [
            FEDERAL,
            STATE,
            MUNICIPAL._replace(age_days=95),
            FGTS._replace(age_days=19),
            CNDT,
            ARTICLES,
            SICAF,
            SampleDocument("attestation", "Fornecimento de saneantes", 210),
            SampleDocument("attestation", "Fornecimento de descartáveis", 400),
        ],
        accounts.computer_client: [
            FEDERAL,
            STATE,
            MUNICIPAL,
            FGTS._replace(age_days=29),
            CNDT,
            BANKRUPTCY,
            ARTICLES,
        ],
        accounts.food_client: [FEDERAL._replace(age_days=168), STATE, FGTS, CNDT, ARTICLES],
        accounts.construction_client: [
            FEDERAL,
            FGTS._replace(age_days=33),
            CNDT._replace(age_days=175),
            BANKRUPTCY._replace(age_days=75),
            SampleDocument("attestation", "Reforma de escola municipal", 300),
        ],
        accounts.free_company: [FEDERAL, CNDT, ARTICLES],
    }
    for organization, samples in samples_by_organization.items():
        for sample in samples:
            _store_sample(services, organization, sample)


def _store_sample(services: Services, organization: Organization, sample: SampleDocument) -> None:
    issued_at = get_today() - timedelta(days=sample.age_days)
    expires_at = issued_at + timedelta(days=sample.validity_days) if sample.validity_days else None
    fields = DocumentRequest(
        type=TYPES_BY_SUBTYPE.get(sample.kind, sample.kind),
        subtype=sample.kind if sample.kind in TYPES_BY_SUBTYPE else None,
        title=sample.title,
        issued_at=issued_at,
        expires_at=expires_at,
    )
    content = build_certificate_pdf(
        sample.kind, issued_at, expires_at, organization.legal_name, organization.cnpj
    )
    with services.session_factory() as session:
        file = validate_file(BytesIO(content))
        create_document(session, services.settings, organization.id, fields, file)
        session.commit()
