from marquee.core.errors import ConflictError


class SavedSearchLimitError(ConflictError):
    code = "saved_search_limit"
