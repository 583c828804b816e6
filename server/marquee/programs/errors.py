from marquee.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitError,
)


class RosterFileTooLargeError(PayloadTooLargeError):
    code = "roster_file_too_large"


class RosterFileEmptyError(InvalidInputError):
    code = "roster_file_empty"


class RosterFileIsWorkbookError(InvalidInputError):
    code = "roster_file_is_workbook"


class RosterFileNotTextError(InvalidInputError):
    code = "roster_file_not_text"


class RosterTooManyRowsError(InvalidInputError):
    code = "roster_too_many_rows"


class RosterFileMalformedError(InvalidInputError):
    code = "roster_file_malformed"

    def __init__(self, row_number: int) -> None:
        super().__init__(f"Row {row_number} has a cell that never ends. Close or remove its quote.")
        self.fields = {"rowNumber": str(row_number)}


class RosterColumnsMissingError(InvalidInputError):
    code = "roster_columns_missing"

    def __init__(self, missing_fields: list[str]) -> None:
        super().__init__(
            f"The header row has no column for: {', '.join(missing_fields)}. Add each missing"
            " column; defaultGradYear and defaultDiscipline can replace theirs."
        )
        self.fields = dict.fromkeys(missing_fields, self.code)


class RosterInvitationLimitError(RateLimitError):
    code = "roster_invitation_limit"


class AlreadyInvitedError(ConflictError):
    code = "roster_already_invited"


class AlreadyOnRosterError(ConflictError):
    code = "already_on_roster"


class ProgramCodeInvalidError(NotFoundError):
    code = "program_code_invalid"
    # The failed attempt counts toward the lookup limit.
    commits_transaction = True


class AlreadyLeadsProgramError(ConflictError):
    code = "already_leads_program"
