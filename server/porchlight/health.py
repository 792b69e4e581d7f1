from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from porchlight.accounts.models import HostModel
from porchlight.dependencies import Context
from porchlight.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(context: Context) -> Health:
    """Answers 200 when the database does, and 503 otherwise."""
    with context.database.begin_read() as session:
        session.execute(select(HostModel.uid).limit(1))
    return Health()
