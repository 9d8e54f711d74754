from django.urls import path

from earshot.lessons.views import books, stories

urlpatterns = [
    path("stories", stories.StoryListView.as_view(), name="stories"),
    path("stories/<path:id>", stories.StoryView.as_view(), name="story"),
    path("audiobooks", books.AudiobookListView.as_view(), name="audiobooks"),
    path("chapters/<path:id>", books.ChapterView.as_view(), name="chapter"),
]
