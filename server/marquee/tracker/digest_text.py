"""The wording of a digest. Each function takes tasks in due-date order, the first of them due."""

from collections.abc import Sequence

from marquee.core.names import extract_first_name
from marquee.notifications.emails import EmailContent, build_app_action
from marquee.tracker.due_tasks import OpenTask
from marquee.tracker.schemas import DigestResponse

MAX_EMAILED_TASK_COUNT = 8


def format_task_count(task_count: int) -> str:
    return "1 task is" if task_count == 1 else f"{task_count} tasks are"


def join_names(names: Sequence[str]) -> str:
    *leading_names, last_name = names
    return f"{', '.join(leading_names)} and {last_name}" if leading_names else last_name


def build_title(tasks: Sequence[OpenTask]) -> str:
    due_tasks = [task for task in tasks if task.is_due]
    names_by_profile = {
        task.profile_id: "you" if task.is_recipients_own else extract_first_name(task.student_name)
        for task in due_tasks
    }
    names = join_names(list(names_by_profile.values()))
    return f"{format_task_count(len(due_tasks))} waiting for {names}"


def build_notification(tasks: Sequence[OpenTask]) -> DigestResponse:
    body = f"A good place to start: “{tasks[0].title}”."
    if upcoming_count := sum(not task.is_due for task in tasks):
        body += f" After that, {format_task_count(upcoming_count)} coming up this week."
    return DigestResponse(title=build_title(tasks), body=body)


def format_task_line(task: OpenTask) -> str:
    line = f"{task.title} (due {task.due_date:%b} {task.due_date.day})"
    return line if task.is_recipients_own else f"{extract_first_name(task.student_name)}: {line}"


def build_email(tasks: Sequence[OpenTask]) -> EmailContent:
    paragraphs = ["One step at a time is plenty. Here is what is next:"]
    paragraphs += [format_task_line(task) for task in tasks[:MAX_EMAILED_TASK_COUNT]]
    if len(tasks) > MAX_EMAILED_TASK_COUNT:
        paragraphs.append(f"Plus {len(tasks) - MAX_EMAILED_TASK_COUNT} more in the tracker.")
    return EmailContent(
        subject=build_title(tasks),
        heading="Your weekly reminder",
        paragraphs=paragraphs,
        action=build_app_action("Open the tracker", "tracker"),
        footer="You get at most one of these a week. Turn reminders off in the app's Settings.",
    )
