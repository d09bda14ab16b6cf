from datetime import timedelta

import pytest

from certame.ingestion.connectors.pncp_records import parse_details
from certame.ingestion.detail_store import store_details
from certame.summaries import documents
from dev.fakes.attachments import build_zip
from dev.pdf import build_pdf
from dev.tender_document import build_tender_pdf
from tests.factories import create_opportunity
from tests.notice_factories import create_notice
from tests.portal_payloads import build_pncp_file
from tests.summaries.reading import DELIVERY_CLAUSE, build_attachment, run_jobs


def test_notice_has_no_summary_until_one_is_requested(session, services, get_summary):
    notice = create_notice(session)
    run_jobs(services)

    assert get_summary(notice.id)["status"] == "not_requested"


def test_fact_has_its_passage_and_page(summarize_files, get_summary):
    notice_id = summarize_files(Edital=build_pdf(["Capa", DELIVERY_CLAUSE]))

    assert get_summary(notice_id)["facts"] == [
        {
            "field": "delivery_days",
            "value": 10,
            "is_business_days": False,
            "passage": DELIVERY_CLAUSE,
            "pages": [
                {
                    "attachment_id": "Edital",
                    "attachment_title": "Edital",
                    "entry_name": None,
                    "page": 2,
                    "is_ocr": False,
                }
            ],
        }
    ]


def test_boarded_notice_is_summarized_without_a_request(session, services, owner, get_summary):
    notice = create_notice(session, attachments=[build_attachment(services, build_tender_pdf())])
    create_opportunity(session, owner.org_id, notice.id)

    run_jobs(services)

    assert get_summary(notice.id)["status"] == "ready"


def test_demanded_documents_become_checklist_requirements(summarize_files, get_summary):
    summary = get_summary(summarize_files(Edital=build_tender_pdf()))

    assert sorted(summary["required_doc_types"]) == ["attestation", "balance_sheet", "bankruptcy"]


def test_page_of_a_zipped_pdf_names_its_entry(summarize_files, get_summary):
    content = build_zip({"anexos/termo.pdf": build_pdf([DELIVERY_CLAUSE])})

    [fact] = get_summary(summarize_files(Edital=content))["facts"]

    assert fact["pages"][0]["entry_name"] == "anexos/termo.pdf"


def test_challenge_document_is_not_read(summarize_files, get_summary):
    notice_id = summarize_files(Pedido_de_Impugnação=build_pdf([DELIVERY_CLAUSE]))

    assert get_summary(notice_id)["status"] == "no_documents"


def test_pdf_without_text_is_reported_as_scanned(summarize_files, get_summary):
    assert get_summary(summarize_files(Edital=build_pdf(["", ""])))["status"] == "scanned"


@pytest.mark.usefixtures("missing_programs")
def test_garbled_pages_are_counted(summarize_files, get_summary):
    notice_id = summarize_files(Edital=build_pdf([DELIVERY_CLAUSE, "2 SUD]R GH HQWUHJD " * 5]))

    assert get_summary(notice_id)["unreadable_page_count"] == 1


def test_damaged_edital_beside_an_annex_is_not_ready(summarize_files, get_summary):
    notice_id = summarize_files(Edital=b"%PDF-1.7 truncated", Anexo=build_pdf([DELIVERY_CLAUSE]))

    summary = get_summary(notice_id)

    assert (summary["status"], summary["is_partial"]) == ("failed", True)


def test_page_limit_makes_the_summary_partial(summarize_files, get_summary, monkeypatch):
    monkeypatch.setattr(documents, "MAX_PAGE_COUNT", 2)

    summary = get_summary(summarize_files(Edital=build_tender_pdf()))

    assert (summary["files"][0]["read_page_count"], summary["is_partial"]) == (2, True)


def test_download_is_retried_after_an_outage(
    services, summarize_files, get_summary, portal_outage, running_clock
):
    notice_id = summarize_files(Edital=build_tender_pdf())
    portal_outage.undo()
    running_clock.shift(timedelta(minutes=1))

    run_jobs(services)

    assert get_summary(notice_id)["status"] == "ready"


@pytest.mark.usefixtures("portal_outage")
def test_summary_fails_after_three_attempts(services, summarize_files, get_summary, running_clock):
    notice_id = summarize_files(Edital=build_tender_pdf())

    for _ in range(2):
        running_clock.shift(timedelta(minutes=1))
        run_jobs(services)

    assert get_summary(notice_id)["status"] == "failed"


def test_amended_tender_is_read_again(session, services, owner, get_summary):
    original = build_attachment(services, build_pdf([DELIVERY_CLAUSE]))
    notice = create_notice(session, attachments=[original])
    create_opportunity(session, owner.org_id, notice.id)
    run_jobs(services)
    amended_pdf = build_pdf(["O prazo de entrega é de 25 dias."])
    notice.attachments = [build_attachment(services, amended_pdf, "Edital retificado")]
    session.commit()

    run_jobs(services)

    assert get_summary(notice.id)["facts"][0]["value"] == 25


def test_inactive_file_leaves_the_summary(session, services, summarize_files, get_summary):
    notice_id = summarize_files(Edital=build_pdf([DELIVERY_CLAUSE]))

    store_details(session, {notice_id: parse_details(None, [build_pncp_file(statusAtivo=False)])})
    session.commit()

    assert get_summary(notice_id)["facts"] == []
    run_jobs(services)
    assert get_summary(notice_id)["status"] == "no_documents"
