from django.urls import path

from chalkline.analytics.views import exercises, goals, metrics

urlpatterns = [
    path("metrics", metrics.MetricListView.as_view()),
    path("chart", metrics.ChartView.as_view()),
    path("goals", goals.GoalListView.as_view()),
    path("goals/<uuid:id>", goals.GoalView.as_view()),
    path("records/overview", exercises.RecordsOverviewView.as_view()),
    path("records/exercise", exercises.ExerciseHistoryView.as_view()),
]
