from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chalkline.accounts.serializers import ProfileChangesSerializer, ProfileSerializer
from chalkline.accounts.views import AuthenticatedView
from chalkline.core.tasks import enqueue_task
from chalkline.workflows.account_deletion import close_account
from chalkline.workflows.exercises import rename_exercise
from chalkline.workflows.profile import update_profile
from chalkline.workflows.serializers import ExerciseRenameSerializer, RenamedExerciseSerializer
from chalkline.workflows.tasks import erase_closed_account


class AccountView(AuthenticatedView):
    @extend_schema(operation_id="delete_account", tags=["auth"], responses={204: None})
    def delete(self, request: Request) -> Response:
        """Sign out every device now, and erase the account in the background."""
        close_account(self.user)
        enqueue_task(erase_closed_account, self.user.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema(tags=["profile"], responses=ProfileSerializer)
class ProfileView(AuthenticatedView):
    @extend_schema(operation_id="get_profile")
    def get(self, request: Request) -> Response:
        """Return the profile, or 404 before onboarding."""
        if not self.user.profile.is_onboarded:
            raise Http404
        return Response(ProfileSerializer(self.user.profile).data)

    @extend_schema(operation_id="update_profile", request=ProfileChangesSerializer)
    def put(self, request: Request) -> Response:
        """Change the given fields. The first call completes onboarding."""
        changes = self.validate_body(ProfileChangesSerializer)
        return Response(ProfileSerializer(update_profile(user=self.user, changes=changes)).data)

    @extend_schema(operation_id="patch_profile", request=ProfileChangesSerializer)
    def patch(self, request: Request) -> Response:
        """The same as PUT."""
        return self.put(request)


class ExerciseRenameView(AuthenticatedView):
    @extend_schema(
        operation_id="rename_exercise",
        tags=["records"],
        request=ExerciseRenameSerializer,
        responses=RenamedExerciseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Rename an exercise, or merge it into the one that already has the new name."""
        result = rename_exercise(user=self.user, **self.validate_body(ExerciseRenameSerializer))
        return Response(RenamedExerciseSerializer(result).data)
