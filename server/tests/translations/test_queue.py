"""The queue's rules, step by step. No worker runs, so each test claims the rows itself."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from porchlight.translations.engine import TranslationResult
from porchlight.translations.models import TranslationModel
from porchlight.translations.queue import (
    LEASE_DURATION,
    MAX_JOBS_PER_HOST,
    claim_pending_translations,
    complete_job,
    fail_job,
    postpone_job,
    renew_leases,
)
from porchlight.translations.source_text import GuideText
from tests.support.api import create_property, find_section, get_property_path
from tests.support.content import (
    add_item,
    get_states,
    post_section,
    save_manual_translation,
    save_section,
)

RESULT = TranslationResult(GuideText(body="Ergebnis"), {"Lock up": "Ergebnis"})
SECOND = timedelta(seconds=1)


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def section(clock, host, property_path):
    return save_section(host, property_path, "checkout", body="Lock up")


@pytest.fixture
def german_job(context, section):
    """The German one of six jobs that are all in flight."""
    return next(job for job in claim_jobs(context) if job.lang == "de")


def claim_jobs(context, max_job_count=100):
    return claim_pending_translations(context.database, max_job_count)


def get_german_entry(host, property_path):
    german = find_section(host.get(property_path).json(), "checkout")["translations"]["de"]
    return (german["state"], german["body"])


def count_rows(context):
    with context.database.begin_read() as session:
        return session.scalar(select(func.count()).select_from(TranslationModel))


def test_result_is_stored(host, property_path, context, german_job):
    complete_job(context, german_job, RESULT)

    assert get_german_entry(host, property_path) == ("done", "Ergebnis")


def test_result_for_an_edited_source_is_discarded(host, property_path, context, german_job):
    save_section(host, property_path, "checkout", body="Lock the gate")
    guide = host.get(property_path).json()

    complete_job(context, german_job, RESULT)

    assert host.get(property_path).json() == guide


def test_failure_for_an_edited_source_is_discarded(host, property_path, context, german_job):
    save_section(host, property_path, "checkout", body="Lock the gate")

    fail_job(context, german_job)

    assert get_german_entry(host, property_path) == ("pending", "")


def test_result_does_not_overwrite_a_manual_text(host, property_path, context, section, german_job):
    save_manual_translation(host, property_path, section, "de", body="Abschließen")

    complete_job(context, german_job, RESULT)

    assert get_german_entry(host, property_path) == ("manual", "Abschließen")


def test_result_for_the_previous_source_language_is_discarded(
    host, property_path, context, german_job
):
    host.patch(property_path, json={"sourceLang": "fr"})

    complete_job(context, german_job, RESULT)

    assert get_german_entry(host, property_path) == ("pending", "")


def test_result_for_a_deleted_property_is_discarded(host, property_path, context, german_job):
    host.delete(property_path)

    complete_job(context, german_job, RESULT)

    assert count_rows(context) == 0


def test_deleting_the_property_deletes_its_line_cache(host, property_path, context, german_job):
    complete_job(context, german_job, RESULT)

    host.delete(property_path)

    assert count_rows(context) == 0


def test_deleting_an_item_deletes_its_rows(host, property_path, context):
    item = add_item(post_section, host, property_path)
    save_manual_translation(host, property_path, item, "de", title="Parken")

    host.delete(f"{property_path}/sections/{item['id']}")

    assert count_rows(context) == 0


def test_leased_row_is_not_claimed_again(context, clock, german_job):
    clock.shift(LEASE_DURATION - SECOND)

    assert claim_jobs(context) == []


def test_expired_lease_passes_to_the_next_claim(host, property_path, context, clock, german_job):
    clock.shift(LEASE_DURATION)

    new_jobs = claim_jobs(context)
    complete_job(context, german_job, RESULT)

    assert len(new_jobs) == 6
    assert get_german_entry(host, property_path) == ("pending", "")


def test_renewed_lease_outlasts_the_others(context, clock, german_job):
    clock.shift(LEASE_DURATION - SECOND)

    renew_leases(context.database, [german_job.lease_id])
    clock.shift(2 * SECOND)

    assert {job.lang for job in claim_jobs(context)} == {"es", "fr", "it", "nl", "pt"}


def test_postponed_row_is_due_after_its_delay(context, clock, german_job):
    postpone_job(context.database, german_job, 3 * SECOND)

    clock.shift(2 * SECOND)
    early_jobs = claim_jobs(context)
    clock.shift(SECOND)
    due_jobs = claim_jobs(context)

    assert early_jobs == []
    assert [(job.lang, job.failure_count) for job in due_jobs] == [("de", 1)]


def test_concurrent_claims_lease_each_row_once(context, section):
    with ThreadPoolExecutor(8) as executor:
        claims = list(executor.map(claim_jobs, [context] * 8))

    assert sorted(job.lang for jobs in claims for job in jobs) == sorted(get_states(section))


def test_host_with_a_large_edit_holds_a_bounded_number_of_leases(host, property_path, context):
    for title in ["Bikes", "Bins", "Heating"]:
        post_section(host, property_path, title=title)

    assert len(claim_jobs(context)) == MAX_JOBS_PER_HOST
    assert claim_jobs(context) == []


def test_free_slots_go_to_the_host_with_fewer_running_jobs(
    host, other_host, property_path, context
):
    for title in ["Bikes", "Bins", "Heating"]:
        post_section(host, property_path, title=title)
    claim_jobs(context, 3)
    other_path = get_property_path(create_property(other_host))
    post_section(other_host, other_path, title="Sauna")

    jobs = claim_jobs(context, 5)

    assert Counter(job.source.title for job in jobs)["Sauna"] == 4


def test_latest_save_of_a_host_goes_first(clock, host, property_path, context):
    for title in ["Bikes", "Bins", "Heating"]:
        clock.shift(SECOND)
        post_section(host, property_path, title=title)

    assert {job.source.title for job in claim_jobs(context)} == {"Heating"}
