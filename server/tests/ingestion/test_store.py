from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select, update

from certame.ingestion.store import close_expired_notices
from certame.notices.models import Notice, NoticeEvent
from tests.portal_payloads import (
    NOW,
    build_pncp_notice,
    build_pncp_update,
    list_change_events,
    list_notices,
    load_notice,
    store_payloads,
)
from tests.statements import record_statements


def test_new_notice_has_a_published_event_at_its_publication_time(session):
    store_payloads(session, build_pncp_notice())

    assert session.execute(select(NoticeEvent.type, NoticeEvent.at)).all() == [
        ("published", datetime(2027, 1, 11, 11, tzinfo=UTC))
    ]


@pytest.mark.parametrize(
    ("value", "expected"),
    [(0, None), (0.01, Decimal("0.01")), (77_840_000_000, Decimal("77840000000"))],
)
def test_only_a_zero_estimate_is_stored_as_null(session, value, expected):
    store_payloads(session, build_pncp_notice(valorTotalEstimado=value))

    assert load_notice(session).estimated_value == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "open"),
        ({"situacaoCompraId": 2}, "revoked"),
        ({"situacaoCompraId": 3}, "revoked"),
        ({"situacaoCompraId": 4}, "suspended"),
        ({"valorTotalHomologado": 900}, "awarded"),
        ({"valorTotalHomologado": 900, "modalidadeId": 12}, "open"),
        ({"dataEncerramentoProposta": "2026-12-01T09:00:00"}, "closed"),
        ({"tipoInstrumentoConvocatorioCodigo": 3}, "closed"),
        ({"dataEncerramentoProposta": None, "modalidadeId": 8}, "closed"),
        ({"dataEncerramentoProposta": None, "modalidadeId": 9}, "closed"),
        ({"dataEncerramentoProposta": None}, "open"),
        ({"dataEncerramentoProposta": None, "dataPublicacaoPncp": "2026-10-01"}, "closed"),
    ],
)
def test_status_is_derived(session, fields, expected):
    store_payloads(session, build_pncp_notice(**fields))

    assert load_notice(session).status == expected


def test_notice_without_an_object_is_titled_by_modality_and_number(session):
    store_payloads(session, build_pncp_notice(objetoCompra=" "))

    assert load_notice(session).title == "Pregão eletrônico 1/2027"


def test_reordered_json_keys_change_nothing(session, clock):
    store_payloads(session, build_pncp_notice())
    clock.shift(timedelta(hours=1))

    changed_count = store_payloads(session, dict(reversed(build_pncp_notice().items())))

    assert (changed_count, load_notice(session).fetched_at) == (0, NOW)
    assert list_change_events(session) == []


def test_older_version_changes_nothing(session):
    store_payloads(session, build_pncp_update(situacaoCompraId=4))

    store_payloads(session, build_pncp_notice())

    assert (load_notice(session).status, list_change_events(session)) == ("suspended", [])


def test_another_copy_of_the_stored_version_only_fills_gaps(session):
    store_payloads(session, build_pncp_notice(valorTotalEstimado=0))

    store_payloads(session, build_pncp_notice(situacaoCompraId=4))

    notice = load_notice(session)
    assert (notice.estimated_value, notice.status) == (1000, "open")


def test_newest_version_in_a_batch_is_stored(session):
    store_payloads(session, build_pncp_update(situacaoCompraId=4), build_pncp_notice())

    assert load_notice(session).status == "suspended"


def test_partial_record_preserves_existing_fields(session):
    store_payloads(session, build_pncp_notice(srp=True, usuarioNome="BLL Compras"))

    store_payloads(session, build_pncp_update(srp=None, unidadeOrgao=None))

    notice = load_notice(session)
    assert (notice.is_price_registration, notice.portal) == (True, "BLL Compras")
    assert notice.uf == "SP"


def test_deadline_that_reopens_a_notice_is_one_event(session):
    store_payloads(session, build_pncp_notice(dataEncerramentoProposta="2027-01-11T09:00:00"))

    store_payloads(session, build_pncp_update())

    [change] = list_change_events(session)
    assert change.previous_deadline == datetime(2027, 1, 11, 12, tzinfo=UTC)
    assert change.new_deadline == datetime(2027, 1, 27, 12, tzinfo=UTC)
    assert (change.is_processed, load_notice(session).status) == (False, "open")


@pytest.mark.parametrize(
    ("previous_code", "fields", "expected"),
    [
        (1, {"situacaoCompraId": 4}, ("suspended", "open", "suspended")),
        (4, {"situacaoCompraId": 1}, ("resumed", "suspended", "open")),
        (1, {"situacaoCompraId": 2}, ("revoked", "open", "revoked")),
        (1, {"situacaoCompraId": 3}, ("annulled", "open", "revoked")),
        (1, {"valorTotalHomologado": 900}, ("awarded", "open", "awarded")),
    ],
)
def test_status_change_is_one_event_with_its_reason(session, previous_code, fields, expected):
    store_payloads(session, build_pncp_notice(situacaoCompraId=previous_code))

    store_payloads(session, build_pncp_update(**fields))

    [change] = list_change_events(session)
    assert (change.detail, change.previous_status, change.new_status) == expected


@pytest.mark.parametrize(
    ("fields", "is_match_pending", "is_classified"),
    [
        ({}, False, True),
        ({"valorTotalEstimado": 5}, True, True),
        ({"situacaoCompraId": 4}, True, True),
        ({"objetoCompra": "Pneus"}, True, False),
    ],
)
def test_update_repeats_only_the_affected_steps(session, fields, is_match_pending, is_classified):
    store_payloads(session, build_pncp_notice())
    session.execute(update(Notice).values(is_match_pending=False))

    store_payloads(session, build_pncp_update(**fields))

    notice = load_notice(session)
    assert notice.is_match_pending is is_match_pending
    assert (notice.classification_version is not None) is is_classified


def test_changed_object_is_searchable(session, client, owner):
    store_payloads(session, build_pncp_notice())

    store_payloads(session, build_pncp_update(objetoCompra="Aquisição de pneus"))

    response = client.get("/notices", params={"q": "pneu"}, headers=owner.headers)
    assert [notice["title"] for notice in response.json()["items"]] == ["Pneus"]


def test_notice_closes_once_at_its_deadline(session, clock):
    store_payloads(session, build_pncp_notice())
    clock.move_to(datetime(2027, 1, 28, tzinfo=UTC))

    assert [close_expired_notices(session), close_expired_notices(session)] == [1, 0]
    [change] = list_change_events(session)
    assert (change.new_status, change.at) == ("closed", datetime(2027, 1, 27, 12, tzinfo=UTC))


@pytest.mark.parametrize(("modality_code", "day_count"), [(6, 60), (12, 365)])
def test_notice_without_a_deadline_closes_after_a_period(session, clock, modality_code, day_count):
    store_payloads(
        session, build_pncp_notice(modalidadeId=modality_code, dataEncerramentoProposta=None)
    )

    clock.shift(timedelta(days=day_count - 1))
    assert close_expired_notices(session) == 0
    clock.shift(timedelta(days=1))
    assert [close_expired_notices(session), close_expired_notices(session)] == [1, 0]


def test_concurrent_writers_store_each_notice_once(services, session):
    payloads = [build_pncp_notice(sequence) for sequence in range(1, 31)]

    def store_all(_index):
        with services.session_factory() as writer_session:
            return store_payloads(writer_session, *payloads)

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(store_all, range(4))) == [0, 0, 0, 30]
    assert len(list_notices(session)) == 30


def test_statement_count_does_not_grow_with_the_batch(session, engine):
    def count_statements(sequences):
        with record_statements(engine) as statements:
            store_payloads(session, *map(build_pncp_notice, sequences))
            store_payloads(
                session,
                *(
                    build_pncp_update(index, situacaoCompraId=4, srp=index % 2 == 0)
                    for index in sequences
                ),
            )
        return len(statements)

    store_payloads(session, build_pncp_notice(999))

    assert count_statements(range(1, 3)) == count_statements(range(10, 110))
