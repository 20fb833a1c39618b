from django.urls import path

from chalkline.logbook import views

urlpatterns = [
    path("entries", views.EntryPullView.as_view()),
    path("entries/sync", views.EntrySyncView.as_view()),
    path("records", views.PersonalRecordListView.as_view()),
    path("custom-metrics", views.CustomMetricListView.as_view()),
]
