import wave
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from earshot.ingest.jobs import process_pool
from earshot.ingest.tests.builders import SAMPLE_RATE_HZ


@pytest.fixture
def run_jobs_inline(db, monkeypatch):
    """Prepare jobs in threads, which saves starting a Python process for each test."""
    monkeypatch.setattr(process_pool, "_start_executor", lambda: ThreadPoolExecutor(1))


@pytest.fixture
def create_audio(tmp_path):
    """Return a function that writes two seconds of a tone to a WAV file in `tmp_path`."""

    def create(name, frequency_hz=440):
        path = tmp_path / name
        path.parent.mkdir(parents=True, exist_ok=True)
        times = np.arange(2 * SAMPLE_RATE_HZ) / SAMPLE_RATE_HZ
        with wave.open(str(path), "wb") as file:
            file.setparams((1, 2, SAMPLE_RATE_HZ, 0, "NONE", ""))
            file.writeframes((3000 * np.sin(2 * np.pi * frequency_hz * times)).astype("<i2"))
        return path

    return create


@pytest.fixture
def search(client):
    def get_hits(query, language="en"):
        return client.get("/search", {"q": query, "lang": language}).json()["results"]

    return get_hits
