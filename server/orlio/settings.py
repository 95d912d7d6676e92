"""Server settings, read from environment variables. docs/configuration.md describes each one."""

from ipaddress import ip_network
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    PositiveInt,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

LOOPBACK_NETWORKS = (ip_network("127.0.0.1"), ip_network("::1"))

Port = Annotated[int, Field(ge=1, le=65_535)]


def _normalize_base_url(value: str) -> str:
    return str(HttpUrl(value)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]
"""An HTTP or HTTPS URL without a trailing slash."""


class Settings(BaseSettings):
    """Validated settings. Each field reads the environment variable of its name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: str = Field(repr=False)
    # A job holds one connection for its lock and needs another for its work.
    database_pool_size: int = Field(default=10, ge=2)
    redis_url: RedisDsn | None = Field(default=None, repr=False)

    waits_feed_url: BaseUrl | None = None
    waits_feed_api_key: SecretStr | None = None
    waits_credit_text: str = "Powered by ThemeParks.wiki"
    waits_credit_url: BaseUrl = "https://themeparks.wiki"
    fx_feed_url: BaseUrl | None = None

    llm_base_url: BaseUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_daily_request_limit: int = Field(default=5_000, ge=0)

    geo_country_header: str | None = None
    geoip_database_path: FilePath | None = None

    smtp_host: str | None = None
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: EmailStr | None = None
    smtp_to: EmailStr | None = None

    forwarded_allow_ips: Annotated[tuple[IPvAnyNetwork, ...], NoDecode] = LOOPBACK_NETWORKS
    new_installs_per_address_per_hour: PositiveInt = 3_000

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("database_url")
    @classmethod
    def _validate_database_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected a URL that starts with postgresql://")
        try:
            make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE") from None
        return value

    @field_validator("forwarded_allow_ips", mode="before")
    @classmethod
    def _split_networks(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value

    @model_validator(mode="after")
    def _validate_related_settings(self) -> Self:
        if (self.llm_base_url is None) != (self.llm_model is None):
            raise ValueError("LLM_BASE_URL and LLM_MODEL must be set together")
        if self.smtp_host and not (self.smtp_from and self.smtp_to):
            raise ValueError("SMTP_HOST requires SMTP_FROM and SMTP_TO")
        return self


def load_settings() -> Settings:
    """Read the settings, or exit with one line per invalid variable and none of their values."""
    try:
        return Settings()
    except ValidationError as error:
        lines = ["Invalid server settings (see docs/configuration.md):"]
        for problem in error.errors():
            prefix = f"{str(problem['loc'][0]).upper()}: " if problem["loc"] else ""
            lines.append(f"  {prefix}{problem['msg']}")
        raise SystemExit("\n".join(lines)) from None
