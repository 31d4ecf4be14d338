import pytest
from fastapi.testclient import TestClient

from dev.settings import ADMIN_TOKEN
from ninepocket.ads.service import MAX_IMAGE_BYTES
from ninepocket.main import create_app

ADMIN_HEADERS = {"Authorization": f"Bearer {ADMIN_TOKEN}"}
PNG = b"\x89PNG\r\n\x1a\n" + b"pixels"


def upload_banner(client, image=PNG, headers=ADMIN_HEADERS, **fields):
    form = {"targetUrl": "https://shop.example/sleeves", "altText": "Sleeves on sale"} | fields
    files = {"image": ("banner.png", image, "image/png")}
    return client.post("/admin/banners", data=form, files=files, headers=headers)


def test_ad_is_null_without_banners(client):
    assert client.get("/ads/banner").json() == {"banner": None}


def test_uploaded_banner_is_served_to_the_app(client):
    upload_banner(client)

    banner = client.get("/ads/banner").json()["banner"]

    assert banner["targetUrl"] == "https://shop.example/sleeves"
    assert banner["altText"] == "Sleeves on sale"


@pytest.mark.parametrize(
    ("image", "media_type"),
    [(PNG, "image/png"), (b"\xff\xd8\xff\xe0", "image/jpeg"), (b"RIFF\n\0\0\0WEBP", "image/webp")],
    ids=["png", "jpeg", "webp"],
)
def test_image_is_served_with_the_media_type_of_its_content(client, image, media_type):
    response = client.get(upload_banner(client, image).json()["imageUrl"])

    assert (response.content, response.headers["content-type"]) == (image, media_type)


def test_deleted_banner_is_gone(client):
    banner = upload_banner(client).json()

    client.delete(f"/admin/banners/{banner['id']}", headers=ADMIN_HEADERS)

    assert client.get("/admin/banners", headers=ADMIN_HEADERS).json() == []
    assert client.get(banner["imageUrl"]).status_code == 404


def test_session_token_cannot_upload(client, user):
    assert upload_banner(client, headers=user.headers).status_code == 401


def test_upload_route_is_absent_without_an_admin_token(settings):
    client = TestClient(create_app(settings.model_copy(update={"admin_token": None})))

    assert upload_banner(client).status_code == 404


def test_svg_is_refused(client):
    assert upload_banner(client, b"<svg></svg>").json()["code"] == "unsupported_image"


def test_oversized_image_is_refused(client):
    assert upload_banner(client, PNG + bytes(MAX_IMAGE_BYTES)).json()["code"] == "image_too_large"


@pytest.mark.parametrize(
    "fields",
    [{"targetUrl": "javascript:void(0)"}, {"targetUrl": "http://shop.example"}, {"altText": "a\0"}],
    ids=ascii,
)
def test_invalid_field_is_refused(client, fields):
    assert upload_banner(client, **fields).status_code == 422
