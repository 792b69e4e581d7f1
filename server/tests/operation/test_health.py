from fastapi.testclient import TestClient

from porchlight.database import Database
from tests.support.api import read_error


def test_health_is_200_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_when_the_database_does_not(app, context, tmp_path, monkeypatch):
    monkeypatch.setattr(context, "database", Database(f"sqlite:///{tmp_path}/missing/database"))

    assert read_error(TestClient(app).get("/health")) == (503, "service_unavailable")
