from functools import cache

from fastapi import APIRouter

from marquee.catalog.disciplines import SuggestedStat, list_disciplines
from marquee.catalog.limits import LIMITS, Limits
from marquee.catalog.states import Region, State, list_regions, list_states
from marquee.core.schemas import ApiModel
from marquee.models.media import MediaKind
from marquee.models.profiles import Track

public_router = APIRouter(tags=["catalog"])


class CatalogDiscipline(ApiModel):
    code: str
    label: str
    track: Track
    icon: str
    positions: list[str]
    stats: list[SuggestedStat]
    primary_media_kind: MediaKind


class Catalog(ApiModel):
    disciplines: list[CatalogDiscipline]
    states: list[State]
    regions: list[Region]
    limits: Limits


@cache
def build_catalog() -> Catalog:
    return Catalog(
        disciplines=[
            CatalogDiscipline(
                code=discipline.code,
                label=discipline.label,
                track=discipline.track,
                icon=discipline.icon,
                positions=[position.label for position in discipline.positions],
                stats=discipline.stats,
                primary_media_kind=discipline.primary_media_kind,
            )
            for discipline in list_disciplines()
        ],
        states=list(list_states()),
        regions=list(list_regions()),
        limits=LIMITS,
    )


@public_router.get("/catalog")
async def get_catalog() -> Catalog:
    return build_catalog()
