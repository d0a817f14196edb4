"""The expected status of each route for each actor. A new route needs a row here."""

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
class AccessRule:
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

ACCESS_RULES = {
    "DELETE /auth/session": AccessRule(ANY_USER),
    "GET /me": AccessRule(ANY_USER),
    "DELETE /me": AccessRule(ANY_USER),
    "PUT /me/profile": AccessRule(APPLICANTS, "draft", send_json(PROFILE)),
    "PUT /me/language": AccessRule(ANY_USER, "draft", send_json({"language": "ar"})),
    "POST /me/mobile/code": AccessRule(APPLICANTS),
    # No code was sent, so an authorized call is refused for its content.
    "POST /me/mobile/verify": AccessRule((401, 422, 422, 403, 403, 403), "draft", send_json({"code": "1"})),
    "GET /me/action-counts": AccessRule(ANY_USER),
    "GET /me/notification-preferences": AccessRule(ANY_USER),
    "PUT /me/notification-preferences": AccessRule(ANY_USER, "draft", send_json(PREFERENCES)),
    "POST /devices": AccessRule(ANY_USER, "draft", send_json({"platform": "ios", "token": "token"})),
    "GET /notifications": AccessRule(ANY_USER),
    "GET /notifications/unread-count": AccessRule(ANY_USER),
    "POST /notifications/read": AccessRule(ANY_USER),
    "POST /notifications/{notification_id}/read": AccessRule(OWNER, "submitted"),
    "POST /images": AccessRule(EDITOR, "draft", send_file(create_sample_photo())),
    "PUT /news/{news_id}": AccessRule(EDITOR, "draft", send_json(NEWS)),
    "DELETE /news/{news_id}": AccessRule(EDITOR, "draft", send_query("version", "version")),
    "PUT /events/{event_id}": AccessRule(EDITOR, "draft", send_json(EVENT | EVENT_TIMES)),
    "DELETE /events/{event_id}": AccessRule(EDITOR, "draft", send_query("version", "version")),
    "GET /memberships": AccessRule(ANY_USER),
    "GET /licences": AccessRule(ANY_USER),
    "GET /licences/{licence_id}": AccessRule(OWNER, "issued"),
    "GET /licences/{licence_id}/pdf": AccessRule(OWNER, "issued"),
    "POST /licences/{licence_id}/renewal": AccessRule(OWNER_AS_APPLICANT, "issued", send_new_id),
    "GET /applications": AccessRule(ANY_USER),
    "POST /applications": AccessRule(APPLICANTS, "draft", send_new_id),
    f"GET {APPLICATION}": AccessRule(OWNER, "submitted"),
    f"PUT {APPLICATION}/values": AccessRule(OWNER, "returned", send_version(values={})),
    f"POST {APPLICATION}/submit": AccessRule(OWNER, "returned", send_version()),
    f"POST {APPLICATION}/withdraw": AccessRule(OWNER, "submitted", send_version()),
    f"POST {APPLICATION}/copy": AccessRule(OWNER_AS_APPLICANT, "rejected", send_new_id),
    f"POST {APPLICATION}/documents": AccessRule(OWNER, "returned", send_file(create_sample_pdf())),
    f"PUT {APPLICATION}/documents/{{doc_key}}": AccessRule(
        OWNER, "returned", lambda ids: {"json": {"sourceDocumentId": ids["document_id"]}}
    ),
    f"DELETE {APPLICATION}/documents/{{doc_key}}": AccessRule(OWNER, "returned"),
    "GET /documents/reusable": AccessRule(ANY_USER, "draft", send_query("serviceId", "service_id")),
    "GET /documents/{document_id}/file": AccessRule(OWNER_AND_DEPARTMENT, "submitted"),
    f"POST {APPLICATION}/payments": AccessRule(OWNER, "awaitingPayment"),
    f"GET {APPLICATION}/payments": AccessRule(OWNER, "issued"),
    "POST /payments/{payment_id}/refresh": AccessRule(OWNER, "issued"),
    "GET /payments/{payment_id}/receipt": AccessRule(OWNER, "issued"),
    "GET /review/queue": AccessRule(REVIEWERS),
    "GET /review/queue/counts": AccessRule(REVIEWERS),
    "GET /review/reply-templates": AccessRule(REVIEWERS),
    "POST /review/reply-templates": AccessRule(REVIEWERS, "draft", send_json(TEMPLATE)),
    "PUT /review/reply-templates/{template_id}": AccessRule(DEPARTMENT, "draft", send_json(TEMPLATE)),
    "DELETE /review/reply-templates/{template_id}": AccessRule(DEPARTMENT),
    f"GET {REVIEW}": AccessRule(DEPARTMENT, "submitted"),
    f"POST {REVIEW}/open": AccessRule(DEPARTMENT, "submitted"),
    f"POST {REVIEW}/reassign": AccessRule(DEPARTMENT, "underReview", send_version()),
    f"POST {REVIEW}/approve": AccessRule(DEPARTMENT, "underReview", send_version()),
    f"POST {REVIEW}/return": AccessRule(DEPARTMENT, "underReview", send_version(note="Note")),
    f"POST {REVIEW}/reject": AccessRule(DEPARTMENT, "underReview", send_version(note="Note")),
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
