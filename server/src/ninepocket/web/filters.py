"""Template filters that format values as the app does."""

import re
from collections.abc import Callable
from datetime import UTC, datetime

CONDITION_LABELS = {
    "NM": "Near mint",
    "LP": "Lightly played",
    "MP": "Moderately played",
    "HP": "Heavily played",
    "DMG": "Damaged",
}
MANA_SYMBOL_PATTERN = re.compile(r"\{([^}]+)\}")


def format_cents(cents: int | None) -> str:
    return "—" if cents is None else f"${cents // 100:,}.{cents % 100:02}"


def format_integer(value: int) -> str:
    return f"{value:,}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"


def format_utc_time(time: datetime) -> str:
    time = time.astimezone(UTC)
    return f"{time:%b} {time.day}, {time:%Y, %H:%M} UTC"


def get_tint_name(text: str) -> str:
    """Return the CSS tint for the color letters in a card's colors or a mana symbol."""
    colors = [letter for letter in text if letter in "WUBRG"]
    if len(colors) > 1:
        return "multicolor"
    return colors[0] if colors else "colorless"


TEMPLATE_FILTERS: dict[str, Callable[..., object]] = {
    "cents": format_cents,
    "condition_label": CONDITION_LABELS.get,
    "count_of": format_count,
    "integer": format_integer,
    "mana_symbols": MANA_SYMBOL_PATTERN.findall,
    "tint": get_tint_name,
    "utc_time": format_utc_time,
}
