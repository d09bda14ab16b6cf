import gzip
import json
from datetime import date
from itertools import repeat

import pytest
import typer
from httpx import Response

from certame.ingestion import import_batches
from certame.ingestion.commands import import_notices, sync_portal
from tests.factories import create_rule, list_matched_notice_ids
from tests.portal_payloads import (
    build_control_number,
    build_pncp_notice,
    build_pncp_update,
    list_change_events,
    list_notices,
)

TODAY = date(2027, 1, 11)


def encode_lines(*payloads):
    return "".join(json.dumps(payload, ensure_ascii=False) + "\n" for payload in payloads).encode()


TWO_RECORDS = encode_lines(build_pncp_notice(1), build_pncp_notice(2))


@pytest.fixture
def import_content(services, tmp_path):
    def run_import(content):
        path = tmp_path / "notices.jsonl"
        path.write_bytes(content)
        import_notices(services, path)

    return run_import


@pytest.mark.parametrize(
    "content",
    [
        TWO_RECORDS,
        gzip.compress(TWO_RECORDS),
        b"\xef\xbb\xbf" + TWO_RECORDS.replace(b"\n", b"\r\n\r\n"),
    ],
    ids=["plain", "gzip", "windows"],
)
def test_import_stores_every_record(session, import_content, content):
    import_content(content)

    assert [notice.title for notice in list_notices(session)] == ["Material de limpeza"] * 2


def test_import_returns_with_the_notices_matched(session, owner, import_content):
    create_rule(session, owner.org_id, keywords=["material de limpeza"])
    session.commit()

    import_content(encode_lines(build_pncp_notice()))

    assert list_matched_notice_ids(session) == [build_control_number()]


def test_second_import_changes_nothing(import_content, capsys):
    import_content(TWO_RECORDS)

    import_content(TWO_RECORDS)

    assert "2 records read, 0 new or changed, 0 skipped" in capsys.readouterr().out


def test_import_applies_batches_in_file_order(session, import_content, monkeypatch):
    monkeypatch.setattr(import_batches, "BATCH_SIZE", 1)
    notices = map(build_pncp_notice, range(1, 8))

    import_content(encode_lines(*notices, build_pncp_update(7, situacaoCompraId=4)))

    assert [event.detail for event in list_change_events(session)] == ["suspended"]


def test_import_reports_an_invalid_line_and_stores_the_rest(session, import_content, capsys):
    import_content(b"{broken\n" + TWO_RECORDS)

    assert "Line 1 skipped: expected one JSON object" in capsys.readouterr().err
    assert len(list_notices(session)) == 2


def test_truncated_archive_fails_after_storing_its_readable_part(session, import_content, capsys):
    with pytest.raises(typer.Exit):
        import_content(gzip.compress(TWO_RECORDS)[:-8])

    assert "after line 2" in capsys.readouterr().err
    assert len(list_notices(session)) == 2


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "has no valid record"),
        (b"[" + TWO_RECORDS.splitlines()[0] + b"]", "expected a JSON object"),
        (TWO_RECORDS.decode().encode("utf-16"), "save it as UTF-8"),
        (TWO_RECORDS.decode().encode("cp1252"), "save the file as UTF-8"),
        (b"x" * 2_000_000, "exceeds 1 MB"),
    ],
    ids=["empty", "array", "utf-16", "cp1252", "long-line"],
)
def test_unusable_file_fails_with_the_cause(import_content, capsys, content, message):
    with pytest.raises(typer.Exit):
        import_content(content)

    assert message in capsys.readouterr().err


def test_list_request_includes_modality_and_compact_dates(services, pncp):
    sync_portal(services, "pncp", date(2027, 1, 5), TODAY)

    assert dict(pncp.list_route.calls[0].request.url.params) == {
        "dataInicial": "20270105",
        "dataFinal": "20270111",
        "codigoModalidadeContratacao": "1",
        "pagina": "1",
        "tamanhoPagina": "50",
    }


def test_sync_includes_both_dates_and_no_other(services, session, pncp):
    pncp.notices = [
        build_pncp_notice(day, dataPublicacaoPncp=f"2027-01-{day:02d}T08:00:00")
        for day in range(1, 12)
    ]

    sync_portal(services, "pncp", date(2027, 1, 2), date(2027, 1, 10))

    assert [notice.published_at.day for notice in list_notices(session)] == list(range(2, 11))


def test_sync_completes_after_consecutive_failures(services, pncp, capsys):
    pncp.notices = [build_pncp_notice(index) for index in range(1, 121)]
    pncp.override_page(2, [Response(500)] * 12)

    sync_portal(services, "pncp", TODAY, TODAY)

    assert "120 records read, 120 new or changed, 0 skipped" in capsys.readouterr().out


def test_page_shift_triggers_window_reread(services, session, pncp):
    pncp.notices = [build_pncp_notice(index) for index in range(1, 52)]
    repeated_entry = {"data": [pncp.notices[49]], "totalRegistros": 51, "totalPaginas": 2}
    pncp.override_page(2, [Response(200, json=repeated_entry)])

    sync_portal(services, "pncp", TODAY, TODAY)

    assert len(list_notices(session)) == 51


def test_invalid_record_does_not_make_a_list_incomplete(services, pncp, capsys):
    pncp.notices = [build_pncp_notice(1, numeroControlePNCP=None), build_pncp_notice(2)]

    sync_portal(services, "pncp", TODAY, TODAY)

    assert "1 records read, 1 new or changed, 1 skipped" in capsys.readouterr().out


def test_source_failure_is_not_an_empty_result(services, pncp, capsys):
    pncp.override_page(1, repeat(Response(503)))

    with pytest.raises(typer.Exit):
        sync_portal(services, "pncp", TODAY, TODAY)

    assert "The sync is incomplete; repeat it --from 2027-01-11." in capsys.readouterr().err


@pytest.mark.parametrize(
    ("portal", "start_date", "message"),
    [
        ("bll", TODAY, "not one of pncp, compras_gov, pcp"),
        ("pncp", date(2027, 1, 12), "is after --to"),
        ("pncp", date(1027, 1, 11), "must be between 2021-01-01"),
    ],
)
def test_sync_refuses_invalid_arguments(services, pncp, portal, start_date, message):
    with pytest.raises(typer.BadParameter, match=message):
        sync_portal(services, portal, start_date, TODAY)
