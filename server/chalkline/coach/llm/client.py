"""The only module that talks to a model endpoint."""

from base64 import b64encode
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any

import openai
from django.conf import settings
from pydantic import BaseModel, Field, ValidationError

from chalkline.coach.llm.endpoints import LlmRole

MAX_OUTPUT_TOKENS = 2000
# The client refuses an empty key, and local servers ignore the one that they get.
PLACEHOLDER_API_KEY = "none"


class LlmError(Exception):
    """A call failed, or its output is unusable. The message holds no user data."""


class FunctionCall(BaseModel):
    name: str
    arguments: str


class ToolCall(BaseModel):
    id: str
    type: str = "function"
    function: FunctionCall


class AssistantMessage(BaseModel):
    role: str = "assistant"
    content: str | None = None
    tool_calls: list[ToolCall] | None = None

    @property
    def text(self) -> str:
        return clean_output(self.content or "")


class Choice(BaseModel):
    message: AssistantMessage


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class Transcription(BaseModel):
    text: str


class LlmClient:
    """A client for one role. It validates responses itself, since the SDK accepts any JSON."""

    def __init__(self, role: LlmRole) -> None:
        self.endpoint = settings.LLM_ENDPOINTS[role]

    @contextmanager
    def open_session(self) -> Iterator[openai.OpenAI]:
        try:
            with openai.OpenAI(
                base_url=self.endpoint["base_url"],
                api_key=self.endpoint["api_key"] or PLACEHOLDER_API_KEY,
                timeout=settings.LLM_TIMEOUT_SEC,
                max_retries=settings.LLM_MAX_RETRIES,
            ) as session:
                yield session
        except (openai.OpenAIError, ValidationError) as error:
            # The original error can repeat the user's text, which must stay out of logs.
            raise LlmError(f"The request failed with {type(error).__name__}.") from None

    def complete_chat(self, messages: Sequence[Any], **options: Any) -> AssistantMessage:
        with self.open_session() as session:
            response = session.chat.completions.with_raw_response.create(
                model=self.endpoint["model"],
                messages=messages,
                max_completion_tokens=MAX_OUTPUT_TOKENS,
                **options,
            )
            message = Completion.model_validate_json(response.content).choices[0].message
        if not message.text and not message.tool_calls:
            raise LlmError("The model refused, or returned neither content nor tool_calls.")
        return message

    def describe_images(
        self, instructions: str, caption: str, jpeg_images: Sequence[bytes], **options: Any
    ) -> str:
        content: list[dict[str, Any]] = [{"type": "text", "text": caption or "No caption."}]
        for image in jpeg_images:
            url = f"data:image/jpeg;base64,{b64encode(image).decode()}"
            content.append({"type": "image_url", "image_url": {"url": url}})
        messages = [
            {"role": "system", "content": instructions},
            {"role": "user", "content": content},
        ]
        return self.complete_chat(messages, **options).text

    def transcribe_audio(self, wav: bytes) -> str:
        with self.open_session() as session:
            response = session.audio.transcriptions.with_raw_response.create(
                model=self.endpoint["model"], file=("note.wav", wav, "audio/wav")
            )
            return clean_output(Transcription.model_validate_json(response.content).text)

    def synthesize_speech(self, text: str) -> bytes:
        with self.open_session() as session:
            return session.audio.speech.create(
                model=self.endpoint["model"],
                voice=settings.LLM_SPEECH_VOICE,
                input=text,
                response_format="wav",
            ).content


def clean_output(text: str) -> str:
    # PostgreSQL cannot store a NUL character.
    return text.replace("\x00", "").strip()
