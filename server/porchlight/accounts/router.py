from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header, Response

from porchlight.accounts import password_reset, service
from porchlight.accounts.schemas import (
    AccountDeletionRequest,
    Host,
    PasswordResetConfirmation,
    PasswordResetRequest,
    Session,
    SignInRequest,
    SignUpRequest,
)
from porchlight.dependencies import Claims, ClientNetwork, Context
from porchlight.languages import negotiate_language
from porchlight.rate_limits import rules
from porchlight.rate_limits.service import count_failure, count_request

router = APIRouter(prefix="/v1", tags=["accounts"])


@router.post("/auth/sign-up", status_code=HTTPStatus.CREATED)
def sign_up(body: SignUpRequest, context: Context, network: ClientNetwork) -> Session:
    count_request(context, {rules.SIGN_UPS_PER_NETWORK: network})
    return service.sign_up(context, body)


@router.post("/auth/sign-in")
def sign_in(body: SignInRequest, context: Context, network: ClientNetwork) -> Session:
    subjects = {
        rules.SIGN_IN_FAILURES_PER_NETWORK: network,
        rules.SIGN_IN_FAILURES_PER_EMAIL_AND_NETWORK: f"{body.email} {network}",
    }
    with count_failure(context, subjects):
        return service.sign_in(context, body)


@router.post("/auth/password-reset", status_code=HTTPStatus.ACCEPTED, response_class=Response)
def request_password_reset(
    body: PasswordResetRequest,
    context: Context,
    network: ClientNetwork,
    background_tasks: BackgroundTasks,
    accept_language: Annotated[str, Header(alias="Accept-Language")] = "",
) -> None:
    """The account is looked up after the response, so an unknown address is answered the same."""
    subjects = {
        rules.RESET_REQUESTS_PER_NETWORK: network,
        rules.RESET_REQUESTS_PER_EMAIL_AND_NETWORK: f"{body.email} {network}",
        rules.RESET_REQUESTS_PER_EMAIL: body.email,
    }
    count_request(context, subjects)
    language = negotiate_language(accept_language)
    background_tasks.add_task(
        password_reset.send_reset_code, context, body.email, network, language
    )


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation, context: Context, network: ClientNetwork
) -> Session:
    with count_failure(context, {rules.RESET_FAILURES_PER_NETWORK: network}):
        return password_reset.reset_password(context, body, network)


@router.get("/account")
def get_account(context: Context, claims: Claims) -> Host:
    return Host.model_validate(service.load_host(context, claims))


@router.post("/account/delete", status_code=HTTPStatus.NO_CONTENT)
def delete_account(body: AccountDeletionRequest, context: Context, claims: Claims) -> None:
    host = service.load_host(context, claims)
    with count_failure(context, {rules.ACCOUNT_DELETION_FAILURES_PER_HOST: str(host.uid)}):
        service.delete_account(context, host, body.password)
