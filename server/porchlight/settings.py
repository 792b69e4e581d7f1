"""Configuration, read from environment variables with the prefix `PORCHLIGHT_`."""

from typing import Annotated

from pydantic import (
    AnyUrl,
    DirectoryPath,
    Field,
    HttpUrl,
    Secret,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "PORCHLIGHT_"
MIN_SECRET_KEY_LENGTH = 32

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class StartupError(Exception):
    """The operator has to change the configuration or the database before the server starts."""


class DatabaseSettings(BaseSettings):
    """All that a migration needs."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = Field(
        default="sqlite:///porchlight.sqlite3",
        pattern=r"^(sqlite:///.|postgres(ql(\+psycopg)?)?://)",
        repr=False,
    )


class Settings(DatabaseSettings):
    """What the API needs, whichever adapters it runs with."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    kiosk_directory: DirectoryPath | None = None
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    rate_limit_multiplier: int = Field(default=1, ge=1)


class ProductionSettings(Settings):
    translator_url: HttpUrl
    translator_api_key: SecretStr | None = None
    places_url: HttpUrl
    smtp_url: Secret[SmtpUrl]
    mail_from: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")


def load_production_settings() -> ProductionSettings:
    """Read the environment, or raise a `StartupError` that names every unusable setting."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"  {ENVIRONMENT_PREFIX}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise StartupError("\n".join(["Missing or invalid settings:", *problems])) from None
