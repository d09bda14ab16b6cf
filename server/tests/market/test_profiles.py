from datetime import date, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from certame.awards.models import PriceCaveat
from certame.core.clock import get_now
from certame.market import summaries
from certame.market.models import MarketVersion, Win
from certame.notices.models import NoticeStatus
from tests.award_factories import create_award
from tests.factories import create_rule
from tests.notice_factories import create_notice
from tests.responses import get_error

SUPPLIER_PATH = "/suppliers/11444777000161"
BUYER_CNPJ = "46634101000115"
BUYER_PATH = f"/buyers/{BUYER_CNPJ}"
UBERLANDIA = {
    "buyer_cnpj": "18431312000115",
    "buyer_name": "Município de Uberlândia",
    "uf": "MG",
    "municipality": "Uberlândia",
}
TIRE_DEALER = {"supplier_cnpj": "45723174000110", "supplier_name": "Rodasul Pneus Ltda"}


def list_values(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]


def list_names(page):
    return [party["name"] for party in page["items"]]


def test_supplier_page_ranks_what_it_wins_where_and_from_whom(session, fetch_json):
    create_award(session, description="DETERGENTE neutro 500 ml", purchase_id="p1", item_number=1)
    create_award(session, description="Detergente, 5 litros", purchase_id="p1", item_number=2)
    create_award(session, description="Papel A4, resma", unit_price=Decimal(25), **UBERLANDIA)

    profile = fetch_json(SUPPLIER_PATH)

    assert list_values([profile], "award_count", "purchase_count", "buyer_count") == [(3, 2, 2)]
    assert profile["total_value"] == "2900.00"
    assert list_values(profile["products"], "name", "award_count", "total_value") == [
        ("Papel A4", 1, "2500.00"),
        ("Detergente", 2, "400.00"),
    ]
    assert profile["trades"][1]["name"] == "Material de limpeza e higiene"
    assert list_values(profile["states"], "uf", "purchase_count") == [("MG", 1), ("SP", 1)]
    assert list_values(profile["buyers"], "cnpj", "name") == [
        ("18431312000115", "Município de Uberlândia"),
        (BUYER_CNPJ, "Município de Botucatu"),
    ]


def test_usual_discount_is_the_median_of_the_awards_that_have_one(session, fetch_json):
    for discount_rate in (0.1, 0.2, 0.9, None):
        create_award(session, discount_rate=discount_rate)

    profile = fetch_json(SUPPLIER_PATH)

    assert (profile["usual_discount"], profile["discount_award_count"]) == (0.2, 3)


def test_two_discounts_give_no_usual_discount(session, fetch_json):
    create_award(session, discount_rate=0.1)
    create_award(session, discount_rate=0.2)

    assert fetch_json(SUPPLIER_PATH)["usual_discount"] is None


def test_implausible_price_adds_no_value(session, fetch_json):
    create_award(session)
    create_award(session, unit_price=Decimal(9000), price_caveat=PriceCaveat.IMPLAUSIBLE_PRICE)

    assert fetch_json(SUPPLIER_PATH)["total_value"] == "200.00"


def test_branches_share_one_page(session, fetch_json):
    create_award(session)
    create_award(session, supplier_cnpj="11444777000242")

    assert fetch_json("/suppliers/11444777000323")["award_count"] == 2


def test_own_company_is_marked(session, fetch_json):
    create_award(session, supplier_cnpj="11222333000262")

    assert fetch_json("/suppliers/11222333000181")["is_own"] is True


def test_corrected_award_moves_to_its_new_supplier(session, fetch_json, run_jobs):
    create_award(session)
    award = create_award(session)
    run_jobs()

    award.supplier_cnpj = TIRE_DEALER["supplier_cnpj"]

    assert fetch_json(SUPPLIER_PATH)["award_count"] == 1
    assert fetch_json("/suppliers/45723174000110")["award_count"] == 1


def test_supplier_whose_only_award_is_cancelled_has_no_page(
    client, session, owner, fetch_json, run_jobs
):
    award = create_award(session)
    run_jobs()

    session.delete(award)
    run_jobs()

    response = client.get(SUPPLIER_PATH, headers=owner.headers)
    assert get_error(response) == (404, "supplier_not_found")


def test_large_summary_is_refreshed_once_an_hour(
    session, fetch_json, run_jobs, running_clock, monkeypatch
):
    monkeypatch.setattr(summaries, "LARGE_AWARD_COUNT", 1)
    create_award(session)
    run_jobs()
    create_award(session)
    assert fetch_json(SUPPLIER_PATH)["award_count"] == 1

    running_clock.shift(timedelta(minutes=61))

    assert fetch_json(SUPPLIER_PATH)["award_count"] == 2


def test_new_taxonomy_classifies_the_awards_again(session, run_jobs):
    create_award(session)
    run_jobs()
    session.execute(update(Win).values(sector_id="renamed"))
    session.execute(update(MarketVersion).values(classification_version="0-old"))

    run_jobs()

    assert session.scalars(select(Win.sector_id)).all() == ["cleaning_products"]


def test_buyer_page_ranks_winners_and_omits_natural_persons(session, fetch_json):
    create_award(session)
    create_award(session, supplier_cnpj=None, supplier_name="Só Nome Ltda", quantity=Decimal(500))
    create_award(session, supplier_cnpj=None, supplier_name=None)

    profile = fetch_json(BUYER_PATH)

    assert list_values([profile], "award_count", "supplier_count", "uf") == [(3, 2, "SP")]
    assert list_values(profile["suppliers"], "cnpj", "name") == [
        (None, "Só Nome Ltda"),
        ("11444777000161", "Limpa Bem Comércio Ltda"),
    ]


def test_buyer_without_awards_shows_its_open_tenders_by_deadline(session, fetch_json):
    later = create_notice(session, agency_cnpj=BUYER_CNPJ)
    deadline = get_now() + timedelta(days=1)
    sooner = create_notice(session, agency_cnpj=BUYER_CNPJ, proposal_deadline=deadline)
    create_notice(session, agency_cnpj=BUYER_CNPJ, status=NoticeStatus.REVOKED)
    create_notice(session, agency_cnpj=UBERLANDIA["buyer_cnpj"])

    profile = fetch_json(BUYER_PATH)

    assert (profile["name"], profile["award_count"]) == ("Município de Botucatu", 0)
    assert profile["open_tender_count"] == 2
    assert [notice["id"] for notice in profile["open_tenders"]] == [sooner.id, later.id]


@pytest.mark.parametrize("path", [SUPPLIER_PATH, BUYER_PATH])
def test_awards_are_paged_from_the_latest(session, fetch_json, path):
    for day in (2, 3, 1):
        create_award(session, result_date=date(2026, 5, day))

    first_page = fetch_json(f"{path}/awards", limit=2)
    second_page = fetch_json(f"{path}/awards", cursor=first_page["next_cursor"])

    awards = first_page["items"] + second_page["items"]
    assert [award["awarded_on"] for award in awards] == ["2026-05-03", "2026-05-02", "2026-05-01"]


@pytest.mark.parametrize(
    "query", ["limpa", "LIMPA BEM comerc", "11.444.777/0001-61", "11444777000242", "11.444"]
)
def test_supplier_is_found_as_typed(session, fetch_json, query):
    create_award(session)
    create_award(session, **TIRE_DEALER)

    assert list_names(fetch_json("/suppliers", q=query)) == ["Limpa Bem Comércio Ltda"]


@pytest.mark.parametrize(
    "query", ["prefeitura de uberl", "uberlandia m", "Uberlandia MG", "18.431.312/0001-15"]
)
def test_buyer_is_found_as_typed(session, fetch_json, query):
    create_award(session)
    create_award(session, **UBERLANDIA)

    assert list_names(fetch_json("/buyers", q=query)) == ["Município de Uberlândia"]


def test_search_operators_are_plain_text(session, fetch_json):
    create_award(session)

    assert list_names(fetch_json("/suppliers", q="!( ' & :*")) == []


def test_blank_search_lists_the_leaders_of_the_trade_and_region(session, owner, fetch_json):
    create_rule(session, owner.org_id, keywords=["material de limpeza"], municipalities=["3507506"])
    create_award(session)
    create_award(session, description="Pneu 175/70 R13", **TIRE_DEALER)
    create_award(session, supplier_cnpj="19131243000197", **UBERLANDIA)

    assert list_values(fetch_json("/suppliers")["items"], "cnpj", "trade_name") == [
        ("11444777000161", "Material de limpeza e higiene")
    ]


@pytest.mark.parametrize(
    "path",
    [
        *("/suppliers", SUPPLIER_PATH, f"{SUPPLIER_PATH}/awards"),
        *("/buyers", BUYER_PATH, f"{BUYER_PATH}/awards"),
        *("/expiring-contracts", "/notices/1/competitors"),
    ],
)
def test_free_tier_is_refused(client, owner, path):
    assert get_error(client.get(path, headers=owner.headers)) == (402, "premium_required")
