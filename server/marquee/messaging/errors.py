from marquee.core.errors import AppError, ConflictError, RateLimitError


class RequestLimitError(RateLimitError):
    code = "request_limit_reached"


class MessageLimitError(RateLimitError):
    code = "message_limit_reached"


class RequestPendingError(ConflictError):
    code = "request_already_pending"


class ThreadAlreadyOpenError(ConflictError):
    code = "thread_already_open"


class RequestCooldownError(ConflictError):
    code = "request_cooldown"


class RequestAnsweredError(ConflictError):
    code = "request_already_answered"


class RequestExpiredError(ConflictError):
    code = "request_expired"


class ThreadNotOpenError(ConflictError):
    code = "thread_not_open"


class ThreadPausedError(ConflictError):
    code = "thread_paused"


class UpgradeRequiredError(AppError):
    status = 426
    code = "upgrade_required"
