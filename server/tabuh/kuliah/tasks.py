from datetime import timedelta

from sqlalchemy import or_

from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.kuliah.models import KuliahSeries
from tabuh.kuliah.series import generate_sessions
from tabuh.records.service import select_records


@periodic_task(timedelta(hours=1))
def extend_kuliah_series() -> None:
    statement = select_records(KuliahSeries).where(
        KuliahSeries.stopped_at.is_(None),
        or_(KuliahSeries.until.is_(None), KuliahSeries.until > KuliahSeries.generated_until),
    )
    for series in db.session.scalars(statement.with_for_update(of=KuliahSeries)).all():
        generate_sessions(series)
    db.session.commit()
