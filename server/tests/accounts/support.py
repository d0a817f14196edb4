import re

from dev.fakes.identity_provider import create_id_token
from dev.fakes.mailbox import sent_messages

PROFILE = {
    "fullName": "Noora Al-Kuwari",
    "idType": "personal",
    "idNumber": "29063400123",
    "mobile": "33123456",
    "email": "noora@example.com",
}


async def create_sign_in_request(client, email="user@example.com", **claim_overrides):
    nonce = (await client.post("/auth/nonce")).json()["nonce"]
    id_token = create_id_token("google", email, nonce, **claim_overrides)
    return {"provider": "google", "idToken": id_token, "nonce": nonce, "language": "en"}


async def sign_in_user(client, **claim_overrides):
    return await client.post("/auth/session", json=await create_sign_in_request(client, **claim_overrides))


async def update_profile(client, **overrides):
    return await client.put("/me/profile", json=PROFILE | overrides)


async def request_code(client):
    (await client.post("/me/mobile/code")).raise_for_status()
    return re.search("[0-9]{6}", sent_messages[-1].text)[0]


async def verify_code(client, code):
    return await client.post("/me/mobile/verify", json={"code": code})
