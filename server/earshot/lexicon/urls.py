from django.urls import path

from earshot.lexicon import views

urlpatterns = [
    # `path`, because a term may hold a slash: AC/DC.
    path("pronunciation/<str:lang>/<path:word>", views.PronunciationView.as_view()),
    path("pronunciations", views.PronunciationBatchView.as_view()),
    path("suggestions", views.SuggestionsView.as_view()),
    path("word-of-the-day", views.WordOfTheDayView.as_view()),
    path("common-words", views.CommonWordsView.as_view()),
]
