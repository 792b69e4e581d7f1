from http import HTTPStatus

from fastapi import APIRouter, Response

from porchlight.changes.service import commit_change
from porchlight.dependencies import PROPERTY_PATH, ClaimedKioskId, ClientNetwork, Context, Editor
from porchlight.guides.schemas import HostGuide
from porchlight.kiosks import pairing, service
from porchlight.kiosks.schemas import (
    DeviceToken,
    DeviceTokenRequest,
    HeartbeatRequest,
    HeartbeatResponse,
    PairCode,
    PairCodeCreate,
    PairRequest,
)
from porchlight.rate_limits import rules
from porchlight.rate_limits.service import count_failure, count_request

router = APIRouter(tags=["kiosks"])


@router.put(f"{PROPERTY_PATH}/kiosk")
def pair_kiosk(body: PairRequest, editor: Editor, network: ClientNetwork) -> HostGuide:
    subjects = {
        rules.PAIR_FAILURES_PER_HOST: str(editor.property.owner_uid),
        rules.PAIR_FAILURES_PER_NETWORK: network,
    }
    with count_failure(editor.context, subjects):
        commit_change(
            editor.context,
            editor.property.id,
            lambda session, property: pairing.pair_kiosk(session, property, body.pair_code),
            editor.idempotency_key,
        )
    return editor.load_guide()


@router.delete(f"{PROPERTY_PATH}/kiosk")
def unpair_kiosk(editor: Editor) -> HostGuide:
    commit_change(editor.context, editor.property.id, pairing.unpair_kiosk, editor.idempotency_key)
    return editor.load_guide()


@router.post("/v1/kiosk/pair-codes", status_code=HTTPStatus.CREATED)
def create_pair_code(body: PairCodeCreate, context: Context, network: ClientNetwork) -> PairCode:
    count_request(context, {rules.PAIR_CODES_PER_NETWORK: network})
    return pairing.issue_pair_code(context, body.device_name)


@router.post(
    "/v1/kiosk/token",
    response_model=DeviceToken,
    responses={HTTPStatus.ACCEPTED.value: {"description": "No host has entered the code yet"}},
)
def claim_device_token(body: DeviceTokenRequest, context: Context) -> DeviceToken | Response:
    device_token = pairing.claim_device_token(context, body.pairing_secret)
    if device_token is None:
        return Response(status_code=HTTPStatus.ACCEPTED)
    return DeviceToken(device_token=device_token)


@router.post("/v1/kiosk/heartbeat")
async def send_heartbeat(
    body: HeartbeatRequest, context: Context, kiosk_id: ClaimedKioskId
) -> HeartbeatResponse:
    return await service.record_heartbeat(
        context, service.Heartbeat(kiosk_id, body.applied_version)
    )
