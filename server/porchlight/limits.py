"""Size limits of the API. Lengths count Unicode code points unless the name says bytes."""

from pydantic.alias_generators import to_camel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
RESET_CODE_LENGTH = 8
PAIR_CODE_LENGTH = 6
MAX_DEVICE_NAME_LENGTH = 80
MAX_IDEMPOTENCY_KEY_LENGTH = 128
MAX_SEARCH_QUERY_LENGTH = 200

MAX_PROPERTY_NAME_LENGTH = 80
MAX_LOCALITY_LENGTH = 200

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 4000
MAX_RULE_COUNT = 50
MAX_RULE_LENGTH = 300
MAX_WIFI_SSID_BYTES = 32
MAX_WIFI_PASSWORD_LENGTH = 63

# A translation may be longer than a source text that is at its limit.
TRANSLATION_LENGTH_FACTOR = 2

MAX_PLACE_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_HOST_NOTE_LENGTH = 500
MAX_PROVIDER_ID_LENGTH = 200
MAX_ATTRIBUTION_LENGTH = 200
MAX_HOURS_RULE_COUNT = 20
MAX_HOURS_RULE_LENGTH = 255
MAX_PLACE_PHOTO_COUNT = 5
MAX_PHOTO_REF_LENGTH = 500
MAX_REVIEW_COUNT = 5
MAX_REVIEW_AUTHOR_LENGTH = 100
MAX_REVIEW_TEXT_LENGTH = 1000

MAX_CAPTION_LENGTH = 140
MAX_PHOTO_BYTES = 307_200
MAX_PHOTO_SIDE_PIXELS = 1920

MAX_OCCASION_MESSAGE_LENGTH = 1000

MAX_CUSTOM_SECTIONS_PER_PROPERTY = 50
MAX_PLACES_PER_PROPERTY = 200
MAX_OCCASIONS_PER_PROPERTY = 200
MAX_PHOTOS_PER_PROPERTY = 40
MAX_PROPERTIES_PER_HOST = 200
MAX_ORDERED_ID_COUNT = 1000
MAX_KNOWN_REVISION_COUNT = 1000
MAX_ETAG_LENGTH = 200
ITEM_REVISION_LENGTH = 16
MAX_REQUEST_BODY_BYTES = 1_048_576

# The range of an INTEGER column on PostgreSQL.
MAX_INTEGER = 2**31 - 1


def get_published_limits() -> dict[str, int]:
    """Return the limits that no request schema expresses, for `x-limits` in the OpenAPI file."""
    limits = {
        "pair_code_length": PAIR_CODE_LENGTH,
        "reset_code_length": RESET_CODE_LENGTH,
        "max_search_query_length": MAX_SEARCH_QUERY_LENGTH,
        "max_wifi_ssid_bytes": MAX_WIFI_SSID_BYTES,
        "max_photo_bytes": MAX_PHOTO_BYTES,
        "max_photo_side_pixels": MAX_PHOTO_SIDE_PIXELS,
        "max_custom_sections_per_property": MAX_CUSTOM_SECTIONS_PER_PROPERTY,
        "max_places_per_property": MAX_PLACES_PER_PROPERTY,
        "max_occasions_per_property": MAX_OCCASIONS_PER_PROPERTY,
        "max_photos_per_property": MAX_PHOTOS_PER_PROPERTY,
        "max_properties_per_host": MAX_PROPERTIES_PER_HOST,
        "max_request_body_bytes": MAX_REQUEST_BODY_BYTES,
    }
    return {to_camel(name): value for name, value in limits.items()}
