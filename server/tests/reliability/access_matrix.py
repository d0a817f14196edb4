"""Who may call each route. A new route needs a row here."""

from dataclasses import dataclass
from uuid import uuid4

from dev.samples import create_sample_pdf, create_sample_photo
from tests.accounts.support import PROFILE
from tests.content.support import EVENT, NEWS

ACTORS = ("visitor", "owner", "other_applicant", "own_reviewer", "other_reviewer", "editor")
OK = "2xx"

# The expected status for each of ACTORS.
ANY_USER = (401, OK, OK, OK, OK, OK)
APPLICANTS = (401, OK, OK, 403, 403, 403)
OWNER = (401, OK, 404, 404, 404, 404)
OWNER_AS_APPLICANT = (401, OK, 404, 403, 403, 403)
OWNER_AND_DEPARTMENT = (401, OK, 404, OK, 404, 404)
REVIEWERS = (401, 403, 403, OK, OK, 403)
DEPARTMENT = (401, 403, 403, OK, 404, 403)
EDITOR = (401, 403, 403, 403, 403, OK)


@dataclass(frozen=True)
class Rule:
    """`create_arguments` maps the arranged ids to the request's arguments; `status` is the application's."""

    expected_statuses: tuple
    status: str = "draft"
    create_arguments: object = lambda ids: {}


def send_json(body):
    return lambda ids: {"json": body}


def send_version(**fields):
    return lambda ids: {"json": {"version": ids["version"], **fields}}


def send_new_id(ids):
    return {"json": {"id": str(uuid4()), "serviceId": ids["service_id"], "values": {}}}


def send_file(content):
    return lambda ids: {"data": {"docKey": "lease"}, "files": {"file": ("file", content)}}


def send_query(name, key):
    return lambda ids: {"params": {name: ids[key]}}


TEMPLATE = {"textAr": "نص", "textEn": "Text"}
EVENT_TIMES = {"startsAt": "2030-01-01T10:00:00Z", "endsAt": "2030-01-01T11:00:00Z"}
PREFERENCES = {"pushEnabled": True, "expiryRemindersEnabled": True}
APPLICATION = "/applications/{application_id}"
REVIEW = "/review" + APPLICATION

RULES = {
    "DELETE /auth/session": Rule(ANY_USER),
    "GET /me": Rule(ANY_USER),
    "DELETE /me": Rule(ANY_USER),
    "PUT /me/profile": Rule(APPLICANTS, "draft", send_json(PROFILE)),
    "PUT /me/language": Rule(ANY_USER, "draft", send_json({"language": "ar"})),
    "POST /me/mobile/code": Rule(APPLICANTS),
    # No code was sent, so an authorized call is refused for its content.
    "POST /me/mobile/verify": Rule((401, 422, 422, 403, 403, 403), "draft", send_json({"code": "1"})),
    "GET /me/action-counts": Rule(ANY_USER),
    "GET /me/notification-preferences": Rule(ANY_USER),
    "PUT /me/notification-preferences": Rule(ANY_USER, "draft", send_json(PREFERENCES)),
    "POST /devices": Rule(ANY_USER, "draft", send_json({"platform": "ios", "token": "token"})),
    "GET /notifications": Rule(ANY_USER),
    "GET /notifications/unread-count": Rule(ANY_USER),
    "POST /notifications/read": Rule(ANY_USER),
    "POST /notifications/{notification_id}/read": Rule(OWNER, "submitted"),
    "POST /images": Rule(EDITOR, "draft", send_file(create_sample_photo())),
    "PUT /news/{news_id}": Rule(EDITOR, "draft", send_json(NEWS)),
    "DELETE /news/{news_id}": Rule(EDITOR, "draft", send_query("version", "version")),
    "PUT /events/{event_id}": Rule(EDITOR, "draft", send_json(EVENT | EVENT_TIMES)),
    "DELETE /events/{event_id}": Rule(EDITOR, "draft", send_query("version", "version")),
    "GET /memberships": Rule(ANY_USER),
    "GET /licences": Rule(ANY_USER),
    "GET /licences/{licence_id}": Rule(OWNER, "issued"),
    "GET /licences/{licence_id}/pdf": Rule(OWNER, "issued"),
    "POST /licences/{licence_id}/renewal": Rule(OWNER_AS_APPLICANT, "issued", send_new_id),
    "GET /applications": Rule(ANY_USER),
    "POST /applications": Rule(APPLICANTS, "draft", send_new_id),
    f"GET {APPLICATION}": Rule(OWNER, "submitted"),
    f"PUT {APPLICATION}/values": Rule(OWNER, "returned", send_version(values={})),
    f"POST {APPLICATION}/submit": Rule(OWNER, "returned", send_version()),
    f"POST {APPLICATION}/withdraw": Rule(OWNER, "submitted", send_version()),
    f"POST {APPLICATION}/copy": Rule(OWNER_AS_APPLICANT, "rejected", send_new_id),
    f"POST {APPLICATION}/documents": Rule(OWNER, "returned", send_file(create_sample_pdf())),
    f"PUT {APPLICATION}/documents/{{doc_key}}": Rule(
        OWNER, "returned", lambda ids: {"json": {"sourceDocumentId": ids["document_id"]}}
    ),
    f"DELETE {APPLICATION}/documents/{{doc_key}}": Rule(OWNER, "returned"),
    "GET /documents/reusable": Rule(ANY_USER, "draft", send_query("serviceId", "service_id")),
    "GET /documents/{document_id}/file": Rule(OWNER_AND_DEPARTMENT, "submitted"),
    f"POST {APPLICATION}/payments": Rule(OWNER, "awaitingPayment"),
    f"GET {APPLICATION}/payments": Rule(OWNER, "issued"),
    "POST /payments/{payment_id}/refresh": Rule(OWNER, "issued"),
    "GET /payments/{payment_id}/receipt": Rule(OWNER, "issued"),
    "GET /review/queue": Rule(REVIEWERS),
    "GET /review/queue/counts": Rule(REVIEWERS),
    "GET /review/reply-templates": Rule(REVIEWERS),
    "POST /review/reply-templates": Rule(REVIEWERS, "draft", send_json(TEMPLATE)),
    "PUT /review/reply-templates/{template_id}": Rule(DEPARTMENT, "draft", send_json(TEMPLATE)),
    "DELETE /review/reply-templates/{template_id}": Rule(DEPARTMENT),
    f"GET {REVIEW}": Rule(DEPARTMENT, "submitted"),
    f"POST {REVIEW}/open": Rule(DEPARTMENT, "submitted"),
    f"POST {REVIEW}/reassign": Rule(DEPARTMENT, "underReview", send_version()),
    f"POST {REVIEW}/approve": Rule(DEPARTMENT, "underReview", send_version()),
    f"POST {REVIEW}/return": Rule(DEPARTMENT, "underReview", send_version(note="Note")),
    f"POST {REVIEW}/reject": Rule(DEPARTMENT, "underReview", send_version(note="Note")),
}

# Listed, not derived: a route that lacks its authentication by mistake must not count as public.
PUBLIC_ROUTES = [
    "GET /openapi.json",
    "GET /health/live",
    "GET /health/ready",
    "GET /catalogue",
    "GET /home",
    "GET /news",
    "GET /news/{news_id}",
    "GET /events",
    "GET /events/{event_id}",
    "GET /ministry",
    "GET /images/{image_id}/{size}",
    "POST /auth/nonce",
    "POST /auth/session",
    "POST /auth/refresh",
    "GET /auth/apple/authorize",
    "POST /auth/apple/callback",
    "POST /auth/apple/token",
    "GET /live",
    "POST /payments/callback",
    "GET /payments/return",
    "GET /verify",
    "GET /verify/{code}",
    "GET /verify/fonts/{font_name}.ttf",
]

# tests/notifications/test_live.py covers its authentication and the audience of each message.
WEBSOCKET_ROUTES = ["WEBSOCKET /live"]


def create_missing_path(path_template):
    """Return a well-formed path that names no row."""
    return path_template.format_map(_MissingIds(doc_key="lease"))


class _MissingIds(dict):
    def __missing__(self, _name):
        return "00000000-0000-4000-8000-000000000000"
