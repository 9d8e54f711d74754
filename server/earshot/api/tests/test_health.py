import pytest


@pytest.mark.django_db
def test_health_answers_200_when_the_database_does(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_unknown_path_answers_404_as_json(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"detail": "Not found."})
