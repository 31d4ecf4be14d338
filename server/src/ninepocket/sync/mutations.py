"""The mutations that a device pushes, with the limits on their values."""

from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, model_validator
from pydantic.json_schema import SkipJsonSchema

from ninepocket.auth.schemas import DisplayName
from ninepocket.schemas import STORABLE_TEXT, ApiModel
from ninepocket.sync.rows import (
    DeckCardKey,
    DeckFormat,
    EntryKey,
    Id,
    IdKey,
    LocationKind,
    SettingsKey,
    TableName,
    WantedItemKey,
)

MAX_ENTRY_QUANTITY = 9999
MAX_LIST_QUANTITY = 99
MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 1000
MAX_PRICE_CENTS = 1_000_000_000
# The range of a JavaScript Date.
MAX_TIMESTAMP = 8_640_000_000_000_000

Timestamp = Annotated[int, Field(ge=-MAX_TIMESTAMP, le=MAX_TIMESTAMP)]
Cents = Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]
EntryQuantity = Annotated[int, Field(ge=0, le=MAX_ENTRY_QUANTITY)]
ListQuantity = Annotated[int, Field(ge=0, le=MAX_LIST_QUANTITY)]
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), STORABLE_TEXT]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), STORABLE_TEXT]
# The default of a field whose column is not nullable.
Absent = SkipJsonSchema[None]
NULLABLE_FIELD_NAMES = {"purchase_price_cents", "purchase_currency", "note", "max_price_cents"}


class Fields(ApiModel):
    """The columns that a mutation sets. An absent field is left as it is."""

    model_config = ConfigDict(extra="forbid")

    def get_changes(self) -> dict[str, object]:
        return {
            name: value
            for name in self.model_fields_set
            if (value := getattr(self, name)) is not None or name in NULLABLE_FIELD_NAMES
        }


class EntryDetails(Fields):
    is_printing_certain: bool | Absent = None
    purchase_price_cents: Cents | None = None
    purchase_currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")] | None = None
    note: Note | None = None
    added_at: Timestamp | Absent = None


class EntryFields(EntryDetails):
    quantity: EntryQuantity | Absent = None


class LocationFields(Fields):
    name: Name | Absent = None
    kind: LocationKind | Absent = None
    is_deleted: bool | Absent = None
    created_at: Timestamp | Absent = None


class DeckFields(Fields):
    name: Name | Absent = None
    format: DeckFormat | Absent = None
    is_deleted: bool | Absent = None
    created_at: Timestamp | Absent = None


class DeckCardFields(Fields):
    quantity: ListQuantity | Absent = None


class WantedItemFields(Fields):
    card_id: Id | Absent = None
    desired_qty: ListQuantity | Absent = None
    max_price_cents: Cents | None = None
    added_at: Timestamp | Absent = None


class SettingsFields(Fields):
    display_name: DisplayName | Absent = None


class BaseMutation(ApiModel):
    id: Id
    table: TableName
    key: EntryKey | IdKey | DeckCardKey | WantedItemKey | SettingsKey
    row_id: Id
    target_row_id: Id | None = None
    updated_at: Timestamp

    def get_target_row_id(self) -> str | None:
        return None

    @model_validator(mode="after")
    def validate_row_ids(self) -> Self:
        if (self.row_id, self.target_row_id) != (self.key.get_row_id(), self.get_target_row_id()):
            raise ValueError("rowId and targetRowId must be the ids of key and targetKey")
        return self


class BaseUpsert(BaseMutation):
    type: Literal["upsert"]


class EntryUpsert(BaseUpsert):
    table: Literal["entries"]
    key: EntryKey
    fields: EntryFields


class LocationUpsert(BaseUpsert):
    table: Literal["locations"]
    key: IdKey
    fields: LocationFields


class DeckUpsert(BaseUpsert):
    table: Literal["decks"]
    key: IdKey
    fields: DeckFields


class DeckCardUpsert(BaseUpsert):
    table: Literal["deckCards"]
    key: DeckCardKey
    fields: DeckCardFields


class WantedItemUpsert(BaseUpsert):
    table: Literal["wantedItems"]
    key: WantedItemKey
    fields: WantedItemFields


class SettingsUpsert(BaseUpsert):
    table: Literal["settings"]
    key: SettingsKey
    fields: SettingsFields


class Increment(BaseMutation):
    type: Literal["increment"]
    table: Literal["entries"]
    key: EntryKey
    delta: Annotated[int, Field(ge=-MAX_ENTRY_QUANTITY, le=MAX_ENTRY_QUANTITY)]
    fields: EntryDetails


class Move(BaseMutation):
    type: Literal["move"]
    table: Literal["entries"]
    key: EntryKey
    target_key: EntryKey
    quantity: EntryQuantity
    is_printing_certain: bool | Absent = None

    def get_target_row_id(self) -> str:
        return self.target_key.get_row_id()


class InvalidMutation(ApiModel):
    """Anything else that has an id. It is rejected alone; the rest of the batch applies."""

    id: Id
    table: object = None
    row_id: object = None
    target_row_id: object = None


Upsert = (
    EntryUpsert | LocationUpsert | DeckUpsert | DeckCardUpsert | WantedItemUpsert | SettingsUpsert
)
Mutation = Increment | Move | Upsert
PushedMutation = Annotated[Mutation | InvalidMutation, Field(union_mode="left_to_right")]
