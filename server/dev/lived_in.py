"""Fills an account with a collection, decks and a wanted list, through the sync service."""

from collections.abc import Iterator
from random import Random
from uuid import UUID, uuid4

from sqlmodel import Session, col, select

from dev import lived_in_cards as contents
from dev.sample_catalogue.generated_set import GENERATED_SET_CODE
from ninepocket.catalogue.models import Card, Printing
from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.sync.push import push_mutations
from ninepocket.sync.rows import (
    DeckCardKey,
    DeckFormat,
    DeckSection,
    EntryKey,
    IdKey,
    TableName,
    WantedItemKey,
)
from ninepocket.sync.schemas import PushRequest

DAY_MILLISECONDS = 24 * 60 * 60 * 1000
HISTORY_DAY_COUNT = 800
OWNED_SET_PRINTING_COUNT = 102
COMMANDER_MAIN_SIZE = 99

Upsert = dict[str, object]


class ProfileBuilder:
    """Printings that the loaded catalogue lacks are left out."""

    def __init__(self, session: Session) -> None:
        self.session = session
        self.random = Random(0)
        self.current_time = to_epoch_milliseconds(get_current_time())
        self.location_ids = {name: str(uuid4()) for name in contents.LOCATION_KINDS}
        self.loaded_sets: dict[str, dict[str, Printing]] = {}
        self.set_printings = self.sample_set_printings()

    def build_upserts(self) -> Iterator[Upsert]:
        for name, kind in contents.LOCATION_KINDS.items():
            key = IdKey(id=self.location_ids[name])
            yield self.build_upsert("locations", key, name=name, kind=kind, isDeleted=False)
        for owned_card in [*contents.OWNED_CARDS, *self.list_owned_set_cards()]:
            yield from self.build_entry(owned_card)
        modern_sections: dict[DeckSection, dict[str, int]] = {
            "main": contents.MODERN_MAIN,
            "side": contents.MODERN_SIDE,
        }
        yield from self.build_deck("Izzet Tempo", "modern", modern_sections)
        yield from self.build_deck("Muldrotha's Graveyard", "commander", self.list_commander_deck())
        for wanted_card in contents.WANTED_CARDS:
            yield from self.build_wanted_item(wanted_card)

    def sample_set_printings(self) -> list[tuple[Printing, Card]]:
        rows = self.session.exec(
            select(Printing, Card)
            .join(Card, col(Card.oracle_id) == Printing.oracle_id)
            .where(Printing.set_code == GENERATED_SET_CODE, Printing.is_regular)
            .order_by(Printing.collector_sort_key)
        ).all()
        return self.random.sample(rows, min(len(rows), OWNED_SET_PRINTING_COUNT))

    def list_owned_set_cards(self) -> list[contents.OwnedCard]:
        return [
            contents.OwnedCard(
                f"{printing.set_code} {printing.collector_number}",
                quantity=self.random.randint(1, 4) if printing.rarity == "common" else 1,
                finish="foil" if index % 12 == 0 and "foil" in printing.finishes else "nonfoil",
                location_name=contents.BOX_NAME if printing.rarity == "common" else None,
            )
            for index, (printing, _) in enumerate(self.set_printings)
        ]

    def list_commander_deck(self) -> dict[DeckSection, dict[str, int]]:
        main = dict.fromkeys(contents.COMMANDER_SINGLETONS, 1) | contents.COMMANDER_BASIC_LANDS
        fillers = [
            f"{printing.set_code} {printing.collector_number}"
            for printing, card in self.set_printings
            if set(card.color_identity) <= set(contents.COMMANDER_COLORS)
        ]
        main |= dict.fromkeys(fillers[: COMMANDER_MAIN_SIZE - sum(main.values())], 1)
        return {"commander": {contents.COMMANDER: 1}, "main": main}

    def build_entry(self, card: contents.OwnedCard) -> Iterator[Upsert]:
        if printing := self.find_printing(card.printing):
            key = EntryKey(
                card_id=str(printing.card_id),
                finish=card.finish,
                condition=card.condition,
                language=card.language,
                location_id=self.location_ids.get(card.location_name or ""),
            )
            yield self.build_upsert(
                "entries",
                key,
                quantity=card.quantity,
                purchasePriceCents=card.purchase_price_cents,
                purchaseCurrency="USD" if card.purchase_price_cents else None,
                note=card.note,
                addedAt=self.pick_past_time(),
            )

    def build_deck(
        self, name: str, deck_format: DeckFormat, sections: dict[DeckSection, dict[str, int]]
    ) -> Iterator[Upsert]:
        deck_id = str(uuid4())
        yield self.build_upsert(
            "decks",
            IdKey(id=deck_id),
            name=name,
            format=deck_format,
            isDeleted=False,
            createdAt=self.pick_past_time(),
        )
        for section, quantities in sections.items():
            for printing_name, quantity in quantities.items():
                if printing := self.find_printing(printing_name):
                    key = DeckCardKey(
                        deck_id=deck_id, card_id=str(printing.card_id), section=section
                    )
                    yield self.build_upsert("deckCards", key, quantity=quantity)

    def build_wanted_item(self, card: contents.WantedCard) -> Iterator[Upsert]:
        if printing := self.find_printing(card.printing):
            card_id = str(printing.card_id)
            key = WantedItemKey(
                oracle_id=str(printing.oracle_id),
                required_card_id=card_id if card.is_printing_required else None,
            )
            yield self.build_upsert(
                "wantedItems",
                key,
                cardId=card_id,
                desiredQty=card.desired_qty,
                maxPriceCents=card.max_price_cents,
                addedAt=self.pick_past_time(),
            )

    def build_upsert(
        self,
        table: TableName,
        key: IdKey | EntryKey | DeckCardKey | WantedItemKey,
        **fields: object,
    ) -> Upsert:
        return {
            "id": str(uuid4()),
            "type": "upsert",
            "table": table,
            "key": key.model_dump(),
            "rowId": key.get_row_id(),
            "updatedAt": self.current_time,
            "fields": fields,
        }

    def find_printing(self, printing_name: str) -> Printing | None:
        set_code, collector_number = printing_name.split()
        return self.load_set(set_code).get(collector_number)

    def load_set(self, set_code: str) -> dict[str, Printing]:
        if set_code not in self.loaded_sets:
            printings = self.session.exec(select(Printing).where(Printing.set_code == set_code))
            self.loaded_sets[set_code] = {row.collector_number: row for row in printings}
        return self.loaded_sets[set_code]

    def pick_past_time(self) -> int:
        return self.current_time - self.random.randint(1, HISTORY_DAY_COUNT) * DAY_MILLISECONDS


def fill_lived_in_account(session: Session, user_id: UUID) -> None:
    upserts = list(ProfileBuilder(session).build_upserts())
    request = PushRequest.model_validate({"mutations": upserts})
    response = push_mutations(session, user_id, request.mutations)
    for upsert, result in zip(upserts, response.results, strict=True):
        if result.status == "rejected":
            raise ValueError(f"The sync service rejected {upsert} as {result.reason}")
