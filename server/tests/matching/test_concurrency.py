"""Batches, changes of rule and rescores overlap, without waiting and without a missed match."""

from contextlib import contextmanager
from functools import partial

import pytest
from sqlalchemy import select, update

from certame.alerts.models import Alert, PushDelivery
from certame.matching import rescore, rules, service
from certame.matching.jobs import match_notices, rescore_organizations
from certame.matching.schemas import RuleRequest
from certame.matching.scorer import Scorer
from certame.matching.store import replace_matches
from certame.notices.models import Notice
from certame.organizations.models import Organization
from certame.organizations.service import request_rescore
from tests.alerts.factories import create_device
from tests.factories import create_match, create_rule, list_matched_notice_ids
from tests.faults.synchronization import run_across_commit

BACKLOG_TIME = "2026-01-01T00:00Z"


@pytest.fixture
def run_backlog_batch(services):
    def run_backlog_batch():
        with services.session_factory.begin() as batch_session:
            service.match_backlog(batch_session, services.ai, services.session_factory)

    return run_backlog_batch


@pytest.fixture
def run_open_batch(services):
    """Return a context manager that runs a batch, and commits it on exit."""

    @contextmanager
    def run_open_batch():
        with services.session_factory.begin() as batch_session:
            service.match_pending_notices(batch_session, services.ai)
            yield batch_session

    return run_open_batch


@pytest.fixture
def run_after_scoring(monkeypatch):
    """Return a function that makes the next scoring call `action` before it returns."""

    def run_after_scoring(action):
        score_index = Scorer.score_index

        def score_then_act(*arguments):
            candidates = list(score_index(*arguments))
            monkeypatch.setattr(Scorer, "score_index", score_index)
            action()
            return candidates

        monkeypatch.setattr(Scorer, "score_index", score_then_act)

    return run_after_scoring


def test_rule_is_saved_while_a_batch_runs(session, add_notice, post_rule, run_open_batch):
    add_notice(id="matched", is_match_pending=False)
    add_notice(id="in-batch")

    with run_open_batch():
        post_rule(keywords=["limpeza"])

    assert list_matched_notice_ids(session) == ["matched"]


def test_worker_adds_the_notices_of_that_batch(
    services, session, add_notice, post_rule, run_open_batch
):
    add_notice(id="in-batch")
    batch_session = services.session_factory()
    service.match_pending_notices(batch_session, services.ai)
    post_rule(keywords=["limpeza"])

    run_across_commit(batch_session, partial(rescore_organizations, services))

    assert list_matched_notice_ids(session) == ["in-batch"]


def test_notice_stored_while_a_rule_is_being_saved_alerts(
    services, owner, add_notice, list_alerted_ids
):
    with services.session_factory.begin() as rule_session:
        rules.create_rule(
            rule_session, services.ai, owner.org_id, RuleRequest(keywords=["limpeza"])
        )
        add_notice(id="a")
        match_notices(services)

    rescore_organizations(services)

    assert list_alerted_ids() == ["a"]


def test_worker_removes_what_a_batch_matched_with_the_earlier_rule(
    client, session, owner, add_notice, run_matching, run_after_scoring
):
    path = f"/rules/{create_rule(session, owner.org_id, keywords=['limpeza']).id}"
    add_notice(id="a")
    edit = {"keywords": ["pneu"]}
    run_after_scoring(lambda: client.patch(path, json=edit, headers=owner.headers))

    run_matching()

    assert list_matched_notice_ids(session) == []


@pytest.mark.parametrize("model_name", ["rule", "organization"])
def test_batch_succeeds_during_a_deletion(
    services,
    session,
    owner,
    other_owner,
    add_notice,
    list_alerted_ids,
    run_after_scoring,
    model_name,
):
    rule = create_rule(session, owner.org_id, keywords=["limpeza"])
    create_rule(session, other_owner.org_id, keywords=["limpeza"])
    add_notice(id="a")

    def delete_row():
        session.delete(rule if model_name == "rule" else session.get(Organization, owner.org_id))
        session.commit()

    run_after_scoring(delete_row)
    match_notices(services)

    assert list_alerted_ids() == ["a"]


def test_rescore_keeps_a_match_that_a_batch_made_meanwhile(
    services, session, owner, add_notice, run_after_scoring
):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    unchanged = add_notice(id="unchanged", is_match_pending=False)
    add_notice(id="changed", object="Pneus", is_match_pending=False)
    create_match(session, owner.org_id, "changed")
    request_rescore(session, owner.org_id)
    session.commit()

    def change_and_match_notice():
        changes = {"object": unchanged.object, "search_vector": unchanged.search_vector}
        session.execute(
            update(Notice).filter_by(id="changed").values(is_match_pending=True, **changes)
        )
        session.commit()
        match_notices(services)

    run_after_scoring(change_and_match_notice)

    rescore_organizations(services)

    assert list_matched_notice_ids(session) == ["changed", "unchanged"]


def test_rescore_stays_requested_if_ingestion_held_a_notice(services, session, owner, add_notice):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    add_notice(id="a", is_match_pending=False)
    request_rescore(session, owner.org_id)
    session.commit()

    with services.session_factory.begin() as ingestion_session:
        ingestion_session.execute(update(Notice).values(number="2/2027"))
        rescore_organizations(services)

    assert session.scalar(select(Organization.is_rescore_pending)) is True


def test_second_batch_does_not_wait_for_the_first(
    services, session, owner, add_notice, list_alerted_ids, run_open_batch
):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    add_notice(id="first")

    with run_open_batch():
        add_notice(id="second")
        match_notices(services)
        assert list_alerted_ids() == ["second"]


def test_request_scores_only_the_newest_notices_of_a_broad_rule(
    session, add_notice, post_rule, monkeypatch
):
    monkeypatch.setattr(rescore, "MAX_REQUEST_NOTICE_COUNT", 1)
    add_notice(id="older", published_at="2026-01-01T00:00Z", is_match_pending=False)
    add_notice(id="newer", is_match_pending=False)

    post_rule()

    assert list_matched_notice_ids(session) == ["newer"]


def test_worker_completes_a_broad_rule_without_an_alert(
    session, add_notice, post_rule, run_matching, list_alerted_ids, monkeypatch
):
    monkeypatch.setattr(rescore, "MAX_REQUEST_NOTICE_COUNT", 1)
    for notice_id in "ab":
        add_notice(id=notice_id, is_match_pending=False)
    post_rule(keywords=["limpeza"])

    run_matching()

    assert (list_matched_notice_ids(session), list_alerted_ids()) == (["a", "b"], [])


def test_new_notice_is_matched_while_the_backlog_is_scored(
    services, session, owner, add_notice, list_alerted_ids, run_after_scoring, run_backlog_batch
):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    add_notice(id="backlog", fetched_at=BACKLOG_TIME)
    add_notice(id="new")
    alerted_ids = []
    run_after_scoring(lambda: (match_notices(services), alerted_ids.extend(list_alerted_ids())))

    run_backlog_batch()

    assert (alerted_ids, list_alerted_ids()) == (["new"], ["backlog", "new"])


def test_only_the_pushes_of_the_backlog_are_marked(session, owner, add_notice, run_matching):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    create_device(session, owner)
    add_notice(id="backlog", fetched_at=BACKLOG_TIME)
    add_notice(id="new")

    run_matching()

    rows = session.execute(select(Alert.target_id, PushDelivery.is_backlog).join(PushDelivery))
    assert dict(rows.all()) == {"backlog": True, "new": False}


def test_notice_changed_while_the_backlog_is_scored_stays_pending(
    session, owner, add_notice, list_alerted_ids, run_after_scoring, run_backlog_batch
):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    for notice_id in ("changed", "unchanged"):
        add_notice(id=notice_id, fetched_at=BACKLOG_TIME)

    def change_notice():
        session.get(Notice, "changed", with_for_update={"nowait": True}).object = "Pneus"
        session.commit()

    run_after_scoring(change_notice)
    run_backlog_batch()

    assert session.scalars(select(Notice.id).where(Notice.is_match_pending)).all() == ["changed"]
    assert list_alerted_ids() == ["unchanged"]


def test_two_workers_score_different_parts_of_the_backlog(
    session, owner, add_notice, list_alerted_ids, run_after_scoring, run_backlog_batch, monkeypatch
):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    create_rule(session, owner.org_id, keywords=["limpeza"])
    for notice_id in "abcd":
        add_notice(id=notice_id, fetched_at=BACKLOG_TIME)
    run_after_scoring(run_backlog_batch)

    run_backlog_batch()

    assert list_alerted_ids() == ["a", "b", "c", "d"]


@pytest.mark.parametrize("module", [service, rescore], ids=["backlog", "rescore"])
def test_matches_are_stored_with_few_notices_locked(
    services, session, owner, add_notice, run_backlog_batch, monkeypatch, module
):
    create_rule(session, owner.org_id, keywords=["limpeza"])
    request_rescore(session, owner.org_id)
    for notice_id in "abc":
        add_notice(id=notice_id, fetched_at=BACKLOG_TIME, is_match_pending=module is service)
    unlocked_counts = []

    def count_then_replace(*arguments):
        with services.session_factory() as other_session:
            unlocked_ids = select(Notice.id).with_for_update(skip_locked=True)
            unlocked_counts.append(len(other_session.scalars(unlocked_ids).all()))
        return replace_matches(*arguments)

    monkeypatch.setattr(module, "TRANSACTION_NOTICE_COUNT", 1)
    monkeypatch.setattr(module, "replace_matches", count_then_replace)
    run_backlog_batch()
    rescore_organizations(services)

    assert unlocked_counts == [2, 2, 2]
    assert list_matched_notice_ids(session) == ["a", "b", "c"]


def test_rescore_keeps_the_match_of_a_notice_that_arrives_meanwhile(
    services, session, owner, add_notice, run_after_scoring
):
    add_notice(id="stored", is_match_pending=False)
    create_rule(session, owner.org_id, keywords=["limpeza"])
    request_rescore(session, owner.org_id)
    session.commit()
    run_after_scoring(lambda: (add_notice(id="new"), match_notices(services)))

    rescore_organizations(services)

    assert list_matched_notice_ids(session) == ["new", "stored"]
