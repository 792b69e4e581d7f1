"""Identifies a kiosk's guide without loading it, because all kiosks revalidate after a restart."""

import hashlib
import json
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.guides.schemas import KioskGuide
from porchlight.kiosks.models import KioskModel
from porchlight.occasions.models import OccasionModel
from porchlight.properties.models import PropertyModel
from porchlight.properties.schemas import KioskProperty

SCHEMA_DIGEST = hashlib.sha256(json.dumps(KioskGuide.model_json_schema()).encode()).hexdigest()
_ENDED_OCCASION_COUNT = (
    select(func.count())
    .where(OccasionModel.property_id == PropertyModel.id, OccasionModel.end_at <= bindparam("now"))
    .scalar_subquery()
)
_SELECT_REVISIONS = (
    select(
        KioskModel.id.label("kiosk_id"),
        PropertyModel.__table__,
        _ENDED_OCCASION_COUNT.label("ended_occasion_count"),
    )
    .join_from(PropertyModel, KioskModel)
    .where(KioskModel.id.in_(bindparam("kiosk_ids", expanding=True)))
)


class GuideRevision(NamedTuple):
    property: KioskProperty
    etag: str


def load_guide_revisions(database: Database, kiosk_ids: list[UUID]) -> list[GuideRevision | None]:
    with database.begin_read() as session:
        return select_guide_revisions(session, kiosk_ids)


def select_guide_revisions(session: Session, kiosk_ids: list[UUID]) -> list[GuideRevision | None]:
    """Return one revision for each of `kiosk_ids`, or None for a kiosk that was unpaired."""
    parameters = {"kiosk_ids": kiosk_ids, "now": get_current_time()}
    rows = session.connection().execute(_SELECT_REVISIONS, parameters).all()
    revision_by_kiosk_id = {row.kiosk_id: _build_revision(row) for row in rows}
    return [revision_by_kiosk_id.get(kiosk_id) for kiosk_id in kiosk_ids]


def _build_revision(row: Row[*tuple[Any, ...]]) -> GuideRevision:
    """Every content change sets the property's `content_version` and `updated_at`.

    Otherwise the guide changes only when an occasion ends, or with a release of another schema.
    """
    property = KioskProperty.model_validate(row._asdict())
    inputs = f"{SCHEMA_DIGEST} {row.ended_occasion_count} {property.model_dump_json()}"
    # The tag is weak because it is the same with and without compression.
    return GuideRevision(property, f'W/"{hashlib.sha256(inputs.encode()).hexdigest()}"')
