"""The errors that the API reports. No message may contain a credential or guide text."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from http import HTTPStatus
from uuid import UUID

from porchlight.schemas import ApiSchema


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    BUILT_IN_SECTION = "built_in_section"
    COPY_TRANSLATION_UNAVAILABLE = "copy_translation_unavailable"
    COPY_WOULD_REPLACE = "copy_would_replace"
    DUPLICATE_ID = "duplicate_id"
    DUPLICATE_PLACE = "duplicate_place"
    EMAIL_TAKEN = "email_taken"
    INTERNAL_ERROR = "internal_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_RESET_CODE = "invalid_reset_code"
    INVALID_TOKEN = "invalid_token"  # noqa: S105
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_FOUND = "not_found"
    OCCASION_LIMIT_REACHED = "occasion_limit_reached"
    PAIR_CODE_EXPIRED = "pair_code_expired"
    PAIR_CODE_NOT_FOUND = "pair_code_not_found"
    PHOTO_INVALID = "photo_invalid"
    PHOTO_LIMIT_REACHED = "photo_limit_reached"
    PHOTO_TOO_LARGE = "photo_too_large"
    PLACE_LIMIT_REACHED = "place_limit_reached"
    PLACE_NOT_FOUND = "place_not_found"
    PLACE_PROVIDER_UNAVAILABLE = "place_provider_unavailable"
    PROPERTY_LIMIT_REACHED = "property_limit_reached"
    RATE_LIMITED = "rate_limited"
    REQUEST_TOO_LARGE = "request_too_large"
    SECTION_LIMIT_REACHED = "section_limit_reached"
    SERVICE_UNAVAILABLE = "service_unavailable"
    VALIDATION_FAILED = "validation_failed"


class FieldErrorCode(StrEnum):
    EMAIL_TAKEN = "email_taken"
    END_BEFORE_START = "end_before_start"
    INVALID = "invalid"
    INVALID_CHARACTERS = "invalid_characters"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_EMAIL = "invalid_email"
    INVALID_RESET_CODE = "invalid_reset_code"
    NOT_ALLOWED = "not_allowed"
    OUT_OF_RANGE = "out_of_range"
    PHOTO_NOT_FOUND = "photo_not_found"
    REQUIRED = "required"
    TOO_LONG = "too_long"
    TOO_MANY_ITEMS = "too_many_items"
    TOO_SHORT = "too_short"


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.BUILT_IN_SECTION: HTTPStatus.CONFLICT,
    ErrorCode.COPY_TRANSLATION_UNAVAILABLE: HTTPStatus.CONFLICT,
    ErrorCode.COPY_WOULD_REPLACE: HTTPStatus.CONFLICT,
    ErrorCode.DUPLICATE_ID: HTTPStatus.CONFLICT,
    ErrorCode.DUPLICATE_PLACE: HTTPStatus.CONFLICT,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_RESET_CODE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.OCCASION_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PAIR_CODE_EXPIRED: HTTPStatus.GONE,
    ErrorCode.PAIR_CODE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PHOTO_INVALID: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHOTO_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PLACE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PLACE_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PLACE_PROVIDER_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.PROPERTY_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.SECTION_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
}


class FieldError(ApiSchema):
    """`field` is the camelCase path of a request field, such as `title` or `items.3`."""

    field: str
    code: FieldErrorCode


class ErrorResponse(ApiSchema):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    """An expected failure. Its `code` determines the HTTP status."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, field_errors=list(field_errors))
        self.status = STATUS_BY_ERROR_CODE[code]
        self.headers = headers


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another host; the response is the same."""

    def __init__(self, resource_name: str, resource_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} does not exist")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, code: FieldErrorCode, message: str) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED, message, field_errors=[FieldError(field=field, code=code)]
        )


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )
