def post_goal(api_client, metric="protein_g", target=160, direction="atLeast", **fields):
    body = {"metric": metric, "target": target, "direction": direction, "period": "day"} | fields
    return api_client.post("/api/v1/goals", body)
