import pytest

from marquee.models.messaging import RequestStatus
from marquee.models.profiles import Visibility
from tests.messaging.api import MessagingApi


@pytest.fixture
def api(client):
    return MessagingApi(client)


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def parent(factory, student):
    return factory.create_parent(student.profile)


@pytest.fixture
def recruiter(factory):
    return factory.create_recruiter()


@pytest.fixture
def pending_request(factory, recruiter, student):
    return factory.create_request(recruiter, student.profile)


@pytest.fixture
def thread(factory, recruiter, student):
    return factory.create_request(recruiter, student.profile, RequestStatus.ACCEPTED)


@pytest.fixture
def create_visible_profile(factory):
    return lambda: factory.create_profile(visibility=Visibility.RECRUITERS)
