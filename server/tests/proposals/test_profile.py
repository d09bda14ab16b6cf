from base64 import b64decode
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.proposals.api_calls import edit_profile, encode_picture, upload_logo
from tests.responses import get_error

ROTATED_CLOCKWISE = 6


def get_profile(client, actor):
    return client.get("/organization/profile", headers=actor.headers).json()


def open_logo(response):
    return Image.open(BytesIO(b64decode(response.json()["logo_uri"].partition(",")[2])))


@pytest.mark.parametrize(
    ("name", "typed", "expected"),
    [
        ("phone", "(14) 3811-0000", "1438110000"),
        ("phone", "+55 14 99811-0000", "14998110000"),
        ("phone", "014 3811 0000", "1438110000"),
        ("phone", "(55) 3222-1000", "5532221000"),
        ("phone", "0800 123 4567", "08001234567"),
        ("postal_code", "18.600-000", "18600000"),
        ("representative_cpf", "123.456.789-09", "12345678909"),
        ("uf", "sp", "SP"),
    ],
)
def test_typed_value_is_normalized(client, owner, name, typed, expected):
    edit_profile(client, owner, **{name: typed})

    assert get_profile(client, owner)[name] == expected


@pytest.mark.parametrize(
    ("name", "typed", "expected_code"),
    [
        ("phone", "3811-0000", "invalid_phone"),
        ("postal_code", "18600", "invalid_postal_code"),
        ("representative_cpf", "123.456.789-00", "invalid_cpf"),
        ("representative_cpf", "111.111.111-11", "invalid_cpf"),
        ("uf", "XX", "invalid_uf"),
    ],
)
def test_invalid_value_is_named(client, owner, name, typed, expected_code):
    assert get_error(edit_profile(client, owner, **{name: typed})) == (422, expected_code)


def test_edit_keeps_the_other_fields(client, owner):
    edit_profile(client, owner, city="Avaré", phone="(14) 3811-0000")

    profile = edit_profile(client, owner, city=None).json()

    assert (profile["city"], profile["phone"]) == (None, "1438110000")


def test_stale_edit_is_refused(client, owner):
    edit_profile(client, owner, bank_account="1-1")

    response = edit_profile(client, owner, bank_account="2-2", previous={"bank_account": None})

    assert get_error(response) == (409, "edit_conflict")


def test_profile_is_read_only_by_its_own_members(client, owner, viewer, other_owner):
    edit_profile(client, owner, city="Avaré")

    assert [get_profile(client, actor)["city"] for actor in (viewer, other_owner)] == [
        "Avaré",
        None,
    ]


def test_phone_photo_is_reduced_turned_upright_and_loses_its_metadata(client, owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.Base.Artist] = "Marina"
    photo = encode_picture(Image.new("L", (8000, 6000), 40), "JPEG", exif=exif, comment="Marina")

    logo = open_logo(upload_logo(client, owner, photo))

    assert logo.size == (270, 360)
    assert logo.info.keys().isdisjoint({"exif", "comment"})


@pytest.mark.parametrize("picture_format", ["PNG", "WEBP"])
def test_transparent_margin_is_cropped(client, owner, picture_format):
    picture = Image.new("RGBA", (300, 300))
    picture.paste("navy", (100, 100, 200, 150))

    response = upload_logo(client, owner, encode_picture(picture, picture_format, lossless=True))

    assert open_logo(response).size == (100, 50)


@pytest.mark.parametrize(
    ("mode", "gray", "picture_format"),
    [("CMYK", (0, 0, 0, 127), "JPEG"), ("I;16", 32768, "PNG"), ("LA", (0, 127), "PNG")],
)
def test_color_mode_keeps_its_tone(client, owner, mode, gray, picture_format):
    content = encode_picture(Image.new(mode, (40, 40), gray), picture_format)

    assert open_logo(upload_logo(client, owner, content)).getpixel((20, 20)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content",
    [
        b"%PDF-1.7",
        b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
        encode_picture(Image.linear_gradient("L"))[:200],
    ],
    ids=["pdf", "heic", "truncated"],
)
def test_unreadable_picture_leaves_the_logo(client, owner, content):
    expected_uri = upload_logo(client, owner).json()["logo_uri"]

    response = upload_logo(client, owner, content)

    assert get_error(response) == (415, "unsupported_logo_type")
    assert get_profile(client, owner)["logo_uri"] == expected_uri


def test_picture_with_too_many_pixels_is_refused(client, owner):
    response = upload_logo(client, owner, encode_picture(Image.new("1", (6000, 6000))))

    assert get_error(response) == (413, "logo_too_large")


def test_upload_counts_as_an_expensive_request(client, settings, owner):
    settings.hourly_expensive_requests_per_user = 1
    upload_logo(client, owner)

    assert get_error(upload_logo(client, owner)) == (429, "rate_limited")


def test_late_repeat_of_an_upload_does_not_restore_a_deleted_logo(client, owner):
    key_header = {"Idempotency-Key": "first-logo"}
    upload_logo(client, owner, headers=key_header)
    client.delete("/organization/profile/logo", headers=owner.headers)

    upload_logo(client, owner, headers=key_header)

    assert get_profile(client, owner)["logo_uri"] is None
