from dev.fakes.payment_gateway import SECRET
from maydan.core.signatures import sign_message
from maydan.payments.gateway import PaymentReport


async def start_checkout(client, application):
    return await client.post(f"/applications/{application['id']}/payments")


async def send_callback(client, checkout, status, amount="150.00", currency="QAR", headers=None):
    report = PaymentReport(
        payment_id=checkout["payment"]["id"],
        gateway_ref="GW-1",
        status=status,
        amount=amount,
        currency=currency,
    )
    body, signed_headers = sign_message(SECRET, report)
    return await client.post("/payments/callback", content=body, headers=signed_headers | (headers or {}))
