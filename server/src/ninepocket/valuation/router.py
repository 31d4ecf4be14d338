from uuid import UUID

from fastapi import APIRouter, Depends
from sqlmodel import select

from ninepocket.auth.dependencies import CurrentUser, get_current_user
from ninepocket.catalogue.models import Printing
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError
from ninepocket.valuation.collection_values import list_collection_values
from ninepocket.valuation.price_changes import load_price_changes
from ninepocket.valuation.price_history import load_price_history
from ninepocket.valuation.schemas import (
    Period,
    PriceChangesResponse,
    PriceHistoryResponse,
    ValueHistoryResponse,
)

router = APIRouter(
    prefix="/valuation", tags=["valuation"], dependencies=[Depends(get_current_user)]
)


@router.get("/collection")
def get_value_history(user: CurrentUser, session: DatabaseSession) -> ValueHistoryResponse:
    return ValueHistoryResponse.model_validate({"points": list_collection_values(session, user.id)})


@router.get("/cards/{card_id}")
def get_price_history(card_id: UUID, session: DatabaseSession) -> PriceHistoryResponse:
    printing_key = session.scalar(select(Printing.printing_key).where(Printing.card_id == card_id))
    if printing_key is None:
        raise ApiError(404, "card_not_found", "This card is not in the catalogue.")
    return load_price_history(session, printing_key)


@router.get("/price-changes")
def get_price_changes(
    period: Period, user: CurrentUser, session: DatabaseSession
) -> PriceChangesResponse:
    return load_price_changes(session, user.id, period)
