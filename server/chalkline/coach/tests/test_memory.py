from chalkline.coach.selectors import UserConstraints, get_user_constraints
from chalkline.coach.services.facts import MAX_FACT_COUNT, create_user_fact
from chalkline.coach.tests.helpers import send_message


def list_fact_texts(api_client):
    return [fact["text"] for fact in api_client.get("/api/v1/facts").json()["results"]]


def test_facts_from_chat_become_constraints(api_client, user):
    send_message(api_client, "My left shoulder is bad and I'm vegetarian. I only have dumbbells.")
    send_message(api_client, "I'm allergic to peanuts")

    assert get_user_constraints(user) == UserConstraints(
        injured_areas={"shoulder"},
        diets={"vegetarian"},
        avoided_foods={"peanuts"},
        equipment={"dumbbell"},
    )


def test_repeated_fact_is_stored_once(api_client):
    for _ in range(2):
        send_message(api_client, "I'm vegan")

    assert list_fact_texts(api_client) == ["I'm vegan"]


def test_complete_equipment_list_replaces_the_earlier_one(api_client, user):
    send_message(api_client, "I have a barbell")
    send_message(api_client, "I only have bands now")

    assert get_user_constraints(user).equipment == {"band"}


def test_retraction_forgets_only_that_fact(api_client):
    send_message(api_client, "My knee is bad. I'm vegan.")

    send_message(api_client, "My knee is fine now")

    assert list_fact_texts(api_client) == ["I'm vegan"]


def test_edited_fact_is_classified_again(api_client, user):
    fact = create_user_fact(user=user, text="I'm vegan")

    api_client.put(f"/api/v1/facts/{fact.id}", {"text": "I’m pescatarian"})

    assert get_user_constraints(user).diets == {"pescatarian"}


def test_only_its_owner_can_delete_a_fact(api_client, other_api_client, user):
    path = f"/api/v1/facts/{create_user_fact(user=user, text='I work nights').id}"

    statuses = [client.delete(path).status_code for client in (other_api_client, api_client)]

    assert (statuses, list_fact_texts(api_client)) == ([404, 204], [])


def test_fact_over_the_limit_is_refused(api_client, user):
    for number in range(MAX_FACT_COUNT):
        create_user_fact(user=user, text=f"Fact {number}")

    response = api_client.post("/api/v1/facts", {"text": "One more"})

    assert response.json()["code"] == "too_many_facts"
