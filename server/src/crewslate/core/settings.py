"""Configuration, read from environment variables."""

from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    staff_login_domain: str = Field(pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)+$")
    upload_directory: Path = Path("uploads")
    min_app_version: str = Field(default="1.0.0", pattern=r"^\d+\.\d+\.\d+$")
    contact_email: str | None = None
    bcrypt_rounds: int = Field(default=12, ge=4)
    auth_attempt_limit_per_ip: int = Field(default=100, ge=1)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(problems)}") from None
