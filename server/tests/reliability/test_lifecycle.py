"""Random sequences of calls, allowed or not, against a model of the specification's state diagram."""

import asyncio
from decimal import Decimal
from uuid import UUID

import pytest
from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from maydan.applications.models import Application, StatusEvent
from maydan.licences.models import Licence
from maydan.notifications.models import Notification, OutboxMessage
from maydan.payments.models import Payment
from tests.payments.support import send_callback, start_checkout
from tests.support import decide_application

# Written from the specification, independently of the server's table.
NEXT_STATUSES = {
    "draft": {"submit": "submitted", "withdraw": "withdrawn"},
    "submitted": {"open": "underReview", "withdraw": "withdrawn"},
    "underReview": {
        "approve": "awaitingPayment",
        "approve_free": "issued",
        "return": "returned",
        "reject": "rejected",
    },
    "returned": {"submit": "submitted", "withdraw": "withdrawn"},
    "awaitingPayment": {},
    "issued": {},
    "rejected": {},
    "withdrawn": {},
}
ACTIONS = ("submit", "open", "approve", "return", "approve_free", "reject", "withdraw")
# Random calls continue each of these. Together they contain every transition.
PREFIXES = [
    "",
    "withdraw",
    "submit",
    "submit withdraw",
    "submit open",
    "submit open reject",
    "submit open approve_free",
    "submit open return",
    "submit open return withdraw",
    "submit open return submit open approve",
    "submit open approve failed failed pending",
    "submit open approve failed paid",
]
NOTIFIED_STATUSES = {"submitted", "returned", "awaitingPayment", "issued", "rejected"}
FEE = Decimal("150.00")


class ApplicationLifecycle(RuleBasedStateMachine):
    def __init__(self, loop, factory, reviewer, prefix):
        super().__init__()
        self.loop, self.factory, self.reviewer = loop, factory, reviewer
        self.applicant = self.run_coroutine(factory.create_applicant())
        self.draft = self.run_coroutine(factory.create_application(self.applicant))
        self.path = f"/applications/{self.draft['id']}"
        self.statuses, self.version, self.fee = ["draft"], 1, None
        self.checkouts, self.paid_ids = [], set()
        for step in prefix.split():
            if step in ACTIONS:
                self.apply_action(step)
            else:
                self.open_checkout()
                self.send_report(self.checkouts[-1], step, FEE)

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def record_transition(self, status):
        self.statuses.append(status)
        self.version += 1

    def send_action(self, action, version):
        if action in ("submit", "withdraw"):
            return self.run_coroutine(self.applicant.post(f"{self.path}/{action}", json={"version": version}))
        decision, fields = ("approve", {"feeQar": "0"}) if action == "approve_free" else (action, {})
        application = {"id": self.draft["id"], "version": version}
        return self.run_coroutine(
            decide_application(self.reviewer, application, decision, note="Note", **fields)
        )

    @rule(action=st.sampled_from(ACTIONS))
    def apply_action(self, action):
        response = self.send_action(action, self.version)
        next_status = NEXT_STATUSES[self.statuses[-1]].get(action)
        if next_status is None:
            assert response.status_code in ((200, 404) if action == "open" else (404, 409))
            return
        assert response.status_code == 200
        self.fee = {"approve": FEE, "approve_free": 0}.get(action)
        self.record_transition(next_status)

    @precondition(lambda self: NEXT_STATUSES[self.statuses[-1]])
    @rule(data=st.data())
    def apply_allowed_action(self, data):
        self.apply_action(data.draw(st.sampled_from(sorted(NEXT_STATUSES[self.statuses[-1]]))))

    @rule(action=st.sampled_from([action for action in ACTIONS if action != "open"]))
    def send_stale_action(self, action):
        response = self.send_action(action, self.version - 1)
        assert response.status_code in ((200, 409) if action == "submit" else (404, 409))

    @rule()
    def edit_values(self):
        values = self.draft["values"] | {"centre_name": f"Version {self.version}"}
        body = {"version": self.version, "values": values}
        is_editable = self.statuses[-1] in ("draft", "returned")
        response = self.run_coroutine(self.applicant.put(f"{self.path}/values", json=body))
        assert response.status_code == (200 if is_editable else 409)
        self.version += is_editable

    @rule()
    def open_checkout(self):
        response = self.run_coroutine(start_checkout(self.applicant, self.draft))
        assert response.status_code == (200 if self.statuses[-1] == "awaitingPayment" else 409)
        if response.is_success:
            self.checkouts.append(response.json())

    @precondition(lambda self: self.checkouts or self.statuses[-1] == "awaitingPayment")
    @rule(
        data=st.data(),
        status=st.sampled_from(["failed", "paid", "pending"]),
        amount=st.sampled_from([FEE, FEE, FEE - 1]),
    )
    def report_payment(self, data, status, amount):
        self.open_checkout()
        self.send_report(self.checkouts[data.draw(st.integers(0, len(self.checkouts) - 1))], status, amount)

    def send_report(self, checkout, status, amount):
        assert self.run_coroutine(send_callback(self.applicant, checkout, status, amount)).status_code == 204
        if (status, amount) == ("paid", FEE):
            self.paid_ids.add(UUID(checkout["payment"]["id"]))
            if self.statuses[-1] == "awaitingPayment":
                self.record_transition("issued")

    @invariant()
    def check_database(self):
        self.run_coroutine(self.compare_rows())

    async def compare_rows(self):
        application_id = UUID(self.draft["id"])
        async with self.factory.resources.session_factory() as session:
            application = await session.get_one(Application, application_id)
            events, licences, payments, notifications = [
                (await session.scalars(select(model).filter_by(application_id=application_id))).all()
                for model in (StatusEvent, Licence, Payment, Notification)
            ]
            channels = await session.scalars(
                select(OutboxMessage.channel).join(Notification).filter_by(application_id=application_id)
            )
        assert (application.status, application.version) == (self.statuses[-1], self.version)
        assert application.fee_qar == self.fee
        events.sort(key=lambda event: event.application_version)
        assert [event.from_status for event in events] == self.statuses[:-1]
        assert [event.to_status for event in events] == self.statuses[1:]
        notified_statuses = [status for status in self.statuses if status in NOTIFIED_STATUSES]
        assert sorted(notification.kind for notification in notifications) == sorted(notified_statuses)
        assert sorted(channels) == sorted(["email", "sms"] * len(notified_statuses))
        self.compare_payments(licences, payments)

    def compare_payments(self, licences, payments):
        paid_payments = [payment for payment in payments if payment.status == "paid"]
        assert {payment.id for payment in paid_payments} == self.paid_ids
        assert sum(payment.status == "pending" for payment in payments) <= 1
        assert len(licences) == (self.statuses[-1] == "issued")
        retained_amounts = [payment.amount_qar for payment in paid_payments if payment.refund_reason is None]
        assert sum(retained_amounts) == (self.fee if licences else 0)


@pytest.mark.parametrize("prefix", PREFIXES)
async def test_random_calls_follow_the_state_diagram(factory, reviewer, prefix):
    loop = asyncio.get_running_loop()
    create_machine = seed(prefix)(lambda: ApplicationLifecycle(loop, factory, reviewer, prefix))
    run_settings = settings(
        max_examples=5,
        phases=[Phase.generate],  # Shrinking over HTTP takes minutes.
        stateful_step_count=12,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=run_settings)
