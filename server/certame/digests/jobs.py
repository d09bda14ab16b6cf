from functools import partial

from certame.accounts.email_queue import send_due_emails
from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.digests.delivery import DIGEST_EMAIL_HANDLER, queue_digests


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("queue_digests", 60, partial(process_batches, services.session_factory, queue_digests)),
        # A job has its own thread, so sign-in e-mails do not wait for a morning's digests.
        Job("send_digests", 5, partial(send_due_emails, services, DIGEST_EMAIL_HANDLER)),
    ]
