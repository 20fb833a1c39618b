import re

from django.conf import settings
from django.http import Http404
from django.utils import timezone
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.models import Profile, User
from chalkline.accounts.sessions import start_session
from chalkline.accounts.views import AuthenticatedView, PublicView
from chalkline.billing.quotas import get_current_usage
from chalkline.events.publishing import publish_event
from chalkline.nudges.serializers import NudgeSerializer
from chalkline.nudges.services import send_nudge
from dev.fakes.identity import build_claims, sign_id_token
from dev.fakes.smtp import read_latest_subject
from dev.seed.accounts import create_account, seed_demo_account
from dev.serializers import (
    AccountSessionSerializer,
    MailQuerySerializer,
    NewAccountSerializer,
    PlanChangeSerializer,
    ProviderChoiceSerializer,
    UsageChangeSerializer,
)


def build_session_response(user: User) -> Response:
    session = {"email": user.email, **vars(start_session(user))}
    return Response(AccountSessionSerializer(session).data)


class AccountView(PublicView):
    def post(self, request: Request) -> Response:
        return build_session_response(create_account(**self.validate_body(NewAccountSerializer)))


class DemoSessionView(PublicView):
    def post(self, request: Request) -> Response:
        return build_session_response(seed_demo_account())


class IdTokenView(PublicView):
    def post(self, request: Request) -> Response:
        claims = build_claims(**self.validate_body(ProviderChoiceSerializer))
        return Response({"idToken": sign_id_token(claims)})


class MailView(PublicView):
    def get(self, request: Request) -> Response:
        recipient = self.validate_query(MailQuerySerializer)["to"]
        subject = read_latest_subject(settings.FAKE_MAIL_DIRECTORY, recipient)
        match = re.search(r"\d{6}", subject or "")
        if match is None:
            raise Http404
        return Response({"code": match[0]})


class NudgeScanView(AuthenticatedView):
    def post(self, request: Request) -> Response:
        nudge = send_nudge(user=self.user, now=timezone.now())
        return Response({"nudges": [NudgeSerializer(nudge).data] if nudge else []})


class PlanView(AuthenticatedView):
    def post(self, request: Request) -> Response:
        self.user.subscriptions.all().delete()
        Profile.objects.filter(user=self.user).update(**self.validate_body(PlanChangeSerializer))
        publish_event(self.user.id, "profile")
        publish_event(self.user.id, "usage")
        return Response(status=status.HTTP_204_NO_CONTENT)


class UsageView(AuthenticatedView):
    def post(self, request: Request) -> Response:
        usage = get_current_usage(self.user)
        usage.flash_messages = self.validate_body(UsageChangeSerializer)["flash_messages"]
        usage.save()
        publish_event(self.user.id, "usage")
        return Response(status=status.HTTP_204_NO_CONTENT)
