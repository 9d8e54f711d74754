import pytest

pytestmark = pytest.mark.django_db

MEDIA_CONTENT = bytes(range(256)) * 8


@pytest.fixture
def media_path(server):
    (server.media_root / "clip.mp4").write_bytes(MEDIA_CONTENT)
    return "/media/clip.mp4"


def test_media_answers_range_requests(server, media_path):
    response = server.client.get(media_path, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, MEDIA_CONTENT[10:20])


def test_media_is_cached_forever_and_not_compressed(server, media_path):
    headers = server.client.get(media_path).headers

    assert "immutable" in headers["Cache-Control"]
    assert "Content-Encoding" not in headers


@pytest.mark.parametrize("name", ["missing.mp4", "", "%2E%2E/server.log", "a%00b", "a" * 300])
def test_media_path_that_names_no_stored_file_gets_404(server, name):
    assert server.client.get(f"/media/{name}").status_code == 404


@pytest.mark.parametrize("path", ["/health", "/search", "/media/clip.mp4", "/media/missing.mp4"])
def test_any_origin_may_read(server, media_path, path):
    response = server.client.get(path, headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_host_that_is_not_allowed_gets_400(server):
    assert server.client.get("/health", headers={"Host": "other.example"}).status_code == 400


def test_json_is_compressed(server):
    assert server.client.get("/dictionary").headers["Content-Encoding"] == "gzip"


def test_unchanged_response_is_revalidated_with_304(server):
    first_response = server.client.get("/dictionary")

    response = server.client.get(
        "/dictionary", headers={"If-None-Match": first_response.headers["ETag"]}
    )

    assert (response.status_code, response.headers["Cache-Control"]) == (304, "no-cache")


def test_health_is_never_cached(server):
    assert "no-store" in server.client.get("/health").headers["Cache-Control"]


def test_links_use_the_scheme_of_the_tls_proxy(server):
    response = server.client.get("/dictionary?page=2", headers={"X-Forwarded-Proto": "https"})

    assert response.json()["previous"].startswith("https://127.0.0.1")
