from datetime import timedelta

from certame.core.clock import get_now
from certame.ingestion.models import PortalState
from dev.fixtures.loader import publish_daily_records, publish_records
from tests.portal_payloads import build_control_number, list_change_events, list_notices


def test_minimal_record_becomes_an_open_notice(services, session):
    publish_records(services, [{"objetoCompra": "Pneus", "itens": [{"descricao": "Pneu aro 15"}]}])

    [notice] = list_notices(session)
    assert (notice.title, notice.status, notice.item_count) == ("Pneus", "open", 1)


def test_republished_record_changes_only_its_stated_fields(services, session, clock):
    publish_records(services, [{"numeroControlePNCP": build_control_number()}])
    clock.shift(timedelta(days=1))

    publish_records(
        services, [{"numeroControlePNCP": build_control_number(), "situacaoCompraId": 2}]
    )

    assert [event.detail for event in list_change_events(session)] == ["revoked"]


def test_each_later_day_is_published_once(services, session, clock):
    publish_records(services, [{}])
    clock.shift(timedelta(days=2))

    publish_daily_records(services)
    publish_daily_records(services)

    assert len(list_notices(session)) == 15
    assert session.get(PortalState, "pncp").last_read_at == get_now()
