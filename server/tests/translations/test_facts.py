import pytest

from porchlight.languages import Language
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.source_text import GuideText, extract_facts, have_facts_changed

CONTEXT = ProtectionContext(Language.EN)


def extract_body_facts(body):
    return extract_facts(GuideText(body=body), CONTEXT)


def is_outdated(old_body, new_body):
    return have_facts_changed(extract_body_facts(old_body), extract_body_facts(new_body))


@pytest.mark.parametrize(
    "template",
    [
        "{} code 1111, {} code 2222",
        "Please use {} code 1111 then enter {} code 2222.",
        "1111 opens the {} and 2222 opens the {}.",
        "{}: 1111\n{}: 2222",
        "{}:\n1111\n\n{}:\n2222",
    ],
)
def test_swapped_labels_are_a_change(template):
    assert is_outdated(template.format("gate", "door"), template.format("door", "gate"))


def test_rotated_labels_are_a_change():
    assert is_outdated("Gate 1111, door 2222, safe 3333", "Safe 1111, gate 2222, door 3333")


@pytest.mark.parametrize(
    ("old_body", "new_body"),
    [
        ("€12/night", "€12/week"),
        ("€12 per night", "€12 a week"),
        ("12 EUR per adult", "12 EUR per child"),
        ("12 pounds", "12 dollars"),
        ("12 pounds per person per night", "12 pounds per person per stay"),
        ("2,50 €/Pers./Nacht", "2,50 €/Pers./Woche"),
        ("€10 per pet per night", "€10 per pet per stay"),
        ("€12 for the night", "€12 for the week"),
        ("12 € par nuit", "12 € par semaine"),
        ("A 10-minute drive", "A 10-hour drive"),
        ("It is 2 km away", "It is 2 miles away"),
    ],
)
def test_replaced_unit_is_a_change(old_body, new_body):
    assert is_outdated(old_body, new_body)


@pytest.mark.parametrize(
    ("old_body", "new_body"),
    [
        ("The password is hunter2", "The password is hunter2!"),
        ("The password is 20272027!", "The password is 20272027."),
        ("The alarm code is Tide9! Enjoy.", "The alarm code is Tide9? Enjoy."),
    ],
)
def test_punctuation_after_a_password_is_a_change(old_body, new_body):
    assert is_outdated(old_body, new_body)


@pytest.mark.parametrize(
    ("old_body", "new_body"),
    [
        (
            "Gate code 1111, door code 2222",
            "The gate opens with 1111 and the front door with 2222.",
        ),
        ("Gate code is 1111, the door code 2222", "The gate code: 1111. Door code is 2222."),
        ("Gate 1111, door 2222", "1111 opens the gate. 2222 opens the door."),
        ("Gate 1111. Enjoy! Door 2222. Thanks!", "Gate 1111. Thanks! Door 2222. Enjoy!"),
        ("Check in from 15:00, check out by 10:00", "Arrive after 15:00 and leave before 10:00"),
        ("Parking is €12/night", "Parking costs €12 per night."),
        ("Parking is €12 nightly", "Parking is €12 a night"),
        ("Parking is €12 per night", "Each night, parking is €12"),
        ("Quiet hours 22:00 to 8:00 every day.", "Every day 22:00 to 8:00 are quiet hours."),
        ("Cleaning costs €40 per stay", "Cleaning costs €40 for all our guests"),
        ("At most 4 people", "No more than 4 guests"),
        ("A 10-minute walk", "10 minutes on foot"),
        ("Quiet from 22:00 every night", "Quiet from 22:00 every day"),
        ("The password is hunter2", "Your password is hunter2."),
        ("The gate code is 1234.", "The gate code is 1234!"),
        ("Leave by 11am.", "Please leave by 11am!"),
    ],
)
def test_rewording_is_no_change(old_body, new_body):
    assert not is_outdated(old_body, new_body)
