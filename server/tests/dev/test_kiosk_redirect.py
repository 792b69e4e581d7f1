from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.kiosk_redirect import create_kiosk_redirect_router


def test_tv_path_redirects_to_the_kiosk_port_of_the_requested_host():
    app = FastAPI()
    app.include_router(create_kiosk_redirect_router(8083))

    response = TestClient(app).get("http://laptop.test:8000/tv", follow_redirects=False)

    assert response.headers["Location"] == "http://laptop.test:8083/"
