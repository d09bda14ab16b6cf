from certame.core.jobs import Job
from certame.core.services import Services


def create_jobs(services: Services) -> list[Job]:
    return []
