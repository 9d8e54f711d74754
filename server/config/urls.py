from django.urls import include, path

from earshot.api.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view(), name="health"),
    path("", include("earshot.clips.urls")),
    path("", include("earshot.lexicon.urls")),
    path("", include("earshot.lessons.urls")),
    path("", include("earshot.guides.urls")),
]

handler400 = "rest_framework.exceptions.bad_request"
handler404 = "earshot.api.errors.handle_unknown_path"
handler500 = "rest_framework.exceptions.server_error"
