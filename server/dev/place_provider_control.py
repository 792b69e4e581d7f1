from fastapi import APIRouter, status
from pydantic import NonNegativeFloat

from dev.fake_place_provider import FakePlaceProvider
from porchlight.schemas import RequestSchema


class PlaceProviderBehavior(RequestSchema):
    delay_seconds: NonNegativeFloat = 0
    is_failing: bool = False
    failing_substring: str = ""


def create_place_provider_control_router(place_provider: FakePlaceProvider) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/place-provider", status_code=status.HTTP_204_NO_CONTENT)
    def set_place_provider_behavior(behavior: PlaceProviderBehavior) -> None:
        """Replace the whole behavior. An empty object restores the default."""
        place_provider.delay_seconds = behavior.delay_seconds
        place_provider.is_failing = behavior.is_failing
        place_provider.failing_substring = behavior.failing_substring

    return router
