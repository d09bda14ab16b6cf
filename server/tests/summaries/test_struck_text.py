"""Text that a document strikes through is not part of the tender."""

import pytest

from certame.core.programs import Program
from certame.summaries.page_reading import ReadingBudget, read_file_pages
from tests.attachments.builders import build_docx, build_html
from tests.programs import requires_program

pytestmark = requires_program(Program.LIBREOFFICE)


def build_formatted_docx(before, text, after, run_properties):
    def start_run(properties=""):
        return f'</w:t></w:r><w:r><w:rPr>{properties}</w:rPr><w:t xml:space="preserve">'

    return build_docx(start_run() + before + start_run(run_properties) + text + start_run() + after)


def read_text(content):
    pages = read_file_pages(content, ReadingBudget(page_count=9, seconds=60), lambda *_: None)
    return " ".join(word for page in pages.texts.values() for word in page.text.split())


@pytest.mark.parametrize("run_properties", ["<w:strike/>", "<w:dstrike/>"])
def test_struck_words_are_omitted(run_properties):
    content = build_formatted_docx("Entrega em ", "30 dias", " 45 dias.", run_properties)

    assert read_text(content) == "Entrega em 45 dias."


def test_struck_clause_of_several_pages_is_omitted():
    content = build_formatted_docx("Edital. ", "Exige-se amostra. " * 400, " Fim.", "<w:strike/>")

    assert read_text(content) == "Edital. Fim."


@pytest.mark.parametrize(
    "run_properties", ['<w:u w:val="single"/>', '<w:highlight w:val="yellow"/>']
)
def test_emphasized_words_are_kept(run_properties):
    content = build_formatted_docx("Entrega em ", "30 dias", ".", run_properties)

    assert read_text(content) == "Entrega em 30 dias."


def test_text_between_the_borders_of_a_table_is_kept():
    content = build_html('<table border="1"><tr><td>Prazo</td><td>30 dias</td></tr></table>')

    assert read_text(content) == "Prazo 30 dias"
