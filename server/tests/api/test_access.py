"""Checks the access policy on every route. A new route is private and for editors unless listed."""

import re
from uuid import uuid4

import pytest

from tests.api.operations import EXAMPLE_VALUES, OPERATIONS, build_request, send_request
from tests.factories import grant_premium
from tests.responses import get_error

PUBLIC_PATHS = (
    "/auth/",
    "/billing/notifications/",
    "/calendars/",
    "/health",
    "/invitations/preview",
    "/links/",
    "/privacy",
    "/reference/",
    "/terms",
)
# These act on the user's own account, in no particular organization.
ACCOUNT_PATH_PATTERN = re.compile(
    r"/(agenda|alerts|alert-preferences|chat/consent|devices|invitations|me|organizations|overview"
    r"|portals)\b"
)
OWNER_PATH_PATTERN = re.compile(r"/(billing|members(?!/active)|organization\b|.*/reopen)")
EDITOR_READ_PATHS = ("/chat/messages", "/opportunities/{opportunity_id}/bundle/file")
VIEWER_WRITE_PATHS = (
    "/organization/membership",
    "/matches/views",
    "/matches/views/all",
    "/shortlist",
)
# Fields that do not name a row of an organization: public rows, and ids that the client generates.
UNSCOPED_FIELDS = {
    "notice_id",
    "attachment_id",
    "item_number",
    "award_id",
    "supplier_cnpj",
    "buyer_cnpj",
    "kind",
    "id",
    "upload_id",
    "request_id",
    "known_move_ids",
    "visit_id",
    # An unknown id is ignored, which tests/matching/test_views.py checks.
    "match_ids",
    "undoes_move_id",
}

PRIVATE_OPERATIONS = [entry for entry in OPERATIONS if not entry.path.startswith(PUBLIC_PATHS)]
MEMBER_OPERATIONS = [
    entry for entry in PRIVATE_OPERATIONS if not ACCOUNT_PATH_PATTERN.match(entry.path)
]
RESTRICTED_OPERATIONS = [
    entry for entry in MEMBER_OPERATIONS if entry.path not in VIEWER_WRITE_PATHS
]
OWNER_OPERATIONS = [
    entry
    for entry in RESTRICTED_OPERATIONS
    if OWNER_PATH_PATTERN.match(entry.path) and str(entry) != "GET /organization/profile"
]
EDITOR_OPERATIONS = [
    entry
    for entry in RESTRICTED_OPERATIONS
    if (entry.method != "GET" or entry.path in EDITOR_READ_PATHS) and entry not in OWNER_OPERATIONS
]
READER_OPERATIONS = [
    entry for entry in MEMBER_OPERATIONS if entry not in OWNER_OPERATIONS + EDITOR_OPERATIONS
]
ID_FIELDS = [
    (operation, location, name)
    for operation in PRIVATE_OPERATIONS
    for location, schemas in (
        ("path", operation.get_parameters("path")),
        ("body", operation.get_body_fields()),
    )
    for name, schema in schemas.items()
    if name not in UNSCOPED_FIELDS and (location == "path" or "uuid" in str(schema))
]


def get_status(client, operation, headers):
    """Return the status of a request for rows that do not exist."""
    names = operation.get_parameters("path").keys() - EXAMPLE_VALUES.keys()
    row_ids = {name: str(uuid4()) for name in names}
    return send_request(client, operation, build_request(operation, row_ids), headers).status_code


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_anonymous_caller_is_refused(client, owner, operation):
    assert get_status(client, operation, {"X-Organization-Id": str(owner.org_id)}) == 401


@pytest.mark.parametrize("operation", MEMBER_OPERATIONS, ids=str)
def test_non_member_is_refused(client, owner, other_owner, operation):
    headers = other_owner.headers | {"X-Organization-Id": str(owner.org_id)}

    response = send_request(client, operation, build_request(operation, {}), headers)

    assert get_error(response) == (404, "organization_not_found")


@pytest.mark.parametrize("operation", EDITOR_OPERATIONS + OWNER_OPERATIONS, ids=str)
def test_viewer_is_refused(client, viewer, operation):
    assert get_status(client, operation, viewer.headers) == 403


@pytest.mark.parametrize("operation", READER_OPERATIONS, ids=str)
def test_viewer_is_admitted(client, session, viewer, operation):
    grant_premium(session, viewer.org_id)

    assert get_status(client, operation, viewer.headers) in (200, 204, 404)


@pytest.mark.parametrize("operation", OWNER_OPERATIONS, ids=str)
def test_analyst_is_refused(client, analyst, operation):
    assert get_status(client, operation, analyst.headers) == 403


@pytest.mark.parametrize("operation", EDITOR_OPERATIONS, ids=str)
def test_analyst_is_admitted(client, analyst, operation):
    assert get_status(client, operation, analyst.headers) not in (401, 403)


@pytest.mark.parametrize(("operation", "location", "name"), ID_FIELDS, ids=str)
def test_id_of_another_organization_gives_404(
    client, owner, other_owner, create_rows, operation, location, name
):
    own_ids, foreign_ids = create_rows(owner), create_rows(other_owner)

    def get_status_for(row_id):
        request = build_request(operation, own_ids)
        request[location][name] = row_id
        return send_request(client, operation, request, owner.headers).status_code

    assert get_status_for(foreign_ids[name]) == 404
    assert get_status_for(own_ids[name]) not in (404, 422)


@pytest.mark.parametrize(
    "operation", [entry for entry in PRIVATE_OPERATIONS if entry.method == "GET"], ids=str
)
def test_read_returns_no_row_of_another_organization(
    client, owner, other_owner, create_rows, operation
):
    own_ids, foreign_ids = create_rows(owner), create_rows(other_owner)

    response = send_request(client, operation, build_request(operation, own_ids), owner.headers)

    foreign_uuids = re.findall(r"[0-9a-f-]{36}", str(foreign_ids))
    assert response.status_code == 200
    assert [row_id for row_id in foreign_uuids if row_id in response.text] == []
