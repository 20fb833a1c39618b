"""Small, valid media files, generated for the fake model and for tests."""

from io import BytesIO

import av
from PIL import Image

AUDIO_CODECS_BY_FORMAT = {"wav": "pcm_s16le", "mp4": "aac", "webm": "libopus"}
SAMPLE_RATE = 48_000
VIDEO_FRAME_RATE = 10


def build_audio(container_format: str) -> bytes:
    """Return one second of silence."""
    content = BytesIO()
    frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    with av.open(content, "w", format=container_format) as output:
        stream = output.add_stream(AUDIO_CODECS_BY_FORMAT[container_format], SAMPLE_RATE)
        assert isinstance(stream, av.AudioStream)
        output.mux([*stream.encode(frame), *stream.encode(None)])
    return content.getvalue()


def build_video(*, metadata: dict[str, str] | None = None, rotation_degrees: int = 0) -> bytes:
    """Return two seconds of a 64 by 48 MP4 that fades in from black."""
    content = BytesIO()
    with av.open(content, "w", format="mp4") as output:
        output.metadata.update(metadata or {})
        stream = output.add_stream("h264", VIDEO_FRAME_RATE, width=64, height=48)
        stream.set_display_rotation(rotation_degrees)
        for index in range(2 * VIDEO_FRAME_RATE):
            image = Image.new("RGB", (64, 48), (index * 12, 0, 0))
            output.mux(stream.encode(av.VideoFrame.from_image(image)))
        output.mux(stream.encode(None))
    return content.getvalue()
