"""Requests that the task, reminder and agenda tests share."""


def post_task(client, actor, opportunity_id, **values):
    body = {"title": "Enviar proposta readequada"} | values
    return client.post(f"/opportunities/{opportunity_id}/tasks", json=body, headers=actor.headers)


def add_task(client, actor, opportunity_id, **values):
    response = post_task(client, actor, opportunity_id, **values)
    assert response.status_code == 201, response.text
    return response.json()


def patch_task(client, actor, task, **changes):
    return client.patch(f"/tasks/{task['id']}", json=changes, headers=actor.headers)


def delete_task(client, actor, task):
    return client.delete(f"/tasks/{task['id']}", headers=actor.headers)


def list_tasks(client, actor, opportunity_id):
    return client.get(f"/opportunities/{opportunity_id}", headers=actor.headers).json()["tasks"]
