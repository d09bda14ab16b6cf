import pytest

from certame.attachments.conversion import convert_to_pdf
from certame.core.errors import UnavailableError
from tests.notice_factories import create_notice
from tests.summaries.reading import build_attachment, run_jobs


@pytest.fixture
def get_summary(client, owner):
    return lambda notice_id: client.get(
        f"/notices/{notice_id}/summary", headers=owner.headers
    ).json()


@pytest.fixture
def summarize_files(client, session, services, owner):
    """Return a function that summarizes a notice with the given files and returns its id."""

    def summarize_files(**contents_by_title):
        attachments = [
            build_attachment(services, content, title)
            for title, content in contents_by_title.items()
        ]
        notice_id = create_notice(session, attachments=attachments).id
        client.post(f"/notices/{notice_id}/summary", headers=owner.headers)
        run_jobs(services)
        return notice_id

    return summarize_files


@pytest.fixture
def missing_programs(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))
    convert_to_pdf.cache_clear()


@pytest.fixture
def portal_outage(services):
    """Make every download fail until the test calls `undo()`."""

    def raise_unavailable(url):
        raise UnavailableError("attachment_unavailable", url)

    patch = pytest.MonkeyPatch()
    patch.setattr(services.attachment_downloader, "download", raise_unavailable)
    return patch
