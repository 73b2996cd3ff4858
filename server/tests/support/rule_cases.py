"""The tables of cases that pytest and Jest both run."""

import json
from pathlib import Path

import pytest

RULE_CASES_DIRECTORY = Path(__file__).parents[3] / "rule-cases"


def read_rule_cases(table_name):
    """Return the cases of `<table_name>.json` as pytest parameters, with each `name` as the id."""
    cases = json.loads((RULE_CASES_DIRECTORY / f"{table_name}.json").read_text(encoding="utf-8"))
    return [pytest.param(case, id=case["name"]) for case in cases]
