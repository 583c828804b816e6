from uuid import uuid4

import pytest

from dev.demo.accounts import get_demo_user
from dev.demo.seed import seed_demo_data
from tests.factories import Actor


@pytest.fixture
def sign_in_as(factory, session):
    """Loads the demo data, which fills every feature's tables, and signs in as a demo account."""
    seed_demo_data()

    def create_demo_actor(name):
        user = get_demo_user(session, name)
        return Actor(user, factory.create_token(user))

    return create_demo_actor


@pytest.fixture
def request_export(client):
    def post_export(actor, **fields):
        return client.post("/exports", json={"id": str(uuid4())} | fields, headers=actor.headers)

    return post_export
