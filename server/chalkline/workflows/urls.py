from django.urls import path

from chalkline.workflows import views

urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("profile", views.ProfileView.as_view()),
    path("exercises/rename", views.ExerciseRenameView.as_view()),
]
