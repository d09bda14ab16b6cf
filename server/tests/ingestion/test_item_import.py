import json

import pytest
import typer
from sqlalchemy import select

from certame.ingestion import item_import
from certame.ingestion.commands import import_notices
from certame.notices.models import NoticeItem
from tests.factories import create_rule, list_matched_notice_ids
from tests.portal_payloads import (
    build_control_number,
    build_pncp_item,
    build_pncp_notice,
    list_notices,
)


def build_item(sequence, number, **fields):
    return build_pncp_item(
        number, **{"numeroControlePNCP": build_control_number(sequence)} | fields
    )


def list_descriptions(session):
    return session.scalars(select(NoticeItem.description).order_by(NoticeItem.number)).all()


@pytest.fixture
def import_items(services, tmp_path):
    def write_file(name, payloads):
        path = tmp_path / name
        path.write_text("\n".join(map(json.dumps, payloads)))
        return path

    def run_import(*items):
        notices_path = write_file("notices.jsonl", [build_pncp_notice(1), build_pncp_notice(2)])
        import_notices(services, notices_path, write_file("items.jsonl", items))

    return run_import


def test_import_returns_with_a_notice_matched_through_its_item(session, owner, import_items):
    create_rule(session, owner.org_id, keywords=["vassoura"])
    session.commit()

    import_items(build_item(1, 1), build_item(2, 1, descricao="Vassoura de piaçava"))

    assert list_matched_notice_ids(session) == [build_control_number(2)]


def test_lines_can_be_in_any_order(session, import_items, monkeypatch):
    monkeypatch.setattr(item_import, "BATCH_ITEM_COUNT", 1)

    import_items(build_item(2, 2), build_item(1, 3), build_item(2, 1), build_item(1, 1))

    assert [notice.item_count for notice in list_notices(session)] == [2, 2]


def test_second_import_changes_nothing(import_items, capsys):
    import_items(build_item(1, 1))

    import_items(build_item(1, 1))

    output = capsys.readouterr().out
    assert output.endswith(
        "1 items read, 0 new or changed, 0 skipped\n0 notices compared with the monitoring rules\n"
    )


def test_item_replaces_its_number_and_keeps_the_others(session, import_items):
    import_items(build_item(1, 1, descricao="Rodo"), build_item(1, 2, descricao="Balde"))

    import_items(build_item(1, 2, descricao="Balde de 10 litros"))

    assert list_descriptions(session) == ["Rodo", "Balde de 10 litros"]


@pytest.mark.parametrize(
    ("item", "message"),
    [
        (build_item(1, "A"), "items.jsonl skipped: numeroItem: expected an integer"),
        (build_pncp_item(), "items.jsonl skipped: numeroControlePNCP: expected a control number"),
        (build_item(9, 1), "Items of 11222333000181-1-000009/2027 skipped: no such notice"),
    ],
)
def test_unusable_item_is_reported_and_the_rest_stored(
    session, import_items, capsys, item, message
):
    import_items(item, build_item(1, 2, descricao="Rodo"))

    assert message in capsys.readouterr().err
    assert list_descriptions(session) == ["Rodo"]


def test_file_without_a_valid_item_fails(import_items, capsys):
    with pytest.raises(typer.Exit):
        import_items(build_pncp_notice())

    assert "has no valid item of a stored notice" in capsys.readouterr().err
