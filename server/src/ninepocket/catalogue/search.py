"""Name search over `cards.search_text`, which has the form "| fire ice | fire | ice |"."""

from sqlalchemy import TextClause, text
from sqlmodel import Session

from ninepocket.catalogue.names import normalize_name
from ninepocket.catalogue.schemas import SearchResponse

Row = dict[str, object]

MAX_CARD_COUNT = 20
MAX_PRINTINGS_PER_CARD = 5
MIN_FUZZY_QUERY_LENGTH = 4

SELECT_WORD_MATCHES = text("""
    SELECT * FROM cards
    WHERE search_text LIKE :indexed_pattern AND search_text LIKE ALL(:word_patterns)
    ORDER BY strpos(search_text, :exact_text) > 0 DESC, is_playable DESC,
        starts_with(search_text, :prefix_text) DESC, printing_count DESC, normalized_name
    LIMIT :limit
""")

SET_SIMILARITY_THRESHOLD = text("SET LOCAL pg_trgm.word_similarity_threshold = 0.45")

SELECT_SIMILAR_CARDS = text("""
    SELECT * FROM cards WHERE :query <% search_text
    ORDER BY word_similarity(:query, search_text) DESC, is_playable DESC, printing_count DESC
    LIMIT :limit
""")

SELECT_NEWEST_PRINTINGS = text("""
    SELECT newest.* FROM unnest(CAST(:oracle_ids AS uuid[])) AS matched (oracle_id), LATERAL (
        SELECT * FROM printings WHERE oracle_id = matched.oracle_id
        ORDER BY released_at DESC LIMIT :limit
    ) AS newest
""")

SELECT_SETS = text("SELECT * FROM sets WHERE set_code = ANY(:set_codes)")


def search_cards(session: Session, query: str) -> SearchResponse:
    cards = find_cards(session, normalize_name(query))
    printings = fetch_rows(
        session,
        SELECT_NEWEST_PRINTINGS,
        oracle_ids=[card["oracle_id"] for card in cards],
        limit=MAX_PRINTINGS_PER_CARD,
    )
    set_codes = list({printing["set_code"] for printing in printings})
    return SearchResponse.model_validate(
        {
            "cards": sorted(cards, key=lambda card: not card["is_playable"]),
            "printings": printings,
            "sets": fetch_rows(session, SELECT_SETS, set_codes=set_codes),
        }
    )


def find_cards(session: Session, query: str) -> list[Row]:
    """Match every word of the normalized `query` as a word prefix, else match by similarity."""
    if not query:
        return []
    word_patterns = [f"% {word}%" for word in query.split()]
    cards = fetch_rows(
        session,
        SELECT_WORD_MATCHES,
        # A single letter matches only the start of a name.
        indexed_pattern=f"| {query}%" if len(query) == 1 else max(word_patterns, key=len),
        word_patterns=word_patterns,
        exact_text=f"| {query} |",
        prefix_text=f"| {query}",
        limit=MAX_CARD_COUNT,
    )
    if cards or len(query) < MIN_FUZZY_QUERY_LENGTH:
        return cards
    session.connection().execute(SET_SIMILARITY_THRESHOLD)
    return fetch_rows(session, SELECT_SIMILAR_CARDS, query=query, limit=MAX_CARD_COUNT)


def fetch_rows(session: Session, statement: TextClause, **parameters: object) -> list[Row]:
    result = session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result]
