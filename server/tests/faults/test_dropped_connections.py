"""Database connections that end in the middle of requests and jobs."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from certame.ingestion.connectors.pncp import PncpConnector
from certame.ingestion.synchronization import synchronize_portal
from certame.vault import service as vault_service
from certame.vault.removals import remove_due_files
from certame.vault.storage import write_file
from tests.board_requests import add_card, get_card, get_logged_stages, post_move
from tests.factories import grant_premium
from tests.faults.processes import APPLICATION_NAME
from tests.faults.synchronization import (
    block_writes,
    count_blocked_statements,
    count_rows,
    terminate_advisory_lock_holders,
    terminate_connections,
    wait_until,
)
from tests.responses import get_error
from tests.vault.uploads import PDF, list_stored_files, upload_document

CLIENT_COUNT = 6
STAGES = ["analysis", "preparing"] * 4


@pytest.fixture
def remove_orphan_files(services, running_clock):
    def remove_orphan_files():
        running_clock.shift(timedelta(minutes=2))
        with services.session_factory.begin() as session:
            remove_due_files(session, services.settings)

    return remove_orphan_files


def resend_until_answered(send_request, *arguments, **values):
    """Repeat a request while the server is unavailable, as the app does."""
    responses = []

    def is_answered():
        responses.append(send_request(*arguments, **values))
        return responses[-1].status_code != 503

    wait_until(is_answered)
    return responses[-1].raise_for_status().json()


def test_resent_moves_and_uploads_are_stored_once_while_connections_keep_dropping(
    http_client, session, engine, settings, owner, remove_orphan_files
):
    grant_premium(session, owner.org_id)
    cards = [add_card(http_client, session, owner) for _ in range(CLIENT_COUNT)]
    contents_by_id = {}

    def send_moves_and_uploads(card):
        for index, stage in enumerate(STAGES):
            request_id = str(uuid4())
            content = PDF + request_id.encode()
            move = resend_until_answered(post_move, http_client, owner, card, stage, id=request_id)
            card = move["opportunity"]
            document = resend_until_answered(
                upload_document, http_client, owner, content, upload_id=request_id
            )
            contents_by_id[document["id"]] = content
            if index % 2:
                terminate_connections(engine, APPLICATION_NAME)

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        with block_writes(engine, "stage_logs"):
            results = executor.map(send_moves_and_uploads, cards)
            wait_until(lambda: count_blocked_statements(engine, "INSERT INTO stage_logs"))
            terminate_connections(engine, APPLICATION_NAME)
        list(results)

    remove_orphan_files()
    for card in cards:
        assert get_logged_stages(get_card(http_client, owner, card)) == ["monitoring", *STAGES]
    for document_id, content in contents_by_id.items():
        path = f"/documents/{document_id}/file"
        assert http_client.get(path, headers=owner.headers).content == content
    assert count_rows(engine, "documents") == len(list_stored_files(settings)) == 48


def test_upload_whose_commit_fails_is_refused_and_its_file_is_removed(
    client, engine, settings, owner, monkeypatch, remove_orphan_files
):
    def write_file_and_drop_connection(*arguments):
        write_file(*arguments)
        terminate_advisory_lock_holders(engine)

    monkeypatch.setattr(vault_service, "write_file", write_file_and_drop_connection)

    assert get_error(upload_document(client, owner)) == (503, "service_unavailable")

    remove_orphan_files()
    assert (count_rows(engine, "documents"), list_stored_files(settings)) == (0, [])


def test_worker_that_lost_the_portal_lock_stops_reading(services, engine, portal_server, pncp):
    with ThreadPoolExecutor() as executor, portal_server.pause():
        result = executor.submit(synchronize_portal, services, PncpConnector(services))
        wait_until(lambda: portal_server.connection_count)

        terminate_advisory_lock_holders(engine)

    assert isinstance(result.exception(), OperationalError)
    assert count_rows(engine, "sync_windows") > 0
