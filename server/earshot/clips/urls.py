from django.urls import path

from earshot.clips import views

urlpatterns = [
    path("search", views.SearchView.as_view(), name="search"),
    path("completions", views.CompletionsView.as_view(), name="completions"),
    path("clips", views.ClipBatchView.as_view(), name="clip-batch"),
    path("clips/<slug:id>", views.ClipView.as_view(), name="clip"),
    path("dictionary", views.DictionaryView.as_view(), name="dictionary"),
]
