from tests.factories import PASSWORD

EMAIL = "ana@example.com"


def sign_up(client, **values):
    body = {"name": "Ana", "email": EMAIL, "password": PASSWORD} | values
    return client.post("/auth/sign-up", json=body)


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['access_token']}"}


def get_account(client, tokens):
    return client.get("/me", headers=build_headers(tokens))
