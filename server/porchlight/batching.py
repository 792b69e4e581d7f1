import asyncio
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 100

Item = TypeVar("Item")
Result = TypeVar("Result")


class Batcher(Generic[Item, Result]):
    """Passes the items of concurrent requests to one call of `process_batch` in a thread.

    An idle batcher processes an item at once. Items that arrive meanwhile form the next batch, so
    the cost per item falls as the load rises. With a thread per request, it would rise instead.
    """

    def __init__(
        self, process_batch: Callable[[list[Item]], Sequence[Result]], interval_seconds: float = 0
    ) -> None:
        """`process_batch` returns one result for each item, in the same order.

        A pause of `interval_seconds` follows each batch, which makes the next one larger.
        """
        self._interval_seconds = interval_seconds
        self._process_batch = process_batch
        self._queue: list[tuple[Item, asyncio.Future[Result]]] = []
        self._task: asyncio.Task[None] | None = None

    async def submit_item(self, item: Item) -> Result:
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._queue.append((item, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._process_queue())
        return await future

    async def _process_queue(self) -> None:
        while self._queue:
            batch, self._queue = self._queue[:MAX_BATCH_SIZE], self._queue[MAX_BATCH_SIZE:]
            try:
                results = await asyncio.to_thread(self._process_batch, [item for item, _ in batch])
                for (_, future), result in zip(batch, results, strict=True):
                    # A future is already done if its request was cancelled.
                    if not future.done():
                        future.set_result(result)
            except Exception as error:
                for _, future in batch:
                    if not future.done():
                        future.set_exception(error)
            await asyncio.sleep(self._interval_seconds)
