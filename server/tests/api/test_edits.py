"""Sends a stale edit to every route that takes `previous`."""

import pytest

from tests.api.operations import OPERATIONS, build_request, send_request
from tests.responses import get_error

TEXT_FIELDS = ("name", "title", "legal_name", "body")
EDITED_FIELDS = [
    (operation, name)
    for operation in OPERATIONS
    if "previous" in operation.get_body_fields()
    for name in TEXT_FIELDS
    if name in operation.get_body_fields()
]


@pytest.mark.parametrize(("operation", "name"), EDITED_FIELDS, ids=str)
def test_stale_edit_is_refused_with_the_current_row(client, owner, create_rows, operation, name):
    request = build_request(operation, create_rows(owner))
    send_request(client, operation, request | {"body": {name: "Primeira"}}, owner.headers)
    stale_body = {name: "Segunda", "previous": {name: "Antiga"}}

    response = send_request(client, operation, request | {"body": stale_body}, owner.headers)

    assert get_error(response) == (409, "edit_conflict")
    assert response.json()["current"][name] == "Primeira"
