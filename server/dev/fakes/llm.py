"""A local Chat Completions endpoint. It returns queued responses, and otherwise fixed samples."""

import json
from collections import deque
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any

from dev.fakes.media import build_audio

SAMPLE_PHOTO_ITEMS = [
    {
        "name": "chicken breast",
        "grams": 150,
        "kcal": 248,
        "protein_g": 46,
        "carbs_g": 0,
        "fat_g": 5,
    },
    {"name": "white rice", "grams": 180, "kcal": 234, "protein_g": 5, "carbs_g": 51, "fat_g": 1},
    {"name": "broccoli", "grams": 80, "kcal": 28, "protein_g": 2, "carbs_g": 6, "fat_g": 0},
]
SAMPLE_TEXT = (
    "These are sample form notes, because no vision model is connected. "
    "Brace before each rep and keep the bar over the middle of your foot."
)
SAMPLE_TRANSCRIPT = "Squat 3x5 at 100 kg"


@dataclass(frozen=True)
class FakeResponse:
    body: bytes = b"{}"
    status: int = 200
    content_type: str = "application/json"
    # Holds the connection open, with no answer, until the server stops.
    hangs: bool = False


def build_json_response(payload: Any) -> FakeResponse:
    return FakeResponse(json.dumps(payload).encode())


def build_completion(content: str | None, **fields: Any) -> FakeResponse:
    message = {"role": "assistant", "content": content, **fields}
    return build_json_response({"choices": [{"index": 0, "message": message}]})


def build_tool_completion(*calls: tuple[str, str]) -> FakeResponse:
    """Return a completion that makes `calls`, each a tool's name and its JSON arguments."""
    tool_calls = [
        {"id": f"call_{index}", "type": "function", "function": {"name": name, "arguments": text}}
        for index, (name, text) in enumerate(calls)
    ]
    return build_completion(None, tool_calls=tool_calls)


def build_sample_response(path: str, body: bytes) -> FakeResponse:
    if path.endswith("/audio/transcriptions"):
        return build_json_response({"text": SAMPLE_TRANSCRIPT})
    if path.endswith("/audio/speech"):
        return FakeResponse(build_audio("wav"), content_type="audio/wav")
    if "response_format" in json.loads(body):
        return build_completion(json.dumps({"items": SAMPLE_PHOTO_ITEMS}))
    return build_completion(SAMPLE_TEXT)


class FakeLlmServer(ThreadingHTTPServer):
    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), FakeLlmRequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.queued_responses: list[FakeResponse] = []
        self.request_bodies: deque[bytes] = deque(maxlen=10)
        self.stop_event = Event()

    def start(self) -> None:
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.05}, daemon=True).start()

    def stop(self) -> None:
        self.stop_event.set()
        self.shutdown()
        self.server_close()

    def queue_responses(self, *responses: FakeResponse) -> None:
        self.queued_responses += responses


class FakeLlmRequestHandler(BaseHTTPRequestHandler):
    server: FakeLlmServer

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.request_bodies.append(body)
        queue = self.server.queued_responses
        response = queue.pop(0) if queue else build_sample_response(self.path, body)
        if response.hangs:
            self.server.stop_event.wait()
            return
        self.send_response_only(response.status)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Content-Length", str(len(response.body)))
        self.send_header("Retry-After-Ms", "1")
        self.end_headers()
        self.wfile.write(response.body)
