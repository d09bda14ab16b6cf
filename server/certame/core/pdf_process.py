"""The child process of `pdf_text`. It reads a PDF from standard input, and imports only PDFium."""

import json
import sys

import pypdfium2
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_PATH, FPDF_PAGEOBJ_TEXT

# PDFium writes this character in place of a hyphen that ends a line.
LINE_BREAK_HYPHEN = "\ufffe"
MAX_PAGE_LENGTH = 20_000
# A page with this much text is no scan, so its graphics are not measured.
MAX_SCAN_TEXT_LENGTH = 1000
# 200 dots per inch, in pixels per point.
RENDER_SCALE = 200 / 72
MAX_RENDER_PIXELS = 3500
# In points. The bounds of a stroke are larger than the stroke.
MAX_STRIKE_HEIGHT = 4
STRIKE_END_TOLERANCE = 2
# The range of a strike's height above the baseline, as a share of the font size.
STRIKE_OFFSET_RANGE = (0.1, 0.5)


def describe_page(page: pypdfium2.PdfPage, *, omits_struck_text: bool) -> dict[str, object]:
    if omits_struck_text:
        remove_struck_text(page)
    text = page.get_textpage().get_text_range()[:MAX_PAGE_LENGTH]
    text = text.replace("\r\n", "\n").replace(LINE_BREAK_HYPHEN, "").replace("\x00", "")
    image_area, path_count = 0.0, 0
    if len(text) < MAX_SCAN_TEXT_LENGTH:
        for page_object in page.get_objects([FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_PATH]):
            if page_object.type == FPDF_PAGEOBJ_IMAGE:
                image_area += measure_area(page_object)
            else:
                path_count += 1
    width, height = page.get_size()
    return {"text": text, "image_share": image_area / (width * height), "path_count": path_count}


def measure_area(page_object: pypdfium2.PdfObject) -> float:
    """Return the area in page units. An object in a form is scaled by each enclosing form."""
    matrix = page_object.get_matrix()
    scale = float(abs(matrix.a * matrix.d - matrix.b * matrix.c))
    return scale * measure_area(page_object.container) if page_object.container else scale


def remove_struck_text(page: pypdfium2.PdfPage) -> None:
    """Remove each text object that a horizontal line crosses from end to end."""
    paths = (path.get_bounds() for path in page.get_objects([FPDF_PAGEOBJ_PATH], max_depth=1))
    lines = [
        (left - STRIKE_END_TOLERANCE, right + STRIKE_END_TOLERANCE, (bottom + top) / 2)
        for left, bottom, right, top in paths
        if top - bottom <= MAX_STRIKE_HEIGHT
    ]
    for text in list(page.get_objects([FPDF_PAGEOBJ_TEXT], max_depth=1)):
        left, _, right, _ = text.get_bounds()
        matrix = text.get_matrix()
        font_size = text.get_font_size() * matrix.d
        min_y, max_y = (matrix.f + offset * font_size for offset in STRIKE_OFFSET_RANGE)
        if any(min_y < y < max_y and start <= left and right <= end for start, end, y in lines):
            page.remove_obj(text)


def render_page(page: pypdfium2.PdfPage) -> bytes:
    scale = min(RENDER_SCALE, MAX_RENDER_PIXELS / max(page.get_size()))
    bitmap = page.render(scale=scale, grayscale=True)
    return f"P5 {bitmap.stride} {bitmap.height} 255\n".encode() + bytes(bitmap.buffer)


if __name__ == "__main__":
    command, number = sys.argv[1], int(sys.argv[2])
    document = pypdfium2.PdfDocument(sys.stdin.buffer.read())
    if command == "render":
        sys.stdout.buffer.write(render_page(document[number]))
    else:
        omits_struck_text = command == "inspect-unstruck"
        pages = [
            describe_page(document[index], omits_struck_text=omits_struck_text)
            for index in range(min(len(document), number))
        ]
        json.dump({"page_count": len(document), "pages": pages}, sys.stdout)
