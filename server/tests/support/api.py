"""Arranges test data through the HTTP API."""

from dataclasses import dataclass
from functools import partialmethod
from typing import Any
from uuid import uuid4

PASSWORD = "correct horse battery"


@dataclass
class ApiUser:
    """A host or kiosk: sends requests with its bearer token."""

    client: Any
    token: str
    email: str | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def read_json(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def sign_up(client, email, password=PASSWORD):
    response = client.post("/v1/auth/sign-up", json={"email": email, "password": password})
    return ApiUser(client, read_json(response)["token"], email)


def sign_in(client, email, password=PASSWORD, **options):
    return client.post("/v1/auth/sign-in", json={"email": email, "password": password}, **options)


def build_property(**fields):
    return {
        "id": str(uuid4()),
        "name": "Casa Azul",
        "city": "Lagos",
        "lat": 37.1028,
        "lng": -8.673,
        "timeZone": "Europe/Lisbon",
        "sourceLang": "en",
        **fields,
    }


def create_property(host, **fields):
    """Return the new property's guide."""
    return read_json(host.post("/v1/properties", json=build_property(**fields)))


def get_property_path(guide):
    return f"/v1/properties/{guide['property']['id']}"


def find_section(guide, kind):
    return next(section for section in guide["sections"] if section["kind"] == kind)


def get_section_path(guide, kind):
    return f"{get_property_path(guide)}/sections/{find_section(guide, kind)['id']}"


def create_pair_code(client, device_name="Living room TV"):
    return read_json(client.post("/v1/kiosk/pair-codes", json={"deviceName": device_name}))


def claim_device_token(client, pair_code):
    return client.post("/v1/kiosk/token", json={"pairingSecret": pair_code["pairingSecret"]})


def pair_kiosk(host, property_path):
    pair_code = create_pair_code(host.client)
    read_json(host.put(f"{property_path}/kiosk", json={"pairCode": pair_code["pairCode"]}))
    token = read_json(claim_device_token(host.client, pair_code))["deviceToken"]
    return ApiUser(host.client, token)
