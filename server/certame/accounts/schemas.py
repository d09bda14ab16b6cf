from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from certame.accounts.models import Language
from certame.core.edits import create_edit_model
from certame.core.schemas import RequestModel, ResponseModel, ShortText

EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=128)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]
Token = Annotated[str, StringConstraints(min_length=1, max_length=200)]


class SignUpRequest(RequestModel):
    name: ShortText
    email: EmailAddress
    password: NewPassword
    language: Language = Language.PORTUGUESE


class SignInRequest(RequestModel):
    email: EmailAddress
    password: Password


class RefreshTokenRequest(RequestModel):
    refresh_token: Token


class EmailLinkRequest(RequestModel):
    email: EmailAddress
    language: Language = Language.PORTUGUESE


class EmailTokenRequest(RequestModel):
    token: Token


class MagicLinkRequest(EmailTokenRequest):
    password: Password | None = Field(
        default=None, description="An unverified account keeps its password if it is given."
    )


class PasswordResetRequest(EmailTokenRequest):
    password: NewPassword


class PasswordChangeRequest(RequestModel):
    # Required unless the account has no password.
    current_password: Password = ""
    new_password: NewPassword


class UserUpdateRequest(RequestModel):
    name: ShortText | None = None
    language: Language | None = None


class UserEdit(create_edit_model(UserUpdateRequest)):  # type: ignore[misc]
    pass


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class LinkPreview(ResponseModel):
    email: str
    removes_password: bool = Field(
        description="True for the first magic link of an unverified account."
    )


class UserResponse(ResponseModel):
    id: UUID
    name: str
    email: str
    language: Language
    is_email_verified: bool
    has_password: bool
