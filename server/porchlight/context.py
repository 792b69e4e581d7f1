import asyncio
from dataclasses import dataclass, field
from datetime import UTC
from typing import TYPE_CHECKING
from uuid import UUID

from apscheduler.schedulers.background import BackgroundScheduler

from porchlight.accounts.mailer import Mailer
from porchlight.batching import Batcher
from porchlight.changes.notifier import KioskNotifier
from porchlight.database import Database
from porchlight.places.provider import PlaceProvider
from porchlight.settings import Settings
from porchlight.translations.translator import Translator

if TYPE_CHECKING:
    from porchlight.guides.revision import GuideRevision
    from porchlight.kiosks.service import Heartbeat, KioskState
    from porchlight.translations.worker import TranslationWorker

MAX_CONCURRENT_GUIDE_DOWNLOADS = 4


@dataclass
class AppContext:
    """The settings, database and adapters of one running API."""

    settings: Settings
    database: Database
    translator: Translator
    place_provider: PlaceProvider
    mailer: Mailer
    kiosk_notifier: KioskNotifier
    scheduler: BackgroundScheduler = field(
        init=False, default_factory=lambda: BackgroundScheduler(timezone=UTC)
    )
    download_semaphore: asyncio.Semaphore = field(
        init=False, default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_GUIDE_DOWNLOADS)
    )
    # Assigned by `create_app`, because their modules import this one.
    translation_worker: "TranslationWorker" = field(init=False)
    kiosk_state_batcher: "Batcher[UUID, KioskState | None]" = field(init=False)
    heartbeat_batcher: "Batcher[Heartbeat, KioskState | None]" = field(init=False)
    guide_revision_batcher: "Batcher[UUID, GuideRevision | None]" = field(init=False)
