import pytest

from certame.core.pdf_text import UnreadablePdfError, extract_page_texts
from dev.pdf import build_pdf


def test_pages_beyond_the_limit_are_not_read():
    content = build_pdf(["Licitação", "Pregão", "Anexo"])

    assert extract_page_texts(content, max_page_count=2, timeout_seconds=60) == [
        "Licitação",
        "Pregão",
    ]


def test_damaged_file_is_unreadable():
    with pytest.raises(UnreadablePdfError, match="CalledProcessError"):
        extract_page_texts(b"%PDF-1.7 truncated", max_page_count=1, timeout_seconds=60)


def test_extraction_stops_at_the_timeout():
    with pytest.raises(UnreadablePdfError, match="TimeoutExpired"):
        extract_page_texts(build_pdf(["Edital"]), max_page_count=1, timeout_seconds=0)
