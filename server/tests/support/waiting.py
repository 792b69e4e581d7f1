import time

POLL_INTERVAL_SECONDS = 0.01


def wait_until(predicate, timeout_seconds=30):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"The condition was false for {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
