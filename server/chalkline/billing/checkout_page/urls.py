from django.urls import path

from chalkline.billing.checkout_page import views

app_name = "checkout"

urlpatterns = [
    path("", views.show_page, name="page"),
    path("link/<str:token>", views.open_link, name="link"),
    path("order", views.submit_order, name="order"),
    path("result/<uuid:checkout_id>", views.show_result, name="result"),
    path("change", views.submit_plan_change, name="change"),
    path("cancel/<int:subscription_id>", views.submit_renewal, {"is_renewing": False}, "cancel"),
    path("resume/<int:subscription_id>", views.submit_renewal, {"is_renewing": True}, "resume"),
]
