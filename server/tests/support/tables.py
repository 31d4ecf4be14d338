from ninepocket.catalogue.summaries import refresh_printing_summaries
from ninepocket.database import open_session
from ninepocket.models import metadata


def delete_all_rows():
    with open_session() as session:
        for table in reversed(metadata.sorted_tables):
            session.exec(table.delete())
        refresh_printing_summaries(session)
