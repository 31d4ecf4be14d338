from fastapi import APIRouter
from sqlmodel import select

from ninepocket.database import DatabaseSession
from ninepocket.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("")
def get_health(session: DatabaseSession) -> HealthResponse:
    session.exec(select(1))
    return HealthResponse(status="ok")
