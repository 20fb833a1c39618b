"""Builders of entries for tests. Each takes `day` or `days_ago`, and any `EntryData` field."""

from datetime import UTC, datetime, time, timedelta

from django.utils import timezone

from chalkline.logbook.payloads import EntryData, HabitData, MealData, MeasurementData, SetData
from chalkline.logbook.serializers.entries import EntrySerializer
from chalkline.logbook.services import save_entries


def build_entry(kind, *, day=None, days_ago=0, **fields):
    local_date = day or fields.get("local_date") or timezone.localdate() - timedelta(days=days_ago)
    defaults = {
        "local_date": local_date,
        "occurred_at": datetime.combine(local_date, time(12), UTC),
        "source": "manual",
    }
    return EntryData(kind=kind, **(defaults | fields))


def build_set(exercise="bench press", *, load=100, reps=5, **fields):
    return SetData(exercise=exercise, load=load, reps=reps, **fields)


def build_workout(
    exercise="bench press", *, load=100, reps=5, unit="kg", set_count=1, sets=None, **fields
):
    if sets is None:
        sets = [build_set(exercise, load=load, reps=reps, load_unit=unit)] * set_count
    return build_entry("workout", sets=sets, **fields)


def build_meal(kcal=500, *, name="Lunch", protein_g=30, carbs_g=50, fat_g=20, items=(), **fields):
    meal = MealData(
        name=name, kcal=kcal, protein_g=protein_g, carbs_g=carbs_g, fat_g=fat_g, items=list(items)
    )
    return build_entry("meal", meal=meal, **fields)


def build_weight(value=80, *, unit="kg", **fields):
    measurement = MeasurementData(metric_key="weight", value=value, unit=unit)
    return build_entry("weight", measurement=measurement, **fields)


def build_sleep(hours=8, *, unit="h", **fields):
    measurement = MeasurementData(metric_key="sleep_hours", value=hours, unit=unit)
    return build_entry("sleep", measurement=measurement, **fields)


def build_habit(key="stretch", *, done=True, **fields):
    return build_entry("habit", habit=HabitData(habit_key=key, done=done), **fields)


def build_custom(key="steps", value=8_000, *, unit="", aggregation=None, **fields):
    measurement = MeasurementData(metric_key=key, value=value, unit=unit, aggregation=aggregation)
    return build_entry("custom", measurement=measurement, **fields)


def create_entries(user, *entries):
    return save_entries(user=user, entries=entries)


def serialize_entry(entry):
    return dict(EntrySerializer(entry).data)


def sync_entries(api_client, *entries):
    """Push `entries`, given as values or as JSON, and return the response body."""
    items = [entry if isinstance(entry, dict) else serialize_entry(entry) for entry in entries]
    response = api_client.post("/api/v1/entries/sync", {"entries": items})
    assert response.status_code == 200, response.content
    return response.json()


def pull_entries(api_client, **query):
    response = api_client.get("/api/v1/entries", query)
    assert response.status_code == 200, response.content
    return response.json()
