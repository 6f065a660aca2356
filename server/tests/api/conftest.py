import pytest

from tabuh.database import db
from tabuh_dev.prepare import seed_site


@pytest.fixture
def sample_site(app):
    with app.app_context():
        seed_site("sample", 1)
        db.session.commit()
