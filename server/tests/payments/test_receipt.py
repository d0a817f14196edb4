import pypdfium2
import pytest

from tests.support import decide_application, get_error


async def read_receipt(client, application):
    payments = await client.get_json(f"/applications/{application['id']}/payments")
    content = (await client.get(payments[0]["receiptUrl"])).content
    return pypdfium2.PdfDocument(content)[0].get_textpage().get_text_bounded()


@pytest.mark.parametrize(
    ("fee", "expected_texts"),
    [
        ("1175.50", ["Additional", "QAR 1,025.50", "QAR 1,175.50"]),
        ("110", ["Reduction", "QAR 40.00", "QAR 110.00"]),
    ],
)
async def test_adjusted_fee_is_its_own_line(reviewer, factory, applicant, fee, expected_texts):
    application = await factory.create_application(applicant, "underReview")
    await decide_application(reviewer, application, "approve", feeQar=fee, note="Adjusted")
    await factory.advance_application(applicant, application, "issued")
    receipt_text = await read_receipt(applicant, application)
    assert [text for text in ("QAR 150.00", *expected_texts) if text not in receipt_text] == []


async def test_licence_links_its_receipt(factory, applicant):
    licence = await factory.create_licence(applicant)
    response = await applicant.get(licence["receiptUrl"])
    assert (licence["paidQar"], response.headers["Content-Type"]) == ("150.00", "application/pdf")


async def test_pending_payment_has_no_receipt(applicant, checkout):
    response = await applicant.get(f"/payments/{checkout['payment']['id']}/receipt")
    assert get_error(response) == (409, "invalid_status")
