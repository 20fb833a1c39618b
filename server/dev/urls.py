"""The production routes, and the development routes under `/api/v1/dev` and `/dev`."""

from django.urls import include, path
from django.views.generic import TemplateView

from config import urls as production_urls
from config.settings.billing import CHECKOUT_RETURN_URL
from dev import views
from dev.fakes.payments import show_payment_page

dev_urlpatterns = [
    path("accounts", views.AccountView.as_view()),
    path("demo-session", views.DemoSessionView.as_view()),
    path("id-token", views.IdTokenView.as_view()),
    path("mail", views.MailView.as_view()),
    path("nudge-scan", views.NudgeScanView.as_view()),
    path("plan", views.PlanView.as_view()),
    path("usage", views.UsageView.as_view()),
]

checkout_return_view = TemplateView.as_view(
    template_name="dev/checkout_return.html", extra_context={"app_url": CHECKOUT_RETURN_URL}
)

urlpatterns = [
    path("api/v1/dev/", include(dev_urlpatterns)),
    path("dev/checkout-return", checkout_return_view),
    path("dev/payment/<str:token>", show_payment_page, name="fake-payment"),
    *production_urls.urlpatterns,
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
