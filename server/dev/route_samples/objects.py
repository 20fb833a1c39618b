"""One object of each kind that a user can own. Each holds a value from `PRIVATE_VALUES`."""

from collections.abc import Callable
from typing import Any
from uuid import uuid4

from chalkline.accounts.models import User
from chalkline.import_export.tasks import process_imports
from chalkline.logbook.payloads import EntryData, HabitData, MealData, MeasurementData, SetData
from chalkline.logbook.services import save_entries
from dev.route_samples import payloads
from dev.route_samples.payloads import Json, Sample, build_entry

PRIVATE_TEXT = "zanzibar"
PRIVATE_NUMBER = 87.5
PRIVATE_VALUES = (PRIVATE_TEXT, str(PRIVATE_NUMBER))

# Sends a sample to the operation with the given ID as the user, and returns the response's JSON.
JsonFetcher = Callable[[str, Sample], Any]


def create_sample_objects(user: User, fetch_json: JsonFetcher, name: str = "first") -> Json:
    """Add the objects, and return their IDs by kind. Another `name` adds a second set."""

    def create_object(operation_id: str, body: Json, **fields: Any) -> Any:
        return fetch_json(operation_id, Sample(data=body | fields)).get("id")

    title = f"{name} {PRIVATE_TEXT}"
    create_object("saveCustomMetric", payloads.METRIC, key=name, label=title)
    plan_id = create_object("createWorkoutPlan", payloads.PLAN, title=title)
    session = Sample([uuid4()], payloads.build_session(plan_id, title))
    goal = payloads.GOAL | {"metric": f"e1rm:{title}", "target": PRIVATE_NUMBER}
    reminder = payloads.REMINDER | {"text": title, "conditionMetricKey": "weight"}
    return {
        "attachment": fetch_json("createUpload", payloads.build_image_upload())["id"],
        "dashboard": create_object("createDashboard", payloads.DASHBOARD, title=title),
        "entry": save_entries(user=user, entries=build_sample_entries(title))[0].id,
        "fact": create_object("createUserFact", {"text": f"I train in {title}"}),
        "goal": create_object("createGoal", goal),
        "plan": plan_id,
        "reminder": create_object("createReminder", reminder),
        "session": fetch_json("saveWorkoutSession", session)["id"],
        **create_sample_imports(user, fetch_json, title),
        **create_sample_messages(fetch_json),
    }


def build_sample_entries(title: str) -> list[EntryData]:
    meal = MealData(name=f"Granola {title}", kcal=PRIVATE_NUMBER, barcode=payloads.BARCODE)
    return [
        payloads.build_weight(PRIVATE_NUMBER),
        build_entry("workout", sets=[SetData(exercise="bench press", load=PRIVATE_NUMBER, reps=5)]),
        build_entry("workout", sets=[SetData(exercise=title, load=100, reps=5)]),
        build_entry("meal", meal=meal),
        build_entry("habit", habit=HabitData(habit_key=title)),
        build_entry("custom", measurement=MeasurementData(metric_key=title, value=PRIVATE_NUMBER)),
    ]


def create_sample_imports(user: User, fetch_json: JsonFetcher, title: str) -> Json:
    upload = payloads.build_csv_upload(title)
    preview_id, finished_id = (fetch_json("createImport", upload)["id"] for _ in range(2))
    fetch_json("commitImport", Sample([finished_id]))
    process_imports(user.id)
    return {"import_preview": preview_id, "finished_import": finished_id}


def create_sample_messages(fetch_json: JsonFetcher) -> Json:
    # The coach asks to confirm an implausible weight.
    saved_turn, *implausible_turns = (
        fetch_json("sendMessage", Sample(data=payloads.build_message(f"weight {value} kg")))
        for value in (PRIVATE_NUMBER, 875, 875)
    )
    return {
        "message": saved_turn["message"]["id"],
        "saved_reply": saved_turn["reply"]["id"],
        "reply_to_discard": implausible_turns[0]["reply"]["id"],
        "reply_to_confirm": implausible_turns[1]["reply"]["id"],
    }
