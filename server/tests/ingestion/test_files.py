"""Files that a portal adds, replaces and removes."""

import pytest
from httpx import Response

from certame.core.clock import get_now
from certame.notice_events.processing import process_notice_events
from tests.alerts.factories import read_alerts
from tests.factories import create_match, create_opportunity
from tests.portal_payloads import (
    build_control_number,
    build_pncp_file,
    build_pncp_notice,
    list_change_events,
    load_notice,
    store_payloads,
)

EDITAL = build_pncp_file(1, dataPublicacaoPncp="2027-01-11T08:00:00")
ERRATA = build_pncp_file(2, titulo="Errata", dataPublicacaoPncp="2027-01-11T11:00:00")


@pytest.fixture
def publish_files(session, pncp, fetch_details, clock):
    """Return a function that lists `files` at the portal, and runs the jobs."""

    def publish_files(*files, notices=None):
        clock.shift(1)
        pncp.subresources["arquivos"] = list(files)
        updated_at = {"dataAtualizacaoGlobal": get_now().isoformat()}
        pncp.notices = [notice | updated_at for notice in notices or [build_pncp_notice()]]
        store_payloads(session, *pncp.notices)
        fetch_details()
        process_notice_events(session)
        session.commit()

    publish_files(EDITAL)
    return publish_files


@pytest.fixture
def card(session, owner, publish_files):
    return create_opportunity(session, owner.org_id, build_control_number())


def list_alerts(session):
    return [(alert.headline, alert.details, alert.attachment_id) for alert in read_alerts(session)]


def test_first_files_of_a_notice_are_no_event(session, publish_files):
    assert list_change_events(session) == []


def test_new_file_is_a_timeline_entry(client, owner, publish_files):
    publish_files(EDITAL, ERRATA)

    event = client.get(f"/notices/{build_control_number()}", headers=owner.headers).json()[
        "events"
    ][-1]

    assert (event["type"], event["detail"], event["attachment_id"]) == ("file_added", "Errata", "2")


def test_new_file_of_a_boarded_tender_raises_one_alert_that_opens_it(session, card, publish_files):
    for _ in range(2):
        publish_files(EDITAL, ERRATA)

    assert list_alerts(session) == [("Novo arquivo", "Errata", "2")]


@pytest.mark.parametrize(
    ("files", "attachment_id"),
    [
        ([EDITAL | {"statusAtivo": False}, ERRATA | {"titulo": "Edital"}], "2"),
        ([EDITAL | {"dataPublicacaoPncp": "2027-01-11T11:00:00"}], "1"),
    ],
    ids=["new-number", "same-number"],
)
def test_replaced_file_raises_one_alert(session, card, publish_files, files, attachment_id):
    publish_files(*files)

    assert list_alerts(session) == [("Arquivo substituído", "Edital", attachment_id)]


def test_files_published_together_share_one_alert(session, card, publish_files):
    publish_files(EDITAL, ERRATA, build_pncp_file(3, titulo="Anexo I"))

    assert list_alerts(session) == [("Novos arquivos", "Errata, Anexo I", None)]


def test_challenge_file_raises_only_the_challenge_alert(session, card, publish_files):
    publish_files(EDITAL, ERRATA | {"titulo": "Impugnação Alfa"})

    assert list_alerts(session) == [("Edital impugnado", "Município de Botucatu", "2")]


def test_ruling_on_a_challenge_is_a_new_file(session, card, publish_files):
    challenge = ERRATA | {"titulo": "Impugnação Alfa"}
    publish_files(EDITAL, challenge)

    publish_files(EDITAL, challenge, build_pncp_file(3, titulo="Decisão da impugnação"))

    assert ("Novo arquivo", "Decisão da impugnação", "3") in list_alerts(session)


def test_file_that_both_records_of_a_tender_publish_alerts_once(session, card, publish_files):
    duplicates = [
        build_pncp_notice(),
        build_pncp_notice(2, numeroCompra="1", valorTotalEstimado=1000),
    ]
    publish_files(EDITAL, notices=duplicates)

    publish_files(EDITAL, ERRATA, notices=duplicates)

    assert list_alerts(session) == [("Novo arquivo", "Errata", "2")]


def test_timeline_has_the_new_file_of_an_unlisted_record(session, client, owner, publish_files):
    duplicates = [
        build_pncp_notice(),
        build_pncp_notice(2, numeroCompra="1", valorTotalEstimado=1000),
    ]
    publish_files(EDITAL, notices=duplicates)

    publish_files(EDITAL, ERRATA, notices=duplicates[1:])

    notice = client.get(f"/notices/{build_control_number()}", headers=owner.headers).json()
    event = notice["events"][-1]
    assert (notice["id"], event["notice_id"]) == (build_control_number(1), build_control_number(2))


def test_new_file_of_a_tender_that_is_only_matched_raises_no_alert(session, owner, publish_files):
    create_match(session, owner.org_id, build_control_number())

    publish_files(EDITAL, ERRATA)

    assert list_alerts(session) == []


def test_renamed_file_is_not_new(session, card, publish_files):
    publish_files(EDITAL | {"titulo": "Edital 12/2027"})

    assert list_change_events(session) == []


def test_inactive_file_leaves_the_list_even_when_it_is_the_last(session, publish_files):
    publish_files(EDITAL | {"statusAtivo": False})

    assert load_notice(session).attachments == []


def test_one_empty_answer_removes_no_file(session, pncp, publish_files):
    responses = [Response(200, json=[]), Response(204), Response(200, json=[EDITAL])]
    pncp.subresource_route.side_effect = responses

    publish_files()

    assert [file["id"] for file in load_notice(session).attachments] == ["1"]
