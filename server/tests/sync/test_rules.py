import json
from pathlib import Path
from uuid import uuid4

import pytest
from pydantic import TypeAdapter

from ninepocket.sync.mutations import Mutation
from ninepocket.sync.rules import apply_mutation
from ninepocket.sync.tables import TABLES

FIXTURE_PATH = Path(__file__).parents[3] / "__tests__/fixtures/mutationRules.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text())
TEMPLATES = FIXTURE["templates"]


def build_rows(overrides):
    return [{**TEMPLATES[name]["row"], **columns} for name, columns in overrides.items()]


def build_mutation(case):
    subject, target = TEMPLATES[case["subject"]], TEMPLATES["foilEntry"]
    body = {"id": str(uuid4()), **subject, "rowId": subject["row"]["id"], **case["mutation"]}
    if body["type"] == "move":
        body |= {"targetKey": target["key"], "targetRowId": target["row"]["id"]}
    return TypeAdapter(Mutation).validate_python(body)


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_rule(case):
    mutation = build_mutation(case)
    rows = TABLES[mutation.table].adapter.validate_python(build_rows(case["before"]))

    outcome = apply_mutation(mutation, {row.id: row for row in rows}, FIXTURE["currentTime"])

    assert (outcome.status, outcome.reason) == (case["status"], case.get("reason"))
    assert [row.model_dump() for row in outcome.changed_rows] == build_rows(case["changed"])
