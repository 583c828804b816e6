"""The messaging routes as short calls, for any HTTP client."""

from uuid import uuid4


class MessagingApi:
    def __init__(self, client):
        self.client = client

    def create_request(self, recruiter, profile, message="Could we talk?", **fields):
        body = {"profileId": str(profile.id), "message": message} | fields
        return self.client.post("/requests", json=body, headers=recruiter.headers)

    def post_action(self, actor, request, action):
        return self.client.post(f"/requests/{request.id}/{action}", headers=actor.headers)

    def get_request(self, actor, request):
        return self.client.get(f"/requests/{request.id}", headers=actor.headers)

    def list_items(self, actor, path, **parameters):
        return self.client.get(path, params=parameters, headers=actor.headers).json()["items"]

    def send_message(self, actor, request, body="Hello", message_id=None):
        return self.client.post(
            f"/requests/{request.id}/messages",
            json={"id": str(message_id or uuid4()), "body": body},
            headers=actor.headers,
        )

    def list_messages(self, actor, request):
        return self.list_items(actor, f"/requests/{request.id}/messages")

    def mark_read(self, actor, request, sequence):
        return self.client.put(
            f"/requests/{request.id}/read", json={"sequence": sequence}, headers=actor.headers
        )

    def get_summary(self, actor):
        return self.client.get("/inbox/summary", headers=actor.headers).json()

    def get_contact_status(self, recruiter, profile):
        return self.client.get(f"/profiles/{profile.id}/contact-status", headers=recruiter.headers)

    def block_recruiter(self, actor, profile, recruiter):
        path = f"/profiles/{profile.id}/blocks/{recruiter.user.id}"
        return self.client.put(path, headers=actor.headers)

    def unblock_recruiter(self, actor, profile, recruiter):
        path = f"/profiles/{profile.id}/blocks/{recruiter.user.id}"
        return self.client.delete(path, headers=actor.headers)


def get_error(response):
    return response.status_code, response.json()["code"]
