from fastapi import APIRouter
from pydantic import Field

from dev.fake_translator import FailureKind, FakeTranslator
from porchlight.languages import Language
from porchlight.schemas import RequestSchema


class TranslatorBehavior(RequestSchema):
    """An omitted field returns to its default, so an empty body resets the translator."""

    delay_seconds: float = Field(default=0, ge=0)
    failure: FailureKind | None = None
    failing_langs: list[Language] = Field(default_factory=lambda: list(Language))
    failing_substring: str = ""


def create_translator_control_router(translator: FakeTranslator) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/translator")
    def set_translator_behavior(behavior: TranslatorBehavior) -> TranslatorBehavior:
        for name, value in behavior:
            setattr(translator, name, value)
        return behavior

    return router
