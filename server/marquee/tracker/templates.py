"""Copies the template catalog into its table."""

from sqlalchemy.orm import Session

from marquee.catalog.task_templates import list_task_templates
from marquee.models.tracker import TaskTemplate


def upsert_templates(session: Session) -> None:
    for template in list_task_templates():
        min_years_out, max_years_out = template.years_out
        session.merge(
            TaskTemplate(
                code=template.code,
                track=template.track,
                min_grad_years_out=min_years_out,
                max_grad_years_out=max_years_out,
                sort_index=template.sort_index,
                stage=template.stage,
                title=template.title,
                guidance=template.guidance,
                section=template.section,
                link_label=template.link.label if template.link else None,
                link_url=template.link.url if template.link else None,
            )
        )
    session.flush()
