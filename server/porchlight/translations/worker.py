"""Runs pending translations on the server's event loop."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

import anyio
from anyio.abc import TaskGroup
from anyio.to_thread import run_sync

from porchlight.context import AppContext
from porchlight.translations import queue
from porchlight.translations.engine import TranslationEngine
from porchlight.translations.queue import TranslationJob
from porchlight.translations.translator import TransientTranslatorError, TranslatorError

MAX_CONCURRENT_JOBS = 12
# Lets the kiosk download a save before its translations compete for the CPU.
DISPATCH_DELAY = timedelta(milliseconds=80)
# Several sweeps fit into one lease, so a late sweep loses none.
SWEEP_INTERVAL = timedelta(seconds=3)
RETRY_DELAYS = (timedelta(seconds=1), timedelta(seconds=3), timedelta(seconds=9))

logger = logging.getLogger(__name__)


class TranslationWorker:
    """Each server process has one. Processes coordinate only through the rows' leases."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._loop: asyncio.AbstractEventLoop | None = None
        self._wake_event = asyncio.Event()
        # Replaced and never mutated, because the sweep reads it from the scheduler's thread.
        self._lease_ids: frozenset[UUID] = frozenset()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Work until the block exits. Unfinished rows are claimed again when their lease ends."""
        self._loop = asyncio.get_running_loop()
        self._wake_event = asyncio.Event()
        sweep_job = self._context.scheduler.add_job(
            self.sweep_queue,
            "interval",
            seconds=SWEEP_INTERVAL.total_seconds(),
            misfire_grace_time=None,
        )
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(self._dispatch_jobs, task_group)
            try:
                yield
            finally:
                sweep_job.remove()
                self._loop = None
                task_group.cancel_scope.cancel()

    def wake_dispatcher(self) -> None:
        """Look for due rows. Callable from any thread; does nothing outside `run`."""
        if loop := self._loop:
            loop.call_soon_threadsafe(self._wake_event.set)

    def sweep_queue(self) -> None:
        """Keep this process's leases, and pick up rows whose lease or backoff has ended."""
        if lease_ids := self._lease_ids:
            queue.renew_leases(self._context.database, lease_ids)
        self.wake_dispatcher()

    async def _dispatch_jobs(self, task_group: TaskGroup) -> None:
        while True:
            self._wake_event.clear()
            for job in await self._claim_jobs():
                self._lease_ids |= {job.lease_id}
                task_group.start_soon(self._run_job, job)
            await self._wake_event.wait()
            await asyncio.sleep(DISPATCH_DELAY.total_seconds())

    async def _claim_jobs(self) -> list[TranslationJob]:
        free_slot_count = MAX_CONCURRENT_JOBS - len(self._lease_ids)
        if free_slot_count == 0:
            return []
        try:
            return await run_sync(
                queue.claim_pending_translations, self._context.database, free_slot_count
            )
        except Exception:
            logger.exception("Claiming translations failed; the next sweep tries again")
            return []

    async def _run_job(self, job: TranslationJob) -> None:
        try:
            await self._translate_entry(job)
        except Exception:
            logger.exception("Storing translation %s/%s failed", job.entity_id, job.lang)
        finally:
            self._lease_ids -= {job.lease_id}
            self._wake_event.set()

    async def _translate_entry(self, job: TranslationJob) -> None:
        engine = TranslationEngine(self._context.translator, job.protection, job.lang)
        try:
            result = await engine.translate_text(job.source, job.line_cache)
        except Exception as error:
            await self._handle_failure(job, error)
        else:
            await run_sync(queue.complete_job, self._context, job, result)

    async def _handle_failure(self, job: TranslationJob, error: Exception) -> None:
        if isinstance(error, TranslatorError):
            logger.warning("Translating %s/%s failed: %s", job.entity_id, job.lang, error)
        else:
            # The message can quote guide text. The log filter removes it from `exc_info`.
            logger.warning("Translating %s/%s failed", job.entity_id, job.lang, exc_info=error)
        if isinstance(error, TransientTranslatorError) and job.failure_count < len(RETRY_DELAYS):
            delay = RETRY_DELAYS[job.failure_count]
            await run_sync(queue.postpone_job, self._context.database, job, delay)
            asyncio.get_running_loop().call_later(delay.total_seconds(), self.wake_dispatcher)
        else:
            await run_sync(queue.fail_job, self._context, job)
