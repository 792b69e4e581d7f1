"""Builds a valid request for any operation of the OpenAPI document."""

import base64
import json
import re
from dataclasses import dataclass
from functools import cached_property
from urllib.parse import urlencode
from uuid import uuid4

from porchlight.api import build_openapi_document
from tests.support.content import encode_jpeg

DOCUMENT = build_openapi_document()

# Fields whose rules the schema does not express.
EXAMPLE_BY_FIELD = {
    "body": "Some text",
    "data": base64.b64encode(encode_jpeg()).decode(),
    "email": "someone@example.com",
    "endAt": "2100-01-02T00:00:00Z",
    "timeZone": "Europe/Lisbon",
}


def resolve_schema(schema):
    """Follow a reference, and take the non-null variant of a nullable schema."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    return schema


def build_example(schema, field=None):
    """Return a valid value. An object gets its required fields and those with an example."""
    if field in EXAMPLE_BY_FIELD:
        return EXAMPLE_BY_FIELD[field]
    match resolve_schema(schema):
        case {"enum": [first_value, *_]}:
            return first_value
        case {"format": "uuid"}:
            return str(uuid4())
        case {"format": "date-time"}:
            return "2100-01-01T00:00:00Z"
        case {"type": "string"} as string:
            return "x" * max(1, string.get("minLength", 1))
        case {"type": "integer" | "number"}:
            return 1
        case {"type": "boolean"}:
            return True
        case {"type": "array"}:
            return []
        case {"properties": fields} as object_schema:
            names = {*object_schema.get("required", []), *EXAMPLE_BY_FIELD}
            return {name: build_example(fields[name], name) for name in fields if name in names}
    raise ValueError(f"No example for schema {schema}")


def find_path_value(guide, parameter):
    """`placeId` is the id of the last place, and so on."""
    if parameter == "propertyId":
        return guide["property"]["id"]
    if parameter == "lang":
        return "de"
    collection = "sections" if parameter == "entityId" else f"{parameter.removesuffix('Id')}s"
    return guide[collection][-1]["id"]


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.definition["operationId"]

    @cached_property
    def security_scheme(self):
        return next((name for rule in self.definition.get("security", []) for name in rule), None)

    @cached_property
    def path_parameters(self):
        return re.findall(r"{(\w+)}", self.path)

    @cached_property
    def is_stream(self):
        success = self.definition["responses"].get("200", {})
        return "text/event-stream" in success.get("content", {})

    @cached_property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", {})), None)

    @cached_property
    def input_schema(self):
        """The body's schema or, without a body, an object schema of the query parameters."""
        if self.media_type:
            content = self.definition["requestBody"]["content"]
            return resolve_schema(content[self.media_type]["schema"])
        query = [entry for entry in self.definition.get("parameters", []) if entry["in"] == "query"]
        return {
            "properties": {entry["name"]: entry["schema"] for entry in query},
            "required": [entry["name"] for entry in query if entry["required"]],
        }

    def build_path(self, guide, item_guide=None):
        """Take the property id from `guide` and the other ids from `item_guide`."""
        values = {
            name: find_path_value(guide if name == "propertyId" else item_guide or guide, name)
            for name in self.path_parameters
        }
        return self.path.format(**values)

    def send_request(self, client, path, headers, fields=None):
        """Send a valid request in which `fields` replace the examples."""
        values = build_example(self.input_schema) | (fields or {})
        if self.media_type == "application/json":
            headers = headers | {"Content-Type": self.media_type}
            # `json.dumps` also writes NaN and lone surrogates, which the client would refuse.
            return client.request(self.method, path, headers=headers, content=json.dumps(values))
        encoded = {
            name: str(value).encode(errors="surrogatepass") for name, value in values.items()
        }
        if self.media_type:
            parts = {name: (None, value) for name, value in encoded.items()}
            return client.request(self.method, path, headers=headers, files=parts)
        return client.request(self.method, f"{path}?{urlencode(encoded)}", headers=headers)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
