import shutil

from tabuh.box.identity import load_identity, replace_identity
from tabuh.database import Model, db
from tabuh.settings import get_settings


def read_all_rows():
    """Return every table's rows as sorted text, by table name."""
    with db.engine.connect() as connection:
        return {
            table.name: sorted(map(repr, connection.execute(table.select())))
            for table in Model.metadata.sorted_tables
        }


def read_files(directory):
    return {
        str(path.relative_to(directory)): path.read_bytes()
        for path in directory.rglob("*")
        if path.is_file()
    }


def become_new_box(scratch_directory):
    """Empty the database and the data directory, and install another identity."""
    db.session.close()
    with db.engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())
    data_directory = get_settings().data_directory
    for name in ("media", "backups"):
        shutil.rmtree(data_directory / name, ignore_errors=True)
    load_identity(scratch_directory)
    replace_identity(data_directory, scratch_directory)


def run_backup(admin, run_jobs):
    admin.post("/backups")
    run_jobs()
    return admin.get("/backups").json


def stage_latest_snapshot(admin, run_jobs, **source):
    snapshot = admin.post("/restore/snapshots", json=source).json["items"][0]
    admin.post("/restore", json={**source, "snapshotId": snapshot["id"]})
    run_jobs()
    return admin.get("/restore").json["restore"]


def confirm_restore(admin, restore, kept_device_ids=()):
    body = {"keptDeviceIds": list(kept_device_ids)}
    return admin.post(f"/restore/{restore['id']}/confirm", json=body)
