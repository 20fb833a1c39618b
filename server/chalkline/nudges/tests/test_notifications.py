import pytest

from chalkline.accounts.tests.builders import create_api_client, set_profile
from chalkline.analytics.tests.helpers import post_goal
from chalkline.logbook.tests.builders import build_meal, build_workout, create_entries
from chalkline.nudges import tasks
from chalkline.nudges.adaptive.progress import ReminderProgress
from chalkline.nudges.tests.builders import create_plateau
from chalkline.reminders.tests.helpers import post_reminder
from dev.fakes.llm import FakeResponse, build_completion

STORED_TEXT = "Check your protein"
ADAPTED_TEXT = (
    "Check your protein. Protein today: 90 g of 160 g, 70 g left. "
    "You met that goal on 1 of the last 7 days."
)
LLM_TEXT = "Just 70 g of protein to go."


@pytest.fixture
def protein_reminder(api_client, user, monkeypatch):
    monkeypatch.setattr(tasks.generate_adaptive_text, "delay", tasks.generate_adaptive_text)
    post_goal(api_client, "protein_g", 160)
    create_entries(user, build_meal(protein_g=90), build_meal(protein_g=170, days_ago=1))
    post_reminder(api_client, "FREQ=DAILY;BYHOUR=15;BYMINUTE=30", STORED_TEXT, adaptive=True)


def get_notifications(api_client):
    return api_client.get("/api/v1/notifications").json()


def list_texts(api_client):
    return [item["text"] for item in get_notifications(api_client)["occurrences"]]


def test_earliest_60_occurrences_of_active_reminders_are_listed(api_client):
    post_reminder(api_client, "FREQ=DAILY;BYHOUR=7", "Morning")
    post_reminder(api_client, "FREQ=DAILY;BYHOUR=20", "Evening")
    post_reminder(api_client, "FREQ=HOURLY", "Paused", active=False)

    assert list_texts(api_client) == ["Evening", "Morning"] * 30


@pytest.mark.parametrize(("protein_g", "expected_day"), [(159, "08"), (160, "09")])
def test_met_goal_drops_only_the_occurrence_of_today(api_client, user, protein_g, expected_day):
    post_goal(api_client, "protein_g", 160)
    post_reminder(api_client, conditionMetricKey="protein_g")
    create_entries(user, build_meal(protein_g=protein_g))

    [first, *_] = get_notifications(api_client)["occurrences"]

    assert first["fireAt"] == f"2027-01-{expected_day}T18:00:00Z"


def test_reminder_with_no_goal_describes_the_week(api_client, user):
    post_reminder(api_client, text="Go to the gym", adaptive=True)
    create_entries(user, build_workout(days_ago=2))

    assert list_texts(api_client)[0] == "Go to the gym. You trained on 1 of the last 7 days."


@pytest.mark.usefixtures("protein_reminder")
class TestAdaptiveText:
    def test_only_the_occurrence_of_today_is_adapted(self, api_client):
        assert list_texts(api_client)[:2] == [ADAPTED_TEXT, STORED_TEXT]

    def test_stored_text_is_used_when_adapting_fails(self, api_client, monkeypatch):
        monkeypatch.delattr(ReminderProgress, "build_text")

        assert list_texts(api_client)[0] == STORED_TEXT

    @pytest.mark.parametrize(
        ("response", "expected"),
        [
            (build_completion(LLM_TEXT), LLM_TEXT),
            (build_completion("Just 25 g of protein to go."), ADAPTED_TEXT),
            (FakeResponse(status=400), ADAPTED_TEXT),
        ],
    )
    def test_llm_text_needs_the_right_figures(self, api_client, llm_server, response, expected):
        llm_server.queue_responses(response)

        tasks.enqueue_adaptive_texts()

        assert list_texts(api_client)[0] == expected

    def test_llm_text_is_dropped_when_the_figures_change(self, api_client, user, llm_server):
        llm_server.queue_responses(build_completion(LLM_TEXT))
        tasks.enqueue_adaptive_texts()

        create_entries(user, build_meal(protein_g=30))

        assert "40 g left" in list_texts(api_client)[0]

    @pytest.mark.parametrize(("has_consent", "expected_count"), [(True, 1), (False, 0)])
    def test_llm_is_asked_once_with_consent(self, user, llm_server, has_consent, expected_count):
        set_profile(user, llm_consent=has_consent)

        tasks.enqueue_adaptive_texts()
        tasks.enqueue_adaptive_texts()

        assert len(llm_server.request_bodies) == expected_count


def test_nudge_is_listed_only_for_phones_that_were_signed_in(api_client, other_api_client, user):
    create_plateau(user)
    api_client.post("/api/v1/dev/nudge-scan")

    clients = [api_client, create_api_client(user), other_api_client]

    assert [len(get_notifications(client)["nudges"]) for client in clients] == [1, 0, 0]
