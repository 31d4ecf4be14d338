"""Declares a 250-card set of invented cards, the same on every run."""

from itertools import product
from random import Random

GENERATED_SET_CODE = "blb"
CARDS_PER_COLOR = 50

# A name is an epithet of the color and a creature type or spell noun.
EPITHETS = {
    "W": "Dawnlit Valiant Meadow Gleaming Harvest Lantern Steadfast Ivory Wheatfield Chapel",
    "U": "Tidewater Misty Riverbend Dreaming Moonpool Cunning Lilypad Azure Whirlpool Drifting",
    "B": "Duskwood Hollow Grave Whispering Nightshade Ravenous Bogwater Sable Withered Cellar",
    "R": "Ember Reckless Cinder Blazing Thunder Quarry Scorching Crimson Flintrock Wildfire",
    "G": "Bramble Mossy Oakheart Verdant Thornvale Towering Clover Feral Rootbound Orchard",
}
CREATURE_TYPES = "Badger Otter Heron Squirrel Weasel Rabbit Lizard Raccoon Falcon Hedgehog Toad"
# noun: (type line, rules text)
SPELLS = {
    "Ambush": ("Instant", "Target creature gets +2/+2 until end of turn."),
    "Reckoning": ("Sorcery", "Destroy target tapped creature."),
    "Bargain": ("Sorcery", "Draw two cards, then discard a card."),
    "Festival": ("Enchantment", "Creatures you control get +1/+0."),
    "Talisman": ("Artifact", "{2}, {T}: Scry 2."),
}
KEYWORDS = ["Flying", "Vigilance", "Trample", "Reach", "Haste", "Menace", "Lifelink"]
ARTISTS = ["Ines Marlowe", "Tobias Wren", "Keiko Aldana", "Rafael Okoye", "Signe Halvard"]
# rarity: (weight, lowest price, highest price)
RARITIES = {
    "common": (10, 0.03, 0.3),
    "uncommon": (8, 0.08, 1.5),
    "rare": (5, 0.4, 8),
    "mythic": (2, 3, 28),
}


def declare_generated_cards() -> list[str]:
    """Return declarations in the format of cards.txt."""
    random = Random(GENERATED_SET_CODE)
    nouns = [*CREATURE_TYPES.split(), *SPELLS]
    declarations: list[str] = []
    for color, epithets in EPITHETS.items():
        names = random.sample(list(product(epithets.split(), nouns)), CARDS_PER_COLOR)
        for epithet, noun in sorted(names):
            face = declare_face(random, color, epithet, noun)
            printing = declare_printing(random, len(declarations) + 1)
            declarations.append(f"standard\n{face}\n{printing}")
    return declarations


def declare_face(random: Random, color: str, epithet: str, noun: str) -> str:
    generic_cost = random.choice([0, 1, 1, 2, 2, 3, 4, 5])
    mana_cost = f"{{{generic_cost}}}{{{color}}}".removeprefix("{0}")
    if noun in SPELLS:
        type_line, rules_text = SPELLS[noun]
        return f"{epithet} {noun} | {mana_cost} | {type_line} | | {rules_text}"
    statistics = f"{generic_cost + 1}/{generic_cost + random.randint(1, 2)}"
    keyword = random.choice(KEYWORDS)
    return f"{epithet} {noun} | {mana_cost} | Creature — {noun} | {statistics} | {keyword}"


def declare_printing(random: Random, collector_number: int) -> str:
    [rarity] = random.choices(list(RARITIES), [weight for weight, _, _ in RARITIES.values()])
    _, lowest_price, highest_price = RARITIES[rarity]
    price = random.triangular(lowest_price, highest_price, lowest_price)
    prices = f"{price:.2f} {price * 1.6 + 0.1:.2f} -"
    return f"> {GENERATED_SET_CODE} {collector_number} {rarity} {prices} | {random.choice(ARTISTS)}"
