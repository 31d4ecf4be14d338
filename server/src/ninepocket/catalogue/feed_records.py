"""The fields of the feed that the import reads. Other fields are ignored."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from msgspec import Meta, Struct, field

# Decimal dollars, small enough for a 32-bit count of cents.
Price = Annotated[str, Meta(pattern=r"^[0-9]{1,7}(\.[0-9]+)?$")]


class FeedFace(Struct, kw_only=True):
    """Fields that appear on a record, on its faces or on both, depending on the layout."""

    name: str
    oracle_id: UUID | None = None
    layout: str | None = None
    mana_cost: str = ""
    cmc: float | None = None
    type_line: str = ""
    oracle_text: str = ""
    power: str | None = None
    toughness: str | None = None
    loyalty: str | None = None
    colors: tuple[str, ...] | None = None
    artist: str | None = None
    flavor_name: str | None = None
    printed_name: str | None = None
    image_uris: dict[str, str] | None = None


class FeedPrices(Struct):
    usd: Price | None = None
    usd_foil: Price | None = None
    usd_etched: Price | None = None


class FeedCard(FeedFace, kw_only=True):
    id: UUID
    games: tuple[str, ...]
    set: str
    set_name: str
    set_type: str
    collector_number: str
    rarity: str
    finishes: tuple[str, ...]
    released_at: date
    prices: FeedPrices
    lang: str = "en"
    frame: str = "2015"
    border_color: str = "black"
    frame_effects: tuple[str, ...] = ()
    promo_types: tuple[str, ...] = ()
    promo: bool = False
    oversized: bool = False
    full_art: bool = False
    textless: bool = False
    color_identity: tuple[str, ...] = ()
    legalities: dict[str, str] = field(default_factory=dict)
    tcgplayer_id: int | None = None
    tcgplayer_etched_id: int | None = None
    card_faces: tuple[FeedFace, ...] = ()

    @property
    def faces(self) -> tuple[FeedFace, ...]:
        return self.card_faces or (self,)


class FeedSet(Struct):
    code: str
    name: str
    set_type: str
    released_at: date | None = None
    parent_set_code: str | None = None
    icon_svg_uri: str | None = None


class FeedSetList(Struct):
    data: list[FeedSet]


class FeedIndex(Struct):
    jsonl_download_uri: str
    updated_at: Annotated[datetime, Meta(tz=True)]
