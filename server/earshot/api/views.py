from django.db import connection
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from earshot.api.serializers import CamelCaseSerializer


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(APIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    @method_decorator(never_cache)
    def get(self, request: Request) -> Response:
        """Answers 200 when the database does."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
