"""Reading photos, videos and recordings with a model."""

import logging
from dataclasses import replace

from av import FFmpegError
from pydantic import BaseModel, Field, ValidationError

from chalkline.coach.errors import TranscriptionError
from chalkline.coach.interpretation import Interpretation
from chalkline.coach.llm.client import LlmClient, LlmError
from chalkline.coach.llm.endpoints import LlmRole, can_use_llm
from chalkline.coach.llm.output_filter import filter_remarks
from chalkline.coach.models import Message
from chalkline.coach.reply import Reply
from chalkline.coach.selectors import list_message_attachments
from chalkline.parsing.commands.meals import FoodPhrase, LogMeal, Nutrients
from chalkline.parsing.message import MAX_MESSAGE_LENGTH
from chalkline.uploads.recordings import convert_to_wav, sample_video_frames

VIDEO_FRAME_COUNT = 6
PHOTO_INSTRUCTIONS = """\
List the foods and drinks in the photos, which show one meal. Use the caption where it names foods \
or amounts. Answer with JSON only: {"items": [{"name", "grams", "kcal", "protein_g", "carbs_g", \
"fat_g"}]}. `name` is an everyday name such as "grilled chicken breast". The numbers are your \
estimates for the amount shown. If there is no food, answer {"items": []}.
"""
VIDEO_INSTRUCTIONS = """\
These frames come from one video of an exercise, in order. As a strength coach, name the exercise, \
one thing done well and up to two things to try, in at most four plain sentences of British \
English. Mention only what the frames show, and do not diagnose.
"""


logger = logging.getLogger(__name__)


class PhotoItem(BaseModel, allow_inf_nan=False):
    name: str = Field(min_length=1, max_length=100)
    grams: float = Field(gt=0)
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float


class PhotoEstimate(BaseModel):
    items: list[PhotoItem] = Field(max_length=20)


def estimate_photo_items(jpeg_images: list[bytes], caption: str) -> list[PhotoItem]:
    schema = {"name": "meal", "schema": PhotoEstimate.model_json_schema()}
    content = LlmClient(LlmRole.VISION).describe_images(
        PHOTO_INSTRUCTIONS,
        caption,
        jpeg_images,
        response_format={"type": "json_schema", "json_schema": schema},
    )
    try:
        return PhotoEstimate.model_validate_json(content).items
    except ValidationError:
        raise LlmError("The model's output does not match the PhotoEstimate schema.") from None


def interpret_photos(message: Message, parsed: Interpretation) -> Interpretation:
    """Log the meal in the photos, in place of any meal that the parser read from the caption."""
    images = []
    for attachment in list_message_attachments(message, "image"):
        with attachment.file.open("rb") as file:
            images.append(file.read())
    items = estimate_photo_items(images, message.text)
    if not items:
        return parsed
    meal = LogMeal(items=[convert_photo_item(item) for item in items])
    commands = []
    for command in parsed.commands:
        if isinstance(command, LogMeal):
            # The caption can give the meal's date, type and totals.
            meal = command.model_copy(update={"items": meal.items})
        else:
            commands.append(command)
    context = replace(parsed.context, source="photo")
    return Interpretation(context, [meal, *commands], llm_role=LlmRole.VISION)


def convert_photo_item(item: PhotoItem) -> FoodPhrase:
    estimate = Nutrients(**item.model_dump(exclude={"name", "grams"}))
    return FoodPhrase(name=item.name, quantity=item.grams, unit="g", estimate=estimate)


def interpret_video(message: Message, parsed: Interpretation) -> Interpretation:
    attachment = list_message_attachments(message, "video")[0]
    try:
        with attachment.file.open("rb") as file:
            frames = sample_video_frames(file, VIDEO_FRAME_COUNT)
    except FFmpegError as error:
        raise LlmError("The video's frames could not be decoded.") from error
    notes = LlmClient(LlmRole.VISION).describe_images(VIDEO_INSTRUCTIONS, message.text, frames)
    return replace(parsed, remarks=Reply(filter_remarks(notes)), llm_role=LlmRole.VISION)


def transcribe_recording(message: Message) -> str:
    """Return the words of the message's recording, or raise `TranscriptionError`."""
    if not can_use_llm(message.user, LlmRole.TRANSCRIPTION):
        raise TranscriptionError
    attachment = list_message_attachments(message, "audio")[0]
    try:
        with attachment.file.open("rb") as file:
            transcript = LlmClient(LlmRole.TRANSCRIPTION).transcribe_audio(convert_to_wav(file))
    except (LlmError, FFmpegError) as error:
        logger.warning("No transcript for message %d: %s", message.pk, error)
        raise TranscriptionError from error
    if not transcript:
        raise TranscriptionError
    return transcript[:MAX_MESSAGE_LENGTH]
