from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from ninepocket.schemas import ApiModel

MAX_PRICE_LOOKUP_COUNT = 5000

PageKind = Literal["sets", "cards", "printings", "prices"]


class SetResponse(ApiModel):
    set_code: str
    name: str
    set_type: str
    parent_set_code: str | None
    card_count: int
    released_at: date
    icon_url: str | None


class CardFaceResponse(ApiModel):
    name: str
    mana_cost: str
    type_line: str
    rules_text: str
    power: str | None
    toughness: str | None
    loyalty: str | None


class CardResponse(ApiModel):
    oracle_id: UUID
    name: str
    normalized_name: str
    search_text: str
    printing_count: int
    layout: str
    mana_cost: str
    mana_value: float
    type_line: str
    colors: str
    color_identity: str
    is_playable: bool
    faces: list[CardFaceResponse]
    legalities: dict[str, Literal["legal", "banned", "restricted"]]


class PrintingPrices(ApiModel):
    card_id: UUID
    nonfoil_cents: int | None
    foil_cents: int | None
    etched_cents: int | None


class PrintingResponse(PrintingPrices):
    printing_key: int
    oracle_id: UUID
    set_code: str
    collector_number: str
    collector_sort_key: str
    rarity: Literal["common", "uncommon", "rare", "mythic", "special"]
    language: str
    finishes: list[Literal["nonfoil", "foil", "etched"]]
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


class PrintingDetailResponse(ApiModel):
    printing: PrintingResponse
    card: CardResponse
    set: SetResponse
    prices_as_of: int


class SearchResponse(ApiModel):
    """Cards in order of relevance, with their newest printings and the sets of those."""

    cards: list[CardResponse]
    printings: list[PrintingResponse]
    sets: list[SetResponse]


class PricesRequest(ApiModel):
    card_ids: list[UUID] = Field(max_length=MAX_PRICE_LOOKUP_COUNT)


class PricesResponse(ApiModel):
    """An unknown id has no element in `prices`."""

    prices: list[PrintingPrices]
    prices_as_of: int


class PageReference(ApiModel):
    kind: PageKind
    first_key: int
    last_key: int


class DownloadManifest(ApiModel):
    """The pages that take a copy of the catalogue from version `since` to `version`.

    `since` is 0 when the client's version is unknown, and the pages then replace its copy.
    """

    since: int
    version: int
    prices_as_of: int
    pages: list[PageReference]
