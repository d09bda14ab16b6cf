from io import BytesIO
from zipfile import ZipFile

import pypdfium2
import pytest

from certame.core.text import fold_accents
from certame.organizations.models import Organization
from certame.proposals.anonymity import IdentityFilter
from certame.proposals.models import CompanyProfile
from certame.proposals.parties import Bidder
from tests.pdf_reading import count_images, read_text
from tests.proposals.api_calls import (
    PROFILE,
    edit_profile,
    edit_terms,
    get_resource,
    read_proposal,
    upload_logo,
)
from tests.sheet_factories import create_line

IDENTIFIERS = (
    *("alvorada", "brilhante", "11.222.333", "paineiras", "avare", "3000-1234", "example.com"),
    *("marina", "123.456.789", "12345-6", "loja"),
)


@pytest.fixture
def identified_card(client, session, owner, card):
    """A card that names its bidder in every text that a user can type."""
    edit_profile(client, owner, **PROFILE)
    upload_logo(client, owner)
    description = "Sabão Brilhante, da ALVORADA HIGIENE LTDA., CNPJ 11.222.333/0001-81"
    create_line(session, card.id, 1, description=description, brand="Brilhante", model="Alvorada 5")
    edit_terms(
        client,
        owner,
        card,
        delivery_term="Frota própria da Alvorada",
        payment_term="Depósito na conta 12345-6",
        remarks="Retirada em nossa loja",
    )
    return card


def find_identifiers(text):
    return [identifier for identifier in IDENTIFIERS if identifier in fold_accents(text)]


def create_filter(legal_name, **profile_values):
    organization = Organization(legal_name=legal_name, cnpj="11222333000181")
    return IdentityFilter(Bidder(organization, CompanyProfile(**profile_values)))


def test_named_proposal_has_every_identifier(client, owner, identified_card):
    assert find_identifiers(read_proposal(client, owner, identified_card)) == list(IDENTIFIERS)


def test_anonymous_pdf_identifies_nobody(client, owner, identified_card):
    response = get_resource(client, owner, identified_card, "proposal", anonymous=True)

    with pypdfium2.PdfDocument(response.content) as document:
        metadata = document.get_metadata_dict()
    assert find_identifiers(f"{read_text(response.content)} {metadata} {response.headers}") == []
    assert count_images(response.content) == 0


def test_anonymous_spreadsheet_identifies_nobody(client, owner, identified_card):
    response = get_resource(
        client, owner, identified_card, "proposal", format="xlsx", anonymous=True
    )

    archive = ZipFile(BytesIO(response.content))
    assert [name for name in archive.namelist() if "media" in name] == []
    parts = [archive.read(name).decode() for name in archive.namelist()]
    assert find_identifiers(f"{parts} {response.headers}") == []


def test_own_brand_is_replaced_and_another_is_kept(client, session, owner, card):
    create_line(session, card.id, 1, brand="Alvorada", model="X1")
    create_line(session, card.id, 2, brand="Ypê")

    text = read_proposal(client, owner, card, "xlsx", anonymous=True)

    assert "1 Papel toalha Marca própria / X1" in text
    assert "2 Papel toalha Ypê" in text


@pytest.mark.parametrize("own_brands", ["Neve Pura", "Lumi, neve pura", "Lumi e NEVE-PURA"])
def test_brand_listed_in_the_profile_is_replaced(client, session, owner, card, own_brands):
    edit_profile(client, owner, own_brands=own_brands)
    create_line(session, card.id, 1, description="Papel Neve Pura", brand="NevePura")

    text = read_proposal(client, owner, card, "xlsx", anonymous=True)

    assert "1 Papel [omitido] Marca própria" in text


def test_overview_reports_what_is_replaced(client, owner, identified_card):
    overview = get_resource(client, owner, identified_card, "proposal/overview").json()

    assert overview["versions"][0]["own_brand_item_count"] == 1
    assert overview["identifying_terms"] == ["delivery_term", "payment_term", "remarks"]


@pytest.mark.parametrize(
    ("legal_name", "brand"),
    [
        ("Alvorada Higiene Ltda", "ALVORADA"),
        ("Alvorada Higiene Ltda", "AlvoradaMax 500"),
        ("Comercial Ipê de Papéis Ltda - ME", "Ipe Premium"),
        ("Indústria Santa Clara S.A.", "Santa Clara"),
        ("Indústria Santa Clara S.A.", "SantaClara"),
        ("J. R. Distribuidora Ltda", "JR"),
        ("12.345.678 Joana Prado", "Joana Doces"),
        ("Silva & Prado Ltda", "Prado"),
        ("Distribuidora Brasil Ltda", "Distribuidora Brasil"),
    ],
)
def test_brand_identifies_its_company(legal_name, brand):
    assert create_filter(legal_name).is_identifying(brand)


@pytest.mark.parametrize(
    ("legal_name", "brand"),
    [
        ("Alvorada Higiene Ltda", "Santher Higiene"),
        ("Alvorada Higiene Ltda", ""),
        ("Indústria Santa Clara S.A.", "Santa Maria"),
        ("Comercial Ipê de Papéis Ltda", "Ipec"),
        ("J. R. Distribuidora Ltda", "Johnson"),
        ("12.345.678 Joana Prado", "12 V"),
        ("Distribuidora Brasil Ltda", "Bombril"),
    ],
)
def test_brand_of_another_company_does_not_identify(legal_name, brand):
    assert not create_filter(legal_name).is_identifying(brand)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Feito por Alvorada-Higiene.", "Feito por [omitido]."),
        ("Ligue (14) 3000-1234", "Ligue ([omitido]"),
        ("CNPJ 11222333000181", "CNPJ [omitido]"),
        ("Escola Alvorada, kit de higiene", "Escola Alvorada, kit de higiene"),
    ],
)
def test_description_loses_only_whole_identifiers(text, expected):
    assert create_filter("Alvorada Higiene Ltda", phone="1430001234").redact_text(text) == expected
