import os
from pathlib import Path

import pytest
from hypothesis import settings as hypothesis_settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path_factory):
    """Give each test empty media storage on disk, whatever the environment configures."""
    settings.MEDIA_ROOT = tmp_path_factory.mktemp("media")
    settings.STORAGES = {
        "default": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"allow_overwrite": True},
        }
    }
    return settings.MEDIA_ROOT


@pytest.fixture(scope="session")
def corpus_directory():
    """The directory of real recordings. Tests that request it are skipped without one."""
    directory = os.environ.get("EARSHOT_CORPUS_DIR")
    if not directory or not Path(directory).is_dir():
        pytest.skip("EARSHOT_CORPUS_DIR does not name a directory")
    return Path(directory)
