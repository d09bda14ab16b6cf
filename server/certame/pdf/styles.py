"""Colors and paragraphs. The colors are neutral, since a document carries its author's identity."""

from xml.sax.saxutils import escape, quoteattr

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_JUSTIFY, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph

from certame.pdf.typeface import BOLD_FONT, REGULAR_FONT, clean_text, register_fonts

TEXT_COLOR = HexColor("#111827")
MUTED_COLOR = HexColor("#4B5563")
RULE_COLOR = HexColor("#C4CAD3")
FILL_COLOR = HexColor("#EEF1F5")
LINK_COLOR = HexColor("#1A508C")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=13, textColor=TEXT_COLOR)
JUSTIFIED = ParagraphStyle("justified", BODY, alignment=TA_JUSTIFY, spaceAfter=5)
CENTERED = ParagraphStyle("centered", BODY, alignment=TA_CENTER)
RIGHT_ALIGNED = ParagraphStyle("right_aligned", BODY, alignment=TA_RIGHT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=11, textColor=MUTED_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT, fontSize=11, leading=15)
TITLE = ParagraphStyle("title", CENTERED, fontName=BOLD_FONT, fontSize=14, leading=18, spaceAfter=8)
HEADING = ParagraphStyle(
    "heading", BODY, fontName=BOLD_FONT, fontSize=10, spaceBefore=12, spaceAfter=4
)


def create_paragraph(text: str, style: ParagraphStyle = BODY, *, label: str = "") -> Paragraph:
    """Return a paragraph that shows `text` literally, after `label` in bold."""
    register_fonts()
    prefix = f"<b>{_escape_text(label)}</b> " if label else ""
    return Paragraph(prefix + _escape_text(text), style)


def create_link(url: str, style: ParagraphStyle = BODY, *, label: str) -> Paragraph:
    """Return a paragraph that shows and opens `url`, after `label` in bold."""
    register_fonts()
    link = f'<a href={quoteattr(url)} color="{LINK_COLOR.hexval()}">{_escape_text(url)}</a>'
    return Paragraph(f"<b>{_escape_text(label)}</b> {link}", style)


def _escape_text(text: str) -> str:
    return escape(clean_text(text)).replace("\n", "<br/>")
