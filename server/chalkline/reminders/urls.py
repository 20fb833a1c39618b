from django.urls import path

from chalkline.reminders import views

urlpatterns = [
    path("reminders", views.ReminderListView.as_view()),
    path("reminders/<uuid:id>", views.ReminderView.as_view()),
]
