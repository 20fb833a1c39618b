from django.contrib import admin
from django.http import HttpRequest

from chalkline.accounts.models import User
from chalkline.core.admin import ModelAdmin


@admin.register(User)
class UserAdmin(ModelAdmin):
    """Finds accounts. They are created by sign-in and erased by the deletion job."""

    list_display = ["email", "profile__plan", "is_active"]
    search_fields = ["email"]
    ordering = ["email"]
    fields = ["email", "is_active", "deletion_requested_at"]
    readonly_fields = ["email", "deletion_requested_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False
