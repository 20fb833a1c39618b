"""The account document of an archive: all that a user owns, except entries and messages."""

from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.accounts.serializers import ProfileSerializer
from chalkline.catalog.models import UserFood
from chalkline.coach.notes.exercise_aliases import get_exercise_aliases
from chalkline.core.serializers import convert_to_camel_case
from chalkline.import_export.archive.collections import COLLECTIONS
from chalkline.import_export.archive.layout import ARCHIVE_VERSION
from chalkline.import_export.types import JsonObject
from chalkline.logbook.selectors import list_custom_metrics, list_personal_records
from chalkline.logbook.serializers.custom_metrics import CustomMetricSerializer
from chalkline.logbook.serializers.records import PersonalRecordSerializer
from chalkline.training.serializers import WorkoutSessionSerializer

FOOD_FIELDS = [
    *("name", "barcode", "kcal100", "protein100", "carbs100", "fat100"),
    *("portion_quantity", "portion_unit", "portion_g"),
]
SUBSCRIPTION_FIELDS = ["plan", "period_ends_at", "is_renewing"]
IMPORT_FIELDS = ["file_name", "format", "status", "entry_count", "created_at"]


def build_account_document(user: User) -> JsonObject:
    sessions = user.workout_sessions.order_by("started_at")
    return {
        "format": "chalkline",
        "version": ARCHIVE_VERSION,
        "exportedAt": timezone.now(),
        "profile": ProfileSerializer(user.profile).data,
        **{name: collection.serialize_rows(user) for name, collection in COLLECTIONS.items()},
        "customMetrics": CustomMetricSerializer(list_custom_metrics(user), many=True).data,
        "personalRecords": PersonalRecordSerializer(list_personal_records(user), many=True).data,
        "workoutSessions": WorkoutSessionSerializer(sessions, many=True).data,
        "foods": serialize_values(UserFood.objects.filter(user=user), FOOD_FIELDS),
        "exerciseAliases": get_exercise_aliases(user),
        "nudges": serialize_values(user.nudges.all(), ["reason", "subjects", "sent_at"]),
        "subscriptions": serialize_values(user.subscriptions.all(), SUBSCRIPTION_FIELDS),
        "imports": serialize_values(user.import_jobs.all(), IMPORT_FIELDS),
    }


def serialize_values(rows: QuerySet[Any], fields: list[str]) -> list[JsonObject]:
    return [
        {convert_to_camel_case(name): value for name, value in row.items()}
        for row in rows.order_by("pk").values(*fields)
    ]
