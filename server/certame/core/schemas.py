"""Base classes and constrained types of request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer, StringConstraints


class RequestModel(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class ErrorResponse(ResponseModel):
    code: str
    detail: str


# Money in a response: a decimal string that never has an exponent.
Money = Annotated[Decimal, PlainSerializer("{:f}".format, return_type=str, when_used="json")]

MoneyInput = Annotated[Decimal, Field(ge=0, max_digits=17, decimal_places=2)]
DateInput = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
InstantInput = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC)),
]
# A name or a title: one line without control characters.
ShortText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=200, pattern=r"^[^\x00-\x1f\x7f]*$"
    ),
]
NoticeId = Annotated[str, StringConstraints(min_length=1, max_length=100)]
ItemNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]
