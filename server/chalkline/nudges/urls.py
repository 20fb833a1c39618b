from django.urls import path

from chalkline.nudges import views

urlpatterns = [path("notifications", views.NotificationsView.as_view())]
