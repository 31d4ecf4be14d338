"""The contents of the lived-in account. A printing is named as "set number"."""

from typing import NamedTuple

from ninepocket.sync.rows import Condition, Finish, Language, LocationKind

BINDER_NAME = "Trade binder"
BOX_NAME = "Bulk box"
LOCATION_KINDS: dict[str, LocationKind] = {BINDER_NAME: "binder", BOX_NAME: "box"}


class OwnedCard(NamedTuple):
    printing: str
    quantity: int = 1
    finish: Finish = "nonfoil"
    condition: Condition = "NM"
    location_name: str | None = None
    purchase_price_cents: int | None = None
    note: str | None = None
    language: Language = "en"


class WantedCard(NamedTuple):
    printing: str
    desired_qty: int = 1
    max_price_cents: int | None = None
    is_printing_required: bool = False


OWNED_CARDS = [
    OwnedCard("dmu 107", 2, location_name=BINDER_NAME, purchase_price_cents=5800),
    OwnedCard("ltr 246", 1, "foil", location_name=BINDER_NAME, note="Opened at the prerelease."),
    OwnedCard("wot 25", 2, location_name=BINDER_NAME, purchase_price_cents=3150),
    OwnedCard("mh2 138", purchase_price_cents=5500),
    OwnedCard("rna 22", location_name=BINDER_NAME),
    OwnedCard("m12 165", 1, "foil", "LP", BINDER_NAME),
    OwnedCard("all 28", condition="MP", note="From my brother's old collection. Not for trade."),
    OwnedCard("c16 48", 1, "foil", location_name=BINDER_NAME, purchase_price_cents=1900),
    OwnedCard("sta 42", 1, "etched", location_name=BINDER_NAME),
    OwnedCard("m11 149", 2, condition="LP"),
    OwnedCard("2x2 117", 3),
    OwnedCard("dom 168", language="de", location_name=BOX_NAME),
    OwnedCard("all 36a", 4, condition="HP", location_name=BOX_NAME),
    OwnedCard("isd 78", 2, condition="LP", purchase_price_cents=2400),
    *(OwnedCard(printing, 4) for printing in ("snc 46", "mh2 52", "mh2 121", "mh2 267")),
    *(OwnedCard(printing, 4) for printing in ("mh2 145", "mid 44", "stx 186", "mh2 254")),
    *(OwnedCard(printing, 3) for printing in ("grn 257", "eld 58", "fdn 188", "mh2 250")),
    *(OwnedCard(printing, 2) for printing in ("2xm 274", "wot 40", "2x2 50", "znr 71")),
    *(OwnedCard(printing) for printing in ("mh2 290", "dom 199", "c21 263", "cmr 297", "cmm 398")),
    *(OwnedCard(printing) for printing in ("grn 152", "m21 177", "2x2 145", "znr 180", "dmu 97")),
    *(OwnedCard(printing) for printing in ("all 107", "cmr 350", "ktk 239", "eld 115", "isd 51")),
    *(OwnedCard(f"fdn {number}", 18, location_name=BOX_NAME) for number in (274, 276, 278, 280)),
]

MODERN_MAIN = {
    "mh2 138": 4, "snc 46": 4, "mh2 52": 4, "mh2 121": 4, "2x2 117": 4, "mh2 267": 4,
    "neo 80": 2, "mh2 145": 4, "mid 44": 4, "stx 186": 4, "2xm 274": 2, "mh2 254": 4,
    "grn 257": 3, "mh2 250": 2, "fdn 274": 6, "fdn 278": 3,
}  # fmt: skip
MODERN_SIDE = {
    "wot 40": 2, "2x2 50": 2, "eld 58": 3, "fdn 188": 3, "znr 71": 2, "mh2 290": 1, "isd 78": 2,
}  # fmt: skip

COMMANDER = "dom 199"
COMMANDER_COLORS = "UBG"
COMMANDER_SINGLETONS = [
    "c21 263", "cmr 297", "cmm 398", "wot 25", "cmm 84", "mh2 267", "grn 152", "m21 177",
    "2x2 145", "m12 165", "dom 168", "cmm 150", "dmu 107", "znr 180", "dmu 97", "all 107",
    "cmr 350", "ktk 239", "mh2 250",
]  # fmt: skip
COMMANDER_BASIC_LANDS = {"fdn 274": 10, "fdn 276": 11, "fdn 280": 13}

WANTED_CARDS = [
    WantedCard("cmm 84", max_price_cents=3600),  # The price is below the maximum.
    WantedCard("cmm 150", max_price_cents=3500),
    WantedCard("ltr 103", desired_qty=4, max_price_cents=3000),
    WantedCard("fdn 216"),
    WantedCard("pcy 45", is_printing_required=True),
    WantedCard("2x2 50", desired_qty=2),  # Acquired.
]
