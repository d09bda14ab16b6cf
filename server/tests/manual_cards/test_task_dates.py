from certame.reminders.tasks import send_task_reminders
from tests.reminders.times import parse_time
from tests.task_requests import add_task


def test_task_is_in_the_agenda_and_is_reminded(client, session, owner, create_card, time_machine):
    time_machine.move_to(parse_time("2027-01-18T17:30"), tick=False)
    card = create_card()
    add_task(client, owner, card["id"], due_at="2027-01-18T18:00-03:00", reminder_minutes=60)

    [entry] = client.get("/agenda", headers=owner.headers).json()["items"]

    assert (entry["kind"], entry["title"]) == ("task", "Pneus para a frota")
    assert send_task_reminders(session) == 1


def test_term_is_counted_without_a_state(client, owner, create_card):
    path = f"/opportunities/{create_card()['id']}/term-end"
    term = {"starts_at": "2027-04-19T10:00-03:00", "length": 3, "unit": "business_days"}

    assert client.get(path, params=term, headers=owner.headers).json() == {
        "due_at": "2027-04-23T18:00:00-03:00",
        "holidays": ["2027-04-21"],
    }
