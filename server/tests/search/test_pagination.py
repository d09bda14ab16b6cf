from datetime import UTC, datetime, timedelta

import pytest

from certame.core.clock import get_now
from certame.core.pagination import encode_cursor
from tests.notice_factories import create_notice
from tests.responses import get_error

# These fall on and around the edges of the scan's windows, and beyond the last one.
DAY_OFFSETS = [0.1, 0.6, 1, 1.5, 2, 3, 17, 17.5, 18, 19, 50, 81, 82, 83, 84, 200, 900]


@pytest.fixture(autouse=True, params=[0, 1000], ids=["common", "rare"])
def max_selective_notice_count(request, monkeypatch):
    monkeypatch.setattr("certame.search.planning.MAX_SELECTIVE_NOTICE_COUNT", request.param)
    monkeypatch.setattr("certame.search.scan.MAX_FEW_MATCH_COUNT", request.param)


@pytest.fixture
def list_all_ids(search):
    def read_pages(q, after_page=lambda: None, **params):
        notice_ids = []
        while True:
            page = search(q, **params)
            notice_ids += [item["id"] for item in page["items"]]
            if page["next_cursor"] is None:
                return notice_ids
            params["cursor"] = page["next_cursor"]
            after_page()

    return read_pages


@pytest.mark.parametrize("q", ["", "limpeza"])
@pytest.mark.parametrize("limit", [3, 20])
@pytest.mark.parametrize("order", ["newest", "relevance"])
def test_equal_notices_are_listed_once_newest_first(session, list_all_ids, q, limit, order):
    for days in DAY_OFFSETS:
        create_notice(session, id=str(days), published_at=get_now() - timedelta(days=days))

    assert list_all_ids(q, limit=limit, order=order) == [str(days) for days in DAY_OFFSETS]


@pytest.mark.parametrize("q", ["", "limpeza"])
@pytest.mark.parametrize("limit", [3, 20])
def test_deadline_order_lists_every_notice_once(session, list_all_ids, q, limit):
    for days in DAY_OFFSETS:
        create_notice(session, id=str(days), proposal_deadline=get_now() + timedelta(days=days))

    assert list_all_ids(q, order="deadline", limit=limit) == [str(days) for days in DAY_OFFSETS]


def test_count_covers_notices_of_any_age(session, client, viewer):
    for days in DAY_OFFSETS:
        create_notice(session, published_at=get_now() - timedelta(days=days))

    assert client.get("/notices/count?q=limpeza", headers=viewer.headers).json()["count"] == 17


def test_notices_published_at_the_same_instant_are_not_skipped(session, list_all_ids):
    published_at = get_now()
    for notice_id in "abcde":
        create_notice(session, id=notice_id, published_at=published_at)

    assert list_all_ids("limpeza", limit=2) == ["e", "d", "c", "b", "a"]


def test_notices_that_arrive_between_pages_shift_nothing(session, list_all_ids):
    for notice_id in "abcde":
        create_notice(session, id=notice_id)

    notice_ids = list_all_ids("limpeza", limit=2, after_page=lambda: create_notice(session))

    assert notice_ids == ["e", "d", "c", "b", "a"]


@pytest.mark.parametrize("limit", [1, 2, 20])
def test_deadline_order_ends_with_past_and_missing_deadlines(session, list_all_ids, limit):
    create_notice(session, id="upcoming")
    create_notice(session, id="distant", proposal_deadline=datetime(9999, 12, 31, tzinfo=UTC))
    create_notice(session, id="past", proposal_deadline=get_now() - timedelta(hours=1))
    create_notice(session, id="missing", proposal_deadline=None)

    notice_ids = list_all_ids("limpeza", order="deadline", limit=limit)

    assert notice_ids == ["upcoming", "distant", "missing", "past"]


def test_deadline_that_passes_between_pages_is_not_repeated(session, list_all_ids, time_machine):
    time_machine.move_to(get_now())
    for minutes in (1, 2, 3):
        deadline = get_now() + timedelta(minutes=minutes)
        create_notice(session, id=str(minutes), proposal_deadline=deadline)

    notice_ids = list_all_ids(
        "limpeza", order="deadline", limit=1, after_page=lambda: time_machine.shift(300)
    )

    assert notice_ids == ["1", "2", "3"]


@pytest.mark.parametrize(
    "cursor", ["abc", "ç", encode_cursor([1, 2]), encode_cursor([0, -1, 0, "a"])]
)
def test_malformed_cursor_is_refused(client, viewer, cursor):
    response = client.get("/notices", params={"cursor": cursor}, headers=viewer.headers)

    assert get_error(response) == (422, "invalid_cursor")
