from django.urls import path

from earshot.guides import views

urlpatterns = [
    path("guides", views.GuideListView.as_view(), name="guide-list"),
    path("guides/<slug:id>", views.GuideView.as_view(), name="guide"),
]
