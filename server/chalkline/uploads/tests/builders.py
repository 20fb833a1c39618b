from io import BytesIO

from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_image(image_format="JPEG", size=(64, 48), **save_options):
    content = BytesIO()
    Image.new("RGB", size, "orange").save(content, image_format, **save_options)
    return content.getvalue()


def post_upload(api_client, kind, content, **fields):
    body = {"kind": kind, "file": SimpleUploadedFile("upload", content), **fields}
    return api_client.post("/api/v1/uploads", body, format="multipart")


def upload_file(api_client, kind, content):
    """Upload `content` and return the attachment's ID."""
    response = post_upload(api_client, kind, content)
    assert response.status_code == 201, response.content
    return response.json()["id"]


@async_to_sync
async def read_streamed_body(response):
    return b"".join([chunk async for chunk in response])


def download_file(api_client, attachment_id):
    return read_streamed_body(api_client.get(f"/api/v1/uploads/{attachment_id}"))
