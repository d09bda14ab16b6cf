"""Sends bad values in every field of every route. The test client raises on a server error."""

import random

import pytest

from certame.core.pagination import encode_cursor
from tests.api.operations import OPERATIONS, build_request, resolve_schema, send_request

BAD_TEXTS = [
    "",
    "a\x00b",
    "x" * 5000,
    "'\"; -- %_\\ <b>{0}&|!:*(",
    "😀\u202e\r\n",
    "9" * 40,
    "-1",
    "NaN",
    "1e999",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:00",
    "9999-12-31T23:59:59-23:00",
    "00000000-0000-0000-0000-000000000000",
]
BAD_JSON_VALUES = [None, True, 10**30, -(2**63), 1e308, "\ud800", {}, [], [None], ["x"] * 2000]
CURSOR_VALUES = [*BAD_TEXTS[:2], *BAD_TEXTS[-3:], "2027-01-09T12:00:00Z", None, 0, -1, 10**30]
CURSOR_COUNT = 150


def generate_bad_values(location, name):
    if name == "cursor":
        generator = random.Random(0)
        keys = [
            generator.choices(CURSOR_VALUES, k=generator.randint(1, 4)) for _ in range(CURSOR_COUNT)
        ]
        return BAD_TEXTS + [encode_cursor(key) for key in keys]
    if location == "body":
        return BAD_TEXTS + BAD_JSON_VALUES + [[text] for text in BAD_TEXTS[:6]]
    return BAD_TEXTS


def list_fields(operation):
    names_by_location = {
        "path": operation.get_parameters("path"),
        "query": operation.get_parameters("query"),
        "body": operation.get_body_fields(),
    }
    return [(location, name) for location, names in names_by_location.items() for name in names]


def find_unbounded_fields(name, schema):
    schema = resolve_schema(schema)
    is_free_text = schema.get("type") == "string" and schema.keys().isdisjoint(
        {"enum", "const", "format", "contentMediaType"}
    )
    has_bounded_pattern = "pattern" in schema and not {"*", "+"} & set(schema["pattern"])
    if is_free_text and "maxLength" not in schema and not has_bounded_pattern:
        yield name
    if schema.get("type") == "array":
        if "maxItems" not in schema:
            yield name
        yield from find_unbounded_fields(f"{name}[]", schema["items"])
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from find_unbounded_fields(f"{name}.{field_name}", field_schema)


@pytest.mark.parametrize(
    "operation", [entry for entry in OPERATIONS if list_fields(entry)], ids=str
)
def test_bad_value_gives_no_server_error(client, owner, create_rows, operation):
    row_ids = create_rows(owner)

    for location, name in list_fields(operation):
        for value in generate_bad_values(location, name):
            request = build_request(operation, row_ids)
            request[location][name] = value

            response = send_request(client, operation, request, owner.headers)

            assert response.status_code < 500, f"{name}={value!r}: {response.text}"


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_every_text_and_list_has_a_stated_limit(operation):
    schemas = {name: entry["schema"] for name, entry in operation.get_parameters("query").items()}

    names = list(
        find_unbounded_fields("request", {"properties": schemas | operation.get_body_fields()})
    )

    assert names == []
