"""The write path of a property."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from porchlight.changes.models import IdempotencyKeyModel
from porchlight.context import AppContext
from porchlight.errors import NotFoundError
from porchlight.properties.models import PropertyModel
from porchlight.translations.reconciliation import reconcile_translations

Change = Callable[[Session, PropertyModel], None]

_SELECT_LOCKED_PROPERTY = (
    select(PropertyModel).filter_by(id=bindparam("property_id")).with_for_update(key_share=True)
)
_SELECT_IDEMPOTENCY_KEY = select(IdempotencyKeyModel.key).filter_by(
    property_id=bindparam("property_id"), key=bindparam("key")
)
_INSERT_IDEMPOTENCY_KEY = insert(IdempotencyKeyModel)


class ChangeDiscardedError(Exception):
    """Raised inside a change to roll it back without an error and without a notification."""


def commit_content_change(
    context: AppContext,
    property_id: UUID,
    change: Change,
    idempotency_key: str | None = None,
    entity_id: UUID | None = None,
) -> None:
    """Commit a change to what the TV shows, then notify the kiosk and start translation.

    `entity_id` declares that only this item changes, which spares checking the others' texts.
    """
    has_pending_translations = False

    def change_content(session: Session, property: PropertyModel) -> None:
        nonlocal has_pending_translations
        change(session, property)
        property.content_version = PropertyModel.content_version + 1
        session.flush()
        has_pending_translations = reconcile_translations(session, property, entity_id)

    commit_change(context, property_id, change_content, idempotency_key)
    if has_pending_translations:
        context.translation_worker.wake_dispatcher()


def commit_change(
    context: AppContext, property_id: UUID, change: Change, idempotency_key: str | None = None
) -> None:
    """Commit a change that leaves `contentVersion` alone, then wake the property's streams.

    The property is locked while `change` runs, so it may check a limit and then insert.
    It does not run if `idempotency_key` was already committed.
    """
    try:
        with context.database.begin_write() as session:
            property = _lock_property(session, property_id)
            if is_replay(session, property_id, idempotency_key):
                return
            store_idempotency_key(session, property_id, idempotency_key)
            change(session, property)
    except ChangeDiscardedError:
        return
    context.kiosk_notifier.notify_kiosk(property_id)


def is_replay(session: Session, property_id: UUID, idempotency_key: str | None) -> bool:
    if idempotency_key is None:
        return False
    parameters = {"property_id": property_id, "key": idempotency_key}
    return session.connection().scalar(_SELECT_IDEMPOTENCY_KEY, parameters) is not None


def store_idempotency_key(session: Session, property_id: UUID, idempotency_key: str | None) -> None:
    if idempotency_key is not None:
        parameters = {"property_id": property_id, "key": idempotency_key}
        session.connection().execute(_INSERT_IDEMPOTENCY_KEY, parameters)


def _lock_property(session: Session, property_id: UUID) -> PropertyModel:
    property = session.scalar(_SELECT_LOCKED_PROPERTY, {"property_id": property_id})
    if property is None:
        raise NotFoundError("Property", property_id)
    return property
