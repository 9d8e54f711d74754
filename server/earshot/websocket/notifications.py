from django.db import connection

NOTIFICATION_CHANNEL = "earshot_catalog_changed"


def notify_catalog_changed() -> None:
    """Tell every API process, when the current transaction commits, that the catalog changed."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, '')", [NOTIFICATION_CHANNEL])
