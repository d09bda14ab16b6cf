from collections.abc import Iterable
from datetime import UTC, datetime
from io import BytesIO

import pypdfium2
from fpdf import FPDF

# With the current time in its metadata, equal texts would give different bytes.
CREATION_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def build_pdf(page_texts: Iterable[str]) -> bytes:
    """Return a PDF with one page per text. A line in capitals is set as a heading."""
    pdf = _create_document()
    pdf.core_fonts_encoding = "cp1252"
    pdf.set_margin(22)
    for page_text in page_texts:
        pdf.add_page()
        for line in page_text.splitlines():
            pdf.set_font("Helvetica", "B" if line.isupper() else "", 12)
            pdf.multi_cell(0, 6, line, align="L", new_x="LMARGIN", new_y="NEXT")
            pdf.ln(3)
    return bytes(pdf.output())


def build_scan_image(text: str, rotation: int = 0) -> bytes:
    """Return a PNG picture of a page with `text`, turned clockwise by `rotation` degrees."""
    page = pypdfium2.PdfDocument(build_pdf([text]))[0]
    buffer = BytesIO()
    page.render(scale=2, rotation=rotation, grayscale=True).to_pil().save(buffer, "PNG")
    return buffer.getvalue()


def build_scanned_pdf(page_texts: Iterable[str], stamp: str = "") -> bytes:
    """Return a PDF whose pages are pictures. Its text layer holds only `stamp`."""
    pdf = _create_document()
    pdf.set_font("Helvetica", size=8)
    for page_text in page_texts:
        pdf.add_page()
        pdf.image(BytesIO(build_scan_image(page_text)), 0, 0, pdf.w, pdf.h)
        pdf.text(10, pdf.h - 10, stamp)
    return bytes(pdf.output())


def _create_document() -> FPDF:
    pdf = FPDF()
    pdf.set_creation_date(CREATION_TIME)
    return pdf
