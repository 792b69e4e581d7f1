from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass

import httpx
import pytest

from tests.support.api import (
    ApiUser,
    create_property,
    find_section,
    get_property_path,
    get_section_path,
    read_json,
    sign_up,
)
from tests.support.production_process import ProductionProcess
from tests.support.waiting import wait_until

KILL_COUNT = 20
WRITER_COUNT = 4


@dataclass
class Writer:
    """Saves 1, 2, 3, ... as the Wi-Fi password of its own property."""

    host: ApiUser
    guide: dict
    acknowledged_count: int = 0

    def save_next_number(self):
        number = str(self.acknowledged_count + 1)
        response = self.host.patch(
            get_section_path(self.guide, "wifi"),
            json={"wifiPassword": number},
            headers={"Idempotency-Key": number},
        )
        read_json(response)
        self.acknowledged_count += 1

    def save_until_disconnected(self):
        with suppress(httpx.TransportError):
            while True:
                self.save_next_number()

    def read_saved_state(self):
        """Return the stored number and how often the version was incremented."""
        guide = read_json(self.host.get(get_property_path(self.guide)))
        number = int(find_section(guide, "wifi")["wifiPassword"])
        return number, guide["property"]["contentVersion"] - 1


def kill_during_saves(server, writers):
    target_counts = [writer.acknowledged_count + 3 for writer in writers]
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(writer.save_until_disconnected) for writer in writers]
        try:
            for writer, target_count in zip(writers, target_counts, strict=True):
                wait_until(lambda w=writer, count=target_count: w.acknowledged_count >= count)
        finally:
            server.kill()
    for future in futures:
        future.result()


@pytest.mark.timeout(600)
def test_sigkill_during_concurrent_saves_loses_no_acknowledged_save(database_url):
    with ProductionProcess(database_url) as server:
        host = sign_up(server.client, "mara@example.com")
        writers = [Writer(host, create_property(host)) for _ in range(WRITER_COUNT)]

        for _ in range(KILL_COUNT):
            kill_during_saves(server, writers)
            server.start()

            for writer in writers:
                number, increment_count = writer.read_saved_state()
                # The save in flight may have been committed without its response.
                assert number - writer.acknowledged_count in {0, 1}
                assert increment_count == number
