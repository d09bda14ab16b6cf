"""Whatever a portal sends in a field, its record is either refused or storable."""

from contextlib import suppress
from datetime import UTC

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from certame.ingestion.connectors import compras_gov_records, pcp_records, pncp_records
from certame.ingestion.detail_store import store_details
from certame.ingestion.errors import InvalidRecordError
from certame.ingestion.store import store_records
from certame.notices.schemas import NoticeSummary
from tests.portal_payloads import (
    build_compras_gov_notice,
    build_control_number,
    build_pcp_notice,
    build_pncp_file,
    build_pncp_item,
    build_pncp_notice,
    list_notices,
    load_notice,
    store_payloads,
)

TEXTS = st.text(st.characters(exclude_categories=())) | st.sampled_from(
    ["\x00", "&#0;&#xD800;", "1e999999999", "NaN", "-Infinity", "²", "http://[", "A" * 20_000]
)
TIMESTAMPS = st.datetimes(timezones=st.sampled_from([None, UTC])).map(lambda time: time.isoformat())
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | TEXTS | TIMESTAMPS
VALUES = SCALARS | st.lists(SCALARS, max_size=2)

seeded_examples = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@st.composite
def corrupt_payload(draw, payload):
    name = draw(st.sampled_from(sorted(payload)))
    is_nested = isinstance(payload[name], dict)
    return payload | {name: draw(corrupt_payload(payload[name]) | VALUES if is_nested else VALUES)}


@pytest.mark.parametrize(
    ("parse_record", "payload"),
    [
        (pncp_records.parse_notice, build_pncp_notice(linkSistemaOrigem="", usuarioNome="")),
        (compras_gov_records.parse_notice, build_compras_gov_notice()),
        (pcp_records.parse_notice, build_pcp_notice()),
    ],
    ids=["pncp", "compras_gov", "pcp"],
)
@seeded_examples
@given(data=st.data())
def test_accepted_notice_is_stored_once(session, parse_record, payload, data):
    session.rollback()
    with suppress(InvalidRecordError):
        record = parse_record(data.draw(corrupt_payload(payload)))

        assert [store_records(session, [record]) for _ in range(2)] == [1, 0]
        assert NoticeSummary.model_validate(list_notices(session)[0]).title


@seeded_examples
@given(item=corrupt_payload(build_pncp_item(2)), file=corrupt_payload(build_pncp_file(2)))
def test_corrupt_item_or_file_does_not_lose_the_others(session, item, file):
    session.rollback()
    store_payloads(session, build_pncp_notice())
    details = pncp_records.parse_details([build_pncp_item(), item], [build_pncp_file(), file])

    store_details(session, {build_control_number(): details})

    notice = load_notice(session)
    assert notice.item_count in (1, 2)
    assert notice.attachments[0]["title"] == "Edital"


@seeded_examples
@given(value=st.decimals(min_value="0.0001", max_value=10**15, places=4))
def test_amount_is_read_exactly(value):
    record = pncp_records.parse_notice(build_pncp_notice(valorTotalEstimado=value))

    assert record.estimated_value == value
