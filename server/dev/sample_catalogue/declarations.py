"""Parses the compact declarations of sets.txt and cards.txt into feed records."""

import re
from datetime import date
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

import msgspec

from ninepocket.catalogue.feed_mapping import FACE_SEPARATOR, FINISHES
from ninepocket.catalogue.feed_records import FeedCard, FeedFace, FeedPrices, FeedSet

DIRECTORY = Path(__file__).parent
# Each format allows the cards of the formats before it.
NESTED_FORMATS = ["standard", "pioneer", "modern", "legacy", "vintage", "commander"]
SYMBOL_PATTERN = re.compile(r"\{(\w+)\}")


def read_declarations(file_name: str) -> str:
    return re.sub(r"(?m)^#.*\n", "", (DIRECTORY / file_name).read_text("utf-8")).strip()


def split_fields(line: str) -> list[str]:
    return [field.strip() for field in line.split("|")]


def parse_set(line: str) -> FeedSet:
    code, name, set_type, released_at = split_fields(line)
    parent_set_code = code.removeprefix("t") if set_type == "token" else None
    return FeedSet(code, name, set_type, date.fromisoformat(released_at), parent_set_code)


def find_colors(text: str) -> tuple[str, ...]:
    return tuple(color for color in "WUBRG" if f"{{{color}}}" in text)


def parse_face(line: str) -> FeedFace:
    name, mana_cost, type_line, statistics, rules_text = split_fields(line)
    power, _, toughness = statistics.partition("/")
    symbols = SYMBOL_PATTERN.findall(mana_cost)
    return FeedFace(
        name=name,
        mana_cost=mana_cost,
        cmc=sum(int(symbol) if symbol.isdigit() else 1 for symbol in symbols),
        type_line=type_line,
        oracle_text=rules_text.replace("\\n", "\n"),
        power=power if toughness else None,
        toughness=toughness or None,
        loyalty=None if toughness else statistics or None,
        colors=find_colors(mana_cost),
    )


def parse_card(declaration: str, sets: dict[str, FeedSet]) -> list[FeedCard]:
    """Return one feed record for each printing of the declared card."""
    header, *lines = declaration.splitlines()
    narrowest_format, *override_fields = header.split()
    overrides = dict(field.split("=") for field in override_fields)
    layout = overrides.pop("layout", "normal")
    faces = tuple(parse_face(line) for line in lines if not line.startswith(">"))
    printing_lines = [line.removeprefix(">") for line in lines if line.startswith(">")]

    legal_formats = []
    if narrowest_format != "none":
        legal_formats = NESTED_FORMATS[NESTED_FORMATS.index(narrowest_format) :]
        if any(" common " in line for line in printing_lines):
            legal_formats.append("pauper")

    name = FACE_SEPARATOR.join(face.name for face in faces)
    cast_faces = faces if layout == "split" else faces[:1]
    mana_cost = FACE_SEPARATOR.join(face.mana_cost for face in cast_faces)
    card_fields: dict[str, object] = msgspec.structs.asdict(faces[0]) | {
        "name": name,
        "oracle_id": uuid5(NAMESPACE_URL, name),
        "layout": layout,
        "mana_cost": mana_cost,
        "cmc": sum(face.cmc or 0 for face in cast_faces),
        "type_line": FACE_SEPARATOR.join(face.type_line for face in faces),
        "colors": find_colors(mana_cost),
        "color_identity": find_colors(declaration),
        "legalities": dict.fromkeys(legal_formats, "legal") | overrides,
        "card_faces": faces if len(faces) > 1 else (),
    }
    return [
        msgspec.convert(card_fields | parse_printing(line, sets), FeedCard)
        for line in printing_lines
    ]


def parse_printing(line: str, sets: dict[str, FeedSet]) -> dict[str, object]:
    summary, artist, *flags = split_fields(line)
    set_code, collector_number, rarity, *prices = summary.split()
    feed_set = sets[set_code]
    return {
        "id": uuid5(NAMESPACE_URL, f"{set_code}/{collector_number}"),
        "games": ("paper",),
        "set": set_code,
        "set_name": feed_set.name,
        "set_type": feed_set.set_type,
        "released_at": feed_set.released_at,
        "frame": select_frame(str(feed_set.released_at)),
        "frame_effects": ("showcase",) if "special" in flags else (),
        "collector_number": collector_number,
        "rarity": rarity,
        "artist": artist,
        "finishes": [name for name, price in zip(FINISHES, prices, strict=True) if price != "-"],
        "prices": FeedPrices(*(None if price in "-?" else price for price in prices)),
    }


def select_frame(release_date: str) -> str:
    first_dates = {"2015": "2014-07-18", "2003": "2003-07-28", "1997": "1996-10-08", "1993": ""}
    return next(frame for frame, first_date in first_dates.items() if release_date >= first_date)
