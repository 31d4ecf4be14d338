"""Synced rows and their keys, as the API sends and the mutation rules change them."""

import re
from typing import Annotated, Literal
from uuid import UUID, uuid5

from pydantic import Field

from ninepocket.schemas import ApiModel

# The app derives ids with the same namespace and key format.
ROW_ID_NAMESPACE = UUID("7c1f3b52-9d0e-4a6b-8f27-5e4c9a1d6b30")
SETTINGS_ID = "00000000-0000-4000-8000-000000000001"
ID_PATTERN = re.compile(r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")

# Ids stay text, which is several times cheaper than `UUID` objects in a large batch.
Id = Annotated[str, Field(pattern=ID_PATTERN.pattern)]
TableName = Literal["settings", "locations", "entries", "decks", "deckCards", "wantedItems"]
Finish = Literal["nonfoil", "foil", "etched"]
Condition = Literal["NM", "LP", "MP", "HP", "DMG"]
Language = Literal[
    "en", "es", "fr", "de", "it", "pt", "ja", "ko", "ru", "zhs",
    "zht", "he", "la", "grc", "ar", "sa", "ph", "qya", "dw",
]  # fmt: skip
LocationKind = Literal["binder", "box"]
DeckFormat = Literal[
    "standard", "pioneer", "modern", "legacy", "vintage", "pauper", "commander", "casual"
]
DeckSection = Literal["commander", "main", "side"]


def derive_row_id(*key_parts: str | None) -> str:
    return str(uuid5(ROW_ID_NAMESPACE, "/".join(part or "" for part in key_parts)))


class IdKey(ApiModel):
    id: Id

    def get_row_id(self) -> str:
        return self.id


class SettingsKey(ApiModel):
    id: Id

    def get_row_id(self) -> str:
        return SETTINGS_ID


class EntryKey(ApiModel):
    card_id: Id
    finish: Finish
    condition: Condition
    language: Language
    location_id: Id | None

    def get_row_id(self) -> str:
        return derive_row_id(
            "entry", self.card_id, self.finish, self.condition, self.language, self.location_id
        )


class DeckCardKey(ApiModel):
    deck_id: Id
    card_id: Id
    section: DeckSection

    def get_row_id(self) -> str:
        return derive_row_id("deckCard", self.deck_id, self.card_id, self.section)


class WantedItemKey(ApiModel):
    oracle_id: Id
    required_card_id: Id | None

    def get_row_id(self) -> str:
        return derive_row_id("wantedItem", self.oracle_id, self.required_card_id)


class Row(ApiModel):
    id: str
    updated_at: int


class EntryRow(Row, EntryKey):
    quantity: int
    is_printing_certain: bool
    purchase_price_cents: int | None
    purchase_currency: str | None
    note: str | None
    added_at: int


class LocationRow(Row):
    name: str
    kind: LocationKind
    is_deleted: bool
    created_at: int


class DeckRow(Row):
    name: str
    format: DeckFormat
    is_deleted: bool
    created_at: int


class DeckCardRow(Row, DeckCardKey):
    quantity: int


class WantedItemRow(Row, WantedItemKey):
    card_id: str
    desired_qty: int
    max_price_cents: int | None
    added_at: int


class SettingsRow(Row):
    display_name: str
