from datetime import UTC, datetime

from chalkline.coach.tests.answers.helpers import get_answer, get_reply
from chalkline.logbook.tests.builders import build_meal, create_entries


def test_snack_is_identified_by_time_size_or_name(api_client, user):
    afternoon = datetime(2027, 1, 7, 16, tzinfo=UTC)
    create_entries(
        user,
        build_meal(700, name="Lasagne", days_ago=1),
        build_meal(90, name="Apple", days_ago=1),
        build_meal(300, name="Snack", days_ago=1),
        build_meal(400, name="Flapjack", days_ago=1, occurred_at=afternoon),
    )

    answer = get_answer(api_client, "What snacks did I have yesterday?")

    assert "3 snacks yesterday" in answer
    assert "790 kcal" in answer


def test_snack_answer_states_its_definition(api_client, user):
    create_entries(user, build_meal(90, name="Apple"))

    assert "under 250 kcal" in get_reply(api_client, "What snacks did I have?")["closingText"]


def test_main_meal_is_no_snack(api_client, user):
    create_entries(user, build_meal(700))

    assert "no snack today" in get_answer(api_client, "What snacks did I have?")
