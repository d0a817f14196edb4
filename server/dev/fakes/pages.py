from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

_environment = Environment(loader=PackageLoader("dev.fakes"), autoescape=True)


def render_page(template_name: str, **context: object) -> HTMLResponse:
    return HTMLResponse(_environment.get_template(template_name).render(context))
