from typing import Annotated, Literal

from pydantic import Field

from ninepocket.schemas import ApiModel
from ninepocket.sync.mutations import PushedMutation
from ninepocket.sync.rows import (
    DeckCardRow,
    DeckRow,
    EntryRow,
    LocationRow,
    SettingsRow,
    WantedItemRow,
)

MAX_BATCH_SIZE = 2000
MAX_PAGE_SIZE = 5000

MutationStatus = Literal["applied", "superseded", "rejected"]
RejectionReason = Literal["invalid", "quantityLimit", "rowLimit", "missingRow"]


class SyncedRows(ApiModel):
    settings: list[SettingsRow]
    locations: list[LocationRow]
    entries: list[EntryRow]
    decks: list[DeckRow]
    deck_cards: list[DeckCardRow]
    wanted_items: list[WantedItemRow]


class PushRequest(ApiModel):
    mutations: Annotated[list[PushedMutation], Field(max_length=MAX_BATCH_SIZE)]


class MutationResult(ApiModel):
    id: str
    status: MutationStatus
    reason: RejectionReason | None


class PushResponse(ApiModel):
    results: list[MutationResult] = Field(description="One for each mutation, in order.")
    rows: SyncedRows = Field(description="Every existing row that the batch names.")
    previous_version: int = Field(description="The account's version before the batch.")
    version: int = Field(description="The account's version after the batch.")
    server_time: int


class PullResponse(ApiModel):
    rows: SyncedRows
    cursor: int = Field(description="The `since` of the next request.")
    has_more: bool
    version: int = Field(description="The account's current version.")
    server_time: int
