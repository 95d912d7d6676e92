import gc

from orlio.lifecycle import GC_YOUNG_GENERATION_THRESHOLD
from tests.support.servers import serve_app


def is_collectable(value):
    return any(tracked is value for tracked in gc.get_objects())


async def test_running_app_excludes_startup_objects_from_collections(app):
    async with serve_app(app):
        assert not is_collectable(app)


async def test_running_app_raises_the_collection_threshold(app):
    async with serve_app(app):
        assert gc.get_threshold()[0] == GC_YOUNG_GENERATION_THRESHOLD


async def test_shutdown_restores_the_garbage_collector(app):
    expected_thresholds = gc.get_threshold()

    async with serve_app(app):
        pass

    assert gc.get_threshold() == expected_thresholds
    assert is_collectable(app)
