from enum import StrEnum


class UnreadReason(StrEnum):
    """Why a file, or a part of it, was not read."""

    # Minutes, results, challenges and planning papers, which are left out on purpose.
    NOT_TENDER_DOCUMENT = "not_tender_document"
    LINK_ONLY = "link_only"
    PORTAL_UNAVAILABLE = "portal_unavailable"
    REMOVED = "removed"
    UNSUPPORTED_FORMAT = "unsupported_format"
    PROGRAM_MISSING = "program_missing"
    # Includes encrypted files.
    DAMAGED = "damaged"
    ILLEGIBLE = "illegible"
    OVER_LIMIT = "over_limit"


class UnreadableFileError(Exception):
    def __init__(self, reason: UnreadReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason
