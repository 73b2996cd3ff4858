from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from landfall.models.audit import AuditEntry
from landfall.services.reference import read_reference_files, replace_reference_data
from landfall.services.tep.photo_conversion import MAX_UPLOAD_BYTES

DUGONG = "41206001"
PHOTO_PATH = f"/officer/tep/species/{DUGONG}/photo"


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


async def upload_photo(client, content, path=PHOTO_PATH):
    return await client.post(path, files={"file": ("photo.jpg", content, "image/jpeg")})


async def get_dugong(client):
    response = await client.get("/tep/species")
    return next(species for species in response.json()["items"] if species["id"] == DUGONG)


async def download_photo(client):
    response = await client.get((await get_dugong(client))["imageUrl"])
    return Image.open(BytesIO(response.content))


@pytest.fixture(autouse=True)
async def remove_photo_afterwards(officer_client):
    yield
    await officer_client.delete(PHOTO_PATH)


async def test_species_is_listed_with_its_status_and_features(fisher_client):
    assert await get_dugong(fisher_client) == {
        "id": DUGONG,
        "commonName": "Dugong",
        "scientificName": "Dugong dugon",
        "group": "dugong",
        "status": "Vulnerable (Queensland); Listed marine and migratory species",
        "features": "No dorsal fin. Broad, downturned, bristly snout. Fluked tail like a dolphin.",
        "imageUrl": None,
    }


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_uploaded_photo_reaches_fishers_as_jpeg(officer_client, fisher_client, image_format):
    await upload_photo(officer_client, encode_image(image_format=image_format))

    assert (await download_photo(fisher_client)).format == "JPEG"


async def test_large_photo_is_scaled_down(officer_client):
    await upload_photo(officer_client, encode_image((2400, 1600)))

    assert (await download_photo(officer_client)).size == (1200, 800)


async def test_photo_taken_sideways_is_turned_upright(officer_client):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    await upload_photo(officer_client, encode_image((40, 20), exif=exif))

    assert (await download_photo(officer_client)).size == (20, 40)


async def test_metadata_is_removed(officer_client):
    exif = build_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitudeRef: "S"})

    await upload_photo(officer_client, encode_image(exif=exif, comment="Secret reef"))

    assert {"exif", "comment"}.isdisjoint((await download_photo(officer_client)).info)


async def test_transparent_pixels_become_white(officer_client):
    await upload_photo(officer_client, encode_image(image_format="PNG", mode="RGBA"))

    assert (await download_photo(officer_client)).getpixel((0, 0)) == (255, 255, 255)


async def test_replacement_photo_gets_a_new_url(officer_client):
    first = await upload_photo(officer_client, encode_image())

    second = await upload_photo(officer_client, encode_image())

    assert first.json()["imageUrl"] != second.json()["imageUrl"]


async def test_removed_photo_is_no_longer_served(officer_client):
    upload = await upload_photo(officer_client, encode_image())

    await officer_client.delete(PHOTO_PATH)

    assert (await officer_client.get(upload.json()["imageUrl"])).status_code == 404


async def test_photo_survives_a_reference_data_reload(officer_client, session):
    upload = await upload_photo(officer_client, encode_image())

    await replace_reference_data(session, read_reference_files())
    await session.commit()

    assert (await get_dugong(officer_client))["imageUrl"] == upload.json()["imageUrl"]


async def test_each_change_is_audited_once(officer, officer_client, session):
    await upload_photo(officer_client, encode_image())
    await officer_client.delete(PHOTO_PATH)
    await officer_client.delete(PHOTO_PATH)

    actions = await session.scalars(
        select(AuditEntry.action)
        .where(AuditEntry.actor_user_id == officer.id)
        .order_by(AuditEntry.id)
    )

    assert list(actions) == ["tep_photo_uploaded", "tep_photo_removed"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "photo_unreadable", id="empty"),
        pytest.param(b"<svg></svg>", "photo_unreadable", id="text"),
        pytest.param(encode_image(image_format="TIFF"), "photo_unreadable", id="other format"),
        pytest.param(encode_image((800, 800))[:2000], "photo_unreadable", id="truncated"),
        pytest.param(bytes(MAX_UPLOAD_BYTES + 1), "photo_too_large", id="too many bytes"),
        pytest.param(encode_image((8000, 7000), "PNG", "1"), "photo_too_large", id="56 megapixels"),
    ],
)
async def test_unusable_file_is_refused(officer_client, content, expected_code):
    response = await upload_photo(officer_client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_photo_of_an_unknown_species_is_refused(officer_client):
    response = await upload_photo(officer_client, encode_image(), "/officer/tep/species/1/photo")

    assert response.status_code == 404


async def test_fisher_cannot_upload_a_photo(fisher_client):
    response = await upload_photo(fisher_client, encode_image())

    assert response.status_code == 403
