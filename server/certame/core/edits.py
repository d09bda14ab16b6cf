"""Partial updates that never overwrite a value which the client has not seen.

A PATCH body has the changed fields and, in `previous`, the values that they replace.
"""

from typing import Any, ClassVar, TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, Field, ValidationError, create_model

from certame.core.errors import ConflictError
from certame.core.schemas import ErrorResponse, RequestModel, ResponseModel

ModelT = TypeVar("ModelT", bound=BaseModel)

PREVIOUS_DESCRIPTION = (
    "The values that the user saw. A field that has another value by now gives 409 "
    "`edit_conflict`. A list of independent entries gets only the additions and removals."
)


class EditRequest(RequestModel):
    # The lists that conflict like single values, because their entries depend on each other.
    unmerged_lists: ClassVar[set[str]] = set()

    previous: BaseModel | None = None


class FieldConflict(ResponseModel):
    field: str
    current_value: Any
    requested_value: Any


class EditConflictResponse(ErrorResponse):
    conflicts: list[FieldConflict] = []
    current: Any = Field(default=None, description="The whole resource, which is unchanged.")


EDIT_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": EditConflictResponse}}


def create_edit_model(model: type[RequestModel]) -> type[EditRequest]:
    """Return a base class with the fields of `model`, all optional, and `previous`."""
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), None) for name, field in model.model_fields.items()
    }
    values_model = create_model(f"{model.__name__}Values", __base__=RequestModel, **fields)
    previous = (values_model | None, Field(default=None, description=PREVIOUS_DESCRIPTION))
    return create_model(f"{model.__name__}Edit", __base__=EditRequest, **fields, previous=previous)


def resolve_changes(edit: EditRequest, current: BaseModel) -> dict[str, Any]:
    """Return the values to store, or raise. `current` is the response for the locked row."""
    changes, conflicts = find_changes(edit, current)
    if conflicts:
        names = ", ".join(conflict.field for conflict in conflicts)
        detail = f"Another request changed {names}."
        raise ConflictError("edit_conflict", detail, conflicts=conflicts, current=current)
    return changes


def find_changes(
    edit: EditRequest, current: BaseModel
) -> tuple[dict[str, Any], list[FieldConflict]]:
    """Return the values to store, and the fields that another request has changed."""
    changes = edit.model_dump(exclude_unset=True, exclude={"previous"})
    previous_values = edit.previous.model_dump(exclude_unset=True) if edit.previous else {}
    current_values = current.model_dump()
    conflicts = []
    for name, previous_value in previous_values.items():
        current_value = current_values[name]
        if name not in changes or current_value in (previous_value, changes[name]):
            continue
        if isinstance(current_value, list) and name not in edit.unmerged_lists:
            changes[name] = _merge_lists(previous_value, changes[name], current_value)
        else:
            conflicts.append(
                FieldConflict(
                    field=name, current_value=current_value, requested_value=changes[name]
                )
            )
    return changes, conflicts


def merge_edit(edit: EditRequest, current: BaseModel, model: type[ModelT]) -> ModelT:
    """Return `current` with the changes of `edit`, validated as a whole `model`."""
    current_values = current.model_dump(include=set(model.model_fields))
    try:
        return model.model_validate(current_values | resolve_changes(edit, current))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def _merge_lists(previous: list[Any], requested: list[Any], current: list[Any]) -> list[Any]:
    kept_values = [value for value in current if value in requested or value not in previous]
    return kept_values + [value for value in requested if value not in previous + current]
