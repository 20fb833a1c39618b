"""Probes for load balancers and orchestrators."""

from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.urls import path


def check_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


def check_readiness(request: HttpRequest) -> JsonResponse:
    """Check PostgreSQL only, because sign-in, sync and chat work with Redis down."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return JsonResponse({"status": "database_unavailable"}, status=503)
    return JsonResponse({"status": "ok"})


urlpatterns = [path("live", check_liveness), path("ready", check_readiness)]
