"""The effect of one mutation. The app's `mutationRules.ts` is the same; one fixture tests both."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

from ninepocket.sync.mutations import (
    MAX_ENTRY_QUANTITY,
    DeckCardUpsert,
    DeckUpsert,
    EntryDetails,
    EntryUpsert,
    Increment,
    LocationUpsert,
    Move,
    Mutation,
    SettingsUpsert,
    Upsert,
    WantedItemUpsert,
)
from ninepocket.sync.rows import (
    DeckCardRow,
    DeckRow,
    EntryKey,
    EntryRow,
    LocationRow,
    Row,
    SettingsRow,
    WantedItemRow,
)
from ninepocket.sync.schemas import MutationStatus, RejectionReason

RowT = TypeVar("RowT", bound=Row)

EMPTY_DETAILS = {"note": None, "purchase_price_cents": None, "purchase_currency": None}


@dataclass(frozen=True)
class Outcome:
    status: MutationStatus
    reason: RejectionReason | None = None
    changed_rows: tuple[Row, ...] = ()


UNCHANGED = Outcome("applied")


def create_empty_entry(row_id: str, key: EntryKey, time: int) -> EntryRow:
    return EntryRow(
        id=row_id,
        **vars(key),
        quantity=0,
        is_printing_certain=True,
        **EMPTY_DETAILS,
        added_at=time,
        updated_at=time,
    )


def create_initial_row(mutation: Upsert, time: int) -> Row | None:
    """Return the row that an upsert starts from, or None when a required field is absent."""
    base = {"id": mutation.row_id, "updated_at": time}
    match mutation:
        case EntryUpsert(key=key):
            return create_empty_entry(mutation.row_id, key, time)
        case LocationUpsert(fields=fields) if fields.name and fields.kind:
            return LocationRow(
                **base, name=fields.name, kind=fields.kind, is_deleted=False, created_at=time
            )
        case DeckUpsert(fields=fields) if fields.name and fields.format:
            return DeckRow(
                **base, name=fields.name, format=fields.format, is_deleted=False, created_at=time
            )
        case DeckCardUpsert(key=key):
            return DeckCardRow(**base, **vars(key), quantity=0)
        case WantedItemUpsert(key=key, fields=fields) if fields.card_id:
            return WantedItemRow(
                **base,
                **vars(key),
                card_id=fields.card_id,
                desired_qty=0,
                max_price_cents=None,
                added_at=time,
            )
        case SettingsUpsert(fields=fields) if fields.display_name:
            return SettingsRow(**base, display_name=fields.display_name)
    return None


def update_row(row: RowT, changes: Mapping[str, object], time: int) -> RowT:
    """A deleted entry has no note or purchase price, and a deleted wanted item no maximum price."""
    row = row.model_copy(update={**changes, "updated_at": max(row.updated_at, time)})
    if isinstance(row, EntryRow) and row.quantity == 0:
        return row.model_copy(update=EMPTY_DETAILS)
    if isinstance(row, WantedItemRow) and row.desired_qty == 0:
        return row.model_copy(update={"max_price_cents": None})
    return row


def add_to_entry(
    entry: EntryRow, count: int, details: EntryDetails | EntryRow, time: int
) -> EntryRow:
    is_new = entry.quantity == 0
    purchase = details if entry.purchase_price_cents is None else entry
    first_added_at = time if details.added_at is None else details.added_at
    changes = {
        "quantity": entry.quantity + count,
        # One guessed copy is enough for the entry to need checking.
        "is_printing_certain": (is_new or entry.is_printing_certain)
        and details.is_printing_certain is not False,
        "purchase_price_cents": purchase.purchase_price_cents,
        "purchase_currency": purchase.purchase_currency,
        "note": details.note if entry.note is None else entry.note,
        "added_at": first_added_at if is_new else entry.added_at,
    }
    return update_row(entry, changes, time)


def remove_from_entry(entry: EntryRow, count: int, time: int) -> EntryRow:
    return update_row(entry, {"quantity": max(0, entry.quantity - count)}, time)


def apply_upsert(mutation: Upsert, current_row: Row | None, time: int) -> Outcome:
    if current_row and mutation.updated_at < current_row.updated_at:
        return Outcome("superseded")
    base_row = current_row or create_initial_row(mutation, time)
    if base_row is None:
        return Outcome("rejected", "missingRow")
    row = update_row(base_row, mutation.fields.get_changes(), time)
    return Outcome("applied", changed_rows=(row,))


def apply_increment(mutation: Increment, current_entry: EntryRow | None, time: int) -> Outcome:
    entry = current_entry or create_empty_entry(mutation.row_id, mutation.key, time)
    if entry.quantity + mutation.delta > MAX_ENTRY_QUANTITY:
        return Outcome("rejected", "quantityLimit")
    if mutation.delta > 0:
        row = add_to_entry(entry, mutation.delta, mutation.fields, time)
    elif mutation.delta < 0 and entry.quantity > 0:
        row = remove_from_entry(entry, -mutation.delta, time)
    else:
        return UNCHANGED
    return Outcome("applied", changed_rows=(row,))


def apply_move(
    mutation: Move, source: EntryRow | None, current_target: EntryRow | None, time: int
) -> Outcome:
    if source is None or mutation.target_row_id is None or mutation.target_row_id == source.id:
        return UNCHANGED
    target = current_target or create_empty_entry(mutation.target_row_id, mutation.target_key, time)
    count = min(mutation.quantity, source.quantity, MAX_ENTRY_QUANTITY - target.quantity)
    if count == 0:
        return UNCHANGED
    details = source
    if mutation.is_printing_certain is not None:
        details = source.model_copy(update={"is_printing_certain": mutation.is_printing_certain})
    rows = (remove_from_entry(source, count, time), add_to_entry(target, count, details, time))
    return Outcome("applied", changed_rows=rows)


def find_entry(rows: Mapping[str, Row], row_id: str | None) -> EntryRow | None:
    row = rows.get(row_id) if row_id else None
    return row if isinstance(row, EntryRow) else None


def apply_mutation(mutation: Mutation, rows: Mapping[str, Row], current_time: int) -> Outcome:
    """`rows` holds the mutation's table by id. No row is stamped later than `current_time`."""
    time = min(mutation.updated_at, current_time)
    match mutation:
        case Increment():
            return apply_increment(mutation, find_entry(rows, mutation.row_id), time)
        case Move():
            source = find_entry(rows, mutation.row_id)
            return apply_move(mutation, source, find_entry(rows, mutation.target_row_id), time)
        case _:
            return apply_upsert(mutation, rows.get(mutation.row_id), time)
