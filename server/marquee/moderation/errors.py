from marquee.core.errors import ConflictError, RateLimitError


class ReportLimitError(RateLimitError):
    code = "report_limit_reached"


class AlreadyDecidedError(ConflictError):
    code = "already_decided"
