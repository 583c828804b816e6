"""The exception hierarchy. Each subclass adds its `code` to the OpenAPI enum ErrorCode."""

import math
from datetime import timedelta
from typing import ClassVar

from starlette.exceptions import HTTPException


class AppError(HTTPException):
    """`message` is for developers; the app turns `code` into the user's words.

    `field` is the camelCase path of the input that caused the error.
    """

    status: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    # True where the refusal itself must be stored, such as a counted sign-in failure.
    commits_transaction: ClassVar[bool] = False

    def __init__(
        self, message: str, *, field: str | None = None, retry_after: timedelta | None = None
    ) -> None:
        headers = None
        if retry_after is not None:
            headers = {"Retry-After": str(math.ceil(retry_after.total_seconds()))}
        super().__init__(self.status, message, headers)
        self.fields = {field: self.code} if field else None


class UnauthorizedError(AppError):
    status = 401
    code = "unauthorized"


class ForbiddenError(AppError):
    status = 403
    code = "forbidden"


class NotFoundError(AppError):
    status = 404
    code = "not_found"


class ConflictError(AppError):
    status = 409
    code = "conflict"


class PayloadTooLargeError(AppError):
    status = 413
    code = "payload_too_large"


class InvalidInputError(AppError):
    status = 422
    code = "invalid_input"


class RateLimitError(AppError):
    status = 429
    code = "rate_limited"


class ServiceUnavailableError(AppError):
    status = 503
    code = "service_unavailable"


class StorageUnavailableError(ServiceUnavailableError):
    code = "storage_unavailable"


def collect_error_codes(error_class: type[AppError] = AppError) -> set[str]:
    return {error_class.code}.union(*map(collect_error_codes, error_class.__subclasses__()))
