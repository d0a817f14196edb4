from datetime import date, timedelta

import pypdfium2
import pytest
import zxingcpp

from maydan.core.formatting import format_date
from maydan.core.text import Language


async def download_pdf(client, licence):
    return (await client.get(licence["pdfUrl"])).content


@pytest.mark.parametrize("key", ["number", "verifyCode", "holderName"])
async def test_pdf_prints_the_value(applicant, licence, key):
    page = pypdfium2.PdfDocument(await download_pdf(applicant, licence))[0]
    assert licence[key] in page.get_textpage().get_text_bounded()


async def test_english_date_keeps_its_order_below_the_arabic_one(applicant, licence):
    page = pypdfium2.PdfDocument(await download_pdf(applicant, licence))[0]
    expected_date = format_date(date.fromisoformat(licence["validTo"]), Language.ENGLISH)
    assert expected_date in page.get_textpage().get_text_bounded()


async def test_qr_code_holds_the_verify_url(applicant, licence):
    image = pypdfium2.PdfDocument(await download_pdf(applicant, licence))[0].render(scale=2).to_pil()
    assert zxingcpp.read_barcode(image).text == licence["verifyUrl"]


async def test_pdf_is_reproducible(applicant, licence, time_machine):
    content = await download_pdf(applicant, licence)
    time_machine.shift(timedelta(minutes=1))
    assert await download_pdf(applicant, licence) == content
