"""Who may call each route. A new route must be added to one of these tables."""

from typing import NamedTuple

from marquee.families.schemas import GUARDIAN_STATEMENT

EDITORS = {"owner", "parent"}
FAMILY = EDITORS | {"view_only_parent"}
RECRUITERS = {"thread_recruiter", "verified_recruiter"}
VIEWERS = FAMILY | RECRUITERS | {"leader"}


class Rule(NamedTuple):
    allowed_callers: set[str]
    body: dict | None = None
    # Replaces the route's own path where a placeholder needs another value.
    path: str | None = None


PROFILE = "/profiles/{profile_id}"
APPLICATION = PROFILE + "/applications/{application_id}"
NEW_ROW = {"id": "{new_id}"}
OF_PROFILE = {"profileId": "{profile_id}"}
EMPTY_LIST_SECTION = {"version": 0, "items": []}
BASICS = {
    "version": 0,
    "displayName": "Maya",
    "track": "athlete",
    "discipline": "soccer",
    "positionOrFocus": [],
    "teamCategory": None,
    "gradYear": 2028,
    "schoolName": "",
    "city": "",
    "state": None,
}
SCHOOL = {
    "schoolName": "A",
    "status": "offer",
    "contactName": "",
    "contactEmail": None,
    "notes": "",
}
RECOMMENDATION = {
    "recommenderName": "Ms. Alvarez",
    "recommenderRole": "",
    "dueDate": None,
    "status": "requested",
    "applicationIds": [],
}

PROFILE_ROUTES = {
    f"GET {PROFILE}": Rule(FAMILY),
    f"DELETE {PROFILE}": Rule(EDITORS),
    f"GET {PROFILE}/view": Rule(VIEWERS),
    f"GET {PROFILE}/sections/{{name}}": Rule(FAMILY, path=f"{PROFILE}/sections/bio"),
    f"PATCH {PROFILE}/sections/basics": Rule(EDITORS, BASICS),
    f"PATCH {PROFILE}/sections/academics": Rule(
        EDITORS, {"version": 0, "gpa": 3, "testScores": []}
    ),
    f"PATCH {PROFILE}/sections/stats": Rule(EDITORS, EMPTY_LIST_SECTION),
    f"PATCH {PROFILE}/sections/credits": Rule(EDITORS, EMPTY_LIST_SECTION),
    f"PATCH {PROFILE}/sections/media": Rule(EDITORS, EMPTY_LIST_SECTION),
    f"PATCH {PROFILE}/sections/awards": Rule(EDITORS, EMPTY_LIST_SECTION),
    f"PATCH {PROFILE}/sections/schedule": Rule(EDITORS, EMPTY_LIST_SECTION),
    f"PATCH {PROFILE}/sections/bio": Rule(EDITORS, {"version": 0, "bio": "Hello"}),
    f"PUT {PROFILE}/visibility": Rule(EDITORS, {"visibility": "private"}),
    f"PUT {PROFILE}/birth-date": Rule({"parent"}, {"birthDate": "2010-05-05"}),
    "POST /exports": Rule(EDITORS, NEW_ROW | OF_PROFILE),
    "POST /reports": Rule(
        VIEWERS, NEW_ROW | {"targetType": "profile", "targetId": "{profile_id}", "reason": "Spam"}
    ),
    # Media
    "POST /media": Rule(EDITORS, OF_PROFILE | {"title": "Photo", "kind": "image"}),
    "GET /media/{media_id}": Rule(VIEWERS),
    "GET /media/{media_id}/stream": Rule(VIEWERS),
    "PATCH /media/{media_id}": Rule(EDITORS, {"title": "Photo"}),
    "DELETE /media/{media_id}": Rule(EDITORS),
    f"GET {PROFILE}/media": Rule(FAMILY),
    f"PUT {PROFILE}/media/order": Rule(EDITORS, {"mediaIds": ["{media_id}"]}),
    f"PUT {PROFILE}/photo": Rule(EDITORS, {"mediaId": "{media_id}"}),
    # Tracker
    "GET /tasks": Rule(FAMILY, path="/tasks?profileId={profile_id}"),
    "POST /tasks": Rule(EDITORS, OF_PROFILE | {"title": "Stretch"}),
    "PATCH /tasks/{task_id}": Rule(EDITORS, {"status": "done"}),
    "DELETE /tasks/{task_id}": Rule(EDITORS),
    # Discovery
    f"GET {PROFILE}/card": Rule(RECRUITERS),
    f"POST {PROFILE}/visits": Rule(RECRUITERS),
    "PUT /saved-profiles/{profile_id}": Rule(RECRUITERS, {"followed": True}),
    # Messaging
    "POST /requests": Rule({"verified_recruiter"}, OF_PROFILE | {"message": "Hello"}),
    "GET /requests/{request_id}": Rule(FAMILY | {"thread_recruiter"}),
    "POST /requests/{request_id}/accept": Rule(
        EDITORS, path="/requests/{pending_request_id}/accept"
    ),
    "POST /requests/{request_id}/decline": Rule(
        EDITORS, path="/requests/{pending_request_id}/decline"
    ),
    "POST /requests/{request_id}/end": Rule(EDITORS),
    "GET /requests/{request_id}/messages": Rule(FAMILY | {"thread_recruiter"}),
    "POST /requests/{request_id}/messages": Rule(EDITORS | {"thread_recruiter"}, {"body": "Hi"}),
    "PUT /requests/{request_id}/read": Rule(FAMILY | {"thread_recruiter"}, {"sequence": 0}),
    f"GET {PROFILE}/contact-status": Rule(RECRUITERS),
    f"GET {PROFILE}/blocks": Rule(FAMILY),
    f"PUT {PROFILE}/blocks/{{recruiter_id}}": Rule(EDITORS),
    f"DELETE {PROFILE}/blocks/{{recruiter_id}}": Rule(EDITORS),
    # Families
    f"GET {PROFILE}/family": Rule(FAMILY),
    f"POST {PROFILE}/parent-invitations": Rule(EDITORS, NEW_ROW | {"email": "dad@example.com"}),
    f"DELETE {PROFILE}/family-invitations/{{invitation_id}}": Rule(EDITORS),
    f"DELETE {PROFILE}/parents/{{link_id}}": Rule({"view_only_parent"}),
    # The scenario's student has an account and its invitation names nobody in the table.
    f"POST {PROFILE}/claim-invitations": Rule(set(), NEW_ROW | {"email": "maya@example.com"}),
    "POST /family-invitations/{invitation_id}/accept": Rule(
        set(), {"guardianStatement": GUARDIAN_STATEMENT}
    ),
    "POST /family-invitations/{invitation_id}/claim": Rule(set()),
    # Programs
    "GET /roster/students/{profile_id}": Rule({"leader"}),
    "PATCH /roster/students/{profile_id}": Rule({"leader"}, {"team": "U17"}),
    "DELETE /roster/students/{profile_id}": Rule({"leader"}),
    "POST /program-invitations/{invitation_id}/accept": Rule(
        {"owner"}, OF_PROFILE, "/program-invitations/{roster_invitation_id}/accept"
    ),
    f"GET {PROFILE}/programs": Rule(FAMILY),
    f"DELETE {PROFILE}/programs/{{organization_id}}": Rule(EDITORS),
    f"GET {PROFILE}/comments": Rule(FAMILY | {"leader"}),
    f"POST {PROFILE}/comments": Rule({"leader"}, {"body": "Well done"}),
    # Outreach
    f"GET {PROFILE}/outreach": Rule(FAMILY),
    f"PUT {APPLICATION}": Rule(EDITORS, SCHOOL),
    f"DELETE {APPLICATION}": Rule(EDITORS),
    f"POST {APPLICATION}/deadlines": Rule(
        EDITORS, NEW_ROW | {"title": "A", "dueDate": "2027-05-01"}
    ),
    f"PUT {APPLICATION}/share-link": Rule(EDITORS),
    f"DELETE {APPLICATION}/share-link": Rule(FAMILY),
    f"GET {APPLICATION}/introduction": Rule(FAMILY),
    f"PUT {PROFILE}/recommendations/{{recommendation_id}}": Rule(EDITORS, RECOMMENDATION),
    f"DELETE {PROFILE}/recommendations/{{recommendation_id}}": Rule(EDITORS),
    f"GET {PROFILE}/views": Rule(FAMILY),
    f"GET {PROFILE}/resume-link": Rule(FAMILY),
    f"GET {PROFILE}/resume": Rule(FAMILY),
}

LINK_HOLDER_ROUTES = ["GET /share/{token}", "GET /share/{token}/media/{media_id}"]

# Lists that name no profile in the request. Each maps to the callers whose list shows the profile.
LIST_ROUTES = {
    "GET /me": FAMILY,
    "GET /discover": RECRUITERS,
    "GET /threads": FAMILY | {"thread_recruiter"},
    "GET /requests": FAMILY | {"thread_recruiter"},
    "GET /roster": {"leader"},
}

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "GET /catalog",
    "GET /events",
    "POST /auth/start",
    "POST /auth/verify",
}

# These reach only the caller's own account or organization; their features' tests cover them.
ACCOUNT_ROUTES = {
    "POST /auth/signout",
    "PATCH /me",
    "DELETE /me",
    "POST /me/onboarding/student",
    "POST /me/onboarding/parent",
    "POST /me/onboarding/staff",
    "PUT /me/membership",
    "POST /me/email/start",
    "POST /me/email/verify",
    "PUT /me/device",
    "POST /me/digest/claim",
    "GET /exports",
    "GET /exports/{export_id}",
    "GET /exports/{export_id}/download",
    "GET /discover/count",
    "GET /saved-profiles",
    "GET /saved-profiles/update-count",
    "DELETE /saved-profiles/{profile_id}",
    "GET /saved-searches",
    "POST /saved-searches",
    "POST /saved-searches/{search_id}/views",
    "DELETE /saved-searches/{search_id}",
    "GET /inbox/summary",
    "POST /profiles",
    "GET /family-invitations",
    "POST /family-invitations/lookup",
    "DELETE /family-invitations/{invitation_id}",
    "POST /roster/import",
    "GET /roster/summary",
    "GET /roster/export",
    "GET /roster/template",
    "GET /roster/invitations",
    "PUT /roster/invitations/{invitation_id}",
    "DELETE /roster/invitations/{invitation_id}",
    "GET /roster/leaders",
    "POST /roster/leader-invitations",
    "DELETE /roster/leader-invitations/{invitation_id}",
    "GET /program-invitations",
    "POST /program-invitations/lookup",
    "POST /program-invitations/{invitation_id}/dismiss",
    "GET /leader-invitations",
    "POST /leader-invitations/{invitation_id}/accept",
}
