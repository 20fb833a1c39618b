"""What a text model is told about the user. It has no name, address or ID."""

from typing import Any

from chalkline.coach.context import CommandContext
from chalkline.coach.selectors import list_user_facts


def build_user_summary(context: CommandContext) -> dict[str, Any]:
    return {
        "now": f"{context.written_at:%A %Y-%m-%d %H:%M}",
        "units": context.units,
        "aim": context.user.profile.goal_type,
        "facts": [fact.text for fact in list_user_facts(context.user)],
    }
