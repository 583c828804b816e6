from marquee.core.errors import ConflictError, InvalidInputError


class StaleSectionError(ConflictError):
    code = "stale_section"


class GradYearOutOfRangeError(InvalidInputError):
    code = "grad_year_out_of_range"


class GradYearRequiredError(InvalidInputError):
    code = "grad_year_required"


class BirthDateOutOfRangeError(InvalidInputError):
    code = "birth_date_out_of_range"


class DisciplineTrackMismatchError(InvalidInputError):
    code = "discipline_track_mismatch"


class GpaAboveScaleError(InvalidInputError):
    code = "gpa_above_scale"


class TooManyFeaturedStatsError(InvalidInputError):
    code = "too_many_featured_stats"


class ConsentRequiredError(InvalidInputError):
    code = "consent_required"
