import pytest

from marquee.models.profiles import Visibility


@pytest.fixture
def recruiter(factory):
    return factory.create_recruiter()


@pytest.fixture
def create_listed_profile(factory):
    def create_profile(name="Maya Torres", **columns):
        columns = {"visibility": Visibility.RECRUITERS} | columns
        return factory.create_profile(display_name=name, **columns)

    return create_profile


@pytest.fixture
def get_json(client, recruiter):
    def get_as_recruiter(path, **parameters):
        response = client.get(path, params=parameters, headers=recruiter.headers)
        assert response.status_code == 200, response.text
        return response.json()

    return get_as_recruiter


@pytest.fixture
def list_names(get_json):
    def list_card_names(path, **parameters):
        return [card["displayName"] for card in get_json(path, **parameters)["items"]]

    return list_card_names


@pytest.fixture
def save_profile(client, recruiter):
    def save_as_recruiter(profile, **change):
        return client.put(f"/saved-profiles/{profile.id}", json=change, headers=recruiter.headers)

    return save_as_recruiter


@pytest.fixture
def visit_profile(client, recruiter):
    def visit_as_recruiter(profile):
        return client.post(f"/profiles/{profile.id}/visits", headers=recruiter.headers)

    return visit_as_recruiter
