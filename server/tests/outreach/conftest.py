import pytest

from marquee.models.outreach import Application
from marquee.models.profiles import Visibility


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def parent(factory, student):
    return factory.create_parent(student.profile)


@pytest.fixture
def application(factory, student):
    return factory.add_row(
        Application(profile_id=student.profile.id, school_name="Lakeview College")
    )


@pytest.fixture
def application_path(application):
    return f"/profiles/{application.profile_id}/applications/{application.id}"


@pytest.fixture
def share_url(client, student, parent, application_path):
    outreach = client.put(f"{application_path}/share-link", headers=student.headers).json()
    return outreach["applications"][0]["shareLink"]["url"]
