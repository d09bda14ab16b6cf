from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from certame.core.edits import create_edit_model
from certame.core.schemas import (
    InstantInput,
    Money,
    MoneyInput,
    RequestModel,
    ResponseModel,
    ShortText,
)
from certame.notices.modalities import MODALITY_LABELS
from certame.reference.municipalities import MunicipalityCode


class ManualCardRequest(RequestModel):
    title: ShortText
    agency: ShortText
    number: ShortText | None = None
    modality_code: int | None = Field(default=None, description="PNCP's. Null for a quotation.")
    municipality_code: MunicipalityCode | None = None
    proposal_deadline: InstantInput | None = None
    estimated_value: MoneyInput | None = Field(default=None, description="0 means unknown.")
    is_price_registration: bool = False

    @field_validator("modality_code")
    @classmethod
    def check_modality_code(cls, code: int | None) -> int | None:
        if code is not None and code not in MODALITY_LABELS:
            raise ValueError(f"{code} is not the code of a modality")
        return code


class ManualCardEdit(create_edit_model(ManualCardRequest)):  # type: ignore[misc]
    """An omitted field keeps its value, and null clears it."""


class ManualCardFields(ResponseModel):
    title: str
    agency: str
    number: str | None
    modality_code: int | None
    municipality_code: str | None
    municipality: str | None
    uf: str | None
    proposal_deadline: datetime | None
    estimated_value: Money | None
    is_price_registration: bool


class ManualCardResponse(ManualCardFields):
    id: UUID = Field(description="The card's id, for every route under `/opportunities`.")
