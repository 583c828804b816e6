from marquee.core.errors import ForbiddenError


class VerificationPendingError(ForbiddenError):
    code = "verification_pending"


class ReadOnlyAccessError(ForbiddenError):
    code = "read_only_access"


class ParentRequiredError(ForbiddenError):
    code = "parent_required"
