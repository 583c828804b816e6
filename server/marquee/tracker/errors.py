from marquee.core.errors import ConflictError, InvalidInputError


class TaskLimitError(ConflictError):
    code = "task_limit_reached"


class TemplateTaskError(InvalidInputError):
    code = "template_task_fixed"


class DeadlineDateError(InvalidInputError):
    code = "deadline_date_required"
