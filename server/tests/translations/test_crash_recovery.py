from contextlib import closing

from sqlalchemy import func, select

from porchlight.database import Database
from porchlight.translations.models import TranslationModel
from tests.support.api import create_property, find_section, get_property_path, sign_up
from tests.support.content import get_states, save_section, wait_for_translations
from tests.support.server_process import ServerProcess
from tests.support.waiting import wait_until
from tests.translations.translators import TARGET_LANGS


def count_leases(database_url):
    with closing(Database(database_url)) as database, database.begin_read() as session:
        return session.scalar(select(func.count(TranslationModel.lease_id)))


def test_entries_that_were_pending_at_a_crash_are_done_after_a_restart(database_url):
    with ServerProcess(database_url) as server:
        host = sign_up(server.client, "mara@example.com")
        property_path = get_property_path(create_property(host))
        server.client.put("/dev/translator", json={"delaySeconds": 3600})
        # One section's rows are leased at the crash, and the other's are still waiting.
        save_section(host, property_path, "checkout", body="Lock up")
        save_section(host, property_path, "welcome", body="Hello")
        wait_until(lambda: count_leases(database_url) == len(TARGET_LANGS))

        server.kill()
        server.start()
        guide = wait_for_translations(host, property_path)

    assert get_states(find_section(guide, "checkout")) == dict.fromkeys(TARGET_LANGS, "done")
    assert get_states(find_section(guide, "welcome")) == dict.fromkeys(TARGET_LANGS, "done")
