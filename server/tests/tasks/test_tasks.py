from concurrent.futures import ThreadPoolExecutor

import pytest

from certame.board.task_models import Task
from certame.ingestion.tender_merging import merge_tenders
from certame.notices.models import Notice
from certame.tasks.service import MAX_TASK_COUNT
from tests.board_requests import add_card, post_move
from tests.factories import PASSWORD, get_tender_id
from tests.responses import get_error
from tests.task_requests import add_task, delete_task, list_tasks, patch_task, post_task

DUE_AT = "2027-01-19T21:00:00Z"
LATER_DUE_AT = "2027-01-20T21:00:00Z"


@pytest.fixture
def task(client, owner, card):
    return add_task(client, owner, card["id"], due_at=DUE_AT, reminder_minutes=60)


def test_card_lists_its_tasks_by_due_time_then_by_creation(client, owner, card, time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    for title, due_at in [("E", None), ("D", LATER_DUE_AT), ("A", DUE_AT), ("B", DUE_AT)]:
        add_task(client, owner, card["id"], title=title, due_at=due_at)

    assert [task["title"] for task in list_tasks(client, owner, card["id"])] == ["A", "B", "D", "E"]


def test_task_names_its_assignee(client, owner, analyst, card):
    client.patch("/me", json={"name": "Bia Souza"}, headers=analyst.headers)

    task = add_task(client, owner, card["id"], assignee_id=str(analyst.user_id))

    assert task["assignee_name"] == "Bia Souza"


def test_lost_card_takes_a_task_for_its_appeal(client, owner, card):
    post_move(client, owner, card, "lost")

    assert post_task(client, owner, card["id"], title="Recurso").status_code == 201


@pytest.mark.parametrize(
    "values",
    [{"title": "  "}, {"due_at": "2027-01-19T18:00:00"}, {"reminder_minutes": 0}],
    ids=["blank title", "time without an offset", "reminder at the due time"],
)
def test_invalid_task_is_rejected(client, owner, card, values):
    assert post_task(client, owner, card["id"], **values).status_code == 422


def test_simultaneous_requests_do_not_exceed_the_limit(concurrent_client, session, owner, card):
    values = {"org_id": owner.org_id, "opportunity_id": card["id"], "title": "Cotar"}
    session.add_all(Task(**values) for _ in range(MAX_TASK_COUNT - 1))
    session.commit()

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(post_task, concurrent_client, owner, card["id"]) for _ in range(3)
        ]

    codes = sorted(future.result().json().get("code", "") for future in futures)
    assert codes == ["", "task_limit_reached", "task_limit_reached"]


def test_second_completion_keeps_the_first(client, owner, analyst, task):
    edit = {"is_done": True, "previous": {"is_done": False}}
    first = patch_task(client, analyst, task, **edit).json()

    second = patch_task(client, owner, task, **edit)

    assert first["is_done"]
    assert second.json() == first


def test_reopening_a_task_clears_its_completion(client, owner, task):
    patch_task(client, owner, task, is_done=True)

    assert patch_task(client, owner, task, is_done=False).json() == task


def test_edit_from_a_stale_screen_keeps_the_changes_of_a_teammate(client, owner, analyst, task):
    patch_task(client, analyst, task, due_at=LATER_DUE_AT, is_done=True)

    saved = patch_task(client, owner, task, title="Nova", previous={"title": task["title"]}).json()

    assert (saved["title"], saved["due_at"], saved["is_done"]) == ("Nova", LATER_DUE_AT, True)


def test_due_time_that_a_teammate_moved_is_a_conflict(client, owner, analyst, task):
    patch_task(client, analyst, task, due_at=LATER_DUE_AT)

    response = patch_task(client, owner, task, due_at=None, previous={"due_at": DUE_AT})

    assert get_error(response) == (409, "edit_conflict")


def test_previous_due_time_can_have_another_offset(client, owner, task):
    previous = {"due_at": "2027-01-19T18:00:00-03:00"}

    assert patch_task(client, owner, task, due_at=None, previous=previous).json()["due_at"] is None


def test_edit_does_not_restore_a_deleted_task(client, owner, analyst, card, task):
    delete_task(client, analyst, task)

    assert get_error(patch_task(client, owner, task, is_done=True)) == (404, "task_not_found")
    assert list_tasks(client, owner, card["id"]) == []


def test_removed_member_is_unassigned(client, owner, analyst, card):
    add_task(client, owner, card["id"], assignee_id=str(analyst.user_id))

    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    assert [task["assignee_id"] for task in list_tasks(client, owner, card["id"])] == [None]


def test_task_outlives_the_account_of_its_author(client, owner, analyst, card):
    add_task(client, analyst, card["id"], assignee_id=str(analyst.user_id), is_done=True)

    client.post("/me/deletion", json={"password": PASSWORD}, headers=analyst.headers)

    [task] = list_tasks(client, owner, card["id"])
    assert (task["is_done"], task["assignee_name"], task["completed_by_name"]) == (True, None, None)


def test_card_with_the_task_of_a_teammate_cannot_be_deleted(client, owner, analyst, card):
    add_task(client, analyst, card["id"])

    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_card_with_a_task_assigned_to_a_teammate_cannot_be_deleted(client, owner, analyst, card):
    add_task(client, owner, card["id"], assignee_id=str(analyst.user_id))

    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_card_with_a_task_done_by_a_teammate_cannot_be_deleted(client, owner, analyst, card, task):
    patch_task(client, analyst, task, is_done=True)

    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert get_error(response) == (409, "opportunity_has_moves")


def test_card_with_only_an_own_task_can_be_deleted(client, owner, card, task):
    response = client.delete(f"/opportunities/{card['id']}", headers=owner.headers)

    assert response.status_code == 204


def test_merged_card_has_the_tasks_of_both(client, session, owner, card):
    other_card = add_card(client, session, owner)
    add_task(client, owner, card["id"], title="Primeira")
    add_task(client, owner, other_card["id"], title="Segunda")
    kept_id, merged_id = (get_tender_id(session, row["notice_id"]) for row in (card, other_card))
    other_notice = session.get_one(Notice, other_card["notice_id"])
    other_notice.tender_id, other_notice.is_listed = kept_id, False

    merge_tenders(session, merged_id, kept_id)

    for opportunity_id in (card["id"], other_card["id"]):
        titles = [task["title"] for task in list_tasks(client, owner, opportunity_id)]
        assert titles == ["Primeira", "Segunda"]


def test_export_has_the_tasks_that_the_user_wrote_or_was_given(client, owner, analyst, card):
    add_task(client, analyst, card["id"], title="Escrita")
    add_task(client, owner, card["id"], title="Recebida", assignee_id=str(analyst.user_id))
    add_task(client, owner, card["id"], title="Alheia")

    export = client.get("/me/export", headers=analyst.headers).json()

    assert [row["title"] for row in export["tasks"]] == ["Escrita", "Recebida"]
