"""The routes of the committed OpenAPI file, named as in "GET /me/quota"."""

import json
from pathlib import Path

CONTRACT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in CONTRACT["paths"].items()
    for method, operation in operations.items()
}


def list_input_schemas(route):
    """Return the (name, schema) pairs of the route's parameters and top-level JSON body fields."""
    operation = OPERATIONS_BY_ROUTE[route]
    inputs = [(item["name"], item["schema"]) for item in operation.get("parameters", [])]
    body = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if body is not None:
        schema_name = body["schema"]["$ref"].rpartition("/")[2]
        inputs += CONTRACT["components"]["schemas"][schema_name]["properties"].items()
    return inputs


def list_record_id_inputs(route):
    """Return the inputs that name a stored record. A body's `id` names the new submission."""
    return [
        name
        for name, schema in list_input_schemas(route)
        if name != "id" and '"format": "uuid"' in json.dumps(schema)
    ]
