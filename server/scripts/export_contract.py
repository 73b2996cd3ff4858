"""Print a file that the app is built from: `openapi`, or its bundled `reference` data."""

import json
import sys

from landfall.main import create_app
from landfall.services.reference import read_reference_files

EXPORTERS = {
    "openapi": lambda: create_app().openapi(),
    "reference": lambda: read_reference_files().model_dump(mode="json"),
}

print(json.dumps(EXPORTERS[sys.argv[1]](), indent=2))
