from tests.alerts.factories import read_alerts
from tests.reminders.times import parse_time


def create_job_runner(jobs, session, time_machine):
    """Return a function that runs `jobs` at a Brasília time and gives the new headlines."""
    seen_ids = set()

    def run_jobs(local_time):
        time_machine.move_to(parse_time(local_time), tick=False)
        session.commit()
        for job in jobs:
            job.run()
        session.expire_all()
        alerts = [alert for alert in read_alerts(session) if alert.id not in seen_ids]
        seen_ids.update(alert.id for alert in alerts)
        return sorted(alert.headline for alert in alerts)

    return run_jobs
