from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.reminders.claims import remove_past_reminders
from certame.reminders.contracts import send_contract_reminders
from certame.reminders.deadlines import send_challenge_reminders, send_proposal_reminders
from certame.reminders.documents import send_expiry_reminders
from certame.reminders.tasks import send_task_reminders

INTERVAL_SECONDS_BY_FUNCTION = {
    send_task_reminders: 10,
    send_proposal_reminders: 30,
    send_challenge_reminders: 60,
    send_expiry_reminders: 60,
    send_contract_reminders: 60,
    remove_past_reminders: 3600,
}


def create_jobs(services: Services) -> list[Job]:
    return [
        Job(
            function.__name__, seconds, partial(process_batches, services.session_factory, function)
        )
        for function, seconds in INTERVAL_SECONDS_BY_FUNCTION.items()
    ]
