"""Maps feed records to table rows. It branches on field presence, since layouts gain values."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

import msgspec

from ninepocket.catalogue.feed_records import FeedCard, FeedFace, FeedSet
from ninepocket.catalogue.names import build_collector_sort_key, normalize_name

FACE_SEPARATOR = " // "
FINISHES = ("nonfoil", "foil", "etched")
STANDARD_RARITIES = {"common", "uncommon", "rare", "mythic"}
DECK_FORMATS = ("standard", "pioneer", "modern", "legacy", "vintage", "pauper", "commander")
LEGAL_STATUSES = {"legal", "banned", "restricted"}

UNPLAYABLE_TYPES = {
    *("Boss", "Card", "Dungeon", "Emblem", "Event", "Hero"),
    *("Phenomenon", "Plane", "Scheme", "Stickers", "Token", "Vanguard"),
}
UNPLAYABLE_LAYOUTS = {"token", "double_faced_token", "emblem", "art_series"}

REGULAR_BORDER_COLORS = {"black", "white", "silver"}
SPECIAL_FRAME_EFFECTS = {"showcase", "extendedart", "inverted", "etched", "shatteredglass"}
SPECIAL_PROMO_TYPES = {"boosterfun", "playtest", "serialized", "thick"}
SPECIAL_SET_TYPES = {"promo", "memorabilia", "masterpiece"}
THE_LIST_SET_CODES = {"plst", "ulst"}


class SetRow(NamedTuple):
    set_code: str
    name: str
    set_type: str
    parent_set_code: str | None
    released_at: date
    icon_url: str | None


class CardRow(NamedTuple):
    oracle_id: UUID
    name: str
    normalized_name: str
    layout: str
    mana_cost: str
    mana_value: float
    type_line: str
    colors: str
    color_identity: str
    is_playable: bool
    faces: str
    legalities: str


class PrintingRow(NamedTuple):
    card_id: UUID
    oracle_id: UUID
    set_code: str
    collector_number: str
    collector_sort_key: str
    rarity: str
    language: str
    finishes: str
    released_at: date
    frame: str
    is_regular: bool
    artist: str | None
    flavor_name: str | None
    printed_name: str | None
    tcgplayer_id: int | None
    thumbnail_url: str | None
    image_url: str | None
    back_image_url: str | None
    art_url: str | None
    nonfoil_cents: int | None
    foil_cents: int | None
    etched_cents: int | None


def map_set(record: FeedCard, listed_set: FeedSet | None) -> SetRow:
    """Map the set of `record`. A set that the set list lacks is described by the record."""
    feed_set = listed_set or FeedSet(
        code=record.set, name=record.set_name, set_type=record.set_type
    )
    return SetRow(
        set_code=feed_set.code,
        name=feed_set.name,
        set_type=feed_set.set_type,
        parent_set_code=feed_set.parent_set_code,
        released_at=feed_set.released_at or record.released_at,
        icon_url=feed_set.icon_svg_uri,
    )


def map_card(record: FeedCard) -> CardRow:
    # Reversible printings and art cards repeat one face on both sides.
    faces = list({(face.name, face.oracle_text): face for face in record.faces}.values())
    front = faces[0]
    name = record.name if record.oracle_id else FACE_SEPARATOR.join(face.name for face in faces)
    layout = front.layout or record.layout or "normal"
    front_types = front.type_line.partition("—")[0].split()
    return CardRow(
        oracle_id=get_oracle_id(record),
        name=name,
        normalized_name=normalize_name(name),
        layout=layout,
        mana_cost=record.mana_cost if layout == "split" else front.mana_cost,
        mana_value=record.cmc or front.cmc or 0,
        type_line=record.type_line or FACE_SEPARATOR.join(face.type_line for face in faces),
        colors=join_colors(record.colors or front.colors or ()),
        color_identity=join_colors(record.color_identity),
        is_playable=layout not in UNPLAYABLE_LAYOUTS and UNPLAYABLE_TYPES.isdisjoint(front_types),
        faces=encode_json([map_face(face) for face in faces]),
        legalities=encode_json(map_legalities(record)),
    )


def map_printing(record: FeedCard) -> PrintingRow:
    faces = record.faces
    front_images = record.image_uris or faces[0].image_uris
    back_images = faces[1].image_uris if len(faces) > 1 else None
    finishes = [finish for finish in FINISHES if finish in record.finishes] or ["nonfoil"]
    return PrintingRow(
        card_id=record.id,
        oracle_id=get_oracle_id(record),
        set_code=record.set,
        collector_number=record.collector_number,
        collector_sort_key=build_collector_sort_key(record.collector_number),
        rarity=record.rarity if record.rarity in STANDARD_RARITIES else "special",
        language=record.lang,
        finishes=encode_json(finishes),
        released_at=record.released_at,
        frame=record.frame,
        is_regular=is_regular_printing(record),
        artist=record.artist or faces[0].artist or None,
        flavor_name=record.flavor_name or join_titles(face.flavor_name for face in faces),
        printed_name=record.printed_name or join_titles(face.printed_name for face in faces),
        tcgplayer_id=record.tcgplayer_id or record.tcgplayer_etched_id,
        thumbnail_url=select_image_url(front_images, "thumb", "small"),
        image_url=select_image_url(front_images, "grid", "jpeg", "normal"),
        back_image_url=select_image_url(back_images, "grid", "jpeg", "normal"),
        art_url=select_image_url(front_images, "art", "art_crop"),
        nonfoil_cents=convert_to_cents(record.prices.usd),
        foil_cents=convert_to_cents(record.prices.usd_foil),
        etched_cents=convert_to_cents(record.prices.usd_etched),
    )


def get_oracle_id(record: FeedCard) -> UUID:
    """Return the record's oracle id. A record without one is a card of its own."""
    return record.oracle_id or record.faces[0].oracle_id or record.id


def map_face(face: FeedFace) -> dict[str, str | None]:
    return {
        "name": face.name,
        "manaCost": face.mana_cost,
        "typeLine": face.type_line,
        "rulesText": face.oracle_text,
        "power": face.power,
        "toughness": face.toughness,
        "loyalty": face.loyalty,
    }


def map_legalities(record: FeedCard) -> dict[str, str]:
    return {
        deck_format: status
        for deck_format in DECK_FORMATS
        if (status := record.legalities.get(deck_format, "not_legal")) in LEGAL_STATUSES
    }


def is_regular_printing(record: FeedCard) -> bool:
    return (
        not (record.promo or record.oversized or record.full_art or record.textless)
        and record.lang == "en"
        and record.border_color in REGULAR_BORDER_COLORS
        and record.set not in THE_LIST_SET_CODES
        and record.set_type not in SPECIAL_SET_TYPES
        and SPECIAL_FRAME_EFFECTS.isdisjoint(record.frame_effects)
        and SPECIAL_PROMO_TYPES.isdisjoint(record.promo_types)
    )


def join_colors(colors: tuple[str, ...]) -> str:
    return "".join(color for color in "WUBRG" if color in colors)


def join_titles(titles: Iterable[str | None]) -> str | None:
    return FACE_SEPARATOR.join(dict.fromkeys(filter(None, titles))) or None


def select_image_url(image_urls: dict[str, str] | None, *keys: str) -> str | None:
    return next(filter(None, map(image_urls.get, keys)), None) if image_urls else None


def encode_json(value: object) -> str:
    return msgspec.json.encode(value).decode()


def convert_to_cents(dollars: str | None) -> int | None:
    return None if dollars is None else round(Decimal(dollars) * 100)
