"""The Prometheus metrics that a process counts itself. No label holds a user's data."""

from prometheus_client import Counter, Histogram

REQUEST_SECONDS = Histogram(
    "certame_request_seconds", "Time to answer a request.", ["method", "route", "status_code"]
)
PUSHES = Counter("certame_pushes", "Pushes sent to the gateway.", ["outcome"])
JOB_FAILURES = Counter("certame_job_failures", "Runs of a job that raised.", ["job"])
