from marquee.core.errors import ConflictError, ForbiddenError, RateLimitError


class EmailTakenError(ConflictError):
    code = "email_taken"


class NameLockedError(ForbiddenError):
    code = "name_locked"


class ExportLimitError(RateLimitError):
    code = "export_limit_reached"
