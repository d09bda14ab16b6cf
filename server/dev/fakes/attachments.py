from collections.abc import Mapping
from functools import cache
from io import BytesIO
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZipFile

from certame.attachments.errors import AttachmentNotDownloadableError
from dev.pdf import build_pdf
from dev.tender_document import build_tender_pdf

LINK_ONLY_HOST = "portaldecompraspublicas"
PROPOSAL_TEMPLATE = """ANEXO II - MODELO DE PROPOSTA
Razão social, CNPJ, endereço, telefone e e-mail do licitante.
Para cada item: descrição, marca, quantidade, valor unitário e valor total.
Local, data e assinatura do representante legal."""


class FakeAttachmentDownloader:
    """Serves the content registered in `files`, by URL, or raises it if it is an exception.

    Any other URL gives an invented tender document, inside a ZIP if the URL contains `.zip`.
    """

    def __init__(self) -> None:
        self.files: dict[str, bytes | Exception] = {}

    def can_download(self, url: str) -> bool:
        return LINK_ONLY_HOST not in url

    def download(self, url: str) -> bytes:
        if not self.can_download(url):
            raise AttachmentNotDownloadableError(url)
        if url not in self.files:
            return build_tender_zip() if ".zip" in url.lower() else build_tender_pdf()
        content = self.files[url]
        if isinstance(content, Exception):
            raise content
        return content

    def open_file(self, url: str) -> BinaryIO:
        return BytesIO(self.download(url))


def build_zip(contents_by_name: Mapping[str, bytes]) -> bytes:
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


@cache
def build_tender_zip() -> bytes:
    return build_zip(
        {
            "Edital.pdf": build_tender_pdf(),
            "Anexos/Modelo de proposta.pdf": build_pdf([PROPOSAL_TEMPLATE]),
            "Anexos/Planilha de preços.csv": "Item;Descrição;Valor unitário\n".encode(),
        }
    )
