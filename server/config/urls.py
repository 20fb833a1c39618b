from django.contrib import admin
from django.urls import include, path

api_urlpatterns = [
    path("", include("chalkline.accounts.urls")),
    path("", include("chalkline.billing.urls")),
    path("", include("chalkline.catalog.urls")),
    path("", include("chalkline.logbook.urls")),
    path("", include("chalkline.uploads.urls")),
    path("", include("chalkline.analytics.urls")),
    path("", include("chalkline.dashboards.urls")),
    path("", include("chalkline.reminders.urls")),
    path("", include("chalkline.training.urls")),
    path("", include("chalkline.coach.urls")),
    path("", include("chalkline.import_export.urls")),
    path("", include("chalkline.nudges.urls")),
    path("", include("chalkline.workflows.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("checkout/", include("chalkline.billing.checkout_page.urls")),
    path("health/", include("chalkline.core.health")),
    path("admin/", admin.site.urls),
]

handler400 = "chalkline.core.errors.render_bad_request"
handler404 = "chalkline.core.errors.render_not_found"
handler500 = "chalkline.core.errors.render_server_error"
