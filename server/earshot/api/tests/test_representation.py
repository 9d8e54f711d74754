from dataclasses import dataclass

import pytest
from django.test import RequestFactory
from rest_framework import serializers

from earshot.api.fields import MediaUrlField
from earshot.api.serializers import CamelCaseSerializer


class FileSerializer(CamelCaseSerializer):
    file_url = MediaUrlField(source="name")


class AlbumSerializer(CamelCaseSerializer):
    cover_name = serializers.CharField(source="cover.name", allow_null=True)
    files = FileSerializer(many=True)


@dataclass
class File:
    name: str | None


@dataclass
class Album:
    cover: File
    files: list[File]


def serialize(serializer_class, instance, host="localhost"):
    request = RequestFactory(headers={"host": host}).get("/")
    return serializer_class(instance, context={"request": request}).data


@pytest.mark.parametrize(
    "album",
    [Album(File(None), [File("a.mp4")]), {"cover": {"name": None}, "files": [{"name": "a.mp4"}]}],
)
def test_dataclasses_and_mappings_give_the_same_body(album):
    assert serialize(AlbumSerializer, album) == {
        "coverName": None,
        "files": [{"fileUrl": "http://localhost/media/a.mp4"}],
    }


def test_media_urls_have_the_host_of_each_request():
    hosts = ["localhost", "127.0.0.1"]

    urls = [serialize(FileSerializer, File("a.mp4"), host)["fileUrl"] for host in hosts]

    assert urls == ["http://localhost/media/a.mp4", "http://127.0.0.1/media/a.mp4"]


def test_a_storage_name_is_percent_encoded():
    body = serialize(FileSerializer, File("año #1.mp4"))

    assert body["fileUrl"] == "http://localhost/media/a%C3%B1o%20%231.mp4"


def test_an_empty_storage_name_has_no_url():
    assert serialize(FileSerializer, File("")) == {"fileUrl": None}
