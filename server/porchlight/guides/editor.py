import time
from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Concatenate, ParamSpec, Self
from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.changes.service import commit_content_change, is_replay
from porchlight.context import AppContext
from porchlight.guides.schemas import HostGuide
from porchlight.guides.service import load_host_guide
from porchlight.properties.models import PropertyModel

P = ParamSpec("P")

# Building the save's response and the kiosk's guide at the same time slows both, because they
# share the interpreter lock. The TV goes first: the phone already shows its own edit.
RESPONSE_DELAY_SECONDS = 0.01


@dataclass(frozen=True)
class GuideEditor:
    """The write access of one request to a property that its host owns."""

    context: AppContext
    property: PropertyModel
    idempotency_key: str | None
    entity_id: UUID | None = None

    def limit_to_item(self, entity_id: UUID) -> Self:
        """Return an editor whose saves check only this item's translations."""
        return replace(self, entity_id=entity_id)

    def save_change(
        self,
        change: Callable[Concatenate[Session, PropertyModel, P], None],
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> HostGuide:
        """Commit `change(session, property, *args)` and return the resulting guide."""
        commit_content_change(
            self.context,
            self.property.id,
            lambda session, property: change(session, property, *args, **kwargs),
            self.idempotency_key,
            self.entity_id,
        )
        if self.context.kiosk_notifier.has_subscribers(self.property.id):
            time.sleep(RESPONSE_DELAY_SECONDS)
        return self.load_guide()

    def load_guide(self) -> HostGuide:
        with self.context.database.begin_read() as session:
            return load_host_guide(session, self.property.id)

    def is_replay(self) -> bool:
        with self.context.database.begin_read() as session:
            return is_replay(session, self.property.id, self.idempotency_key)
