def change_email(client, read_emails, actor, email):
    client.post("/me/email/start", json={"email": email}, headers=actor.headers)
    code = read_emails(email)[0].subject.split()[0]
    return client.post(
        "/me/email/verify", json={"email": email, "code": code}, headers=actor.headers
    )


def test_verified_address_becomes_the_accounts_email(client, factory, read_emails):
    response = change_email(client, read_emails, factory.create_student(), "new@example.com")

    assert response.json()["email"] == "new@example.com"


def test_old_address_is_told_of_the_change(client, factory, read_emails):
    student = factory.create_student()

    change_email(client, read_emails, student, "new@example.com")

    assert "changed" in read_emails(student.user.email)[0].subject


def test_address_of_another_account_is_refused(client, factory, read_emails):
    taken_email = factory.create_parent().user.email

    response = change_email(client, read_emails, factory.create_student(), taken_email)

    assert response.json()["code"] == "email_taken"


def test_verified_recruiter_cannot_change_their_name(client, factory):
    recruiter = factory.create_recruiter()

    response = client.patch("/me", json={"displayName": "Someone Else"}, headers=recruiter.headers)

    assert response.json()["code"] == "name_locked"


def test_unknown_time_zone_is_refused(client, factory):
    parent = factory.create_parent()

    response = client.patch("/me", json={"timeZone": "Mars/Base"}, headers=parent.headers)

    assert response.status_code == 422


def test_notification_toggles_are_saved(client, factory):
    student = factory.create_student()
    toggles = {
        "remindersEnabled": False,
        "messageEmailsEnabled": True,
        "requestEmailsEnabled": False,
    }

    client.patch("/me", json={"notificationSettings": toggles}, headers=student.headers)

    assert client.get("/me", headers=student.headers).json()["notificationSettings"] == toggles
