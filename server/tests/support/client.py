import contextvars

from flask.testing import FlaskClient


class ApiClient(FlaskClient):
    """Runs each request in an empty context, so it gets its own database session."""

    token = None
    device_id = None
    user_id = None

    def open(self, *args, **kwargs):
        if self.token is not None:
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"
        kwargs.setdefault("buffered", True)
        return contextvars.Context().run(super().open, *args, **kwargs)


def get_error_code(response):
    return response.json["code"]
