from porchlight.settings import Settings


def build_settings(database_url, **overrides):
    """Set every field, so that the developer's environment has no effect."""
    defaults = {
        "secret_key": "test-secret-key-with-32-characters",
        "kiosk_directory": None,
        "bcrypt_rounds": 4,
        "rate_limit_multiplier": 1,
    }
    return Settings(database_url=database_url, **defaults | overrides)
