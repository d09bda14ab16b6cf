import json

import pytest
from sqlalchemy import inspect

from tests.board_requests import get_logged_stages
from tests.faults.synchronization import count_rows, query_scalar
from tests.portal_payloads import build_control_number
from tests.vault.uploads import PDF


@pytest.fixture
def get_json(client, owner):
    return lambda path, **params: client.get(path, params=params, headers=owner.headers).json()


@pytest.fixture
def merged_card(get_json):
    [card] = get_json("/opportunities", notice_id=build_control_number(1))["items"]
    return card


def count_rows_by_table(engine, table_names):
    return {name: count_rows(engine, name) for name in table_names}


def test_upgrade_removes_only_the_rows_that_it_merges(engine, upgrade_database):
    table_names = inspect(engine).get_table_names()
    counts_before = count_rows_by_table(engine, table_names)

    upgrade_database()

    counts_after = count_rows_by_table(engine, table_names)
    removed_counts = {
        name: count - counts_after[name]
        for name, count in counts_before.items()
        if count > counts_after[name]
    }
    # The match is the one with score 0 that boarding stored.
    assert removed_counts == {"matches": 1, "opportunities": 1}


def copy_row_to_unlisted_notice(engine, table_name, changes):
    """Copy the row of the duplicate group in `table_name` to another notice of the group."""
    statement = f"""
        INSERT INTO {table_name}
        SELECT (jsonb_populate_record(original, jsonb_build_object(
            'id', gen_random_uuid(), 'notice_id', other.id) || CAST(:changes AS jsonb))).*
        FROM {table_name} original
        JOIN notices ON notices.id = original.notice_id
        JOIN notices other ON other.group_id = notices.group_id AND other.id <> notices.id
        WHERE NOT other.is_listed LIMIT 1 RETURNING notice_id
    """
    assert query_scalar(engine, statement, changes=json.dumps(changes))


def test_two_matches_of_one_tender_become_one_that_stays_dismissed(engine, upgrade_database):
    copy_row_to_unlisted_notice(engine, "matches", {"state": "dismissed"})

    upgrade_database()

    statement = (
        "SELECT array_agg(state::text) FROM matches JOIN notices USING (tender_id)"
        " WHERE notices.id = :id"
    )
    assert query_scalar(engine, statement, id=build_control_number(1)) == ["dismissed"]


def test_two_summaries_of_one_tender_become_one(engine, upgrade_database):
    summary_count = count_rows(engine, "tender_summaries")
    copy_row_to_unlisted_notice(engine, "tender_summaries", {})

    upgrade_database()

    assert count_rows(engine, "tender_summaries") == summary_count


def test_two_cards_of_one_tender_become_the_one_in_the_furthest_stage(merged_card):
    assert (merged_card["stage"], merged_card["bid_value"]) == ("submitted", "910")


def test_merged_card_gains_the_values_that_it_lacked(merged_card):
    assert merged_card["assignee_name"] == "Bruno Lima"
    assert merged_card["required_doc_types"][-1] == "attestation"


def test_merged_card_keeps_the_values_of_the_other(merged_card):
    [other] = merged_card["merged_cards"]

    assert (other["bid_value"], other["reason"]) == ("975", "Sem estoque")


def test_merged_card_has_both_histories(merged_card):
    expected_stages = ["monitoring", "analysis", "dropped", "monitoring", "submitted"]

    assert get_logged_stages(merged_card) == expected_stages


def test_id_of_the_other_card_opens_the_merged_one(get_json, merged_card):
    other_id = merged_card["merged_cards"][0]["id"]

    assert get_json(f"/opportunities/{other_id}")["id"] == merged_card["id"]


@pytest.mark.parametrize(("feed_filter", "sequence"), [("all", 5), ("dismissed", 7)])
def test_feed_keeps_its_triage(get_json, feed_filter, sequence):
    matches = get_json("/matches", filter=feed_filter)["items"]

    assert [match["notice_id"] for match in matches] == [build_control_number(sequence)]


def test_annotations_of_both_notices_are_on_the_tender(get_json):
    threads = get_json(f"/notices/{build_control_number(3)}/annotations")["items"]

    assert [(thread["body"], len(thread["replies"])) for thread in threads] == [
        ("Pedir cotação", 0),
        ("Conferir o prazo", 1),
    ]


def test_share_shows_the_listed_notice(get_json, merged_card):
    [share] = get_json("/shares")["items"]

    assert (share["message"], share["notice_id"]) == ("Veja esta", merged_card["notice_id"])


def test_summary_keeps_its_facts(get_json):
    summary = get_json(f"/notices/{build_control_number(1)}/summary")

    assert [(fact["field"], fact["value"]) for fact in summary["facts"]] == [("delivery_days", 10)]


def test_vault_file_opens(client, owner, get_json):
    [document] = get_json("/documents")["items"]

    assert client.get(f"/documents/{document['id']}/file", headers=owner.headers).content == PDF
