from datetime import date, timedelta

import pypdfium2
import pytest
import zxingcpp

from dev.samples import SAMPLE_ADDRESS
from maydan.core.formatting import format_date
from maydan.core.text import Language
from tests.support import SERVICE_CODES, revoke_licence

VALUE_COLUMN_WIDTH_POINTS = 233


async def download_pdf(client, licence):
    return (await client.get(licence["pdfUrl"])).raise_for_status().content


async def open_pdf(client, licence):
    return pypdfium2.PdfDocument(await download_pdf(client, licence))


async def read_text(client, licence):
    return (await open_pdf(client, licence))[0].get_textpage().get_text_bounded()


async def get_character_positions(client, licence, character):
    """Return the left edge of each occurrence of `character` on the first page, in points."""
    text_page = (await open_pdf(client, licence))[0].get_textpage()
    indexes = range(text_page.count_chars())
    return [
        text_page.get_charbox(index)[0]
        for index in indexes
        if text_page.get_text_range(index, 1) == character
    ]


@pytest.mark.parametrize("key", ["number", "verifyCode", "holderName"])
async def test_pdf_prints_the_value(applicant, licence, key):
    assert licence[key] in await read_text(applicant, licence)


async def test_english_date_keeps_its_order_below_the_arabic_one(applicant, licence):
    expected_date = format_date(date.fromisoformat(licence["validTo"]), Language.ENGLISH)
    assert expected_date in await read_text(applicant, licence)


async def test_unit_keeps_its_order_in_the_arabic_address(factory, applicant):
    licence = await factory.create_licence(applicant, premises=SAMPLE_ADDRESS | {"unit": "1#-2%"})
    first_positions = await get_character_positions(applicant, licence, "#")
    last_positions = await get_character_positions(applicant, licence, "%")
    assert [first < last for first, last in zip(first_positions, last_positions, strict=True)] == [True, True]


async def test_markup_in_a_value_is_printed_as_text(factory, applicant):
    licence = await factory.create_licence(applicant, centre_name="#lorem(9) *bold* $x$")
    assert "#lorem(9) *bold* $x$" in await read_text(applicant, licence)


async def test_word_wider_than_its_column_is_wrapped(factory, applicant):
    licence = await factory.create_licence(applicant, centre_name="@" * 120)
    positions = await get_character_positions(applicant, licence, "@")
    assert max(positions) - min(positions) < VALUE_COLUMN_WIDTH_POINTS


async def test_revoked_licence_is_marked(applicant, licence):
    await revoke_licence(licence)
    assert "REVOKED" in await read_text(applicant, licence)


@pytest.mark.parametrize("service_code", SERVICE_CODES)
async def test_licence_of_every_service_fits_one_page(factory, applicant, service_code):
    assert len(await open_pdf(applicant, await factory.create_licence(applicant, service_code))) == 1


async def test_qr_code_holds_the_verify_url(applicant, licence):
    image = (await open_pdf(applicant, licence))[0].render(scale=2).to_pil()
    assert zxingcpp.read_barcode(image).text == licence["verifyUrl"]


async def test_pdf_is_reproducible(applicant, licence, time_machine):
    content = await download_pdf(applicant, licence)
    time_machine.shift(timedelta(minutes=1))
    assert await download_pdf(applicant, licence) == content
