import pytest

from orlio.settings import load_settings


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://orlio:secret@db/orlio")


def test_production_refuses_to_start_without_a_database(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    with pytest.raises(SystemExit, match="DATABASE_URL: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://orlio:secret@db/orlio"),
        ("DATABASE_URL", "postgresql://orlio:secret@db:port/orlio"),
        ("REDIS_URL", "http://:secret@cache"),
        ("WAITS_FEED_URL", "feed.example/secret"),
        ("LLM_BASE_URL", "https://model.example/secret"),
        ("LLM_DAILY_REQUEST_LIMIT", "-1"),
        ("SMTP_HOST", "mail.example"),
        ("FORWARDED_ALLOW_IPS", "*"),
        ("GEOIP_DATABASE_PATH", "/missing/countries.mmdb"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings()

    assert "secret" not in str(error.value)


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("WAITS_FEED_URL", "")

    assert load_settings().waits_feed_url is None


def test_trailing_slash_of_a_base_url_is_dropped(monkeypatch):
    monkeypatch.setenv("WAITS_FEED_URL", "https://feed.example/v1/")

    assert load_settings().waits_feed_url == "https://feed.example/v1"


def test_trusted_proxies_are_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "10.0.0.0/8, 192.0.2.7")

    networks = load_settings().forwarded_allow_ips

    assert [str(network) for network in networks] == ["10.0.0.0/8", "192.0.2.7/32"]
