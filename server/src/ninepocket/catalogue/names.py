import re
import unicodedata
from collections.abc import Iterable

APOSTROPHE_PATTERN = re.compile("['`\u2018\u2019]")
SEPARATOR_PATTERN = re.compile(r"[\W_]+")
DIGITS_PATTERN = re.compile(r"[0-9]+")


def normalize_name(name: str) -> str:
    """Reduce `name` to lower-case letters and digits, exactly as the app's `normalizeName` does."""
    text = APOSTROPHE_PATTERN.sub("", unicodedata.normalize("NFKD", name).lower())
    if not text.isascii():
        text = "".join(character for character in text if unicodedata.category(character)[0] != "M")
    return SEPARATOR_PATTERN.sub(" ", text.replace("æ", "ae")).strip()


def build_search_text(normalized_name: str, titles: Iterable[str]) -> str:
    """Join the name and other titles as "| fire ice | fire | ice |", for substring search."""
    other_titles = sorted({normalize_name(title) for title in titles} - {"", normalized_name})
    return f"| {' | '.join([normalized_name, *other_titles])} |"


def build_collector_sort_key(collector_number: str) -> str:
    """Pad each run of digits, so that text order is the natural order of `collector_number`."""
    return DIGITS_PATTERN.sub(lambda match: match[0].zfill(6), collector_number.lower())
