from typing import Protocol


class AttachmentDownloader(Protocol):
    def download(self, url: str) -> bytes:
        """Return the content of the notice attachment at `url`, or raise a DomainError."""
