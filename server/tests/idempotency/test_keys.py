from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from certame.catalog.models import CatalogItem
from certame.idempotency import service
from certame.idempotency.jobs import delete_expired_records
from certame.idempotency.models import IdempotencyRecord
from certame.vault.models import Document
from dev.pdf import build_pdf
from tests.factories import PASSWORD
from tests.faults.synchronization import block_writes, count_blocked_statements, wait_until
from tests.responses import get_error

KEY_HEADER = {"Idempotency-Key": "7c1f0b0e-first"}
ACCOUNT = {"name": "Bia", "email": "bia@example.com", "password": "uma senha longa"}


def post_item(client, actor, name="Detergente"):
    return client.post("/catalog", json={"name": name}, headers=actor.headers | KEY_HEADER)


def post_document(client, actor, text="Certidão"):
    return client.post(
        "/documents",
        data={"type": "other", "title": "Certidão", "issued_at": "2026-01-05"},
        files={"file": ("certidao.pdf", build_pdf([text]))},
        headers=actor.headers | KEY_HEADER,
    )


def sign_up(client, **changes):
    return client.post("/auth/sign-up", json=ACCOUNT | changes, headers=KEY_HEADER)


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def test_key_with_another_body_is_refused_with_the_first_response(client, owner):
    first = post_item(client, owner)

    response = post_item(client, owner, "Sabão")

    assert get_error(response) == (422, "idempotency_key_reused")
    assert response.json()["original_response"] == first.json()


def test_key_with_another_file_is_refused(client, owner):
    post_document(client, owner)

    assert get_error(post_document(client, owner, "Outra")) == (422, "idempotency_key_reused")


def test_key_on_another_route_is_refused_without_the_first_response(client, owner):
    post_item(client, owner)

    response = post_document(client, owner)

    assert get_error(response) == (422, "idempotency_key_reused")
    assert "original_response" not in response.json()


def test_upload_with_a_key_is_stored_whole(client, owner):
    document_id = post_document(client, owner).json()["id"]

    response = client.get(f"/documents/{document_id}/file", headers=owner.headers)

    assert response.content == build_pdf(["Certidão"])


def test_each_user_has_their_own_keys(client, session, owner, analyst):
    post_item(client, owner)
    post_item(client, analyst)

    assert count_rows(session, CatalogItem) == 2


def test_key_of_a_refused_request_can_be_used_again(client, owner):
    post_item(client, owner, "")

    assert post_item(client, owner).status_code == 201


def test_write_is_undone_when_its_record_is_not_stored(client, session, owner, monkeypatch):
    def fail_to_store(*_arguments, **_options):
        raise ConnectionError

    monkeypatch.setattr(service, "store_exchange", fail_to_store)

    with pytest.raises(ConnectionError):
        post_item(client, owner)

    assert count_rows(session, CatalogItem) == 0


def test_upload_repeated_while_the_first_is_running_is_stored_once(
    concurrent_client, session, engine, owner
):
    with ThreadPoolExecutor() as executor, block_writes(engine, "documents"):
        uploads = [executor.submit(post_document, concurrent_client, owner) for _ in range(2)]
        wait_until(lambda: count_blocked_statements(engine) == 2)

    assert [upload.result().status_code for upload in uploads] == [201, 201]
    assert count_rows(session, Document) == 1


def test_repeated_invitation_sends_one_email_and_reports_its_delivery(client, services, owner):
    body = {"email": "bia@example.com", "role": "viewer"}
    client.post("/members", json=body, headers=owner.headers | KEY_HEADER)

    response = client.post("/members", json=body, headers=owner.headers | KEY_HEADER)

    assert response.json()["invitation_sent_at"] is not None
    assert len(services.mailer.sent_emails) == 1


def test_removed_member_gets_no_stored_response(client, owner, analyst):
    post_item(client, analyst)
    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    assert get_error(post_item(client, analyst)) == (404, "organization_not_found")


def test_expired_key_starts_a_new_request(client, session, owner):
    post_item(client, owner)
    session.scalars(select(IdempotencyRecord)).one().expires_at -= timedelta(days=14)

    assert post_item(client, owner, "Sabão").status_code == 201


def test_worker_deletes_a_record_after_14_days(client, services, session, owner, running_clock):
    post_item(client, owner)
    running_clock.shift(timedelta(days=14))

    delete_expired_records(services)

    assert count_rows(session, IdempotencyRecord) == 0


def test_repeated_sign_up_returns_the_same_tokens(client):
    assert sign_up(client).json() == sign_up(client).json()


def test_sign_up_key_with_another_password_reveals_no_tokens(client):
    sign_up(client)

    assert get_error(sign_up(client, password="outra senha")) == (409, "email_taken")


def test_repeated_password_change_succeeds(client, owner):
    body = {"current_password": PASSWORD, "new_password": "outra senha longa"}
    client.put("/me/password", json=body, headers=owner.headers | KEY_HEADER)

    response = client.put("/me/password", json=body, headers=owner.headers | KEY_HEADER)

    assert response.status_code == 204


def test_record_holds_no_token_password_or_key_in_clear(client, session):
    secrets = [*sign_up(client).json().values(), *ACCOUNT.values(), *KEY_HEADER.values()]

    row = str(session.execute(select(IdempotencyRecord.__table__)).one())

    assert [secret for secret in secrets if len(secret) > 10 and secret in row] == []


def test_records_are_deleted_with_the_account(client, session):
    headers = {"Authorization": f"Bearer {sign_up(client).json()['access_token']}"}

    client.post("/me/deletion", json={"password": ACCOUNT["password"]}, headers=headers)

    assert count_rows(session, IdempotencyRecord) == 0
