"""Audio and video processing with FFmpeg, through PyAV."""

from io import BytesIO
from typing import IO

import av
from av.container import InputContainer
from av.stream import Stream

from chalkline.uploads.errors import UnsupportedFileError
from chalkline.uploads.images import encode_jpeg

# Only these demuxers may read an upload. Others, such as playlists, open further files or URLs.
MUXERS_BY_DEMUXER = {"mov": "mp4", "matroska": "webm", "wav": "wav", "mp3": "mp3", "ogg": "ogg"}
SPEECH_SAMPLE_RATE = 16_000
MAX_SPEECH_SEC = 300
FRAME_SIZE = (768, 768)


def open_recording(source: IO[bytes]) -> InputContainer:
    return av.open(source, "r", container_options={"format_whitelist": ",".join(MUXERS_BY_DEMUXER)})


def sanitize_recording(source: IO[bytes], destination: IO[bytes], kind: str) -> str:
    """Copy the streams of `source` to `destination` without metadata; return the content type."""
    try:
        with open_recording(source) as container:
            video_streams = container.streams.video[:1] if kind == "video" else ()
            streams: list[Stream] = [*video_streams, *container.streams.audio[:1]]
            if not any(stream.type == kind for stream in streams):
                raise UnsupportedFileError
            muxer = MUXERS_BY_DEMUXER[container.format.name.split(",")[0]]
            copy_streams(container, streams, destination, muxer)
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedFileError from error
    return f"{kind}/{muxer}"


def copy_streams(
    container: InputContainer, streams: list[Stream], destination: IO[bytes], muxer: str
) -> None:
    with av.open(destination, "w", format=muxer) as output:
        output_streams = {}
        for stream in streams:
            output_stream = output.add_stream_from_template(stream, opaque=True)
            codec_context = output_stream.codec_context
            if codec_context and codec_context.name == "hevc":
                # Apple's players refuse HEVC under FFmpeg's default tag, hev1.
                codec_context.codec_tag = "hvc1"
            output_streams[stream.index] = output_stream
        for packet in container.demux(*streams):
            # The demuxer ends each stream with an empty flush packet.
            if packet.stream and packet.size:
                packet.stream = output_streams[packet.stream.index]
                output.mux(packet)


def convert_to_wav(source: IO[bytes]) -> bytes:
    """Return up to `MAX_SPEECH_SEC` of `source` as mono WAV, which every endpoint accepts."""
    content = BytesIO()
    with open_recording(source) as container, av.open(content, "w", format="wav") as output:
        stream = output.add_stream("pcm_s16le", rate=SPEECH_SAMPLE_RATE, layout="mono")
        duration_sec = 0.0
        for frame in container.decode(audio=0):
            duration_sec += frame.samples / frame.sample_rate
            if duration_sec > MAX_SPEECH_SEC:
                break
            frame.pts = None
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return content.getvalue()


def sample_video_frames(source: IO[bytes], frame_count: int) -> list[bytes]:
    """Return up to `frame_count` evenly spaced frames of `source` as upright JPEG images."""
    images = []
    with open_recording(source) as container:
        for index in range(frame_count):
            timestamp = int((container.duration or 0) * (index + 0.5) / frame_count)
            # A seek lands on the preceding key frame.
            container.seek(timestamp)
            for frame in container.decode(video=0):
                if (frame.time or 0) * av.time_base >= timestamp:
                    image = frame.to_image().rotate(frame.rotation, expand=True)
                    images.append(encode_jpeg(image, FRAME_SIZE))
                    break
    return images
