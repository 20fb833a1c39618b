"""The production routes, and the development routes under `/api/v1/dev`."""

from django.urls import include, path

from config import urls as production_urls
from dev import views

dev_urlpatterns = [
    path("accounts", views.AccountView.as_view()),
    path("demo-session", views.DemoSessionView.as_view()),
    path("mail", views.MailView.as_view()),
    path("plan", views.PlanView.as_view()),
    path("usage", views.UsageView.as_view()),
]

urlpatterns = [path("api/v1/dev/", include(dev_urlpatterns)), *production_urls.urlpatterns]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
