"""The real API with fakes, sample data and control routes: `python -m dev.main`."""

import argparse
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev.control_router import create_control_router
from dev.fake_place_provider import FakePlaceProvider
from dev.fake_translator import FakeTranslator
from dev.kiosk_redirect import create_kiosk_redirect_router
from dev.place_provider_control import create_place_provider_control_router
from dev.printing_mailer import PrintingMailer
from dev.recording_notifier import RecordingKioskNotifier
from dev.seed import seed_database
from dev.translator_control import create_translator_control_router
from porchlight.changes.notifier import InProcessKioskNotifier, KioskNotifier
from porchlight.changes.relay import create_kiosk_notifier
from porchlight.context import AppContext
from porchlight.main import create_app
from porchlight.migration import upgrade_database
from porchlight.settings import Settings

DEFAULT_DATABASE_URL = f"sqlite:///{Path(__file__).parent / 'porchlight-dev.sqlite3'}"
IN_MEMORY_DATABASE_URL = "sqlite:///file:/porchlight?vfs=memdb&uri=true"
SECRET_KEY = "development-only-secret-key-that-is-public"
BCRYPT_ROUNDS = 4
RATE_LIMIT_MULTIPLIER = 10_000


def create_dev_app(database_url: str) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr(SECRET_KEY),
        bcrypt_rounds=BCRYPT_ROUNDS,
        rate_limit_multiplier=RATE_LIMIT_MULTIPLIER,
    )
    translator = FakeTranslator()
    place_provider = FakePlaceProvider()
    mailer = PrintingMailer()
    kiosk_notifier = RecordingKioskNotifier(create_notifier(database_url))
    app = create_app(settings, translator, place_provider, mailer, kiosk_notifier)
    app.include_router(create_control_router(mailer))
    app.include_router(create_translator_control_router(translator))
    app.include_router(create_place_provider_control_router(place_provider))
    # The browser preview and the kiosk's bundler run on other ports.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After", "Date"],
    )
    return app


def create_notifier(database_url: str) -> KioskNotifier:
    if database_url == IN_MEMORY_DATABASE_URL:
        return InProcessKioskNotifier()
    return create_kiosk_notifier(database_url)


def prepare_database(context: AppContext, *, should_seed: bool) -> None:
    # An in-memory database lasts only while a connection to it is open.
    with context.database.engine.connect():
        upgrade_database(context.settings.database_url)
    if should_seed:
        seed_database(context)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-seed", action="store_true", help="start without the demo host")
    parser.add_argument("--kiosk-port", type=int, help="redirect /tv to the bundler on this port")
    storage = parser.add_mutually_exclusive_group()
    storage.add_argument("--database-url", default=DEFAULT_DATABASE_URL)
    storage.add_argument("--in-memory", action="store_true", help="keep nothing after exit")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    app = create_dev_app(IN_MEMORY_DATABASE_URL if arguments.in_memory else arguments.database_url)
    if arguments.kiosk_port:
        app.include_router(create_kiosk_redirect_router(arguments.kiosk_port))
    prepare_database(app.state.context, should_seed=not arguments.no_seed)
    uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False)


if __name__ == "__main__":
    main()
