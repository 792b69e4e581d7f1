import pytest

from tests.support.api import find_section
from tests.support.content import (
    save_manual_translation,
    save_section,
)


def test_wifi_section_is_copied_without_its_credentials(
    host, property_path, origin_path, post_copy
):
    save_section(host, property_path, "wifi", wifiSsid="Own", wifiPassword="own-secret")
    wifi = save_section(
        host, origin_path, "wifi", wifiSsid="Far", wifiPassword="far-secret", body="Router: hall"
    )

    copy = find_section(post_copy([wifi]).json(), "wifi")

    assert (copy["wifiSsid"], copy["wifiPassword"]) == ("Own", "own-secret")
    assert copy["body"] == "Router: hall"


def test_credentials_typed_into_a_text_are_removed(host, origin_path, post_copy):
    save_section(host, origin_path, "wifi", wifiSsid="Harbour Net", wifiPassword="tide;pool")
    section = save_section(host, origin_path, "welcome", body="Join Harbour Net with tide;pool")
    save_manual_translation(host, origin_path, section, "de", body="Passwort: tide;pool")

    copy = find_section(post_copy([section]).json(), "welcome")

    assert copy["body"] == "Join … with …"
    assert copy["translations"]["de"]["body"] == "Passwort: …"


def test_credentials_that_both_properties_use_are_kept(host, property_path, origin_path, post_copy):
    for path in (property_path, origin_path):
        save_section(host, path, "wifi", wifiSsid="Harbour Net", wifiPassword="tide;pool")
    section = save_section(host, origin_path, "welcome", body="Join Harbour Net with tide;pool")

    assert find_section(post_copy([section]).json(), "welcome")["body"] == section["body"]


@pytest.mark.parametrize("ssid", ["Guest", "Blue House", "Shared Net"])
def test_ssid_that_reveals_nothing_stays_in_a_text(
    host, property_path, origin_path, post_copy, ssid
):
    save_section(host, property_path, "wifi", wifiSsid="Shared Net")
    save_section(host, origin_path, "wifi", wifiSsid=ssid)
    section = save_section(host, origin_path, "welcome", body=f"{ssid} parking")

    assert find_section(post_copy([section]).json(), "welcome")["body"] == f"{ssid} parking"


@pytest.mark.parametrize(
    ("wifi", "body"),
    [
        ({"wifiSsid": "Guest House"}, "Welcome to our Guest House"),
        ({"wifiSsid": "Apartment"}, "Apartment keys go in the box"),
    ],
)
def test_ordinary_text_that_equals_a_credential_is_kept(host, origin_path, post_copy, wifi, body):
    save_section(host, origin_path, "wifi", **wifi)
    section = save_section(host, origin_path, "welcome", body=body)

    assert find_section(post_copy([section]).json(), "welcome")["body"] == body


@pytest.mark.parametrize("password", ["sunshine", "beach"], ids=["in the name", "short"])
def test_password_that_is_an_ordinary_word_is_removed(host, origin_path, post_copy, password):
    host.patch(origin_path, json={"name": "Sunshine Villa"})
    save_section(host, origin_path, "wifi", wifiSsid="Net", wifiPassword=password)
    section = save_section(host, origin_path, "welcome", body=f"The Wi-Fi password is {password}")

    assert find_section(post_copy([section]).json(), "welcome")["body"] == "The Wi-Fi password is …"


def test_password_in_the_wifi_note_is_removed_without_a_label(host, origin_path, post_copy):
    wifi = save_section(
        host, origin_path, "wifi", wifiSsid="Net", wifiPassword="beach", body="Try beach first"
    )

    assert find_section(post_copy([wifi]).json(), "wifi")["body"] == "Try … first"
