def create_pairing_code(admin, name="Dewan Muslimat"):
    """Add a follower and return its id and pairing code."""
    tv_id = admin.post("/tvs", json={"name": name}).json["id"]
    return tv_id, admin.post(f"/tvs/{tv_id}/pairing-codes").json["code"]


def pair_follower(app, admin):
    """Return a paired follower's id and client."""
    tv_id, code = create_pairing_code(admin)
    follower = app.test_client()
    follower.token = follower.post("/tvs/pair", json={"code": code}).json["token"]
    return tv_id, follower
