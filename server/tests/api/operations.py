"""The operations of the OpenAPI document, and a valid request for each."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote

from certame.app import create_api
from dev.pdf import build_pdf

OPENAPI = create_api().openapi()
PDF_FILE = ("certidao.pdf", build_pdf(["Certidão"]))
# Valid values for the fields whose schema does not imply one.
EXAMPLE_VALUES = {
    "as_of": "2027-01-11T08:00:00-03:00",
    "award_id": 1,
    "buyer_cnpj": "46634101000115",
    "cnpj": "11222333000181",
    "email": "bia@example.com",
    "issued_at": "2026-01-05",
    "item_number": 1,
    "keywords": ["limpeza"],
    "length": 3,
    "match_ids": [],
    "starts_at": "2027-01-14T10:00:00-03:00",
    "supplier_cnpj": "11444777000161",
    "to_stage": "analysis",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    description: dict = field(repr=False, hash=False)

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_parameters(self, location):
        parameters = self.description.get("parameters", [])
        return {entry["name"]: entry for entry in parameters if entry["in"] == location}

    def get_body_schema(self):
        contents = self.description.get("requestBody", {}).get("content", {}).values()
        return next((resolve_schema(content["schema"]) for content in contents), {})

    def get_body_fields(self):
        return self.get_body_schema().get("properties", {})


OPERATIONS = [
    Operation(method.upper(), path, description)
    for path, descriptions in OPENAPI["paths"].items()
    for method, description in descriptions.items()
]


def resolve_schema(schema):
    """Follow a reference, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_value(name, schema, row_ids):
    if name in EXAMPLE_VALUES | row_ids:
        return (EXAMPLE_VALUES | row_ids)[name]
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    match schema.get("type"):
        case "object":
            return {
                field_name: build_value(field_name, field_schema, row_ids)
                for field_name, field_schema in schema["properties"].items()
                if field_name in schema.get("required", []) or field_name == "keywords"
            }
        case "array":
            return [build_value(None, schema["items"], row_ids)]
        case "boolean":
            return True
        case "string":
            return "texto válido"
    return None


def build_request(operation, row_ids):
    """Return the path, query and body values of a valid request for the rows of `row_ids`."""
    values = {"body": build_value(None, operation.get_body_schema(), row_ids)}
    for location in ("path", "query"):
        values[location] = {
            name: build_value(name, parameter["schema"], row_ids)
            for name, parameter in operation.get_parameters(location).items()
            if parameter["required"]
        }
    return values


def send_request(client, operation, request, headers):
    path_values = {name: quote(str(value), safe="") for name, value in request["path"].items()}
    body = request["body"]
    if "file" in operation.get_body_fields():
        data = {
            name: str(value).encode(errors="surrogatepass")
            for name, value in body.items()
            if name != "file"
        }
        content = {"data": data, "files": {"file": PDF_FILE}}
    else:
        # json.dumps escapes lone surrogates, which the client's own encoder refuses.
        content = {"content": None if body is None else json.dumps(body)}
        headers = headers | {"Content-Type": "application/json"}
    url = operation.path.format(**path_values)
    return client.request(
        operation.method, url, params=request["query"], headers=headers, **content
    )
