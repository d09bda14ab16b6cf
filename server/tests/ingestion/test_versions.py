"""Which of a portal's statements replace the stored ones."""

from datetime import timedelta

import pytest

from certame.ingestion.connectors import compras_gov_records, pcp_records
from tests.portal_payloads import (
    NOW,
    build_compras_gov_notice,
    build_pcp_notice,
    build_pncp_notice,
    build_pncp_update,
    list_change_events,
    list_notices,
    load_notice,
    store_payloads,
)

FUTURE_TIMES = ["2027-01-11T13:00:00", "2028-01-11T12:00:00"]


@pytest.mark.parametrize("value", [0, None])
def test_withdrawn_value_disappears(session, value):
    store_payloads(session, build_pncp_notice())

    store_payloads(session, build_pncp_update(valorTotalEstimado=value))

    assert load_notice(session).estimated_value is None


@pytest.mark.parametrize("deadline", [None, "0001-01-01T00:00:00"])
def test_withdrawn_deadline_disappears_with_its_challenge_deadline(session, deadline):
    store_payloads(session, build_pncp_notice())

    store_payloads(session, build_pncp_update(dataEncerramentoProposta=deadline))

    notice = load_notice(session)
    assert (notice.proposal_deadline, notice.challenge_deadline) == (None, None)
    assert [event.type for event in list_change_events(session)] == ["deadline_changed"]


def test_deadline_withdrawn_from_pcp_disappears(session):
    for fields in ({}, {"dataHoraFinalPropostas": None}):
        store_payloads(session, build_pcp_notice(**fields), parse_record=pcp_records.parse_notice)

    assert list_notices(session)[0].proposal_deadline is None


def test_absent_value_and_deadline_overwrite_nothing(session):
    store_payloads(session, build_pncp_notice())
    partial_copy = build_pncp_update()
    del partial_copy["valorTotalEstimado"], partial_copy["dataEncerramentoProposta"]

    store_payloads(session, partial_copy)

    notice = load_notice(session)
    assert (notice.estimated_value, notice.proposal_deadline.day) == (1000, 27)


def test_absent_deadline_of_a_renamed_field_overwrites_nothing(session):
    partial_copy = build_compras_gov_notice()
    del partial_copy["dataEncerramentoPropostaPncp"]

    for payload in (build_compras_gov_notice(), partial_copy):
        store_payloads(session, payload, parse_record=compras_gov_records.parse_notice)

    assert load_notice(session).proposal_deadline.day == 27


@pytest.mark.parametrize("future_time", FUTURE_TIMES)
def test_record_stamped_in_the_future_takes_a_later_change(session, clock, future_time):
    store_payloads(session, build_pncp_notice(dataAtualizacaoGlobal=future_time))
    clock.shift(timedelta(hours=2))

    store_payloads(
        session, build_pncp_update(dataAtualizacaoGlobal="2027-01-11T12:30:00", situacaoCompraId=4)
    )

    assert load_notice(session).status == "suspended"


def test_future_time_that_is_already_stored_supersedes_nothing(session):
    store_payloads(session, build_pncp_notice())
    load_notice(session).source_updated_at = NOW + timedelta(days=365)
    session.commit()

    store_payloads(session, build_pncp_update(situacaoCompraId=4))

    assert load_notice(session).status == "suspended"


@pytest.mark.parametrize("future_time", FUTURE_TIMES)
def test_change_follows_a_future_record_of_the_same_batch(session, future_time):
    future_record = build_pncp_notice(dataAtualizacaoGlobal=future_time)

    store_payloads(session, future_record, build_pncp_update(situacaoCompraId=4))

    assert load_notice(session).status == "suspended"


def test_future_record_is_applied_once(session):
    store_payloads(session, build_pncp_notice())
    update = build_pncp_notice(dataAtualizacaoGlobal=FUTURE_TIMES[1], situacaoCompraId=4)

    assert [store_payloads(session, update) for _ in range(2)] == [1, 0]
