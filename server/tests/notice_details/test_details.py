from datetime import UTC, datetime
from decimal import Decimal
from urllib.parse import quote

import pytest

from certame.notices.models import NoticeEvent, NoticeEventType, NoticeItem, SmallBusinessBenefit
from tests.factories import save_row
from tests.notice_factories import create_duplicate, create_notice
from tests.responses import get_error

NOTICE_ID = "46634101000115-1-000116/2027"


@pytest.mark.parametrize("path_id", [NOTICE_ID, quote(NOTICE_ID, safe="")])
def test_slash_in_the_id_may_be_encoded_or_not(session, client, viewer, path_id):
    create_notice(session, id=NOTICE_ID)

    assert client.get(f"/notices/{path_id}", headers=viewer.headers).json()["id"] == NOTICE_ID


def test_detail_has_object_value_and_challenge_deadline(session, client, viewer):
    notice = create_notice(session, challenge_deadline=datetime(2027, 1, 14, 2, 59, tzinfo=UTC))

    detail = client.get(f"/notices/{notice.id}", headers=viewer.headers).json()

    assert detail["object"] == "Aquisição de materiais de limpeza"
    assert detail["estimated_value"] == "100000.00"
    assert detail["challenge_deadline"] == "2027-01-14T02:59:00Z"


def test_events_are_listed_oldest_first(session, client, viewer):
    notice = create_notice(session)
    for day, event_type in ((6, NoticeEventType.CHALLENGE), (2, NoticeEventType.PUBLISHED)):
        at = datetime(2027, 1, day, tzinfo=UTC)
        save_row(session, NoticeEvent(notice_id=notice.id, type=event_type, at=at))

    events = client.get(f"/notices/{notice.id}", headers=viewer.headers).json()["events"]

    assert [event["type"] for event in events] == ["published", "challenge"]


def test_detail_names_the_other_records_of_the_tender(session, client, viewer):
    create_notice(session, id=NOTICE_ID)
    create_duplicate(session, NOTICE_ID, id="copy", portal="BNC")

    detail = client.get(f"/notices/{NOTICE_ID}", headers=viewer.headers).json()

    assert detail["duplicates"] == [
        {"id": "copy", "portal": "BNC", "status": "open", "source_url": None}
    ]


@pytest.mark.parametrize("suffix", ["", "/items"])
def test_unknown_notice_is_not_found(client, viewer, suffix):
    response = client.get(f"/notices/{NOTICE_ID}{suffix}", headers=viewer.headers)

    assert get_error(response) == (404, "notice_not_found")


def test_items_are_paged_in_number_order(session, client, viewer):
    path = f"/notices/{create_notice(session, ['Balde', 'Rodo', 'Pano']).id}/items"

    first_page = client.get(path, params={"limit": 2}, headers=viewer.headers).json()
    cursor = first_page["next_cursor"]
    last_page = client.get(path, params={"cursor": cursor}, headers=viewer.headers).json()

    assert [item["description"] for item in first_page["items"]] == ["Balde", "Rodo"]
    assert [item["description"] for item in last_page["items"]] == ["Pano"]
    assert last_page["next_cursor"] is None


def test_item_has_values_and_small_business_benefit(session, client, viewer):
    notice = create_notice(session)
    item = NoticeItem(
        notice_id=notice.id,
        number=4,
        description="Balde",
        quantity=Decimal("200"),
        unit="Unidade",
        unit_value=Decimal("12.50"),
        total_value=Decimal("2500.00"),
        small_business_benefit=SmallBusinessBenefit.EXCLUSIVE,
    )
    save_row(session, item)

    page = client.get(f"/notices/{notice.id}/items", headers=viewer.headers).json()

    assert page["items"] == [
        {
            "number": 4,
            "description": "Balde",
            "quantity": "200",
            "unit": "Unidade",
            "unit_value": "12.50",
            "total_value": "2500.00",
            "small_business_benefit": "exclusive",
            "is_cancelled": False,
            "outcome": None,
            "winners": [],
        }
    ]
