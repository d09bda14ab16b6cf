import re
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from certame.accounts.schemas import EmailAddress
from certame.core.edits import create_edit_model
from certame.core.errors import InvalidInputError
from certame.core.schemas import RequestModel, ResponseModel, ShortText
from certame.proposals.models import TaxRegime
from certame.reference.states import STATE_NAMES

MASK_PATTERN = re.compile(r"[\s()./+-]")
# An area code and a number, after an optional country or trunk prefix; or a toll-free number.
PHONE_PATTERN = re.compile(r"(0[3589]00[0-9]{7})|(?:55|0)?([1-9]{2}9?[0-9]{8})")

MaskedText = Annotated[str, StringConstraints(max_length=30)]


def parse_postal_code(text: str) -> str:
    digits = MASK_PATTERN.sub("", text)
    if not re.fullmatch(r"[0-9]{8}", digits):
        raise InvalidInputError("invalid_postal_code", "postal_code must have 8 digits.")
    return digits


def parse_phone(text: str) -> str:
    match = PHONE_PATTERN.fullmatch(MASK_PATTERN.sub("", text))
    if match is None:
        raise InvalidInputError("invalid_phone", "phone must have an area code and 8 or 9 digits.")
    return match[1] or match[2]


def parse_cpf(text: str) -> str:
    cpf = MASK_PATTERN.sub("", text)
    # One repeated digit passes the checksum.
    is_well_formed = re.fullmatch(r"[0-9]{11}", cpf) and len(set(cpf)) > 1
    if not is_well_formed or any(
        cpf[index] != _compute_check_digit(cpf[:index]) for index in (9, 10)
    ):
        raise InvalidInputError(
            "invalid_cpf", "representative_cpf has a wrong format or check digit."
        )
    return cpf


def parse_uf(text: str) -> str:
    if text.upper() not in STATE_NAMES:
        raise InvalidInputError("invalid_uf", f"uf {text!r} is not a state's abbreviation.")
    return text.upper()


def _compute_check_digit(digits: str) -> str:
    total = sum(int(digit) * weight for weight, digit in enumerate(reversed(digits), start=2))
    return str(total * 10 % 11 % 10)


class CompanyProfileRequest(RequestModel):
    trade_name: ShortText | None
    own_brands: ShortText | None
    state_registration: ShortText | None
    tax_regime: TaxRegime | None
    is_cooperative: bool
    employs_apprentices: bool
    street_address: ShortText | None
    district: ShortText | None
    city: ShortText | None
    uf: Annotated[MaskedText, AfterValidator(parse_uf)] | None
    postal_code: Annotated[MaskedText, AfterValidator(parse_postal_code)] | None
    phone: Annotated[MaskedText, AfterValidator(parse_phone)] | None
    contact_email: EmailAddress | None
    representative_name: ShortText | None
    representative_role: ShortText | None
    representative_cpf: Annotated[MaskedText, AfterValidator(parse_cpf)] | None
    representative_identity: ShortText | None
    bank_name: ShortText | None
    bank_branch: ShortText | None
    bank_account: ShortText | None
    pix_key: ShortText | None


class CompanyProfileEdit(create_edit_model(CompanyProfileRequest)):  # type: ignore[misc]
    pass


class CompanyProfileResponse(ResponseModel):
    trade_name: str | None
    own_brands: str | None
    state_registration: str | None
    tax_regime: TaxRegime | None
    is_cooperative: bool
    employs_apprentices: bool
    street_address: str | None
    district: str | None
    city: str | None
    uf: str | None
    postal_code: str | None
    phone: str | None
    contact_email: str | None
    representative_name: str | None
    representative_role: str | None
    representative_cpf: str | None
    representative_identity: str | None
    bank_name: str | None
    bank_branch: str | None
    bank_account: str | None
    pix_key: str | None
    # A data URI.
    logo_uri: str | None = None
