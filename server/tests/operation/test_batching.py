import asyncio

from porchlight.batching import MAX_BATCH_SIZE, Batcher


def submit_concurrently(batcher, items):
    async def submit_items():
        return await asyncio.gather(*map(batcher.submit_item, items), return_exceptions=True)

    return asyncio.run(submit_items())


def test_each_item_gets_its_own_result():
    batcher = Batcher(lambda items: [item * 2 for item in items])

    assert submit_concurrently(batcher, [1, 2, 3]) == [2, 4, 6]


def test_concurrent_items_share_batches_of_a_limited_size():
    batcher = Batcher(lambda items: [len(items)] * len(items))

    batch_sizes = submit_concurrently(batcher, range(MAX_BATCH_SIZE + 1))

    assert batch_sizes == [MAX_BATCH_SIZE] * MAX_BATCH_SIZE + [1]


def test_failure_reaches_its_own_batch_only():
    batcher = Batcher(lambda items: [1 / item for item in items])

    *first_batch, last_result = submit_concurrently(batcher, [0] * MAX_BATCH_SIZE + [4])

    assert {type(result) for result in first_batch} == {ZeroDivisionError}
    assert last_result == 0.25


def test_cancelled_request_does_not_affect_its_batch():
    async def cancel_first_request():
        batcher = Batcher(list)
        first, second = (asyncio.create_task(batcher.submit_item(item)) for item in "ab")
        asyncio.get_running_loop().call_soon(first.cancel)
        return await second

    assert asyncio.run(cancel_first_request()) == "b"
