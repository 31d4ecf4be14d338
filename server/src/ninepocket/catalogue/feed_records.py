"""The fields of the feed that the import reads. Other fields are ignored."""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field

MAX_PRICE_DOLLARS = 20_000_000

Price = Annotated[Decimal, Field(ge=0, le=MAX_PRICE_DOLLARS)]


class FeedFace(BaseModel):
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


class FeedPrices(BaseModel):
    usd: Price | None = None
    usd_foil: Price | None = None
    usd_etched: Price | None = None


class FeedCard(FeedFace):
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
    legalities: dict[str, str] = Field(default_factory=dict)
    tcgplayer_id: int | None = None
    tcgplayer_etched_id: int | None = None
    card_faces: tuple[FeedFace, ...] = ()

    @property
    def faces(self) -> tuple[FeedFace, ...]:
        return self.card_faces or (self,)


class FeedSet(BaseModel):
    code: str
    name: str
    set_type: str
    released_at: date | None = None
    parent_set_code: str | None = None
    icon_svg_uri: str | None = None


class FeedSetList(BaseModel):
    data: list[FeedSet]


class FeedIndex(BaseModel):
    jsonl_download_uri: str
    updated_at: AwareDatetime
