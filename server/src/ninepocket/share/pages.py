from typing import Annotated

from fastapi import Query, Response
from fastapi.responses import RedirectResponse

from ninepocket.database import DatabaseSession
from ninepocket.settings import CurrentSettings
from ninepocket.share.binder import MAX_SEARCH_LENGTH, BinderQuery, SortOrder, load_binder
from ninepocket.share.service import find_link_owner_id, get_binder_url
from ninepocket.web.pages import PAGE_HEADERS, create_page_router, render_message, render_page

SORT_LABELS: dict[SortOrder, str] = {
    "value": "Value",
    "name": "Name",
    "set": "Set",
    "recent": "Newest",
}

router = create_page_router()


@router.get("/b/{share_id}")
def show_binder(
    share_id: str,
    query: Annotated[BinderQuery, Query()],
    session: DatabaseSession,
    settings: CurrentSettings,
) -> Response:
    # `load_binder` needs this level, which must be set before the first statement.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    owner_id = find_link_owner_id(session, share_id)
    if owner_id is None:
        return render_message(
            "This binder is no longer shared", "Ask its owner for a new link.", 404
        )

    binder = load_binder(session, owner_id, query)
    if query.page > binder.page_count:
        return RedirectResponse(query.build_link(page=binder.page_count), headers=PAGE_HEADERS)

    context = {
        "binder": binder,
        "query": query,
        "binder_url": get_binder_url(settings, share_id),
        "preview_image_url": f"{settings.public_base_url}/static/link-preview.png",
        "sort_labels": SORT_LABELS,
        "max_search_length": MAX_SEARCH_LENGTH,
    }
    return render_page("binder.html", context)
