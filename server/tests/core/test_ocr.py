import pytest

from certame.core.ocr import extract_document_text, is_garbled, needs_ocr
from certame.core.pdf_text import inspect_pdf
from certame.core.programs import Program
from dev.pdf import build_pdf, build_scan_image, build_scanned_pdf
from tests.programs import requires_program

SENTENCE = "O prazo de validade da proposta não será inferior a sessenta dias."
STAMP = "Documento assinado por servidor. Para verificar a cópia, acesse o endereço do órgão."


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("\x01\x04\x05\x06\x07" * 100 + STAMP, True),
        ("2 SUD]R GH YDOLGDGH GD SURSRVWD " * 20 + STAMP, True),
        ("!\"#$%&'()*+ " * 60 + STAMP, True),
        (SENTENCE * 20, False),
        ("1 CANETA AZUL UN 200 R$ 1,50 R$ 300,00\n" * 30, False),
        ("ANEXO II", False),
    ],
    ids=["controls", "shifted letters", "symbols", "prose", "price table", "cover"],
)
def test_garbled_text_is_detected(text, expected):
    assert is_garbled(text) is expected


@pytest.mark.parametrize(
    ("content", "expected"),
    [(build_scanned_pdf([SENTENCE], STAMP), True), (build_pdf([SENTENCE]), False)],
    ids=["stamped scan", "text"],
)
def test_only_a_page_that_hides_text_needs_ocr(content, expected):
    [page] = inspect_pdf(content, max_page_count=1).pages

    assert needs_ocr(page) is expected


@requires_program(Program.TESSERACT)
def test_photo_that_is_upside_down_is_read():
    image = build_scan_image(f"{SENTENCE}\n" * 6, rotation=180)

    assert "validade da proposta" in extract_document_text(image, max_page_count=1)
