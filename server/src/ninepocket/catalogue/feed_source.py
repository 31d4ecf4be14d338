"""Locates, downloads and reads the feed's files."""

import gzip
import io
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar
from urllib.parse import urljoin

import httpx
import msgspec

from ninepocket.catalogue.feed_records import FeedCard, FeedIndex, FeedSet, FeedSetList

GZIP_MAGIC = b"\x1f\x8b"
MAX_LINE_BYTES = 1_000_000
DOWNLOAD_TIMEOUT_SECONDS = 60
# Feed hosts reject the default User-Agent of HTTP libraries.
REQUEST_HEADERS = {"User-Agent": "Ninepocket/1.0", "Accept": "*/*"}

Record = TypeVar("Record", bound=msgspec.Struct)


class CatalogueImportError(Exception):
    """The import was refused or failed. The previous catalogue is unchanged."""


@dataclass(frozen=True)
class FeedSource:
    """Each location is a file path or an HTTP(S) URL."""

    cards_location: str | None = None
    index_location: str | None = None
    sets_location: str | None = None
    feed_time: datetime | None = None


@dataclass(frozen=True)
class Feed:
    cards: Iterator[FeedCard]
    sets: list[FeedSet]
    feed_time: datetime


@dataclass(frozen=True)
class LocalFile:
    path: Path
    modified_at: datetime


@contextmanager
def open_feed(source: FeedSource) -> Iterator[Feed]:
    """Yield the feed. Downloads finish first, so that no transaction waits for the network."""
    with TemporaryDirectory(prefix="ninepocket-feed-") as directory_name:
        directory = Path(directory_name)
        cards_location, feed_time = source.cards_location, source.feed_time
        if source.index_location:
            index = read_document(FeedIndex, source.index_location, directory / "index")
            cards_location = cards_location or resolve_location(
                source.index_location, index.jsonl_download_uri
            )
            feed_time = feed_time or index.updated_at
        if not cards_location:
            raise CatalogueImportError(
                "No feed is configured: set CATALOGUE_FEED or CATALOGUE_INDEX."
            )
        sets_location = source.sets_location or resolve_location(cards_location, "sets.json")
        set_list = read_document(FeedSetList, sets_location, directory / "sets")
        cards_file = fetch_file(cards_location, directory / "cards")
        yield Feed(read_cards(cards_file.path), set_list.data, feed_time or cards_file.modified_at)


def is_url(location: str) -> bool:
    return location.startswith(("http://", "https://"))


def resolve_location(base_location: str, reference: str) -> str:
    if is_url(base_location) or is_url(reference):
        return urljoin(base_location, reference)
    return str(Path(base_location).parent / reference)


def fetch_file(location: str, download_path: Path) -> LocalFile:
    try:
        if is_url(location):
            return download_file(location, download_path)
        path = Path(location)
        return LocalFile(path, datetime.fromtimestamp(path.stat().st_mtime, UTC))
    except (OSError, ValueError, httpx.HTTPError) as error:
        raise CatalogueImportError(f"Cannot read {location}: {error}") from error


def download_file(url: str, download_path: Path) -> LocalFile:
    with httpx.stream(
        "GET", url, headers=REQUEST_HEADERS, timeout=DOWNLOAD_TIMEOUT_SECONDS, follow_redirects=True
    ) as response:
        response.raise_for_status()
        with download_path.open("wb") as file:
            file.writelines(response.iter_bytes())
    last_modified = response.headers.get("Last-Modified")
    modified_at = parsedate_to_datetime(last_modified) if last_modified else datetime.now(UTC)
    return LocalFile(download_path, modified_at)


def read_document(model: type[Record], location: str, download_path: Path) -> Record:
    return parse_record(model, fetch_file(location, download_path).path.read_bytes(), location)


def parse_record(model: type[Record], content: bytes, description: str) -> Record:
    try:
        return msgspec.json.decode(content, type=model)
    except (msgspec.DecodeError, UnicodeDecodeError) as error:
        raise CatalogueImportError(f"{description} is malformed: {error}") from error


def read_cards(path: Path) -> Iterator[FeedCard]:
    """Stream the records of a JSON Lines file, which may be gzipped."""
    try:
        with path.open("rb") as raw_file:
            is_gzipped = raw_file.peek().startswith(GZIP_MAGIC)
            file = (
                io.BufferedReader(gzip.GzipFile(fileobj=raw_file), MAX_LINE_BYTES)
                if is_gzipped
                else raw_file
            )
            lines = iter(lambda: file.readline(MAX_LINE_BYTES), b"")
            for line_number, line in enumerate(lines, start=1):
                if not line.isspace():
                    yield parse_record(FeedCard, line, f"Feed line {line_number}")
    except (EOFError, OSError, zlib.error) as error:
        raise CatalogueImportError(f"The feed is truncated or unreadable: {error}") from error
