"""A released summary did not record its files, so its `ready` can be false."""

from tests.summaries.reading import run_jobs

SUMMARY_PATH = "/notices/11222333000181-1-000001/2027/summary"


def test_summary_does_not_claim_that_the_edital_was_read(client, owner):
    summary = client.get(SUMMARY_PATH, headers=owner.headers).json()

    assert (summary["is_edital_read"], summary["is_partial"]) == (False, True)


def test_summary_is_read_again_once_opened(client, services, owner):
    client.get(SUMMARY_PATH, headers=owner.headers)

    run_jobs(services)

    assert client.get(SUMMARY_PATH, headers=owner.headers).json()["is_edital_read"] is True
