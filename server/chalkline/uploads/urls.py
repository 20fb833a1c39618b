from django.urls import path

from chalkline.uploads.views import UploadContentView, UploadListView

urlpatterns = [
    path("uploads", UploadListView.as_view()),
    path("uploads/<uuid:attachment_id>", UploadContentView.as_view()),
]
