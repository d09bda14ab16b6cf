"""A row is added to a tender while that tender is merged into another."""

from functools import partial

import pytest

from certame.ingestion.connectors.pncp_records import parse_notice
from certame.ingestion.store import store_records
from tests.board_requests import post_card
from tests.faults.synchronization import run_across_commit
from tests.portal_payloads import (
    build_control_number,
    build_pncp_notice,
    build_pncp_update,
    store_payloads,
)


@pytest.fixture
def start_merge(session):
    """Store two tenders. The returned function merges them and does not commit."""
    store_payloads(session, build_pncp_notice(1), build_pncp_notice(2))
    return lambda: store_records(session, [parse_notice(build_pncp_update(2, numeroCompra="1"))])


@pytest.mark.parametrize(("boarded_sequence", "added_sequence"), [(1, 2), (2, 1)])
def test_added_card_is_the_existing_one(
    concurrent_client, session, owner, start_merge, boarded_sequence, added_sequence
):
    add_card = partial(post_card, concurrent_client, owner)
    card = add_card(build_control_number(boarded_sequence)).json()
    start_merge()

    response = run_across_commit(session, partial(add_card, build_control_number(added_sequence)))

    assert (response.status_code, response.json()["id"]) == (200, card["id"])


@pytest.mark.parametrize("sequence", [1, 2])
def test_annotation_is_stored(concurrent_client, session, owner, start_merge, sequence):
    path = f"/notices/{build_control_number(sequence)}/annotations"
    post_annotation = partial(concurrent_client.post, path, json={"body": "Nota"})
    start_merge()

    run_across_commit(session, partial(post_annotation, headers=owner.headers))

    assert concurrent_client.get(path, headers=owner.headers).json()["annotation_count"] == 1
