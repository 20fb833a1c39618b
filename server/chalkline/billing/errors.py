from rest_framework import status

from chalkline.core.errors import ApiError


class InvalidPromoCodeError(ApiError):
    code = "invalid_promo_code"
    message = "Code not valid"


class PlanNotForSaleError(ApiError):
    code = "plan_not_for_sale"
    message = "This plan isn’t on sale at the moment."


class AlreadySubscribedError(ApiError):
    code = "already_subscribed"
    message = "You already have a subscription. You can change it here."


class SubscriptionEndedError(ApiError):
    code = "subscription_ended"
    message = "That subscription has ended."


class PaymentProviderError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "payments_unavailable"
    message = "Payments aren’t available right now, so your plan hasn’t changed."


class InvalidPaymentEventError(ApiError):
    code = "invalid_payment_event"
    message = "The event’s signature is not valid."


class UpgradeRequiredError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "upgrade_required"
    message = "Upgrade your plan to use this."


class DailyLimitReachedError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "daily_limit_reached"
    message = "Daily limit reached — resets at midnight or upgrade"


class UploadLimitReachedError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "upload_limit_reached"
    message = "Daily upload allowance reached — resets at midnight or upgrade"


class PromoAttemptLimitReachedError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many codes were tried. Try again tomorrow."
