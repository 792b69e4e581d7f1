from dataclasses import dataclass, field
from datetime import UTC
from typing import TYPE_CHECKING

from anyio import CapacityLimiter
from apscheduler.schedulers.background import BackgroundScheduler

from porchlight.accounts.mailer import Mailer
from porchlight.changes.notifier import KioskNotifier
from porchlight.database import Database
from porchlight.places.provider import PlaceProvider
from porchlight.settings import Settings
from porchlight.translations.translator import Translator

if TYPE_CHECKING:
    from porchlight.translations.worker import TranslationWorker

MAX_CONCURRENT_HEARTBEATS = 2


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
    # Assigned after construction, because the worker commits its results through this context.
    translation_worker: "TranslationWorker" = field(init=False)
    # Heartbeats wait here rather than for a worker thread or the write lock, ahead of a save.
    heartbeat_limiter: CapacityLimiter = field(
        init=False, default_factory=lambda: CapacityLimiter(MAX_CONCURRENT_HEARTBEATS)
    )
