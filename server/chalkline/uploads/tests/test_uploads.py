from io import BytesIO
from uuid import uuid4

import av
import pytest
from PIL import ExifTags, Image

from chalkline.accounts.tests.builders import create_api_client, create_user
from chalkline.billing.quotas import consume_upload_quota
from chalkline.uploads.recordings import convert_to_wav, sample_video_frames
from chalkline.uploads.tests.builders import (
    build_image,
    download_file,
    post_upload,
    read_streamed_body,
    upload_file,
)
from dev.fakes.media import build_audio, build_video


@pytest.fixture
def premium_client(db):
    return create_api_client(create_user(plan="premium"))


def get_upload_bytes(api_client):
    return api_client.get("/api/v1/usage").json()["uploadBytes"]


def test_upload_counts_its_bytes_once_however_often_it_is_retried(api_client):
    image, attachment_id = build_image(), str(uuid4())

    responses = [post_upload(api_client, "image", image, id=attachment_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [attachment_id] * 2
    assert get_upload_bytes(api_client) == len(image)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_stored_upright_without_its_location(api_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    attachment_id = upload_file(api_client, "image", build_image(image_format, exif=exif))

    stored_image = Image.open(BytesIO(download_file(api_client, attachment_id)))

    assert (stored_image.size, dict(stored_image.getexif())) == ((48, 64), {})


def test_video_is_stored_without_its_location(premium_client):
    video = build_video(metadata={"location": "+52.5200+013.4050/"})
    assert "location" in av.open(BytesIO(video)).metadata

    stored_video = download_file(premium_client, upload_file(premium_client, "video", video))

    assert "location" not in av.open(BytesIO(stored_video)).metadata


def test_frames_of_a_stored_portrait_video_are_upright_and_distinct(premium_client):
    attachment_id = upload_file(premium_client, "video", build_video(rotation_degrees=90))

    frames = sample_video_frames(BytesIO(download_file(premium_client, attachment_id)), 4)

    assert [Image.open(BytesIO(frame)).size for frame in set(frames)] == [(48, 64)] * 4


@pytest.mark.parametrize("container_format", ["mp4", "webm", "wav"])
def test_stored_recording_converts_to_wav(api_client, container_format):
    attachment_id = upload_file(api_client, "audio", build_audio(container_format))

    wav = av.open(BytesIO(convert_to_wav(BytesIO(download_file(api_client, attachment_id)))))

    assert wav.duration / av.time_base == pytest.approx(1, abs=0.1)


def test_video_is_refused_on_the_free_plan(api_client):
    response = post_upload(api_client, "video", build_video())

    assert (response.status_code, response.json()["code"]) == (403, "upgrade_required")
    assert get_upload_bytes(api_client) == 0


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("image", b"<svg></svg>", id="svg as image"),
        pytest.param("image", build_image()[:200], id="truncated image"),
        pytest.param("audio", build_image(), id="image as audio"),
        pytest.param("audio", build_video(), id="silent video as audio"),
        pytest.param("video", build_audio("mp4"), id="audio as video"),
    ],
)
def test_content_of_another_type_is_refused_and_refunded(premium_client, kind, content):
    response = post_upload(premium_client, kind, content)

    assert (response.status_code, response.json()["code"]) == (400, "unsupported_file")
    assert get_upload_bytes(premium_client) == 0


def test_file_over_the_size_limit_of_its_kind_is_refused(api_client):
    response = post_upload(api_client, "image", bytes(15_000_001))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_upload_over_the_daily_quota_is_refused(api_client, user):
    consume_upload_quota(user, 1_000_000_000)

    response = post_upload(api_client, "image", build_image())

    assert (response.status_code, response.json()["code"]) == (429, "upload_limit_reached")


def test_another_user_cannot_download_an_attachment(api_client, other_api_client):
    attachment_id = upload_file(api_client, "image", build_image())

    assert other_api_client.get(f"/api/v1/uploads/{attachment_id}").status_code == 404


def test_range_request_returns_only_those_bytes(api_client):
    attachment_id = upload_file(api_client, "image", build_image())

    response = api_client.get(
        f"/api/v1/uploads/{attachment_id}", headers={"Range": "bytes=6-9", "Accept": "image/*"}
    )

    assert (response.status_code, read_streamed_body(response)) == (206, b"JFIF")
