class FakeAttachmentDownloader:
    """Serves the content registered in `files`, by URL."""

    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    def download(self, url: str) -> bytes:
        return self.files[url]
