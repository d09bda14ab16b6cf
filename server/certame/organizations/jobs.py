from functools import partial

from certame.accounts.email_queue import send_due_emails
from certame.core.jobs import Job
from certame.core.services import Services
from certame.organizations.invitation_email import INVITATION_EMAIL_HANDLER


def create_jobs(services: Services) -> list[Job]:
    return [
        Job("send_invitations", 2, partial(send_due_emails, services, INVITATION_EMAIL_HANDLER))
    ]
