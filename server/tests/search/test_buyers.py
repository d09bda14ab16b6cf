import pytest

from tests.notice_factories import create_notice
from tests.responses import get_error

EBSERH = {"agency": "Empresa Brasileira de Serviços Hospitalares", "agency_cnpj": "15126437000143"}


@pytest.fixture
def notices(session):
    create_notice(session, id="botucatu", agency_cnpj="46634101000115")
    create_notice(session, id="bauru", municipality="Bauru", municipality_code="3506003")
    for notice_id, code in (("Dourados", "5003702"), ("Niterói", "3303302")):
        create_notice(
            session,
            id=notice_id,
            unit_name=f"Hospital Universitário de {notice_id}",
            municipality=notice_id,
            municipality_code=code,
            **EBSERH,
        )


@pytest.mark.usefixtures("notices")
@pytest.mark.parametrize("q", ["", "limpeza"])
@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"municipality": ["3506003", "Niterói/RJ"]}, ["Niterói", "bauru"]),
        ({"origin_municipality": "3507506", "radius_km": 100}, ["bauru", "botucatu"]),
        ({"origin_municipality": "3507506", "radius_km": 50}, ["botucatu"]),
        ({"agency_cnpj": "15.126.437/0001-43"}, ["Niterói", "Dourados"]),
        (
            {"agency_cnpj": "15126437000143", "unit_name": "Hospital Universitário de Dourados"},
            ["Dourados"],
        ),
    ],
)
def test_buyer_and_place_filters(search_ids, q, filters, expected):
    assert search_ids(q, **filters) == expected


@pytest.mark.parametrize(
    "filters",
    [{"radius_km": 100}, {"unit_name": "Unidade"}, {"agency_cnpj": "123"}, {"municipality": "0"}],
)
def test_incomplete_filter_is_refused(client, viewer, filters):
    response = client.get("/notices", params=filters, headers=viewer.headers)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.usefixtures("notices")
@pytest.mark.parametrize(
    ("typed_text", "expected"),
    [
        ("prefeitura de botuc", [("46634101000115", None)]),
        ("46.634.101/0001-15", [("46634101000115", None)]),
        (
            "ebserh dourados",
            [("15126437000143", None), ("15126437000143", "Hospital Universitário de Dourados")],
        ),
        ("limpeza", []),
        ("", []),
    ],
)
def test_lookup_offers_the_agency_and_its_units(client, viewer, typed_text, expected):
    response = client.get("/notices/buyers", params={"q": typed_text}, headers=viewer.headers)

    buyers = response.json()["items"]
    assert [(buyer["agency_cnpj"], buyer["unit_name"]) for buyer in buyers] == expected


@pytest.mark.usefixtures("notices")
def test_lookup_lists_the_unit_with_most_notices_first(session, client, viewer):
    create_notice(
        session,
        unit_name="Hospital Universitário de Niterói",
        municipality="Niterói",
        municipality_code="3303302",
        **EBSERH,
    )

    response = client.get("/notices/buyers", params={"q": "ebserh"}, headers=viewer.headers)

    assert [buyer["unit_name"] for buyer in response.json()["items"]] == [
        None,
        "Hospital Universitário de Niterói",
        "Hospital Universitário de Dourados",
    ]
