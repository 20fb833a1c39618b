from django.urls import path

from chalkline.dashboards import views

urlpatterns = [
    path("dashboards", views.DashboardListView.as_view()),
    path("dashboards/<uuid:id>", views.DashboardView.as_view()),
    path("dashboards/<uuid:id>/widgets", views.WidgetListView.as_view()),
]
