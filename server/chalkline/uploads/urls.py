from django.urls import path

from chalkline.uploads import views

urlpatterns = [
    path("uploads", views.UploadListView.as_view()),
    path("uploads/<uuid:attachment_id>", views.UploadContentView.as_view()),
]
