from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from chalkline.billing.models import Price, PromoCode, Subscription
from chalkline.billing.subscriptions import refresh_plan
from chalkline.core.admin import ModelAdmin


@admin.register(Price)
class PriceAdmin(ModelAdmin):
    list_display = ["plan", "amount", "currency"]


@admin.register(PromoCode)
class PromoCodeAdmin(ModelAdmin):
    list_display = ["code", "percent_off", "expires_at", "redemption_count", "max_redemptions"]
    readonly_fields = ["redemption_count"]
    search_fields = ["code"]


@admin.register(Subscription)
class SubscriptionAdmin(ModelAdmin):
    list_display = ["user", "plan", "period_ends_at", "is_renewing", "provider_reference"]
    list_filter = ["plan", "is_renewing"]
    search_fields = ["user__email", "provider_reference"]
    autocomplete_fields = ["user"]

    def get_readonly_fields(
        self, request: HttpRequest, obj: Subscription | None = None
    ) -> list[str]:
        return ["user", "is_renewing", "provider_reference"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        # The provider would go on charging. A past `period_ends_at` ends a subscription.
        return False

    def save_model(self, request: HttpRequest, obj: Subscription, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        refresh_plan(obj.user)
