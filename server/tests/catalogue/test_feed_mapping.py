import json
from uuid import uuid4

import msgspec
import pytest

from ninepocket.catalogue.feed_mapping import map_card, map_printing
from ninepocket.catalogue.feed_records import FeedCard
from tests.support.feeds import build_record


def build_feed_card(**overrides):
    return msgspec.convert(build_record(**overrides), FeedCard)


def test_double_faced_card_takes_images_and_colors_from_its_faces():
    faces = [
        {"name": "Day", "mana_cost": "{W}", "colors": ["W"], "image_uris": {"normal": "front"}},
        {"name": "Night", "colors": ["B"], "image_uris": {"normal": "back"}},
    ]
    record = build_feed_card(layout="unknown_layout", colors=None, mana_cost=None, card_faces=faces)

    card, printing = map_card(record), map_printing(record)

    assert (card.colors, card.mana_cost) == ("W", "{W}")
    assert (printing.image_url, printing.back_image_url) == ("front", "back")


def test_reversible_printing_maps_to_the_card_of_its_faces():
    face = {"name": "Opt", "oracle_id": str(uuid4()), "type_line": "Instant", "layout": "normal"}
    record = build_feed_card(
        name="Opt // Opt", oracle_id=None, type_line=None, card_faces=[face, face]
    )

    card = map_card(record)

    assert (str(card.oracle_id), card.name, card.type_line) == (face["oracle_id"], "Opt", "Instant")
    assert len(json.loads(card.faces)) == 1


@pytest.mark.parametrize(("layout", "expected"), [("split", "{R} // {U}"), ("adventure", "{R}")])
def test_only_a_split_card_has_both_costs(layout, expected):
    faces = [{"name": "Fire", "mana_cost": "{R}"}, {"name": "Ice", "mana_cost": "{U}"}]
    record = build_feed_card(layout=layout, mana_cost="{R} // {U}", card_faces=faces)
    assert map_card(record).mana_cost == expected


@pytest.mark.parametrize(
    ("type_line", "expected"),
    [
        ("Legendary Planeswalker — Jace", True),
        ("Creature — Human Hero", True),
        ("Token Creature — Goblin", False),
        ("Plane — Zendikar", False),
        ("Card", False),
    ],
)
def test_playability_follows_the_card_type(type_line, expected):
    assert map_card(build_feed_card(type_line=type_line)).is_playable is expected


@pytest.mark.parametrize(
    ("overrides", "column", "expected"),
    [
        ({"usd": "19.99"}, "nonfoil_cents", 1999),
        ({"usd": None}, "nonfoil_cents", None),
        ({"prices": {"usd_etched": "0.29"}}, "etched_cents", 29),
        ({"rarity": "bonus"}, "rarity", "special"),
        ({"finishes": ["etched", "nonfoil"]}, "finishes", '["nonfoil","etched"]'),
        ({}, "image_url", None),
        ({"image_uris": {"normal": "old", "grid": "new"}}, "image_url", "new"),
        ({"image_uris": {"small": "old", "thumb": "new"}}, "thumbnail_url", "new"),
        ({"frame_effects": ["legendary"]}, "is_regular", True),
        ({"frame_effects": ["showcase"]}, "is_regular", False),
        ({"promo": True}, "is_regular", False),
        ({"set": "plst"}, "is_regular", False),
        ({"border_color": "gold"}, "is_regular", False),
    ],
)
def test_maps_printing_columns(overrides, column, expected):
    assert getattr(map_printing(build_feed_card(**overrides)), column) == expected
