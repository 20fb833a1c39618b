"""A valid request for each operation that needs a token. A new route needs a line here."""

from datetime import timedelta

from django.utils import timezone

from chalkline.coach.tests.helpers import build_message
from chalkline.import_export.tests.helpers import build_strong_csv, build_strong_row
from chalkline.logbook.tests.builders import build_weight, serialize_entry
from chalkline.training.tests.builders import build_session, build_step
from chalkline.uploads.tests.builders import build_image
from config.tests.routes.operations import Sample
from config.tests.routes.sample_objects import BARCODE, GOAL, METRIC, REMINDER, WIDGET

DASHBOARD = {"title": "Cut", "widgets": [WIDGET]}
FACT = {"text": "I am vegetarian"}
PLAN = {"title": "Legs", "steps": [build_step()]}


def build_samples(ids):
    """Return the samples by operation ID. They refer to the objects in `ids`."""
    next_version = timezone.now() + timedelta(seconds=1)
    edited_entry = serialize_entry(build_weight(id=ids["entry"], updated_at=next_version))
    return {
        "addWidget": Sample([ids["dashboard"]], WIDGET | {"range": "90d"}),
        "commitImport": Sample([ids["import_preview"]]),
        "confirmCard": Sample([ids["confirmation_reply"], 0], {"optionIndex": 0}),
        "createCheckoutLink": Sample(),
        "createDashboard": Sample(data=DASHBOARD),
        "createGoal": Sample(data=GOAL),
        "createImport": Sample(file=build_strong_csv(build_strong_row())),
        "createReminder": Sample(data=REMINDER),
        "createUpload": Sample(data={"id": ids["attachment"], "kind": "image"}, file=build_image()),
        "createUserFact": Sample(data=FACT),
        "createWorkoutPlan": Sample(data=PLAN),
        "deleteAccount": Sample(),
        "deleteDashboard": Sample([ids["dashboard"]]),
        "deleteGoal": Sample([ids["goal"]]),
        "deleteReminder": Sample([ids["reminder"]]),
        "deleteUserFact": Sample([ids["fact"]]),
        "deleteWorkoutPlan": Sample([ids["plan"]]),
        "discardCard": Sample([ids["confirmation_reply"], 0]),
        "downloadExport": Sample(),
        "downloadUpload": Sample([ids["attachment"]]),
        "findPromoCode": Sample(data={"code": "TEST10"}),
        "getCapabilities": Sample(),
        "getChart": Sample(data=WIDGET),
        "getChatTurn": Sample([ids["message"]]),
        "getCurrentPlan": Sample(),
        "getDashboard": Sample([ids["dashboard"]]),
        "getExerciseHistory": Sample(data={"name": "bench press", "range": "30d"}),
        "getGoal": Sample([ids["goal"]]),
        "getImport": Sample([ids["import_preview"]]),
        "getNotifications": Sample(),
        "getProduct": Sample([BARCODE]),
        "getProfile": Sample(),
        "getRecordsOverview": Sample(),
        "getReminder": Sample([ids["reminder"]]),
        "getSpeech": Sample([ids["saved_reply"]]),
        "getUsage": Sample(),
        "getWorkoutPlan": Sample([ids["plan"]]),
        "listCustomMetrics": Sample(),
        "listDashboards": Sample(),
        "listExercises": Sample(),
        "listGoals": Sample(),
        "listImports": Sample(),
        "listMessages": Sample(),
        "listMetrics": Sample(),
        "listPersonalRecords": Sample(),
        "listReminders": Sample(),
        "listSkippedRows": Sample([ids["import_preview"]]),
        "listStarterPlans": Sample(),
        "listSubscriptionPlans": Sample(),
        "listUserFacts": Sample(),
        "listWorkoutPlans": Sample(),
        "listWorkoutSessions": Sample(),
        "patchProfile": Sample(data={"units": "lb"}),
        "pullEntries": Sample(),
        "renameExercise": Sample(data={"exercise": "bench press", "newName": "floor press"}),
        "replaceDashboard": Sample([ids["dashboard"]], DASHBOARD),
        "replaceGoal": Sample([ids["goal"]], GOAL),
        "replaceReminder": Sample([ids["reminder"]], REMINDER),
        "replaceWorkoutPlan": Sample([ids["plan"]], PLAN),
        "requestSpeech": Sample([ids["saved_reply"]]),
        "saveCustomMetric": Sample(data=METRIC | {"key": "first"}),
        "saveWorkoutSession": Sample([ids["session"]], build_session(planId=ids["plan"])),
        "searchFoods": Sample(data={"q": "granola"}),
        "sendAssistantMessage": Sample(data={"text": "What is my bench press record?"}),
        "sendMessage": Sample(data=build_message("squat 100x5", id=ids["message"])),
        "signOut": Sample(),
        "syncEntries": Sample(data={"entries": [edited_entry]}),
        "undoCard": Sample([ids["saved_reply"], 0]),
        "undoImport": Sample([ids["finished_import"]]),
        "updateDashboard": Sample([ids["dashboard"]], {"title": "Bulk"}),
        "updateGoal": Sample([ids["goal"]], {"active": False}),
        "updateImport": Sample([ids["import_preview"]], {"units": "lb"}),
        "updateProfile": Sample(data={"timezone": "Europe/Berlin"}),
        "updateReminder": Sample([ids["reminder"]], {"active": False}),
        "updateUserFact": Sample([ids["fact"]], FACT),
        "updateWorkoutPlan": Sample([ids["plan"]], PLAN),
    }
