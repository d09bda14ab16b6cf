"""Lays content out on numbered A4 pages."""

from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from certame.accounts.models import Language
from certame.pdf.styles import MUTED_COLOR
from certame.pdf.typeface import REGULAR_FONT, register_fonts, wrap_text

PDF_MEDIA_TYPE = "application/pdf"
MARGIN = 17 * mm
CONTENT_WIDTH = A4[0] - 2 * MARGIN
CONTENT_HEIGHT = A4[1] - 2 * MARGIN
FOOTER_BASELINE = 10 * mm
FOOTER_FONT_SIZE = 7
PAGE_NUMBER_WIDTH = 20 * mm
PAGE_LABELS = {Language.PORTUGUESE: "Página {} de {}", Language.ENGLISH: "Page {} of {}"}
# ReportLab keeps the read position of a font's file in the font, which all threads share.
FONT_SUBSET_LOCK = Lock()

# Encoding the streams as ASCII is slow, and makes the file a quarter larger.
rl_config.useA85 = False


def render_pdf(
    content: list[Flowable],
    *,
    title: str,
    author: str,
    footer: str,
    language: Language = Language.PORTUGUESE,
) -> bytes:
    """Return a PDF whose metadata has only `title`, `author` and the time."""
    register_fonts()
    output = BytesIO()
    document = BaseDocTemplate(
        output, pagesize=A4, title=title, author=author, subject="", creator="", lang=language.value
    )
    document.initialFontName = REGULAR_FONT
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, CONTENT_HEIGHT, 0, 0, 0, 0)
    document.addPageTemplates(PageTemplate(frames=frame, onPageEnd=_refer_to_footer))

    class FooterCanvas(Canvas):  # type: ignore[misc]
        def save(self) -> None:
            _define_footers(self, footer, language, page_count=document.page)
            with FONT_SUBSET_LOCK:
                super().save()

    document.build(content, canvasmaker=FooterCanvas)
    return output.getvalue()


def _refer_to_footer(canvas: Canvas, document: BaseDocTemplate) -> None:
    # A footer has the page count, so it is a form that is defined after the last page.
    canvas.doForm(f"footer{document.page}")


def _define_footers(canvas: Canvas, footer: str, language: Language, page_count: int) -> None:
    lines = wrap_text(footer, REGULAR_FONT, FOOTER_FONT_SIZE, CONTENT_WIDTH - PAGE_NUMBER_WIDTH * 2)
    first_line = "".join(lines[:1]) + ("…" if len(lines) > 1 else "")
    for page in range(1, page_count + 1):
        canvas.beginForm(f"footer{page}")
        canvas.setFont(REGULAR_FONT, FOOTER_FONT_SIZE)
        canvas.setFillColor(MUTED_COLOR)
        canvas.drawString(MARGIN, FOOTER_BASELINE, first_line)
        page_label = PAGE_LABELS[language].format(page, page_count)
        canvas.drawRightString(MARGIN + CONTENT_WIDTH, FOOTER_BASELINE, page_label)
        canvas.endForm()
