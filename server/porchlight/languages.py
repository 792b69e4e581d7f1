import re
from enum import StrEnum

LANGUAGE_RANGE = re.compile(
    r"(?P<language>[a-z]+)(?:-[a-z0-9]+)*(?:;q=(?P<quality>[01](?:\.[0-9]{0,3})?))?"
)


class Language(StrEnum):
    EN = "en"
    DE = "de"
    FR = "fr"
    ES = "es"
    IT = "it"
    NL = "nl"
    PT = "pt"


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language that an Accept-Language header prefers, or English."""
    best_language, best_quality = Language.EN, 0.0
    for language_range in accept_language.lower().replace(" ", "").split(","):
        match = LANGUAGE_RANGE.fullmatch(language_range)
        if match and match["language"] in list(Language):
            quality = float(match["quality"] or 1)
            if quality > best_quality:
                best_language, best_quality = Language(match["language"]), quality
    return best_language
