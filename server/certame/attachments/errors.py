from certame.core.errors import InvalidInputError, UnavailableError


class AttachmentNotDownloadableError(InvalidInputError):
    def __init__(self, url: str | None) -> None:
        super().__init__("attachment_not_downloadable", f"url {url!r} is not on a portal's host.")


class AttachmentUnavailableError(UnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("attachment_unavailable", detail)
