from datetime import UTC, datetime

import pytest

from certame.board.models import Stage
from certame.notices.models import Notice
from certame.organizations.models import Organization, OrganizationSize
from tests.factories import create_opportunity
from tests.notice_factories import create_notice
from tests.pdf_reading import read_pages, read_text
from tests.proposals.api_calls import (
    PROFILE,
    confirm_declaration,
    edit_profile,
    get_resource,
    list_declarations,
)
from tests.responses import get_error

CONDITIONAL_KINDS = {"small_business", "contract_limit", "simples_nacional", "cooperative"}
SMALL_BUSINESS_KINDS = {"small_business", "contract_limit"}


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(datetime(2027, 6, 15, 12, tzinfo=UTC), tick=False)


def list_conditional_kinds(client, actor, card):
    return list_declarations(client, actor, card).keys() & CONDITIONAL_KINDS


def download_declarations(client, actor, card):
    return get_resource(client, actor, card, "declarations/file")


@pytest.mark.parametrize(
    ("size", "profile", "expected_kinds"),
    [
        ("small", {}, SMALL_BUSINESS_KINDS),
        ("micro", {"tax_regime": "mei"}, {*SMALL_BUSINESS_KINDS, "simples_nacional"}),
        ("small", {"tax_regime": "presumed_profit"}, SMALL_BUSINESS_KINDS),
        ("small", {"is_cooperative": True}, {"cooperative"}),
        ("medium", {"tax_regime": "simples_nacional"}, set()),
        ("large", {}, set()),
    ],
)
def test_offer_follows_the_company(client, session, owner, card, size, profile, expected_kinds):
    session.get(Organization, owner.org_id).size = OrganizationSize(size)
    edit_profile(client, owner, **profile)

    assert list_conditional_kinds(client, owner, card) == expected_kinds


@pytest.mark.parametrize(
    ("awarded_value", "year", "is_price_registration", "expected_kinds"),
    [
        (4_800_001, 2027, False, set()),
        (4_800_000, 2027, False, SMALL_BUSINESS_KINDS),
        (4_800_001, 2026, False, SMALL_BUSINESS_KINDS),
        (4_800_001, 2027, True, SMALL_BUSINESS_KINDS),
    ],
)
def test_contracts_of_this_year_above_the_limit_end_the_small_business_offer(
    client, session, owner, card, awarded_value, year, is_price_registration, expected_kinds
):
    create_opportunity(
        session,
        owner.org_id,
        create_notice(session, is_price_registration=is_price_registration).id,
        stage=Stage.AWARDED,
        awarded_value=awarded_value,
        stage_changed_at=datetime(year, 3, 1, tzinfo=UTC),
    )

    assert list_conditional_kinds(client, owner, card) == expected_kinds


def test_false_declaration_cannot_be_confirmed(client, owner, card):
    response = confirm_declaration(client, owner, card, "cooperative", text="É cooperativa.")

    assert get_error(response) == (409, "declaration_false")


def test_text_that_the_user_did_not_read_cannot_be_confirmed(client, owner, card):
    read_text = list_declarations(client, owner, card)["minors"]["text"]
    edit_profile(client, owner, employs_apprentices=True)

    response = confirm_declaration(client, owner, card, "minors", text=read_text)

    assert get_error(response) == (409, "declaration_changed")


def test_confirmation_lapses_when_its_text_changes(client, owner, card):
    confirm_declaration(client, owner, card, "minors")

    edit_profile(client, owner, employs_apprentices=True)

    declaration = list_declarations(client, owner, card)["minors"]
    assert declaration["confirmed_at"] is None
    assert "com a ressalva de que emprega menor na condição de aprendiz" in declaration["text"]


def test_confirmed_declaration_that_became_false_is_not_printed(client, session, owner, card):
    confirm_declaration(client, owner, card, "small_business")
    session.get(Organization, owner.org_id).size = OrganizationSize.LARGE

    response = download_declarations(client, owner, card)

    assert get_error(response) == (409, "no_confirmed_declaration")


def test_second_confirmation_keeps_the_first_author(client, owner, analyst, card):
    confirm_declaration(client, owner, card, "minors")
    expected = list_declarations(client, owner, card)

    confirm_declaration(client, analyst, card, "minors")

    assert list_declarations(client, owner, card) == expected


def test_file_has_only_the_confirmed_declarations(client, owner, card):
    for kind in ("job_quotas", "forced_labor"):
        confirm_declaration(client, owner, card, kind)
    client.delete(f"/opportunities/{card.id}/declarations/forced_labor", headers=owner.headers)

    text = read_text(download_declarations(client, owner, card).content)

    assert "que: 1. Reserva de cargos. Cumpre as exigências" in text
    assert "(Lei nº 14.133/2021, art. 63, IV). 15 de junho de 2027." in text


def test_file_names_the_company_its_representative_and_the_tender(client, owner, card):
    edit_profile(client, owner, **PROFILE)
    confirm_declaration(client, owner, card, "minors")

    text = read_text(download_declarations(client, owner, card).content)

    assert "Alvorada Higiene Ltda, inscrita no CNPJ sob o nº 11.222.333/0001-81" in text
    assert "por seu representante legal, Marina Duarte, Sócia, CPF 123.456.789-09" in text
    assert "Licitação: Pregão eletrônico nº 10/2027" in text


def test_site_declaration_has_its_own_page_for_the_technical_lead(client, owner, card):
    for kind in ("minors", "site_knowledge"):
        confirm_declaration(client, owner, card, kind)

    pages = read_pages(download_declarations(client, owner, card).content)

    assert ["Responsável técnico" in page for page in pages] == [False, True]


def test_no_declaration_cites_the_repealed_law(client, owner, card):
    edit_profile(client, owner, **PROFILE)

    assert "8.666" not in str(list_declarations(client, owner, card))


def test_state_company_tender_gets_no_citation_of_lei_14133(client, session, owner, card):
    session.query(Notice).update({"is_state_company": True})

    assert "14.133" not in str(list_declarations(client, owner, card))
