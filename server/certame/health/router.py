from fastapi import APIRouter
from sqlalchemy import select

from certame.core.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(session: DatabaseSession) -> dict[str, str]:
    session.execute(select(1))
    return {"status": "ok"}
