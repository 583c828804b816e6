"""Jinja templates. HTML output is escaped, so users' text stays text."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape


def create_template_environment(package_name: str) -> Environment:
    """Loads from the `templates` directory of package_name."""
    return Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(["html"]),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
