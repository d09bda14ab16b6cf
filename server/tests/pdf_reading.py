import pypdfium2


def read_pages(content):
    """Return the text of each page, with single spaces between its words."""
    with pypdfium2.PdfDocument(content) as document:
        return [" ".join(page.get_textpage().get_text_range().split()) for page in document]


def read_text(content):
    return " ".join(read_pages(content))


def count_images(content):
    with pypdfium2.PdfDocument(content) as document:
        objects = [entry for page in document for entry in page.get_objects()]
        return sum(isinstance(entry, pypdfium2.PdfImage) for entry in objects)
