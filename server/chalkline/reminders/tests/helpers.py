def post_reminder(api_client, rrule="FREQ=DAILY;BYHOUR=18;BYMINUTE=0", text="Stretch", **fields):
    return api_client.post("/api/v1/reminders", {"text": text, "rrule": rrule, **fields})


def list_reminders(api_client):
    return api_client.get("/api/v1/reminders").json()["results"]
