"""Name search over `cards.search_text`, which has the form "| fire ice | fire | ice |"."""

from sqlalchemy import TextClause, text
from sqlmodel import Session

from ninepocket.catalogue.names import normalize_name
from ninepocket.catalogue.schemas import SearchResponse

MAX_CARD_COUNT = 20
MAX_PRINTINGS_PER_CARD = 5
MIN_FUZZY_QUERY_LENGTH = 4

WORD_MATCH_KEYS_SQL = """
    SELECT card_key FROM cards
    WHERE search_text LIKE :indexed_pattern AND search_text LIKE ALL (:other_patterns)
    ORDER BY strpos(search_text, :exact_text) > 0 DESC, is_playable DESC,
        starts_with(search_text, :prefix_text) DESC, printing_count DESC, normalized_name
"""
SIMILAR_CARD_KEYS_SQL = """
    SELECT card_key FROM cards WHERE :query <% search_text
    ORDER BY word_similarity(:query, search_text) DESC, is_playable DESC, printing_count DESC
"""
SET_SIMILARITY_THRESHOLD = text("SET LOCAL pg_trgm.word_similarity_threshold = 0.45")


def build_response_statement(ranked_keys_sql: str) -> TextClause:
    """Select a `SearchResponse` as JSON, for the first cards of `ranked_keys_sql`."""
    return text(f"""
        WITH matches AS (
            SELECT cards.*, rank
            FROM unnest(ARRAY({ranked_keys_sql} LIMIT {MAX_CARD_COUNT}))
                WITH ORDINALITY AS ranked_keys (card_key, rank)
            JOIN cards USING (card_key)
        ), newest_printings AS (
            SELECT newest.* FROM matches, LATERAL (
                SELECT * FROM printings WHERE oracle_id = matches.oracle_id
                ORDER BY released_at DESC LIMIT {MAX_PRINTINGS_PER_CARD}
            ) AS newest
        )
        SELECT CAST(json_build_object(
            'cards', ARRAY(SELECT matches FROM matches ORDER BY is_playable DESC, rank),
            'printings', ARRAY(SELECT newest_printings FROM newest_printings),
            'sets', ARRAY(
                SELECT sets FROM sets WHERE set_code IN (SELECT set_code FROM newest_printings)
            )
        ) AS text)
    """)


SELECT_WORD_MATCHES = build_response_statement(WORD_MATCH_KEYS_SQL)
SELECT_SIMILAR_CARDS = build_response_statement(SIMILAR_CARD_KEYS_SQL)


def search_cards(session: Session, search_text: str) -> SearchResponse:
    """Match every word of `search_text` as a word prefix, else match by similarity."""
    query = normalize_name(search_text)
    if not query:
        return SearchResponse(cards=[], printings=[], sets=[])
    *other_patterns, longest_pattern = (f"% {word}%" for word in sorted(query.split(), key=len))
    response = fetch_response(
        session,
        SELECT_WORD_MATCHES,
        # A single letter matches only the start of a name.
        indexed_pattern=f"| {query}%" if len(query) == 1 else longest_pattern,
        other_patterns=other_patterns,
        exact_text=f"| {query} |",
        prefix_text=f"| {query}",
    )
    if response.cards or len(query) < MIN_FUZZY_QUERY_LENGTH:
        return response
    session.connection().execute(SET_SIMILARITY_THRESHOLD)
    return fetch_response(session, SELECT_SIMILAR_CARDS, query=query)


def fetch_response(session: Session, statement: TextClause, **parameters: object) -> SearchResponse:
    document = session.connection().execute(statement, parameters).scalar_one()
    return SearchResponse.model_validate_json(document)
