from marquee.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError


class MediaTooLargeError(PayloadTooLargeError):
    code = "media_too_large"


class MediaLimitReachedError(ConflictError):
    code = "media_limit_reached"


class MediaOrderStaleError(ConflictError):
    code = "media_order_stale"


class InvalidProfilePhotoError(InvalidInputError):
    code = "invalid_profile_photo"
