from uuid import uuid4

from tabuh.access.permissions import Role
from tests.support.records import list_values, post_record, put_record


def post_task(client, title="Servis pendingin hawa", **fields):
    return post_record(client, "/tasks", title=title, **fields)


def enable_task_slide(client):
    settings = client.get("/display-settings").json
    settings["slides"] = [{**slide, "enabled": True} for slide in settings["slides"]]
    assert client.put("/display-settings", json=settings).status_code == 200


def test_open_tasks_sort_by_due_date_with_undated_last_across_pages(media):
    post_task(media, "undated")
    post_task(media, "second undated")
    post_task(media, "dated", due="2027-03-01")
    post_task(media, "done", done=True)

    first_page = media.get("/tasks?done=false&limit=2").json
    second_page = media.get(f"/tasks?done=false&cursor={first_page['nextCursor']}").json

    titles = [task["title"] for task in first_page["items"] + second_page["items"]]
    assert titles == ["dated", "undated", "second undated"]


def test_done_tasks_list_the_latest_completion_first(media):
    first_task, second_task = post_task(media, "first"), post_task(media, "second")
    put_record(media, "/tasks", second_task, done=True)
    put_record(media, "/tasks", first_task, done=True)

    assert list_values(media, "/tasks?done=true", "title") == ["first", "second"]


def test_committee_sees_the_assignees_name(media, enroll_client):
    committee = enroll_client(Role.COMMITTEE)
    post_task(media, assigneeId=committee.user_id)

    expected_name = committee.get("/session").json["user"]["displayName"]
    assert list_values(committee, "/tasks", "assigneeName") == [expected_name]


def test_unknown_assignee_is_rejected(media):
    response = media.post("/tasks", json={"title": "Cat pagar", "assigneeId": str(uuid4())})

    assert list(response.json["details"]["fields"]) == ["assigneeId"]


def test_task_of_a_deleted_user_can_be_completed(admin, media):
    task = post_task(admin, assigneeId=media.user_id)
    admin.delete(f"/users/{media.user_id}")

    updated = put_record(admin, "/tasks", task, done=True)

    assert (updated["done"], updated["assigneeName"]) == (True, None)


def test_display_receives_no_tasks_by_default(media, display):
    post_task(media)

    assert list_values(display, "/display/tasks", "title") == []


def test_display_receives_open_tasks_once_the_slide_is_on(media, display):
    post_task(media, "open")
    post_task(media, "done", done=True)

    enable_task_slide(media)

    assert list_values(display, "/display/tasks", "title") == ["open"]
