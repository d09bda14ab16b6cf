from datetime import datetime
from decimal import Decimal

import pytest

from certame.notices.models import NoticeStatus, SmallBusinessBenefit
from tests.notice_factories import create_notice


@pytest.mark.parametrize(
    ("params", "column", "matching_value", "other_value"),
    [
        ({"uf": ["mg", "RJ"]}, "uf", "MG", "SP"),
        ({"modality": [8, 9]}, "modality_code", 8, 6),
        ({"portal": "Licitações-e"}, "portal", "Licitações-e", "PNCP"),
        ({"min_value": "5000"}, "estimated_value", Decimal("5000"), Decimal("4999.99")),
        ({"min_value": "5000"}, "estimated_value", Decimal("3E+12"), None),
        ({"max_value": "5000"}, "estimated_value", Decimal("5000"), Decimal("5000.01")),
        ({"max_value": "5000"}, "estimated_value", Decimal("0.50"), None),
        ({"min_value": "50", "max_value": "51"}, "estimated_value", Decimal("51"), Decimal("52")),
        (
            {"is_small_business_only": True},
            "small_business_benefit",
            SmallBusinessBenefit.PARTIAL,
            None,
        ),
        ({"is_price_registration": True}, "is_price_registration", True, False),
        ({"is_price_registration": False}, "is_price_registration", False, True),
    ],
)
def test_filter_keeps_only_matching_notices(
    session, search_ids, params, column, matching_value, other_value
):
    create_notice(session, id="expected", **{column: matching_value})
    create_notice(session, **{column: other_value})

    assert search_ids("limpeza", **params) == ["expected"]


@pytest.mark.parametrize("status", list(NoticeStatus))
def test_every_status_can_be_filtered(session, search_ids, status):
    for notice_status in NoticeStatus:
        create_notice(session, id=notice_status.value, status=notice_status)

    assert search_ids(status=status.value) == [status.value]


def test_every_status_is_listed_without_a_filter(session, search_ids):
    for status in NoticeStatus:
        create_notice(session, status=status)

    assert len(search_ids("limpeza")) == 6


def test_filter_follows_a_change_of_status(session, search_ids):
    notice = create_notice(session, id="a")
    notice.status = NoticeStatus.REVOKED

    assert (search_ids(status="open"), search_ids(status="revoked")) == ([], ["a"])


def test_deadline_range_covers_whole_brasilia_days(session, search_ids):
    for local_time in ("03-09T23:59", "03-10T00:00", "03-11T23:59", "03-12T00:00"):
        deadline = datetime.fromisoformat(f"2027-{local_time}-03:00")
        create_notice(session, id=local_time, proposal_deadline=deadline)

    notice_ids = search_ids(deadline_from="2027-03-10", deadline_to="2027-03-11")

    assert sorted(notice_ids) == ["03-10T00:00", "03-11T23:59"]


@pytest.mark.parametrize("last_day", ["2027-03-11", "2027-09-30"])
def test_deadline_range_covers_notices_published_long_before_it(session, search_ids, last_day):
    for year, local_time in [
        (2026, "2027-03-10T09:00"),
        (2025, f"{last_day}T23:59"),
        (2024, "2027-03-10T00:00"),
        (2023, "2027-03-09T23:59"),
    ]:
        create_notice(
            session,
            id=str(year),
            published_at=datetime.fromisoformat(f"{year}-06-01T09:00-03:00"),
            proposal_deadline=datetime.fromisoformat(f"{local_time}-03:00"),
        )

    notice_ids = search_ids(deadline_from="2027-03-10", deadline_to=last_day)

    assert notice_ids == ["2026", "2025", "2024"]


def test_deadline_range_lists_and_counts_a_notice_published_after_it(
    client, session, viewer, search
):
    deadline = datetime.fromisoformat("2026-03-10T09:00-03:00")
    for day in ("03-01", "03-11", "06-01"):
        published_at = datetime.fromisoformat(f"2026-{day}T09:00-03:00")
        create_notice(session, id=day, published_at=published_at, proposal_deadline=deadline)
    params = {"deadline_to": "2026-03-11"}

    first_page = search(**params, limit=1)
    second_page = search(**params, cursor=first_page["next_cursor"])

    notice_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert notice_ids == ["06-01", "03-11", "03-01"]
    assert client.get("/notices/count", params=params, headers=viewer.headers).json()["count"] == 3


@pytest.mark.parametrize(
    "params",
    [
        {"uf": "São Paulo"},
        {"status": "aberta"},
        {"min_value": "-1"},
        {"max_value": "1e400"},
        {"modality": 10**20},
        {"deadline_to": "9999-12-31"},
        {"portal": "a\x00"},
        {"limit": 101},
        {"min_value": "2", "max_value": "1"},
        {"deadline_from": "2027-03-02", "deadline_to": "2027-03-01"},
    ],
)
def test_invalid_filter_is_refused_with_its_name(client, viewer, params):
    response = client.get("/notices", params=params, headers=viewer.headers)

    assert response.status_code == 422
    assert next(iter(params)) in response.json()["detail"]


def test_count_applies_text_and_filters(session, client, viewer):
    for uf in ("SP", "SP", "MG"):
        create_notice(session, uf=uf)
    create_notice(session, object="Pneus")

    response = client.get("/notices/count?q=limpeza&uf=SP", headers=viewer.headers)

    assert response.json() == {"count": 2, "is_capped": False}


def test_count_stops_at_the_cap(session, client, viewer, monkeypatch):
    monkeypatch.setattr("certame.search.service.MAX_COUNT", 2)
    for _ in range(3):
        create_notice(session)

    response = client.get("/notices/count", headers=viewer.headers)

    assert response.json() == {"count": 2, "is_capped": True}


def test_filter_options_name_modalities_and_portals(client, viewer):
    options = client.get("/notices/filter-options", headers=viewer.headers).json()

    assert options["modalities"][0] == {"code": 6, "label": "Pregão eletrônico"}
    assert "Compras.gov.br" in options["portals"]
