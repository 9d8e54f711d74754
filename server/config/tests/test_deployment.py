import os
import subprocess
import sys

from django.core import checks

# HSTS and the redirect to HTTPS.
TLS_PROXY_WARNINGS = {"security.W004", "security.W008"}


def test_deploy_check_warns_only_of_what_the_tls_proxy_does(settings):
    settings.SECRET_KEY = "a-key-for-this-test-only-" * 3

    messages = checks.run_checks(include_deployment_checks=True)

    assert {message.id for message in messages if not message.is_silenced()} == TLS_PROXY_WARNINGS


def test_api_process_refuses_to_start_without_a_secret_key(settings):
    environment = {name: value for name, value in os.environ.items() if name != "DJANGO_SECRET_KEY"}

    result = subprocess.run(
        [sys.executable, "-c", "import config.api_settings"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert "Set the DJANGO_SECRET_KEY environment variable" in result.stderr
