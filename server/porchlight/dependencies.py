"""Request dependencies. None keeps a database connection beyond its own call.

A dependency that does not touch the database is `async`, which saves it a worker thread.
"""

import ipaddress
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from porchlight.accounts.service import authenticate_host
from porchlight.context import AppContext
from porchlight.errors import InvalidTokenError
from porchlight.guides.editor import GuideEditor
from porchlight.kiosks.service import KioskState, get_kiosk_state
from porchlight.limits import MAX_IDEMPOTENCY_KEY_LENGTH
from porchlight.properties.models import PropertyModel
from porchlight.properties.service import get_owned_property
from porchlight.rate_limits import rules
from porchlight.rate_limits.service import count_request
from porchlight.tokens import SessionClaims, decode_device_token, decode_session_token

PROPERTY_PATH = "/v1/properties/{propertyId}"
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

session_bearer = HTTPBearer(scheme_name="SessionToken", auto_error=False)
device_bearer = HTTPBearer(scheme_name="DeviceToken", auto_error=False)

PropertyId = Annotated[UUID, Path(alias="propertyId")]
IdempotencyKey = Annotated[
    str | None,
    Header(alias="Idempotency-Key", max_length=MAX_IDEMPOTENCY_KEY_LENGTH, pattern=r"^[!-~]+$"),
]


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64, the block that one subscriber controls.

    Behind a trusted proxy, uvicorn has already taken the address from X-Forwarded-For.
    """
    client_host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(client_host)
    except ipaddress.AddressValueError:
        return client_host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientNetwork = Annotated[str, Depends(get_client_network)]


async def get_session_claims(
    context: Context,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(session_bearer)],
) -> SessionClaims:
    if bearer is None:
        raise InvalidTokenError
    return decode_session_token(context.settings, bearer.credentials)


async def get_claimed_kiosk_id(
    context: Context,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(device_bearer)],
) -> UUID:
    if bearer is None:
        raise InvalidTokenError
    return decode_device_token(context.settings, bearer.credentials)


# These two verify only the signature. Their user has to check that the token is not revoked.
Claims = Annotated[SessionClaims, Depends(get_session_claims)]
ClaimedKioskId = Annotated[UUID, Depends(get_claimed_kiosk_id)]


def get_current_host_uid(context: Context, claims: Claims) -> UUID:
    with context.database.begin_read() as session:
        return authenticate_host(session, claims).uid


def get_current_property(
    context: Context, claims: Claims, property_id: PropertyId
) -> PropertyModel:
    with context.database.begin_read() as session:
        host = authenticate_host(session, claims)
        return get_owned_property(session, host.uid, property_id)


async def get_current_kiosk(context: Context, kiosk_id: ClaimedKioskId) -> KioskState:
    return await get_kiosk_state(context, kiosk_id)


CurrentHostUid = Annotated[UUID, Depends(get_current_host_uid)]
OwnedProperty = Annotated[PropertyModel, Depends(get_current_property)]
CurrentKiosk = Annotated[KioskState, Depends(get_current_kiosk)]


async def get_guide_editor(
    context: Context, property: OwnedProperty, idempotency_key: IdempotencyKey = None
) -> GuideEditor:
    return GuideEditor(context, property, idempotency_key)


Editor = Annotated[GuideEditor, Depends(get_guide_editor)]


def count_place_search(context: Context, host_uid: CurrentHostUid) -> None:
    count_request(context, {rules.PLACE_SEARCHES_PER_HOST: str(host_uid)})


PLACE_SEARCH_RATE_LIMIT = Depends(count_place_search)
