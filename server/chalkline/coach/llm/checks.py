"""Requests that show whether an endpoint supports what its role needs. Each raises on failure."""

import wave
from collections.abc import Callable
from io import BytesIO

from PIL import Image

from chalkline.coach.llm.client import LlmClient, LlmError
from chalkline.coach.llm.endpoints import LlmRole
from chalkline.coach.llm.media import estimate_photo_items
from chalkline.coach.llm.prompts import COACH_INSTRUCTIONS
from chalkline.coach.llm.tools import build_tools, parse_tool_call
from chalkline.parsing.commands.entries import LogWeight
from chalkline.uploads.images import encode_jpeg
from chalkline.uploads.recordings import FRAME_SIZE, SPEECH_SAMPLE_RATE


def check_tool_calls(role: LlmRole) -> None:
    prompt = [
        {"role": "system", "content": COACH_INSTRUCTIONS},
        {"role": "user", "content": "The scales said 80 kg just now."},
    ]
    response = LlmClient(role).complete_chat(prompt, tools=build_tools())
    commands = [parse_tool_call(call.function) for call in response.tool_calls or []]
    if not any(isinstance(command, LogWeight) and command.value == 80 for command in commands):
        raise LlmError("Expected a log_weight call. Check tool support and the context length.")


def check_vision(role: LlmRole) -> None:
    estimate_photo_items([encode_jpeg(Image.new("RGB", FRAME_SIZE, "white"), FRAME_SIZE)], "")


def check_transcription(role: LlmRole) -> None:
    silence = BytesIO()
    with wave.open(silence, "wb") as file:
        file.setparams((1, 2, SPEECH_SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(bytes(2 * SPEECH_SAMPLE_RATE))
    LlmClient(role).transcribe_audio(silence.getvalue())


def check_speech(role: LlmRole) -> None:
    if not LlmClient(role).synthesize_speech("Hello.").startswith(b"RIFF"):
        raise LlmError("Expected WAV audio.")


CHECKS_BY_ROLE: dict[LlmRole, Callable[[LlmRole], None]] = {
    LlmRole.FLASH: check_tool_calls,
    LlmRole.PRO: check_tool_calls,
    LlmRole.VISION: check_vision,
    LlmRole.TRANSCRIPTION: check_transcription,
    LlmRole.SPEECH: check_speech,
}
