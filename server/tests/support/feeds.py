import gzip
import json
from uuid import NAMESPACE_URL, uuid5

from ninepocket.catalogue.feed_source import FeedSource
from ninepocket.catalogue.importer import import_catalogue

SET_LIST = {
    "data": [
        {
            "code": "tst",
            "name": "Test Set",
            "set_type": "expansion",
            "released_at": "2020-01-01",
            "card_count": 999,
            "icon_svg_uri": "https://images.example/tst.svg",
        }
    ]
}


def build_record(name="Opt", collector_number="1", usd="0.25", **overrides):
    """Return a feed record. An override of None removes the field."""
    record = {
        "id": str(uuid5(NAMESPACE_URL, f"{name}/{collector_number}")),
        "oracle_id": str(uuid5(NAMESPACE_URL, name)),
        "name": name,
        "layout": "normal",
        "mana_cost": "{U}",
        "cmc": 1.0,
        "type_line": "Instant",
        "colors": ["U"],
        "games": ["paper"],
        "set": "tst",
        "set_name": "Test Set",
        "set_type": "expansion",
        "collector_number": collector_number,
        "rarity": "common",
        "finishes": ["nonfoil"],
        "released_at": "2020-01-01",
        "prices": {"usd": usd},
    } | overrides
    return {key: value for key, value in record.items() if value is not None}


def encode_lines(records):
    return "".join(f"{json.dumps(record)}\n" for record in records).encode()


def write_feed(directory, content):
    (directory / "sets.json").write_text(json.dumps(SET_LIST))
    (directory / "cards.jsonl.gz").write_bytes(content)
    return FeedSource(str(directory / "cards.jsonl.gz"))


def import_records(directory, records, **options):
    return import_catalogue(write_feed(directory, gzip.compress(encode_lines(records))), **options)
