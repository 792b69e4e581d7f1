"""Routes with which tests read the printed mail and move stored times into the past."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from dev.printing_mailer import PrintingMailer, SentMail
from porchlight.clock import get_current_time
from porchlight.dependencies import Context, PropertyId
from porchlight.kiosks.models import KioskModel, PairCodeModel
from porchlight.schemas import RequestSchema


class Age(RequestSchema):
    seconds: float


class LastSeen(RequestSchema):
    seconds_ago: float


def create_control_router(mailer: PrintingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    def list_mail(email: str) -> list[SentMail]:
        return [mail for mail in mailer.sent_mail if mail.email == email.lower()]

    @router.post("/pair-codes/{code}/age", status_code=HTTPStatus.NO_CONTENT)
    def age_pair_code(code: str, age: Age, context: Context) -> None:
        with context.database.begin_write() as session:
            session.get_one(PairCodeModel, code).expires_at -= timedelta(seconds=age.seconds)

    @router.put("/properties/{propertyId}/kiosk/last-seen", status_code=HTTPStatus.NO_CONTENT)
    def set_kiosk_last_seen(property_id: PropertyId, last_seen: LastSeen, context: Context) -> None:
        with context.database.begin_write() as session:
            kiosk = session.scalars(select(KioskModel).filter_by(property_id=property_id)).one()
            kiosk.last_seen_at = get_current_time() - timedelta(seconds=last_seen.seconds_ago)
        context.kiosk_notifier.notify_kiosk(property_id)

    return router
