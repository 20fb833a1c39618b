from typing import Any

from django.core.management.base import BaseCommand, CommandError

from chalkline.coach.llm.checks import CHECKS_BY_ROLE
from chalkline.coach.llm.client import LlmError
from chalkline.coach.llm.endpoints import is_llm_configured
from chalkline.coach.llm.tools import InvalidToolCallError


class Command(BaseCommand):
    help = "Send one request with no user data to each configured model, and check its response."

    def handle(self, *args: Any, **options: Any) -> None:
        failed_roles = []
        for role, check_endpoint in CHECKS_BY_ROLE.items():
            if not is_llm_configured(role):
                self.stdout.write(f"{role}: not configured (set LLM_{role.upper()}_MODEL)")
                continue
            try:
                check_endpoint(role)
            except (LlmError, InvalidToolCallError) as error:
                failed_roles.append(role)
                self.stdout.write(f"{role}: failed. {error}")
            else:
                self.stdout.write(f"{role}: ok")
        if failed_roles:
            raise CommandError(f"These roles failed: {', '.join(failed_roles)}.")
