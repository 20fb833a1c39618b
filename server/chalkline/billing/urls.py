from django.urls import path

from chalkline.billing import views

urlpatterns = [
    path("usage", views.UsageView.as_view()),
    path("plans", views.SubscriptionPlanListView.as_view()),
    path("plans/current", views.CurrentPlanView.as_view()),
    path("promo-codes/lookup", views.PromoCodeLookupView.as_view()),
    path("checkout-links", views.CheckoutLinkView.as_view()),
    path("payment-events", views.PaymentEventView.as_view()),
]
