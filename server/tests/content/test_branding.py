from tests.support.client import get_error_code
from tests.support.media import upload_media


def put_branding(client, **fields):
    return client.put("/branding", json=client.get("/branding").json | fields)


def test_tv_receives_the_logo_and_the_donation_details(media, display):
    fields = {
        "logoKey": upload_media(media, "logo"),
        "donationQrKey": upload_media(media, "donationQr"),
        "donationText": "Tabung Am",
    }

    put_branding(media, **fields)

    assert display.get("/display/branding").json == fields | {"version": 2}


def test_logo_can_be_removed(media):
    put_branding(media, logoKey=upload_media(media, "logo"))

    assert put_branding(media, logoKey=None).json["logoKey"] is None


def test_file_with_another_purpose_is_refused(media):
    response = put_branding(media, donationQrKey=upload_media(media, "poster"))

    assert get_error_code(response) == "media_missing"


def test_change_of_the_donation_qr_is_logged_with_its_author(admin):
    media_key = upload_media(admin, "donationQr")
    put_branding(admin, donationQrKey=media_key)

    change = admin.get("/change-log").json["items"][0]

    assert change["userId"] == admin.user_id
    assert change["changes"] == {"donationQrKey": {"before": None, "after": media_key}}
