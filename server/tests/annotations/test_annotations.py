from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import delete

from certame.accounts.models import User
from tests.notice_factories import create_duplicate, create_notice
from tests.responses import get_error

NOTICE_ID = "46634101000115-1-000116/2027"
ATTACHMENT = {"id": "1", "title": "Edital", "type": None, "url": None, "published_at": None}


@pytest.fixture(autouse=True)
def notice(session):
    return create_notice(session, id=NOTICE_ID, attachments=[ATTACHMENT])


def post_annotation(client, actor, body="Exige amostra.", notice_id=NOTICE_ID, **values):
    path = f"/notices/{notice_id}/annotations"
    return client.post(path, json={"body": body, **values}, headers=actor.headers)


def create_annotation_id(client, actor, *args, **values):
    return post_annotation(client, actor, *args, **values).json()["id"]


def get_page(client, actor, **params):
    path = f"/notices/{NOTICE_ID}/annotations"
    return client.get(path, params=params, headers=actor.headers).json()


def list_thread_bodies(client, actor):
    return [
        [thread["body"], *(reply["body"] for reply in thread["replies"])]
        for thread in get_page(client, actor)["items"]
    ]


def test_queued_annotation_keeps_its_time_of_writing(client, owner, time_machine):
    time_machine.move_to("2027-03-10T15:00:00Z", tick=False)
    # The phone's clock is a day ahead.
    times = {"acted_at": "2027-03-11T12:00:00Z", "sent_at": "2027-03-11T15:00:00Z"}

    annotation = post_annotation(client, owner, **times).json()

    assert annotation["created_at"] == "2027-03-10T12:00:00Z"


def test_annotation_keeps_its_author_and_page_reference(session, client, analyst, viewer):
    session.get(User, analyst.user_id).name = "André"
    post_annotation(client, analyst, attachment_id="1", entry_name="Termo.pdf", page=12)

    [thread] = get_page(client, viewer)["items"]

    assert thread["author_name"] == "André"
    assert [thread[name] for name in ("attachment_title", "entry_name", "page")] == [
        "Edital",
        "Termo.pdf",
        12,
    ]


def test_threads_are_newest_first_and_replies_oldest_first(client, owner, analyst):
    parent_id = create_annotation_id(client, owner, "first")
    post_annotation(client, owner, "second")
    post_annotation(client, analyst, "reply 1", parent_id=parent_id)
    post_annotation(client, owner, "reply 2", parent_id=parent_id)

    assert list_thread_bodies(client, owner) == [["second"], ["first", "reply 1", "reply 2"]]


def test_reply_to_a_reply_joins_the_thread(client, owner):
    root_id = create_annotation_id(client, owner, "root")
    reply_id = create_annotation_id(client, owner, "reply", parent_id=root_id)

    assert post_annotation(client, owner, parent_id=reply_id).json()["parent_id"] == root_id


def test_threads_are_paged_and_counted_in_full(client, owner):
    for index in range(21):
        post_annotation(client, owner, str(index))

    first_page = get_page(client, owner)
    last_page = get_page(client, owner, cursor=first_page["next_cursor"])

    assert (len(first_page["items"]), first_page["annotation_count"]) == (20, 21)
    assert [thread["body"] for thread in last_page["items"]] == ["0"]


def test_concurrent_resends_store_one_annotation(concurrent_client, owner):
    annotation_id = str(uuid4())

    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(
            lambda _: post_annotation(concurrent_client, owner, "once", id=annotation_id), range(6)
        )

    assert {response.status_code for response in responses} == {201}
    assert list_thread_bodies(concurrent_client, owner) == [["once"]]


def test_resend_does_not_restore_a_deleted_annotation(client, owner):
    annotation_id = create_annotation_id(client, owner)
    client.delete(f"/annotations/{annotation_id}", headers=owner.headers)

    assert post_annotation(client, owner, id=annotation_id).status_code == 201
    assert list_thread_bodies(client, owner) == []


def test_author_edits_the_text(client, analyst):
    path = f"/annotations/{create_annotation_id(client, analyst)}"

    response = client.patch(path, json={"body": "edited"}, headers=analyst.headers)

    assert response.json()["edited_at"] is not None
    assert list_thread_bodies(client, analyst) == [["edited"]]


def test_deleted_annotation_cannot_be_edited(client, owner):
    path = f"/annotations/{create_annotation_id(client, owner)}"
    client.delete(path, headers=owner.headers)

    assert client.patch(path, json={"body": "edited"}, headers=owner.headers).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_an_annotation(client, owner, analyst, other_owner, method):
    path = f"/annotations/{create_annotation_id(client, analyst)}"

    status_codes = [
        client.request(method, path, json={"body": "x"}, headers=actor.headers).status_code
        for actor in (owner, other_owner)
    ]

    assert status_codes == [403, 404]


def test_deleting_a_parent_keeps_its_replies(client, owner, analyst):
    parent_id = create_annotation_id(client, owner, "parent")
    post_annotation(client, analyst, "before", parent_id=parent_id)

    client.delete(f"/annotations/{parent_id}", headers=owner.headers)
    post_annotation(client, analyst, "queued offline", parent_id=parent_id)

    assert list_thread_bodies(client, owner) == [["", "before", "queued offline"]]
    assert get_page(client, owner)["annotation_count"] == 2


def test_deleting_an_account_keeps_its_annotation(session, client, owner, analyst):
    post_annotation(client, analyst, "kept")

    session.execute(delete(User).where(User.id == analyst.user_id))

    [thread] = get_page(client, owner)["items"]
    assert (thread["body"], thread["author_name"]) == ("kept", None)


def test_thread_spans_the_records_of_one_tender(session, client, owner):
    create_duplicate(session, NOTICE_ID, id="copy")
    parent_id = create_annotation_id(client, owner, "on the copy", "copy")
    post_annotation(client, owner, "on the listed record", parent_id=parent_id)

    assert list_thread_bodies(client, owner) == [["on the copy", "on the listed record"]]


def test_parent_from_another_tender_is_not_found(session, client, owner):
    parent_id = create_annotation_id(client, owner, notice_id=create_notice(session, id="b").id)

    assert post_annotation(client, owner, parent_id=parent_id).status_code == 404


def test_other_organization_sees_no_annotation(client, owner, other_owner):
    post_annotation(client, owner)

    assert get_page(client, other_owner) == {
        "items": [],
        "next_cursor": None,
        "annotation_count": 0,
    }


@pytest.mark.parametrize("field", ["id", "parent_id"])
def test_other_organizations_id_is_not_found(client, owner, other_owner, field):
    annotation_id = create_annotation_id(client, owner)

    assert post_annotation(client, other_owner, **{field: annotation_id}).status_code == 404


def test_viewer_cannot_annotate(client, viewer):
    assert post_annotation(client, viewer).status_code == 403


def test_unknown_attachment_is_not_found(client, owner):
    assert (
        post_annotation(client, owner, attachment_id="9").json()["code"] == "attachment_not_found"
    )


@pytest.mark.parametrize(
    "values",
    [{"body": " \n"}, {"body": "x" * 4001}, {"body": "a\x00"}, {"page": 0}, {"page": 10**12}],
)
def test_invalid_annotation_is_refused(client, owner, values):
    assert post_annotation(client, owner, **values).status_code == 422


def test_full_thread_refuses_another_reply(client, owner, monkeypatch):
    monkeypatch.setattr("certame.annotations.service.MAX_REPLY_COUNT", 1)
    parent_id = create_annotation_id(client, owner)
    post_annotation(client, owner, parent_id=parent_id)

    response = post_annotation(client, owner, parent_id=parent_id)

    assert get_error(response) == (409, "reply_limit_reached")
