"""Prints the OpenAPI document: `python -m porchlight.export_openapi > openapi.json`."""

import json
import sys

from porchlight.api import build_openapi_document

if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_openapi_document(), indent=2) + "\n")
