from contextlib import contextmanager

from httpx_sse import connect_sse


@contextmanager
def open_stream(user, path, client=None):
    """Yield an iterator over the JSON of each event. `client` must talk to real uvicorn."""
    with connect_sse(client or user.client, "GET", path, headers=user.headers) as source:
        assert source.response.status_code == 200
        yield (event.json() for event in source.iter_sse() if event.data)
