import json

import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.tasks import generate_reply_speech
from chalkline.coach.tests.helpers import (
    get_message_count,
    post_message,
    send_llm_message,
    send_message,
)
from chalkline.uploads.tests.builders import build_image, download_file, upload_file
from dev.fakes.llm import SAMPLE_TEXT, SAMPLE_TRANSCRIPT, FakeResponse, build_completion
from dev.fakes.media import build_audio, build_video


@pytest.fixture
def photo_id(api_client):
    return upload_file(api_client, "image", build_image())


@pytest.fixture
def recording_id(api_client):
    return upload_file(api_client, "audio", build_audio("mp4"))


def test_photo_is_logged_as_an_estimated_meal(api_client, llm_server, photo_id):
    [entry] = send_llm_message(api_client, "", attachmentIds=[photo_id])["entries"]

    assert (entry["source"], entry["meal"]["estimated"]) == ("photo", True)
    assert [item["grams"] for item in entry["meal"]["items"]] == [150, 180, 80]


def test_photo_waits_for_confirmation_when_a_reason_is_set(
    api_client, llm_server, photo_id, settings
):
    settings.LLM_MEDIA_CONFIRMATION_REASON = "This is a sample."

    turn = send_llm_message(api_client, "", attachmentIds=[photo_id])

    assert (turn["entries"], turn["reply"]["cards"][0]["reason"]) == ([], "This is a sample.")


@pytest.mark.parametrize("content", ['{"items": []}', "A lovely plate!"])
def test_coach_asks_about_a_photo_that_the_model_cannot_read(
    api_client, llm_server, photo_id, content
):
    llm_server.queue_responses(build_completion(content))

    turn = send_llm_message(api_client, "", attachmentIds=[photo_id])

    assert "What’s on the plate" in turn["reply"]["text"]


def test_answer_about_a_photo_is_logged_without_a_model(api_client, photo_id):
    send_message(api_client, "", attachmentIds=[photo_id])

    [entry] = send_message(api_client, "stew 520 kcal")["entries"]

    assert (entry["source"], entry["meal"]["kcal"]) == ("photo", 520)


def test_attachment_of_another_user_is_refused(other_api_client, photo_id):
    response = post_message(other_api_client, "", attachmentIds=[photo_id])

    assert response.json()["code"] == "attachment_not_found"


def test_transcript_is_shown_and_handled_like_typed_text(api_client, llm_server, recording_id):
    turn = send_llm_message(api_client, "", attachmentIds=[recording_id])

    assert turn["message"]["text"] == SAMPLE_TRANSCRIPT
    assert [(entry["kind"], entry["source"]) for entry in turn["entries"]] == [("workout", "voice")]


def test_failed_transcription_is_refunded(api_client, llm_server, recording_id):
    llm_server.queue_responses(FakeResponse(status=400))

    turn = send_llm_message(api_client, "", attachmentIds=[recording_id])

    assert (turn["status"], get_message_count(api_client)) == ("failed", 0)


def test_failed_transcription_can_be_retried(api_client, llm_server, recording_id):
    llm_server.queue_responses(FakeResponse(status=400))
    message_id = send_llm_message(api_client, "", attachmentIds=[recording_id])["message"]["id"]

    turn = send_llm_message(api_client, "", attachmentIds=[recording_id], id=message_id)

    assert (turn["status"], get_message_count(api_client)) == ("done", 1)


def test_recording_without_a_usable_model_asks_the_user_to_type(api_client, recording_id):
    response = post_message(api_client, "", attachmentIds=[recording_id])

    assert (response.json()["code"], get_message_count(api_client)) == ("transcription_failed", 0)


def test_video_frames_go_to_the_vision_model(api_client, user, llm_server):
    set_profile(user, plan="premium")
    video_id = upload_file(api_client, "video", build_video())

    turn = send_llm_message(api_client, "", attachmentIds=[video_id])

    parts = json.loads(llm_server.request_bodies[0])["messages"][-1]["content"]
    assert [part["type"] for part in parts] == ["text"] + ["image_url"] * 6
    assert turn["reply"]["text"] == SAMPLE_TEXT


def test_spoken_reply_needs_premium(api_client, llm_server):
    reply = send_message(api_client, "hello")["reply"]

    response = api_client.post(f"/api/v1/messages/{reply['id']}/speech")

    assert response.json()["code"] == "upgrade_required"


def test_spoken_reply_becomes_a_wav_attachment(
    api_client, user, llm_server, monkeypatch, django_capture_on_commit_callbacks
):
    set_profile(user, plan="premium")
    monkeypatch.setattr(generate_reply_speech, "delay", generate_reply_speech)
    path = f"/api/v1/messages/{send_message(api_client, 'hello')['reply']['id']}/speech"

    with django_capture_on_commit_callbacks(execute=True):
        api_client.post(path)

    attachment_id = api_client.get(path).json()["attachmentId"]
    assert download_file(api_client, attachment_id).startswith(b"RIFF")
