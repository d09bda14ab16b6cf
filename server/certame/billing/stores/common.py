"""What the clients of both stores share."""

from typing import Annotated, Literal, TypeVar
from uuid import UUID

import httpx
from pydantic import BaseModel, ConfigDict, PlainValidator, ValidationError
from pydantic.alias_generators import to_camel

from certame.core.ports.purchases import InvalidPurchaseError, Plan, StoreUnavailableError

TIMEOUT_SECONDS = 10
UNKNOWN_PURCHASE_STATUS_CODES = {400, 404, 410}


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


ModelT = TypeVar("ModelT", bound=StoreModel)


def parse_buyer_id(value: object) -> UUID | None:
    try:
        return UUID(str(value))
    except ValueError:
        return None


# A purchase made outside the app can carry an empty or foreign account identifier.
BuyerId = Annotated[UUID | None, PlainValidator(parse_buyer_id)]


def parse_plan(product_id: str) -> Plan:
    try:
        return Plan(product_id)
    except ValueError as error:
        raise InvalidPurchaseError(f"Product {product_id!r} is not a plan.") from error


def send_request(method: str, url: str, access_token: str) -> httpx.Response:
    # The URL can hold a purchase token, so no message includes it.
    headers = {"Authorization": f"Bearer {access_token}"}
    try:
        response = httpx.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS)
    except httpx.HTTPError as error:
        raise StoreUnavailableError(f"The store request raised {type(error).__name__}.") from error
    if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES and not _is_retryable(response):
        raise InvalidPurchaseError(f"The store refused the purchase: {response.status_code}.")
    if not response.is_success:
        raise StoreUnavailableError(f"The store answered with status {response.status_code}.")
    return response


def parse_response(model: type[ModelT], response: httpx.Response) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"The store's response is not a {model.__name__}.") from error


class RetryableAppStoreError(StoreModel):
    """The App Store answers 404 with these codes for a purchase that it has not indexed yet."""

    error_code: Literal[4040002, 4040004, 4040006]


def _is_retryable(response: httpx.Response) -> bool:
    try:
        RetryableAppStoreError.model_validate_json(response.content)
    except ValidationError:
        return False
    return True
