from certame.digests.jobs import create_jobs
from tests.factories import create_match
from tests.notice_factories import create_notice

SUNDAY_NOON = "2027-01-10T12:00:00-03:00"


def set_digest_enabled(client, actor, is_enabled=True):
    return client.put("/me/digest", json={"is_enabled": is_enabled}, headers=actor.headers)


def run_digest_jobs(services):
    for job in create_jobs(services):
        job.run()


def add_match(session, org_id, title="Materiais de limpeza", **values):
    return create_match(session, org_id, create_notice(session, title=title).id, **values)
