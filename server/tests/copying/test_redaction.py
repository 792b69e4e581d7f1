import pytest

from porchlight.copying.redaction import WifiRedactor
from porchlight.translations.source_text import GuideText

PROPERTY_NAME = "Sunshine Villa"


def redact_body(body, ssid="", password="", title=""):
    return WifiRedactor(PROPERTY_NAME, ssid, password).redact_text(GuideText(title, body)).body


@pytest.mark.parametrize(
    "template",
    [
        "Wi-Fi: {}",
        "Network name: {}",
        'The Wi-Fi is called "{}".',
        "The wifi name for guests is {}.",
        "Wi-Fi\n{}\nEnjoy",
        "Join {} first",
        "Connect to {}.",
        "Choose the {} network.",
        "WLAN-Name: {}",
        "Verbinde dich mit {}",
        "Connectez-vous à {}",
        "Le réseau s’appelle {}",
        "Conéctate a {}",
        "La red es {}",
        "Il nome della rete è {}",
        "Het netwerk heet {}",
        "Ligue-se à rede {}",
    ],
)
def test_ssid_is_removed_where_it_names_the_network(template):
    assert redact_body(template.format("Guest House"), ssid="Guest House") == template.format("…")


@pytest.mark.parametrize("ssid", ["Casa_5G", "BlueLagoonGuest", "MEO-Casa", "FRITZ!Box 7590 XY"])
def test_distinctive_ssid_is_removed_without_a_label(ssid):
    assert redact_body(f"Look for {ssid} upstairs", ssid=ssid) == "Look for … upstairs"


@pytest.mark.parametrize(
    ("ssid", "body"),
    [
        ("Guest House", "Welcome to our Guest House"),
        ("Guest House", "Wi-Fi reaches every room of the guest house."),
        ("Guest House", "Guest House Wi-Fi is fast."),
        ("Guest House", "Join us at the Guest House."),
        ("Apartment", "Free Wi-Fi\nApartment keys go in the box"),
        ("Apartment", "The red apartment is yours."),
        ("Apartment 3", "You are in Apartment 3."),
        ("Guest", "Wi-Fi guests are welcome."),
        ("Guest", "Use the guest network."),
        ("Sea-View", "Enjoy the sea-view terrace."),
        ("WiFi", "The WiFi is free."),
        ("Sunshine Villa", "Welcome to Sunshine Villa"),
    ],
)
def test_ssid_is_kept_as_ordinary_text(ssid, body):
    assert redact_body(body, ssid=ssid) == body


@pytest.mark.parametrize("password", ["tide;pool", "sunshine", "Sunshine", "beach", "912345678"])
@pytest.mark.parametrize(
    "template",
    [
        "The Wi-Fi password is {}",
        "Password:{}",
        "Code: {}",
        "Clave: {}",
        "Codice: {}",
        "Password:\n{}",
        "Wi-Fi\nGuest House\n{}",
        "{} is the password.",
        "Type the {} password.",
        "Use {} to get online.",
        "The Wi-Fi is free. Just type {}.",
        "Join Harbour Net with {}",
        "The password for Sunshine Villa is {}, call us if it fails.",
        "Das WLAN-Passwort lautet „{}“.",
        "Mot de passe\u00a0: {}",
        "La clave del wifi es {}",
        "A palavra-passe é {}",
        "WiFi: CasaAzul\nCode: {}",
        "We have fast Wi-Fi. The code is {}.",
        "Connect your phone to the Wi-Fi with {}",
        "La red wifi se llama CasaAzul y la clave es {}",
        "Connectez-vous au wifi à l'aide de {}",
    ],
)
def test_password_is_removed_where_the_text_is_about_wifi(template, password):
    assert redact_body(template.format(password), password=password) == template.format("…")


@pytest.mark.parametrize("password", ["tide;pool", "hunter2", "xkqwjfhr", "48291736"])
def test_distinctive_password_is_removed_anywhere(password):
    assert redact_body(f"Try {password} first", password=password) == "Try … first"


def test_password_is_removed_under_a_title_about_wifi():
    assert redact_body("Try beach first", password="beach", title="Internet") == "Try … first"


def test_capitalized_password_is_removed_after_its_label():
    assert redact_body("Password: Beach", password="beach") == "Password: …"


def test_phone_number_that_is_the_password_is_removed():
    assert redact_body("Call +351 912345678", password="912345678") == "Call +351 …"


def test_password_is_removed_from_a_rule_after_the_one_about_wifi():
    text = GuideText(items=("The Wi-Fi is free", "Type beach"))

    assert WifiRedactor(PROPERTY_NAME, "", "beach").redact_text(text).items[1] == "Type …"


@pytest.mark.parametrize(
    ("password", "body"),
    [
        ("sunshine", "Welcome to Sunshine Villa"),
        ("Sunshine", "Wi-Fi is free at Sunshine Villa."),
        ("Sunshine Villa", "Welcome to Sunshine Villa"),
        ("sunshine", "Enjoy the sunshine"),
        ("sunshine", "Sunshine is guaranteed."),
        ("beach", "Bring beach towels."),
        ("beach", "Redeem your voucher at the beach bar."),
        ("beach", "The Wi-Fi is free. Both beaches are near."),
    ],
)
def test_password_is_kept_as_ordinary_text(password, body):
    assert redact_body(body, password=password) == body
