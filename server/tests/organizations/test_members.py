from concurrent.futures import ThreadPoolExecutor

from tests.factories import create_actor


def change_role(client, actor, target, role):
    return client.patch(f"/members/{target.member_id}", json={"role": role}, headers=actor.headers)


def leave_organization(client, actor):
    return client.delete("/organization/membership", headers=actor.headers)


def test_role_change_applies_to_the_next_request(client, owner, analyst):
    change_role(client, owner, analyst, "owner")

    assert client.get("/members", headers=analyst.headers).status_code == 200


def test_removal_applies_to_the_next_request(client, owner, analyst):
    client.delete(f"/members/{analyst.member_id}", headers=owner.headers)

    response = client.get("/members/active", headers=analyst.headers)

    assert response.json()["code"] == "organization_not_found"


def test_only_owner_cannot_be_demoted(client, owner):
    assert change_role(client, owner, owner, "viewer").json()["code"] == "last_owner"


def test_invited_owner_does_not_let_the_only_owner_leave(client, owner):
    client.post(
        "/members", json={"email": "bia@example.com", "role": "owner"}, headers=owner.headers
    )

    assert leave_organization(client, owner).json()["code"] == "last_owner"


def test_viewer_can_leave(client, viewer):
    leave_organization(client, viewer)

    assert client.get("/organizations", headers=viewer.headers).json()["items"] == []


def test_one_of_two_owners_who_leave_at_once_stays(concurrent_client, session, settings, owner):
    owners = [owner, create_actor(session, settings, org_id=owner.org_id)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda actor: leave_organization(concurrent_client, actor), owners)

    assert sorted(response.status_code for response in responses) == [204, 409]
