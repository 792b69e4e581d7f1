import pytest

from tests.support.settings import build_settings

BUNDLE_PATH = "_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js"
FONT_PATH = "assets/Inter_400Regular.0123456789abcdef0123456789abcdef.ttf"


@pytest.fixture
def settings(database_url, tmp_path):
    directory = tmp_path / "kiosk"
    for name in ("index.html", "sw.js", BUNDLE_PATH, FONT_PATH):
        (directory / name).parent.mkdir(parents=True, exist_ok=True)
        (directory / name).write_text(name * 100)
    (tmp_path / "outside.txt").write_text("outside")
    return build_settings(database_url, kiosk_directory=directory)


def test_tv_leads_to_the_index_page(client):
    response = client.get("/tv")

    assert response.url.path == "/tv/"
    assert response.text.startswith("index.html")


def test_page_may_load_scripts_only_from_the_server(client):
    directives = client.get("/tv/").headers["Content-Security-Policy"].split("; ")

    assert "default-src 'self'" in directives
    assert not any(directive.startswith("script-src") for directive in directives)


@pytest.mark.parametrize("path", ["", "index.html", "sw.js"])
def test_entry_files_are_revalidated(client, path):
    assert client.get(f"/tv/{path}").headers["Cache-Control"] == "no-cache"


@pytest.mark.parametrize("path", [BUNDLE_PATH, FONT_PATH])
def test_hashed_files_are_immutable(client, path):
    assert "immutable" in client.get(f"/tv/{path}").headers["Cache-Control"]


def test_missing_bundle_is_not_cached(client):
    response = client.get(f"/tv/{BUNDLE_PATH.replace('index', 'other')}")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


def test_bundle_is_compressed(client):
    assert client.get(f"/tv/{BUNDLE_PATH}").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["%2e%2e/outside.txt", "%00", "x" * 300])
def test_path_outside_the_export_gets_404(client, path):
    assert client.get(f"/tv/{path}").status_code == 404
