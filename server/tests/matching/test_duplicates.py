import pytest

from tests.board_requests import post_card
from tests.factories import create_rule


@pytest.fixture
def rule(session, owner):
    return create_rule(session, owner.org_id, keywords=["limpeza"])


@pytest.fixture
def first_record(rule, add_notice, run_matching):
    notice = add_notice(id="first")
    run_matching()
    return notice


@pytest.fixture
def replace_listed_record(first_record, add_notice):
    def replace_listed_record():
        first_record.is_match_pending = True
        add_notice(id="second", tender_id=first_record.tender_id)

    return replace_listed_record


@pytest.fixture
def dismiss_first_record(client, owner, first_record, fetch_feed):
    path = f"/matches/{fetch_feed()[0]['id']}"
    return lambda: client.patch(path, json={"state": "dismissed"}, headers=owner.headers)


def test_unlisted_record_is_neither_shown_nor_alerted(
    first_record, add_notice, run_matching, fetch_scores, list_alerted_ids
):
    add_notice(id="second", tender_id=first_record.tender_id, is_listed=False)

    run_matching()

    assert fetch_scores() == {"first": 100}
    assert list_alerted_ids() == ["first"]


def test_match_follows_the_listed_record_without_a_second_alert(
    replace_listed_record, run_matching, fetch_scores, list_alerted_ids
):
    replace_listed_record()

    run_matching()

    assert fetch_scores() == {"second": 100}
    assert list_alerted_ids() == ["first"]


def test_dismissal_follows_the_listed_record(
    dismiss_first_record, replace_listed_record, run_matching, fetch_scores
):
    dismiss_first_record()
    replace_listed_record()

    run_matching()

    assert fetch_scores() == {}
    assert fetch_scores(filter="dismissed") == {"second": 100}


def test_dismissal_holds_when_a_rule_is_saved_before_the_worker_runs(
    client, owner, rule, dismiss_first_record, replace_listed_record, fetch_scores
):
    dismiss_first_record()
    replace_listed_record()

    client.put(f"/rules/{rule.id}", json={"keywords": ["material"]}, headers=owner.headers)

    assert fetch_scores() == {}


def test_pursuing_an_unlisted_record_takes_the_tender_out_of_the_feed(
    client, owner, first_record, add_notice, fetch_scores
):
    add_notice(id="second", tender_id=first_record.tender_id, is_listed=False)

    post_card(client, owner, "second")

    assert fetch_scores() == {}
