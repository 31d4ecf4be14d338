from datetime import date
from typing import Literal
from uuid import UUID

from ninepocket.schemas import ApiModel
from ninepocket.sync.rows import Finish

Period = Literal["week", "month", "year"]

PERIOD_DAY_COUNTS: dict[Period, int] = {"week": 7, "month": 30, "year": 365}


class ValuePoint(ApiModel):
    """`priceChangeCents` is the part of the change since the previous point that prices caused."""

    day: date
    value_cents: int
    price_change_cents: int


class ValueHistoryResponse(ApiModel):
    points: list[ValuePoint]


class PriceHistoryResponse(ApiModel):
    """Parallel arrays, oldest day first. A price is null when that day's feed had none."""

    days: list[date]
    nonfoil_cents: list[int | None]
    foil_cents: list[int | None]
    etched_cents: list[int | None]


class PriceChange(ApiModel):
    card_id: UUID
    finish: Finish
    quantity: int
    start_cents: int
    end_cents: int


class PriceChangesResponse(ApiModel):
    """The days are null when the period contains fewer than two days of prices."""

    start_day: date | None
    end_day: date | None
    gainers: list[PriceChange]
    losers: list[PriceChange]
