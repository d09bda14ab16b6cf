from certame.core.settings import Settings


class PortalAttachmentDownloader:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def download(self, url: str) -> bytes:
        raise NotImplementedError
