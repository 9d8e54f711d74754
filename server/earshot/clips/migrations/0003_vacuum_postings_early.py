from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("clips", "0002_remove_recording_checksum")]

    # A search skips the table only for pages that a vacuum has marked visible. By default, a
    # fifth of the table may be waiting for one.
    operations = [
        migrations.RunSQL(
            "ALTER TABLE clips_posting SET (autovacuum_vacuum_insert_scale_factor = 0.01)",
            "ALTER TABLE clips_posting RESET (autovacuum_vacuum_insert_scale_factor)",
        )
    ]
