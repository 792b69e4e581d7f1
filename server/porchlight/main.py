import gc
import sys
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, AsyncExitStack, asynccontextmanager, nullcontext
from functools import partial

import httpx
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from porchlight.accounts.mailer import Mailer
from porchlight.accounts.smtp_mailer import SmtpMailer
from porchlight.api import create_api
from porchlight.batching import Batcher
from porchlight.changes.notifier import KioskNotifier
from porchlight.changes.relay import create_kiosk_notifier
from porchlight.context import AppContext
from porchlight.database import Database
from porchlight.error_handlers import register_error_handlers
from porchlight.guides.revision import load_guide_revisions
from porchlight.kiosk_files import KioskFiles
from porchlight.kiosks.service import load_kiosk_states, store_heartbeats
from porchlight.logs import configure_logging
from porchlight.middleware import BodyLimitMiddleware, DefaultHeadersMiddleware
from porchlight.migration import require_current_schema
from porchlight.places.photon import PhotonPlaceProvider
from porchlight.places.provider import PlaceProvider
from porchlight.purge import schedule_purge
from porchlight.settings import Settings, StartupError, load_production_settings
from porchlight.translations.libretranslate import LibreTranslateTranslator
from porchlight.translations.translator import Translator
from porchlight.translations.worker import TranslationWorker

# Higher levels take up to several times as long and save little on JSON.
GZIP_LEVEL = 1
# Fewer, larger batches of heartbeats leave the CPU and SQLite's write lock free for saves.
HEARTBEAT_BATCH_INTERVAL_SECONDS = 0.05
# At Python's default, the objects of waiting requests reach the oldest generation. Collecting that
# one visits every open stream, and stops the process meanwhile.
GC_ALLOCATION_THRESHOLD = 20_000
# With this exit code, `uvicorn --workers` stops instead of restarting the worker.
STARTUP_FAILURE_EXIT_CODE = 3


def create_app(
    settings: Settings,
    translator: Translator,
    place_provider: PlaceProvider,
    mailer: Mailer,
    kiosk_notifier: KioskNotifier,
    adapter_resources: AbstractAsyncContextManager[object] | None = None,
) -> FastAPI:
    """Build the API. `adapter_resources` is entered at start and exited at shutdown."""
    database = Database(settings.database_url)
    context = AppContext(settings, database, translator, place_provider, mailer, kiosk_notifier)
    context.translation_worker = TranslationWorker(context)
    context.kiosk_state_batcher = Batcher(partial(load_kiosk_states, database))
    context.heartbeat_batcher = Batcher(
        partial(store_heartbeats, database), HEARTBEAT_BATCH_INTERVAL_SECONDS
    )
    context.guide_revision_batcher = Batcher(partial(load_guide_revisions, database))

    @asynccontextmanager
    async def run_background_work(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.callback(database.close)
            await stack.enter_async_context(adapter_resources or nullcontext())
            await stack.enter_async_context(kiosk_notifier.run())
            context.scheduler.start()
            stack.callback(context.scheduler.shutdown)
            schedule_purge(context)
            await stack.enter_async_context(context.translation_worker.run())
            yield

    app = create_api(lifespan=run_background_work)
    app.state.context = context
    register_error_handlers(app)
    # It leaves event streams and JPEGs alone.
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    if settings.kiosk_directory:
        app.mount("/tv", KioskFiles(directory=settings.kiosk_directory, html=True))
    return app


def create_production_app() -> FastAPI:
    """The entry point for `uvicorn --factory porchlight.main:create_production_app`."""
    configure_logging()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        settings = load_production_settings()
        require_current_schema(settings.database_url)
    except StartupError as error:
        sys.stderr.write(f"Porchlight cannot start. {error}\n")
        sys.exit(STARTUP_FAILURE_EXIT_CODE)
    http_client = httpx.AsyncClient()
    api_key = settings.translator_api_key
    return create_app(
        settings,
        LibreTranslateTranslator(
            http_client,
            str(settings.translator_url),
            api_key.get_secret_value() if api_key else None,
        ),
        PhotonPlaceProvider(http_client, str(settings.places_url)),
        SmtpMailer(str(settings.smtp_url.get_secret_value()), settings.mail_from),
        create_kiosk_notifier(settings.database_url),
        adapter_resources=http_client,
    )
