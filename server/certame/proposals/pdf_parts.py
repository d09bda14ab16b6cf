"""The parts that a proposal and a declaration share."""

from io import BytesIO

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, Image, KeepTogether, Spacer, Table

from certame.pdf import styles
from certame.pdf.document import CONTENT_WIDTH
from certame.pdf.styles import create_paragraph
from certame.proposals.parties import Bidder, Field

LOGO_WIDTH = 42 * mm
LOGO_HEIGHT = 18 * mm
LOGO_GAP = 5 * mm
# Room for a handwritten signature, or for the stamp of a digital one.
SIGNATURE_HEIGHT = 20 * mm


def build_letterhead(bidder: Bidder) -> list[Flowable]:
    details = filter(None, (f"CNPJ {bidder.cnpj}", bidder.address, bidder.contacts))
    content = [
        create_paragraph(bidder.name, styles.STRONG),
        create_paragraph("\n".join(details), styles.CAPTION),
    ]
    if bidder.profile.logo:
        logo = Image(BytesIO(bidder.profile.logo), LOGO_WIDTH, LOGO_HEIGHT, kind="proportional")
        logo_width = logo.drawWidth + LOGO_GAP
        style = [("VALIGN", (0, 0), (-1, -1), "MIDDLE"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]
        content = [Table([[logo, content]], [logo_width, CONTENT_WIDTH - logo_width], style=style)]
    rule = HRFlowable("100%", thickness=0.8, color=styles.TEXT_COLOR, spaceBefore=6, spaceAfter=14)
    return [*content, rule]


def build_fields(fields: list[Field]) -> list[Flowable]:
    return [create_paragraph(text, label=f"{label}:") for label, text in fields]


def build_closing(
    last_paragraph: Flowable, place_and_date: str, signature_lines: list[str]
) -> Flowable:
    """Return the end of a document, in which the signature is never alone on a page."""
    content = [last_paragraph, Spacer(0, 8), create_paragraph(place_and_date, styles.RIGHT_ALIGNED)]
    if signature_lines:
        content += [
            Spacer(0, SIGNATURE_HEIGHT),
            HRFlowable(80 * mm, thickness=0.5, color=styles.TEXT_COLOR, spaceAfter=3),
            create_paragraph("\n".join(signature_lines), styles.CENTERED),
        ]
    return KeepTogether(content)
