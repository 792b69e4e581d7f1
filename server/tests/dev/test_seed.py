from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_database
from porchlight.clock import get_current_time
from tests.support.api import ApiUser, find_section, sign_in


@pytest.fixture
def client(app):
    """Without the lifespan, because the dev server seeds before the translation worker starts."""
    return TestClient(app)


@pytest.fixture
def demo_host(context, client):
    seed_database(context)
    return ApiUser(client, sign_in(client, DEMO_EMAIL, DEMO_PASSWORD).json()["token"])


@pytest.fixture
def guides(demo_host):
    summaries = demo_host.get("/v1/properties").json()
    return {
        summary["city"]: demo_host.get(f"/v1/properties/{summary['id']}").json()
        for summary in summaries
    }


def test_seed_covers_each_kiosk_status(guides):
    assert guides["Lagos"]["kiosk"]["isOnline"]
    assert guides["Lagos"]["kiosk"]["isSynced"]
    assert not guides["Berlin"]["kiosk"]["isOnline"]
    assert guides["New York"]["kiosk"] is None


def test_seed_covers_each_translation_state(guides):
    statuses = {
        (translation["state"], translation["isSourceChanged"], translation["hasOutdatedValues"])
        for guide in guides.values()
        for section in guide["sections"]
        for translation in section["translations"].values()
    }

    assert statuses == {
        ("pending", False, False),
        ("done", False, False),
        ("failed", False, False),
        ("manual", False, False),
        ("manual", True, False),
        ("manual", True, True),
    }


def test_welcome_text_has_a_manual_translation_in_every_language(guides):
    translations = find_section(guides["Lagos"], "welcome")["translations"]

    assert [translation["state"] for translation in translations.values()] == ["manual"] * 6


def test_occasions_are_relative_to_the_current_time(guides):
    now = get_current_time()

    phases = {
        (datetime.fromisoformat(item["startAt"]) < now, datetime.fromisoformat(item["endAt"]) < now)
        for guide in guides.values()
        for item in guide["occasions"]
    }

    upcoming, active, ended = (False, False), (True, False), (True, True)
    assert phases == {upcoming, active, ended}


def test_seed_leaves_an_existing_demo_host_unchanged(context, demo_host):
    expected_properties = demo_host.get("/v1/properties").json()

    seed_database(context)

    assert demo_host.get("/v1/properties").json() == expected_properties
