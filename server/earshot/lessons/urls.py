from django.urls import path

from earshot.lessons.views import books

urlpatterns = [
    path("audiobooks", books.AudiobookListView.as_view(), name="audiobooks"),
    path("chapters/<path:id>", books.ChapterView.as_view(), name="chapter"),
]
