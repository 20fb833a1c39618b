from uuid import uuid4

from rest_framework.test import APIClient

from chalkline.accounts.models import User
from chalkline.accounts.services import save_profile
from chalkline.accounts.sessions import start_session


def create_user(email=None, **profile_fields):
    """Return a new onboarded user, by default on the free plan, in kg and UTC."""
    user = User.objects.create_user(email or f"{uuid4().hex}@example.com")
    set_profile(user, **profile_fields)
    return user


def set_profile(user, **profile_fields):
    save_profile(user=user, changes=profile_fields)


def create_api_client(user):
    """Return a client that is signed in as `user`, on a new device session."""
    return build_bearer_client(start_session(user).access_token)


def build_bearer_client(access_token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client
