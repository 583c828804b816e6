from uuid import uuid4

from marquee.models.media import MediaItem, MediaKind, MediaStatus


def get_profile(client, actor, profile=None):
    profile = profile or actor.profile
    return client.get(f"/profiles/{profile.id}", headers=actor.headers).json()


def get_view(client, actor, profile):
    return client.get(f"/profiles/{profile.id}/view", headers=actor.headers)


def save_section(client, actor, name, profile=None, **changes):
    """Sends the section's current content and version, overridden by `changes`."""
    url = f"/profiles/{(profile or actor.profile).id}/sections/{name}"
    section = client.get(url, headers=actor.headers).json()
    return client.patch(url, json=section | changes, headers=actor.headers)


def build_item(**fields):
    return {"id": str(uuid4()), **fields}


def build_stat(**fields):
    defaults = {"season": "Fall 2026", "label": "Goals", "value": "12", "featured": False}
    return build_item(**defaults | fields)


def build_event(**fields):
    defaults = {"title": "Showcase", "startsAt": "2027-03-01T17:00:00Z", "location": "Field 4"}
    return build_item(**defaults | fields)


def create_media(factory, profile, **columns):
    defaults = {
        "kind": MediaKind.VIDEO,
        "title": "Highlights",
        "storage_key": uuid4().hex,
        "size_bytes": 1024,
        "status": MediaStatus.READY,
    }
    return factory.add_row(MediaItem(profile_id=profile.id, **defaults | columns))
