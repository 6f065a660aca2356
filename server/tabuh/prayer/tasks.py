from datetime import timedelta

from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.prayer.auto_update import is_update_due, request_update


@periodic_task(timedelta(minutes=10))
def request_due_prayer_update() -> None:
    if is_update_due():
        request_update()
    db.session.commit()
