from io import BytesIO
from threading import current_thread

import anyio
import pytest

from certame.attachments import admission
from certame.attachments.errors import AttachmentUnavailableError
from certame.core.programs import Program
from dev.fakes.attachments import build_zip
from tests.attachments.builders import build_docx, build_rar
from tests.notice_factories import create_notice
from tests.programs import requires_program
from tests.responses import get_error

PDF_CONTENT = b"%PDF-1.7 edital"
FILE_URL = "https://portal.example/arquivos/1"
NOTICE_PATH = "/notices/46634101000115-1-000116/2027"
PATH = f"{NOTICE_PATH}/attachments/1"


@pytest.fixture
def create_attachment(session, services):
    def store_attachment(content=PDF_CONTENT, title="EDITAL", url=FILE_URL):
        attachment = {"id": "1", "title": title, "type": "Edital", "url": url, "published_at": None}
        create_notice(session, id=NOTICE_PATH.removeprefix("/notices/"), attachments=[attachment])
        services.attachment_downloader.files[url] = content

    return store_attachment


def test_pdf_is_served_with_its_type_and_name(client, viewer, create_attachment):
    create_attachment(title="Pregão 10/2027\r\n")

    response = client.get(f"{PATH}/file", headers=viewer.headers)

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''Preg%C3%A3o%2010-2027.pdf"
    )


@pytest.mark.parametrize("path", [PATH, f"{PATH}/file"])
def test_request_without_a_permit_times_out(client, viewer, create_attachment, monkeypatch, path):
    create_attachment()
    client.app.state.attachment_request_semaphore = anyio.Semaphore(0)
    monkeypatch.setattr(admission, "PERMIT_TIMEOUT_SECONDS", 0)

    response = client.get(path, headers=viewer.headers)

    assert get_error(response) == (503, "attachment_unavailable")


def test_permit_is_released_before_the_file_is_sent(
    client, viewer, services, create_attachment, monkeypatch
):
    create_attachment()
    semaphore = client.app.state.attachment_request_semaphore = anyio.Semaphore(1)
    permit_counts = []

    class RecordingFile(BytesIO):
        def read(self, size=-1):
            permit_counts.append(semaphore.value)
            return super().read(size)

    downloader = services.attachment_downloader
    monkeypatch.setattr(downloader, "open_file", lambda url: RecordingFile(PDF_CONTENT))

    client.get(f"{PATH}/file", headers=viewer.headers)

    # The reads return the header, the content and the end of the file.
    assert permit_counts == [0, 1, 1]


@pytest.fixture
def reading_threads(services, monkeypatch):
    """Collect the threads that read a whole attachment into memory."""
    threads = []

    class RecordingFile(BytesIO):
        def read(self, size=-1):
            if size < 0:
                threads.append(current_thread())
            return super().read(size)

    downloader = services.attachment_downloader
    monkeypatch.setattr(downloader, "open_file", lambda url: RecordingFile(downloader.files[url]))
    return threads


@pytest.mark.parametrize("path", [PATH, f"{PATH}/file"])
def test_pdf_is_never_held_in_memory(client, viewer, create_attachment, reading_threads, path):
    create_attachment()

    assert client.get(path, headers=viewer.headers).status_code == 200
    assert reading_threads == []


@pytest.mark.parametrize("path", [PATH, f"{PATH}/file"])
def test_only_two_threads_hold_an_archive_in_memory(
    client, viewer, create_attachment, reading_threads, path
):
    create_attachment(build_zip({"Termo.pdf": PDF_CONTENT}))

    for _ in range(3):
        client.get(path, headers=viewer.headers)

    assert len(reading_threads) == 3
    assert len(set(reading_threads)) <= 2


@pytest.mark.parametrize("title", ["edital", "edital.pdf"])
def test_zip_attachment_is_not_opened_as_pdf(client, viewer, create_attachment, title):
    create_attachment(build_zip({"Anexos/Termo": PDF_CONTENT}), title)

    contents = client.get(PATH, headers=viewer.headers).json()

    assert contents["file"]["media_type"] == "application/zip"
    assert contents["file"]["file_name"] == "edital.zip"
    assert contents["entries"] == [
        {
            "entry_name": "Anexos/Termo",
            "file_name": "Termo.pdf",
            "media_type": "application/pdf",
            "size_bytes": 15,
            "is_convertible": False,
        }
    ]


def test_entry_of_a_zip_is_served_alone(client, viewer, create_attachment):
    create_attachment(build_zip({"a.txt": b"a", "Anexos/Termo.pdf": PDF_CONTENT}))

    response = client.get(f"{PATH}/file?entry_name=Anexos/Termo.pdf", headers=viewer.headers)

    assert response.content == PDF_CONTENT


def test_file_of_unknown_type_keeps_its_name(client, viewer, create_attachment):
    create_attachment(b"<script></script>", "planilha.csv")

    file = client.get(PATH, headers=viewer.headers).json()["file"]

    assert (file["file_name"], file["media_type"]) == ("planilha.csv", "application/octet-stream")


@pytest.mark.parametrize(
    ("path", "code"),
    [
        (f"{NOTICE_PATH}/attachments/2", "attachment_not_found"),
        (f"{PATH}/file?entry_name=a.pdf", "archive_entry_not_found"),
    ],
)
def test_unknown_file_is_not_found(client, viewer, create_attachment, path, code):
    create_attachment()

    response = client.get(path, headers=viewer.headers)

    assert get_error(response) == (404, code)


@pytest.mark.parametrize("url", [None, "https://portaldecompraspublicas.example/1"])
def test_linked_file_is_not_copied(client, viewer, create_attachment, url):
    create_attachment(url=url)

    [attachment] = client.get(NOTICE_PATH, headers=viewer.headers).json()["attachments"]
    response = client.get(f"{PATH}/file", headers=viewer.headers)

    assert (attachment["url"], attachment["is_downloadable"]) == (url, False)
    assert response.json()["code"] == "attachment_not_downloadable"


def test_portal_outage_is_reported_as_unavailable(client, viewer, create_attachment):
    create_attachment(AttachmentUnavailableError("The portal sent no file (status 502)."))

    response = client.get(PATH, headers=viewer.headers)

    assert get_error(response) == (503, "attachment_unavailable")


@requires_program(Program.BSDTAR)
def test_entries_of_a_rar_are_listed(client, viewer, create_attachment):
    create_attachment(build_rar({"Edital.pdf": PDF_CONTENT}))

    contents = client.get(PATH, headers=viewer.headers).json()

    assert [entry["entry_name"] for entry in contents["entries"]] == ["Edital.pdf"]


def test_damaged_archive_says_that_entries_are_missing(client, viewer, create_attachment):
    create_attachment(build_zip({"Edital.pdf": PDF_CONTENT})[:40])

    contents = client.get(PATH, headers=viewer.headers).json()

    assert contents["omitted_entries"] == [{"entry_name": None, "reason": "damaged"}]


def test_word_document_is_served_unchanged_by_default(client, viewer, create_attachment):
    content = build_docx("Edital")
    create_attachment(content)

    assert client.get(f"{PATH}/file", headers=viewer.headers).content == content


@requires_program(Program.LIBREOFFICE)
def test_word_document_is_served_as_pdf_on_request(client, viewer, create_attachment):
    create_attachment(build_docx("Edital"))

    response = client.get(f"{PATH}/file?as_pdf=true", headers=viewer.headers)

    assert (response.headers["Content-Type"], response.content[:5]) == ("application/pdf", b"%PDF-")
