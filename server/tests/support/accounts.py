from datetime import date

import httpx

from crewslate.administration import set_plan

OWNER_EMAIL = "owner@example.com"
PASSWORD = "correct horse"


class SessionAuth(httpx.Auth):
    """Refreshes once after a 401, as the app does, so that a test can advance the clock."""

    requires_response_body = True

    def __init__(self, session):
        self.session = session

    def auth_flow(self, request):
        request.headers.update(build_bearer_header(self.session["accessToken"]))
        response = yield request
        if response.status_code != 401:
            return
        refresh_payload = {"refreshToken": self.session["refreshToken"]}
        refresh_response = yield httpx.Request("POST", request.url.join("/auth/refresh"), json=refresh_payload)
        if refresh_response.is_success:
            self.session = refresh_response.json()
            request.headers.update(build_bearer_header(self.session["accessToken"]))
            yield request


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def build_registration_payload(**overrides):
    return {
        "email": OWNER_EMAIL,
        "password": PASSWORD,
        "businessName": "Lindner Elektro",
        "timeZone": "Europe/Berlin",
        "countryCode": "DE",
    } | overrides


async def register_owner(client, email):
    response = await client.post("/auth/register", json=build_registration_payload(email=email))
    client.auth = SessionAuth(response.raise_for_status().json())
    return client


async def log_in_client(client, email=OWNER_EMAIL, password=PASSWORD):
    response = await client.post("/auth/login", json={"email": email, "password": password})
    client.auth = SessionAuth(response.raise_for_status().json())
    return client


async def grant_pro_plan(adapters, owner_email):
    await set_plan(adapters, owner_email, date(2099, 12, 31))
