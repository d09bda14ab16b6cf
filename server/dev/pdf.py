from collections.abc import Iterable

from fpdf import FPDF


def build_pdf(page_texts: Iterable[str]) -> bytes:
    """Return a PDF with one page per text. A line in capitals is set as a heading."""
    pdf = FPDF()
    pdf.core_fonts_encoding = "cp1252"
    pdf.set_margin(22)
    for page_text in page_texts:
        pdf.add_page()
        for line in page_text.splitlines():
            pdf.set_font("Helvetica", "B" if line.isupper() else "", 12)
            pdf.multi_cell(0, 6, line, align="L", new_x="LMARGIN", new_y="NEXT")
            pdf.ln(3)
    return bytes(pdf.output())
