from reportlab.platypus import Flowable, PageBreak, Spacer

from certame.core.formatting import join_present
from certame.notices.models import Notice
from certame.pdf import styles
from certame.pdf.document import render_pdf
from certame.pdf.styles import create_paragraph
from certame.proposals.declaration_texts import DeclarationText
from certame.proposals.formatting import add_prefix
from certame.proposals.models import DeclarationKind
from certame.proposals.parties import (
    Bidder,
    format_place_and_date,
    format_tender_name,
    list_tender_fields,
)
from certame.proposals.pdf_parts import build_closing, build_fields, build_letterhead

TECHNICAL_LEAD = "Responsável técnico (nome e registro profissional)"


def write_declarations_pdf(bidder: Bidder, notice: Notice, texts: list[DeclarationText]) -> bytes:
    """Return one statement for the representative to sign, and another for the technical lead."""
    site_texts = [entry for entry in texts if entry.kind is DeclarationKind.SITE_KNOWLEDGE]
    other_texts = [entry for entry in texts if entry not in site_texts]
    content: list[Flowable] = []
    if other_texts:
        agent = join_present(", ", "seu representante legal", bidder.representative)
        content += _build_statement(bidder, notice, other_texts, agent, bidder.signature_lines)
    if site_texts:
        signature_lines = [TECHNICAL_LEAD, *bidder.signature_lines[1:]]
        content += [PageBreak()] if content else []
        content += _build_statement(
            bidder, notice, site_texts, "seu responsável técnico", signature_lines
        )
    title = join_present(" – ", "Declarações", format_tender_name(notice))
    return render_pdf(content, title=title, author=bidder.name, footer=f"{title} · {bidder.name}")


def _build_statement(
    bidder: Bidder,
    notice: Notice,
    texts: list[DeclarationText],
    agent: str,
    signature_lines: list[str],
) -> list[Flowable]:
    preamble = (
        f"{bidder.name}, inscrita no CNPJ sob o nº {bidder.cnpj}"
        f"{add_prefix(', com sede em ', bidder.address)}, por {agent}, declara, sob as penas da "
        "lei e para os fins da licitação acima, que:"
    )
    *paragraphs, last_paragraph = (
        create_paragraph(entry.text, styles.JUSTIFIED, label=f"{number}. {entry.title}.")
        for number, entry in enumerate(texts, start=1)
    )
    return [
        *build_letterhead(bidder),
        create_paragraph("DECLARAÇÕES" if paragraphs else "DECLARAÇÃO", styles.TITLE),
        *build_fields(list_tender_fields(notice)),
        Spacer(0, 10),
        create_paragraph(preamble, styles.JUSTIFIED),
        *paragraphs,
        build_closing(last_paragraph, format_place_and_date(bidder), signature_lines),
    ]
