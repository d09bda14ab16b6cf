from datetime import date

import pytest

from certame.awards.links import build_source_url
from certame.awards.models import AwardSource
from tests.result_payloads import (
    OTHER_SUPPLIER,
    build_pncp_result,
    build_researched_price,
    list_awards,
    store_price_payloads,
    store_result_payloads,
)


def test_researched_price_has_its_pack_size_brand_and_buyer(session):
    store_price_payloads(session, build_researched_price())

    [award] = list_awards(session)
    assert (award.unit, award.pack_size, award.pack_unit) == ("FRASCO", 500, "ML")
    assert (award.brand, award.catalog_code, award.is_service) == ("Espuma", "226698", False)
    assert (award.purchase_id, award.modality_code) == (None, 6)
    assert (award.municipality, award.result_date) == ("Botucatu", date(2027, 1, 8))
    assert build_source_url(award).endswith("/acompanhamento-compra?compra=09862490500012027")


def test_capacity_of_zero_is_no_pack_size(session):
    store_price_payloads(session, build_researched_price(capacidadeUnidadeFornecimento=0))

    [award] = list_awards(session)
    assert (award.pack_size, award.pack_unit) == (None, None)


def test_researched_discount_is_a_discount_item(session):
    store_price_payloads(session, build_researched_price(percentualMaiorDesconto=8))

    [award] = list_awards(session)
    assert (award.price_caveat, award.discount_rate) == ("discount_item", 0.08)


def test_price_read_twice_counts_once(session):
    store_price_payloads(session, build_researched_price(), build_researched_price())

    assert store_price_payloads(session, build_researched_price()) == 0
    assert len(list_awards(session)) == 1


def test_price_completes_the_same_award_of_a_purchase(session):
    store_result_payloads(session, build_pncp_result())

    store_price_payloads(session, build_researched_price())

    [award] = list_awards(session)
    assert (award.source, award.brand, award.pack_size) == ("pncp", "Espuma", 500)


def test_id_of_the_purchase_identifies_an_award_whatever_its_date(session):
    origin_url = "https://cnetmobile.estaleiro.serpro.gov.br/compras?compra=09862490500012027"
    store_result_payloads(session, build_pncp_result(), notice={"linkSistemaOrigem": origin_url})

    store_price_payloads(session, build_researched_price(dataResultado="2026-01-08"))

    assert len(list_awards(session)) == 1


def test_result_replaces_the_same_researched_price_and_keeps_its_id(session):
    store_price_payloads(session, build_researched_price())
    award_id = list_awards(session)[0].id

    store_result_payloads(session, build_pncp_result())

    [award] = list_awards(session)
    assert (award.id, award.source, award.brand, award.item_number) == (
        award_id,
        "pncp",
        "Espuma",
        1,
    )


def test_result_read_again_keeps_what_price_research_added(session):
    store_result_payloads(session, build_pncp_result())
    store_price_payloads(session, build_researched_price())

    assert store_result_payloads(session, build_pncp_result()) == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"niFornecedor": OTHER_SUPPLIER["niFornecedor"]},
        {"codigoItemCatalogo": 111111},
        {"municipio": "BAURU"},
        {"quantidade": 11},
        {"dataResultado": "2026-01-08"},
    ],
)
def test_equal_price_of_another_award_counts_separately(session, fields):
    store_result_payloads(session, build_pncp_result(), item={"catalogoCodigoItem": "226698"})

    store_price_payloads(session, build_researched_price(**fields))

    assert len(list_awards(session)) == 2


@pytest.mark.parametrize(
    "sources",
    [(AwardSource.PNCP, AwardSource.COMPRAS_GOV), (AwardSource.COMPRAS_GOV, AwardSource.PNCP)],
)
def test_pncp_prevails_over_its_copy_in_either_order(session, sources):
    prices = {AwardSource.PNCP: 2, AwardSource.COMPRAS_GOV: 2.2}

    for source in sources:
        result = build_pncp_result(valorUnitarioHomologado=prices[source])
        store_result_payloads(session, result, source=source)

    assert [(award.source, award.unit_price) for award in list_awards(session)] == [("pncp", 2)]


def test_price_of_a_cancelled_result_is_not_stored(session):
    store_result_payloads(session, build_pncp_result(situacaoCompraItemResultadoId=2))

    store_price_payloads(session, build_researched_price())

    assert list_awards(session) == []


def test_price_of_a_result_that_left_the_portal_is_not_stored(session):
    store_result_payloads(session, build_pncp_result())
    store_result_payloads(session)

    store_price_payloads(session, build_researched_price())

    assert list_awards(session) == []


def test_cancelled_result_deletes_its_researched_price(session):
    store_price_payloads(session, build_researched_price())

    store_result_payloads(session, build_pncp_result(situacaoCompraItemResultadoId=2))

    assert list_awards(session) == []


def test_cancelled_result_keeps_an_equal_price_of_another_supplier(session):
    store_price_payloads(session, build_researched_price())

    cancelled = build_pncp_result(situacaoCompraItemResultadoId=2, **OTHER_SUPPLIER)
    store_result_payloads(session, cancelled)

    assert len(list_awards(session)) == 1
