from marquee.core.errors import ConflictError, ForbiddenError


class ApplicationLimitError(ConflictError):
    code = "application_limit_reached"


class RecommendationLimitError(ConflictError):
    code = "recommendation_limit_reached"


class ShareLinkUnavailableError(ForbiddenError):
    code = "share_link_unavailable"
