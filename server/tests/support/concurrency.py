import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Start the functions at the same moment and return their results."""
    barrier = threading.Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
