from django.urls import path, re_path

from chalkline.catalog import views

urlpatterns = [
    path("foods", views.FoodSearchView.as_view()),
    re_path(r"^foods/(?P<barcode>[0-9]{1,14})$", views.ProductView.as_view()),
    path("exercises", views.ExerciseListView.as_view()),
]
