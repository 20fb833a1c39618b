from django.urls import path

from chalkline.import_export import views

urlpatterns = [
    path("export", views.ExportView.as_view()),
    path("imports", views.ImportListView.as_view()),
    path("imports/<uuid:import_id>", views.ImportDetailView.as_view()),
    path("imports/<uuid:import_id>/commit", views.ImportCommitView.as_view()),
    path("imports/<uuid:import_id>/skipped-rows", views.SkippedRowListView.as_view()),
    path("imports/<uuid:import_id>/undo", views.ImportUndoView.as_view()),
]
