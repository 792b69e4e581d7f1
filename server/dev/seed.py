"""Creates the demo host and its sample properties."""

import asyncio
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.fake_translator import FakeTranslator
from dev.seed_content import add_content, get_section_id
from dev.seed_data import SeedKiosk, SeedProperty, load_seed_properties
from porchlight.accounts.schemas import SignUpRequest
from porchlight.accounts.service import find_host, sign_up
from porchlight.changes.service import commit_change, commit_content_change
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.kiosks.models import KioskModel
from porchlight.properties.models import PropertyModel
from porchlight.properties.service import create_property
from porchlight.translations.engine import TranslationEngine
from porchlight.translations.models import TranslationModel
from porchlight.translations.schemas import TranslationState
from porchlight.translations.sources import load_protection_context, load_source_texts

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "porchlight-demo"
PENDING_TRANSLATION_DELAY = timedelta(minutes=30)


def seed_database(context: AppContext) -> None:
    """Do nothing if the demo host exists, so that edits to its guides survive a restart."""
    with context.database.begin_read() as session:
        if find_host(session, DEMO_EMAIL) is not None:
            return
    host = sign_up(context, SignUpRequest(email=DEMO_EMAIL, password=DEMO_PASSWORD)).host
    for sample in load_seed_properties():
        _seed_property(context, host.uid, sample)


def _seed_property(context: AppContext, host_uid: UUID, sample: SeedProperty) -> None:
    property_id = create_property(context, host_uid, sample.details).property.id
    commit_content_change(context, property_id, partial(add_content, sample=sample))
    commit_content_change(context, property_id, partial(_settle_translations, sample=sample))
    if sample.kiosk:
        commit_change(context, property_id, partial(_add_synced_kiosk, kiosk=sample.kiosk))


def _settle_translations(session: Session, property: PropertyModel, sample: SeedProperty) -> None:
    """Give each automatic entry its sample state.

    Left to the worker, each entry would increment `contentVersion` and put the kiosk out of sync.
    """
    for section in sample.sections:
        section_id = get_section_id(session, property.id, section)
        for lang in section.failed_langs:
            session.get_one(TranslationModel, (section_id, lang)).state = TranslationState.FAILED
        for lang in section.pending_langs:
            available_at = get_current_time() + PENDING_TRANSLATION_DELAY
            session.get_one(TranslationModel, (section_id, lang)).available_at = available_at
    asyncio.run(_translate_due_entries(session, property.id))


async def _translate_due_entries(session: Session, property_id: UUID) -> None:
    protection = load_protection_context(session, property_id)
    sources = load_source_texts(session, property_id)
    statement = (
        select(TranslationModel)
        .filter_by(property_id=property_id, state=TranslationState.PENDING)
        .where(TranslationModel.available_at <= get_current_time())
    )
    for row in session.scalars(statement).all():
        engine = TranslationEngine(FakeTranslator(), protection, row.lang)
        text = (await engine.translate_text(sources[row.entity_id], row.line_cache)).text
        row.state, row.available_at = TranslationState.DONE, None
        row.title, row.body, row.items = text.title, text.body, list(text.items)


def _add_synced_kiosk(session: Session, property: PropertyModel, kiosk: SeedKiosk) -> None:
    last_seen_at = get_current_time() - timedelta(hours=kiosk.last_seen_hours_ago)
    session.add(
        KioskModel(
            property_id=property.id,
            device_name=kiosk.device_name,
            last_seen_at=last_seen_at,
            applied_version=property.content_version,
            last_synced_at=last_seen_at,
        )
    )
