import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Start the functions at the same moment and return their results."""
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
