from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
import time_machine

from porchlight.clock import get_current_time
from porchlight.logs import remove_exception_messages
from porchlight.translations import queue, worker
from porchlight.translations.queue import LEASE_DURATION, claim_pending_translations
from porchlight.translations.translator import TransientTranslatorError, TranslatorError
from tests.support.api import create_property, find_section, get_property_path, sign_up
from tests.support.content import get_states, save_section, wait_for_translations
from tests.support.waiting import wait_until
from tests.translations.translators import TARGET_LANGS, mark_as_translated

ALL_DONE = dict.fromkeys(TARGET_LANGS, "done")
ALL_FAILED = dict.fromkeys(TARGET_LANGS, "failed")


@pytest.fixture
def _short_backoff(monkeypatch):
    monkeypatch.setattr(worker, "RETRY_DELAYS", (timedelta(0),) * 3)


def raise_error(error):
    def transform_text(_text, _target_lang):
        raise error

    return transform_text


def translate_checkout(host, property_path, body="Lock up"):
    save_section(host, property_path, "checkout", body=body)
    return find_section(wait_for_translations(host, property_path), "checkout")


@pytest.fixture
def failed_checkout(host, property_path, translator):
    """A section whose translations failed, and a translator that works again."""
    translator.transform = raise_error(TranslatorError("refused"))
    section = translate_checkout(host, property_path)
    translator.transform = mark_as_translated
    return section


def test_six_languages_are_in_flight_at_once(host, property_path, translator):
    translator.pause()

    save_section(host, property_path, "checkout", body="Lock up")

    wait_until(lambda: translator.call_count == len(TARGET_LANGS))


def test_jobs_beyond_the_concurrency_bound_stay_unclaimed(client, context, translator):
    translator.pause()
    for _ in range(3):
        host = sign_up(client, f"{uuid4()}@example.com")
        property_path = get_property_path(create_property(host))
        save_section(host, property_path, "checkout", body="Lock up")

    wait_until(lambda: translator.call_count == worker.MAX_CONCURRENT_JOBS)

    unclaimed_jobs = claim_pending_translations(context.database, 100)
    assert len(unclaimed_jobs) == 3 * len(TARGET_LANGS) - worker.MAX_CONCURRENT_JOBS


def test_sweep_renews_the_leases_of_slow_jobs(host, property_path, context, translator):
    translator.pause()
    with time_machine.travel(get_current_time(), tick=False) as clock:
        save_section(host, property_path, "checkout", body="Lock up")
        wait_until(lambda: translator.call_count == len(TARGET_LANGS))

        clock.shift(LEASE_DURATION * 0.75)
        context.translation_worker.sweep_queue()
        clock.shift(LEASE_DURATION * 0.75)

        assert claim_pending_translations(context.database, 100) == []


def test_source_edit_during_translation_ends_with_the_new_text(host, property_path, translator):
    translator.pause()
    save_section(host, property_path, "checkout", body="Leave by 10:00")
    wait_until(lambda: translator.call_count == len(TARGET_LANGS))

    save_section(host, property_path, "checkout", body="Go by 11:00")
    translator.resume()

    section = find_section(wait_for_translations(host, property_path), "checkout")
    assert section["translations"]["de"]["body"] == "[de] Go by 11:00"


@pytest.mark.usefixtures("_short_backoff")
def test_transient_error_is_retried(host, property_path, translator):
    def fail_first_round(text, target_lang):
        if translator.call_count <= len(TARGET_LANGS):
            raise TransientTranslatorError("overloaded")
        return mark_as_translated(text, target_lang)

    translator.transform = fail_first_round

    assert get_states(translate_checkout(host, property_path)) == ALL_DONE


@pytest.mark.usefixtures("_short_backoff")
def test_lasting_transient_error_fails_after_four_attempts(host, property_path, translator):
    translator.transform = raise_error(TransientTranslatorError("unreachable"))

    section = translate_checkout(host, property_path)

    assert get_states(section) == ALL_FAILED
    assert translator.call_count == 4 * len(TARGET_LANGS)


@pytest.mark.parametrize("error", [TranslatorError("invalid key"), KeyError("adapter bug")])
def test_other_error_fails_without_a_retry(host, property_path, translator, error):
    translator.transform = raise_error(error)

    section = translate_checkout(host, property_path)

    assert get_states(section) == ALL_FAILED
    assert translator.call_count == len(TARGET_LANGS)


def test_unexpected_error_is_logged_without_its_message(
    host, property_path, translator, caplog, monkeypatch
):
    monkeypatch.setattr(caplog.handler, "filters", [remove_exception_messages])
    translator.transform = raise_error(ValueError("Cannot encode: The key is under the mat"))

    translate_checkout(host, property_path)

    assert "ValueError" in caplog.text
    assert "under the mat" not in caplog.text


@pytest.mark.parametrize("function_name", ["claim_pending_translations", "complete_job"])
def test_worker_outlives_a_database_error(host, property_path, context, monkeypatch, function_name):
    failing_function = Mock(side_effect=ConnectionError("database unavailable"))
    with monkeypatch.context() as patch:
        patch.setattr(queue, function_name, failing_function)
        save_section(host, property_path, "checkout", body="Lock up")
        wait_until(lambda: failing_function.called)

    with time_machine.travel(get_current_time() + 2 * LEASE_DURATION):
        context.translation_worker.wake_dispatcher()
        guide = wait_for_translations(host, property_path)

    assert get_states(find_section(guide, "checkout")) == ALL_DONE


def test_invented_value_fails_only_its_language(host, property_path, translator):
    translator.transform = lambda text, lang: f"{text} 1234" if lang == "nl" else text

    section = translate_checkout(host, property_path, "The code is 7391#")

    assert get_states(section) == ALL_DONE | {"nl": "failed"}
    assert section["translations"]["nl"]["body"] == ""


def test_retry_without_a_filter_translates_every_failed_entry(host, property_path, failed_checkout):
    host.post(f"{property_path}/translations/retry")

    section = find_section(wait_for_translations(host, property_path), "checkout")
    assert get_states(section) == ALL_DONE


def test_retry_with_a_filter_translates_one_entry(host, property_path, failed_checkout):
    retry = {"entityId": failed_checkout["id"], "lang": "fr"}

    host.post(f"{property_path}/translations/retry", json=retry)

    section = find_section(wait_for_translations(host, property_path), "checkout")
    assert get_states(section) == ALL_FAILED | {"fr": "done"}


def test_retry_leaves_done_entries_alone(host, property_path):
    translate_checkout(host, property_path)

    guide = host.post(f"{property_path}/translations/retry").json()

    assert get_states(find_section(guide, "checkout")) == ALL_DONE


def test_source_edit_queues_failed_entries_again(host, property_path, failed_checkout):
    assert get_states(translate_checkout(host, property_path, "Lock the gate")) == ALL_DONE
