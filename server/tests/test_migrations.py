from alembic import command

from dev.database import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    # `check` raises when autogenerate finds a difference.
    assert command.check(create_alembic_config(database_url)) is None


def test_migrations_match_the_models_after_a_full_downgrade_and_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        assert command.check(config) is None
