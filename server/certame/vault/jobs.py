from functools import partial

from certame.core.jobs import Job, process_batches
from certame.core.services import Services
from certame.vault.inspections import inspect_documents
from certame.vault.removals import remove_due_files


def create_jobs(services: Services) -> list[Job]:
    remove_batch = partial(remove_due_files, settings=services.settings)
    return [
        Job("remove_files", 60, partial(process_batches, services.session_factory, remove_batch)),
        Job("inspect_documents", 15, partial(inspect_documents, services)),
    ]
