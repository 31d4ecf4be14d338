from ninepocket.database import get_engine
from ninepocket.models import metadata


def delete_all_rows():
    with get_engine().begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
