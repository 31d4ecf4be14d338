from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from ninepocket.auth.dependencies import get_current_user
from ninepocket.catalogue import download, queries, search
from ninepocket.catalogue.models import CatalogueImport
from ninepocket.catalogue.schemas import (
    DownloadManifest,
    PageKind,
    PageReference,
    PricesRequest,
    PricesResponse,
    PrintingDetailResponse,
    SearchResponse,
    SetResponse,
)
from ninepocket.clock import to_epoch_milliseconds
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError

MAX_QUERY_LENGTH = 200
MAX_KEY = 2**31 - 1
MAX_VERSION = 2**53 - 1
PAGE_CACHE_CONTROL = "public, max-age=86400, immutable"

Version = Annotated[int, Query(ge=0, le=MAX_VERSION)]

router = APIRouter(
    prefix="/catalogue", tags=["catalogue"], dependencies=[Depends(get_current_user)]
)


def require_latest_import(session: DatabaseSession) -> CatalogueImport:
    latest_import = queries.get_latest_import(session)
    if latest_import is None:
        raise ApiError(404, "catalogue_empty", "The card catalogue has not been loaded yet.")
    return latest_import


LatestImport = Annotated[CatalogueImport, Depends(require_latest_import)]


@router.get("/search")
def search_cards(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)], session: DatabaseSession
) -> SearchResponse:
    return search.search_cards(session, q)


@router.get("/cards/{card_id}")
def get_printing(
    card_id: UUID, session: DatabaseSession, latest_import: LatestImport
) -> PrintingDetailResponse:
    detail = queries.find_printing_detail(session, card_id)
    if detail is None:
        raise ApiError(404, "card_not_found", "This card is not in the catalogue.")
    printing, card, card_set = detail
    prices_as_of = to_epoch_milliseconds(latest_import.feed_time)
    return PrintingDetailResponse.model_validate(
        {"printing": printing, "card": card, "set": card_set, "prices_as_of": prices_as_of}
    )


@router.get("/sets")
def list_sets(session: DatabaseSession) -> list[SetResponse]:
    return [SetResponse.model_validate(card_set) for card_set in queries.list_sets(session)]


@router.post("/prices")
def list_prices(
    body: PricesRequest, session: DatabaseSession, latest_import: LatestImport
) -> PricesResponse:
    return PricesResponse(
        prices=queries.list_prices(session, body.card_ids),
        prices_as_of=to_epoch_milliseconds(latest_import.feed_time),
    )


@router.get("/download")
def get_download_manifest(
    session: DatabaseSession, latest_import: LatestImport, response: Response, since: Version = 0
) -> DownloadManifest:
    response.headers["Cache-Control"] = "no-store"
    return download.build_manifest(session, latest_import, since)


@router.get("/download/{kind}", response_model=list[list[object]])
def get_download_page(
    kind: PageKind,
    since: Version,
    version: Version,
    first_key: Annotated[int, Query(alias="firstKey", ge=0, le=MAX_KEY)],
    last_key: Annotated[int, Query(alias="lastKey", ge=0, le=MAX_KEY)],
    session: DatabaseSession,
) -> Response:
    # A shared cache must never store a page of a version that does not exist yet.
    if session.get(CatalogueImport, version) is None:
        raise ApiError(404, "version_not_found", "This version of the catalogue does not exist.")
    page = PageReference(kind=kind, first_key=first_key, last_key=last_key)
    return Response(
        download.build_page(session, page, since, version),
        media_type="application/json",
        headers={"Cache-Control": PAGE_CACHE_CONTROL},
    )
