from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from certame.core.clock import get_now
from certame.matching.models import MatchState
from certame.organizations.models import Member, MemberStatus, Organization, Role
from tests.factories import create_match, create_opportunity, create_rule
from tests.notice_factories import create_notice
from tests.responses import get_error
from tests.statements import record_statements

BOTUCATU_CODE = "3507506"
FEED_VISIT_ID = str(uuid4())


@pytest.fixture
def fetch_overview(client, owner):
    def fetch_overview(**params):
        response = client.get("/overview/matches", params=params, headers=owner.headers)
        return response.raise_for_status().json()

    return fetch_overview


@pytest.fixture
def list_ids(fetch_overview):
    return lambda **params: [match["notice_id"] for match in fetch_overview(**params)["items"]]


@pytest.fixture
def list_org_ids(fetch_overview):
    return lambda: [match["org_id"] for match in fetch_overview()["items"]]


@pytest.fixture
def shared_matches(session, owner, second_membership, add_match):
    """One tender that matches two organizations, best in the first."""
    return add_match(owner, "a", score=90), create_match(
        session, second_membership.org_id, "a", score=60
    )


@pytest.fixture
def post_view(client):
    def post_view(actor, match, visit_id=None):
        body = {"match_ids": [str(match.id)], "visit_id": visit_id}
        client.post("/matches/views", json=body, headers=actor.headers).raise_for_status()

    return post_view


@pytest.fixture
def mark_all_seen(client, owner, fetch_overview):
    def mark_all_seen(**body):
        body = {"as_of": fetch_overview()["as_of"]} | body
        return client.post("/overview/views", json=body, headers=owner.headers)

    return mark_all_seen


def get_counts(counts, name="match_count"):
    return [count[name] for count in counts]


def test_matches_of_all_organizations_are_sorted_by_score(
    owner, second_membership, add_match, list_ids
):
    add_match(owner, "low", score=55)
    add_match(second_membership, "middle", score=70)
    add_match(owner, "high", score=95)

    assert list_ids() == ["high", "middle", "low"]


def test_organization_of_another_user_is_omitted(owner, other_owner, add_match, fetch_overview):
    add_match(other_owner, "a")

    page = fetch_overview()

    assert page["items"] == []
    assert get_counts(page["counts"], "org_id") == [str(owner.org_id)]


def test_filter_by_a_foreign_organization_lists_nothing(owner, other_owner, add_match, list_ids):
    add_match(owner, "own")
    add_match(other_owner, "foreign")

    assert list_ids(org_id=str(other_owner.org_id)) == []


@pytest.mark.parametrize(
    "build_statement",
    [
        lambda actor: update(Organization).filter_by(id=actor.org_id).values(is_suspended=True),
        lambda actor: delete(Member).filter_by(id=actor.member_id),
        lambda actor: (
            update(Member).filter_by(id=actor.member_id).values(status=MemberStatus.INVITED)
        ),
    ],
    ids=["suspended", "removed", "invited"],
)
def test_unreadable_organization_is_omitted(
    session, owner, second_membership, add_match, fetch_overview, build_statement
):
    add_match(second_membership, "a")
    session.execute(build_statement(second_membership))

    page = fetch_overview()

    assert page["items"] == []
    assert get_counts(page["counts"], "org_id") == [str(owner.org_id)]


def test_viewer_reads_the_matches(add_client, add_match, list_ids):
    add_match(add_client(role=Role.VIEWER), "a")

    assert list_ids() == ["a"]


def test_shared_tender_has_each_organizations_score(
    owner, second_membership, shared_matches, fetch_overview
):
    assert [(match["org_id"], match["score"]) for match in fetch_overview()["items"]] == [
        (str(owner.org_id), 90),
        (str(second_membership.org_id), 60),
    ]


def test_distance_is_measured_from_each_organizations_origin(
    session, owner, second_membership, fetch_overview
):
    create_rule(session, second_membership.org_id, origin_municipality=BOTUCATU_CODE)
    notice = create_notice(session, municipality_code=BOTUCATU_CODE)
    create_match(session, owner.org_id, notice.id, score=90)
    create_match(session, second_membership.org_id, notice.id, score=60)

    assert [match["distance_km"] for match in fetch_overview()["items"]] == [None, 0]


def test_view_hides_the_tender_in_one_organization(
    owner, second_membership, shared_matches, post_view, list_org_ids
):
    post_view(owner, shared_matches[0])

    assert list_org_ids() == [str(second_membership.org_id)]


def test_card_hides_the_tender_in_one_organization(
    session, owner, second_membership, shared_matches, list_org_ids
):
    create_opportunity(session, second_membership.org_id, "a")

    assert list_org_ids() == [str(owner.org_id)]


def test_view_of_a_teammate_does_not_count(owner, analyst, add_match, post_view, list_ids):
    post_view(analyst, add_match(owner, "a"))

    assert list_ids() == ["a"]


@pytest.mark.parametrize("values", [{"state": MatchState.DISMISSED}, {"is_open": False}])
def test_match_outside_the_feed_is_omitted(owner, add_match, list_ids, values):
    add_match(owner, "a", **values)

    assert list_ids() == []


def test_match_past_its_deadline_is_omitted(owner, add_match, list_ids):
    add_match(owner, "a", closes_at=get_now() - timedelta(minutes=1))

    assert list_ids() == []


def test_view_after_as_of_keeps_the_match(owner, add_match, post_view, fetch_overview, list_ids):
    match = add_match(owner, "a")
    as_of = fetch_overview()["as_of"]

    post_view(owner, match)

    assert list_ids(as_of=as_of) == ["a"]


@pytest.mark.parametrize(
    ("visit_id", "expected_ids"), [(FEED_VISIT_ID, ["a"]), (str(uuid4()), [])], ids=["same", "next"]
)
def test_view_counts_only_after_its_feed_visit(
    owner, add_match, post_view, list_ids, visit_id, expected_ids
):
    post_view(owner, add_match(owner, "a"), FEED_VISIT_ID)

    assert list_ids(visit_id=visit_id) == expected_ids


def test_second_view_after_as_of_keeps_the_match(
    owner, add_match, post_view, fetch_overview, list_ids
):
    match = add_match(owner, "a")
    post_view(owner, match, FEED_VISIT_ID)
    as_of = fetch_overview(visit_id=FEED_VISIT_ID)["as_of"]

    post_view(owner, match)

    assert list_ids(as_of=as_of, visit_id=FEED_VISIT_ID) == ["a"]


def test_match_after_as_of_is_counted_but_not_listed(owner, add_match, fetch_overview):
    as_of = fetch_overview()["as_of"]
    add_match(owner, "a")

    page = fetch_overview(as_of=as_of)

    assert page["items"] == []
    assert page["counts"] == [{"org_id": str(owner.org_id), "match_count": 0, "later_count": 1}]


def test_seen_match_after_as_of_is_not_counted(owner, add_match, post_view, fetch_overview):
    as_of = fetch_overview()["as_of"]
    post_view(owner, add_match(owner, "a"))

    assert get_counts(fetch_overview(as_of=as_of)["counts"], "later_count") == [0]


def test_filter_keeps_the_counts_of_all_organizations(
    owner, second_membership, add_match, fetch_overview
):
    add_match(owner, "a")
    add_match(owner, "b")
    add_match(second_membership, "c")

    page = fetch_overview(org_id=str(second_membership.org_id))

    assert [match["notice_id"] for match in page["items"]] == ["c"]
    assert get_counts(page["counts"]) == [2, 1]


def test_next_page_continues_the_list(
    owner, second_membership, add_match, fetch_overview, list_ids
):
    add_match(owner, "a", score=90)
    add_match(second_membership, "b", score=80)
    add_match(owner, "c", score=70)

    page = fetch_overview(limit=2)

    assert list_ids(cursor=page["next_cursor"], as_of=page["as_of"]) == ["c"]


def test_statement_count_does_not_grow_with_organizations(
    engine, owner, add_client, add_match, fetch_overview
):
    def count_statements():
        with record_statements(engine) as statements:
            fetch_overview()
        return len(statements)

    add_match(owner, "a")
    initial_count = count_statements()
    for index in range(30):
        add_match(add_client(), f"notice-{index}")

    assert count_statements() == initial_count


def test_counts_omit_seen_matches(client, owner, second_membership, add_match, post_view):
    post_view(owner, add_match(owner, "a"))
    add_match(second_membership, "b")

    assert get_counts(client.get("/overview/counts", headers=owner.headers).json()["items"]) == [
        0,
        1,
    ]


def test_marking_all_covers_every_organization(shared_matches, mark_all_seen, list_ids):
    mark_all_seen()

    assert list_ids() == []


def test_marking_one_organization_leaves_the_others(
    owner, second_membership, shared_matches, mark_all_seen, list_org_ids
):
    mark_all_seen(org_id=str(second_membership.org_id))

    assert list_org_ids() == [str(owner.org_id)]


def test_marking_all_leaves_a_later_match(
    owner, add_match, fetch_overview, mark_all_seen, list_ids
):
    as_of = fetch_overview()["as_of"]
    add_match(owner, "a")

    mark_all_seen(as_of=as_of)

    assert list_ids() == ["a"]


def test_marking_a_foreign_organization_is_refused(other_owner, mark_all_seen):
    response = mark_all_seen(org_id=str(other_owner.org_id))

    assert get_error(response) == (404, "organization_not_found")
