import pytest

from porchlight.occasions import service
from tests.support.api import create_property, get_property_path
from tests.support.content import add_item, list_field_errors, post_occasion, post_photo


@pytest.fixture
def occasion(host, property_path):
    return add_item(post_occasion, host, property_path, message="Cake is in the fridge")


@pytest.fixture
def occasion_path(property_path, occasion):
    return f"{property_path}/occasions/{occasion['id']}"


def list_kiosk_titles(kiosk):
    return [occasion["title"] for occasion in kiosk.get("/v1/kiosk/guide").json()["occasions"]]


def test_times_with_an_offset_are_stored_in_utc(host, property_path):
    # 02:30 occurs twice in Berlin on this day, and only the offset tells the two apart.
    occasion = add_item(
        post_occasion,
        host,
        property_path,
        startAt="2027-10-31T02:30:00+02:00",
        endAt="2027-10-31T02:30:00+01:00",
    )

    assert occasion["startAt"] == "2027-10-31T00:30:00Z"
    assert occasion["endAt"] == "2027-10-31T01:30:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"endAt": "2099-05-01T10:00:00Z"}, ("endAt", "end_before_start")),
        ({"endAt": "2099-05-01T11:00:00+02:00"}, ("endAt", "end_before_start")),
        ({"startAt": "2099-05-01T10:00:00"}, ("startAt", "invalid")),
        ({"endAt": "9999-12-31T23:00:00-05:00"}, ("endAt", "out_of_range")),
        ({"title": " "}, ("title", "required")),
        ({"message": "x" * 1001}, ("message", "too_long")),
    ],
)
def test_invalid_occasion_is_a_field_error(host, property_path, fields, expected_error):
    assert list_field_errors(post_occasion(host, property_path, **fields)) == [expected_error]


def test_update_changes_only_the_given_fields(host, occasion, occasion_path):
    [updated] = host.patch(occasion_path, json={"type": "other"}).json()["occasions"]

    assert updated | {"translations": {}} == occasion | {"type": "other", "translations": {}}


def test_update_checks_a_new_start_against_the_stored_end(
    host, property_path, occasion, occasion_path
):
    response = host.patch(occasion_path, json={"startAt": "2099-05-02T10:00:00Z"})

    assert list_field_errors(response) == [("endAt", "end_before_start")]
    assert host.get(property_path).json()["occasions"][0]["startAt"] == occasion["startAt"]


def test_photo_of_another_property_is_refused(host, occasion_path):
    other_path = get_property_path(create_property(host))
    photo = add_item(post_photo, host, other_path)

    response = host.patch(occasion_path, json={"photoId": photo["id"]})

    assert list_field_errors(response) == [("photoId", "photo_not_found")]


def test_occasion_beyond_the_limit_is_refused(host, property_path, occasion, monkeypatch):
    monkeypatch.setattr(service, "MAX_OCCASIONS_PER_PROPERTY", 1)

    assert post_occasion(host, property_path).json()["code"] == "occasion_limit_reached"


def test_kiosk_gets_a_future_occasion(kiosk, occasion):
    assert list_kiosk_titles(kiosk) == ["Happy birthday"]


def test_deleted_occasion_leaves_the_kiosk(host, kiosk, occasion_path):
    host.delete(occasion_path)

    assert list_kiosk_titles(kiosk) == []


def test_occasion_moved_into_the_past_leaves_only_the_kiosk(host, kiosk, occasion_path):
    past = {"startAt": "2020-05-01T10:00:00Z", "endAt": "2020-05-01T22:00:00Z"}

    guide = host.patch(occasion_path, json=past).json()

    assert list_kiosk_titles(kiosk) == []
    assert len(guide["occasions"]) == 1
