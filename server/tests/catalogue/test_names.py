import json
from pathlib import Path

import pytest

from ninepocket.catalogue.names import build_collector_sort_key, normalize_name

# The app's tests read the same fixture.
FIXTURE_PATH = Path(__file__).parents[3] / "__tests__/fixtures/normalizedNames.json"


@pytest.mark.parametrize(("name", "expected"), json.loads(FIXTURE_PATH.read_text("utf-8")))
def test_normalizes_names_as_the_app_does(name, expected):
    assert normalize_name(name) == expected


@pytest.mark.parametrize(
    "expected", [["C20-9", "CN2-22", "ELD-90", "ELD-303"], ["2", "10", "10s", "10★", "100"]]
)
def test_collector_numbers_sort_naturally(expected):
    assert sorted(set(expected), key=build_collector_sort_key) == expected
