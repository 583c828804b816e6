from marquee.core.errors import ConflictError, ForbiddenError, InvalidInputError, RateLimitError


class OwnEmailError(InvalidInputError):
    code = "own_email_invited"


class AlreadyInFamilyError(InvalidInputError):
    code = "already_in_family"


class FamilyInvitationLimitError(RateLimitError):
    code = "family_invitation_limit_reached"


class FamilyInvitationInvalidError(InvalidInputError):
    code = "family_invitation_invalid"


class FamilyInvitationEmailError(ForbiddenError):
    code = "family_invitation_email_mismatch"


class ParentAccountRequiredError(ForbiddenError):
    code = "parent_account_required"


class NewAccountRequiredError(ForbiddenError):
    code = "new_account_required"


class ProfileNotClaimableError(ConflictError):
    code = "profile_not_claimable"


class AdultStudentRequiredError(ForbiddenError):
    code = "adult_student_required"


class OnlyManagerError(ConflictError):
    code = "only_profile_manager"


class StudentLimitError(ConflictError):
    code = "student_limit_reached"
