"""Identifies a kiosk's guide without loading it, because all kiosks revalidate after a restart."""

import hashlib
import json
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.errors import InvalidTokenError
from porchlight.guides.schemas import KioskGuide
from porchlight.kiosks.models import KioskModel
from porchlight.occasions.models import OccasionModel
from porchlight.properties.models import PropertyModel
from porchlight.properties.schemas import KioskProperty

_SCHEMA_DIGEST = hashlib.sha256(json.dumps(KioskGuide.model_json_schema()).encode()).hexdigest()
_ENDED_OCCASION_COUNT = (
    select(func.count())
    .where(OccasionModel.property_id == PropertyModel.id, OccasionModel.end_at <= bindparam("now"))
    .scalar_subquery()
)
_SELECT_REVISION = (
    select(PropertyModel.__table__, _ENDED_OCCASION_COUNT.label("ended_occasion_count"))
    .join_from(PropertyModel, KioskModel)
    .where(KioskModel.id == bindparam("kiosk_id"))
)


class GuideRevision(NamedTuple):
    property: KioskProperty
    digest: str


def load_guide_revision(session: Session, kiosk_id: UUID) -> GuideRevision:
    """Raise `InvalidTokenError` if the kiosk was unpaired.

    Every content change sets the property's `content_version` and `updated_at`. Otherwise the
    guide changes only when an occasion ends, or with a release that changes its schema.
    """
    parameters = {"kiosk_id": kiosk_id, "now": get_current_time()}
    row = session.connection().execute(_SELECT_REVISION, parameters).first()
    if row is None:
        raise InvalidTokenError
    property = KioskProperty.model_validate(row._asdict())
    inputs = f"{_SCHEMA_DIGEST} {row.ended_occasion_count} {property.model_dump_json()}"
    return GuideRevision(property, hashlib.sha256(inputs.encode()).hexdigest())
