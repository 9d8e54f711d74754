import json
import os
import runpy
from pathlib import Path

import pytest
from django.core.cache import cache
from django.core.files.storage import default_storage
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from earshot.lexicon.similar_words import clear_common_words_cache

PUBLIC_READ_POLICY = {
    "Statement": [
        {
            "Effect": "Allow",
            "Principal": "*",
            "Action": "s3:GetObject",
            "Resource": "arn:aws:s3:::earshot-test/*",
        }
    ],
    "Version": "2012-10-17",
}

# `deadline` and `too_slow` measure wall time, so they fail on a loaded machine.
hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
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


@pytest.fixture(autouse=True)
def _clear_caches():
    cache.clear()
    clear_common_words_cache()


@pytest.fixture(scope="session")
def corpus_directory():
    """The directory of real recordings. Tests that request it are skipped without one."""
    directory = os.environ.get("EARSHOT_CORPUS_DIR")
    if not directory or not Path(directory).is_dir():
        pytest.skip("EARSHOT_CORPUS_DIR does not name a directory")
    return Path(directory)


@pytest.fixture(scope="session")
def s3_endpoint_url():
    # Imported here because it takes a second, and few tests need it.
    from moto.server import ThreadedMotoServer

    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_storage(media_root, s3_endpoint_url, settings, monkeypatch):
    """Switch the default storage to an empty bucket of moto's server on loopback."""
    environment = {
        "S3_BUCKET": "earshot-test",
        "S3_ENDPOINT_URL": s3_endpoint_url,
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "dummy",
        "S3_SECRET_ACCESS_KEY": "dummy",
        "S3_PUBLIC_URL": "",
        "AWS_EC2_METADATA_DISABLED": "true",
        "NO_PROXY": "127.0.0.1",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    settings.STORAGES = runpy.run_path(settings.BASE_DIR / "config/settings.py")["STORAGES"]
    default_storage.bucket.create()
    default_storage.bucket.Policy().put(Policy=json.dumps(PUBLIC_READ_POLICY))
    yield default_storage
    default_storage.bucket.objects.all().delete()
