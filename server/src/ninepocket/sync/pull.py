from sqlmodel import Session

from ninepocket.auth.models import User
from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.sync.schemas import PullResponse, SyncedRows
from ninepocket.sync.tables import TABLES, find_page_end


def pull_rows(session: Session, user: User, since: int, page_size: int) -> PullResponse:
    """Return the next `page_size` rows whose version is above `since`.

    The page ends at `user.sync_version`, which was read first: every version up to it is
    committed, so the cursor never passes a row that a later query could still reveal.
    """
    has_changes = user.sync_version > since
    page_end = find_page_end(session, user.id, since, page_size) if has_changes else None
    until = min(page_end or user.sync_version, user.sync_version)
    rows = {
        name: table.read_by_version(session, user.id, since, until) if has_changes else []
        for name, table in TABLES.items()
    }
    return PullResponse(
        rows=SyncedRows.model_validate(rows),
        cursor=until,
        has_more=until < user.sync_version,
        version=user.sync_version,
        server_time=to_epoch_milliseconds(get_current_time()),
    )
