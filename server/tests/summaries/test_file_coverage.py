"""What a summary says that it read."""

from datetime import timedelta
from threading import BoundedSemaphore

import pytest

from certame.attachments import archives
from certame.attachments.errors import AttachmentUnavailableError
from certame.core.ocr import PageText
from certame.core.programs import Program
from certame.summaries import documents, page_reading
from certame.summaries.jobs import summarize_tenders
from dev.fakes.attachments import build_zip
from dev.pdf import build_pdf, build_scanned_pdf
from tests.attachments.builders import build_docx, build_html, build_rar
from tests.notice_factories import create_notice
from tests.programs import requires_program
from tests.summaries.reading import DELIVERY_CLAUSE, build_attachment, run_jobs

EDITAL_PDF = build_pdf([DELIVERY_CLAUSE])
ITEM_LIST_PDF = build_pdf(["Relação de itens da compra: papel e caneta."])
STAMP = "Edital da Licitação. Impresso por convidado em 30/10/2026."


def list_files(summary):
    return [
        (file["entry_name"] or file["attachment_title"], file["status"], file["reason"])
        for file in summary["files"]
    ]


def list_values(summary):
    return [fact["value"] for fact in summary["facts"]]


@pytest.fixture
def request_summary(client, owner):
    return lambda notice_id: client.post(f"/notices/{notice_id}/summary", headers=owner.headers)


@requires_program(Program.LIBREOFFICE)
def test_word_edital_beside_a_pdf_is_read(summarize_files, get_summary):
    content = build_zip(
        {"RelacaoItens.pdf": ITEM_LIST_PDF, "PE 12.docx": build_docx(DELIVERY_CLAUSE)}
    )

    summary = get_summary(summarize_files(Edital=content))

    assert (list_values(summary), summary["is_edital_read"]) == ([10], True)


@requires_program(Program.BSDTAR)
def test_edital_in_a_rar_is_read(summarize_files, get_summary):
    summary = get_summary(summarize_files(Edital=build_rar({"Edital.pdf": EDITAL_PDF})))

    assert list_values(summary) == [10]


@requires_program(Program.TESSERACT)
def test_fact_of_a_stamped_scan_is_marked_as_read_by_ocr(summarize_files, get_summary):
    summary = get_summary(summarize_files(Edital=build_scanned_pdf([DELIVERY_CLAUSE], STAMP)))

    [fact] = summary["facts"]
    assert (fact["value"], fact["pages"][0]["is_ocr"]) == (10, True)


@requires_program(Program.TESSERACT)
def test_scan_that_shows_only_its_stamp_is_not_ready(summarize_files, get_summary):
    summary = get_summary(summarize_files(Edital=build_scanned_pdf([""], STAMP)))

    assert summary["status"] == "scanned"


@pytest.mark.usefixtures("missing_programs")
@pytest.mark.parametrize(
    ("name", "content", "expected_status"),
    [
        ("Edital.docx", build_docx(DELIVERY_CLAUSE), "failed"),
        ("Edital.html", build_html(DELIVERY_CLAUSE), "failed"),
        ("Edital.rar", build_rar({"Edital.pdf": EDITAL_PDF}), "failed"),
        ("Edital.pdf", build_scanned_pdf([DELIVERY_CLAUSE], STAMP), "scanned"),
    ],
    ids=["docx", "html", "rar", "scan"],
)
def test_edital_that_needs_a_missing_program_is_named(
    summarize_files, get_summary, name, content, expected_status
):
    archive = build_zip({name: content, "RelacaoItens.pdf": ITEM_LIST_PDF})

    summary = get_summary(summarize_files(Edital=archive))

    assert (summary["status"], summary["is_edital_read"]) == (expected_status, False)
    assert list_files(summary) == [
        (name, "not_read", "program_missing"),
        ("RelacaoItens.pdf", "read", None),
    ]


def test_annex_alone_does_not_count_as_the_edital(summarize_files, get_summary):
    summary = get_summary(summarize_files(Anexo=EDITAL_PDF))

    assert (list_values(summary), summary["is_edital_read"]) == ([10], False)


def test_unread_amendment_leaves_the_edital_unconfirmed(summarize_files, get_summary):
    summary = get_summary(summarize_files(Edital=EDITAL_PDF, Errata=b"%PDF-1.7 truncated"))

    assert (summary["status"], summary["is_edital_read"]) == ("ready", False)


@pytest.mark.parametrize(
    ("title", "heading"), [("AtaTotal", "Mensagens"), ("documento1", "ATA DA SESSÃO PÚBLICA")]
)
def test_session_minutes_give_no_fact(summarize_files, get_summary, title, heading):
    minutes = build_pdf([f"{heading}\n{DELIVERY_CLAUSE}"])

    summary = get_summary(summarize_files(Edital=ITEM_LIST_PDF, **{title: minutes}))

    assert summary["facts"] == []
    assert list_files(summary)[1] == (title, "not_read", "not_tender_document")


def test_edital_that_is_the_last_of_250_entries_is_read(summarize_files, get_summary):
    drawings = {f"prancha{number}.dwg": b"drawing" for number in range(249)}

    summary = get_summary(summarize_files(Edital=build_zip({**drawings, "Edital.pdf": EDITAL_PDF})))

    assert (list_values(summary), len(summary["files"])) == ([10], 250)


def test_entries_over_the_limit_are_reported(summarize_files, get_summary, monkeypatch):
    monkeypatch.setattr(archives, "MAX_ENTRY_COUNT", 1)
    content = build_zip({"Edital.pdf": EDITAL_PDF, "Errata.pdf": EDITAL_PDF})

    summary = get_summary(summarize_files(Edital=content))

    assert ("Edital", "not_read", "over_limit") in list_files(summary)
    assert summary["is_edital_read"] is False


def test_attachment_over_the_limit_is_reported(summarize_files, get_summary, monkeypatch):
    monkeypatch.setattr(documents, "MAX_DOWNLOAD_COUNT", 1)

    summary = get_summary(summarize_files(Anexo=ITEM_LIST_PDF, Edital=EDITAL_PDF))

    assert list_files(summary) == [("Edital", "read", None), ("Anexo", "not_read", "over_limit")]


def test_summary_requested_before_the_files_arrive_recovers(
    session, services, request_summary, get_summary
):
    notice = create_notice(session)
    request_summary(notice.id)
    run_jobs(services)
    notice.attachments = [build_attachment(services, EDITAL_PDF)]
    session.commit()

    assert get_summary(notice.id)["status"] == "pending"
    run_jobs(services)
    assert list_values(get_summary(notice.id)) == [10]


def test_failed_summary_recovers_after_a_long_outage(
    services, summarize_files, get_summary, portal_outage, running_clock
):
    notice_id = summarize_files(Edital=EDITAL_PDF)
    for delay_minutes in (1, 1, 5):
        running_clock.shift(timedelta(minutes=delay_minutes))
        run_jobs(services)
    portal_outage.undo()

    running_clock.shift(timedelta(minutes=10))
    run_jobs(services)

    assert list_values(get_summary(notice_id)) == [10]


def test_annex_missed_in_an_outage_is_read_later(
    services, summarize_files, get_summary, running_clock
):
    notice_id = summarize_files(Edital=ITEM_LIST_PDF, Anexo=AttachmentUnavailableError("502"))
    build_attachment(services, EDITAL_PDF, "Anexo")

    running_clock.shift(timedelta(minutes=5))
    run_jobs(services)

    assert list_values(get_summary(notice_id)) == [10]


def test_retry_that_reads_less_keeps_the_summary(
    services, summarize_files, get_summary, running_clock
):
    notice_id = summarize_files(Edital=EDITAL_PDF, Anexo=AttachmentUnavailableError("502"))
    build_attachment(services, AttachmentUnavailableError("502"), "Edital")

    running_clock.shift(timedelta(minutes=5))
    run_jobs(services)

    assert list_values(get_summary(notice_id)) == [10]


def test_scan_waits_for_a_slot_while_other_tenders_are_read(
    session, services, request_summary, get_summary
):
    contents = {"Edital digitalizado": build_scanned_pdf([""] * 3), "Edital": EDITAL_PDF}
    notice_ids = [
        create_notice(session, attachments=[build_attachment(services, content, title)]).id
        for title, content in contents.items()
    ]
    for notice_id in notice_ids:
        request_summary(notice_id)

    summarize_tenders(services, slow_slots=BoundedSemaphore(0))

    assert [get_summary(notice_id)["status"] for notice_id in notice_ids] == ["pending", "ready"]


def test_ocr_progress_is_visible_while_it_runs(
    session, services, request_summary, get_summary, monkeypatch
):
    scan = build_attachment(services, build_scanned_pdf(["", ""]))
    notice_id = create_notice(session, attachments=[scan]).id
    request_summary(notice_id)
    finished_counts = []

    def record_progress(*_arguments):
        finished_counts.append(get_summary(notice_id)["progress"]["finished_ocr_page_count"])
        return PageText(DELIVERY_CLAUSE, is_ocr=True)

    monkeypatch.setattr(page_reading, "recognize_page", record_progress)

    run_jobs(services)

    assert finished_counts == [0, 1]
