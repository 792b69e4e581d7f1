import subprocess
import sys
from contextlib import closing

import pytest

from tests.support.databases import create_empty_database
from tests.support.production_process import UVICORN_ARGUMENTS, ProductionProcess
from tests.support.server_process import SERVER_DIRECTORY, build_environment


def run_python(arguments, settings):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        capture_output=True,
        text=True,
        timeout=60,
    )


def read_startup_error(settings):
    result = run_python([*UVICORN_ARGUMENTS, "--port", "0"], settings)
    assert result.returncode != 0
    assert "Traceback" not in result.stderr
    return result.stderr


@pytest.fixture
def settings(tmp_path):
    """Valid settings with an empty database."""
    with create_empty_database(tmp_path) as url, closing(ProductionProcess(url)) as process:
        yield process.build_settings()


def test_production_names_each_missing_setting():
    message = read_startup_error({})

    for name in ("SECRET_KEY", "TRANSLATOR_URL", "PLACES_URL", "SMTP_URL", "MAIL_FROM"):
        assert f"PORCHLIGHT_{name}" in message


def test_production_names_invalid_settings_without_their_values(settings):
    invalid_settings = {
        "SECRET_KEY": "sardinha",
        "SMTP_URL": "imap://user:sardinha@127.0.0.1",
        "DATABASE_URL": "mysql://user:sardinha@127.0.0.1/porchlight",
    }

    message = read_startup_error(settings | invalid_settings)

    for name in invalid_settings:
        assert f"PORCHLIGHT_{name}" in message
    assert "sardinha" not in message


def test_production_refuses_an_outdated_schema(settings):
    assert "Run `alembic upgrade head`" in read_startup_error(settings)


def test_alembic_command_needs_only_the_database_url(settings):
    database_settings = {"DATABASE_URL": settings["DATABASE_URL"]}

    run_python(["-m", "alembic", "upgrade", "head"], database_settings).check_returncode()

    assert "(head)" in run_python(["-m", "alembic", "current"], database_settings).stdout


def test_production_imports_nothing_from_dev():
    result = run_python(["-c", "import sys, porchlight.main; print('dev' in sys.modules)"], {})

    assert result.stdout == "False\n"
