from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from porchlight.limits import (
    MAX_EMAIL_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    RESET_CODE_LENGTH,
)
from porchlight.schemas import ApiSchema, RequestSchema, TrimmedText


def _normalize_email(email: str) -> str:
    try:
        return validate_email(email.lower(), check_deliverability=False).normalized
    except EmailNotValidError:
        raise PydanticCustomError(
            "invalid_email", "must be name@domain, on a public domain"
        ) from None


Email = Annotated[
    TrimmedText,
    Field(min_length=1, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(_normalize_email),
]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)
]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)]
ResetCode = Annotated[
    TrimmedText, Field(min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH, repr=False)
]


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword


class SignInRequest(RequestSchema):
    email: Email
    password: CurrentPassword


class PasswordResetRequest(RequestSchema):
    email: Email


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: ResetCode
    password: NewPassword


class AccountDeletionRequest(RequestSchema):
    password: CurrentPassword


class Host(ApiSchema):
    uid: UUID
    email: str
    created_at: datetime


class Session(ApiSchema):
    token: str
    host: Host
