import json

import pytest
import typer

from certame.ingestion import result_import
from certame.ingestion.commands import import_notices, import_results
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    list_notices,
)
from tests.result_payloads import (
    OTHER_SUPPLIER,
    build_pncp_contract,
    build_pncp_price_register,
    build_pncp_result,
    build_researched_price,
    list_awards,
    list_contracts,
)

ITEMS = [build_pncp_item(number, numeroControlePNCP=build_control_number()) for number in (1, 2)]


@pytest.fixture
def write_file(tmp_path):
    def write_lines(name, *payloads):
        path = tmp_path / f"{name}.jsonl"
        path.write_text("".join(f"{json.dumps(payload)}\n" for payload in payloads))
        return path

    return write_lines


@pytest.fixture
def import_all(services, write_file):
    def run_import(*results):
        notices_path = write_file("notices", build_pncp_notice())
        items_path = write_file("items", *ITEMS)
        import_notices(services, notices_path, items_path, write_file("results", *results))

    return run_import


def test_results_of_an_item_are_joined_wherever_they_are(session, import_all, monkeypatch):
    monkeypatch.setattr(result_import, "BATCH_SIZE", 1)
    reserve = build_pncp_result(1, sequencialResultado=2, ordemClassificacaoSrp=2, **OTHER_SUPPLIER)

    import_all(reserve, build_pncp_result(2), build_pncp_result(1, ordemClassificacaoSrp=1))

    awards = list_awards(session)
    assert [(award.item_number, award.result_number) for award in awards] == [(1, 1), (2, 1)]


def test_second_import_changes_nothing(import_all, capsys):
    unnumbered = build_pncp_result(2, sequencialResultado=None)
    results = (build_pncp_result(), unnumbered, unnumbered | OTHER_SUPPLIER)
    import_all(*results)

    import_all(*results)

    assert "3 results read, 0 new or changed, 0 skipped" in capsys.readouterr().out


def test_results_join_the_stored_notice_and_items(session, services, write_file):
    import_notices(
        services, write_file("notices", build_pncp_notice()), write_file("items", *ITEMS)
    )

    import_results(services, write_file("results", build_pncp_result(2)), None, None)

    [award] = list_awards(session)
    assert (award.description, award.buyer_name) == ("Detergente neutro", "Município de Botucatu")


def test_history_needs_no_stored_notice_and_no_publication_date(session, services, write_file):
    notices_path = write_file("notices", build_pncp_notice(dataPublicacaoPncp=None))
    results_path = write_file("results", build_pncp_result())

    import_results(services, results_path, notices_path, write_file("items", *ITEMS))

    assert (len(list_awards(session)), list_notices(session)) == (1, [])


@pytest.mark.parametrize(
    ("payload", "expected_message"),
    [
        (build_pncp_result(2, valorUnitarioHomologado="2,50"), "valorUnitarioHomologado: expected"),
        (build_pncp_result(numeroControlePNCPCompra="7"), "numeroControlePNCPCompra: expected"),
        ([], "expected a JSON object"),
        (build_pncp_result(9), f"item 9 of {build_control_number()} skipped: no such item"),
        (build_pncp_result(1, 5), f"item 1 of {build_control_number(5)} skipped: no such notice"),
    ],
)
def test_bad_line_is_reported_and_loses_no_other(
    session, import_all, capsys, payload, expected_message
):
    import_all(payload, build_pncp_result())

    assert expected_message in capsys.readouterr().err
    assert len(list_awards(session)) == 1


def test_file_can_hold_prices_contracts_and_registers(session, services, write_file):
    payloads = (build_researched_price(), build_pncp_contract(), build_pncp_price_register())

    import_results(services, write_file("mixed", *payloads), None, None)

    assert [award.source for award in list_awards(session)] == ["price_research"]
    assert {contract.kind for contract in list_contracts(session)} == {"contract", "price_register"}


def test_file_with_no_usable_record_fails(services, write_file, capsys):
    with pytest.raises(typer.Exit):
        import_results(services, write_file("results", build_pncp_notice()), None, None)

    assert "has no usable record" in capsys.readouterr().err


def test_lines_before_the_damage_are_stored(session, services, write_file):
    path = write_file("prices", build_researched_price(), "x" * 2**20)

    with pytest.raises(typer.Exit):
        import_results(services, path, None, None)

    assert len(list_awards(session)) == 1
