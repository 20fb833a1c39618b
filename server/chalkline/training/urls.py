from django.urls import path

from chalkline.training import views

urlpatterns = [
    path("exercise-targets", views.ExerciseTargetsListView.as_view()),
    path("workout-plans", views.WorkoutPlanListView.as_view()),
    path("workout-plans/starters", views.StarterPlanListView.as_view()),
    path("workout-plans/<uuid:plan_id>", views.WorkoutPlanView.as_view()),
    path("workout-sessions", views.WorkoutSessionListView.as_view()),
    path("workout-sessions/<uuid:session_id>", views.WorkoutSessionView.as_view()),
]
