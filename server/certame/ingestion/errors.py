class InvalidRecordError(ValueError):
    """One record of a portal cannot be read. The others of its page are still stored."""


class RecordFileError(Exception):
    """The rest of an import file cannot be read."""


class PortalError(Exception):
    """A portal could not be read. It is never the same as an empty result."""


class PortalUnavailableError(PortalError):
    """A failure that repeating the request can overcome."""


class PortalRequestError(PortalError):
    """The portal refused the request, and would refuse it again."""

    def __init__(self, message: str, status_code: int) -> None:
        super().__init__(message)
        self.status_code = status_code


class RequestDeferredError(Exception):
    """A background request was not sent, because a poll or a new notice needs the API."""


class IncompleteListError(PortalError):
    """The pages of a list hold fewer distinct records than the portal announces."""
