import re

import pytest

HEADER = "name,email,grad year,discipline,birth date,parent email,team"
LEE_ROW = "Lee Carter,lee@example.com,2029,tennis,2011-02-01,,Varsity"
CHILD_ROW = "Ana Peña,ana@example.com,2033,swimming,2015-03-09,rosa@example.com,"


@pytest.fixture
def leader(factory):
    return factory.create_leader()


@pytest.fixture
def import_rows(client, leader):
    def post_roster(*rows, actor=leader, **options):
        content = "\n".join([HEADER, *rows]).encode()
        return client.post(
            "/roster/import",
            headers=actor.headers,
            files={"file": ("roster.csv", content)},
            data=options,
        )

    return post_roster


@pytest.fixture
def list_invitations(client, leader):
    def get_items(**query):
        return client.get("/roster/invitations", headers=leader.headers, params=query).json()[
            "items"
        ]

    return get_items


@pytest.fixture
def read_code(read_emails):
    def read_latest_code(recipient):
        return re.search(r"/join/([\w-]+)", read_emails(recipient)[0].text)[1]

    return read_latest_code
