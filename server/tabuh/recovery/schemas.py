from datetime import datetime

from tabuh.api.schemas import Schema


class RecoverySheet(Schema):
    site_name: str
    # The Administrator whose new phone the key enrols.
    admin_name: str
    issued_at: datetime
    recovery_key: str
    # A tabuh://join link whose code is the recovery key. Its relay parameter is the link code.
    join_link: str
    address: str
    cert_fingerprint: str
