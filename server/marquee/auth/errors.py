from marquee.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitError


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
    commits_transaction = True


class EmailLockedError(RateLimitError):
    code = "email_locked"


class SignInLimitError(RateLimitError):
    code = "sign_in_limit_reached"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class RoleAlreadyChosenError(ConflictError):
    code = "role_already_chosen"
