"""Builds the sample feed and loads it through the real importer."""

from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import msgspec

from dev.sample_catalogue.declarations import parse_card, parse_set, read_declarations
from dev.sample_catalogue.generated_set import declare_generated_cards
from ninepocket.catalogue.feed_records import FeedCard, FeedSet, FeedSetList
from ninepocket.catalogue.feed_source import FeedSource
from ninepocket.catalogue.importer import import_catalogue

DOUBLE_FACED_LAYOUTS = {"transform", "modal_dfc"}
RENDITIONS = ("small", "normal", "art_crop")


@cache
def get_sample_sets() -> dict[str, FeedSet]:
    sets = map(parse_set, read_declarations("sets.txt").splitlines())
    return {feed_set.code: feed_set for feed_set in sets}


@cache
def get_sample_records() -> dict[UUID, FeedCard]:
    declarations = [*read_declarations("cards.txt").split("\n\n"), *declare_generated_cards()]
    return {
        record.id: record
        for declaration in declarations
        for record in parse_card(declaration, get_sample_sets())
    }


def add_image_urls(record: FeedCard, public_base_url: str) -> FeedCard:
    def build_urls(face_index: int) -> dict[str, str]:
        face_url = f"{public_base_url}/dev/card-images/{record.id}/{face_index}"
        return {rendition: f"{face_url}/{rendition}.jpg" for rendition in RENDITIONS}

    if record.layout not in DOUBLE_FACED_LAYOUTS:
        return msgspec.structs.replace(record, image_uris=build_urls(0))
    faces = tuple(
        msgspec.structs.replace(face, image_uris=build_urls(face_index))
        for face_index, face in enumerate(record.card_faces)
    )
    return msgspec.structs.replace(record, card_faces=faces)


def import_sample_catalogue(public_base_url: str) -> None:
    records = [add_image_urls(record, public_base_url) for record in get_sample_records().values()]
    set_list = FeedSetList(list(get_sample_sets().values()))
    with TemporaryDirectory() as directory_name:
        cards_path = Path(directory_name, "cards.jsonl")
        cards_path.write_bytes(msgspec.json.Encoder().encode_lines(records))
        cards_path.with_name("sets.json").write_bytes(msgspec.json.encode(set_list))
        import_catalogue(FeedSource(str(cards_path)), allow_shrink=True)
