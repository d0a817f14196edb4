from io import BytesIO
from urllib.parse import quote

import pytest
from PIL import ExifTags, Image, ImageCms
from pypdf import PdfWriter

from dev.samples import create_sample_pdf, create_sample_photo
from tests.support import encode_image, get_application, get_error, upload_file


async def download_image(client, upload_response):
    return Image.open(BytesIO((await client.get(upload_response.json()["fileUrl"])).content))


def create_encrypted_pdf(user_password):
    writer = PdfWriter(clone_from=BytesIO(create_sample_pdf()))
    writer.encrypt(user_password, "owner", algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_image(image_format, exif_tags=None):
    exif = Image.Exif()
    exif.update(exif_tags or {})
    return encode_image(Image.new("RGB", (80, 40)), image_format, exif=exif.tobytes())


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b"plain text", "file_type_not_allowed", id="text"),
        pytest.param(create_sample_pdf()[:300], "file_corrupt", id="truncated PDF"),
        pytest.param(create_sample_photo()[:2000], "file_corrupt", id="truncated JPEG"),
        pytest.param(create_encrypted_pdf("secret"), "file_password_protected", id="locked PDF"),
        pytest.param(
            create_sample_pdf().ljust(10 * 1024 * 1024 + 1), "file_too_large", id="10 MiB and 1 byte"
        ),
    ],
)
async def test_refusal_names_the_cause(applicant, draft, content, expected_code):
    assert get_error(await upload_file(applicant, draft, content)) == (422, expected_code)


async def test_pdf_that_opens_without_a_password_is_accepted(applicant, draft):
    assert (await upload_file(applicant, draft, create_encrypted_pdf(""))).status_code == 200


async def test_photo_is_refused_in_a_pdf_slot(factory, applicant):
    draft = await factory.create_application(applicant, service_code="ART-06")
    response = await upload_file(applicant, draft, create_sample_photo(), doc_key="script")
    assert get_error(response) == (422, "file_type_not_allowed")


async def test_heic_named_jpg_becomes_jpeg(applicant, draft):
    response = await upload_file(applicant, draft, create_image("HEIF"), "photo.jpg")
    assert (await download_image(applicant, response)).format == "JPEG"


async def test_transparent_heic_becomes_white(applicant, draft):
    response = await upload_file(applicant, draft, encode_image(Image.new("RGBA", (8, 8)), "HEIF"))
    assert (await download_image(applicant, response)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_colour_profile_is_kept(applicant, draft, image_format):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(Image.new("RGB", (8, 8)), image_format, icc_profile=profile)
    image = await download_image(applicant, await upload_file(applicant, draft, content))
    assert image.info["icc_profile"] == profile


async def test_photo_whose_metadata_holds_a_pdf_header_is_accepted(applicant, draft):
    content = encode_image(Image.new("RGB", (8, 8)), "JPEG", comment="Converted from %PDF-1.7")
    assert (await upload_file(applicant, draft, content)).json()["mime"] == "image/jpeg"


async def test_orientation_is_applied(applicant, draft):
    response = await upload_file(applicant, draft, create_image("JPEG", {ExifTags.Base.Orientation: 6}))
    assert (await download_image(applicant, response)).size == (40, 80)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_location_metadata_is_removed(applicant, draft, image_format):
    content = create_image(image_format, {ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitudeRef: "N"}})
    image = await download_image(applicant, await upload_file(applicant, draft, content))
    assert dict(image.getexif()) == {}


@pytest.mark.parametrize("file_name", ["رخصة.pdf", quote("رخصة.pdf")])
async def test_arabic_file_name_is_kept(applicant, draft, file_name):
    document = (await upload_file(applicant, draft, create_sample_pdf(), file_name)).json()
    response = await applicant.get(document["fileUrl"])
    assert response.headers["Content-Disposition"].endswith(quote("رخصة.pdf"))


async def test_pdf_is_downloaded_without_recompression(applicant, draft):
    document = (await upload_file(applicant, draft, create_sample_pdf().ljust(100_000))).json()
    assert "Content-Encoding" not in (await applicant.get(document["fileUrl"])).headers


async def test_upload_replaces_the_slots_document(applicant, draft):
    document = (await upload_file(applicant, draft, create_sample_pdf())).json()
    assert (await get_application(applicant, draft))["documents"] == [document]


async def test_failed_replacement_keeps_the_original(applicant, draft):
    await upload_file(applicant, draft, b"")
    assert (await get_application(applicant, draft))["documents"] == draft["documents"]


async def test_submitted_application_refuses_uploads(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    response = await upload_file(applicant, application, create_sample_pdf())
    assert get_error(response) == (409, "invalid_status")


async def test_reviewer_cannot_download_a_drafts_document(reviewer, draft):
    assert (await reviewer.get(draft["documents"][0]["fileUrl"])).status_code == 404


async def test_submitted_document_outlives_its_replacement(reviewer, factory, applicant):
    application = await factory.create_application(applicant, "returned")
    await upload_file(applicant, application, create_sample_pdf())
    assert (await reviewer.get(application["documents"][0]["fileUrl"])).status_code == 200


async def test_replaced_draft_file_is_deleted(factory, applicant, draft):
    file_count = len(factory.list_stored_files())
    await upload_file(applicant, draft, create_sample_pdf())
    assert len(factory.list_stored_files()) == file_count


async def test_removed_draft_file_is_deleted(factory, applicant, draft):
    file_count = len(factory.list_stored_files())
    await applicant.delete(f"/applications/{draft['id']}/documents/lease")
    assert len(factory.list_stored_files()) == file_count - 1


async def test_malformed_multipart_body_responds_400(applicant, draft):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await applicant.post(
        f"/applications/{draft['id']}/documents", content=b"text", headers=headers
    )
    assert get_error(response) == (400, "bad_request")


async def test_upload_keeps_the_version(applicant, draft):
    await upload_file(applicant, draft, create_sample_pdf())
    assert (await get_application(applicant, draft))["version"] == draft["version"]
