"""The public page that a licence's QR code links to."""

from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from maydan.core.dependencies import ClientAddress, DatabaseSession
from maydan.core.errors import TooManyRequestsError
from maydan.core.pdf import FONT_DIRECTORY
from maydan.core.templates import render_template
from maydan.core.text import normalize_text
from maydan.licences.verification import Verification, verify_licence

router = APIRouter(prefix="/verify", include_in_schema=False)

FontName = Literal[
    "Amiri-Bold", "PlayfairDisplay-Bold", "IBMPlexSansArabic-Regular", "IBMPlexSansArabic-SemiBold"
]

_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; form-action 'self'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@router.get("/fonts/{font_name}.ttf")
async def get_font(font_name: FontName) -> FileResponse:
    return FileResponse(FONT_DIRECTORY / f"{font_name}.ttf", headers={"Cache-Control": "max-age=2592000"})


@router.get("")
async def get_verification_form(
    session: DatabaseSession, client_address: ClientAddress, code: str = ""
) -> HTMLResponse:
    if not normalize_text(code):
        return _render_page(HTTPStatus.OK, None)
    return await get_verification_result(session, client_address, code)


@router.get("/{code}")
async def get_verification_result(
    session: DatabaseSession, client_address: ClientAddress, code: str
) -> HTMLResponse:
    try:
        verification = await verify_licence(session, client_address, code)
    except TooManyRequestsError as error:
        response = _render_page(HTTPStatus.TOO_MANY_REQUESTS, "rateLimited", code)
        response.headers.update(error.headers)
        return response
    if verification is None:
        return _render_page(HTTPStatus.NOT_FOUND, "unknown", code)
    return _render_page(HTTPStatus.OK, verification.state, verification=verification)


def _render_page(
    status: HTTPStatus, result: str | None, code: str = "", verification: Verification | None = None
) -> HTMLResponse:
    content = render_template(
        "verification.html", result=result, code=normalize_text(code), verification=verification
    )
    return HTMLResponse(content, status, _PAGE_HEADERS)
