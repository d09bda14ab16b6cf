import pypdfium2
import pytest
from PIL import Image
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

from certame.attachments.conversion import convert_to_pdf
from certame.attachments.file_types import detect_file_type
from certame.core.programs import Program
from tests.attachments.builders import build_doc, build_docx, build_html, build_odt, build_rtf
from tests.attachments.mock_server import run_server
from tests.programs import requires_program

TEXT = "A proposta é válida por 60 dias, contados da sessão de licitação."
LOCAL_IMAGE_SIZE = (37, 41)


@requires_program(Program.LIBREOFFICE)
@pytest.mark.parametrize(
    "build_document", [build_doc, build_docx, build_odt, build_rtf, build_html]
)
def test_document_is_converted_without_what_it_links_to(build_document, tmp_path):
    text_path, image_path = tmp_path / "local.txt", tmp_path / "local.png"
    text_path.write_text("local file")
    Image.new("RGB", LOCAL_IMAGE_SIZE, "red").save(image_path)

    with run_server("127.0.0.1") as server:
        urls = [f"{server.url}/remote.png", text_path.as_uri(), image_path.as_uri()]
        content = build_document(TEXT, urls)
        server.requested_paths.clear()
        pages = list(pypdfium2.PdfDocument(convert_to_pdf(content, detect_file_type(content))))

    text = "".join(page.get_textpage().get_text_range() for page in pages)
    images = [image for page in pages for image in page.get_objects([FPDF_PAGEOBJ_IMAGE])]
    assert TEXT in text
    assert "local file" not in text
    assert LOCAL_IMAGE_SIZE not in [image.get_px_size() for image in images]
    assert server.requested_paths == []
