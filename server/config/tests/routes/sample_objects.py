"""One object of each kind that a user can own. Each holds a value from `PRIVATE_VALUES`."""

from uuid import uuid4

from chalkline.accounts.tests.builders import create_api_client
from chalkline.coach.tests.helpers import send_message
from chalkline.import_export.tests.helpers import (
    build_strong_csv,
    build_strong_row,
    import_file,
    preview_file,
)
from chalkline.logbook.payloads import MealData
from chalkline.logbook.tests import builders as entries
from chalkline.training.tests.builders import create_plan, save_session
from chalkline.uploads.tests.builders import build_image, upload_file

PRIVATE_TEXT = "zanzibar"
PRIVATE_NUMBER = 87.5
PRIVATE_VALUES = (PRIVATE_TEXT, str(PRIVATE_NUMBER))
BARCODE = "5000000000017"

GOAL = {"metric": "protein_g", "target": 150, "direction": "atLeast", "period": "day"}
METRIC = {"key": "focus", "label": "Focus", "unit": "", "aggregation": "avg"}
REMINDER = {"text": "Weigh in", "rrule": "FREQ=DAILY;BYHOUR=7;BYMINUTE=0"}
WIDGET = {"type": "line", "metricKeys": ["weight"], "range": "30d", "aggregation": "last"}


def create_sample_objects(user, name="first"):
    """Add the objects, and return their IDs by kind. Another `name` adds a second set."""
    api_client = create_api_client(user)
    title = f"{name} {PRIVATE_TEXT}"
    post_object(api_client, "custom-metrics", METRIC | {"key": name, "label": title})
    goal = GOAL | {"metric": f"e1rm:{title}", "target": PRIVATE_NUMBER}
    reminder = REMINDER | {"text": title, "conditionMetricKey": "weight"}
    plan = create_plan(api_client, title)
    return {
        "attachment": upload_file(api_client, "image", build_image()),
        "dashboard": post_object(api_client, "dashboards", {"title": title, "widgets": [WIDGET]}),
        "entry": create_sample_entries(user, title)[0].id,
        "fact": post_object(api_client, "facts", {"text": f"I train in {title}"}),
        "goal": post_object(api_client, "goals", goal),
        "plan": plan["id"],
        "reminder": post_object(api_client, "reminders", reminder),
        "session": save_session(api_client, uuid4(), title=title, planId=plan["id"])["id"],
        **create_sample_imports(api_client, title),
        **create_sample_messages(api_client),
    }


def post_object(api_client, path, body):
    response = api_client.post(f"/api/v1/{path}", body)
    assert response.status_code < 300, response.content
    return response.json().get("id")


def create_sample_entries(user, title):
    meal = MealData(name=f"Granola {title}", kcal=PRIVATE_NUMBER, barcode=BARCODE)
    return entries.create_entries(
        user,
        entries.build_weight(PRIVATE_NUMBER),
        entries.build_workout("bench press", load=PRIVATE_NUMBER),
        entries.build_workout(title),
        entries.build_entry("meal", meal=meal),
        entries.build_habit(title),
        entries.build_custom(title, PRIVATE_NUMBER),
    )


def create_sample_imports(api_client, title):
    content = build_strong_csv(build_strong_row(title), build_strong_row(title, date="unknown"))
    return {
        "import_preview": preview_file(api_client, content)["id"],
        "finished_import": import_file(api_client, content)["id"],
    }


def create_sample_messages(api_client):
    saved_turn = send_message(api_client, f"weight {PRIVATE_NUMBER} kg")
    implausible_turn = send_message(api_client, "weight 875 kg")
    return {
        "message": saved_turn["message"]["id"],
        "saved_reply": saved_turn["reply"]["id"],
        "confirmation_reply": implausible_turn["reply"]["id"],
    }
