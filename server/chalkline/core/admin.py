from typing import TYPE_CHECKING, Any

from django.contrib import admin

# `ModelAdmin` is generic only in django-stubs, which production does not install.
if TYPE_CHECKING:
    ModelAdmin = admin.ModelAdmin[Any]
else:
    ModelAdmin = admin.ModelAdmin
