import re
from uuid import uuid4

from marquee.families.schemas import GUARDIAN_STATEMENT

PARENT_EMAIL = "ana@example.com"


def invite_parent(client, actor, profile, email=PARENT_EMAIL, **fields):
    body = {"id": str(uuid4()), "email": email} | fields
    url = f"/profiles/{profile.id}/parent-invitations"
    return client.post(url, json=body, headers=actor.headers)


def invite_student(client, actor, profile, email):
    body = {"id": str(uuid4()), "email": email}
    url = f"/profiles/{profile.id}/claim-invitations"
    return client.post(url, json=body, headers=actor.headers)


def accept_invitation(client, actor, invitation_id, **fields):
    body = {"guardianStatement": GUARDIAN_STATEMENT} | fields
    url = f"/family-invitations/{invitation_id}/accept"
    return client.post(url, json=body, headers=actor.headers)


def look_up_code(client, actor, code):
    return client.post("/family-invitations/lookup", json={"code": code}, headers=actor.headers)


def get_family(client, actor, profile):
    return client.get(f"/profiles/{profile.id}/family", headers=actor.headers).json()


def get_me(client, actor):
    return client.get("/me", headers=actor.headers).json()


def extract_code(email):
    return re.search(r"^\w{5}-\w{5}", email.text, re.MULTILINE).group()


def get_error(response):
    return response.status_code, response.json()["code"]
