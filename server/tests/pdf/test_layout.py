from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from certame.pdf.document import CONTENT_WIDTH, render_pdf
from certame.pdf.styles import create_paragraph
from certame.pdf.table import Column, Row, RowKind, create_table
from certame.pdf.typeface import REGULAR_FONT, clean_text, measure_text, wrap_text
from tests.pdf_reading import read_pages, read_text

COLUMNS = [Column("Item"), Column("Texto", max_width=None)]


def render_content(*content):
    return render_pdf(list(content), title="Título", author="", footer="Rodapé")


def render_table(rows):
    return render_content(create_table(COLUMNS, rows, CONTENT_WIDTH))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ação ≥ 5 m² ±0,5 Ω ½ ™ Žižek", "Ação ≥ 5 m² ±0,5 Ω ½ ™ Žižek"),
        ("Ac\u0327a\u0303o", "Ação"),
        ("\uf0b7 A \x96 B", "• A – B"),
        ("A\tB\r\nC\u202e\u200b\x07", "A B\nC"),
        ("５ ㎏", "5 kg"),
        ("紙 😀", "□ □"),
    ],
)
def test_text_is_converted_to_what_the_font_draws(text, expected):
    assert clean_text(text) == expected


@settings(deadline=None, derandomize=True, max_examples=30)
@given(st.text())
def test_any_text_is_rendered(text):
    table = create_table(COLUMNS, [Row([text, text])], CONTENT_WIDTH)

    assert "Página 1 de 1" in read_text(render_content(create_paragraph(text, label=text), table))


def test_word_wider_than_its_line_is_split():
    lines = wrap_text(f"a {'W' * 100} b", REGULAR_FONT, 8, 100)

    assert "".join(lines).replace(" ", "") == f"a{'W' * 100}b"
    assert max(measure_text(line, REGULAR_FONT, 8) for line in lines) <= 100


def test_row_taller_than_a_page_continues_on_the_next():
    words = [f"w{number}" for number in range(3000)]

    pages = read_pages(render_table([Row(["1", " ".join(words)])]))

    assert len(pages) == 3
    assert [word for page in pages for word in page.split() if word[0] == "w"] == words


def test_section_heading_stays_with_its_first_row():
    rows = [Row(["Lote"], RowKind.SECTION), Row(["1", "Fim\n" * 10])] * 20

    pages = read_pages(render_table(rows))

    assert all(page.startswith("Item Texto Lote 1") for page in pages)


def test_each_page_has_its_number_and_the_page_count():
    pages = read_pages(render_table([Row(["1", "Papel"])] * 60))

    assert [page[-20:] for page in pages] == ["Rodapé Página 1 de 2", "Rodapé Página 2 de 2"]


def test_simultaneous_documents_keep_their_own_text():
    texts = [f"Ação {chr(0x410 + index)}" for index in range(16)]

    with ThreadPoolExecutor(8) as executor:
        files = list(executor.map(lambda text: render_content(create_paragraph(text)), texts))

    assert [read_text(content)[:6] for content in files] == texts
