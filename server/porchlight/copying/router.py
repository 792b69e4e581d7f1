from fastapi import APIRouter

from porchlight.copying import service
from porchlight.copying.schemas import CopyRequest
from porchlight.dependencies import PROPERTY_PATH, Editor
from porchlight.guides.schemas import HostGuide

router = APIRouter(tags=["copying"])


@router.post(f"{PROPERTY_PATH}/copy")
def copy_content(body: CopyRequest, editor: Editor) -> HostGuide:
    """Copy sections and places, with their manual translations, from another of the host's
    properties. Wi-Fi credentials and uploaded photos are not copied.

    Without `replaceExisting`, the answer is `copy_would_replace` if this property has text in a
    chosen built-in section, a custom section of the same title, or one of the chosen places.

    If the source languages differ, each item's translation becomes its source text here. The
    answer is `copy_translation_unavailable` if that translation is missing, outdated or too long.
    """
    return editor.save_change(service.copy_content, body)
