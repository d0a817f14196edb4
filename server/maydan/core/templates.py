"""Jinja environment for HTML, with autoescape. Templates are in `maydan/templates/`."""

from jinja2 import Environment, PackageLoader, StrictUndefined

_environment = Environment(loader=PackageLoader("maydan"), autoescape=True, undefined=StrictUndefined)


def render_template(template_name: str, **context: object) -> str:
    return _environment.get_template(template_name).render(context)
