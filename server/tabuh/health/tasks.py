from datetime import timedelta

from tabuh.database import db
from tabuh.health.mail import is_mail_enabled, send_due_warnings
from tabuh.health.models import MailPreference
from tabuh.jobs.celery_app import periodic_task
from tabuh.records.service import get_singleton


@periodic_task(timedelta(hours=1))
def mail_health_warnings() -> None:
    preference = get_singleton(MailPreference, lock=True)
    if is_mail_enabled(preference):
        send_due_warnings(preference)
    db.session.commit()
