from django.utils.timezone import now

PLANS_URL = "/api/v1/workout-plans"
SESSIONS_URL = "/api/v1/workout-sessions"


def build_step(exercise="squat", **fields):
    return {"exercise": exercise, "sets": 3, "reps": 5, "load": 100, "restSec": 90} | fields


def create_plan(api_client, title="Legs", steps=None):
    response = api_client.post(PLANS_URL, {"title": title, "steps": steps or [build_step()]})
    assert response.status_code == 201, response.content
    return response.json()


def list_plans(api_client):
    return api_client.get(PLANS_URL).json()["results"]


def build_session(**fields):
    defaults = {
        "planId": None,
        "title": "Legs",
        "state": "active",
        "currentStep": 0,
        "currentSet": 0,
        "startedAt": now(),
        "endedAt": None,
        "updatedAt": now(),
    }
    return defaults | fields


def save_session(api_client, session_id, **fields):
    response = api_client.put(f"{SESSIONS_URL}/{session_id}", build_session(**fields))
    assert response.status_code == 200, response.content
    return response.json()


def list_sessions(api_client, **query):
    return api_client.get(SESSIONS_URL, query).json()["results"]
