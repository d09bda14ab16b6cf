from decimal import Decimal

import pytest

from certame.board.models import Stage
from certame.organizations.models import Organization
from certame.outcomes.jobs import create_jobs
from certame.outcomes.service import describe_outcome
from tests.factories import create_opportunity
from tests.outcomes.results import ALL_LOST, CANCELLED, OWN_CNPJ, build_result

WON = "Sua empresa venceu: confirme"
LOST = "Outro fornecedor venceu: confirme"
CHANGED = "O resultado mudou"
NEW_VALUE = "Valor homologado diferente do cartão"


@pytest.fixture
def publish_and_list_alerts(client, services, owner, card, publish_item_results):
    """Return a function that publishes results, runs the job and returns the new headlines."""
    seen_ids = set()

    def publish_and_list_alerts(*results):
        publish_item_results(*results)
        for job in create_jobs(services):
            job.run()
        alerts = client.get("/alerts", headers=owner.headers).json()["items"]
        headlines = [alert["headline"] for alert in alerts if alert["id"] not in seen_ids]
        seen_ids.update(alert["id"] for alert in alerts)
        return headlines

    return publish_and_list_alerts


def confirm_award(card, value):
    card.stage, card.awarded_value = Stage.AWARDED, Decimal(value)


def test_win_alerts_the_team(client, analyst, card, publish_and_list_alerts):
    assert publish_and_list_alerts(build_result(1, OWN_CNPJ)) == [WON]

    [alert] = client.get("/alerts", headers=analyst.headers).json()["items"]
    assert alert["opportunity_id"] == str(card.id)


def test_win_does_not_move_the_card(card, publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ))

    assert card.stage == Stage.SUBMITTED


def test_card_whose_outcome_raises_blocks_no_other_alert(
    session, other_owner, notice, publish_and_list_alerts, monkeypatch
):
    failing_card = create_opportunity(session, other_owner.org_id, notice.id)

    def describe_or_raise(session, card):
        if card.id == failing_card.id:
            raise ArithmeticError
        return describe_outcome(session, card)

    monkeypatch.setattr("certame.outcomes.alerts.describe_outcome", describe_or_raise)

    assert publish_and_list_alerts(build_result(1, OWN_CNPJ)) == [WON]


def test_later_items_of_a_win_raise_no_second_alert(publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ))

    assert publish_and_list_alerts(build_result(2, OWN_CNPJ), build_result(3)) == []


def test_loss_alerts_when_the_last_item_is_decided(publish_and_list_alerts):
    assert publish_and_list_alerts(build_result(1), build_result(2)) == []
    assert publish_and_list_alerts(build_result(3)) == [LOST]


def test_card_that_made_no_bid_gets_no_loss_alert(card, publish_and_list_alerts):
    card.stage = Stage.MONITORING

    assert publish_and_list_alerts(*ALL_LOST) == []


def test_card_that_already_agrees_gets_no_alert(card, publish_and_list_alerts):
    confirm_award(card, 900)

    assert (
        publish_and_list_alerts(build_result(1, OWN_CNPJ), build_result(2), build_result(3)) == []
    )


def test_lost_card_that_wins_after_all_is_alerted(card, publish_and_list_alerts):
    publish_and_list_alerts(*ALL_LOST)
    card.stage = Stage.LOST

    assert publish_and_list_alerts(build_result(1, **CANCELLED), build_result(1, OWN_CNPJ)) == [WON]


def test_win_that_goes_to_another_supplier_is_alerted(card, publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ), build_result(2), build_result(3))
    confirm_award(card, 900)

    assert publish_and_list_alerts(build_result(1)) == [CHANGED]


def test_cancelled_win_is_alerted(publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ))

    assert publish_and_list_alerts(build_result(1, OWN_CNPJ, **CANCELLED)) == [CHANGED]


def test_cancelled_win_is_shown_as_withdrawn(client, owner, card, publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ))

    publish_and_list_alerts(build_result(1, OWN_CNPJ, **CANCELLED))

    outcome = client.get(f"/opportunities/{card.id}/outcome", headers=owner.headers).json()
    assert outcome["is_withdrawn"] is True


def test_final_value_of_a_confirmed_card_is_alerted_once(card, publish_and_list_alerts):
    publish_and_list_alerts(build_result(1, OWN_CNPJ))
    confirm_award(card, 900)

    assert publish_and_list_alerts(build_result(2, OWN_CNPJ)) == []
    assert publish_and_list_alerts(build_result(3)) == [NEW_VALUE]
    assert publish_and_list_alerts(build_result(3, price="8.00")) == []


def test_each_organization_gets_its_own_alert(
    client, session, other_owner, notice, publish_and_list_alerts
):
    session.get_one(Organization, other_owner.org_id).cnpj = "45723174000110"
    create_opportunity(session, other_owner.org_id, notice.id, stage=Stage.SUBMITTED)

    publish_and_list_alerts(build_result(1, OWN_CNPJ), build_result(2), build_result(3))

    [alert] = client.get("/alerts", headers=other_owner.headers).json()["items"]
    assert alert["headline"] == LOST
