from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.authentication import BearerAuthentication
from chalkline.accounts.login_codes import redeem_login_code, send_login_code
from chalkline.accounts.models import DeviceSession, User
from chalkline.accounts.serializers import (
    IdentityProviderSerializer,
    IdTokenSerializer,
    LoginCodeSerializer,
    LoginEmailSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from chalkline.accounts.services import sign_in
from chalkline.accounts.sessions import refresh_session
from chalkline.accounts.social import list_identity_providers, sign_in_with_id_token
from chalkline.core.serializers import build_page_serializer
from chalkline.core.views import ApiView, build_page_response


class AuthenticatedView(ApiView):
    @property
    def user(self) -> User:
        # The default permission class has already refused an anonymous request.
        return cast(User, self.request.user)

    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)


class PublicView(ApiView):
    authentication_classes = ()
    permission_classes = ()

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns the 401 of `AuthenticationFailed` into a 403.
        return BearerAuthentication.keyword


class LoginCodeView(PublicView):
    @extend_schema(
        operation_id="request_login_code",
        tags=["auth"],
        request=LoginEmailSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(LoginEmailSerializer)
        # Uvicorn sets REMOTE_ADDR from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
        send_login_code(email=body["email"], ip_address=request.META.get("REMOTE_ADDR", ""))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyLoginCodeView(PublicView):
    @extend_schema(
        operation_id="verify_login_code",
        tags=["auth"],
        request=LoginCodeSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(LoginCodeSerializer)
        redeem_login_code(email=body["email"], code=body["code"])
        return Response(TokenPairSerializer(sign_in(verified_email=body["email"])).data)


class IdentityProviderListView(PublicView):
    @extend_schema(
        operation_id="list_identity_providers",
        tags=["identityProviders"],
        responses=build_page_serializer(IdentityProviderSerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(IdentityProviderSerializer, list_identity_providers())


class VerifyIdTokenView(PublicView):
    @extend_schema(
        operation_id="verify_id_token",
        tags=["auth"],
        request=IdTokenSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = sign_in_with_id_token(request, **self.validate_body(IdTokenSerializer))
        return Response(TokenPairSerializer(tokens).data)


class RefreshTokensView(PublicView):
    @extend_schema(
        operation_id="refresh_tokens",
        tags=["auth"],
        request=RefreshTokenSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(RefreshTokenSerializer)
        return Response(TokenPairSerializer(refresh_session(body["refresh_token"])).data)


class SignOutView(AuthenticatedView):
    @extend_schema(operation_id="sign_out", tags=["auth"], request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        self.device_session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
