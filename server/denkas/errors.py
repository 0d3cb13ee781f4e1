"""The reason codes of the API and the exception that carries them."""

from datetime import timedelta
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Why a request was refused. The app translates each value."""

    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    ONBOARDING_REQUIRED = auto()
    ACCOUNT_SUSPENDED = auto()
    EMAIL_INVALID = auto()
    PHONE_INVALID = auto()
    PHONE_NOT_MOBILE = auto()
    PHONE_SIGN_IN_UNAVAILABLE = auto()
    CODE_INVALID = auto()
    CODE_EXPIRED = auto()
    CODE_RESEND_TOO_SOON = auto()
    CODE_DELIVERY_FAILED = auto()
    IDENTIFIER_LOCKED = auto()
    DISPLAY_NAME_RESERVED = auto()
    DISTRICT_UNKNOWN = auto()

    PHOTO_TOO_LARGE = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_UNREADABLE = auto()
    PHOTO_NOT_FOUND = auto()
    PHOTO_STORAGE_UNAVAILABLE = auto()
    CATEGORY_UNAVAILABLE = auto()
    ITEM_NOT_EDITABLE = auto()
    ITEM_NOT_WITHDRAWN = auto()
    ITEM_REVISION_STALE = auto()
    REVIEW_LIMIT_REACHED = auto()
    AUCTION_END_INVALID = auto()
    AUCTION_TERMS_FIXED = auto()
    AUCTION_ENDED = auto()

    ITEM_UNAVAILABLE = auto()
    OWN_ITEM = auto()
    BAND_INCOMPATIBLE = auto()
    CATEGORY_MISMATCH = auto()
    REQUEST_LIMIT_REACHED = auto()
    REQUEST_DUPLICATE = auto()
    REQUEST_REVERSE_PENDING = auto()
    REQUEST_RECENTLY_DECLINED = auto()
    REQUEST_NOT_PENDING = auto()

    CHAT_READ_ONLY = auto()
    PRICES_MISSING = auto()
    PRICE_VERSION_STALE = auto()
    PRICES_LOCKED = auto()
    MATCH_NOT_LOCKED = auto()
    MATCH_NOT_COMPLETED = auto()
    MATCH_CLOSED = auto()
    MEETING_TIME_PASSED = auto()
    MEETING_NOT_OPEN = auto()

    ALREADY_RATED = auto()
    SAVED_SEARCH_LIMIT_REACHED = auto()
    COMPLAINT_DUPLICATE = auto()
    COMPLAINT_RESOLVED = auto()
    CONFLICT_OF_INTEREST = auto()
    USER_NOT_ACTIVE = auto()
    USER_NOT_SUSPENDED = auto()
    CATEGORY_NAME_TAKEN = auto()
    CATEGORY_LIST_STALE = auto()


# A code that is absent here reports a state or trade rule, with status 409.
_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CODE_INVALID: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CODE_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.ONBOARDING_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCOUNT_SUSPENDED: HTTPStatus.FORBIDDEN,
    ErrorCode.CONFLICT_OF_INTEREST: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_TOO_MANY_PIXELS: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.EMAIL_INVALID: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHONE_INVALID: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHONE_NOT_MOBILE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.DISPLAY_NAME_RESERVED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.DISTRICT_UNKNOWN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHOTO_UNREADABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CODE_RESEND_TOO_SOON: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.IDENTIFIER_LOCKED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.CODE_DELIVERY_FAILED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.PHOTO_STORAGE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A refusal. Raising it rolls the transaction back and answers `{code, message}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after: timedelta | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after = retry_after
        self.fields = fields
        self.status = _STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT)


class NotFoundError(ApiError):
    """The resource is missing or hidden from this user; the response does not say which."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} was not found.")


class InvalidFieldError(ApiError):
    """A value that fails a check which its schema cannot express."""

    def __init__(self, field_name: str, problem: str) -> None:
        message = f"{field_name} {problem}"
        super().__init__(ErrorCode.VALIDATION_FAILED, message, fields={field_name: message})
