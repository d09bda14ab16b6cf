from typing import BinaryIO, Protocol


class AttachmentDownloader(Protocol):
    def can_download(self, url: str) -> bool:
        """Return whether the server may copy the file at `url`. Other files are only linked."""

    def download(self, url: str) -> bytes:
        """Return the content of the notice attachment at `url`, or raise a DomainError."""

    def open_file(self, url: str) -> BinaryIO:
        """Return the same content as an open file, which takes no memory."""
