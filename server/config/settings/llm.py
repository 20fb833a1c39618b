"""The operator's Chat Completions endpoints. There is no default host."""

from config.env import env


def read_llm_endpoint(role: str) -> dict[str, str]:
    """Read `LLM_<ROLE>_*`. The URL and the key default to `LLM_BASE_URL` and `LLM_API_KEY`."""
    prefix = f"LLM_{role.upper()}"
    return {
        "model": env.str(f"{prefix}_MODEL"),
        "base_url": env.str(f"{prefix}_BASE_URL", default="") or env.str("LLM_BASE_URL"),
        "api_key": env.str(
            # A role with its own host never receives the key of the shared host.
            f"{prefix}_API_KEY" if f"{prefix}_BASE_URL" in env else "LLM_API_KEY",
            default="",
        ),
    }


LLM_ENDPOINTS = {
    role: read_llm_endpoint(role)
    for role in ("flash", "pro", "vision", "transcription", "speech")
    if env.str(f"LLM_{role.upper()}_MODEL", default="")
}
LLM_TIMEOUT_SEC = env.float("LLM_TIMEOUT_SEC", default=20)
LLM_MAX_RETRIES = env.int("LLM_MAX_RETRIES", default=1)
LLM_SPEECH_VOICE = env.str("LLM_SPEECH_VOICE", default="alloy")
# When set, what a model reads from a photo or a recording is saved only after the user confirms
# it, and the confirmation card shows this text.
LLM_MEDIA_CONFIRMATION_REASON = env.str("LLM_MEDIA_CONFIRMATION_REASON", default=None)
