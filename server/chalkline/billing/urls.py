from django.urls import path

from chalkline.billing import views

urlpatterns = [
    path("usage", views.UsageView.as_view()),
    path("plans", views.SubscriptionPlanListView.as_view()),
]
