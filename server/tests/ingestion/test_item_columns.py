"""What prices, price sheets and outcomes read of an item."""

import pytest

from certame.ingestion.connectors import pcp_records
from certame.ingestion.connectors.pncp_records import parse_item
from certame.ingestion.detail_store import store_details
from certame.ingestion.records import ItemRecord, NoticeDetails
from certame.notices.models import NoticeItem
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    store_payloads,
)


@pytest.mark.parametrize(
    ("status_code", "has_result", "expected_outcome"),
    [
        (1, False, None),
        (1, True, "awarded"),
        (2, True, "awarded"),
        (4, False, "deserted"),
        (5, True, "failed"),
    ],
)
def test_outcome_follows_the_status_before_the_result(status_code, has_result, expected_outcome):
    item = parse_item(build_pncp_item(situacaoCompraItem=status_code, temResultado=has_result))

    assert item.outcome == expected_outcome


@pytest.mark.parametrize(
    ("code", "catalog", "expected_code"),
    [("226698", {"id": 1}, "226698"), ("226698", {"id": 2}, None), ("N/A", None, None)],
)
def test_only_a_code_of_the_federal_catalog_is_kept(code, catalog, expected_code):
    item = parse_item(build_pncp_item(catalogoCodigoItem=code, catalogo=catalog))

    assert item.catalog_code == expected_code


def test_lot_of_pcp_gives_its_number_to_its_items():
    lot = {"itens": [{"codigo": 1, "descricao": "Peças", "tipoJulgamento": "Maior Desconto"}]}

    [item] = pcp_records.parse_lot(lot, 2)

    assert (item.lot_number, item.is_highest_discount) == (2, True)


def test_item_keeps_the_lot_that_another_portal_stated(session):
    store_payloads(session, build_pncp_notice())
    notice_id = build_control_number()

    for item in (ItemRecord(1, "Sabão", lot_number=3), ItemRecord(1, "Sabão em pó")):
        store_details(session, {notice_id: NoticeDetails(items=[item])})

    stored_item = session.get(NoticeItem, (notice_id, 1))
    assert (stored_item.description, stored_item.lot_number) == ("Sabão em pó", 3)
