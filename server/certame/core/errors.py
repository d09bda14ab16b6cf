"""Domain errors. The API renders each as `{code, detail}`, and the app translates `code`."""


class DomainError(Exception):
    status_code = 400

    def __init__(self, code: str, detail: str, **extra_fields: object) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extra_fields = extra_fields


class UnauthenticatedError(DomainError):
    status_code = 401


class PremiumRequiredError(DomainError):
    status_code = 402


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(f"{resource}_not_found", f"No {resource} has id {str(resource_id)!r}.")


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class UnsupportedMediaTypeError(DomainError):
    status_code = 415


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitedError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503
