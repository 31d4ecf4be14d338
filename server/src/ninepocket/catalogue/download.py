"""The paged download. A page is a JSON array of rows, and a row is an array of column values."""

from dataclasses import dataclass

from sqlalchemy import text
from sqlmodel import Session

from ninepocket.catalogue.models import CatalogueImport
from ninepocket.catalogue.schemas import DownloadManifest, PageKind, PageReference
from ninepocket.clock import to_epoch_milliseconds


@dataclass(frozen=True)
class PageLayout:
    table_name: str
    key_column: str
    version_column: str
    max_row_count: int
    # Installed apps read values by index, so append new columns and never reorder them.
    columns: str


# In download order: a printing arrives after its set and its card.
PAGE_LAYOUTS: dict[PageKind, PageLayout] = {
    "sets": PageLayout(
        table_name="sets",
        key_column="set_key",
        version_column="version",
        max_row_count=2000,
        columns="set_code, name, set_type, parent_set_code, card_count, released_at, icon_url",
    ),
    "cards": PageLayout(
        table_name="cards",
        key_column="card_key",
        version_column="version",
        max_row_count=1000,
        columns="""
            oracle_id, name, normalized_name, search_text, printing_count, layout, mana_cost,
            mana_value, type_line, colors, color_identity, is_playable, faces, legalities
        """,
    ),
    "printings": PageLayout(
        table_name="printings",
        key_column="printing_key",
        version_column="version",
        max_row_count=1000,
        columns="""
            printing_key, card_id, oracle_id, set_code, nonfoil_cents, foil_cents, etched_cents,
            collector_number, collector_sort_key, rarity, language, finishes, released_at, frame,
            is_regular, artist, flavor_name, printed_name, tcgplayer_id, thumbnail_url, image_url,
            back_image_url, art_url
        """,
    ),
    "prices": PageLayout(
        table_name="printings",
        key_column="printing_key",
        version_column="price_version",
        max_row_count=5000,
        columns="printing_key, nonfoil_cents, foil_cents, etched_cents",
    ),
}


def build_manifest(session: Session, latest: CatalogueImport, since: int) -> DownloadManifest:
    # After a restore or a rebuild the client's keys may denote other printings.
    if session.get(CatalogueImport, since) is None:
        since = 0
    # Printing rows include their prices, so a full download needs no price pages.
    kinds = [
        kind for kind in PAGE_LAYOUTS if since != latest.version and (since or kind != "prices")
    ]
    return DownloadManifest(
        since=since,
        version=latest.version,
        prices_as_of=to_epoch_milliseconds(latest.feed_time),
        pages=[page for kind in kinds for page in list_pages(session, kind, since, latest.version)],
    )


def build_changed_rows_sql(layout: PageLayout) -> str:
    """Rows that a later import changed belong to the next download, so a page never grows."""
    column = layout.version_column
    return f"FROM {layout.table_name} WHERE {column} > :since AND {column} <= :version"


def list_pages(session: Session, kind: PageKind, since: int, version: int) -> list[PageReference]:
    layout = PAGE_LAYOUTS[kind]
    statement = text(f"""
        SELECT min(key), max(key) FROM (
            SELECT {layout.key_column} AS key, row_number() OVER (ORDER BY {layout.key_column})
            {build_changed_rows_sql(layout)}
        ) AS changed_rows
        GROUP BY (row_number - 1) / {layout.max_row_count} ORDER BY 1
    """)
    key_ranges = session.connection().execute(statement, {"since": since, "version": version})
    return [PageReference(kind=kind, first_key=first, last_key=last) for first, last in key_ranges]


def build_page(session: Session, page: PageReference, since: int, version: int) -> str:
    layout = PAGE_LAYOUTS[page.kind]
    statement = text(f"""
        SELECT CAST(json_build_array({layout.columns}) AS text) {build_changed_rows_sql(layout)}
            AND {layout.key_column} BETWEEN :first_key AND :last_key
        ORDER BY {layout.key_column} LIMIT {layout.max_row_count}
    """)
    parameters = {
        "since": since,
        "version": version,
        "first_key": page.first_key,
        "last_key": page.last_key,
    }
    return f"[{','.join(session.connection().execute(statement, parameters).scalars().all())}]"
