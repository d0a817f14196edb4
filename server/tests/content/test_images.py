import pytest
from PIL import ExifTags, Image

from tests.content.support import download_image, save_news, upload_image
from tests.support import get_error


async def test_image_is_resized_for_list_and_detail(editor, visitor):
    urls = (await upload_image(editor, Image.new("RGB", (2560, 1280)))).json()
    sizes = [(await download_image(visitor, urls[key])).size for key in ("thumbnailUrl", "imageUrl")]
    assert sizes == [(720, 360), (1280, 640)]


async def test_image_is_cached_as_immutable(editor, visitor):
    urls = (await upload_image(editor, Image.new("RGB", (8, 8)))).json()
    assert "immutable" in (await visitor.get(urls["imageUrl"])).headers["Cache-Control"]


async def test_saved_item_has_the_urls_of_its_preview(editor):
    image = (await upload_image(editor, Image.new("RGB", (8, 8)))).json()
    news_item = (await save_news(editor, imageId=image["id"])).json()
    assert (news_item["imageUrl"], news_item["thumbnailUrl"]) == (image["imageUrl"], image["thumbnailUrl"])


async def test_photo_is_upright_and_has_no_exif_data(editor):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Dana"
    urls = (await upload_image(editor, Image.new("RGB", (40, 20)), "JPEG", exif=exif)).json()
    image = await download_image(editor, urls["imageUrl"])
    assert (image.size, dict(image.getexif())) == ((20, 40), {})


async def test_transparency_becomes_white(editor):
    urls = (await upload_image(editor, Image.new("RGBA", (8, 8)))).json()
    assert (await download_image(editor, urls["imageUrl"])).getpixel((0, 0)) == (255, 255, 255)


async def test_16_bit_grey_keeps_its_brightness(editor):
    urls = (await upload_image(editor, Image.new("I;16", (8, 8), 0x8000))).json()
    assert (await download_image(editor, urls["imageUrl"])).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7"])
async def test_file_that_is_not_an_image_is_refused(editor, content):
    response = await editor.post("/images", files={"file": ("photo.jpg", content)})
    assert get_error(response) == (422, "file_type_not_allowed")
