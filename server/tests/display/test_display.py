from tests.support.announcements import post_announcement


def test_revision_increases_with_a_write(media, display):
    revision = display.get("/display/status").json["revision"]

    post_announcement(media)

    assert display.get("/display/status").json["revision"] > revision


def test_media_role_sets_the_tv_language(media, display):
    box = display.get("/display/box").json

    media.put("/box", json=box | {"name": "Surau", "tvLang": "ar"})

    assert display.get("/display/box").json["tvLang"] == "ar"


def test_asset_route_stays_inside_the_asset_directory(anonymous):
    assert anonymous.get("/tv/assets/..%2Findex.html").status_code == 404


def test_cloud_mode_refuses_display_routes(display, enter_cloud_mode):
    enter_cloud_mode()

    assert display.get("/display/box").json["code"] == "local_only"
